import type { ChangeContext } from '@server/context';
import { runInTransaction, type Database, type Transaction } from '@server/db/database';
import { buildClub } from '@server/modules/directory/clubQueries';

import type { TestClub } from './factories/clubs';

/** Runs `callback` in a transaction, with the context of a job: no request and no caller. */
export function runAsJob<Result>(
  club: TestClub,
  callback: (context: ChangeContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction({ db: club.db, club: buildClub(club), now: club.clock.now() }, callback);
}

function isTransaction(db: Database): db is Transaction {
  return db.isTransaction;
}

/** Runs `callback` in `db` when that is a transaction, and otherwise in a new one. */
export function joinTransaction(
  db: Database,
  callback: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return isTransaction(db) ? callback(db) : db.transaction().execute(callback);
}
