import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  createListSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../core/fields';
import { activityDetailSchema, activitySummarySchema } from '../models/activity';
import { memberSummarySchema } from '../models/member';
import {
  activityLocationChangesSchema,
  activityLocationIdsSchema,
  cancelActivityBodySchema,
  checkTimeOrder,
  createIdListChangesSchema,
  createIdListSchema,
  createInstantRangeSchema,
} from './activityFields';

export const maxSeriesLength = 60;
export const maxTrainerCount = 20;

const trainingSummarySchema = activitySummarySchema.extend({
  teamId: idSchema,
  locationIds: z.array(idSchema),
  /** Omitted for guests, as `trainers` is. */
  trainerIds: z.array(idSchema).optional(),
});
export type TrainingSummary = z.infer<typeof trainingSummarySchema>;

export const trainingDetailSchema = activityDetailSchema.extend({
  ...trainingSummarySchema.shape,
  /** `role` is `coach` for a coach of the team, and `trainer` for anyone else. */
  trainers: z.array(memberSummarySchema.extend({ role: z.enum(['trainer', 'coach']) })).optional(),
  /** The number of later trainings in the same weekly series. */
  followingCount: z.int(),
  /** Whether the caller may use the scope `following`. */
  canEditFollowing: z.boolean().optional(),
  /** The following trainings that were changed separately. The scope `following` keeps their changes. */
  followingExceptions: z.array(z.object({ id: idSchema, startsAt: instantSchema })).optional(),
  /** Whether one of those later trainings is scheduled and has not ended. */
  hasUpcomingFollowing: z.boolean().optional(),
});
export type TrainingDetail = z.infer<typeof trainingDetailSchema>;

/** `single` (the default) is this training; `following` adds the later ones of its series. */
const seriesScopeSchema = z.enum(['single', 'following']);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

const trainingFieldsSchema = z.object({
  teamId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  locationIds: activityLocationIdsSchema.optional(),
  trainerIds: createIdListSchema(maxTrainerCount).optional(),
});

const createTrainingBodySchema = trainingFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(checkTimeOrder);

/** `id` becomes the id of the first training. `repeatUntil` is inclusive. */
export const createTrainingSeriesBodySchema = createTrainingBodySchema.safeExtend({
  repeatUntil: dateSchema,
});

export const updateTrainingBodySchema = trainingFieldsSchema
  .extend({
    scope: seriesScopeSchema,
    locationChanges: activityLocationChangesSchema,
    trainerChanges: createIdListChangesSchema(maxTrainerCount),
    /** Ends the series on this date, or for null with this training. Requires the scope `following`. */
    repeatUntil: dateSchema.nullable(),
  })
  .partial()
  .superRefine(checkTimeOrder);

const detailRouteSchemas = { params: idParamsSchema, response: trainingDetailSchema };

export const trainingRoutes = {
  listTrainings: defineRoute({
    method: 'GET',
    path: '/trainings',
    summary: 'List the trainings that start at or after `from` and before `to`, 1,000 a page',
    access: 'club',
    query: createInstantRangeSchema(400).safeExtend(pageQuerySchema.shape),
    response: createPageSchema(trainingSummarySchema),
  }),
  createTraining: defineRoute({
    method: 'POST',
    path: '/trainings',
    summary: 'Create a training',
    access: 'member',
    body: createTrainingBodySchema,
    response: trainingDetailSchema,
  }),
  createTrainingSeries: defineRoute({
    method: 'POST',
    path: '/training-series',
    summary: "Create weekly trainings at one wall-clock time in the club's time zone",
    access: 'member',
    body: createTrainingSeriesBodySchema,
    response: createListSchema(trainingSummarySchema),
  }),
  getTraining: defineRoute({
    method: 'GET',
    path: '/trainings/:id',
    summary: 'Read the part of a training that the caller may read',
    access: 'club',
    ...detailRouteSchemas,
  }),
  updateTraining: defineRoute({
    method: 'PATCH',
    path: '/trainings/:id',
    summary: 'Change a training, or with `scope` also the following ones',
    access: 'member',
    body: updateTrainingBodySchema,
    ...detailRouteSchemas,
  }),
  deleteTraining: defineRoute({
    method: 'DELETE',
    path: '/trainings/:id',
    summary: 'Delete a training, or with `scope` also the following ones',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ scope: seriesScopeSchema.optional() }),
  }),
  cancelTraining: defineRoute({
    method: 'POST',
    path: '/trainings/:id/cancel',
    summary: 'Cancel a training',
    access: 'member',
    body: cancelActivityBodySchema,
    ...detailRouteSchemas,
  }),
  restoreTraining: defineRoute({
    method: 'POST',
    path: '/trainings/:id/restore',
    summary: 'Restore a cancelled training',
    access: 'member',
    ...detailRouteSchemas,
  }),
};

export type TrainingInput = z.output<typeof trainingRoutes.createTraining.body>;
export type TrainingSeriesInput = z.output<typeof trainingRoutes.createTrainingSeries.body>;
export type TrainingChanges = z.output<typeof trainingRoutes.updateTraining.body>;
