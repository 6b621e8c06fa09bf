import type { UploadedFile } from '../../../http/context';
import { createUnreadableError } from './fileErrors';
import { readCsvRows } from './readCsvRows';
import { readXlsxRows } from './readXlsxRows';
import type { SheetRow } from './SheetRow';

const zipSignature = 'PK\x03\x04';
const otherFormatPattern = /\.(xls|ods|numbers|pdf|docx?|jpe?g|png|heic)$/i;

/** Returns the non-empty rows of a CSV or xlsx file, as text. */
export async function readSheetRows({ name, content }: UploadedFile): Promise<SheetRow[]> {
  if (content.toString('latin1', 0, 4) === zipSignature) return readXlsxRows(content);
  if (otherFormatPattern.test(name)) throw createUnreadableError(`its name is "${name}"`);
  return readCsvRows(content);
}
