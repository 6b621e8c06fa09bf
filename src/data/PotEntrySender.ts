import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { isRound, type PotInput } from '@domain/pot';
import { potEntryBodySchema, potRoundBodySchema, type PotEntry } from '@stickside/contract';

import { hasErrorCode, isNonRetryableError } from './api/ApiError';
import type { Runtime } from './Runtime';
import { defineStoredValue, type DeviceStorage } from './storage/DeviceStorage';

const pendingEntrySchema = z.object({
  creatorId: z.string(),
  createdAt: z.string(),
  body: z.union([potEntryBodySchema, potRoundBodySchema]),
});

/** A `createPotEntry` or `createPotRound` request that the server may or may not have saved. */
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

/** Sends the entries and rounds of member `creatorId`, and keeps each on the device until its outcome is known. */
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

  /** The server answers a repeated `body.id` with the entries that it has saved. */
  async sendEntries(body: PotInput): Promise<PotEntry[]> {
    const { api } = this.runtime;
    const isRetry = this.isPending(body.id);
    if (!isRetry) this.addPendingEntry(body);
    try {
      const entries = isRound(body)
        ? (await api.request('createPotRound', { body })).items
        : [await api.request('createPotEntry', { body })];
      this.removePendingEntry(body.id);
      return entries;
    } catch (error) {
      const isNeverSent = !isRetry && hasErrorCode(error, 'offline');
      if (isNeverSent || isNonRetryableError(error)) this.removePendingEntry(body.id);
      throw error;
    }
  }

  /** Voids the entries of `body` if the server has saved them. */
  async discardEntries(body: PotInput): Promise<void> {
    const { api } = this.runtime;
    const { id, teamId } = body;
    try {
      if (isRound(body)) await api.request('voidPotRound', { body: { id, teamId } });
      else await api.request('voidPotEntry', { params: { id } });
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

  private addPendingEntry(body: PotInput): void {
    const createdAt = this.runtime.services.clock.now().toISOString();
    const entry = { creatorId: this.creatorId, createdAt, body };
    this.store.setState(entries => [entry, ...entries], true);
  }
}
