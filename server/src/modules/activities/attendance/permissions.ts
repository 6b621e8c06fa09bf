import { hasEnded, isTeamStaff } from '@stickside/contract';

import { isInFamily, type Caller } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import type { ActivityRecord } from '../records/activityQueries';
import { getSideDetails } from '../selectSide';
import type { Participation } from './attendanceFragments';

const reminderIntervalMs = 60 * 60 * 1000;

type AnswerErrorCode = 'forbidden' | 'activityCancelled' | 'activityEnded';

/** The member, their parents and the team's staff. The same people read an absence reason. */
export function canAnswerFor(
  caller: Caller,
  { memberId, teamId }: Pick<Participation, 'memberId' | 'teamId'>,
): boolean {
  return isInFamily(caller, memberId) || isTeamStaff(caller, teamId);
}

/** Returns why the caller may not change the answer of `participation` at `now`, or undefined. */
export function findAnswerErrorCode(
  { caller, now }: Pick<CallerContext, 'caller' | 'now'>,
  activity: Pick<ActivityRecord, 'status' | 'endsAt'>,
  participation: Pick<Participation, 'memberId' | 'teamId'>,
): AnswerErrorCode | undefined {
  if (!canAnswerFor(caller, participation)) return 'forbidden';
  if (activity.status === 'cancelled') return 'activityCancelled';
  if (hasEnded(activity, now) && !isTeamStaff(caller, participation.teamId)) return 'activityEnded';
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
