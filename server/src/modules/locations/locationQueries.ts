import { compareByName, groupBy, type ClubLocation, type LocationTree } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { requireFound } from '../../errors';

function selectLocations({ db, club }: ClubContext) {
  return db
    .selectFrom('locations')
    .select(['id', 'name', 'address', 'lat', 'lng', 'parentId'])
    .where('clubId', '=', club.id);
}

/** Returns a location of the club, or throws `notFound`. */
export async function getLocation(context: ClubContext, locationId: string): Promise<ClubLocation> {
  const location = await selectLocations(context).where('id', '=', locationId).executeTakeFirst();
  return requireFound(location, `location ${locationId}`);
}

/** Returns the club's top-level locations with their sub-locations, both in natural order. */
export async function listLocationTrees(context: ClubContext): Promise<LocationTree[]> {
  const locations = await selectLocations(context).execute();
  locations.sort(compareByName);
  const locationsByParentId = groupBy(locations, location => location.parentId);
  return (locationsByParentId.get(null) ?? []).map(location => ({
    ...location,
    subLocations: locationsByParentId.get(location.id) ?? [],
  }));
}

/** Returns the club's top-level locations, each followed by its sub-locations. */
export async function listLocations(context: ClubContext): Promise<ClubLocation[]> {
  const trees = await listLocationTrees(context);
  return trees.flatMap(({ subLocations, ...location }) => [location, ...subLocations]);
}
