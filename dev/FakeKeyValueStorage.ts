import type { KeyValueStorage } from '@domain/services/deviceServices';

/** Keeps its items as the properties of `items`. The preview passes `localStorage`. */
export class FakeKeyValueStorage implements KeyValueStorage {
  constructor(readonly items: Record<string, string> = {}) {}

  getAllKeys(): Promise<string[]> {
    return Promise.resolve(Object.keys(this.items));
  }

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items[key] ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items[key] = value;
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    Reflect.deleteProperty(this.items, key);
    return Promise.resolve();
  }
}
