import { useStore } from 'zustand';

import type { Session } from '@data/SessionManager';
import type { CurrentMember } from '@stickside/contract';

import { useRuntime } from './RuntimeContext';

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
