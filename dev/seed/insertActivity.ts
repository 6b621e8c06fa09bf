import type { Insertable } from 'kysely';

import type { Activities } from '@server/db/tables';

import type { DemoClub } from './DemoClub';

/** Inserts an activity at `locationNames`, and returns its id. */
export async function insertActivity(
  { db, clubId, getId }: DemoClub,
  values: Omit<Insertable<Activities>, 'clubId'>,
  locationNames: string[],
): Promise<string> {
  const { id } = await db
    .insertInto('activities')
    .values({ clubId, ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('activityLocations')
    .values(
      locationNames.map((name, position) => ({
        clubId,
        activityId: id,
        locationId: getId(name),
        position,
      })),
    )
    .execute();
  return id;
}
