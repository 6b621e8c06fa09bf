import type { ClubLocation } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, createFieldError } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { lockClub } from '../directory/clubQueries';
import { getLocation } from './locationQueries';
import { canCreateLocation } from './permissions';

async function hasSubLocations({ db }: MemberContext, locationId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('locations')
    .select('id')
    .where('parentId', '=', locationId)
    .execute();
  return rows.length > 0;
}

/** Requires both coordinates or neither, and at most one level of sub-locations. */
async function assertValidLocation(
  context: MemberContext,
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
  context: RouteContext<'createLocation'>,
): Promise<ClubLocation> {
  const { db, caller, body } = context;
  assertAllowed(canCreateLocation(caller), 'create a location');
  await assertValidLocation(context, body);
  const values = { ...body, clubId: caller.club.id };
  const { id } = await insertIdempotently(db, 'locations', values, ['name']);
  return getLocation(context, id);
}

export async function updateLocation(
  context: RouteContext<'updateLocation'>,
): Promise<ClubLocation> {
  const { db, params, body } = context;
  const location = await getLocation(context, params.id);
  await assertValidLocation(context, { ...location, ...body });
  await db
    .updateTable('locations')
    .set({ name: location.name, ...body })
    .where('id', '=', location.id)
    .execute();
  return getLocation(context, location.id);
}

export async function deleteLocation(context: RouteContext<'deleteLocation'>): Promise<void> {
  const { id } = await getLocation(context, context.params.id);
  await context.db.deleteFrom('locations').where('id', '=', id).execute();
}
