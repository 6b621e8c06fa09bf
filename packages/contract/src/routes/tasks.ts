import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema, createTextSchema, idParamsSchema, idSchema } from '../core/fields';
import { activitySummarySchema, taskStateSchema } from '../models/activity';
import { memberSummarySchema } from '../models/member';
import { clashSchema, sideSelectionSchema } from './activityFields';
import { acceptanceBodySchema, declineBodySchema, dutyDeclineSchema } from './dutyFields';

/** For each team in an activity. */
export const maxTaskCount = 50;

export const maxTaskTitleLength = 60;

export const taskSchema = z.object({
  id: idSchema,
  /** A task has either `matchId` or `eventId`. */
  matchId: idSchema.optional(),
  eventId: idSchema.optional(),
  teamId: idSchema,
  title: z.string(),
  state: taskStateSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  /** Only for the team's managers and the assignee's family, on an upcoming task. */
  isAssigneeAway: z.boolean().optional(),
  /** True only while the task is open. */
  isOpenToVolunteers: z.boolean().optional(),
  /** Oldest first. They remain when someone else gets the task. */
  declines: z.array(dutyDeclineSchema).optional(),
  /** Covers renaming, assigning and deleting. */
  canEdit: z.boolean(),
  canAccept: z.boolean(),
  canDecline: z.boolean(),
  canComplete: z.boolean(),
  canVolunteer: z.boolean().optional(),
});
export type Task = z.infer<typeof taskSchema>;

export const declinedTaskSchema = z.object({ task: taskSchema, activity: activitySummarySchema });
export type DeclinedTask = z.infer<typeof declinedTaskSchema>;

const taskCandidateSchema = memberSummarySchema.extend({
  /** The names of this person's children who play in the team. */
  childNames: z.array(z.string()),
  /** Their tasks for this team in the season of the activity, without those of cancelled ones. */
  taskCount: z.int(),
  clash: clashSchema.optional(),
  /** Whether they have declined a task of this activity. */
  hasDeclined: z.boolean().optional(),
});
export type TaskCandidate = z.infer<typeof taskCandidateSchema>;

export const taskBodySchema = z.object({
  title: createTextSchema(maxTaskTitleLength),
  /** Null leaves the task open. */
  assigneeId: idSchema.nullable().optional(),
  /** True gives the task to the first volunteer, in place of an assignee. */
  isOpenToVolunteers: z.boolean().optional(),
});

const createTaskBodySchema = taskBodySchema.extend({ id: idSchema.optional() });

const taskAcceptanceSchema = acceptanceBodySchema.extend({
  /** The title as shown to the user. Another one gets `dutyChanged`. */
  expectedTitle: taskBodySchema.shape.title.optional(),
});
export type TaskAcceptance = z.infer<typeof taskAcceptanceSchema>;

const taskActionRoute = {
  method: 'POST',
  access: 'member',
  params: idParamsSchema,
  response: taskSchema,
} as const;

export const taskErrors = { taskAlreadyDone: 409, taskTaken: 409 };

export const taskRoutes = {
  createTask: defineRoute({
    method: 'POST',
    path: '/matches/:id/tasks',
    summary: 'Add a task to a match',
    access: 'member',
    params: idParamsSchema,
    query: sideSelectionSchema,
    body: createTaskBodySchema.extend(sideSelectionSchema.shape),
    response: taskSchema,
  }),
  listTaskCandidates: defineRoute({
    method: 'GET',
    path: '/matches/:id/task-candidates',
    summary: "List the team's members and its players' parents, best suited first",
    access: 'member',
    params: idParamsSchema,
    query: sideSelectionSchema,
    response: createListSchema(taskCandidateSchema),
  }),
  createEventTask: defineRoute({
    method: 'POST',
    path: '/events/:id/tasks',
    summary: 'Add a task to a team event',
    access: 'member',
    params: idParamsSchema,
    body: createTaskBodySchema,
    response: taskSchema,
  }),
  listEventTaskCandidates: defineRoute({
    method: 'GET',
    path: '/events/:id/task-candidates',
    summary: 'List the candidates for a task of a team event, best suited first',
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(taskCandidateSchema),
  }),
  updateTask: defineRoute({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Rename, assign or unassign a task, or open it to volunteers',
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
    body: taskAcceptanceSchema,
  }),
  volunteerForTask: defineRoute({
    ...taskActionRoute,
    path: '/tasks/:id/volunteer',
    summary: 'Take a task that is open to volunteers, which notifies the managers',
    body: taskAcceptanceSchema,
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
