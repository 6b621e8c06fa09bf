import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@data/Runtime';
import type { Session } from '@data/SessionManager';
import type { StoredValue } from '@data/storage/DeviceStorage';
import type { Services } from '@domain/services/Services';
import { getPrincipal } from '@domain/teams/getPrincipal';
import type { CurrentMember, Principal } from '@stickside/contract';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** Returns null on Welcome and the screens that lead from it. */
export function useOptionalSession(): Session | null {
  return useStore(useRuntime().session.store);
}

/** Returns the club and the member, who is null for a guest. */
export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('useSession requires a member or guest session');
  return session;
}

/** For screens that only a signed-in member can open. */
export function useCurrentMember(): CurrentMember {
  const { member } = useSession();
  if (!member) throw new Error('useCurrentMember requires a signed-in member');
  return member;
}

export function usePrincipal(): Principal {
  return getPrincipal(useSession().member);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, state => state.isOnline);
}

export function useIsUpdateRequired(): boolean {
  return useStore(useRuntime().versionCheck.store, state => state.isUpdateRequired);
}

/** Returns the time, and re-renders on each tick of `DeviceTime`. */
export function useNow(): Date {
  return useStore(useRuntime().time.store, state => state.now);
}

/** Returns the device's day as `YYYY-MM-DD`, and re-renders at midnight. */
export function useToday(): string {
  return useStore(useRuntime().time.store, state => state.today);
}

export function useTimeZone(): string {
  return useStore(useRuntime().time.store, state => state.timeZone);
}

/** Like `useState`, for a value that is persisted on the device. */
export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => void] {
  const store = useRuntime().storage.getStore(definition);
  const setValue = useCallback((value: Value) => store.setState(value, true), [store]);
  return [useStore(store), setValue];
}
