import type { CellObject, Range, WorkSheet } from '@e965/xlsx';

import { maxColumnCount, type Sheet, type SheetRow } from './SheetRow';
import { unpackXlsx } from './unpackXlsx';

const minuteMs = 60_000;
/** A cell with only a time holds it on the first day of the workbook's epoch, 1900 or 1904. */
const lastEpochYear = 1904;
const maxSheetNameLength = 100;

/** A date cell has no time zone: its UTC fields are what the user typed. */
function formatCell(cell: CellObject | undefined): string {
  if (!cell || cell.t === 'e') return '';
  if (!(cell.v instanceof Date)) return String(cell.v ?? '');
  // Spreadsheets store a fraction of a day, so 10:15 can arrive as 10:14:59.999.
  const date = new Date(Math.round(cell.v.getTime() / minuteMs) * minuteMs);
  if (Number.isNaN(date.getTime())) return String(date);
  const [day = '', time = ''] = date.toISOString().split('T');
  return date.getUTCFullYear() <= lastEpochYear ? time.slice(0, 5) : `${day} ${time.slice(0, 5)}`;
}

/** Copies the value of each merged range to all of its rows, in the range's first column. */
function fillMergedCells(rows: SheetRow[], merges: Range[]): void {
  const indexesByRowNumber = new Map(rows.map((row, index) => [row.rowNumber, index]));
  for (const { s: start, e: end } of merges) {
    const index = indexesByRowNumber.get(start.r + 1) ?? rows.length;
    const value = rows[index]?.cells[start.c];
    if (!value) continue;
    for (const row of rows.slice(index, index + end.r - start.r + 1)) {
      if (row.rowNumber <= end.r + 1) row.cells[start.c] = value;
    }
  }
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  // `flatMap` skips the holes that the grid has for empty rows.
  const grid = worksheet['!data'] ?? [];
  const rows = grid.flatMap((gridCells, index) => {
    const cells = Array.from(gridCells.slice(0, maxColumnCount), formatCell);
    return cells.some(cell => cell.trim()) ? { rowNumber: index + 1, cells } : [];
  });
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  for (const { cells } of rows) cells.push(...Array<string>(columnCount - cells.length).fill(''));
  fillMergedCells(rows, worksheet['!merges'] ?? []);
  return rows;
}

/** Returns the sheets that have rows, which excludes chart sheets. */
export async function readXlsxSheets(content: Buffer): Promise<Sheet[]> {
  const archive = unpackXlsx(content);
  const { read } = await import('@e965/xlsx');
  const workbook = read(archive, {
    dense: true,
    cellDates: true,
    cellFormula: false,
    cellHTML: false,
    cellText: false,
  });
  return workbook.SheetNames.flatMap((name, index) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new Error(`sheet "${name}" is corrupt`);
    const rows = readRows(worksheet);
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    return rows.length > 0 ? { name: name.slice(0, maxSheetNameLength), isHidden, rows } : [];
  });
}
