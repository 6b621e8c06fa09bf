import type { MemberContext } from '../../context';

/** Keeps the time of the first acceptance, and skips an account that was deleted concurrently. */
export async function acceptMessageRules({ db, caller, now }: MemberContext): Promise<void> {
  await db
    .updateTable('members')
    .set({ messageRulesAcceptedAt: now })
    .where('id', '=', caller.memberId)
    .where('messageRulesAcceptedAt', 'is', null)
    .where('status', '<>', 'deleted')
    .execute();
}
