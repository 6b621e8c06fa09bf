import { compareByName, type MatchCandidate, type RouteOutput } from '@stickside/contract';

import { addPhotoUrl } from '../../../access/fileUrls';
import type { ClubContext, MemberContext } from '../../../context';
import { assertAllowed } from '../../../errors';
import { getSeasonStart } from '../../../localDates';
import { findClashes } from '../../activities/attendance/findClashes';
import { findDecline } from '../../activities/duties/dutyRecords';
import { getActivity } from '../../activities/records/activityQueries';
import { memberPageSize, searchMemberIds } from '../../directory/searchMembers';
import { canSetReferees } from '../permissions';
import {
  countTurns,
  listDeclinedMemberIds,
  listPlayerIds,
  listActiveTeams,
  selectCandidates,
} from './candidateQueries';
import { estimateAge } from './estimateAge';

/** Members who are estimated younger and have never refereed are listed last. */
const minRefereeAge = 16;

export const maxListedRefereeCount = 150;

type Candidate = MatchCandidate & { age: number; hasDeclinedDate: boolean };

const rankOrder = ['freeReferee', 'freeMember', 'clashing', 'declined', 'underage'] as const;

function getRank({ turnCount, clash, hasDeclined, age }: Candidate): (typeof rankOrder)[number] {
  if (hasDeclined) return 'declined';
  if (turnCount === undefined && age < minRefereeAge) return 'underage';
  if (clash) return 'clashing';
  return turnCount === undefined ? 'freeMember' : 'freeReferee';
}

/**
 * Within a rank: referees by fewest turns, then members with a team, then the oldest. A candidate
 * with `hasDeclinedDate` is last, because declining lowers their `turnCount`.
 */
function compareCandidates(first: Candidate, second: Candidate): number {
  const compareBy = (getKey: (candidate: Candidate) => number | boolean): number =>
    Number(getKey(first)) - Number(getKey(second));
  return (
    compareBy(candidate => rankOrder.indexOf(getRank(candidate))) ||
    compareBy(({ hasDeclinedDate }) => hasDeclinedDate) ||
    compareBy(({ turnCount }) => turnCount ?? Number.MAX_SAFE_INTEGER) ||
    compareBy(({ team }) => team === null) ||
    compareBy(({ age }) => -age) ||
    compareByName(first, second)
  );
}

async function listOlderPlayerIds(context: ClubContext): Promise<string[]> {
  const teams = await listActiveTeams(context);
  return listPlayerIds(
    context,
    teams.filter(team => estimateAge([team]) >= minRefereeAge).map(({ id }) => id),
  );
}

/**
 * Lists the members who match `search`, in the order in which to ask them for match `matchId`.
 * Without a search it lists the `maxListedRefereeCount` referees with the fewest turns, and one page
 * of other members.
 */
export async function listRefereeCandidates(
  context: MemberContext,
  matchId: string,
  search = '',
): Promise<RouteOutput<'listMatchCandidates'>> {
  const match = await getActivity(context, { itemType: 'match', id: matchId });
  assertAllowed(canSetReferees(context.caller, match), `assign referees to match ${match.id}`);

  const seasonStart = getSeasonStart(match.startsAt, context.club.timeZone);
  const matchingIds = await searchMemberIds(context, search);
  const [turnCounts, olderPlayerIds] = await Promise.all([
    countTurns(context, seasonStart, search ? matchingIds : undefined),
    search ? [] : listOlderPlayerIds(context),
  ]);
  const pageIds = [...new Set([...olderPlayerIds, ...matchingIds])].slice(0, memberPageSize);
  const refereeIds = search ? [] : [...turnCounts.keys()];
  const memberIds = [...refereeIds.slice(0, maxListedRefereeCount), ...pageIds];
  const [rows, clashes, declinedMemberIds] = await Promise.all([
    selectCandidates(context, memberIds).execute(),
    findClashes(context, match, { memberIds, compatibleType: 'referees' }),
    listDeclinedMemberIds(context, memberIds, match.localDate),
  ]);
  const candidates = rows.map((row): Candidate => ({
    ...addPhotoUrl(context, row),
    age: estimateAge(row.playerTeams, row),
    clash: clashes.get(row.id),
    turnCount: turnCounts.get(row.id),
    hasDeclined: findDecline(match, { memberId: row.id, taskId: null }) !== undefined,
    hasDeclinedDate: declinedMemberIds.includes(row.id),
  }));
  return {
    items: candidates.sort(compareCandidates),
    hasMore: matchingIds.length > memberPageSize || refereeIds.length > maxListedRefereeCount,
  };
}
