import type { z } from 'zod';

import { pouleRouteNames } from '@data/query/routeGroups';
import type { Poule, pouleBodySchema } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

type PouleValues = z.output<typeof pouleBodySchema>;

export function usePoulesQuery(): RouteQuery<'listPoules'> {
  return useRouteQuery('listPoules', {});
}

/** Returns a function that appends a created `poule` to the `listPoules` cache, ahead of the refetch. */
export function useCacheNewPoule(): (poule: Poule) => void {
  const setRouteData = useSetRouteData();
  return poule =>
    setRouteData('listPoules', {}, list => ({
      items: [
        ...(list?.items.filter(({ id }) => id !== poule.id) ?? []),
        { ...poule, teams: [], rowCount: 0 },
      ],
    }));
}

/** Updates poule `pouleId`, or creates one when it is undefined. */
export function useSavePouleMutation(
  pouleId: string | undefined,
  onSuccess?: (poule: Poule) => void,
): SaveMutation<PouleValues, Poule> {
  const { api } = useRuntime();
  return useSaveMutation({
    id: pouleId,
    create: body => api.request('createPoule', { body }),
    update: (id, body) => api.request('updatePoule', { params: { id }, body }),
    invalidates: pouleRouteNames,
    onSuccess,
  });
}

export function useDeletePouleMutation(): RouteMutation<'deletePoule'> {
  return useRouteMutation('deletePoule', { invalidates: pouleRouteNames });
}
