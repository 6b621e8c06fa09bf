import type { UploadedFile } from '../../../dependencies';
import { ApplicationError } from '../../../errors';
import { readCsvRows } from './readCsvRows';
import { readXlsxSheets } from './readXlsxSheets';
import type { Sheet } from './SheetRow';

const zipSignature = 'PK\x03\x04';
const otherFormatPattern = /\.(xlsx?|ods|numbers|pdf|docx?|jpe?g|png|heic)$/i;

function createUnreadableError(cause: string): ApplicationError {
  return new ApplicationError('importFileUnreadable', `file is neither CSV nor xlsx: ${cause}`);
}

/** Returns the sheets of a CSV or xlsx file, with their non-empty rows as text. */
export async function readSheets({ name, content }: UploadedFile): Promise<Sheet[]> {
  const isZip = content.toString('latin1', 0, 4) === zipSignature;
  if (!isZip && otherFormatPattern.test(name)) throw createUnreadableError(`its name is "${name}"`);
  try {
    return isZip
      ? await readXlsxSheets(content)
      : [{ isHidden: false, rows: await readCsvRows(content) }];
  } catch (error) {
    throw error instanceof ApplicationError ? error : createUnreadableError(String(error));
  }
}
