import type { ImportAnswers, ImportField, ImportResult, Language } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import type { UploadedFile } from '../../dependencies';
import { ApplicationError } from '../../errors';
import { recordAuditEntries } from '../audit/auditEntries';
import { getCallerLanguage } from '../directory/memberQueries';
import { lockPoule } from '../poules/pouleQueries';
import { buildImportResult } from './buildImportResult';
import { readSheets } from './file/readSheets';
import type { ImportPlan } from './ImportPlan';
import { matchFormat } from './matches/matchFormat';
import { lockClubMatches } from './matches/matchQueries';
import { planMatchImport } from './matches/planMatchImport';
import { memberFormat } from './members/memberFormat';
import { lockClubMembers } from './members/memberQueries';
import { planMemberImport } from './members/planMemberImport';
import { planReadableRows } from './planReadableRows';
import { planPouleImport } from './poules/planPouleImport';
import { pouleFormat } from './poules/pouleFormat';
import { listRememberedAnswers, saveRememberedAnswers } from './questions/answerQueries';
import { recordImportId } from './recordImportId';
import type { ImportTable } from './table/buildTable';
import { readLayout } from './table/readLayout';
import type { TableFormat } from './table/TableFormat';

export type ImportRequest = {
  file: UploadedFile;
  answers?: ImportAnswers;
  importId?: string;
  /** Returns the result, also with errors, and neither locks nor saves a row. */
  dryRun?: boolean;
} & (
  | { kind: 'members'; endMissingRoles?: boolean }
  | { kind: 'matches' }
  | { kind: 'poule'; pouleId: string }
);

interface Importer<Field extends ImportField> {
  format: TableFormat<Field>;
  /** Runs before the plan that is saved, so that it overwrites no concurrent edit. */
  lockRows: (context: ClubContext<Transaction>) => Promise<unknown>;
  /** Only reads. It can run several times in one request. */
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

async function runImporter<Field extends ImportField>(
  context: MemberContext,
  { kind, file, answers = {}, importId, dryRun }: ImportRequest,
  { format, lockRows, createPlan }: Importer<Field>,
): Promise<ImportResult> {
  const sheets = await readSheets(file);
  const language = await getCallerLanguage(context);
  const remembered = await listRememberedAnswers(context, kind);
  const layout = readLayout(sheets, format, { submitted: answers, remembered }, language);

  if (dryRun) {
    const planned = await context.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(db =>
        planReadableRows<Field>(layout, table => createPlan({ ...context, db }, table, language)),
      );
    return buildImportResult(layout, planned).result;
  }

  return runInTransaction({ ...context, isImport: true }, async transaction => {
    await lockClubImports(transaction);
    if (importId) await recordImportId(transaction, importId);
    await lockRows(transaction);
    const planned = await planReadableRows<Field>(layout, table =>
      createPlan(transaction, table, language),
    );
    const { result, errors } = buildImportResult(layout, planned);
    const { errorCount } = result;
    if (errorCount > 0) {
      const message = `file has ${errorCount} errors or unanswered questions; nothing was saved`;
      throw new ApplicationError('importHasErrors', message, { errors, errorCount });
    }
    await planned.plan.save();
    await saveRememberedAnswers(transaction, kind, layout.questions);
    // A team name also decides the roles in a member import, which only admins may run.
    if (context.caller.isAdmin)
      await saveRememberedAnswers(transaction, kind, planned.table.questions);
    await recordAuditEntries(transaction, [
      { action: `${kind}Imported`, rowCount: result.rowCount },
    ]);
    return result;
  });
}

/** Reads the file, plans its changes, and saves them in one transaction, or throws `importHasErrors`. */
export function runImport(context: MemberContext, request: ImportRequest): Promise<ImportResult> {
  switch (request.kind) {
    case 'members':
      return runImporter(context, request, {
        format: memberFormat,
        lockRows: lockClubMembers,
        createPlan: (transaction, table, language) =>
          planMemberImport(transaction, table, {
            language,
            endMissingRoles: request.endMissingRoles,
          }),
      });
    case 'matches':
      return runImporter(context, request, {
        format: matchFormat,
        lockRows: lockClubMatches,
        createPlan: planMatchImport,
      });
    case 'poule':
      return runImporter(context, request, {
        format: pouleFormat,
        lockRows: transaction => lockPoule(transaction, request.pouleId),
        createPlan: (transaction, table, language) =>
          planPouleImport(transaction, table, request.pouleId, language),
      });
  }
}
