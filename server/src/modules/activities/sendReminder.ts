import { isTeamStaff } from '@stickside/contract';

import { ApplicationError, assertAllowed } from '../../errors';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { countAttendance, listParticipations } from '../attendance/participations';
import { canSendReminder } from '../attendance/permissions';
import { loadRosters } from '../attendance/rosters';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import type { ActivityRecord, ActivitySide } from './activityRecord';
import { assertNotCancelled, isUpcoming } from './activityStatus';
import { lockActivity } from './lockActivities';
import { buildActivityNotification } from './notifications/buildNotification';
import { saveSide } from './saveSide';
import { selectSide } from './selectSide';

type Context = RouteContext<'sendReminder'>;

/** Returns the side to remind, or throws the reason why the caller may not remind it now. */
function authorizeReminder({ caller, now, body }: Context, activity: ActivityRecord): ActivitySide {
  const description = `${activity.itemType} ${activity.id}`;
  const side = selectSide(caller, activity, body.teamId);
  assertAllowed(
    side !== undefined && isTeamStaff(caller, side.teamId),
    `send a reminder for ${description}`,
  );
  assertNotCancelled(activity);
  if (!isUpcoming(activity, now))
    throw new ApplicationError('activityEnded', `${description} has ended`);
  if (!canSendReminder(caller, activity, side, now)) {
    throw new ApplicationError(
      'reminderTooSoon',
      `${description} had a reminder less than an hour ago`,
    );
  }
  return side;
}

export async function sendReminder(context: Context): Promise<RouteResult<'sendReminder'>> {
  const { db, caller, now, body } = context;
  const activity = await lockActivity(context, body.itemType, body.itemId);
  const { teamId } = authorizeReminder(context, activity);

  const participations = listParticipations(activity, teamId, await loadRosters(db, [teamId]), now);
  const memberIds = participations
    .filter(({ state }) => state === 'unknown')
    .map(({ memberId }) => memberId);
  if (memberIds.length > 0) {
    const audience = { memberIds, includesParents: true };
    await saveSide(context, activity.id, teamId, { remindedAt: now });
    await enqueueNotification(
      context,
      buildActivityNotification(caller.club, activity, 'reminder', { audience }),
    );
  }
  return { remindedCount: countAttendance(participations).unknown };
}
