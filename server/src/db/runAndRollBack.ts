import { runInTransaction, type Database, type Transaction } from './database';

/** Like `runInTransaction`, but rolls the transaction back after a successful `callback` too. */
export async function runAndRollBack<Context extends { db: Database }, Result>(
  context: Context,
  callback: (transaction: Omit<Context, 'db'> & { db: Transaction }) => Promise<Result>,
): Promise<Result> {
  // Unlike `startTransaction`, a thrown error also releases the connection when the rollback fails.
  class RollbackSignal extends Error {
    constructor(readonly result: Result) {
      super('runAndRollBack rolls back its transaction');
    }
  }
  try {
    return await runInTransaction(context, async transaction => {
      throw new RollbackSignal(await callback(transaction));
    });
  } catch (error) {
    if (error instanceof RollbackSignal) return error.result;
    throw error;
  }
}
