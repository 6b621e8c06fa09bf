import type { ChangeContext } from '@server/context';
import { runInTransaction } from '@server/db/database';
import { buildClub } from '@server/modules/directory/clubQueries';

import type { TestClub } from './factories/clubs';

/** Runs `callback` in a transaction, with the context of a job: no request and no caller. */
export function runAsJob(
  club: TestClub,
  callback: (context: ChangeContext) => Promise<void>,
): Promise<void> {
  return runInTransaction({ db: club.db, club: buildClub(club), now: club.clock.now() }, callback);
}
