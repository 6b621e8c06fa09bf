import { taskRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { listTaskCandidates } from './listTaskCandidates';
import { createTask, deleteTask, updateTask } from './manageTasks';
import { advanceTask, declineTask } from './respondToTask';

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
    runInTransaction(context, transaction =>
      advanceTask(transaction, params.id, { ...body, state: 'accepted' }),
    ),
  completeTask: (context, { params }) =>
    runInTransaction(context, transaction =>
      advanceTask(transaction, params.id, { state: 'done' }),
    ),
  declineTask: (context, { params }) =>
    runInTransaction(context, transaction => declineTask(transaction, params.id)),
};
