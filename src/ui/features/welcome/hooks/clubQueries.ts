import { useRouteQuery, type RouteQuery } from '@ui/shared/api';

export function useClubsQuery(): RouteQuery<'listClubs'> {
  return useRouteQuery('listClubs', {});
}
