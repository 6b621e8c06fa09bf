import {
  compareByName,
  isClubEvent,
  isTeamStaff,
  isUpcoming,
  type ActivityDetail,
  type ClubListOptions,
  type Participant,
  type RouteOutput,
} from '@stickside/contract';

import { addPhotoUrl } from '../../../access/fileUrls';
import type { CallerContext, MemberContext } from '../../../context';
import { assertAllowed } from '../../../errors';
import {
  canReadAttendance,
  canReadReason,
  canSetAttendance,
  findRecentReminder,
  isActivityStaff,
} from '../attendance/permissions';
import { canEditActivity, canManageActivity, canReadActivity } from '../permissions';
import type { ActivitySide } from '../records/activityQueries';
import { selectSide, type SideKey } from '../selectSide';
import { buildAgendaItem } from './buildAgendaItem';
import { listClubParticipants } from './listClubParticipants';
import { getDetailRecord, type DetailRecord } from './responseQueries';

/** Returns the attendance list of `side`, ordered by name. */
function listParticipants(
  context: CallerContext,
  activity: DetailRecord,
  { teamId }: ActivitySide,
): Participant[] {
  const substituteIds = activity.assignments
    .filter(assignment => assignment.teamId === teamId && assignment.role === 'substitute')
    .map(assignment => assignment.memberId);
  const isStaff = isTeamStaff(context.caller, teamId);
  return activity.participants
    .filter(row => row.teamId === teamId)
    .map(row => ({
      ...addPhotoUrl(context, row),
      isSubstitute: substituteIds.includes(row.memberId),
      remindedAt: isStaff && row.remindedAt ? new Date(row.remindedAt).toISOString() : undefined,
      isNotOnApp: isStaff && row.isNotOnApp ? true : undefined,
      isKeeper: row.isKeeper && row.group === 'player' ? true : undefined,
      reason: canReadReason(context.caller, row) ? (row.reason ?? undefined) : undefined,
      awayUntil: canReadReason(context.caller, row) ? (row.awayUntil ?? undefined) : undefined,
      reply: canReadReason(context.caller, row) ? (row.reply ?? undefined) : undefined,
      canReadReason: canReadReason(context.caller, row),
      canAnswer: canSetAttendance(context, activity, row),
    }))
    .sort(compareByName);
}

function buildReminderFields(
  { caller, now }: CallerContext,
  activity: DetailRecord,
  side: ActivitySide | undefined,
): Pick<ActivityDetail, 'canRemind' | 'remindedAt'> {
  if (!side || !isTeamStaff(caller, side.teamId) || !isUpcoming(activity, now))
    return { canRemind: false };
  const remindedAt = findRecentReminder(activity, side.teamId, now);
  return { canRemind: remindedAt === undefined, remindedAt: remindedAt?.toISOString() };
}

/** Returns the part of a detail that all activity types share. Throws `forbidden` when it is private. */
export function buildActivityDetail(
  context: CallerContext,
  activity: DetailRecord,
  side = selectSide(context.caller, activity),
): ActivityDetail {
  const { caller } = context;
  assertAllowed(canReadActivity(caller, activity), `read ${activity.itemType} ${activity.id}`);
  const showsParticipants = side !== undefined && canReadAttendance(caller, activity, side.teamId);
  const clubCounts = activity.status === 'cancelled' ? null : activity.clubCounts;
  return {
    ...buildAgendaItem(context, activity, side),
    ...(clubCounts && { attendanceCounts: clubCounts }),
    ...buildReminderFields(context, activity, side),
    locationIds: activity.locations.map(location => location.id),
    participants: showsParticipants ? listParticipants(context, activity, side) : undefined,
    canAnswerForAll: side && isActivityStaff(caller, activity, side.teamId),
    canEdit: canEditActivity(caller, activity),
    canCancel: canManageActivity(caller, activity) && activity.status !== 'played',
  };
}

/**
 * Returns the attendance list of one side, or throws `forbidden` outside that team's audience.
 * For a club event it returns one page, and only to an admin.
 */
export async function getAttendanceList(
  context: MemberContext,
  key: SideKey & ClubListOptions,
): Promise<RouteOutput<'getAttendance'>> {
  const activity = await getDetailRecord(context, key);
  const side = selectSide(context.caller, activity, key.teamId);
  const { participants, attendanceCounts } = buildActivityDetail(context, activity, side);
  if (isClubEvent(activity) && context.caller.isAdmin) {
    return { ...(await listClubParticipants(context, activity, key)), attendanceCounts };
  }
  assertAllowed(participants !== undefined, `read the attendance of ${key.itemType} ${key.id}`);
  return { items: participants, attendanceCounts };
}
