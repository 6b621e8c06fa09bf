import { useStore } from 'zustand';

import { useRuntime } from '../runtime';

/** Returns the favourite teams whose notifications are enabled on this device. */
export function useSubscribedTeamIds(): string[] {
  const { favourites } = useRuntime();
  return useStore(favourites.subscriptionStore, () => favourites.getSubscribedTeamIds());
}
