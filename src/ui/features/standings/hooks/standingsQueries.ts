import { pouleRouteNames } from '@data/query/routeGroups';
import type { PouleStandings, SingleStandingRow } from '@stickside/contract';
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

export function usePouleStandingsQuery(pouleId: string): RouteQuery<'getPouleStandings'> {
  return useRouteQuery('getPouleStandings', { params: { id: pouleId } }, { staleTime: 0 });
}

/** Updates row `rowId`, or adds one to poule `pouleId` when it is undefined. */
export function useSaveStandingRowMutation(
  pouleId: string,
  rowId: string | undefined,
  onSuccess: () => void,
): SaveMutation<SingleStandingRow, PouleStandings> {
  const { api } = useRuntime();
  const setRouteData = useSetRouteData();
  const params = { id: pouleId };
  return useSaveMutation({
    id: rowId,
    create: body => api.request('createStandingRow', { params, body }),
    update: (id, body) => api.request('updateStandingRow', { params: { id }, body }),
    invalidates: pouleRouteNames,
    onSuccess: standings => {
      setRouteData('getPouleStandings', { params }, standings);
      onSuccess();
    },
  });
}

export function useDeleteStandingRowMutation(
  onSuccess: () => void,
): RouteMutation<'deleteStandingRow'> {
  return useRouteMutation('deleteStandingRow', { invalidates: pouleRouteNames, onSuccess });
}
