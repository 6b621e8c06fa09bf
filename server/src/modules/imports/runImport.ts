import { sql } from 'kysely';

import type { ImportResult, Language } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import type { MemberContext, UploadedFile } from '../../http/legacyContext';
import { getCallerLanguage } from '../directory/memberQueries';
import { readSheetRows } from './file/readSheetRows';
import { buildImportResult, type ImportPlan } from './ImportPlan';
import { buildTable, type ImportTable, type TableFormat } from './table/buildTable';

interface ImportContext extends MemberContext {
  file: UploadedFile;
  query: { dryRun?: boolean };
}

/** Reads the uploaded file, plans its changes, and saves all of them or none. */
export async function runImport<Context extends ImportContext, Field extends string>(
  context: Context,
  format: TableFormat<Field>,
  createPlan: (
    context: Context,
    table: ImportTable<Field>,
    language: Language,
  ) => Promise<ImportPlan>,
): Promise<ImportResult> {
  const { caller, file, query } = context;
  const language = await getCallerLanguage(context);
  const table = buildTable(await readSheetRows(file), format, language);

  return runInTransaction(context, async transactionContext => {
    // A club's imports run one at a time, so that each sees the rows that the previous one made.
    const lockName = `import ${caller.club.id}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
      transactionContext.db,
    );
    const plan = await createPlan(transactionContext, table, language);
    const result = buildImportResult(table, plan);
    if (query.dryRun) return result;
    const { errors, errorCount } = result;
    if (errorCount > 0) {
      throw new ApplicationError(
        'importHasErrors',
        `file has ${errorCount} errors; nothing was saved`,
        {
          errors,
          errorCount,
        },
      );
    }
    await plan.save();
    return result;
  });
}
