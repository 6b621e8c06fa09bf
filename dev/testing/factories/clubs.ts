import type { Insertable, Selectable } from 'kysely';

import type { Database } from '@server/db/database';
import type { Clubs, Locations, Teams } from '@server/db/tables';
import type { Clock } from '@server/dependencies';

/** A club's row, with the `db` and `clock` that the other factories use. */
export interface TestClub extends Selectable<Clubs> {
  db: Database;
  clock: Clock;
}

export interface TestTeam extends Selectable<Teams> {
  club: TestClub;
}

export async function createClub(
  { db, clock }: { db: Database; clock: Clock },
  overrides: Partial<Insertable<Clubs>> = {},
): Promise<TestClub> {
  const club = await db
    .insertInto('clubs')
    .values({ name: 'HC Duinrand', shortName: 'Duinrand', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...club, db, clock };
}

export async function createTeam(
  club: TestClub,
  overrides: Partial<Insertable<Teams>> = {},
): Promise<TestTeam> {
  const team = await club.db
    .insertInto('teams')
    .values({ clubId: club.id, name: 'MO14-1', category: 'Girls', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...team, club };
}

/** Creates a team in a new club. */
export async function createClubTeam(server: { db: Database; clock: Clock }): Promise<TestTeam> {
  return createTeam(await createClub(server));
}

export function createLocation(
  club: TestClub,
  overrides: Partial<Insertable<Locations>> = {},
): Promise<Selectable<Locations>> {
  return club.db
    .insertInto('locations')
    .values({ clubId: club.id, name: 'Sportpark Duinrand', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
