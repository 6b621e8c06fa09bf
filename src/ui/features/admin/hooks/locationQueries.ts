import type { z } from 'zod';

import { locationRouteNames } from '@data/query/routeGroups';
import type { ClubLocation, locationBodySchema } from '@stickside/contract';
import { useRouteQuery, useSaveMutation, type RouteQuery, type SaveMutation } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

type LocationValues = z.output<typeof locationBodySchema>;

export function useLocationsQuery(): RouteQuery<'listLocations'> {
  return useRouteQuery('listLocations', {});
}

/** Updates location `locationId`, or creates one when it is undefined. */
export function useSaveLocationMutation(
  locationId: string | undefined,
): SaveMutation<LocationValues, ClubLocation> {
  const { api } = useRuntime();
  return useSaveMutation({
    id: locationId,
    create: body => api.request('createLocation', { body }),
    update: (id, body) => api.request('updateLocation', { params: { id }, body }),
    invalidates: locationRouteNames,
  });
}
