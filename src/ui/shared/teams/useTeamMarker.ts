import { useStore } from 'zustand';

import { isPersonalTeam, type TeamMarker } from '@domain/teams/teamMarkers';

import { useRuntime } from '../runtime';

export function useFavouriteTeamIds(): string[] {
  const { favourites } = useRuntime();
  return useStore(favourites.store, () => favourites.getTeamIds());
}

export function useIsFavouriteTeam(teamId: string | null): boolean {
  const { favourites } = useRuntime();
  return useStore(favourites.store, () => favourites.getTeamIds().some(id => id === teamId));
}

/** `personal` takes precedence over `favourite`. `teamId` is null for another club's team. */
export function useTeamMarker(teamId: string | null): TeamMarker | undefined {
  const { session } = useRuntime();
  const isPersonal = useStore(session.store, state =>
    isPersonalTeam(state?.member ?? null, teamId),
  );
  const isFavourite = useIsFavouriteTeam(teamId);
  if (isPersonal) return 'personal';
  return isFavourite ? 'favourite' : undefined;
}
