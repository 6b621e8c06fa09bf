import {
  hasTeamRole,
  isInTeamAudience,
  isTeamManager,
  isTeamStaff,
  trainerRoles,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { assertAllowed } from '../../errors';
import type { ActivityRecord, ActivitySide } from './activityRecord';

function isStaffOfEitherSide(caller: Caller, activity: ActivityRecord): boolean {
  return activity.sides.some(side => isTeamStaff(caller, side.teamId));
}

/** Events are private to their team. Anyone may read the public part of a match or training. */
export function canReadActivity(caller: Caller, activity: ActivityRecord): boolean {
  return (
    activity.itemType !== 'event' ||
    activity.sides.some(side => isInTeamAudience(caller, side.teamId))
  );
}

/** Covers the match codes, meeting time and note of `side`, and the reason for cancelling. */
export function canReadPrivateDetails(
  caller: Caller,
  activity: ActivityRecord,
  side: ActivitySide | undefined,
): boolean {
  return (
    caller.isAdmin ||
    (side !== undefined && isInTeamAudience(caller, side.teamId)) ||
    activity.assignments.some(
      ({ memberId, role, teamId }) =>
        isInFamily(caller, memberId) && (role === 'referee' || teamId === side?.teamId),
    )
  );
}

export function canPlanTrainings(caller: Caller, teamId: string): boolean {
  return caller.isAdmin || hasTeamRole(caller, teamId, trainerRoles);
}

export function canEditActivity(caller: Caller, activity: ActivityRecord): boolean {
  switch (activity.itemType) {
    case 'match':
      return caller.isAdmin || (activity.isPractice && isStaffOfEitherSide(caller, activity));
    case 'training':
      return (
        activity.sides.some(side => canPlanTrainings(caller, side.teamId)) ||
        activity.assignments.some(assignment => assignment.memberId === caller.memberId)
      );
    case 'event':
      return activity.sides.some(side => isTeamManager(caller, side.teamId));
  }
}

/** Throws 403 unless the caller may edit and delete each of `activities`. */
export function assertEditable(caller: Caller, activities: ActivityRecord[]): void {
  for (const activity of activities) {
    assertAllowed(canEditActivity(caller, activity), `edit ${activity.itemType} ${activity.id}`);
  }
}

/** Covers cancelling and restoring, and for a match also its referees and score. */
export function canManageActivity(caller: Caller, activity: ActivityRecord): boolean {
  return activity.itemType === 'match'
    ? caller.isAdmin || isStaffOfEitherSide(caller, activity)
    : canEditActivity(caller, activity);
}
