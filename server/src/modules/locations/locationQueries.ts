import { compareByName, groupBy, type ClubLocation, type LocationTree } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';

const selectLocations = definePreparedQuery<[clubId: string], ClubLocation>(
  'selectLocations',
  'select id, name, address, lat, lng, parent_id as "parentId" from locations where club_id = $1',
);

/** Returns a location of the caller's club, or throws 404. */
export async function getLocation({ db, caller }: ClubContext, id: string): Promise<ClubLocation> {
  const location = await db
    .selectFrom('locations')
    .selectAll()
    .where(eb => eb.and({ id, clubId: caller.club.id }))
    .executeTakeFirst();
  return requireFound(location, `location ${id}`);
}

/** Returns the club's top-level locations with their sub-locations, both in natural order. */
export async function listLocationTrees({ db, caller }: ClubContext): Promise<LocationTree[]> {
  const locations = await selectLocations(db, caller.club.id);
  locations.sort(compareByName);
  const locationsByParentId = groupBy(locations, location => location.parentId);
  return (locationsByParentId.get(null) ?? []).map(location => ({
    ...location,
    subLocations: locationsByParentId.get(location.id) ?? [],
  }));
}
