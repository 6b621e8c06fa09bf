import type { pouleRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { createPoule, deletePoule, updatePoule } from './pouleChanges';
import { listPoules } from './pouleQueries';
import { createStandingRow, deleteStandingRow, updateStandingRow } from './standingRowChanges';
import { getPouleStandings, getTeamStandings, replacePouleStandings } from './standings';

export const pouleHandlers: RouteHandlers<typeof pouleRoutes> = {
  listPoules: async context => ({ items: await listPoules(context) }),
  createPoule: (context, { body }) => createPoule(context, body),
  updatePoule: (context, { params, body }) =>
    runInTransaction(context, transaction => updatePoule(transaction, params.id, body)),
  deletePoule: (context, { params }) => deletePoule(context, params.id),
  getTeamStandings: (context, { params }) => getTeamStandings(context, params.id),
  getPouleStandings: (context, { params }) => getPouleStandings(context, params.id),
  replacePouleStandings: (context, { params, body }) =>
    runInTransaction(context, transaction =>
      replacePouleStandings(transaction, params.id, body.items),
    ),
  createStandingRow: (context, { params, body }) =>
    runInTransaction(context, transaction => createStandingRow(transaction, params.id, body)),
  updateStandingRow: (context, { params, body }) =>
    runInTransaction(context, transaction => updateStandingRow(transaction, params.id, body)),
  deleteStandingRow: (context, { params }) =>
    runInTransaction(context, transaction => deleteStandingRow(transaction, params.id)),
};
