import type { Selectable } from 'kysely';

import type { Language } from '@stickside/contract';

import type { Members } from '../../db/tables';
import type { MemberContext } from '../../http/context';
import { HttpError, requireFound } from '../../http/HttpError';

/** Locks a member of the caller's club until the transaction ends and returns it, or throws 404. */
export async function lockMember(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<Selectable<Members>> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where(eb => eb.and({ id: memberId, clubId: caller.club.id }))
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(member, `member ${memberId}`);
}

/** Like `lockMember`, and throws 409 for a deactivated member. */
export async function lockActiveMember(context: MemberContext, memberId: string): Promise<void> {
  const { status } = await lockMember(context, memberId);
  if (status !== 'active')
    throw new HttpError('memberDeactivated', `member ${memberId} is ${status}`);
}

/** Throws 404 unless each of `memberIds` is an active member of the club. */
export async function assertActiveMembers(
  { db, caller }: MemberContext,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const members = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: caller.club.id, status: 'active' }))
    .where('id', 'in', memberIds)
    .execute();
  for (const memberId of memberIds) {
    requireFound(
      members.find(({ id }) => id === memberId),
      `member ${memberId}`,
    );
  }
}

export async function getCallerLanguage({ db, caller }: MemberContext): Promise<Language> {
  const { language } = await db
    .selectFrom('members')
    .select('language')
    .where('id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  return language;
}
