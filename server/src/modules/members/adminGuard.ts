import type { ClubContext, MemberContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { lockClub } from '../directory/clubQueries';

/** An admin without an e-mail address cannot sign in, and so does not count. */
async function hasActiveAdmin({ db, club }: ClubContext): Promise<boolean> {
  const admin = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, isAdmin: true, status: 'active' }))
    .where('email', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}

/**
 * Runs `applyChange` in a transaction, and rolls it back with `lastAdmin` when it removes the club's last
 * active admin. The lock on the club serialises concurrent changes.
 */
export function runWithAdminGuard<Result>(
  context: MemberContext,
  applyChange: (transaction: MemberContext<Transaction>) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await lockClub(transaction);
    const hadActiveAdmin = await hasActiveAdmin(transaction);
    const result = await applyChange(transaction);
    if (hadActiveAdmin && !(await hasActiveAdmin(transaction))) {
      throw new ApplicationError(
        'lastAdmin',
        `club ${context.club.id} must keep one active admin with an e-mail address`,
      );
    }
    return result;
  });
}
