import { maxImportRowCount } from '@stickside/contract';

import { HttpError } from '../../../http/HttpError';

export function createUnreadableError(cause: string): HttpError {
  return new HttpError('importFileUnreadable', `file is neither CSV nor xlsx: ${cause}`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > maxImportRowCount) {
    throw new HttpError('importTooManyRows', `file exceeds ${maxImportRowCount} rows`, {
      limit: maxImportRowCount,
    });
  }
}
