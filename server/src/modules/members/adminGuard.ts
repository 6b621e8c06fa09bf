import { runInTransaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { lockClub } from '../directory/clubQueries';

/** An admin without an e-mail address cannot sign in, and so does not count. */
async function hasActiveAdmin({ db, caller }: MemberContext): Promise<boolean> {
  const admin = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: caller.club.id, isAdmin: true, status: 'active' }))
    .where('email', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

/**
 * Runs `applyChange` in a transaction, and rolls it back with 409 when it removes the club's last
 * active admin. The lock on the club serialises concurrent changes.
 */
export function runWithAdminGuard<Result>(
  context: MemberContext,
  applyChange: (transactionContext: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transactionContext => {
    await lockClub(transactionContext);
    const hadActiveAdmin = await hasActiveAdmin(transactionContext);
    const result = await applyChange(transactionContext);
    if (hadActiveAdmin && !(await hasActiveAdmin(transactionContext))) {
      throw new ApplicationError(
        'lastAdmin',
        'The club must keep one active admin with an e-mail address',
      );
    }
    return result;
  });
}
