import type { MemberContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';

/** Throws 404 unless `memberId` is a current or former member of the caller's club. */
export async function assertClubMember(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<void> {
  const member = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: caller.club.id, id: memberId }))
    .executeTakeFirst();
  requireFound(member, `member ${memberId}`);
}
