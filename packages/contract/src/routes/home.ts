import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, idSchema, instantSchema } from '../core/fields';
import { activitySummarySchema, agendaItemSchema, matchPositionsSchema } from '../models/activity';
import { clubSchema } from '../models/club';
import { currentMemberSchema } from '../models/member';
import { maxFavouriteTeamCount } from '../models/team';
import { eventDetailSchema } from './events';
import { matchDetailSchema } from './matchDetail';
import { declinedTaskSchema } from './tasks';
import { trainingDetailSchema } from './trainings';

/** The agenda runs from today up to and including today plus this many days. */
export const agendaDayCount = 60;

/** `getWeekDetails` covers today and this many further days. */
export const weekDetailsDayCount = 7;

/** Home has the results of today and this many earlier days. */
export const recentResultDayCount = 7;

const recentResultSchema = activitySummarySchema.extend({
  positions: matchPositionsSchema.optional(),
});
export type RecentResult = z.infer<typeof recentResultSchema>;

const commaSeparatedTeamIdsSchema = z
  .string()
  .transform(text => text.split(',').filter(Boolean))
  .pipe(z.array(idSchema).max(maxFavouriteTeamCount));

const agendaQuerySchema = z.object({
  teamIds: commaSeparatedTeamIdsSchema.optional(),
  /** The start of today on the device. Defaults to the start of today in the club's zone. */
  from: instantSchema.optional(),
});

export const homeRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/home',
    summary: 'Read the agenda of the caller, their children and the favourite teams in `teamIds`',
    access: 'club',
    query: agendaQuerySchema,
    response: createListSchema(agendaItemSchema).extend({
      /** The caller's events that start after the last day of `items`. */
      laterEvents: z.array(agendaItemSchema).optional(),
      /** The last week's results of the personal and favourite teams, newest first. */
      results: z.array(recentResultSchema).optional(),
      club: clubSchema,
      /** Null for a guest. */
      member: currentMemberSchema.nullable(),
      /** Those of `teamIds` that are deleted or archived. */
      unknownTeamIds: z.array(idSchema),
      /** The `unreadCount` of `listNotifications`. Omitted for a guest. */
      unreadNotificationCount: z.int().optional(),
      /** For a manager: the declined tasks of upcoming activities that nobody has, ordered by start. */
      declinedTasks: z.array(declinedTaskSchema).optional(),
    }),
  }),
  getWeekDetails: defineRoute({
    method: 'GET',
    path: '/home/details',
    summary: "Read the details of the agenda's activities of today and the next 7 days",
    access: 'club',
    query: agendaQuerySchema,
    response: z.object({
      matches: z.array(matchDetailSchema),
      /** The second side of each internal match in `matches` of which the caller may read both. */
      otherMatchSides: z.array(matchDetailSchema),
      trainings: z.array(trainingDetailSchema),
      events: z.array(eventDetailSchema),
    }),
  }),
};
