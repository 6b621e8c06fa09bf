import type { Language } from '@stickside/contract';

interface HoursExportRow {
  date: string;
  memberName: string;
  memberNumber: string | null;
  title: string;
  hours: number;
  note: string | null;
}

/** Excel splits a CSV file on its locale's list separator and reads its locale's decimal mark. */
const formatsByLanguage = {
  nl: {
    delimiter: ';',
    decimalMark: ',',
    headers: ['Datum', 'Naam', 'Lidnummer', 'Contract', 'Uren', 'Notitie'],
  },
  en: {
    delimiter: ',',
    decimalMark: '.',
    headers: ['Date', 'Name', 'Member number', 'Contract', 'Hours', 'Note'],
  },
};

/** Without it, Excel reads UTF-8 as the system's code page. */
const byteOrderMark = '\uFEFF';

/** Papa Parse's default pattern misses a formula that spans lines. */
const formulaPattern = /^[=+\-@\t\r]/;

export async function formatHoursCsv(rows: HoursExportRow[], language: Language): Promise<string> {
  const { default: Papa } = await import('papaparse');
  const { delimiter, decimalMark, headers } = formatsByLanguage[language];
  const records = rows.map(row => [
    row.date,
    row.memberName,
    row.memberNumber,
    row.title,
    String(row.hours).replace('.', decimalMark),
    row.note,
  ]);
  const csv = Papa.unparse([headers, ...records], { delimiter, escapeFormulae: formulaPattern });
  return `${byteOrderMark}${csv}\r\n`;
}
