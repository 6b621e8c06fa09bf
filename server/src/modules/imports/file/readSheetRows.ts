import type { UploadedFile } from '../../../dependencies';
import { ApplicationError } from '../../../errors';
import { readCsvRows } from './readCsvRows';
import { readXlsxRows } from './readXlsxRows';
import type { SheetRow } from './SheetRow';

const zipSignature = 'PK\x03\x04';
const otherFormatPattern = /\.(xlsx?|ods|numbers|pdf|docx?|jpe?g|png|heic)$/i;

function createUnreadableError(cause: string): ApplicationError {
  return new ApplicationError('importFileUnreadable', `file is neither CSV nor xlsx: ${cause}`);
}

/** Returns the non-empty rows of a CSV or xlsx file, as text. */
export async function readSheetRows({ name, content }: UploadedFile): Promise<SheetRow[]> {
  const isZip = content.toString('latin1', 0, 4) === zipSignature;
  if (!isZip && otherFormatPattern.test(name)) throw createUnreadableError(`its name is "${name}"`);
  try {
    return isZip ? await readXlsxRows(content) : await readCsvRows(content);
  } catch (error) {
    throw error instanceof ApplicationError ? error : createUnreadableError(String(error));
  }
}
