import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { compareByName, type MatchMember, type RouteOutput } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext, MemberContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import { assertAllowed } from '../../errors';
import { findClashes } from '../activities/attendance/findClashes';
import { canManageActivity } from '../activities/permissions';
import { getActivity } from '../activities/records/activityQueries';
import { selectSide } from '../activities/selectSide';
import { selectPrimaryTeam } from '../directory/memberFragments';
import { memberPageSize, searchMemberIds } from '../directory/searchMembers';
import { listOtherSideMemberIds } from './substitutes';

async function listMatchMembers(
  context: CallerContext,
  memberIds: string[],
): Promise<MatchMember[]> {
  const rows = await context.db
    .selectFrom('members')
    .select(eb => [
      'id',
      'name',
      'photoFileId',
      jsonObjectFrom(selectPrimaryTeam(eb.ref('members.id'))).as('team'),
    ])
    .where('id', '=', matchAnyId(memberIds))
    .execute();
  return rows.map(row => addPhotoUrl(context, row)).sort(compareByName);
}

/** Searches the club's members for a referee or substitute of match `matchId`. */
export async function listMatchCandidates(
  context: MemberContext,
  matchId: string,
  { search = '', substituteTeamId }: { search?: string; substituteTeamId?: string },
): Promise<RouteOutput<'listMatchCandidates'>> {
  const match = await getActivity(context, { itemType: 'match', id: matchId });
  assertAllowed(canManageActivity(context.caller, match), `assign members to match ${match.id}`);

  const side = substituteTeamId && selectSide(context.caller, match, substituteTeamId);
  const excludedIds = side ? await listOtherSideMemberIds(context, match, side.teamId) : [];
  const matchingIds = await searchMemberIds(context, search);
  const memberIds = matchingIds.slice(0, memberPageSize).filter(id => !excludedIds.includes(id));
  const [candidates, clashes] = await Promise.all([
    listMatchMembers(context, memberIds),
    findClashes(context, match, { memberIds, compatibleType: 'referees' }),
  ]);
  return {
    items: candidates.map(candidate => ({ ...candidate, clash: clashes.get(candidate.id) })),
    hasMore: matchingIds.length > memberPageSize,
  };
}
