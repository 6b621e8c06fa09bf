import { maxImportRowCount } from '@stickside/contract';

import { ApplicationError } from '../../../errors';

/** The header is among this many leading non-empty rows. */
export const headerSearchRowCount = 30;
export const maxColumnCount = 256;

/** A row that is not empty. */
export interface SheetRow {
  /** The number that a spreadsheet shows, so empty rows count. */
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote?: boolean;
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string;
  isHidden: boolean;
  rows: SheetRow[];
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > maxImportRowCount) {
    throw new ApplicationError(
      'importTooManyRows',
      `rowCount=${rowCount} exceeds ${maxImportRowCount}`,
      {
        limit: maxImportRowCount,
      },
    );
  }
}
