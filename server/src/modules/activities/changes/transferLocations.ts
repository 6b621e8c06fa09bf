import type { CallerContext, ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { ApplicationError, assertAllowed, createFieldError } from '../../../errors';
import {
  canEditLocation,
  canReadLocation,
  listAudienceTeamIds,
} from '../../directory/locationPermissions';
import {
  lockPrivateLocations,
  selectLocationRecords,
  type LocationRecord,
} from '../../directory/locationQueries';

/** Locks and returns the private ones of `locationIds` and of their parents, which an activity shows too. */
async function listPrivateLocations(
  context: ClubContext<Transaction>,
  locationIds: string[],
): Promise<LocationRecord[]> {
  const rows = await context.db
    .selectFrom('locations')
    .select('parentId')
    .where('id', '=', matchAnyId(locationIds))
    .execute();
  const ids = [...locationIds, ...rows.flatMap(row => row.parentId ?? [])];
  await lockPrivateLocations(context, ids);
  const records = await selectLocationRecords(context).where('id', '=', matchAnyId(ids)).execute();
  return records.filter(record => !record.isPublic);
}

/** Returns the team of the event among `activityIds`, or null when the activities are public. */
async function findEventTeamId({ db }: ClubContext, activityIds: string[]): Promise<string | null> {
  const event = await db
    .selectFrom('activities')
    .select('teamId')
    .where('id', '=', matchAnyId(activityIds))
    .where('type', '=', 'event')
    .executeTakeFirst();
  return event?.teamId ?? null;
}

/**
 * Gives the private ones of `locationIds` the audience of `activityIds`, before they are linked: a
 * team's event makes them that team's, and a public activity the club's. Only a caller who may edit
 * a location can change its audience.
 */
export async function transferLocations(
  context: CallerContext<Transaction>,
  activityIds: string[],
  locationIds: string[],
): Promise<void> {
  const { db, caller } = context;
  if (activityIds.length === 0 || locationIds.length === 0) return;
  const teamId = await findEventTeamId(context, activityIds);
  for (const location of await listPrivateLocations(context, locationIds)) {
    const { id } = location;
    const eventTeamIds = location.eventTeamIds ?? [];
    if (!canReadLocation(caller, location)) {
      throw new ApplicationError('notFound', `location ${id} does not exist`);
    }
    if (teamId && listAudienceTeamIds(location).includes(teamId)) continue;
    assertAllowed(canEditLocation(caller, location), `share the private location ${id}`);
    if (teamId && eventTeamIds.some(eventTeamId => eventTeamId !== teamId)) {
      throw createFieldError('locationIds', 'otherTeamLocation');
    }
    await db
      .updateTable('locations')
      .set({ teamId })
      .$if(teamId !== null, query => query.set({ isPublished: false }))
      // A public activity reveals only the sub-locations that it uses.
      .where(eb => (teamId ? eb.or({ id, parentId: id }) : eb('id', '=', id)))
      .where('teamId', 'is not distinct from', location.teamId)
      .execute();
  }
}
