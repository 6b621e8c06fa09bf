import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { idParamsSchema } from '../core/fields';

/** The steps of setting up a club, in the suggested order. */
export const setupStepSchema = z.enum([
  'address',
  'logo',
  'members',
  'teams',
  'locations',
  'matches',
  'trainings',
  'news',
]);
export type SetupStep = z.infer<typeof setupStepSchema>;

const adminOverviewSchema = z.object({
  remainingSteps: z.array(setupStepSchema),
  /** The last step. It is not in `setupStepSchema`, because app 1.0.0 throws on an unknown step. */
  needsInvitations: z.boolean().optional(),
  teamCount: z.int(),
  memberCount: z.int(),
  locationCount: z.int(),
  reportedMessageCount: z.int().optional(),
});
export type AdminOverview = z.infer<typeof adminOverviewSchema>;

const dependentKindSchema = z.enum([
  'matches',
  'trainings',
  'events',
  'roles',
  'parentLinks',
  'answers',
  'duties',
  'messages',
  'contracts',
  'subLocations',
  /** Activities that are kept, and unlinked from the location. */
  'activityLinks',
  'potEntries',
  'hourEntries',
]);
export type DependentKind = z.infer<typeof dependentKindSchema>;

/** Kinds without rows are omitted. */
const dependentCountsSchema = z.array(z.object({ kind: dependentKindSchema, count: z.int() }));

export const heldDutyTypeSchema = z.enum(['task', 'referee', 'trainer', 'substitute']);
export type HeldDutyType = z.infer<typeof heldDutyTypeSchema>;

const deletionImpactSchema = z.object({
  canDelete: z.boolean(),
  /** The rows that the deletion cascades to. */
  dependents: dependentCountsSchema,
  /** The parts of the dependent kind `duties`. */
  duties: z.array(z.object({ kind: heldDutyTypeSchema, count: z.int() })).optional(),
  /** The rows that prevent the deletion. */
  blockers: dependentCountsSchema,
});
export type DeletionImpact = z.infer<typeof deletionImpactSchema>;

const deletionImpactRoute = {
  method: 'GET',
  access: 'admin',
  params: idParamsSchema,
  response: deletionImpactSchema,
} as const;

export const adminRoutes = {
  getAdminOverview: defineRoute({
    method: 'GET',
    path: '/admin/overview',
    summary: "Read the club's size and the remaining set-up steps",
    access: 'admin',
    response: adminOverviewSchema,
  }),
  getTeamDeletionImpact: defineRoute({
    ...deletionImpactRoute,
    path: '/teams/:id/deletion-impact',
    summary: 'Count what deleting a team removes, and what prevents it',
  }),
  getMemberDeletionImpact: defineRoute({
    ...deletionImpactRoute,
    path: '/members/:id/deletion-impact',
    summary: 'Count what deleting a member removes, and what prevents it',
  }),
  getLocationDeletionImpact: defineRoute({
    ...deletionImpactRoute,
    path: '/locations/:id/deletion-impact',
    summary: 'Count what deleting a location removes',
  }),
};
