import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../core/fields';
import { activitySummarySchema } from '../models/activity';
import { memberSummarySchema } from '../models/member';
import { teamPerformanceSchema } from '../models/performance';
import { teamRoleSchema, teamSchema } from '../models/team';

export const shortNameSchema = allowBlank(createTextSchema(30));

export const teamBodySchema = z.object({
  name: nameSchema,
  category: createTextSchema(60),
  shortName: shortNameSchema.optional(),
  pouleId: idSchema.nullable().optional(),
});

/** The activities whose missing answers get an automatic reminder. `all` includes trainings. */
export const reminderScopeSchema = z.enum(['off', 'matchesAndEvents', 'all']);

export const teamSettingsSchema = z.object({
  /** The number of players that a match needs, including the keeper. */
  requiredPlayerCount: z.int().min(1).max(30).nullable(),
  reminderScope: reminderScopeSchema,
});
export type TeamSettings = z.infer<typeof teamSettingsSchema>;

const personalizedTeamSchema = teamSchema.extend({
  /** The roles of the caller and their children in this team. Empty unless it is personal. */
  familyRoles: z.array(z.object({ memberId: idSchema, name: z.string(), role: teamRoleSchema })),
});

const teamListItemSchema = personalizedTeamSchema.extend({
  /** The first scheduled match that has not ended. */
  nextMatch: z.object({ startsAt: instantSchema, isTimeKnown: z.boolean() }).optional(),
});
export type TeamListItem = z.infer<typeof teamListItemSchema>;

/** The header of the team page, which the response of each tab carries as `team`. */
export const teamDetailSchema = personalizedTeamSchema.extend({
  pouleName: z.string().nullable(),
  performance: teamPerformanceSchema.optional(),
  canEdit: z.boolean(),
  canAddEvent: z.boolean(),
  canAddPracticeMatch: z.boolean(),
  canAddTraining: z.boolean(),
  canOpenPot: z.boolean(),
  /** Only for those who may change them: the team's staff and the admins. */
  settings: teamSettingsSchema.optional(),
});
export type TeamDetail = z.infer<typeof teamDetailSchema>;

const teamMemberSchema = memberSummarySchema.extend({
  /** Equal to `id`, under the name that the role routes use. */
  memberId: idSchema,
  roles: z.array(teamRoleSchema),
  // Players
  shirtNumber: z.int().optional(),
  isKeeper: z.boolean().optional(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const shirtNumberSchema = z.int().min(0).max(99).nullable();

/** An omitted field keeps its value. */
const playerChangesSchema = z.object({
  memberId: idSchema,
  shirtNumber: shirtNumberSchema.optional(),
  isKeeper: z.boolean().optional(),
});
export type PlayerChanges = z.infer<typeof playerChangesSchema>;

const teamActivitiesSchema = createListSchema(activitySummarySchema).extend({
  team: teamDetailSchema,
});

const teamRoleBodySchema = z.object({ memberId: idSchema, role: teamRoleSchema });

export const teamErrors = { teamNameInUse: 409, teamArchived: 409, teamHasHistory: 409 };

export const teamRoutes = {
  listTeams: defineRoute({
    method: 'GET',
    path: '/teams',
    summary: 'List the active teams in natural order; admins can include the archived ones',
    access: 'club',
    query: z.object({ includeArchived: z.stringbool().optional() }),
    response: createListSchema(teamListItemSchema),
  }),
  getTeam: defineRoute({
    method: 'GET',
    path: '/teams/:id',
    summary: 'Read a team',
    access: 'club',
    params: idParamsSchema,
    response: teamDetailSchema,
  }),
  getTeamSchedule: defineRoute({
    method: 'GET',
    path: '/teams/:id/schedule',
    summary: "List a team's upcoming matches and trainings and, for its families, its events",
    access: 'club',
    params: idParamsSchema,
    response: teamActivitiesSchema.extend({
      /** From 7 days before today up to the last day of Home's agenda, ordered by start. */
      trainings: z.array(activitySummarySchema).optional(),
    }),
  }),
  getTeamResults: defineRoute({
    method: 'GET',
    path: '/teams/:id/results',
    summary: "List a team's past matches of this season, newest first",
    access: 'club',
    params: idParamsSchema,
    response: teamActivitiesSchema,
  }),
  getTeamPlayers: defineRoute({
    method: 'GET',
    path: '/teams/:id/players',
    summary: 'List everyone with a role in a team',
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(teamMemberSchema).extend({ team: teamDetailSchema }),
  }),
  updateTeamPlayers: defineRoute({
    method: 'PATCH',
    path: '/teams/:id/players',
    summary: "Set the shirt numbers and keepers among a team's players",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ players: z.array(playerChangesSchema).max(500) }),
  }),
  createTeam: defineRoute({
    method: 'POST',
    path: '/teams',
    summary: 'Create a team',
    access: 'admin',
    body: teamBodySchema.extend({ id: idSchema.optional() }),
    response: teamDetailSchema,
  }),
  updateTeam: defineRoute({
    method: 'PATCH',
    path: '/teams/:id',
    summary: 'Edit a team. Archiving suspends its roles, and unarchiving restores them.',
    access: 'admin',
    params: idParamsSchema,
    body: teamBodySchema.extend({ isArchived: z.boolean() }).partial(),
    response: teamDetailSchema,
  }),
  updateTeamSettings: defineRoute({
    method: 'PATCH',
    path: '/teams/:id/settings',
    summary: "Set a team's required number of players and its automatic reminders",
    access: 'member',
    params: idParamsSchema,
    body: teamSettingsSchema.partial(),
  }),
  deleteTeam: defineRoute({
    method: 'DELETE',
    path: '/teams/:id',
    summary: 'Delete a team with its activities, unless it has pot entries',
    access: 'admin',
    params: idParamsSchema,
  }),
  addTeamRole: defineRoute({
    method: 'POST',
    path: '/teams/:id/roles',
    summary: 'Give a member a role in a team',
    access: 'admin',
    params: idParamsSchema,
    body: teamRoleBodySchema,
    response: teamRoleBodySchema.extend({ teamId: idSchema }),
  }),
  removeTeamRole: defineRoute({
    method: 'DELETE',
    path: '/teams/:id/roles/:memberId/:role',
    summary: 'End one role of a member in a team',
    access: 'admin',
    params: idParamsSchema.extend(teamRoleBodySchema.shape),
  }),
};

export type TeamInput = z.output<typeof teamRoutes.createTeam.body>;
export type TeamChanges = z.output<typeof teamRoutes.updateTeam.body>;
