import { compareByName, groupBy, type ClubLocation, type LocationTree } from '@stickside/contract';

import type { CallerContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed, requireFound } from '../../errors';
import { canEditLocation, canReadLocation } from '../directory/locationPermissions';
import {
  lockPrivateLocations,
  selectLocationRecords,
  type LocationRecord,
} from '../directory/locationQueries';

export type ReadableLocation = LocationRecord & { canEdit: boolean };

function filterReadable({ caller }: CallerContext, records: LocationRecord[]): ReadableLocation[] {
  return records
    .filter(record => canReadLocation(caller, record))
    .map(record => ({ ...record, canEdit: canEditLocation(caller, record) }));
}

/** Returns a location that the caller may read, or throws `notFound`. */
export async function getLocation(
  context: CallerContext,
  locationId: string,
): Promise<ReadableLocation> {
  const records = await selectLocationRecords(context).where('id', '=', locationId).execute();
  return requireFound(filterReadable(context, records)[0], `location ${locationId}`);
}

/** Returns a location that the caller may edit until the transaction ends, or throws. */
export async function getEditableLocation(
  context: CallerContext<Transaction>,
  locationId: string,
): Promise<ReadableLocation> {
  await lockPrivateLocations(context, [locationId]);
  const location = await getLocation(context, locationId);
  assertAllowed(location.canEdit, `edit location ${locationId}`);
  return location;
}

/** Returns the top-level ones of `locations` with their sub-locations, both in natural order. */
function buildTrees(locations: ClubLocation[]): LocationTree[] {
  const locationsByParentId = groupBy(locations.toSorted(compareByName), item => item.parentId);
  return (locationsByParentId.get(null) ?? []).map(location => ({
    ...location,
    subLocations: locationsByParentId.get(location.id) ?? [],
  }));
}

export async function listPublicLocationTrees(context: CallerContext): Promise<LocationTree[]> {
  const records = await selectLocationRecords(context).execute();
  return buildTrees(records.filter(record => record.isPublic));
}

/** Returns the top-level locations that the caller may read, each followed by its sub-locations. */
export async function listLocations(context: CallerContext): Promise<ClubLocation[]> {
  const trees = buildTrees(filterReadable(context, await selectLocationRecords(context).execute()));
  return trees.flatMap(({ subLocations, ...location }) => [location, ...subLocations]);
}
