import { randomUUID } from 'node:crypto';

import type { Insertable, Selectable } from 'kysely';

import type { PotEntries } from '@server/db/tables';
import type { PotPrices } from '@stickside/contract';

import type { TestServer } from '../TestServer';
import { createClubTeam, type TestTeam } from './clubs';
import { createTeamMember, type TestMember } from './members';

export async function createPotPrices(
  team: TestTeam,
  overrides: Partial<PotPrices> = {},
): Promise<void> {
  const prices = { beerCents: 150, lemonadeCents: 100, ...overrides };
  await team.club.db
    .insertInto('potPrices')
    .values({ clubId: team.clubId, teamId: team.id, ...prices })
    .execute();
}

/** Creates a team in a new club, with prices, a manager and a player. */
export async function createPotTeam(
  server: TestServer,
  priceOverrides?: Partial<PotPrices>,
): Promise<{ team: TestTeam; manager: TestMember; player: TestMember }> {
  const team = await createClubTeam(server);
  await createPotPrices(team, priceOverrides);
  return {
    team,
    manager: await createTeamMember(team, 'manager', { name: 'Sofía García' }),
    player: await createTeamMember(team, 'player', { name: 'Daan de Wit' }),
  };
}

/** The entry defaults to one beer of 150 cents. */
export function createPotEntry(
  team: TestTeam,
  member: TestMember,
  overrides: Partial<Insertable<PotEntries>> = {},
): Promise<Selectable<PotEntries>> {
  return team.club.db
    .insertInto('potEntries')
    .values({
      id: randomUUID(),
      clubId: team.clubId,
      teamId: team.id,
      memberId: member.id,
      kind: 'beer',
      units: 1,
      amountCents: 150,
      createdAt: team.club.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a round without entries, and returns its id. */
export async function createPotRound(team: TestTeam): Promise<string> {
  const roundId = randomUUID();
  await team.club.db
    .insertInto('potRounds')
    .values({ id: roundId, clubId: team.clubId, teamId: team.id })
    .execute();
  return roundId;
}
