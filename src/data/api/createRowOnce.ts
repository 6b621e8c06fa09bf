import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { hasErrorCode, isNonRetryableError } from './ApiError';

/** The create requests that the server may have saved. Equal values have an equal `requestKey`. */
export const createAttemptsSchema = z.array(
  z.object({ id: z.string(), requestKey: z.string(), expiresAtMs: z.number() }),
);
export type CreateAttempts = z.infer<typeof createAttemptsSchema>;

interface CreateRowOptions<Row> {
  attemptStore: StoreApi<CreateAttempts>;
  requestKey: string;
  nowMs: number;
  /** For how long after this attempt another one counts as its retry. */
  retryPeriodMs: number;
  createRow: (id: string) => Promise<Row>;
  updateRow?: (id: string) => Promise<Row>;
}

export interface SaveResult<Row> {
  row: Row;
  /** Whether the request repeated the id of an earlier attempt. */
  isRetry: boolean;
}

/**
 * Creates one row over any number of attempts. The server answers a repeated id with the row as it
 * first saved it.
 * - With `updateRow`, all attempts share one id, and values that were edited since an earlier
 *   attempt are sent as an update too.
 * - Without it, attempts share an id only if their `requestKey` is equal, and until one succeeds.
 */
export async function createRowOnce<Row>({
  attemptStore,
  requestKey,
  nowMs,
  retryPeriodMs,
  createRow,
  updateRow,
}: CreateRowOptions<Row>): Promise<SaveResult<Row>> {
  const attempts = attemptStore.getState().filter(attempt => attempt.expiresAtMs > nowMs);
  const equalAttempt = attempts.find(attempt => attempt.requestKey === requestKey);
  const otherAttempts = attempts.filter(attempt => attempt !== equalAttempt);
  const previousId = (updateRow ? attempts[0] : equalAttempt)?.id;
  const id = previousId ?? uuid.v4();

  function removeAttempt(): void {
    attemptStore.setState(all => all.filter(attempt => attempt.requestKey !== requestKey), true);
  }

  const expiresAtMs = nowMs + retryPeriodMs;
  attemptStore.setState([...otherAttempts, { id, requestKey, expiresAtMs }], true);
  let row = await createRow(id).catch((error: unknown) => {
    const isUnsaved = isNonRetryableError(error) || hasErrorCode(error, 'offline');
    if (isUnsaved && !equalAttempt) removeAttempt();
    throw error;
  });
  if (!updateRow) removeAttempt();
  else if (otherAttempts.length > 0) row = await updateRow(id);
  return { row, isRetry: id === previousId };
}
