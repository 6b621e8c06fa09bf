import { isInTeamAudience, isTeamStaff, type ActivityDetail } from '@stickside/contract';

import { assertAllowed } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';
import { listParticipants } from '../attendance/participants';
import { canSendReminder } from '../attendance/permissions';
import { loadRosters } from '../attendance/rosters';
import type { ActivityRecord } from './activityRecord';
import { isUpcoming } from './activityStatus';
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
  const canRemind = side !== undefined && canSendReminder(caller, activity, side, now);
  const showsReminder =
    side && isTeamStaff(caller, side.teamId) && isUpcoming(activity, now) && !canRemind;
  return {
    ...buildAgendaItem(context, activity, rosters, side),
    locationIds: activity.locations.map(location => location.id),
    participants: showsParticipants
      ? await listParticipants(context, activity, side.teamId, rosters)
      : undefined,
    canEdit: canEditActivity(caller, activity),
    canCancel: canManageActivity(caller, activity) && activity.status !== 'played',
    canRemind,
    remindedAt:
      showsReminder && side.remindedAt ? new Date(side.remindedAt).toISOString() : undefined,
  };
}
