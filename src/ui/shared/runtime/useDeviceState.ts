import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { StoredValue } from '@data/storage/DeviceStorage';

import { useRuntime } from './RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, state => state.isOnline);
}

/** Returns the time, and renders again a few times a minute. */
export function useNow(): Date {
  return useStore(useRuntime().time.store, state => state.now);
}

/** Returns the device's day as `YYYY-MM-DD`, and renders again at midnight. */
export function useToday(): string {
  return useStore(useRuntime().time.store, state => state.today);
}

export function useTimeZone(): string {
  return useStore(useRuntime().time.store, state => state.timeZone);
}

/** Like `useState`, for a value that survives restarts. */
export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => void] {
  const store = useRuntime().storage.getStore(definition);
  const setValue = useCallback((value: Value) => store.setState(value, true), [store]);
  return [useStore(store), setValue];
}
