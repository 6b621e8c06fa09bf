import type { matchRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { getActivity } from '../activities/activityQueries';
import { cancelActivity, restoreActivity } from '../activities/cancellation';
import { deleteActivity } from '../activities/deleteActivities';
import { buildMatchDetail } from './buildMatchDetail';
import { listMatchCandidates } from './listMatchCandidates';
import { listMatches, listResults } from './listMatches';
import { createMatch, updateMatch } from './saveMatch';

export const matchHandlers: RouteHandlers<typeof matchRoutes> = {
  listMatches,
  listResults,
  listMatchCandidates,
  getMatch: async context =>
    buildMatchDetail(context, await getActivity(context, 'match', context.params.id)),
  createMatch: async context =>
    buildMatchDetail(context, await runInTransaction(context, createMatch)),
  updateMatch: async context =>
    buildMatchDetail(context, await runInTransaction(context, updateMatch)),
  cancelMatch: async context => buildMatchDetail(context, await cancelActivity(context, 'match')),
  restoreMatch: async context => buildMatchDetail(context, await restoreActivity(context, 'match')),
  deleteMatch: context => deleteActivity(context, 'match', context.params.id),
};
