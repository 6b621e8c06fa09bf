import {
  canPlanReferees,
  compareByName,
  getVenue,
  type MatchDetail,
  type MatchMember,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import { getDutyPermissions, getRefereeDuty, listDeclines } from '../activities/duties/dutyRecords';
import { canManageActivity, canReadPrivateDetails } from '../activities/permissions';
import type { ActivitySide, Assignment } from '../activities/records/activityQueries';
import { buildActivityDetail } from '../activities/responses/buildActivityDetail';
import { buildFixture } from '../activities/responses/buildFixture';
import { getDetailRecord, type DetailRecord } from '../activities/responses/responseQueries';
import { getSideDetails, selectSide } from '../activities/selectSide';
import { buildTaskFields } from '../tasks/buildTask';
import type { TeamHistory } from './performance/historyQueries';
import { buildComparison, listTeamHistories } from './performance/matchComparison';
import { canEditSide, canReadRefereeCodes, canSetReferees } from './permissions';

type RefereeFields = Pick<
  MatchDetail,
  | 'referees'
  | 'refereeMemberIds'
  | 'refereeMembers'
  | 'refereeDeclines'
  | 'requiredRefereeCount'
  | 'refereeCodes'
>;
type SideFields = Pick<MatchDetail, 'note' | 'codes' | 'substituteIds' | 'substitutes'>;

/** Returns the substitutes of `teamId`, or for null the referees, who belong to neither side. */
function listAssignedMembers(
  context: CallerContext,
  match: DetailRecord,
  teamId: string | null,
): (MatchMember & Assignment)[] {
  return match.assignedMembers
    .filter(member => member.teamId === teamId)
    .map(member => addPhotoUrl(context, member))
    .sort(compareByName);
}

function buildRefereeFields(context: CallerContext, match: DetailRecord): RefereeFields {
  const { club, caller, now } = context;
  if (caller.memberId === null) return {};
  const isAssigner = canSetReferees(caller, match);
  const isHomeMatch = getVenue(buildFixture(club, match)) === 'home';
  const refereeMembers = listAssignedMembers(context, match, null).map(referee => ({
    ...referee,
    ...getDutyPermissions(caller, getRefereeDuty(match, referee, now)),
  }));
  return {
    referees: match.refereeNames,
    refereeMembers,
    refereeMemberIds: refereeMembers.map(({ id }) => id),
    refereeDeclines: listDeclines(caller, match.declines, { taskId: null, isAssigner }).filter(
      ({ memberId }) => isAssigner || isInFamily(caller, memberId),
    ),
    requiredRefereeCount: isHomeMatch ? match.requiredRefereeCount : undefined,
    refereeCodes: canReadRefereeCodes(caller, match) ? match.refereeCodes : undefined,
  };
}

function buildSideFields(
  context: CallerContext,
  match: DetailRecord,
  side: ActivitySide,
): SideFields {
  if (!canReadPrivateDetails(context.caller, match, side)) return {};
  const { note, codes } = getSideDetails(match, side.teamId);
  const substitutes = listAssignedMembers(context, match, side.teamId);
  return {
    note: note ?? undefined,
    codes: codes ?? [],
    substitutes,
    substituteIds: substitutes.map(({ id }) => id),
  };
}

function findEditablePouleId(
  caller: Caller,
  match: DetailRecord,
  side: ActivitySide,
): string | undefined {
  if (match.status !== 'played' || match.isPractice || !canEditSide(caller, side)) return undefined;
  return getSideDetails(match, side.teamId).pouleId ?? undefined;
}

/** Returns what the caller may read of `match` and do to it, seen from `side`. */
export function buildMatchDetail(
  context: CallerContext,
  match: DetailRecord,
  {
    histories,
    side = selectSide(context.caller, match),
  }: { histories: TeamHistory[]; side?: ActivitySide },
): MatchDetail {
  const { club, caller } = context;
  const canManage = canManageActivity(caller, match);
  const isCancelled = match.status === 'cancelled';
  return {
    ...buildActivityDetail(context, match, side),
    ...buildRefereeFields(context, match),
    ...(side && buildSideFields(context, match, side)),
    ...buildTaskFields(context, match, side),
    editablePouleId: side && findEditablePouleId(caller, match, side),
    comparison: side && buildComparison(context, match, { side, histories }),
    fixture: buildFixture(club, match),
    homeTeamId: match.teamId,
    homeTeamName: match.homeTeamName,
    opponent: match.opponent ?? '',
    opponentTeamId: match.opponentTeamId,
    isHome: match.isHome,
    isPractice: match.isPractice,
    sides: match.sides
      .filter(candidate => canReadPrivateDetails(caller, match, candidate))
      .map(({ teamId, teamName }) => ({ id: teamId, name: teamName })),
    canEditSide: side !== undefined && canEditSide(caller, side),
    canSetReferees: canSetReferees(caller, match),
    canSetRefereeCodes: canPlanReferees(caller),
    canSetScore: canManage && !isCancelled,
  };
}

export async function getMatchDetail(
  context: CallerContext,
  id: string,
  teamId: string | undefined,
): Promise<MatchDetail> {
  const match = await getDetailRecord(context, { itemType: 'match', id });
  const side = selectSide(context.caller, match, teamId);
  const histories = await listTeamHistories(context, [match]);
  return buildMatchDetail(context, match, { side, histories });
}
