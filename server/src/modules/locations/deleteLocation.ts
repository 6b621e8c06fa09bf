import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { lockLocationActivities } from './lockLocationActivities';
import { getEditableLocation } from './readLocations';

/** Points the links of sub-location `id` at `parentId`, for activities that would otherwise lose that parent. */
async function relinkToParent(db: Transaction, id: string, parentId: string): Promise<void> {
  const activityIdsAtParent = db
    .selectFrom('activityLocations as link')
    .innerJoin('locations', 'locations.id', 'link.locationId')
    .select('link.activityId')
    .where(eb => eb.or({ 'locations.id': parentId, 'locations.parentId': parentId }))
    .where('locations.id', '<>', id);
  await db
    .updateTable('activityLocations')
    .set({ locationId: parentId })
    .where('locationId', '=', id)
    .where('activityId', 'not in', activityIdsAtParent)
    .execute();
}

export async function deleteLocation(
  context: MemberContext<Transaction>,
  locationId: string,
): Promise<void> {
  const activities = await lockLocationActivities(context, locationId);
  const { id, parentId } = await getEditableLocation(context, locationId);
  if (parentId) await relinkToParent(context.db, id, parentId);
  await context.db.deleteFrom('locations').where('id', '=', id).execute();
  await applySavedChanges(context, activities);
}
