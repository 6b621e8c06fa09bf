import { maxImportRowCount } from '@stickside/contract';

import { HttpError } from '../../../http/HttpError';

export function assertRowCount(rowCount: number): void {
  if (rowCount > maxImportRowCount) {
    throw new HttpError('importTooManyRows', `file exceeds ${maxImportRowCount} rows`, {
      limit: maxImportRowCount,
    });
  }
}
