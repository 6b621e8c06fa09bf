import { isTeamStaff } from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import type { ActivityRecord, ActivitySide } from '../activities/activityRecord';
import { hasEnded, type AttendanceSubject, type Participation } from './participations';

const reminderIntervalMs = 60 * 60 * 1000;

type AttendanceRefusal = 'forbidden' | 'activityCancelled' | 'activityEnded';

/** The member, their parents and the team's staff. The same people read an absence reason. */
export function canAnswerFor(
  caller: Caller,
  { memberId, teamId }: Pick<Participation, 'memberId' | 'teamId'>,
): boolean {
  return isInFamily(caller, memberId) || isTeamStaff(caller, teamId);
}

/** Returns why the caller may not change the answer of `participation` now, if there is a reason. */
export function findAttendanceRefusal(
  caller: Caller,
  activity: AttendanceSubject,
  participation: Participation,
  now: Date,
): AttendanceRefusal | undefined {
  if (!canAnswerFor(caller, participation)) return 'forbidden';
  if (activity.status === 'cancelled') return 'activityCancelled';
  if (hasEnded(activity, now) && !isTeamStaff(caller, participation.teamId)) return 'activityEnded';
  return undefined;
}

export function canSetAttendance(...args: Parameters<typeof findAttendanceRefusal>): boolean {
  return findAttendanceRefusal(...args) === undefined;
}

export function canSendReminder(
  caller: Caller,
  activity: ActivityRecord,
  { teamId, remindedAt }: ActivitySide,
  now: Date,
): boolean {
  return (
    isTeamStaff(caller, teamId) &&
    activity.status === 'scheduled' &&
    !hasEnded(activity, now) &&
    (remindedAt === null || now.getTime() - Date.parse(remindedAt) >= reminderIntervalMs)
  );
}
