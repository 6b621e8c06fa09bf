import { isTeamManager } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { assertAllowed } from '../../errors';
import type { ActivityRecord } from '../activities/records/activityQueries';
import { selectSide } from '../activities/selectSide';

/** Returns the team id of the requested side of `activity`. Throws `forbidden` unless the caller manages it. */
export function getManagedTeamId(
  caller: Caller,
  activity: ActivityRecord,
  requestedTeamId: string | undefined,
): string {
  const side = selectSide(caller, activity, requestedTeamId);
  assertAllowed(
    side !== undefined && isTeamManager(caller, side.teamId),
    `assign tasks in ${activity.itemType} ${activity.id}`,
  );
  return side.teamId;
}
