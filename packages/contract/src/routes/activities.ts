import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, idSchema } from '../core/fields';
import { activitySummarySchema, activityTypeSchema } from '../models/activity';
import {
  cancelActivityBodySchema,
  createIdListSchema,
  createInstantRangeSchema,
  sideSelectionSchema,
} from './activityFields';

export { cancelActivityBodySchema, type Clash } from './activityFields';

const cancelActivitiesBodySchema = cancelActivityBodySchema.extend({
  ids: createIdListSchema(500).min(1),
});

export const activityErrors = { reminderTooSoon: 429 };

export const activityRoutes = {
  sendReminder: defineRoute({
    method: 'POST',
    path: '/reminders',
    summary: 'Remind those who have not answered, and their parents, at most once an hour',
    access: 'member',
    body: sideSelectionSchema.extend({ itemType: activityTypeSchema, itemId: idSchema }),
    /** `remindedCount` counts the list's unanswered rows, staff included, except the caller's own. */
    response: z.object({ remindedCount: z.int() }),
  }),
  listDayActivities: defineRoute({
    method: 'GET',
    path: '/activities',
    summary: "List one day's matches and trainings",
    access: 'admin',
    query: createInstantRangeSchema(1),
    response: createListSchema(activitySummarySchema),
  }),
  cancelActivities: defineRoute({
    method: 'POST',
    path: '/activities/cancel',
    summary: 'Cancel the scheduled matches and trainings among `ids` with one reason',
    access: 'admin',
    body: cancelActivitiesBodySchema,
    response: z.object({ cancelledCount: z.int() }),
  }),
};
