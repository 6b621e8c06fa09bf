import { matchRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { cancelActivity, restoreActivity } from '../activities/changes/cancellation';
import { deleteActivity } from '../activities/changes/deleteActivities';
import { listMatchCandidates } from './listMatchCandidates';
import { listMatches, listResults } from './listMatches';
import { getMatchDetail } from './matchDetail';
import { createMatch, updateMatch } from './saveMatch';

const itemType = 'match';

export const matchHandlers: RouteHandlers<typeof matchRoutes> = {
  listMatches: (context, { query }) => listMatches(context, query),
  listResults: (context, { query }) => listResults(context, query.cursor),
  listMatchCandidates: (context, { params, query }) =>
    listMatchCandidates(context, params.id, query.search),
  getMatch: (context, { params, query }) => getMatchDetail(context, params.id, query.teamId),
  async createMatch(context, { body }) {
    const id = await runInTransaction(context, transaction => createMatch(transaction, body));
    return getMatchDetail(context, id, body.teamId);
  },
  async updateMatch(context, { params: { id }, query, body }) {
    const teamId = body.teamId ?? query.teamId;
    await runInTransaction(context, transaction =>
      updateMatch(transaction, id, { ...body, teamId }),
    );
    return getMatchDetail(context, id, teamId);
  },
  async cancelMatch(context, { params: { id }, query, body }) {
    const teamId = body.teamId ?? query.teamId;
    await runInTransaction(context, transaction =>
      cancelActivity(transaction, { itemType, id, teamId, reason: body.reason }),
    );
    return getMatchDetail(context, id, teamId);
  },
  async restoreMatch(context, { params: { id }, query, body }) {
    const teamId = body.teamId ?? query.teamId;
    await runInTransaction(context, transaction =>
      restoreActivity(transaction, { itemType, id, teamId }),
    );
    return getMatchDetail(context, id, teamId);
  },
  deleteMatch: (context, { params: { id } }) =>
    runInTransaction(context, transaction => deleteActivity(transaction, { itemType, id })),
};
