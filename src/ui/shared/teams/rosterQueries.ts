import { useRouteQuery, type RouteQuery } from '../api';

export function useRosterQuery(
  teamId: string,
  options?: { enabled: boolean },
): RouteQuery<'getTeamPlayers'> {
  return useRouteQuery('getTeamPlayers', { params: { id: teamId } }, options);
}
