import type { ImportColumn, ImportField } from '@stickside/contract';

import type { SheetRow } from '../file/SheetRow';
import { createQuestionId, type QuestionLog, type QuestionOption } from '../questions/QuestionLog';
import { getCellExcerpt, listFilledCells } from './cellText';
import type { HeaderColumn } from './findHeader';
import {
  listAlternativeFields,
  listCandidateFields,
  type CandidateField,
} from './listCandidateFields';
import type { SelectedSheet } from './selectSheets';
import { hasRequiredFields, listFields, type TableFormat } from './TableFormat';

const testedValueCount = 30;
const sampleValueCount = 3;

export type AssignedColumn<Field extends ImportField> = HeaderColumn<Field> & ImportColumn;

interface FieldOption<Field> extends QuestionOption {
  field?: Field;
}

/** Returns "A" for 0 and "AA" for 26. */
function formatColumnLetter(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetter(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function listFirstValues(rows: SheetRow[], columnIndex: number): string[] {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const value = getCellExcerpt(cells[columnIndex]);
    if (value) values.add(value);
    if (values.size === testedValueCount) break;
  }
  return [...values];
}

/** Lists `candidates` before the other fields. */
function listOptions<Field extends ImportField>(
  format: TableFormat<Field>,
  candidates: CandidateField<Field>[],
  suggestedField: Field | undefined,
): FieldOption<Field>[] {
  const fields = new Set([...candidates.map(({ field }) => field), ...listFields(format)]);
  return [
    ...[...fields].map(field => ({
      kind: 'field' as const,
      id: field,
      field,
      isSuggested: field === suggestedField,
    })),
    { kind: 'ignore' },
  ];
}

/**
 * Returns the sheet's columns with the fields that the answers give them. An unknown column gets a
 * question when it fits a field without a column, or when a required field has none. The request's
 * answers do not affect which columns those are, so no question disappears unanswered.
 */
export function assignColumns<Field extends ImportField>(
  { header, headerPosition, rows }: SelectedSheet<Field>,
  format: TableFormat<Field>,
  questions: QuestionLog,
): AssignedColumn<Field>[] {
  const hasColumn = (field: Field): boolean =>
    header.columns.some(column => column.field === field);
  const isIncomplete = !hasRequiredFields(format, header.columns);
  const columns = header.columns.flatMap(headerColumn => {
    const column = { ...headerColumn };
    const values = listFirstValues(rows, column.index);
    if (!column.header && column.index === 0 && format.findUnnamedField) {
      // A footnote fills only the first cell of its row.
      const wideRows = rows.filter(row => listFilledCells(row.cells).length > 1);
      column.field ??= format.findUnnamedField(listFirstValues(wideRows, 0), hasColumn);
    }
    if (!column.header && values.length === 0) return [];
    const isUnknown = !column.field && !column.isRemembered && values.length > 0;
    const candidates = isUnknown
      ? listCandidateFields({ ...column, values }, format, hasColumn)
      : [];
    if (isIncomplete && !column.isRemembered)
      candidates.push(...listAlternativeFields({ ...column, values }, format, hasColumn));
    const needsAnswer =
      candidates.length > 0 ||
      (isUnknown && isIncomplete) ||
      (column.isDuplicate && !column.isRemembered);
    return {
      column,
      values,
      candidates,
      needsAnswer,
      likelyField: candidates.find(candidate => candidate.isLikely)?.field,
    };
  });

  return columns.map(({ column, values, candidates, needsAnswer, likelyField }) => {
    const questionKey = { type: 'column', key: column.key } as const;
    const assignedColumn = {
      ...column,
      questionId: createQuestionId(questionKey),
      letter: formatColumnLetter(column.index),
      sampleValues: values.slice(0, sampleValueCount),
    };
    const isOnlyLikelyColumn =
      columns.filter(other => other.likelyField === likelyField).length === 1;
    const options = listOptions(format, candidates, isOnlyLikelyColumn ? likelyField : undefined);
    const definition = {
      ...questionKey,
      options,
      subject: column.header,
      column: assignedColumn,
      columnHeader: column.header,
      errorCode: column.isDuplicate ? ('duplicateColumn' as const) : undefined,
    };
    const option = needsAnswer
      ? questions.askQuestion(definition, headerPosition)
      : questions.findAnswer(questionKey, options);
    if (option) assignedColumn.field = option.field;
    // Without a header, the same index can be another column in the next file.
    if (!column.header) questions.answersToRemember.delete(assignedColumn.questionId);
    return assignedColumn;
  });
}
