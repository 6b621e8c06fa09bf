import type { Language } from '@stickside/contract';

export interface CsvFile {
  /** ASCII without quotes, because it goes into a header. */
  fileName: string;
  content: string;
}

type CsvCell = string | number | null | undefined;

/** Excel splits a CSV file on its locale's list separator and reads its locale's decimal mark. */
const formatsByLanguage = {
  nl: { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
};

/** Without it, Excel reads UTF-8 as the system's code page. */
const byteOrderMark = '\uFEFF';

/** Papa Parse's default pattern misses a formula that spans lines. */
const formulaPattern = /^[=+\-@\t\r]/;

/** Formats `rows` for a spreadsheet in `language`. No cell becomes a formula. */
export async function formatCsv(rows: CsvCell[][], language: Language): Promise<string> {
  const { default: Papa } = await import('papaparse');
  const { delimiter, decimalMark } = formatsByLanguage[language];
  const records = rows.map(row =>
    row.map(cell => (typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell)),
  );
  const csv = Papa.unparse(records, { delimiter, escapeFormulae: formulaPattern });
  return `${byteOrderMark}${csv}\r\n`;
}
