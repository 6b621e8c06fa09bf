import { Transaction } from 'kysely';

import type { ChangeContext } from '@server/context';
import { runInTransaction, type Database } from '@server/db/database';
import type { DB } from '@server/db/tables';
import { buildClub } from '@server/modules/directory/clubQueries';

import type { TestClub } from './factories/clubs';

/** Runs `callback` in a transaction, with the context of a job: no request and no caller. */
export function runAsJob<Result>(
  club: TestClub,
  callback: (context: ChangeContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction({ db: club.db, club: buildClub(club), now: club.clock.now() }, callback);
}

/** Runs `callback` in `db` when that is a transaction, and otherwise in a new one. */
export function joinTransaction(
  db: Database,
  callback: (transaction: Transaction<DB>) => Promise<void>,
): Promise<void> {
  return db instanceof Transaction ? callback(db) : db.transaction().execute(callback);
}
