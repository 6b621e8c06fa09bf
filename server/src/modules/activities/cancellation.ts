import type { ActivityType } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { ApplicationError, assertAllowed } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import type { ActivityRecord } from './activityRecord';
import { lockActivity } from './lockActivities';
import { buildActivityNotification } from './notifications/buildNotification';
import { notifyCancellations } from './notifications/notifyCancellations';
import { canManageActivity } from './permissions';
import { selectRequestedSide } from './selectSide';

interface ActivityContext extends MemberContext {
  params: { id: string };
  query?: { teamId?: string };
  body?: { teamId?: string; reason?: string | null };
}

async function lockManagedActivity(
  context: ActivityContext,
  itemType: ActivityType,
): Promise<ActivityRecord> {
  const activity = await lockActivity(context, itemType, context.params.id);
  assertAllowed(
    canManageActivity(context.caller, activity),
    `cancel or restore ${itemType} ${activity.id}`,
  );
  // An unknown `teamId` must fail here, not while the response to a committed change is built.
  selectRequestedSide(context, activity);
  return activity;
}

/** Cancels the scheduled ones among `lockedActivities`, and returns those in their new state. */
export async function cancelScheduledActivities(
  context: MemberContext,
  lockedActivities: ActivityRecord[],
  cancelReason: string | null = null,
): Promise<ActivityRecord[]> {
  const changes = { status: 'cancelled', cancelReason } as const;
  const activities = lockedActivities
    .filter(activity => activity.status === 'scheduled')
    .map(activity => ({ ...activity, ...changes }));
  if (activities.length === 0) return [];
  const ids = activities.map(({ id }) => id);
  await context.db.updateTable('activities').set(changes).where('id', 'in', ids).execute();
  await notifyCancellations(context, activities);
  return activities;
}

/** Cancels the activity in the path. Cancelling it again changes nothing. */
export function cancelActivity(
  requestContext: ActivityContext,
  itemType: ActivityType,
): Promise<ActivityRecord> {
  return runInTransaction(requestContext, async context => {
    const activity = await lockManagedActivity(context, itemType);
    if (activity.status === 'played') {
      throw new ApplicationError(
        'matchAlreadyPlayed',
        `match ${activity.id} has a score and cannot be cancelled`,
      );
    }
    const [cancelledActivity] = await cancelScheduledActivities(
      context,
      [activity],
      context.body?.reason,
    );
    return cancelledActivity ?? activity;
  });
}

/** Restores the activity in the path. Restoring one that is not cancelled changes nothing. */
export function restoreActivity(
  requestContext: ActivityContext,
  itemType: ActivityType,
): Promise<ActivityRecord> {
  return runInTransaction(requestContext, async context => {
    const activity = await lockManagedActivity(context, itemType);
    if (activity.status !== 'cancelled') return activity;
    const changes = { status: 'scheduled', cancelReason: null } as const;
    await context.db.updateTable('activities').set(changes).where('id', '=', activity.id).execute();
    await enqueueNotification(
      context,
      buildActivityNotification(context.caller.club, activity, 'restored'),
    );
    return { ...activity, ...changes };
  });
}
