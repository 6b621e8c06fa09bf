import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  createListSchema,
  dateSchema,
  dryRunQuerySchema,
  idParamsSchema,
  idSchema,
} from '../core/fields';
import { activitySummarySchema } from '../models/activity';
import { memberReferenceSchema, memberSummarySchema } from '../models/member';
import { teamReferenceSchema } from '../models/team';
import { taskBodySchema, taskSchema } from './tasks';

export const maxRotaSlotCount = 10;

/** The highest `count` of a slot. */
export const maxSlotTaskCount = 12;

/** The number of tasks that one rota can cover, in all of its matches together. */
export const maxRotaTaskCount = 400;

/** The players who share a parent, with all of their parents, or a player without one. */
const teamFamilySchema = z.object({
  /** The id of one of its members. */
  id: idSchema,
  /** The members who take its tasks: all who are not in `children`. */
  assignees: z.array(memberSummarySchema),
  /** The players who have a linked parent. */
  children: z.array(memberReferenceSchema),
});
export type TeamFamily = z.infer<typeof teamFamilySchema>;

const teamTasksSchema = createListSchema(taskSchema).extend({
  team: teamReferenceSchema,
  /** The team's upcoming matches, and each match or event of `items`, ordered by start. */
  activities: z.array(activitySummarySchema),
  families: z.array(teamFamilySchema),
});
export type TeamTasks = z.infer<typeof teamTasksSchema>;

/** Each match that `matches` selects needs `count` tasks with `title`. */
export const rotaSlotSchema = z.object({
  title: taskBodySchema.shape.title,
  count: z.int().min(1).max(maxSlotTaskCount),
  matches: z.enum(['all', 'home', 'away']),
});
export type RotaSlot = z.infer<typeof rotaSlotSchema>;

const rotaAssignmentSchema = z.object({
  matchId: idSchema,
  title: taskBodySchema.shape.title,
  assigneeId: idSchema.nullable(),
});
export type RotaAssignment = z.infer<typeof rotaAssignmentSchema>;

export const rotaBodySchema = z.object({
  /** The last date whose matches are filled. */
  endDate: dateSchema,
  slots: z.array(rotaSlotSchema).min(1).max(maxRotaSlotCount),
  /** The `items` of a dry run. Another result gets `rotaChanged`. */
  expectedAssignments: z.array(rotaAssignmentSchema).max(maxRotaTaskCount).optional(),
});
export type RotaInput = z.infer<typeof rotaBodySchema>;

const rotaTaskSchema = taskSchema.required({ matchId: true });
export type RotaTask = z.infer<typeof rotaTaskSchema>;

export const rotaErrors = { rotaChanged: 409, rotaTooLarge: 422 };

export const rotaRoutes = {
  listTeamTasks: defineRoute({
    method: 'GET',
    path: '/teams/:id/tasks',
    summary: "List a team's tasks of this season, with their activities and the team's families",
    access: 'member',
    params: idParamsSchema,
    response: teamTasksSchema,
  }),
  fillRota: defineRoute({
    method: 'POST',
    path: '/teams/:id/rota',
    summary: "Divide the missing tasks of a team's upcoming matches among its families",
    access: 'member',
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: rotaBodySchema,
    /** The tasks that it has added or assigned. */
    response: createListSchema(rotaTaskSchema),
  }),
};
