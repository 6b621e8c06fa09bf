import {
  useRouteMutation,
  useRouteQuery,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';

export function usePouleStandingsQuery(pouleId: string): RouteQuery<'getPouleStandings'> {
  return useRouteQuery('getPouleStandings', { params: { id: pouleId } }, { staleTime: 0 });
}

export function useReplaceStandingsMutation(): RouteMutation<'replacePouleStandings'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('replacePouleStandings', {
    invalidates: ['getTeamStandings', 'listPoules'],
    // The next edit sends all rows, so it must start from `standings` and cannot wait for a refetch.
    onSuccess: (standings, { params }) => setRouteData('getPouleStandings', { params }, standings),
  });
}
