import type { ImportResult, Language } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import type { UploadedFile } from '../../dependencies';
import { ApplicationError } from '../../errors';
import { getCallerLanguage } from '../directory/memberQueries';
import { readSheetRows } from './file/readSheetRows';
import { buildImportResult, type ImportPlan } from './ImportPlan';
import { buildTable, type ImportTable, type TableFormat } from './table/buildTable';

interface ImportOptions<Field extends string> {
  file: UploadedFile;
  format: TableFormat<Field>;
  /** Returns the result, also with errors, and saves nothing. */
  dryRun?: boolean;
  createPlan: (
    context: MemberContext<Transaction>,
    table: ImportTable<Field>,
    language: Language,
  ) => Promise<ImportPlan>;
}

/** Serializes the club's imports, so that each reads the rows that the previous one inserted. */
async function lockClubImports({ db, club }: ClubContext<Transaction>): Promise<void> {
  await db
    .selectNoFrom(eb => {
      const lockKey = eb.fn('hashtextextended', [eb.val(`import ${club.id}`), eb.lit(0)]);
      return eb.fn('pg_advisory_xact_lock', [lockKey]).as('lock');
    })
    .execute();
}

/** Reads `file`, plans its changes, and saves them in one transaction, or throws `importHasErrors`. */
export async function runImport<Field extends string>(
  context: MemberContext,
  { file, format, dryRun, createPlan }: ImportOptions<Field>,
): Promise<ImportResult> {
  const language = await getCallerLanguage(context);
  const table = buildTable(await readSheetRows(file), format, language);

  return runInTransaction(context, async transaction => {
    await lockClubImports(transaction);
    const plan = await createPlan(transaction, table, language);
    const result = buildImportResult(table, plan);
    if (dryRun) return result;
    const { errors, errorCount } = result;
    if (errorCount > 0) {
      const message = `file has ${errorCount} errors; nothing was saved`;
      throw new ApplicationError('importHasErrors', message, { errors, errorCount });
    }
    await plan.save();
    return result;
  });
}
