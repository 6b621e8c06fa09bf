import { maxImportRowCount } from '@stickside/contract';

import { ApplicationError } from '../../../errors';

export function assertRowCount(rowCount: number): void {
  if (rowCount > maxImportRowCount) {
    throw new ApplicationError('importTooManyRows', `file exceeds ${maxImportRowCount} rows`, {
      limit: maxImportRowCount,
    });
  }
}
