import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, dateSchema } from '../core/fields';
import { activitySummarySchema } from '../models/activity';
import { memberReferenceSchema } from '../models/member';
import { clashSchema } from './activityFields';
import { dutyDeclineSchema } from './dutyFields';
import { refereeStateSchema } from './matchDetail';

const plannedRefereeSchema = memberReferenceSchema.extend({
  state: refereeStateSchema,
  /** Set when the referee is away, or has an overlapping match in the same plan. */
  clash: clashSchema.optional(),
});
export type PlannedReferee = z.infer<typeof plannedRefereeSchema>;

/** The referee fields have the same meaning as in a match's detail. */
const plannedMatchSchema = activitySummarySchema.extend({
  requiredRefereeCount: z.int(),
  referees: z.array(z.string()),
  refereeMembers: z.array(plannedRefereeSchema),
  refereeDeclines: z.array(dutyDeclineSchema),
});
export type PlannedMatch = z.infer<typeof plannedMatchSchema>;

const refereePlanSchema = createListSchema(plannedMatchSchema).extend({
  date: dateSchema,
  /** The nearest earlier and later dates that have a home match. */
  previousDate: dateSchema.nullable(),
  nextDate: dateSchema.nullable(),
});
export type RefereePlan = z.infer<typeof refereePlanSchema>;

export const refereePlanRoutes = {
  getRefereePlan: defineRoute({
    method: 'GET',
    path: '/referee-plan',
    summary: "List one day's home matches with their referees, for admins and referee coordinators",
    access: 'member',
    query: z.object({
      /** Defaults to the first date with a home match from today on, or else to today. */
      date: dateSchema.optional(),
    }),
    response: refereePlanSchema,
  }),
};
