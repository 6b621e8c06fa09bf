import type { ImportRowError } from '@stickside/contract';

import type { ImportPlan } from './ImportPlan';
import { buildTable, type ImportTable } from './table/buildTable';
import type { ImportRow } from './table/ImportRow';
import type { FileLayout } from './table/readLayout';

export interface PlannedImport<Field extends string> {
  plan: ImportPlan;
  table: ImportTable<Field>;
  /** The errors that no answer resolves. */
  fileErrors: ImportRowError[];
}

/** An unclosed quotation mark joins the next lines to its row, and `tooManyTeams` concerns all rows. */
function isSkippable<Field extends string>({ sheetRow, errors }: ImportRow<Field>): boolean {
  const hasJoinedRows = sheetRow.hasUnclosedQuote && sheetRow.cells.join().trim().includes('\n');
  return !hasJoinedRows && errors.every(error => error.code !== 'tooManyTeams');
}

function askToSkip<Field extends string>(row: ImportRow<Field>): boolean {
  const option = row.askQuestion({
    type: 'unreadableRow',
    key: `${row.rowNumber} ${row.sheetName ?? ''}`,
    subject: row.text,
    errors: row.errors,
    options: [{ kind: 'skip' }],
  });
  if (option) row.markSkipped('unreadable');
  return option !== undefined;
}

/**
 * Runs `createPlan`, and asks whether to skip each row with errors. A row can affect the plan before
 * its error is found, so the planner runs again without the skipped rows.
 */
export async function planReadableRows<Field extends string>(
  layout: FileLayout,
  createPlan: (table: ImportTable<Field>) => Promise<ImportPlan>,
): Promise<PlannedImport<Field>> {
  let skippedRows: ImportRow<Field>[] = [];
  for (;;) {
    const table = buildTable(layout, skippedRows);
    const plan = await createPlan(table);
    const invalidRows = [
      ...table.unreadableRows,
      ...table.rows.filter(row => row.hasErrors && !row.skipReason),
    ].sort((first, second) => first.rowNumber - second.rowNumber);
    skippedRows = invalidRows.filter(row => isSkippable(row) && askToSkip(row));
    if (table.rows.some(row => row.skipReason === 'unreadable')) continue;
    const rowErrors = invalidRows.flatMap(row => (isSkippable(row) ? [] : row.errors));
    return { plan, table, fileErrors: [...layout.errors, ...rowErrors] };
  }
}
