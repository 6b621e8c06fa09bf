import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, createTextSchema, idParamsSchema, idSchema } from '../core/fields';
import { taskStateSchema } from '../models/activity';
import { memberSummarySchema } from '../models/member';
import { clashSchema, sideSelectionSchema } from './activityFields';
import { acceptanceBodySchema, declineBodySchema, dutyDeclineSchema } from './dutyFields';

/** For each team in a match. */
export const maxTaskCount = 50;

export const taskSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  teamId: idSchema,
  title: z.string(),
  state: taskStateSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  /** Oldest first. They remain when someone else gets the task. */
  declines: z.array(dutyDeclineSchema).optional(),
  /** Covers renaming, assigning and deleting. */
  canEdit: z.boolean(),
  canAccept: z.boolean(),
  canDecline: z.boolean(),
  canComplete: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

const taskCandidateSchema = memberSummarySchema.extend({
  /** The names of this person's children who play in the team. */
  childNames: z.array(z.string()),
  /** Their tasks for this team in the season of the match, without those of cancelled matches. */
  taskCount: z.int(),
  clash: clashSchema.optional(),
});
export type TaskCandidate = z.infer<typeof taskCandidateSchema>;

export const taskBodySchema = z.object({
  title: createTextSchema(60),
  /** Null leaves the task open. */
  assigneeId: idSchema.nullable().optional(),
});

const taskActionRoute = {
  method: 'POST',
  access: 'member',
  params: idParamsSchema,
  response: taskSchema,
} as const;

export const taskErrors = { taskAlreadyDone: 409 };

export const taskRoutes = {
  createTask: defineRoute({
    method: 'POST',
    path: '/matches/:id/tasks',
    summary: 'Add a task to a match',
    access: 'member',
    params: idParamsSchema,
    query: sideSelectionSchema,
    body: taskBodySchema.extend({ ...sideSelectionSchema.shape, id: idSchema.optional() }),
    response: taskSchema,
  }),
  listTaskCandidates: defineRoute({
    method: 'GET',
    path: '/matches/:id/task-candidates',
    summary: "List the team's members and its players' parents, fewest tasks first",
    access: 'member',
    params: idParamsSchema,
    query: sideSelectionSchema,
    response: createListSchema(taskCandidateSchema),
  }),
  updateTask: defineRoute({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Rename, assign or unassign a task',
    access: 'member',
    params: idParamsSchema,
    body: taskBodySchema.partial(),
    response: taskSchema,
  }),
  deleteTask: defineRoute({
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task',
    access: 'member',
    params: idParamsSchema,
  }),
  acceptTask: defineRoute({
    ...taskActionRoute,
    path: '/tasks/:id/accept',
    summary: 'Accept a task',
    body: acceptanceBodySchema.extend({
      /** The title as shown to the user. Another one gets `dutyChanged`. */
      expectedTitle: taskBodySchema.shape.title.optional(),
    }),
  }),
  declineTask: defineRoute({
    ...taskActionRoute,
    path: '/tasks/:id/decline',
    summary: 'Decline a task, which reopens it and notifies the managers',
    body: declineBodySchema,
  }),
  completeTask: defineRoute({
    ...taskActionRoute,
    path: '/tasks/:id/complete',
    summary: 'Mark a task as done',
  }),
};

export type TaskInput = z.output<typeof taskRoutes.createTask.body>;
export type TaskChanges = z.output<typeof taskRoutes.updateTask.body>;
