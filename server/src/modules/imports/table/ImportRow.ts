import type {
  ImportRowError,
  ImportRowErrorCode,
  ImportRowPosition,
  ImportSkippedRow,
} from '@stickside/contract';

import type { SheetRow } from '../file/SheetRow';
import type {
  QuestionDefinition,
  QuestionKey,
  QuestionLog,
  QuestionOption,
} from '../questions/QuestionLog';
import { formatCells, normalizeCellText } from './cellText';
import type { SheetLayout } from './TableFormat';

const maxCellLength = 500;
const maxReportedValueLength = 100;
/** Control characters, unpaired surrogates, and the Unicode replacement character. */
const invalidCharacterPattern = /[\p{Cc}\p{Cs}\ufffd]/u;

/** The result of a `CellParser` for invalid text. */
export class CellError {
  constructor(readonly code: ImportRowErrorCode) {}
}

/** Converts a cell that is not empty. `rawText` still has the cell's line breaks. */
export type CellParser<Value> = (text: string, rawText: string) => Value | CellError;

/** A data row whose cells are read by field. A row with errors becomes an `unreadableRow` question. */
export class ImportRow<Field extends string> {
  readonly rowNumber: number;
  /** Undefined in a CSV file. */
  readonly sheetName: string | undefined;
  readonly position: ImportRowPosition;
  readonly errors: ImportRowError[] = [];
  skipReason?: ImportSkippedRow['reason'];

  constructor(
    readonly sheetRow: SheetRow,
    private readonly sheet: SheetLayout,
    private readonly questions: QuestionLog,
  ) {
    this.rowNumber = sheetRow.rowNumber;
    this.sheetName = sheet.name;
    this.position = { ...sheet.headerPosition, rowNumber: sheetRow.rowNumber };
  }

  get hasErrors(): boolean {
    return this.errors.length > 0;
  }

  /** The row's first cells. */
  get text(): string {
    return formatCells(this.sheetRow.cells);
  }

  /** Returns the first non-empty cell among the columns of `field`. */
  private findCell(field: Field): { header: string; text: string; rawText: string } {
    const cells = (this.sheet.columnsByField.get(field) ?? []).map(({ index, header }) => {
      const rawText = this.sheetRow.cells[index] ?? '';
      return {
        header,
        rawText,
        text: normalizeCellText(rawText.trim().slice(0, maxCellLength + 1)),
      };
    });
    return cells.find(cell => cell.text) ?? cells[0] ?? { header: '', text: '', rawText: '' };
  }

  /** Whether the row's sheet has a column for `field`. */
  hasColumn(field: Field): boolean {
    return this.sheet.columnsByField.has(field);
  }

  /** Returns the cell's text without validating it. */
  getText(field: Field): string {
    return this.findCell(field).text;
  }

  hasValue(field: Field): boolean {
    return this.getText(field) !== '';
  }

  addError(field: Field, code: ImportRowErrorCode): void {
    const { header, text } = this.findCell(field);
    this.addTextError(text, code, header);
  }

  /** Without `column` the error concerns the whole row. */
  addTextError(text: string, code: ImportRowErrorCode, column = ''): void {
    const value = text.slice(0, maxReportedValueLength) || undefined;
    this.errors.push({ ...this.position, column, code, value });
  }

  /** Lists the row among the preview's `skippedRows`. The planner must omit it from its plan. */
  markSkipped(reason: ImportSkippedRow['reason']): void {
    this.skipReason = reason;
  }

  /** Returns the selected one of `options`, or `undefined` while the question is unanswered. */
  askQuestion<const Option extends QuestionOption>({
    field,
    ...definition
  }: QuestionDefinition<Option> & { field?: Field }): Option | undefined {
    const columnHeader = field && this.findCell(field).header;
    return this.questions.askQuestion({ ...definition, columnHeader }, this.position);
  }

  /** Returns the one of `options` that was selected by hand or is remembered, without asking. */
  findAnswer<const Option extends QuestionOption>(
    questionKey: QuestionKey,
    options: readonly Option[],
  ): Option | undefined {
    // `hasAnswer` avoids a search of `options` for every row of a file.
    return this.questions.hasAnswer(questionKey)
      ? this.questions.findAnswer(questionKey, options)
      : undefined;
  }

  /** Returns `undefined` for an empty cell, and for an invalid one after adding its error. */
  read<Value>(field: Field, parse: CellParser<Value>): Value | undefined {
    const { text, rawText } = this.findCell(field);
    if (!text) return undefined;
    const value = findTextError(text, rawText) ?? parse(text, rawText);
    if (!(value instanceof CellError)) return value;
    this.addError(field, value.code);
    return undefined;
  }

  readRequired<Value>(field: Field, parse: CellParser<Value>): Value | undefined {
    if (!this.hasValue(field)) this.addError(field, 'required');
    return this.read(field, parse);
  }
}

function findTextError(text: string, rawText: string): CellError | undefined {
  if (rawText.trim().length > maxCellLength) return new CellError('tooLong');
  return invalidCharacterPattern.test(text) ? new CellError('invalidCharacters') : undefined;
}
