import { rotaRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { fillRota } from './fillRota';
import { listTeamTasks } from './listTeamTasks';

export const rotaHandlers: RouteHandlers<typeof rotaRoutes> = {
  listTeamTasks: (context, { params }) => listTeamTasks(context, params.id),
  fillRota: async (context, { params, query, body }) => ({
    items: await runInTransaction(
      context,
      transaction => fillRota(transaction, params.id, body),
      query,
    ),
  }),
};
