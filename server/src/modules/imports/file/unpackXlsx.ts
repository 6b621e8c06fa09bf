import { Unzip, UnzipInflate, zipSync } from 'fflate';

import { ApplicationError } from '../../../errors';
import { assertRowCount } from './SheetRow';

const maxUnpackedMegabytes = 50;
/** Deflate expands at most 1,032 times, so one step yields at most about 4 MB. */
const packedBytesPerStep = 4096;
/** The reader allocates every cell up to the last filled row and column. */
const bytesPerCell = 8;
const maxSpreadsheetRowNumber = 1_048_576;

const rowOrCellTagPattern = /<(?:\w{1,20}:)?(row|c)(\s[^<]*)/g;
const referencePattern = /\sr\s*=\s*["']([A-Za-z]*)([^"']*)/;

function assertUnpackedSize(byteCount: number): void {
  if (byteCount > maxUnpackedMegabytes * 1024 * 1024) {
    throw new ApplicationError(
      'importUnpackedTooLarge',
      `file unpacks to more than ${maxUnpackedMegabytes} MB`,
      { limit: maxUnpackedMegabytes },
    );
  }
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be false. */
function unpackEntries(content: Buffer): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let byteCount = 0;
  const archive = new Unzip(entry => {
    assertUnpackedSize(entry.originalSize ?? 0);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries.set(entry.name, Buffer.concat(chunks.splice(0)));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += packedBytesPerStep) {
    const end = offset + packedBytesPerStep;
    archive.push(content.subarray(offset, end), end >= content.length);
    assertUnpackedSize(byteCount);
  }
  return entries;
}

function parseColumnNumber(letters: string): number {
  return Buffer.from(letters).reduce(
    (number, characterCode) => number * 26 + characterCode - 64,
    0,
  );
}

function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, tagName, attributes = ''] of xml.matchAll(rowOrCellTagPattern)) {
    const [, letters = '', digits = ''] = referencePattern.exec(attributes) ?? [];
    const rowNumber = Number(digits) || 0;
    if (rowNumber > maxSpreadsheetRowNumber) assertRowCount(rowNumber);
    const isFilledCell = tagName === 'c' && !attributes.trimEnd().endsWith('/>');
    if (isFilledCell) {
      rowCount = Math.max(rowCount, rowNumber);
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

/**
 * Returns the workbook as an archive without compression, so that its reader inflates nothing.
 * Throws `importUnpackedTooLarge` when its entries or cell grids exceed `maxUnpackedMegabytes`.
 */
export function unpackXlsx(content: Buffer): Buffer {
  const entries = unpackEntries(content);
  if (!entries.has('[Content_Types].xml')) throw new Error('[Content_Types].xml is missing');
  let cellCount = 0;
  for (const [name, bytes] of entries) {
    if (name.endsWith('.xml')) cellCount += countGridCells(bytes.toString('latin1'));
  }
  assertUnpackedSize(cellCount * bytesPerCell);
  const archive = zipSync(Object.fromEntries(entries), { level: 0 });
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}
