import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { logError } from '@domain/errorLog';
import type { KeyValueStorage } from '@domain/services/deviceServices';

import { parseJson } from '../parseJson';

const keyPrefix = 'stickside.';

/** A small value that is persisted on the device. */
export interface StoredValue<Value> {
  key: string;
  /** A value that is missing or fails this schema reads as `defaultValue`. */
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export function defineStoredValue<Value>(definition: StoredValue<Value>): StoredValue<Value> {
  return definition;
}

/** Reads the stored values once at launch, and gives each a store that writes its changes back. */
export class DeviceStorage {
  private readonly stores = new Map<string, unknown>();
  private pendingWrites = Promise.resolve();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly storedTexts: Map<string, string | null>,
  ) {}

  static async open(storage: KeyValueStorage): Promise<DeviceStorage> {
    const keys = await storage.getAllKeys().catch(() => []);
    const entries = await Promise.all(
      keys
        .filter(key => key.startsWith(keyPrefix))
        .map(async key => [key, await storage.getItem(key).catch(() => null)] as const),
    );
    return new DeviceStorage(storage, new Map(entries));
  }

  /** Returns the store of `definition`. Replace its value with `setState(value, true)`. */
  getStore<Value>(definition: StoredValue<Value>): StoreApi<Value> {
    if (!this.stores.has(definition.key))
      this.stores.set(definition.key, this.loadStore(definition));
    return this.stores.get(definition.key) as StoreApi<Value>;
  }

  private loadStore<Value>({ key, schema, defaultValue }: StoredValue<Value>): StoreApi<Value> {
    const storageKey = keyPrefix + key;
    const result = schema.safeParse(parseJson(this.storedTexts.get(storageKey) ?? ''));
    const store = createStore<Value>()(() => (result.success ? result.data : defaultValue));
    store.subscribe(value => this.enqueueWrite(storageKey, JSON.stringify(value)));
    return store;
  }

  /** Writes run in order. After a failure the value stays in memory until its next change. */
  private enqueueWrite(storageKey: string, text: string): void {
    this.pendingWrites = this.pendingWrites
      .then(() => this.storage.setItem(storageKey, text))
      .catch((error: unknown) => logError(`Writing ${storageKey} failed`, error));
  }
}
