import type { SheetRow } from '../file/SheetRow';
import type { QuestionLog } from '../questions/QuestionLog';
import { formatCells, getCellExcerpt, listFilledCells } from './cellText';
import type { SelectedSheet } from './selectSheets';
import type { SheetLayout } from './TableFormat';

const totalPattern = /^(totaa?l|aantal)( aantal)?( leden| members)?:?( \d+)?( leden| members)?$/i;
const pageNumberPattern = /^(page|pagina|blz\.?) \d+( ?(of|van|\/) ?\d+)?$/i;
const footnotePattern = /^([*†©]|(exported|printed|generated|geëxporteerd|afgedrukt) )/i;
/** Unlike a name, a note has a digit, a colon, or more than six words. */
const notePattern = /[\d:]|( \S+){6}/;

function isKnownFooter(cells: string[]): boolean {
  const [firstCell = ''] = cells;
  return (
    totalPattern.test(firstCell) ||
    (cells.length === 1 && footnotePattern.test(firstCell)) ||
    cells.some(cell => pageNumberPattern.test(cell))
  );
}

/**
 * Separates totals, page numbers and footnotes from the data, and drops repeated headers and rows
 * without a value in `usedColumns`. A single cell below the last wider row is a footer when an empty
 * row precedes it and it matches `notePattern`. With one of those two it gets a `footerRow` question.
 */
export function splitFooterRows(
  sheet: SelectedSheet<string>,
  usedColumns: { index: number }[],
  questions: QuestionLog,
): Pick<SheetLayout, 'dataRows' | 'footerRows'> {
  const countValues = ({ cells }: SheetRow): number =>
    usedColumns.filter(({ index }) => /[\p{L}\d]/u.test(getCellExcerpt(cells[index]))).length;
  const headerText = sheet.header.row.cells.join();
  const rows = sheet.rows.filter(
    row =>
      row.cells.join() !== headerText &&
      (row.hasUnclosedQuote || usedColumns.length === 0 || countValues(row) > 0),
  );
  const footerRows = new Set(
    rows.filter(row => !row.hasUnclosedQuote && isKnownFooter(listFilledCells(row.cells))),
  );
  const otherRows = rows.filter(row => !footerRows.has(row));
  const lastWideIndex = otherRows.findLastIndex(
    row => row.hasUnclosedQuote || countValues(row) > 1,
  );
  const trailingRows =
    lastWideIndex < 0
      ? []
      : otherRows.slice(lastWideIndex + 1).filter(row => listFilledCells(row.cells).length === 1);
  const filledRowNumbers = new Set(sheet.rows.map(row => row.rowNumber));

  let isSeparated = false;
  for (const row of trailingRows) {
    const { rowNumber } = row;
    const text = formatCells(row.cells);
    const isNote = notePattern.test(text);
    isSeparated ||= !filledRowNumbers.has(rowNumber - 1);
    if (isSeparated && isNote) footerRows.add(row);
    if (isSeparated === isNote) continue;
    const option = questions.askQuestion(
      {
        type: 'footerRow',
        key: `${rowNumber} ${sheet.name ?? ''}`,
        subject: text,
        options: [{ kind: 'skip', isSuggested: isNote }, { kind: 'import' }],
      },
      { ...sheet.headerPosition, rowNumber },
    );
    if (option?.kind !== 'import') footerRows.add(row);
  }
  return {
    dataRows: rows.filter(row => !footerRows.has(row)),
    footerRows: rows.filter(row => footerRows.has(row)),
  };
}
