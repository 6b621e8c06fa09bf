import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../core/fields';
import { activityDetailSchema } from '../models/activity';
import {
  activityLocationChangesSchema,
  activityLocationIdsSchema,
  cancelActivityBodySchema,
  checkTimeOrder,
} from './activityFields';

export const eventDetailSchema = activityDetailSchema.required({ title: true }).extend({
  teamId: idSchema,
  description: z.string().nullable(),
  invitesParents: z.boolean(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

const eventFieldsSchema = z.object({
  teamId: idSchema,
  title: createTextSchema(120),
  description: allowBlank(createTextSchema(2000)).optional(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  locationIds: activityLocationIdsSchema.optional(),
  invitesParents: z.boolean().optional(),
});

export const createEventBodySchema = eventFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(checkTimeOrder);

const detailRouteSchemas = { params: idParamsSchema, response: eventDetailSchema };

export const eventRoutes = {
  createEvent: defineRoute({
    method: 'POST',
    path: '/events',
    summary: 'Create a team event',
    access: 'member',
    body: createEventBodySchema,
    response: eventDetailSchema,
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/events/:id',
    summary: 'Read a team event',
    access: 'member',
    ...detailRouteSchemas,
  }),
  updateEvent: defineRoute({
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change a team event',
    access: 'member',
    body: eventFieldsSchema
      .extend({ locationChanges: activityLocationChangesSchema })
      .partial()
      .superRefine(checkTimeOrder),
    ...detailRouteSchemas,
  }),
  deleteEvent: defineRoute({
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete a team event with its answers',
    access: 'member',
    params: idParamsSchema,
  }),
  cancelEvent: defineRoute({
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel a team event',
    access: 'member',
    body: cancelActivityBodySchema,
    ...detailRouteSchemas,
  }),
  restoreEvent: defineRoute({
    method: 'POST',
    path: '/events/:id/restore',
    summary: 'Restore a cancelled team event',
    access: 'member',
    ...detailRouteSchemas,
  }),
};

export type EventInput = z.output<typeof eventRoutes.createEvent.body>;
export type EventChanges = z.output<typeof eventRoutes.updateEvent.body>;
