import {
  compareNames,
  isTeamStaff,
  type ClubLocation,
  type LocationChanges,
  type NewLocation,
} from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, createFieldError } from '../../errors';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { lockClub } from '../directory/clubQueries';
import { getLocation } from './locationQueries';
import { lockLocationActivities } from './lockLocationActivities';

export function canCreateLocation(caller: Caller): boolean {
  return caller.isAdmin || caller.familyRoles.some(({ teamId }) => isTeamStaff(caller, teamId));
}

function listSubLocations(
  { db }: ClubContext,
  parentId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('parentId', '=', parentId)
    .execute();
}

/** Requires that the parent of a sub-location has no other one of that `name`. */
async function assertNameAvailable(
  context: ClubContext<Transaction>,
  { id, name, parentId }: NewLocation,
): Promise<void> {
  const siblings = parentId ? await listSubLocations(context, parentId) : [];
  if (siblings.some(sibling => sibling.id !== id && compareNames(sibling.name, name) === 0)) {
    throw createFieldError('name', 'duplicate');
  }
}

/** Requires both coordinates or neither, and at most one level of sub-locations. */
async function assertValidLocation(
  context: ClubContext<Transaction>,
  { id, parentId, lat = null, lng = null }: Partial<ClubLocation>,
): Promise<void> {
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(lat === null ? 'lat' : 'lng', 'required');
  }
  if (!parentId) return;
  // Without the lock, two concurrent requests could each add one level.
  await lockClub(context);
  const parent = await getLocation(context, parentId);
  const subLocations = id ? await listSubLocations(context, id) : [];
  if (parent.parentId || parentId === id || subLocations.length > 0) {
    throw createFieldError('parentId', 'nestedLocation');
  }
}

/** Staff cannot update a location, so its creator's retry with the same `id` applies corrected values. */
export async function createLocation(
  context: MemberContext<Transaction>,
  location: NewLocation,
): Promise<ClubLocation> {
  const { db, club, caller } = context;
  assertAllowed(canCreateLocation(caller), 'create a location');
  await assertValidLocation(context, location);
  const values = { ...location, clubId: club.id, correctableBy: caller.memberId };
  const { id, isInserted } = await insertIdempotently(db, 'locations', values, []);
  await assertNameAvailable(context, { ...location, id });
  if (!isInserted) {
    await db
      .updateTable('locations')
      .set({ address: null, lat: null, lng: null, parentId: null, ...location })
      .where(eb => eb.and({ id, correctableBy: caller.memberId }))
      .execute();
  }
  return getLocation(context, id);
}

export async function updateLocation(
  context: ClubContext<Transaction>,
  locationId: string,
  changes: LocationChanges,
): Promise<ClubLocation> {
  const location = await getLocation(context, locationId);
  const editedLocation = { ...location, ...changes };
  await assertValidLocation(context, editedLocation);
  const isMoved = editedLocation.parentId !== location.parentId;
  if (isMoved || compareNames(editedLocation.name, location.name) !== 0) {
    await assertNameAvailable(context, editedLocation);
  }
  const activities = isMoved ? await lockLocationActivities(context, locationId) : [];
  await context.db
    .updateTable('locations')
    .set({ ...changes, correctableBy: null })
    .where('id', '=', locationId)
    .execute();
  await applySavedChanges(context, activities);
  return getLocation(context, locationId);
}
