import type { Insertable, Selectable } from 'kysely';

import type { Messages } from '@server/db/tables';

import type { TestServer } from '../TestServer';
import { createClub, createTeam, type TestTeam } from './clubs';
import { createTeamMember, type TestMember } from './members';

/** Creates a team with two players, in a new club with the Messages module. */
export async function createChatTeam(
  server: TestServer,
): Promise<{ team: TestTeam; author: TestMember; reader: TestMember }> {
  const team = await createTeam(await createClub(server, { hasChatModule: true }));
  return {
    team,
    author: await createTeamMember(team, 'player', { name: 'Noor Bakker' }),
    reader: await createTeamMember(team, 'player', { name: 'Isa Smit' }),
  };
}

export function createMessage(
  { club, id: teamId }: TestTeam,
  author: TestMember,
  overrides: Partial<Insertable<Messages>> = {},
): Promise<Selectable<Messages>> {
  const defaults = { body: 'See you on Saturday', createdAt: club.clock.now() };
  return club.db
    .insertInto('messages')
    .values({ clubId: club.id, teamId, authorId: author.id, ...defaults, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
