import { taskRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { listTaskCandidates } from './listTaskCandidates';
import { createTask, deleteTask, updateTask } from './manageTasks';
import { acceptTask, completeTask, declineTask } from './respondToTask';

export const taskHandlers: RouteHandlers<typeof taskRoutes> = {
  listTaskCandidates: async (context, { params, query }) => ({
    items: await listTaskCandidates(context, params.id, query.teamId),
  }),
  createTask: (context, { params, query, body }) =>
    runInTransaction(context, transaction =>
      createTask(transaction, params.id, { ...body, teamId: body.teamId ?? query.teamId }),
    ),
  updateTask: (context, { params, body }) =>
    runInTransaction(context, transaction => updateTask(transaction, params.id, body)),
  deleteTask: (context, { params }) =>
    runInTransaction(context, transaction => deleteTask(transaction, params.id)),
  acceptTask: (context, { params, body }) =>
    runInTransaction(context, transaction => acceptTask(transaction, params.id, body)),
  completeTask: (context, { params }) =>
    runInTransaction(context, transaction => completeTask(transaction, params.id)),
  declineTask: (context, { params, body }) =>
    runInTransaction(context, transaction => declineTask(transaction, params.id, body)),
};
