import { utils, write } from '@e965/xlsx';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

export interface ImportFile {
  name: string;
  content: Buffer;
}

export function buildCsvFile(...lines: string[]): ImportFile {
  return { name: 'import.csv', content: Buffer.from(lines.join('\n')) };
}

export async function buildXlsxFile(...rows: SheetData): Promise<ImportFile> {
  const content = await writeXlsxFile(rows, { dateFormat: 'dd/mm/yyyy hh:mm' }).toBuffer();
  return { name: 'import.xlsx', content };
}

interface SheetDefinition {
  rows: string[][];
  isHidden?: boolean;
  /** Ranges such as "A2:A4". */
  merges?: string[];
}

export function buildWorkbookFile(sheetsByName: Record<string, SheetDefinition>): ImportFile {
  const workbook = utils.book_new();
  for (const [name, { rows, isHidden, merges = [] }] of Object.entries(sheetsByName)) {
    const sheet = utils.aoa_to_sheet(rows);
    sheet['!merges'] = merges.map(range => utils.decode_range(range));
    utils.book_append_sheet(workbook, sheet, name);
    if (isHidden) utils.book_set_sheet_visibility(workbook, name, 1);
  }
  return { name: 'import.xlsx', content: write(workbook, { type: 'buffer' }) as Buffer };
}
