import type { ImportAnswers, ImportField } from '@stickside/contract';

import { headerSearchRowCount, maxColumnCount, type SheetRow } from '../file/SheetRow';
import { createQuestionId } from '../questions/QuestionLog';
import { createAliasLookup, createCellKey, getCellExcerpt, listFilledCells } from './cellText';
import { hasRequiredFields, listFields, type TableFormat } from './TableFormat';

export interface HeaderColumn<Field> {
  index: number;
  header: string;
  /** The key of the column's question: its header and occurrence, or its index without a header. */
  key: string;
  /** The field that a remembered answer or an alias gives. */
  field?: Field;
  isRemembered: boolean;
  /** Whether an earlier column has the same header and field. */
  isDuplicate: boolean;
  /** The lowest value is read first among the columns of one field. */
  preference: number;
}

export interface Header<Field> {
  row: SheetRow;
  columns: HeaderColumn<Field>[];
}

export type HeaderReader<Field> = (row: SheetRow) => Header<Field>;

export function createHeaderReader<Field extends ImportField>(
  format: TableFormat<Field>,
  rememberedAnswers: ImportAnswers,
): HeaderReader<Field> {
  const listCandidates = createAliasLookup(format.headersByField);
  const fields = listFields(format);
  return row => {
    const headerCells = row.cells.slice(0, maxColumnCount).map(cell => {
      const header = getCellExcerpt(cell);
      const candidates = header ? listCandidates(header) : [];
      return { header, textKey: createCellKey(header), candidates };
    });
    // An abbreviation such as "G" (gespeeld, gelijk) gets its first candidate that is not in `usedFields`.
    const usedFields = new Set(
      headerCells.flatMap(({ candidates }) => (candidates.length === 1 ? candidates[0]?.key : [])),
    );
    const columns: HeaderColumn<Field>[] = [];
    for (const [index, { header, textKey, candidates }] of headerCells.entries()) {
      const candidate = candidates.find(({ key }) => !usedFields.has(key)) ?? candidates[0];
      usedFields.add(candidate?.key);
      const sameHeaderColumns = columns.filter(
        column => headerCells[column.index]?.textKey === textKey,
      );
      const key = header ? `${textKey} ${sameHeaderColumns.length}` : String(index);
      const answer = rememberedAnswers[createQuestionId({ type: 'column', key })];
      const field = answer ? fields.find(field => field === answer) : candidate?.key;
      columns.push({
        index,
        header,
        key,
        field,
        isRemembered: answer !== undefined,
        isDuplicate:
          field !== undefined && sameHeaderColumns.some(column => column.field === field),
        preference: candidate?.aliasIndex ?? maxColumnCount,
      });
    }
    return { row, columns };
  };
}

export function countFields<Field>({ columns }: Header<Field>): number {
  return new Set(columns.flatMap(column => column.field ?? [])).size;
}

/**
 * Returns the leading row that names the most fields. One field can be a data cell that equals an
 * alias, so unless it suffices for the format, the first row that is wider than a title is returned.
 */
export function findHeader<Field extends ImportField>(
  rows: SheetRow[],
  format: TableFormat<Field>,
  readHeader: HeaderReader<Field>,
): Header<Field> {
  const headers = rows.slice(0, headerSearchRowCount).map(readHeader);
  const [best] = headers.toSorted((first, second) => countFields(second) - countFields(first));
  if (!best) return readHeader({ rowNumber: 1, cells: [] });
  if (countFields(best) > 1 || hasRequiredFields(format, best.columns)) return best;
  const widths = headers.map(({ row }) => listFilledCells(row.cells).length);
  return headers[widths.findIndex(width => width > Math.max(...widths) / 2)] ?? best;
}
