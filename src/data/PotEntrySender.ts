import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { potEntryBodySchema, type PotEntry, type PotEntryInput } from '@stickside/contract';

import { hasErrorCode, isNonRetryableError } from './api/ApiError';
import type { Runtime } from './Runtime';
import { defineStoredValue, type DeviceStorage } from './storage/DeviceStorage';

const pendingEntrySchema = z.object({
  creatorId: z.string(),
  createdAt: z.string(),
  body: potEntryBodySchema,
});

/** A `createPotEntry` request that the server may or may not have saved. */
export type PendingPotEntry = z.infer<typeof pendingEntrySchema>;

const storedPendingEntries = defineStoredValue({
  key: 'pendingPotEntries',
  schema: z.array(pendingEntrySchema),
  defaultValue: [],
});

/** Removes the unconfirmed entries of `creatorId` from the device. Those that were saved remain in the pot. */
export function clearPendingPotEntries(storage: DeviceStorage, creatorId: string): void {
  storage
    .getStore(storedPendingEntries)
    .setState(entries => entries.filter(entry => entry.creatorId !== creatorId), true);
}

/** Sends the entries of member `creatorId`, and keeps each on the device until its outcome is known. */
export class PotEntrySender {
  readonly store: StoreApi<PendingPotEntry[]>;

  constructor(
    private readonly runtime: Pick<Runtime, 'api' | 'services' | 'storage'>,
    readonly creatorId: string,
  ) {
    this.store = runtime.storage.getStore(storedPendingEntries);
  }

  isPending(entryId: string): boolean {
    return this.store.getState().some(({ body }) => body.id === entryId);
  }

  /** The server answers a repeated `body.id` with the entry that it has saved. */
  async sendEntry(body: PotEntryInput): Promise<PotEntry> {
    const isRetry = this.isPending(body.id);
    if (!isRetry) this.addPendingEntry(body);
    try {
      const entry = await this.runtime.api.request('createPotEntry', { body });
      this.removePendingEntry(body.id);
      return entry;
    } catch (error) {
      const isNeverSent = !isRetry && hasErrorCode(error, 'offline');
      if (isNeverSent || isNonRetryableError(error)) this.removePendingEntry(body.id);
      throw error;
    }
  }

  /** Voids entry `id` if the server has saved it. */
  async discardEntry(id: string): Promise<void> {
    try {
      await this.runtime.api.request('voidPotEntry', { params: { id } });
      this.removePendingEntry(id);
    } catch (error) {
      if (isNonRetryableError(error)) this.removePendingEntry(id);
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
  }

  removePendingEntry(entryId: string): void {
    if (!this.isPending(entryId)) return;
    this.store.setState(entries => entries.filter(({ body }) => body.id !== entryId), true);
  }

  private addPendingEntry(body: PotEntryInput): void {
    const createdAt = this.runtime.services.clock.now().toISOString();
    const entry = { creatorId: this.creatorId, createdAt, body };
    this.store.setState(entries => [entry, ...entries], true);
  }
}
