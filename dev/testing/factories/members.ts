import { randomUUID } from 'node:crypto';

import type { Insertable, Selectable } from 'kysely';

import type { Members } from '@server/db/tables';
import { createSession, hashToken } from '@server/modules/auth/sessions';
import type { TeamRole } from '@stickside/contract';

import type { TestClub, TestTeam } from './clubs';

type MemberOverrides = Partial<Insertable<Members>>;

/** A member's row, with the token of a session. */
export interface TestMember extends Selectable<Members> {
  club: TestClub;
  token: string;
}

export function createEmailAddress(): string {
  return `member-${randomUUID()}@example.org`;
}

export async function createMember(
  club: TestClub,
  overrides: MemberOverrides = {},
): Promise<TestMember> {
  const member = await club.db
    .insertInto('members')
    .values({
      clubId: club.id,
      name: 'Noor Bakker',
      email: createEmailAddress(),
      language: 'en',
      hasSignedIn: club.schemaVersion === '1.0.0' ? undefined : true,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...member, club, token: await createSession(club.db, member.id, club.clock.now()) };
}

/** Signs `member` in on another device. */
export async function addSession(
  member: TestMember,
  deviceName?: string,
): Promise<{ id: string; token: string }> {
  const { db, clock } = member.club;
  const token = await createSession(db, member.id, clock.now(), deviceName);
  const { id } = await db
    .selectFrom('sessions')
    .select('id')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow();
  return { id, token };
}

export async function setSessionToken(member: TestMember, token: string): Promise<void> {
  await member.club.db
    .updateTable('sessions')
    .set({ tokenHash: hashToken(token) })
    .where('tokenHash', '=', hashToken(member.token))
    .execute();
  member.token = token;
}

export function createAdmin(club: TestClub, overrides?: MemberOverrides): Promise<TestMember> {
  return createMember(club, { name: 'Willem Smit', isAdmin: true, ...overrides });
}

export async function addTeamRole(
  team: TestTeam,
  member: TestMember,
  role: TeamRole,
): Promise<void> {
  await team.club.db
    .insertInto('teamRoles')
    .values({ clubId: team.clubId, teamId: team.id, memberId: member.id, role })
    .execute();
}

export async function removeTeamRoles(team: TestTeam, member: TestMember): Promise<void> {
  await team.club.db
    .deleteFrom('teamRoles')
    .where(eb => eb.and({ teamId: team.id, memberId: member.id }))
    .execute();
}

export async function createTeamMember(
  team: TestTeam,
  role: TeamRole,
  overrides?: MemberOverrides,
): Promise<TestMember> {
  const member = await createMember(team.club, overrides);
  await addTeamRole(team, member, role);
  return member;
}

export async function createKeeper(
  team: TestTeam,
  overrides?: MemberOverrides,
): Promise<TestMember> {
  const keeper = await createTeamMember(team, 'player', overrides);
  await team.club.db
    .insertInto('playerDetails')
    .values({ clubId: team.clubId, teamId: team.id, memberId: keeper.id, isKeeper: true })
    .execute();
  return keeper;
}

export async function linkParent(parent: TestMember, child: TestMember): Promise<void> {
  await child.club.db
    .insertInto('parentLinks')
    .values({ clubId: child.clubId, parentId: parent.id, childId: child.id })
    .execute();
}

export async function createParent(
  child: TestMember,
  overrides?: MemberOverrides,
): Promise<TestMember> {
  const parent = await createMember(child.club, { name: 'Anouk Bakker', ...overrides });
  await linkParent(parent, child);
  return parent;
}

/** Reads the member's row as it is stored now, hidden fields included. */
export function reloadMember({ id, club }: TestMember): Promise<Selectable<Members> | undefined> {
  return club.db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();
}
