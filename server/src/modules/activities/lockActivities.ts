import type { ActivityType } from '@stickside/contract';

import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { defineActivityQuery } from './activityQueries';
import type { ActivityRecord } from './activityRecord';

export const selectActivitiesById = defineActivityQuery<[clubId: string, ids: string[]]>(
  'selectActivitiesById',
  'where club_id = $1 and id = any($2) order by starts_at, id',
);

/**
 * Locks the club's activities among `ids` until the transaction ends, and returns them by start.
 * A concurrent change waits and then reads this one's result, so that it does not notify again.
 */
export async function lockActivities(
  { db, caller }: MemberContext,
  ids: string[],
): Promise<ActivityRecord[]> {
  // Locking in id order prevents deadlocks between overlapping selections.
  await db
    .selectFrom('activities')
    .select('id')
    .where('clubId', '=', caller.club.id)
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return selectActivitiesById(db, caller.club.id, ids);
}

/** Locks and returns one activity of the caller's club, or throws 404. */
export async function lockActivity(
  context: MemberContext,
  itemType: ActivityType,
  id: string,
): Promise<ActivityRecord> {
  const activities = await lockActivities(context, [id]);
  return requireFound(
    activities.find(activity => activity.itemType === itemType),
    `${itemType} ${id}`,
  );
}
