import {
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

async function hasSubLocations({ db }: ClubContext, locationId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('locations')
    .select('id')
    .where('parentId', '=', locationId)
    .execute();
  return rows.length > 0;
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
  if (parent.parentId || parentId === id || (id && (await hasSubLocations(context, id)))) {
    throw createFieldError('parentId', 'nestedLocation');
  }
}

export async function createLocation(
  context: MemberContext<Transaction>,
  location: NewLocation,
): Promise<ClubLocation> {
  const { db, club, caller } = context;
  assertAllowed(canCreateLocation(caller), 'create a location');
  await assertValidLocation(context, location);
  const values = { ...location, clubId: club.id };
  const { id } = await insertIdempotently(db, 'locations', values, ['name']);
  return getLocation(context, id);
}

export async function updateLocation(
  context: ClubContext<Transaction>,
  locationId: string,
  changes: LocationChanges,
): Promise<ClubLocation> {
  const location = await getLocation(context, locationId);
  await assertValidLocation(context, { ...location, ...changes });
  const isMoved = changes.parentId !== undefined && changes.parentId !== location.parentId;
  const activities = isMoved ? await lockLocationActivities(context, locationId) : [];
  await context.db
    .updateTable('locations')
    .set({ name: location.name, ...changes })
    .where('id', '=', locationId)
    .execute();
  await applySavedChanges(context, activities);
  return getLocation(context, locationId);
}
