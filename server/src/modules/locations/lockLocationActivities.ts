import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { lockActivities, type ActivityRecord } from '../activities/records/activityQueries';

/** Locks the activities at location `locationId` or its sub-locations that have not ended. */
export async function lockLocationActivities(
  context: ClubContext<Transaction>,
  locationId: string,
): Promise<ActivityRecord[]> {
  const links = await context.db
    .selectFrom('locations')
    .innerJoin('activityLocations as link', 'link.locationId', 'locations.id')
    .innerJoin('activities', 'activities.id', 'link.activityId')
    .select('link.activityId')
    .where('locations.clubId', '=', context.club.id)
    .where(eb => eb.or({ 'locations.id': locationId, 'locations.parentId': locationId }))
    .where('activities.endsAt', '>', context.now)
    .execute();
  return lockActivities(
    context,
    links.map(link => link.activityId),
  );
}
