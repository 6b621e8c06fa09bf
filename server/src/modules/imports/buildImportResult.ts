import {
  importResultSchema,
  maxImportListLength,
  type ImportQuestion,
  type ImportResult,
  type ImportRowError,
  type ImportSkippedRow,
} from '@stickside/contract';

import { maxColumnCount } from './file/SheetRow';
import type { ImportPlan } from './ImportPlan';
import type { PlannedImport } from './planReadableRows';
import {
  buildQuestion,
  buildQuestionLists,
  listQuestionErrors,
} from './questions/questionResponses';
import type { ImportTable } from './table/buildTable';
import { formatCells } from './table/cellText';
import type { FileLayout } from './table/readLayout';

function truncateList<Item>(items: Item[] = []): Item[] {
  return items.slice(0, maxImportListLength);
}

function listSkippedRows<Field extends string>(
  layout: FileLayout,
  table: ImportTable<Field>,
): ImportSkippedRow[] {
  const dataRows = [...table.unreadableRows, ...table.rows].flatMap(row =>
    row.skipReason ? { ...row.position, reason: row.skipReason, text: row.text } : [],
  );
  const footerRows = layout.sheets.flatMap(({ footerRows, headerPosition }) =>
    footerRows.map(({ rowNumber, cells }) => ({
      ...headerPosition,
      rowNumber,
      reason: 'footer' as const,
      text: formatCells(cells),
    })),
  );
  return [...dataRows, ...footerRows];
}

function summarizePlan(plan: ImportPlan) {
  const created = plan.outcomes.filter(outcome => outcome.isNew);
  const updated = plan.outcomes.filter(
    outcome => !outcome.isNew && outcome.changedFields.length > 0,
  );
  return {
    createdCount: created.length,
    updatedCount: updated.length,
    unchangedCount: plan.outcomes.length - created.length - updated.length,
    createdSamples: truncateList(created).map(outcome => ({
      ...outcome,
      changedFields: [],
      changes: undefined,
    })),
    updatedSamples: truncateList(updated),
    newTeamCount: plan.newTeamNames?.length ?? 0,
    newTeamNames: truncateList(plan.newTeamNames),
    newLocationCount: plan.newLocationNames?.length ?? 0,
    newLocationNames: truncateList(plan.newLocationNames),
    addedAddresses: truncateList(plan.addedAddresses),
    deactivatedMemberNames: truncateList(plan.deactivatedMemberNames),
    erasedPhoneCount: plan.erasedPhoneNames?.length ?? 0,
    erasedPhoneNames: truncateList(plan.erasedPhoneNames),
    removedTeamNames: truncateList(plan.removedTeamNames),
    missingRoleCount: plan.missingRoles?.length ?? 0,
    missingRoles: truncateList(plan.missingRoles),
    endedRoleCount: plan.endedRoles?.length ?? 0,
    endedRoles: truncateList(plan.endedRoles),
    accessGrantCount: plan.accessGrants?.length ?? 0,
    accessGrants: truncateList(plan.accessGrants),
    retainedEditCount: plan.retainedEdits?.length ?? 0,
    retainedEdits: truncateList(plan.retainedEdits),
  } satisfies Partial<ImportResult>;
}

/** Returns the response, and its `errors` with their questions for the body of `importHasErrors`. */
export function buildImportResult<Field extends string>(
  layout: FileLayout,
  { plan, table, fileErrors }: PlannedImport<Field>,
): { result: ImportResult; errors: (ImportRowError & { question?: ImportQuestion })[] } {
  const questions = [layout, table].flatMap(({ questions }) => [
    ...questions.questionsById.values(),
  ]);
  const allErrors = [
    ...fileErrors.map(error => ({ error, question: undefined })),
    ...questions.flatMap(question =>
      listQuestionErrors(question).map(error => ({ error, question })),
    ),
  ].sort((first, second) => first.error.rowNumber - second.error.rowNumber);
  const errors = truncateList(allErrors).map(({ error, question }) => ({
    ...error,
    question: question && buildQuestion(question),
  }));
  const skippedRows = listSkippedRows(layout, table);
  // Parsing removes the planners' own properties, which cannot be sent to the main thread.
  const result = importResultSchema.parse({
    ...summarizePlan(plan),
    ...buildQuestionLists(questions),
    rowCount: layout.rowCount,
    sheets: layout.sheetSummaries,
    columns: layout.columns.slice(0, maxColumnCount),
    assignableFields: layout.assignableFields,
    missingFields: layout.missingFields,
    ignoredColumns: truncateList(
      layout.columns.flatMap(({ header, field }) => (header && !field ? header : [])),
    ),
    skippedRowCount: skippedRows.length,
    skippedRows: truncateList(skippedRows),
    errorCount: allErrors.length,
    errors,
    fileErrors: truncateList(fileErrors),
  } satisfies ImportResult);
  return { result, errors };
}
