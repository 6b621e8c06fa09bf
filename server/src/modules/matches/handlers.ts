import { matchRoutes, type AssignmentChanges, type MatchDetail } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { cancelActivity, restoreActivity } from '../activities/changes/cancellation';
import { deleteActivity } from '../activities/changes/deleteActivities';
import { listMatches, listResults } from './listMatches';
import { listSubstituteCandidates } from './listSubstituteCandidates';
import { updateAssignments } from './matchAssignments';
import { getMatchDetail } from './matchDetail';
import { getRefereePlan } from './referees/getRefereePlan';
import { listRefereeCandidates } from './referees/listRefereeCandidates';
import { acceptRefereeing, declineRefereeing } from './referees/respondToRefereeing';
import { createMatch, updateMatch } from './saveMatch';

const itemType = 'match';

async function handleAssignmentChanges(
  context: MemberContext,
  { params: { id }, query: { teamId } }: { params: { id: string }; query: { teamId?: string } },
  changes: AssignmentChanges,
): Promise<MatchDetail> {
  await runInTransaction(context, transaction =>
    updateAssignments(transaction, { itemType, id, teamId }, changes),
  );
  return getMatchDetail(context, id, teamId);
}

export const matchHandlers: RouteHandlers<typeof matchRoutes> = {
  listMatches: (context, { query }) => listMatches(context, query),
  listResults: (context, { query }) => listResults(context, query.cursor),
  listMatchCandidates: (context, { params, query }) =>
    query.substituteTeamId
      ? listSubstituteCandidates(context, params.id, { ...query, teamId: query.substituteTeamId })
      : listRefereeCandidates(context, params.id, query.search),
  getRefereePlan: (context, { query }) => getRefereePlan(context, query.date),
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
  updateAssignments: (context, request) => handleAssignmentChanges(context, request, request.body),
  addReferee: (context, request) =>
    handleAssignmentChanges(context, request, {
      add: { refereeMemberIds: [request.body.memberId] },
    }),
  removeReferee: (context, request) =>
    handleAssignmentChanges(context, request, {
      remove: { refereeMemberIds: [request.params.memberId] },
    }),
  async acceptRefereeing(context, { params, query, body }) {
    await runInTransaction(context, transaction =>
      acceptRefereeing(transaction, { ...params, ...query }, body),
    );
    return getMatchDetail(context, params.id, query.teamId);
  },
  async declineRefereeing(context, { params, query, body }) {
    await runInTransaction(context, transaction =>
      declineRefereeing(transaction, { ...params, ...query }, body),
    );
    return getMatchDetail(context, params.id, query.teamId);
  },
  addRefereeName: (context, request) =>
    handleAssignmentChanges(context, request, { add: { referees: [request.body.name] } }),
  removeRefereeName: (context, request) =>
    handleAssignmentChanges(context, request, { remove: { referees: [request.query.name] } }),
  addSubstitute: (context, request) =>
    handleAssignmentChanges(context, request, { add: { substituteIds: [request.body.memberId] } }),
  removeSubstitute: (context, request) =>
    handleAssignmentChanges(context, request, {
      remove: { substituteIds: [request.params.memberId] },
    }),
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
