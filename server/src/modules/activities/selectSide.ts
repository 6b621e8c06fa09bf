import { isInTeamAudience, isTeamManager, isTeamStaff } from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { requireFound } from '../../errors';
import type { ActivityRecord, ActivitySide } from './activityRecord';

/**
 * Returns the side of `requestedTeamId`, or else the side to which the caller is closest.
 * A match between other clubs has none.
 */
export function selectSide(
  caller: Caller,
  { id, sides, assignments }: ActivityRecord,
  requestedTeamId?: string,
): ActivitySide | undefined {
  if (requestedTeamId) {
    const side = sides.find(({ teamId }) => teamId === requestedTeamId);
    return requireFound(side, `team ${requestedTeamId} of activity ${id}`);
  }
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

/** A request that can name a side with `teamId`, in its body or its query. */
export interface SideRequest {
  caller: Caller;
  body?: { teamId?: string };
  query?: { teamId?: string };
}

export function selectRequestedSide(
  { caller, body, query }: SideRequest,
  activity: ActivityRecord,
): ActivitySide | undefined {
  return selectSide(caller, activity, body?.teamId ?? query?.teamId);
}
