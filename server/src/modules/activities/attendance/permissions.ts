import { hasEnded, isInTeamAudience, isTeamStaff, type AttendanceEntry } from '@stickside/contract';

import { isInFamily, type Caller } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import { isAssignedTrainer, type AssignedActivity } from '../permissions';
import type { ActivityRecord } from '../records/activityQueries';
import { getSideDetails } from '../selectSide';

const reminderIntervalMs = 60 * 60 * 1000;

type AnswerErrorCode = 'forbidden' | 'activityCancelled' | 'activityEnded';

type ParticipationKey = Pick<AttendanceEntry, 'memberId' | 'teamId'>;

/** A club event has no side, and so no staff. */
function isSideStaff(caller: Caller, teamId: string | null): boolean {
  return teamId !== null && isTeamStaff(caller, teamId);
}

/** The staff of side `teamId`, and the trainers of a training. They register everyone's attendance. */
export function isActivityStaff(
  caller: Caller,
  activity: AssignedActivity,
  teamId: string | null,
): boolean {
  return isSideStaff(caller, teamId) || isAssignedTrainer(caller, activity);
}

export function canReadAttendance(
  caller: Caller,
  activity: AssignedActivity,
  teamId: string,
): boolean {
  return isInTeamAudience(caller, teamId) || isActivityStaff(caller, activity, teamId);
}

/** The member, their parents and the team's staff, without a trainer who has no role in the team. */
export function canReadReason(caller: Caller, { memberId, teamId }: ParticipationKey): boolean {
  return isInFamily(caller, memberId) || isSideStaff(caller, teamId);
}

export function canAnswerFor(
  caller: Caller,
  activity: AssignedActivity,
  { memberId, teamId }: ParticipationKey,
): boolean {
  return isInFamily(caller, memberId) || isActivityStaff(caller, activity, teamId);
}

/** Returns why the caller may not change the answer of `participation` at `now`, or undefined. */
export function findAnswerErrorCode(
  { caller, now }: Pick<CallerContext, 'caller' | 'now'>,
  activity: Pick<ActivityRecord, 'status' | 'endsAt'> & AssignedActivity,
  participation: ParticipationKey,
): AnswerErrorCode | undefined {
  if (!canAnswerFor(caller, activity, participation)) return 'forbidden';
  if (activity.status === 'cancelled') return 'activityCancelled';
  if (hasEnded(activity, now) && !isActivityStaff(caller, activity, participation.teamId))
    return 'activityEnded';
  return undefined;
}

export function canSetAttendance(...parameters: Parameters<typeof findAnswerErrorCode>): boolean {
  return findAnswerErrorCode(...parameters) === undefined;
}

/** Returns the instant of the last reminder of side `teamId`, while it still prevents another. */
export function findRecentReminder(
  activity: ActivityRecord,
  teamId: string,
  now: Date,
): Date | undefined {
  const { remindedAt } = getSideDetails(activity, teamId);
  const isRecent = remindedAt && now.getTime() - Date.parse(remindedAt) < reminderIntervalMs;
  return isRecent ? new Date(remindedAt) : undefined;
}
