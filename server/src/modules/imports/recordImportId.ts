import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';

/** Throws `importAlreadySaved` for a repeated `importId`, whose `new` answers would create their rows again. */
export async function recordImportId(
  { db, club }: ClubContext<Transaction>,
  importId: string,
): Promise<void> {
  await db
    .insertInto('savedImports')
    .values({ clubId: club.id, id: importId })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApplicationError('importAlreadySaved', `importId=${importId} is already saved`),
    );
}
