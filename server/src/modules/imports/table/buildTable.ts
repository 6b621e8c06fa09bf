import type { ImportRowError, Language } from '@stickside/contract';

import { assertRowCount, type SheetRow } from '../file/SheetRow';
import { createTextKey, normalizeCellText } from './cellText';
import { findHeader, type Header, type HeadersByField } from './findHeader';
import { ImportRow } from './ImportRow';

const totalLabelPattern =
  /^(totaa?l|aantal)( aantal)?( leden| members)?:?( \d+)?( leden| members)?$/i;

export interface TableFormat<Field extends string> {
  headersByField: HeadersByField<Field>;
  /** Returns the fields that need a column, given those that have one. */
  listRequiredFields: (hasColumn: (field: Field) => boolean) => Field[];
}

export interface ImportTable<Field extends string> {
  rows: ImportRow<Field>[];
  hasColumn: (field: Field) => boolean;
  ignoredColumns: string[];
  /** Grows while the rows are read. */
  errors: ImportRowError[];
}

function listHeaderErrors<Field extends string>(
  { row: { rowNumber }, columnsByField }: Header<Field>,
  format: TableFormat<Field>,
  language: Language,
): ImportRowError[] {
  const errors: ImportRowError[] = [];
  for (const field of format.listRequiredFields(field => columnsByField.has(field))) {
    const column = format.headersByField[field][language === 'en' ? 0 : 1];
    if (!columnsByField.has(field)) errors.push({ rowNumber, column, code: 'missingColumn' });
  }
  for (const [field, [first, second]] of columnsByField) {
    if (field && first && second && createTextKey(first.header) === createTextKey(second.header)) {
      errors.push({ rowNumber, column: second.header, code: 'duplicateColumn' });
    }
  }
  return errors;
}

/** Skips a repeated header, a total, and a row that has values only in ignored columns. */
function listDataRows(sheetRows: SheetRow[], header: Header<string>): SheetRow[] {
  const headerText = header.row.cells.join();
  const columns = [...header.columnsByField].flatMap(([field, columns]) => (field ? columns : []));
  return sheetRows.filter(({ rowNumber, cells, hasUnclosedQuote }) => {
    if (rowNumber <= header.row.rowNumber || cells.join() === headerText) return false;
    if (totalLabelPattern.test(cells.find(cell => cell.trim())?.trim() ?? '')) return false;
    const hasValue = columns.some(({ index }) =>
      createTextKey(normalizeCellText(cells[index] ?? '')),
    );
    return hasValue || hasUnclosedQuote;
  });
}

/** Whether the row's cells have shifted, as after a separator in an unquoted name. */
function isMalformed(row: SheetRow, headerWidth: number, minRowWidth: number): boolean {
  return (
    row.hasUnclosedQuote === true ||
    row.cells.length > Math.max(headerWidth, minRowWidth) ||
    row.cells.slice(headerWidth).some(cell => cell.trim() !== '')
  );
}

/** Finds the header in `sheetRows`, and returns the data rows below it. */
export function buildTable<Field extends string>(
  sheetRows: SheetRow[],
  format: TableFormat<Field>,
  language: Language,
): ImportTable<Field> {
  const header = findHeader(sheetRows, format.headersByField);
  const { rowNumber: headerRowNumber, cells: headerCells } = header.row;
  const dataRows = listDataRows(sheetRows, header);
  assertRowCount(dataRows.length);

  const errors = listHeaderErrors(header, format, language);
  if (errors.length === 0 && dataRows.length === 0) {
    errors.push({ rowNumber: headerRowNumber + 1, column: '', code: 'noRows' });
  }
  const minRowWidth = Math.min(...dataRows.map(row => row.cells.length));
  const rows = (errors.length > 0 ? [] : dataRows).flatMap(row => {
    if (!isMalformed(row, headerCells.length, minRowWidth)) {
      return new ImportRow<Field>(row, header, errors);
    }
    errors.push({ rowNumber: row.rowNumber, column: '', code: 'malformedRow' });
    return [];
  });
  return {
    rows,
    errors,
    hasColumn: field => header.columnsByField.has(field),
    ignoredColumns: (header.columnsByField.get(undefined) ?? []).map(column => column.header),
  };
}
