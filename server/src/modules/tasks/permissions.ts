import { isTeamManager } from '@stickside/contract';

import { assertAllowed } from '../../errors';
import type { ActivityRecord } from '../activities/activityRecord';
import { selectRequestedSide, type SideRequest } from '../activities/selectSide';

/** Returns the team id of the requested side of `match`. Throws 403 unless the caller manages it. */
export function getManagedTeamId(request: SideRequest, match: ActivityRecord): string {
  const side = selectRequestedSide(request, match);
  assertAllowed(
    side !== undefined && isTeamManager(request.caller, side.teamId),
    `assign tasks in match ${match.id}`,
  );
  return side.teamId;
}
