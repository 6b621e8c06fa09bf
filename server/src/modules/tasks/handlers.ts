import { taskRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { listTaskCandidates } from './listTaskCandidates';
import { createTask, deleteTask, updateTask } from './manageTasks';
import { acceptTask, completeTask, declineTask } from './respondToTask';
import { volunteerForTask } from './volunteerForTask';

export const taskHandlers: RouteHandlers<typeof taskRoutes> = {
  listTaskCandidates: async (context, { params, query }) => ({
    items: await listTaskCandidates(context, {
      itemType: 'match',
      id: params.id,
      teamId: query.teamId,
    }),
  }),
  listEventTaskCandidates: async (context, { params }) => ({
    items: await listTaskCandidates(context, { itemType: 'event', id: params.id }),
  }),
  createTask: (context, { params, query, body }) =>
    runInTransaction(context, transaction =>
      createTask(
        transaction,
        { itemType: 'match', id: params.id },
        { ...body, teamId: body.teamId ?? query.teamId },
      ),
    ),
  createEventTask: (context, { params, body }) =>
    runInTransaction(context, transaction =>
      createTask(transaction, { itemType: 'event', id: params.id }, body),
    ),
  updateTask: (context, { params, body }) =>
    runInTransaction(context, transaction => updateTask(transaction, params.id, body)),
  deleteTask: (context, { params }) =>
    runInTransaction(context, transaction => deleteTask(transaction, params.id)),
  acceptTask: (context, { params, body }) =>
    runInTransaction(context, transaction => acceptTask(transaction, params.id, body)),
  volunteerForTask: (context, { params, body }) =>
    runInTransaction(context, transaction => volunteerForTask(transaction, params.id, body)),
  completeTask: (context, { params }) =>
    runInTransaction(context, transaction => completeTask(transaction, params.id)),
  declineTask: (context, { params, body }) =>
    runInTransaction(context, transaction => declineTask(transaction, params.id, body)),
};
