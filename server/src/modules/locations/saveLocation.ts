import { isDeepStrictEqual } from 'node:util';

import {
  canPlanEvents,
  compareNames,
  type ClubLocation,
  type LocationChanges,
  type NewLocation,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, createFieldError } from '../../errors';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { lockClub } from '../directory/clubQueries';
import { canCreateLocation } from '../directory/locationPermissions';
import { assertActiveTeam } from '../directory/teamQueries';
import { lockLocationActivities } from './lockLocationActivities';
import { getEditableLocation, getLocation } from './readLocations';

function listSubLocations({ db }: ClubContext, parentId: string) {
  return db
    .selectFrom('locations')
    .select(['id', 'name', 'teamId'])
    .where('parentId', '=', parentId)
    .execute();
}

/** Requires that the parent of a sub-location has no other one of that `name`, other teams' aside. */
async function assertNameAvailable(
  context: ClubContext<Transaction>,
  { id, name, parentId, teamId }: NewLocation,
): Promise<void> {
  const siblings = parentId ? await listSubLocations(context, parentId) : [];
  const isDuplicate = siblings
    .filter(sibling => sibling.id !== id && (!sibling.teamId || sibling.teamId === teamId))
    .some(sibling => compareNames(sibling.name, name) === 0);
  if (isDuplicate) throw createFieldError('name', 'duplicate');
}

/**
 * Requires both coordinates or neither, at most one level of sub-locations, and that a team's
 * location is unpublished and has only that team's sub-locations. A sub-location needs the club's
 * lock, without which two concurrent requests could each add one level.
 */
async function assertValidLocation(
  context: MemberContext<Transaction>,
  { id, parentId, teamId, isPublished, lat = null, lng = null }: Partial<ClubLocation>,
): Promise<void> {
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(lat === null ? 'lat' : 'lng', 'required');
  }
  if (isPublished) {
    assertAllowed(context.caller.isAdmin && !teamId, 'set isPublished on this location');
  }
  if (!parentId) return;
  const parent = await getLocation(context, parentId);
  const subLocations = id ? await listSubLocations(context, id) : [];
  if (parent.parentId || parentId === id || subLocations.length > 0) {
    throw createFieldError('parentId', 'nestedLocation');
  }
  assertAllowed(parent.isPublic || parent.canEdit, `add to the private location ${parentId}`);
  if (!parent.isPublic && parent.teamId !== teamId) {
    throw createFieldError('parentId', 'otherTeamLocation');
  }
}

/** Applies the defaults: a sub-location has its parent's team, and only an admin publishes. */
async function resolveOwner(
  context: MemberContext,
  location: NewLocation,
): Promise<{ teamId: string | null; isPublished: boolean }> {
  const { caller } = context;
  const parent = location.parentId ? await getLocation(context, location.parentId) : undefined;
  const teamId = location.teamId ?? parent?.teamId ?? null;
  if (teamId) {
    await assertActiveTeam(context, teamId);
    assertAllowed(canPlanEvents(caller, teamId), `create a location for team ${teamId}`);
  }
  return { teamId, isPublished: location.isPublished ?? (caller.isAdmin && !teamId) };
}

/** Its creator's retry with the same `id` applies corrected values, but never changes the owner. */
export async function createLocation(
  context: MemberContext<Transaction>,
  input: NewLocation,
): Promise<ClubLocation> {
  const { db, club, caller } = context;
  assertAllowed(canCreateLocation(caller), 'create a location');
  if (input.parentId) await lockClub(context);
  const location = { ...input, ...(await resolveOwner(context, input)) };
  await assertValidLocation(context, location);
  const values = {
    ...location,
    clubId: club.id,
    createdBy: caller.memberId,
    correctableBy: caller.memberId,
  };
  const { id, isInserted } = await insertIdempotently(db, 'locations', values, []);
  await assertNameAvailable(context, { ...location, id });
  const stored = await getLocation(context, id);
  if (isInserted || !stored.canEdit || stored.correctableBy !== caller.memberId) return stored;
  const { name, address = null, lat = null, lng = null, parentId = null } = input;
  const changes = { name, address, lat, lng, parentId };
  const isUnchanged = isDeepStrictEqual({ ...stored, ...changes }, stored);
  return isUnchanged ? stored : updateLocation(context, id, changes);
}

export async function updateLocation(
  context: MemberContext<Transaction>,
  locationId: string,
  changes: LocationChanges,
): Promise<ClubLocation> {
  const { db, caller } = context;
  await lockClub(context);
  // Locked before the location, in the order of a request that saves an activity.
  const activities =
    changes.parentId === undefined ? [] : await lockLocationActivities(context, locationId);
  const location = await getEditableLocation(context, locationId);
  const editedLocation = { ...location, ...changes };
  await assertValidLocation(context, editedLocation);
  const isMoved = editedLocation.parentId !== location.parentId;
  if (isMoved || compareNames(editedLocation.name, location.name) !== 0) {
    await assertNameAvailable(context, editedLocation);
  }
  const correctableBy = location.correctableBy === caller.memberId ? caller.memberId : null;
  await db
    .updateTable('locations')
    .set({ ...changes, correctableBy })
    .where('id', '=', locationId)
    .execute();
  if (editedLocation.name !== location.name && !location.teamId) {
    await db
      .insertInto('formerLocationNames')
      .values({ locationId, name: location.name })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  await applySavedChanges(context, activities);
  return getLocation(context, locationId);
}
