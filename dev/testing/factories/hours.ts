import type { Insertable, Selectable } from 'kysely';

import type { Contracts, HourEntries } from '@server/db/tables';

import type { TestServer } from '../TestServer';
import { createClub, type TestClub } from './clubs';
import { createMember, type TestMember } from './members';

interface TestContract extends Selectable<Contracts> {
  club: TestClub;
}

export async function createContract(
  { club, id: memberId }: TestMember,
  overrides: Partial<Insertable<Contracts>> = {},
): Promise<TestContract> {
  const contract = await club.db
    .insertInto('contracts')
    .values({ clubId: club.id, memberId, title: 'Trainer', hoursPerWeek: 6, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...contract, club };
}

export function createHourEntry(
  { club, id: contractId }: TestContract,
  overrides: Partial<Insertable<HourEntries>> = {},
): Promise<Selectable<HourEntries>> {
  return club.db
    .insertInto('hourEntries')
    .values({ clubId: club.id, contractId, date: '2027-03-10', hours: 2, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a club with the Hours module, an admin, and a member with a contract. */
export async function createHoursClub(
  server: TestServer,
): Promise<{ club: TestClub; admin: TestMember; member: TestMember; contract: TestContract }> {
  const club = await createClub(server, { hasHoursModule: true });
  const admin = await createMember(club, { name: 'Henk Jansen', isAdmin: true });
  const member = await createMember(club, { name: 'Pieter Mulder' });
  return { club, admin, member, contract: await createContract(member) };
}
