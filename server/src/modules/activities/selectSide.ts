import { isInTeamAudience, isTeamManager, isTeamStaff } from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { requireFound } from '../../errors';
import type {
  ActivityKey,
  ActivityRecord,
  ActivitySide,
  ActivitySummaryRecord,
} from './records/activityQueries';

function getSide({ id, sides }: ActivitySummaryRecord, teamId: string): ActivitySide {
  return requireFound(
    sides.find(side => side.teamId === teamId),
    `team ${teamId} of activity ${id}`,
  );
}

/** Throws `notFound` when `teamId` is defined and is not a side of `activity`. */
export function assertKnownSide(activity: ActivitySummaryRecord, teamId: string | undefined): void {
  if (teamId) getSide(activity, teamId);
}

/**
 * Returns the side of `requestedTeamId`, or else the side in which the caller has the most rights.
 * A match between other clubs has none.
 */
export function selectSide(
  caller: Caller,
  activity: ActivitySummaryRecord,
  requestedTeamId?: string,
): ActivitySide | undefined {
  if (requestedTeamId) return getSide(activity, requestedTeamId);
  const { sides, assignments } = activity;
  if (sides.length <= 1) return sides[0];
  const hasSubstituteInFamily = ({ teamId }: ActivitySide): boolean =>
    assignments.some(entry => entry.teamId === teamId && isInFamily(caller, entry.memberId));
  return (
    sides.find(side => isTeamManager(caller, side.teamId)) ??
    sides.find(side => isTeamStaff(caller, side.teamId)) ??
    sides.find(side => isInTeamAudience(caller, side.teamId)) ??
    sides.find(hasSubstituteInFamily) ??
    sides[0]
  );
}

/** Identifies one side of an activity. Without `teamId` it is the caller's side. */
export interface SideKey extends ActivityKey {
  teamId?: string;
}

export function getSideDetails(
  { id, sideDetails }: ActivityRecord,
  teamId: string,
): ActivityRecord['sideDetails'][number] {
  return requireFound(
    sideDetails.find(side => side.teamId === teamId),
    `team ${teamId} of activity ${id}`,
  );
}
