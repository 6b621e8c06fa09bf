import uuid from 'react-native-uuid';
import type { StoreApi } from 'zustand';

import { hasErrorCode, isNonRetryableError } from './ApiError';

/** The create requests that the server may have saved. Equal values have an equal `requestKey`. */
export type CreateAttempts = { id: string; requestKey: string }[];

interface CreateRowOptions<Row> {
  attemptStore: StoreApi<CreateAttempts>;
  requestKey: string;
  createRow: (id: string) => Promise<Row>;
  updateRow?: (id: string) => Promise<Row>;
}

/**
 * Creates one row over any number of attempts. The server answers a repeated id with the row as it
 * first saved it.
 * - With `updateRow`, all attempts share one id, and values that were edited since an earlier
 *   attempt are sent as an update too.
 * - Without it, attempts share an id only if their `requestKey` is equal, and until any succeeds.
 */
export async function createRowOnce<Row>({
  attemptStore,
  requestKey,
  createRow,
  updateRow,
}: CreateRowOptions<Row>): Promise<Row> {
  const attempts = attemptStore.getState();
  const equalAttempt = attempts.find(attempt => attempt.requestKey === requestKey);
  const otherAttempts = attempts.filter(attempt => attempt !== equalAttempt);
  const id = (updateRow ? attempts[0] : equalAttempt)?.id ?? uuid.v4();

  attemptStore.setState([...otherAttempts, { id, requestKey }], true);
  let row = await createRow(id).catch((error: unknown) => {
    const isUnsaved = isNonRetryableError(error) || hasErrorCode(error, 'offline');
    if (isUnsaved && !equalAttempt) {
      attemptStore.setState(all => all.filter(attempt => attempt.requestKey !== requestKey), true);
    }
    throw error;
  });
  if (!updateRow) attemptStore.setState([], true);
  else if (otherAttempts.length > 0) row = await updateRow(id);
  return row;
}
