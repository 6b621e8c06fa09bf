import {
  groupBy,
  type ImportColumn,
  type ImportField,
  type ImportRowError,
  type ImportSheet,
  type Language,
} from '@stickside/contract';

import { assertRowCount, type Sheet } from '../file/SheetRow';
import { QuestionLog, type AnswerSources } from '../questions/QuestionLog';
import { assignColumns } from './assignColumns';
import { selectSheets } from './selectSheets';
import { splitFooterRows } from './splitFooterRows';
import { listFields, listMissingFields, type SheetLayout, type TableFormat } from './TableFormat';

/** What the sheets, columns and rows of a file are. It does not depend on the club's rows. */
export interface FileLayout {
  sheets: SheetLayout[];
  rowCount: number;
  sheetSummaries: ImportSheet[];
  columns: ImportColumn[];
  assignableFields: ImportField[];
  missingFields: ImportField[];
  /** With any of these, no row is read. */
  errors: ImportRowError[];
  questions: QuestionLog;
}

export function readLayout<Field extends ImportField>(
  fileSheets: Sheet[],
  format: TableFormat<Field>,
  answers: AnswerSources,
  language: Language,
): FileLayout {
  const questions = new QuestionLog(answers);
  const { selectedSheets, sheetSummaries } = selectSheets(fileSheets, format, questions);
  const columnsById = new Map<string, ImportColumn>();
  const missingFields = new Set<Field>();
  const errors: ImportRowError[] = [];

  const sheets = selectedSheets.map((sheet): SheetLayout => {
    const { name, header, headerPosition } = sheet;
    const columns = assignColumns(sheet, format, questions);
    for (const column of columns) {
      if (!columnsById.has(column.questionId)) columnsById.set(column.questionId, column);
    }
    for (const field of listMissingFields(format, columns)) {
      const column = format.headersByField[field][language === 'en' ? 0 : 1];
      missingFields.add(field);
      errors.push({ ...headerPosition, column, code: 'missingColumn' });
    }
    const usedColumns = columns
      .filter(column => column.field)
      .sort((first, second) => first.preference - second.preference);
    return {
      name,
      headerPosition,
      headerWidth: header.row.cells.length,
      columnsByField: groupBy(usedColumns, column => column.field),
      ...splitFooterRows(sheet, usedColumns, questions),
    };
  });

  const rowCount = sheets.reduce((count, sheet) => count + sheet.dataRows.length, 0);
  assertRowCount(rowCount);
  const isAnswered = [...questions.questionsById.values()].every(question => question.answer);
  if (rowCount === 0 && errors.length === 0 && isAnswered) {
    errors.push({
      rowNumber: (sheets[0]?.headerPosition.rowNumber ?? 0) + 1,
      column: '',
      code: 'noRows',
    });
  }
  return {
    sheets,
    rowCount,
    sheetSummaries,
    errors,
    questions,
    columns: [...columnsById.values()],
    assignableFields: listFields(format),
    missingFields: [...missingFields],
  };
}
