import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Devices } from '@server/db/tables';

import type { TestClub } from './clubs';
import type { TestMember } from './members';

type DeviceOverrides = Partial<Insertable<Devices>>;

/** Registers a guest's device, and returns its push token. */
export async function createGuestDevice(
  club: TestClub,
  overrides: DeviceOverrides = {},
): Promise<string> {
  const { token } = await club.db
    .insertInto('devices')
    .values({
      clubId: club.id,
      platform: 'ios',
      token: `device-${randomUUID()}`,
      language: 'en',
      ...overrides,
    })
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

/** Registers a device on a session of `member`, and returns its push token. */
export async function createDevice(
  member: TestMember,
  overrides?: DeviceOverrides,
): Promise<string> {
  const session = await member.club.db
    .selectFrom('sessions')
    .select('id')
    .where('memberId', '=', member.id)
    .executeTakeFirstOrThrow();
  return createGuestDevice(member.club, {
    sessionId: session.id,
    language: undefined,
    ...overrides,
  });
}

/** Registers `count` guests' iOS devices with one insert, and returns their push tokens. */
export async function createGuestDevices(club: TestClub, count: number): Promise<string[]> {
  const tokens = Array.from({ length: count }, () => `device-${randomUUID()}`);
  await club.db
    .insertInto('devices')
    .values(tokens.map(token => ({ clubId: club.id, platform: 'ios', token })))
    .execute();
  return tokens;
}
