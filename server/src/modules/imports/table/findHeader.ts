import { groupBy } from '@stickside/contract';

import { headerSearchRowCount, type SheetRow } from '../file/SheetRow';
import { normalizeCellText, createAliasLookup } from './cellText';

const maxColumnCount = 256;
const maxHeaderLength = 100;

/** Each field's headers: English, Dutch, then other aliases, in order of preference. */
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
  const listCandidateColumns = createAliasLookup(headersByField);
  const headerCells = row.cells.slice(0, maxColumnCount).flatMap((cell, index) => {
    const header = normalizeCellText(cell.slice(0, maxHeaderLength));
    return header ? { index, header, candidates: listCandidateColumns(header) } : [];
  });
  // An abbreviation such as "G" (gespeeld, gelijk) gets its first candidate that is not in `usedFields`.
  const usedFields = new Set(
    headerCells.flatMap(({ candidates }) => (candidates.length === 1 ? candidates[0]?.key : [])),
  );
  const columns = headerCells.map(({ index, header, candidates }) => {
    const candidate = candidates.find(({ key }) => !usedFields.has(key)) ?? candidates[0];
    usedFields.add(candidate?.key);
    return { index, header, field: candidate?.key, preference: candidate?.aliasIndex ?? 0 };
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
