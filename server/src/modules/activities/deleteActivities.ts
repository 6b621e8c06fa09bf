import type { ActivityType } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from './activityRecord';
import { lockActivity } from './lockActivities';
import { notifyUpcoming } from './notifications/notifyUpcoming';
import { assertEditable } from './permissions';

/** Deletes one activity, or several of one series, with one notification if any is upcoming. */
export async function deleteActivities(
  context: MemberContext,
  lockedActivities: ActivityRecord[],
): Promise<void> {
  const { db, caller } = context;
  assertEditable(caller, lockedActivities);
  const ids = lockedActivities.map(({ id }) => id);
  await db.deleteFrom('activities').where('id', 'in', ids).execute();

  await notifyUpcoming(context, lockedActivities, 'deleted');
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
