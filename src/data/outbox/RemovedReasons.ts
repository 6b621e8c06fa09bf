import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { idSchema, type AttendanceEntry } from '@stickside/contract';

import { defineStoredValue, type DeviceStorage } from '../storage/DeviceStorage';

const maxReasonCount = 50;

const removedReasonSchema = z.object({ itemId: idSchema, memberId: idSchema, reason: z.string() });

const storedRemovedReasons = defineStoredValue({
  key: 'removedReasons',
  schema: z.array(removedReasonSchema),
  defaultValue: [],
});

/** Stores the absence reasons that a change to `present` removed, so that the next tap restores them. */
export class RemovedReasons {
  private readonly store: StoreApi<z.infer<typeof removedReasonSchema>[]>;

  constructor(storage: DeviceStorage) {
    this.store = storage.getStore(storedRemovedReasons);
  }

  /** Stores the `reason` of an answer that is being toggled, and returns the one stored before. */
  swapReason(itemId: string, { memberId, reason }: AttendanceEntry): string | undefined {
    const entries = this.store.getState();
    const previousEntry = entries.find(
      entry => entry.itemId === itemId && entry.memberId === memberId,
    );
    const newEntries = entries.filter(entry => entry !== previousEntry);
    if (reason) newEntries.push({ itemId, memberId, reason });
    if (previousEntry || reason) this.store.setState(newEntries.slice(-maxReasonCount), true);
    return previousEntry?.reason;
  }

  clear(): void {
    this.store.setState([], true);
  }
}
