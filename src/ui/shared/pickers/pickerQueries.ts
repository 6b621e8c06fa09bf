import { activityRouteNames } from '@data/query/routeGroups';
import type { ClubLocation, NewLocation } from '@stickside/contract';

import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '../api';
import { useRuntime } from '../runtime';

export function useTeamOptionsQuery(options?: { enabled: boolean }): RouteQuery<'listTeams'> {
  return useRouteQuery('listTeams', {}, options);
}

export function useMemberOptionsQuery(search: string | undefined): PagedRouteQuery<'listMembers'> {
  return usePagedRouteQuery('listMembers', { query: { search } }, { keepsPreviousData: true });
}

export function useLocationsQuery(options?: { enabled: boolean }): RouteQuery<'listLocations'> {
  return useRouteQuery('listLocations', {}, options);
}

/** Updates location `locationId`, or creates one when it is undefined. */
export function useSaveLocationMutation(
  locationId: string | undefined,
  onSaved?: (locationId: string) => void,
): SaveMutation<NewLocation, ClubLocation> {
  const { api } = useRuntime();
  const setRouteData = useSetRouteData();
  return useSaveMutation({
    id: locationId,
    create: body => api.request('createLocation', { body }),
    update: (id, body) => api.request('updateLocation', { params: { id }, body }),
    invalidates: activityRouteNames,
    onSuccess(location) {
      // A field shows the name of its new selection before the list refetches.
      setRouteData(
        'listLocations',
        {},
        list =>
          list && {
            ...list,
            items: list.items.some(item => item.id === location.id)
              ? list.items.map(item => (item.id === location.id ? location : item))
              : [location, ...list.items],
          },
      );
      onSaved?.(location.id);
    },
  });
}

export function useDeleteLocationMutation(
  onDeleted: (locationId: string) => void,
): RouteMutation<'deleteLocation'> {
  return useRouteMutation('deleteLocation', {
    invalidates: activityRouteNames,
    onSuccess: (_result, { params }) => onDeleted(params.id),
  });
}
