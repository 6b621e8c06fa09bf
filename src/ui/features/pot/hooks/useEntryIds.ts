import { z } from 'zod';

import { createId } from '@data/createId';
import { defineStoredValue } from '@data/storage/DeviceStorage';
import { useRuntime } from '@ui/shared/runtime';

const retryPeriodMs = 60 * 60_000;

/** Requests without a response. They are stored, because the retry may follow a restart. */
const unconfirmedRequests = defineStoredValue({
  key: 'unconfirmedPotEntries',
  schema: z.array(z.object({ id: z.string(), requestKey: z.string(), expiresAtMs: z.number() })),
  defaultValue: [],
});

interface EntryIds {
  /** Returns the id of an unconfirmed request with the same `requestKey`, or else a new id. */
  reserveId: (requestKey: string) => { id: string; isRetry: boolean };
  /** Call it once the server has saved or refused the entry. */
  releaseId: (id: string) => void;
}

export function useEntryIds(): EntryIds {
  const { storage, services } = useRuntime();
  const store = storage.getStore(unconfirmedRequests);
  return {
    reserveId(requestKey) {
      const nowMs = services.clock.now().getTime();
      const requests = store.getState().filter(request => request.expiresAtMs > nowMs);
      const previousId = requests.find(request => request.requestKey === requestKey)?.id;
      const id = previousId ?? createId();
      const otherRequests = requests.filter(request => request.id !== id);
      store.setState(
        [...otherRequests, { id, requestKey, expiresAtMs: nowMs + retryPeriodMs }],
        true,
      );
      return { id, isRetry: id === previousId };
    },
    releaseId(id) {
      store.setState(requests => requests.filter(request => request.id !== id), true);
    },
  };
}
