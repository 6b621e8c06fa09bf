import { assertAllowed } from '../../errors';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { getActivity } from '../activities/activityQueries';
import { findClashes } from '../activities/findClashes';
import { canManageActivity } from '../activities/permissions';
import { memberPageSize, searchMemberIds } from '../directory/searchMembers';
import { loadMatchMembers } from './matchMembers';

export async function listMatchCandidates(
  context: RouteContext<'listMatchCandidates'>,
): Promise<RouteResult<'listMatchCandidates'>> {
  const { caller, params, query } = context;
  const match = await getActivity(context, 'match', params.id);
  assertAllowed(canManageActivity(caller, match), `assign members to match ${match.id}`);

  const memberIds = await searchMemberIds(context, query.search);
  const listedIds = memberIds.slice(0, memberPageSize);
  const [candidates, clashes] = await Promise.all([
    loadMatchMembers(context, listedIds),
    findClashes(context, match, listedIds, 'referees'),
  ]);
  return {
    items: candidates.map(candidate => ({ ...candidate, clash: clashes.get(candidate.id) })),
    hasMore: memberIds.length > memberPageSize,
  };
}
