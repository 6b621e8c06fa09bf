import { decodeText } from '../../../decodeText';
import { assertRowCount, headerSearchRowCount, type SheetRow } from './SheetRow';

function countLineBreaks(text: string): number {
  return text.length - text.replaceAll('\n', '').length;
}

export async function readCsvRows(content: Buffer): Promise<SheetRow[]> {
  const { default: Papa } = await import('papaparse');
  const text = (await decodeText(content)).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimitersToGuess: [';', '\t', ',', '|'],
    skipEmptyLines: 'greedy',
    step({ data: cells, errors, meta }) {
      // Papa skips empty rows without counting them. They are the line breaks outside the cells.
      const skippedRowCount =
        countLineBreaks(text.slice(offset, meta.cursor - 1)) - countLineBreaks(cells.join(''));
      rowNumber += 1 + Math.max(skippedRowCount, 0);
      offset = meta.cursor;
      const hasUnclosedQuote = errors.some(error => error.type === 'Quotes');
      rows.push({ rowNumber, cells, hasUnclosedQuote });
      assertRowCount(rows.length - headerSearchRowCount);
    },
  });
  return rows;
}
