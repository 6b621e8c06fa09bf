import { sql } from 'kysely';

import {
  maxImportListLength,
  type ImportChangedField,
  type ImportResult,
  type ImportSample,
  type Language,
} from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { MemberContext, UploadedFile } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { readSheetRows } from './file/readSheetRows';
import { buildTable, type ImportTable, type TableFormat } from './table/buildTable';

interface ImportContext extends MemberContext {
  file: UploadedFile;
  query: { dryRun?: boolean };
}

/** What the import does to one member, match or table row. */
export interface ImportOutcome extends ImportSample {
  isNew: boolean;
}

type PlanDetails = Pick<
  ImportResult,
  | 'newTeamNames'
  | 'newLocationNames'
  | 'deactivatedMemberNames'
  | 'removedTeamNames'
  | 'missingRoles'
>;

/** The difference between a file and the stored rows. Nothing is written before `save`. */
export interface ImportPlan extends Partial<PlanDetails> {
  outcomes: ImportOutcome[];
  save: () => Promise<void>;
}

export function listChangedFields(
  isChangedByField: Partial<Record<ImportChangedField, boolean>>,
): ImportChangedField[] {
  return (Object.keys(isChangedByField) as ImportChangedField[]).filter(
    field => isChangedByField[field],
  );
}

function truncateList<Item>(items: Item[] = []): Item[] {
  return items.slice(0, maxImportListLength);
}

function buildResult<Field extends string>(
  { errors, ignoredColumns }: ImportTable<Field>,
  plan: ImportPlan,
): ImportResult {
  const created = plan.outcomes.filter(outcome => outcome.isNew);
  const updated = plan.outcomes.filter(
    outcome => !outcome.isNew && outcome.changedFields.length > 0,
  );
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: plan.outcomes.length - created.length - updated.length,
    createdSamples: truncateList(created).map(outcome => ({ ...outcome, changedFields: [] })),
    updatedSamples: truncateList(updated),
    ignoredColumns: truncateList(ignoredColumns),
    newTeamCount: plan.newTeamNames?.length ?? 0,
    newTeamNames: truncateList(plan.newTeamNames),
    newLocationCount: plan.newLocationNames?.length ?? 0,
    newLocationNames: truncateList(plan.newLocationNames),
    deactivatedMemberNames: truncateList(plan.deactivatedMemberNames),
    removedTeamNames: truncateList(plan.removedTeamNames),
    missingRoleCount: plan.missingRoles?.length ?? 0,
    missingRoles: truncateList(plan.missingRoles),
    errorCount: errors.length,
    errors: truncateList(errors.toSorted((first, second) => first.rowNumber - second.rowNumber)),
  };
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
  const { db, caller, file, query } = context;
  const { language } = await db
    .selectFrom('members')
    .select('language')
    .where('id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  const table = buildTable(await readSheetRows(file), format, language);

  return runInTransaction(context, async transactionContext => {
    // A club's imports run one at a time, so that each sees the rows that the previous one made.
    const lockName = `import ${caller.club.id}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
      transactionContext.db,
    );
    const plan = await createPlan(transactionContext, table, language);
    const result = buildResult(table, plan);
    if (query.dryRun) return result;
    const { errors, errorCount } = result;
    if (errorCount > 0) {
      throw new HttpError('importHasErrors', `file has ${errorCount} errors; nothing was saved`, {
        errors,
        errorCount,
      });
    }
    await plan.save();
    return result;
  });
}
