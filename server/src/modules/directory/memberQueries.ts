import type { Selectable } from 'kysely';

import type { Language } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import type { Members } from '../../db/tables';
import { ApplicationError, requireFound } from '../../errors';

/** Locks and returns a member of the club, or throws `notFound`. */
export async function lockMember(
  { db, club }: ClubContext<Transaction>,
  memberId: string,
): Promise<Selectable<Members>> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where(eb => eb.and({ id: memberId, clubId: club.id }))
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(member, `member ${memberId}`);
}

/** Like `lockMember`, and throws `memberDeactivated` unless the member is active. */
export async function lockActiveMember(
  context: ClubContext<Transaction>,
  memberId: string,
): Promise<void> {
  const { status } = await lockMember(context, memberId);
  if (status !== 'active') {
    throw new ApplicationError('memberDeactivated', `member ${memberId} is ${status}`);
  }
}

function assertAllFound(memberIds: string[], members: { id: string }[]): void {
  const membersById = new Map(members.map(member => [member.id, member]));
  for (const memberId of memberIds) requireFound(membersById.get(memberId), `member ${memberId}`);
}

/** Throws `notFound` unless each of `memberIds` is a current or former member of the club. */
export async function assertClubMembers(
  { db, club }: ClubContext,
  memberIds: string[],
): Promise<void> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('clubId', '=', club.id)
    .where('id', '=', matchAnyId(memberIds))
    .execute();
  assertAllFound(memberIds, members);
}

export function assertClubMember(context: ClubContext, memberId: string): Promise<void> {
  return assertClubMembers(context, [memberId]);
}

/**
 * Throws `notFound` unless each of `memberIds` is an active member of the club. Its share lock makes
 * a concurrent change to their memberships wait, so that it sees what this transaction assigns them.
 */
export async function assertActiveMembers(
  { db, club }: ClubContext<Transaction>,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const members = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, status: 'active' }))
    .where('id', '=', matchAnyId(memberIds))
    .orderBy('id')
    .forShare()
    .execute();
  assertAllFound(memberIds, members);
}

export async function getCallerLanguage({ db, caller }: MemberContext): Promise<Language> {
  const { language } = await db
    .selectFrom('members')
    .select('language')
    .where('id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  return language;
}
