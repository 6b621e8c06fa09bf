import type { SheetRow } from '../file/SheetRow';
import { QuestionLog } from '../questions/QuestionLog';
import { ImportRow } from './ImportRow';
import type { FileLayout } from './readLayout';

/** The input of a planner. Each run of a planner gets a new one. */
export interface ImportTable<Field extends string> {
  /** The rows of all used sheets. */
  rows: ImportRow<Field>[];
  /** The rows that are not in `rows` because of their errors. */
  unreadableRows: ImportRow<Field>[];
  sheetCount: number;
  /** Whether any used sheet has a column for `field`. */
  hasColumn: (field: Field) => boolean;
  questions: QuestionLog;
}

/** Whether the row's cells have shifted, as after a separator in an unquoted name. */
function isMalformed(row: SheetRow, headerWidth: number, minRowWidth: number): boolean {
  return (
    row.hasUnclosedQuote === true ||
    row.cells.length > Math.max(headerWidth, minRowWidth) ||
    row.cells.slice(headerWidth).some(cell => cell.trim() !== '')
  );
}

/** Returns the data rows of `layout`. `skippedRows` are unreadable rows of an earlier table. */
export function buildTable<Field extends string>(
  layout: FileLayout,
  skippedRows: ImportRow<Field>[],
): ImportTable<Field> {
  const questions = new QuestionLog(layout.questions.sources);
  const errorsBySheetRow = new Map(skippedRows.map(row => [row.sheetRow, row.errors]));
  const rows = (layout.errors.length > 0 ? [] : layout.sheets).flatMap(sheet => {
    const minRowWidth = Math.min(...sheet.dataRows.map(row => row.cells.length));
    return sheet.dataRows.map(sheetRow => {
      const row = new ImportRow<Field>(sheetRow, sheet, questions);
      if (isMalformed(sheetRow, sheet.headerWidth, minRowWidth))
        row.addTextError('', 'malformedRow');
      else row.errors.push(...(errorsBySheetRow.get(sheetRow) ?? []));
      return row;
    });
  });
  return {
    rows: rows.filter(row => !row.hasErrors),
    unreadableRows: rows.filter(row => row.hasErrors),
    sheetCount: layout.sheets.length,
    hasColumn: field => layout.sheets.some(sheet => sheet.columnsByField.has(field)),
    questions,
  };
}
