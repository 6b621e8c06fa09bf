import {
  canPlanEvents,
  canPlanTrainings,
  isClubEvent,
  isInTeamAudience,
  isTeamStaff,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { ApplicationError, assertAllowed } from '../../errors';
import type { ActivitySide, ActivitySummaryRecord, Assignment } from './records/activityQueries';

export interface AssignedActivity {
  assignments: Pick<Assignment, 'memberId' | 'role' | 'isFormer'>[];
}

export function isAssignedTrainer(caller: Caller, { assignments }: AssignedActivity): boolean {
  return assignments.some(
    ({ memberId, role, isFormer }) =>
      role === 'trainer' && memberId === caller.memberId && !isFormer,
  );
}

function isStaffOfEitherSide(caller: Caller, activity: ActivitySummaryRecord): boolean {
  return activity.sides.some(side => isTeamStaff(caller, side.teamId));
}

/** A team's event is private to that team. Anyone may read the public part of any other activity. */
export function canReadActivity(caller: Caller, activity: ActivitySummaryRecord): boolean {
  return (
    activity.itemType !== 'event' ||
    isClubEvent(activity) ||
    activity.sides.some(side => isInTeamAudience(caller, side.teamId))
  );
}

/** Covers the match codes, meeting time and note of `side`, and the reason for cancelling. */
export function canReadPrivateDetails(
  caller: Caller,
  activity: ActivitySummaryRecord,
  side: ActivitySide | undefined,
): boolean {
  return (
    caller.isAdmin ||
    (isClubEvent(activity) && caller.memberId !== null) ||
    (side !== undefined && isInTeamAudience(caller, side.teamId)) ||
    activity.assignments.some(
      ({ memberId, role, teamId }) =>
        isInFamily(caller, memberId) && (role === 'referee' || teamId === side?.teamId),
    )
  );
}

export function canEditActivity(caller: Caller, activity: ActivitySummaryRecord): boolean {
  switch (activity.itemType) {
    case 'match':
      return caller.isAdmin || (activity.isPractice && isStaffOfEitherSide(caller, activity));
    case 'training':
      return (
        activity.sides.some(side => canPlanTrainings(caller, side.teamId)) ||
        isAssignedTrainer(caller, activity)
      );
    case 'event':
      return canPlanEvents(caller, activity.teamId);
  }
}

/** Throws `forbidden` unless the caller may edit and delete each of `activities`. */
export function assertEditable(caller: Caller, activities: ActivitySummaryRecord[]): void {
  for (const activity of activities) {
    assertAllowed(canEditActivity(caller, activity), `edit ${activity.itemType} ${activity.id}`);
  }
}

/** Covers cancelling and restoring, and for a match also its referees and score. */
export function canManageActivity(caller: Caller, activity: ActivitySummaryRecord): boolean {
  return activity.itemType === 'match'
    ? caller.isAdmin || isStaffOfEitherSide(caller, activity)
    : canEditActivity(caller, activity);
}

export function assertNotCancelled({ id, itemType, status }: ActivitySummaryRecord): void {
  if (status === 'cancelled') {
    throw new ApplicationError('activityCancelled', `${itemType} ${id} is cancelled`);
  }
}
