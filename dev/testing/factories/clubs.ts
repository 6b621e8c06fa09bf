import type { Insertable, Selectable } from 'kysely';

import type { Database } from '@server/db/database';
import type { Clubs, Locations, Teams } from '@server/db/tables';
import type { Clock } from '@server/dependencies';

export interface FactoryContext {
  db: Database;
  clock: Clock;
  /** Set when `db` has the schema of an earlier release. The factories then omit newer columns. */
  schemaVersion?: '1.0.0';
}

/** A club's row, with the `db` and `clock` that the other factories use. */
export interface TestClub extends Selectable<Clubs>, FactoryContext {}

export interface TestTeam extends Selectable<Teams> {
  club: TestClub;
}

export async function createClub(
  { db, clock, schemaVersion }: FactoryContext,
  overrides: Partial<Insertable<Clubs>> = {},
): Promise<TestClub> {
  const club = await db
    .insertInto('clubs')
    .values({ name: 'HC Duinrand', shortName: 'Duinrand', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...club, db, clock, schemaVersion };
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
export async function createClubTeam(server: FactoryContext): Promise<TestTeam> {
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
