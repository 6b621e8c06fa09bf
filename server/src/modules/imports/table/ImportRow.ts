import type { ImportRowError, ImportRowErrorCode } from '@stickside/contract';

import type { SheetRow } from '../file/SheetRow';
import { normalizeCellText } from './cellText';
import type { Header } from './findHeader';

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

/** A data row whose cells are read by field. It adds its errors to the file's list. */
export class ImportRow<Field extends string> {
  readonly rowNumber: number;
  hasErrors = false;

  constructor(
    private readonly sheetRow: SheetRow,
    private readonly header: Header<string>,
    private readonly errors: ImportRowError[],
  ) {
    this.rowNumber = sheetRow.rowNumber;
  }

  /** Returns the first non-empty cell among the columns of `field`. */
  private findCell(field: Field): { header: string; text: string; rawText: string } {
    const cells = (this.header.columnsByField.get(field) ?? []).map(({ index, header }) => {
      const rawText = this.sheetRow.cells[index] ?? '';
      return {
        header,
        rawText,
        text: normalizeCellText(rawText.trim().slice(0, maxCellLength + 1)),
      };
    });
    return cells.find(cell => cell.text) ?? cells[0] ?? { header: '', text: '', rawText: '' };
  }

  hasValue(field: Field): boolean {
    return this.findCell(field).text !== '';
  }

  addError(field: Field, code: ImportRowErrorCode): void {
    const { header, text } = this.findCell(field);
    this.addTextError(text, code, header);
  }

  /** Without `column` the error concerns the whole row. */
  addTextError(text: string, code: ImportRowErrorCode, column = ''): void {
    const value = text.slice(0, maxReportedValueLength) || undefined;
    this.errors.push({ rowNumber: this.rowNumber, column, code, value });
    this.hasErrors = true;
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
