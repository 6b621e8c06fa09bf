import { isTeamManager, type MatchDetail, type MatchMember } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { ClubContext } from '../../http/legacyContext';
import type { ActivityRecord, ActivitySide } from '../activities/activityRecord';
import { buildActivityDetail } from '../activities/buildActivityDetail';
import { buildFixture } from '../activities/buildFixture';
import { canManageActivity, canReadPrivateDetails } from '../activities/permissions';
import { selectRequestedSide, type SideRequest } from '../activities/selectSide';
import { listReadableTasks } from '../tasks/taskQueries';
import { loadMatchMembers } from './matchMembers';
import { canEditSide, canReadRefereeCodes } from './permissions';

type RefereeFields = Pick<
  MatchDetail,
  'referees' | 'refereeMemberIds' | 'refereeMembers' | 'refereeCodes'
>;
type SideFields = Pick<MatchDetail, 'note' | 'codes' | 'substituteIds' | 'substitutes'>;

const selectRefereeColumns = definePreparedQuery<
  [id: string],
  { names: string[]; codes: string[] }
>(
  'selectRefereeColumns',
  'select referee_names as names, referee_codes as codes from activities where id = $1',
);

/** Returns the substitutes of `teamId`, or for null the referees, who belong to neither side. */
function loadAssignedMembers(
  context: ClubContext,
  match: ActivityRecord,
  teamId: string | null,
): Promise<MatchMember[]> {
  const assignments = match.assignments.filter(assignment => assignment.teamId === teamId);
  return loadMatchMembers(
    context,
    assignments.map(({ memberId }) => memberId),
  );
}

async function loadRefereeFields(
  context: ClubContext,
  match: ActivityRecord,
): Promise<RefereeFields> {
  if (context.caller.memberId === null) return {};
  const [[columns], refereeMembers] = await Promise.all([
    selectRefereeColumns(context.db, match.id),
    loadAssignedMembers(context, match, null),
  ]);
  return {
    referees: columns?.names,
    refereeMembers,
    refereeMemberIds: refereeMembers.map(({ id }) => id),
    refereeCodes: canReadRefereeCodes(context.caller, match) ? columns?.codes : undefined,
  };
}

async function loadSideFields(
  context: ClubContext,
  match: ActivityRecord,
  side: ActivitySide,
): Promise<SideFields> {
  if (!canReadPrivateDetails(context.caller, match, side)) return {};
  const substitutes = await loadAssignedMembers(context, match, side.teamId);
  return {
    note: side.note ?? undefined,
    codes: side.codes,
    substitutes,
    substituteIds: substitutes.map(({ id }) => id),
  };
}

async function findEditablePouleId(
  { db, caller }: ClubContext,
  match: ActivityRecord,
  side: ActivitySide,
): Promise<string | undefined> {
  if (match.status !== 'played' || match.isPractice || !canEditSide(caller, side)) return undefined;
  const team = await db
    .selectFrom('teams')
    .select('pouleId')
    .where('id', '=', side.teamId)
    .executeTakeFirst();
  return team?.pouleId ?? undefined;
}

/** Returns what the caller may read of `match` and do to it, seen from the requested side. */
export async function buildMatchDetail(
  context: ClubContext & SideRequest,
  match: ActivityRecord,
): Promise<MatchDetail> {
  const { caller } = context;
  const side = selectRequestedSide(context, match);
  const [detail, refereeFields, sideFields, tasks, editablePouleId] = await Promise.all([
    buildActivityDetail(context, match, side),
    loadRefereeFields(context, match),
    side && loadSideFields(context, match, side),
    side && listReadableTasks(context, match, side.teamId),
    side && findEditablePouleId(context, match, side),
  ]);
  const canManage = canManageActivity(caller, match);
  const isCancelled = match.status === 'cancelled';
  return {
    ...detail,
    ...refereeFields,
    ...sideFields,
    tasks,
    editablePouleId,
    fixture: buildFixture(caller.club, match),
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
    canSetReferees: canManage,
    canSetRefereeCodes: caller.isAdmin,
    canSetScore: canManage && !isCancelled,
    canAddTask: side !== undefined && isTeamManager(caller, side.teamId) && !isCancelled,
  };
}
