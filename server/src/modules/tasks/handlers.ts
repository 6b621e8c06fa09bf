import type { taskRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { listTaskCandidates } from './listTaskCandidates';
import { createTask, deleteTask, updateTask } from './manageTasks';
import { acceptTask, completeTask, declineTask } from './respondToTask';

export const taskHandlers: RouteHandlers<typeof taskRoutes> = {
  listTaskCandidates,
  createTask: context => runInTransaction(context, createTask),
  updateTask: context => runInTransaction(context, updateTask),
  deleteTask: context => runInTransaction(context, deleteTask),
  acceptTask: context => runInTransaction(context, acceptTask),
  declineTask: context => runInTransaction(context, declineTask),
  completeTask: context => runInTransaction(context, completeTask),
};
