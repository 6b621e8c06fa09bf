import { rowCountRouteNames } from '@data/query/routeGroups';
import type { ClubLocation, RouteInput } from '@stickside/contract';

import {
  usePagedRouteQuery,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type PagedRouteQuery,
  type RouteQuery,
  type SaveMutation,
} from '../api';
import { useRuntime } from '../runtime';

export function useTeamOptionsQuery(options: { enabled: boolean }): RouteQuery<'listTeams'> {
  return useRouteQuery('listTeams', {}, options);
}

export function useMemberOptionsQuery(search: string | undefined): PagedRouteQuery<'listMembers'> {
  return usePagedRouteQuery('listMembers', { query: { search } }, { keepsPreviousData: true });
}

export function useLocationOptionsQuery(options: {
  enabled: boolean;
}): RouteQuery<'listLocations'> {
  return useRouteQuery('listLocations', {}, options);
}

/** Only an admin may update a location, so a corrected retry repeats the create. */
export function useCreateLocationMutation(
  onCreated: (location: ClubLocation) => void,
): SaveMutation<RouteInput<'createLocation'>['body'], ClubLocation> {
  const { api } = useRuntime();
  const setRouteData = useSetRouteData();
  return useSaveMutation({
    create: body => api.request('createLocation', { body }),
    update: (id, _changes, values) => api.request('createLocation', { body: { ...values, id } }),
    invalidates: [...rowCountRouteNames, 'getClubInfo', 'listLocations'],
    onSuccess(location) {
      setRouteData(
        'listLocations',
        {},
        list =>
          list && {
            ...list,
            items: [location, ...list.items.filter(item => item.id !== location.id)],
          },
      );
      onCreated(location);
    },
  });
}
