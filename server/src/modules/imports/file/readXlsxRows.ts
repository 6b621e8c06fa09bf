import type { Row } from 'read-excel-file/node';

import { assertXlsxSize } from './assertXlsxSize';
import type { SheetRow } from './SheetRow';

const minuteMs = 60_000;
/** A cell with only a time holds it on the first day of the workbook's epoch, 1900 or 1904. */
const lastEpochYear = 1904;

/** A date cell has no time zone: its UTC fields are what the user typed. */
function formatCell(cell: Row[number]): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // Spreadsheets store a fraction of a day, so 10:15 can arrive as 10:14:59.999.
  const isoText = new Date(Math.round(cell.getTime() / minuteMs) * minuteMs).toISOString();
  const time = isoText.slice(11, 16);
  return cell.getUTCFullYear() <= lastEpochYear ? time : `${isoText.slice(0, 10)} ${time}`;
}

/** Reads the first sheet. */
export async function readXlsxRows(content: Buffer): Promise<SheetRow[]> {
  await assertXlsxSize(content);
  const { readSheet } = await import('read-excel-file/node');
  const rows = await readSheet(content);
  return rows.flatMap((cells, index) =>
    cells.some(cell => cell !== null) ? { rowNumber: index + 1, cells: cells.map(formatCell) } : [],
  );
}
