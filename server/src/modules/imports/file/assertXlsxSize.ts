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
async function unpackEntries(content: Buffer): Promise<Buffer> {
  const { Unzip, UnzipInflate } = await import('fflate');
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const archive = new Unzip(entry => {
    assertUnpackedSize(entry.originalSize ?? 0);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      if (entry.name.endsWith('.xml')) chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += packedBytesPerStep) {
    const end = offset + packedBytesPerStep;
    archive.push(content.subarray(offset, end), end >= content.length);
    assertUnpackedSize(byteCount);
  }
  return Buffer.concat(chunks);
}

function parseColumnNumber(letters: string): number {
  return Buffer.from(letters).reduce(
    (number, characterCode) => number * 26 + characterCode - 64,
    0,
  );
}

/** Throws `importUnpackedTooLarge` when the XML or the cell grid exceeds `maxUnpackedMegabytes`. */
export async function assertXlsxSize(content: Buffer): Promise<void> {
  const xml = (await unpackEntries(content)).toString('latin1');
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
  assertUnpackedSize(rowCount * columnCount * bytesPerCell);
}
