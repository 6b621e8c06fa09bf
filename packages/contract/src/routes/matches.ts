import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  createListSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchTextSchema,
} from '../core/fields';
import { activitySummarySchema } from '../models/activity';
import { cancelActivityBodySchema, sideSelectionSchema } from './activityFields';
import { matchAssignmentRoutes } from './matchAssignments';
import { createMatchBodySchema, updateMatchBodySchema } from './matchBodies';
import { matchCandidateSchema, matchDetailRouteSchemas, matchDetailSchema } from './matchDetail';
import { refereePlanRoutes } from './refereePlan';

export type { AssignmentChanges } from './matchAssignments';
export * from './matchBodies';
export type { MatchCandidate, MatchDetail, MatchMember, MatchReferee } from './matchDetail';
export type { PlannedMatch, PlannedReferee, RefereePlan } from './refereePlan';

/**
 * - `all`: the matches of the club's teams.
 * - `home`: those that are played at home.
 * - `withoutReferee`: the scheduled home matches with fewer referees than they require.
 * - `otherClubs`: the matches between other clubs, which members referee.
 */
const matchFilterSchema = z.enum(['all', 'home', 'withoutReferee', 'otherClubs']);
export type MatchFilter = z.infer<typeof matchFilterSchema>;

export const matchErrors = {
  matchAlreadyPlayed: 409,
  refereeSlotTaken: 409,
  substituteOnOtherSide: 409,
};

export const matchRoutes = {
  listMatches: defineRoute({
    method: 'GET',
    path: '/matches',
    summary: "List the club's upcoming matches, earliest first",
    access: 'club',
    query: pageQuerySchema.extend({
      filter: matchFilterSchema.optional(),
      /** Lists the club's events among the matches, or without them. */
      clubEvents: z.enum(['include', 'only']).optional(),
      /** The start of today on the device. Defaults to the start of today in the club's zone. */
      from: instantSchema.optional(),
    }),
    response: createPageSchema(
      activitySummarySchema.extend({
        /** Whether the filter `withoutReferee` lists it. Only admins get it. */
        needsReferee: z.boolean().optional(),
      }),
    ),
  }),
  listResults: defineRoute({
    method: 'GET',
    path: '/results',
    summary: "List the club's played matches, latest first",
    access: 'club',
    query: pageQuerySchema,
    response: createPageSchema(activitySummarySchema),
  }),
  createMatch: defineRoute({
    method: 'POST',
    path: '/matches',
    summary: 'Create a match',
    access: 'member',
    body: createMatchBodySchema,
    response: matchDetailSchema,
  }),
  getMatch: defineRoute({
    method: 'GET',
    path: '/matches/:id',
    summary: 'Read the part of a match that the caller may read',
    access: 'club',
    ...matchDetailRouteSchemas,
  }),
  updateMatch: defineRoute({
    method: 'PATCH',
    path: '/matches/:id',
    summary: 'Change a match; the caller needs the right to each field that is sent',
    access: 'member',
    body: updateMatchBodySchema,
    ...matchDetailRouteSchemas,
  }),
  deleteMatch: defineRoute({
    method: 'DELETE',
    path: '/matches/:id',
    summary: 'Delete a match with its answers and tasks',
    access: 'member',
    params: idParamsSchema,
  }),
  cancelMatch: defineRoute({
    method: 'POST',
    path: '/matches/:id/cancel',
    summary: 'Cancel a match',
    access: 'member',
    body: cancelActivityBodySchema.extend(sideSelectionSchema.shape),
    ...matchDetailRouteSchemas,
  }),
  restoreMatch: defineRoute({
    method: 'POST',
    path: '/matches/:id/restore',
    summary: 'Restore a cancelled match',
    access: 'member',
    body: sideSelectionSchema,
    ...matchDetailRouteSchemas,
  }),
  ...matchAssignmentRoutes,
  ...refereePlanRoutes,
  listMatchCandidates: defineRoute({
    method: 'GET',
    path: '/matches/:id/candidates',
    summary: "Search the club's members for a referee or substitute, by their name or team",
    access: 'member',
    params: idParamsSchema,
    query: z.object({
      search: searchTextSchema.optional(),
      /** The side that needs a substitute. The members of the other side are then omitted. */
      substituteTeamId: idSchema.optional(),
      /** Puts keepers first among the suggested substitutes. */
      prefersKeepers: z.stringbool().optional(),
    }),
    /** `hasMore` is true when more members match than `items` holds. */
    response: createListSchema(matchCandidateSchema).extend({ hasMore: z.boolean() }),
  }),
};

export type MatchInput = z.output<typeof matchRoutes.createMatch.body>;
