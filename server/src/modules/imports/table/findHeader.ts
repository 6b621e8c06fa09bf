import { groupBy } from '@stickside/contract';

import { headerSearchRowCount, type SheetRow } from '../file/SheetRow';
import { cleanCellText, createSpellingLookup } from './cellText';

const maxColumnCount = 256;
const maxHeaderLength = 100;

/** Each field's headers: English, Dutch, then other spellings, in order of preference. */
export type HeadersByField<Field extends string> = Record<
  Field,
  readonly [english: string, dutch: string, ...string[]]
>;

interface Column {
  index: number;
  header: string;
}

export interface Header<Field extends string> {
  row: SheetRow;
  /** A field can have several columns, such as "Mobile" and "Phone". The preferred one is first. */
  columnsByField: Map<Field | undefined, Column[]>;
}

function readHeader<Field extends string>(
  row: SheetRow,
  headersByField: HeadersByField<Field>,
): Header<Field> {
  const listMeanings = createSpellingLookup(headersByField);
  const candidates = row.cells.slice(0, maxColumnCount).flatMap((cell, index) => {
    const header = cleanCellText(cell.slice(0, maxHeaderLength));
    return header ? { index, header, meanings: listMeanings(header) } : [];
  });
  // An abbreviation such as "G" (gespeeld, gelijk) takes its first meaning that is still free.
  const usedFields = new Set(
    candidates.flatMap(({ meanings }) => (meanings.length === 1 ? meanings[0]?.key : [])),
  );
  const columns = candidates.map(({ index, header, meanings }) => {
    const meaning = meanings.find(({ key }) => !usedFields.has(key)) ?? meanings[0];
    usedFields.add(meaning?.key);
    return { index, header, field: meaning?.key, preference: meaning?.spellingIndex ?? 0 };
  });
  columns.sort((first, second) => first.preference - second.preference);
  return { row, columnsByField: groupBy(columns, column => column.field) };
}

function countFields<Field extends string>({ columnsByField }: Header<Field>): number {
  return [...columnsByField.keys()].filter(Boolean).length;
}

/** Returns the leading row that names the most fields. Unknown columns have the field `undefined`. */
export function findHeader<Field extends string>(
  rows: SheetRow[],
  headersByField: HeadersByField<Field>,
): Header<Field> {
  const [header] = rows
    .slice(0, headerSearchRowCount)
    .map(row => readHeader(row, headersByField))
    .sort((first, second) => countFields(second) - countFields(first));
  return header ?? readHeader({ rowNumber: 1, cells: [] }, headersByField);
}
