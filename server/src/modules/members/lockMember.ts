import type { Selectable } from 'kysely';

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
