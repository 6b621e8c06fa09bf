import type { ActivityType } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { ActivityRecord } from './activityRecord';
import { isUpcoming } from './activityStatus';
import { lockActivity } from './lockActivities';
import { getActivityAudience } from './notifications/audiences';
import { buildActivityNotification } from './notifications/buildNotification';
import { assertEditable } from './permissions';

/** Deletes one activity, or several of one series, with one notification if any is upcoming. */
export async function deleteActivities(
  context: MemberContext,
  lockedActivities: ActivityRecord[],
): Promise<void> {
  const { db, caller, now } = context;
  assertEditable(caller, lockedActivities);
  const ids = lockedActivities.map(({ id }) => id);
  await db.deleteFrom('activities').where('id', 'in', ids).execute();

  const upcomingActivities = lockedActivities.filter(activity => isUpcoming(activity, now));
  const [firstActivity] = upcomingActivities;
  if (!firstActivity) return;
  await enqueueNotification(
    context,
    buildActivityNotification(caller.club, firstActivity, 'deleted', {
      audience: getActivityAudience(...upcomingActivities),
      isSeries: upcomingActivities.length > 1,
    }),
  );
}

export function deleteActivity(
  requestContext: MemberContext,
  itemType: ActivityType,
  id: string,
): Promise<void> {
  return runInTransaction(requestContext, async context => {
    await deleteActivities(context, [await lockActivity(context, itemType, id)]);
  });
}
