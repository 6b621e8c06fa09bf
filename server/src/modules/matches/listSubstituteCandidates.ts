import {
  compareByName,
  playerRoles,
  type MatchCandidate,
  type RouteOutput,
  type Team,
} from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { ClubContext, MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { findClashes } from '../activities/attendance/findClashes';
import { canManageActivity } from '../activities/permissions';
import { getActivity } from '../activities/records/activityQueries';
import { assertKnownSide } from '../activities/selectSide';
import { isKeeperFor } from '../directory/playerFragments';
import { memberPageSize, searchMemberIds } from '../directory/searchMembers';
import { getTeam } from '../directory/teamQueries';
import { selectCandidates } from './referees/candidateQueries';
import { estimateAge, type NamedTeam } from './referees/estimateAge';
import { listOtherSideMemberIds } from './substitutes';

interface SubstituteSearch {
  teamId: string;
  search?: string;
  prefersKeepers?: boolean;
}

type Candidate = MatchCandidate & { playerTeams: NamedTeam[] };

/** Returns the players of the teams in the category of `team`, without those of `team` itself. */
async function listCategoryPlayerIds({ db }: ClubContext, team: Team): Promise<string[]> {
  const players = db
    .selectFrom('teamRoles')
    .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
    .select('memberId')
    .where('role', 'in', playerRoles);
  const rows = await players
    .where(eb => eb.and({ 'teams.clubId': team.clubId, category: team.category }))
    .except(players.where('teams.id', '=', team.id))
    .execute();
  return rows.map(row => row.memberId);
}

/** Returns "MO" for "MO14-1", and "Dames" for "Dames 2". */
function getNamePrefix({ name }: NamedTeam): string {
  return name.replace(/[\s\d].*/, '');
}

/**
 * Orders substitutes for `team`: not overage, from a team with the same name prefix (a category can
 * hold men's and women's teams), keepers when `prefersKeepers`, and nearest in age.
 */
function sortBySuitability(
  candidates: Candidate[],
  team: Team,
  prefersKeepers: boolean,
): Candidate[] {
  const teamAge = estimateAge([team]);
  const rankedCandidates = candidates.map(candidate => ({
    ...candidate,
    ageDifference: estimateAge(candidate.playerTeams) - teamAge,
    hasSamePrefix: candidate.playerTeams.map(getNamePrefix).includes(getNamePrefix(team)),
  }));
  return rankedCandidates.sort(
    (first, second) =>
      Number(first.ageDifference > 0) - Number(second.ageDifference > 0) ||
      Number(second.hasSamePrefix) - Number(first.hasSamePrefix) ||
      (prefersKeepers ? Number(second.isKeeper) - Number(first.isKeeper) : 0) ||
      Math.abs(first.ageDifference) - Math.abs(second.ageDifference) ||
      compareByName(first, second),
  );
}

/** Lists the members who match `search`, starting with the free players in the category of side `teamId`. */
export async function listSubstituteCandidates(
  context: MemberContext,
  matchId: string,
  { teamId, search = '', prefersKeepers = false }: SubstituteSearch,
): Promise<RouteOutput<'listMatchCandidates'>> {
  const match = await getActivity(context, { itemType: 'match', id: matchId });
  assertAllowed(canManageActivity(context.caller, match), `add substitutes to match ${match.id}`);
  assertKnownSide(match, teamId);

  const team = await getTeam(context, teamId);
  const [categoryIds, matchingIds, excludedIds] = await Promise.all([
    listCategoryPlayerIds(context, team),
    searchMemberIds(context, search),
    listOtherSideMemberIds(context, match, teamId),
  ]);
  const memberIds = [...(search ? [] : categoryIds), ...matchingIds].filter(
    id => !excludedIds.includes(id),
  );
  const [rows, clashes] = await Promise.all([
    selectCandidates(context, memberIds)
      .select(eb => isKeeperFor(eb.ref('members.id'), teamId).as('isKeeper'))
      .execute(),
    findClashes(context, match, { memberIds, compatibleType: 'referees' }),
  ]);
  const candidates = rows.map(row => ({
    ...addPhotoUrl(context, row),
    clash: clashes.get(row.id),
    isSuggested: categoryIds.includes(row.id) && !clashes.has(row.id),
  }));
  const items = [
    ...sortBySuitability(
      candidates.filter(({ isSuggested }) => isSuggested),
      team,
      prefersKeepers,
    ),
    ...candidates.filter(({ isSuggested }) => !isSuggested).sort(compareByName),
  ];
  return {
    items: items.slice(0, memberPageSize),
    hasMore: Math.max(items.length, matchingIds.length) > memberPageSize,
  };
}
