import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

interface ImportFile {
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
