import type { ActivityDetail } from '@stickside/contract';

import type { ClubContext } from '../../http/context';
import { assertAllowed } from '../../http/HttpError';
import { listParticipants } from '../attendance/participants';
import { canSendReminder } from '../attendance/permissions';
import { loadRosters } from '../attendance/rosters';
import { isInTeamAudience } from '../auth/caller';
import type { ActivityRecord } from './activityRecord';
import { buildAgendaItem } from './buildAgendaItem';
import { canEditActivity, canManageActivity, canReadActivity } from './permissions';
import { selectSide } from './selectSide';

/** Returns the part of a detail screen that all activities share. Throws 403 when it is private. */
export async function buildActivityDetail(
  context: ClubContext,
  activity: ActivityRecord,
  side = selectSide(context.caller, activity),
): Promise<ActivityDetail> {
  const { db, caller, now } = context;
  assertAllowed(canReadActivity(caller, activity), `read ${activity.itemType} ${activity.id}`);
  const rosters = await loadRosters(
    db,
    activity.sides.map(({ teamId }) => teamId),
  );
  const showsParticipants = side !== undefined && isInTeamAudience(caller, side.teamId);
  return {
    ...buildAgendaItem(context, activity, rosters, side),
    locationIds: activity.locations.map(location => location.id),
    participants: showsParticipants
      ? await listParticipants(context, activity, side.teamId, rosters)
      : undefined,
    canEdit: canEditActivity(caller, activity),
    canCancel: canManageActivity(caller, activity) && activity.status !== 'played',
    canRemind: side !== undefined && canSendReminder(caller, activity, side, now),
  };
}
