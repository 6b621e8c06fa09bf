import type { ImportField, ImportRowPosition, ImportSheet } from '@stickside/contract';

import type { Sheet } from '../file/SheetRow';
import { createQuestionId, type QuestionLog } from '../questions/QuestionLog';
import { formatCells } from './cellText';
import {
  countFields,
  createHeaderReader,
  findHeader,
  type Header,
  type HeaderReader,
} from './findHeader';
import { hasRequiredFields, type TableFormat } from './TableFormat';

/** The rows below the likely header that a `headerRow` question also offers. */
const extraHeaderOptionCount = 2;

interface SheetWithHeader<Field> extends Sheet {
  header: Header<Field>;
}

/** `rows` are those below the header. */
export interface SelectedSheet<Field> extends SheetWithHeader<Field> {
  headerPosition: ImportRowPosition;
}

/** Asks which row is the header of a sheet in which none is recognised. */
function askHeaderRow<Field>(
  { name = '', rows, header }: SheetWithHeader<Field>,
  sheetName: string | undefined,
  readHeader: HeaderReader<Field>,
  questions: QuestionLog,
): Header<Field> {
  const rowOptions = rows
    .slice(0, rows.indexOf(header.row) + 1 + extraHeaderOptionCount)
    .map(row => ({
      kind: 'row' as const,
      id: String(row.rowNumber),
      label: formatCells(row.cells),
      // An address or a long number indicates a data row.
      isSuggested: row === header.row && !/@|\d\d/.test(formatCells(row.cells)),
      row,
    }));
  const emptyRow = { rowNumber: 0, cells: header.row.cells.map(() => '') };
  const option = questions.askQuestion(
    {
      type: 'headerRow',
      key: name,
      subject: name,
      options: [...rowOptions, { kind: 'none', row: emptyRow }],
    },
    { rowNumber: header.row.rowNumber, sheetName },
  );
  return option ? readHeader(option.row) : header;
}

/** Returns the sheet that needs no question: the only visible one, or the only one of those with known headers. */
function findDefaultSheet<Field extends ImportField>(
  sheets: SheetWithHeader<Field>[],
  format: TableFormat<Field>,
): SheetWithHeader<Field> | undefined {
  const visibleSheets = sheets.filter(sheet => !sheet.isHidden);
  if (visibleSheets.length === 1) return visibleSheets[0];
  const [sheet, otherSheet] = visibleSheets.filter(({ header }) => countFields(header) > 0);
  const isComplete = sheet && hasRequiredFields(format, sheet.header.columns);
  return isComplete && !otherSheet ? sheet : undefined;
}

/** Returns the sheets to import with their headers, and the preview's list of all sheets. */
export function selectSheets<Field extends ImportField>(
  fileSheets: Sheet[],
  format: TableFormat<Field>,
  questions: QuestionLog,
): { selectedSheets: SelectedSheet<Field>[]; sheetSummaries: ImportSheet[] } {
  const readHeader = createHeaderReader(format, questions.sources.remembered);
  const sheets = fileSheets.map(sheet => ({
    ...sheet,
    header: findHeader(sheet.rows, format, readHeader),
  }));
  const defaultSheet = findDefaultSheet(sheets, format);

  const summaries = sheets.map((sheet): ImportSheet => {
    const { name = '', isHidden, rows, header } = sheet;
    const questionKey = { type: 'sheet', key: name } as const;
    const summary = {
      questionId: createQuestionId(questionKey),
      name,
      rowCount: rows.length,
      isHidden,
      isUsed: sheet === defaultSheet,
    };
    const isComplete = hasRequiredFields(format, header.columns);
    const options = [{ kind: 'import', isSuggested: isComplete }, { kind: 'skip' }] as const;
    const option =
      defaultSheet || isHidden
        ? questions.findAnswer(questionKey, options)
        : questions.askQuestion(
            { ...questionKey, subject: name, sheet: summary, options },
            { rowNumber: header.row.rowNumber, sheetName: name },
          );
    if (option) summary.isUsed = option.kind === 'import';
    return summary;
  });

  const usedSheets = sheets.filter((_sheet, index) => summaries[index]?.isUsed);
  const selectedSheets = usedSheets.map(sheet => {
    const sheetName = usedSheets.length > 1 ? sheet.name : undefined;
    const isRecognised = countFields(sheet.header) > 0 || sheet.rows.length === 0;
    const header = isRecognised
      ? sheet.header
      : askHeaderRow(sheet, sheetName, readHeader, questions);
    const { rowNumber } = header.row;
    const rows = sheet.rows.filter(row => row.rowNumber > rowNumber);
    return { ...sheet, header, rows, headerPosition: { rowNumber: rowNumber || 1, sheetName } };
  });
  return { selectedSheets, sheetSummaries: summaries.filter(summary => summary.name) };
}
