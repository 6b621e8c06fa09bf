import { createId } from '../createId';
import { hasErrorCode, isNonRetryableError } from './ApiError';

interface CreationRequests<Row> {
  createRow: () => Promise<Row>;
  updateRow: () => Promise<Row>;
}

/**
 * Creates one row over any number of attempts. The server answers a repeated `id` with the row as
 * it first saved it, so values edited after an attempt without a response also need an update.
 */
export class RowCreation {
  readonly id = createId();
  /** The serialized values of each attempt that the server may have saved. */
  private readonly sentValues = new Set<string>();

  async saveValues<Row>(
    values: object,
    { createRow, updateRow }: CreationRequests<Row>,
  ): Promise<Row> {
    const serializedValues = JSON.stringify(values);
    const row = await createRow().catch((error: unknown) => {
      if (!isNonRetryableError(error) && !hasErrorCode(error, 'offline'))
        this.sentValues.add(serializedValues);
      throw error;
    });
    this.sentValues.add(serializedValues);
    return this.sentValues.size > 1 ? updateRow() : row;
  }
}
