import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createTextSchema,
  dateSchema,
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
import { questionSchema } from './attendance';
import { taskSchema } from './tasks';

export const eventDetailSchema = activityDetailSchema.required({ title: true }).extend({
  /** Null for a club event. */
  teamId: idSchema.nullable(),
  question: z.string().optional(),
  description: z.string().nullable(),
  invitesParents: z.boolean(),
  /** Omitted for a club event. */
  tasks: z.array(taskSchema).optional(),
  canAddTask: z.boolean().optional(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

const eventFieldsSchema = z.object({
  /** Null makes a club event. An event cannot change between the club and a team. */
  teamId: idSchema.nullable(),
  title: createTextSchema(120),
  description: allowBlank(createTextSchema(2000)).optional(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  locationIds: activityLocationIdsSchema.optional(),
  invitesParents: z.boolean().optional(),
  /** At the latest the date of `startsAt`, to which a stored deadline moves when it would be later. */
  answerDeadline: dateSchema.nullable().optional(),
  /** Only for a team event. */
  question: allowBlank(questionSchema).optional(),
});

export const createEventBodySchema = eventFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(checkTimeOrder);

const detailRouteSchemas = { params: idParamsSchema, response: eventDetailSchema };

export const eventRoutes = {
  createEvent: defineRoute({
    method: 'POST',
    path: '/events',
    summary: 'Create a team event or a club event',
    access: 'member',
    body: createEventBodySchema,
    response: eventDetailSchema,
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/events/:id',
    summary: 'Read an event. A guest can read only a club event',
    access: 'club',
    ...detailRouteSchemas,
  }),
  updateEvent: defineRoute({
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change an event',
    access: 'member',
    body: eventFieldsSchema
      .extend({
        locationChanges: activityLocationChangesSchema,
        /** A changed `question` deletes the replies, unless this marks it as a rewording. */
        keepsReplies: z.boolean(),
      })
      .partial()
      .superRefine(checkTimeOrder),
    ...detailRouteSchemas,
  }),
  deleteEvent: defineRoute({
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event with its answers',
    access: 'member',
    params: idParamsSchema,
  }),
  cancelEvent: defineRoute({
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event',
    access: 'member',
    body: cancelActivityBodySchema,
    ...detailRouteSchemas,
  }),
  restoreEvent: defineRoute({
    method: 'POST',
    path: '/events/:id/restore',
    summary: 'Restore a cancelled event',
    access: 'member',
    ...detailRouteSchemas,
  }),
};

export type EventInput = z.output<typeof eventRoutes.createEvent.body>;
export type EventChanges = z.output<typeof eventRoutes.updateEvent.body>;
