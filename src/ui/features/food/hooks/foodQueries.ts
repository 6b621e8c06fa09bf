import { useRouteQuery, type RouteQuery } from '@ui/shared/api';

export function useFoodOrderingQuery(): RouteQuery<'getFoodOrdering'> {
  return useRouteQuery('getFoodOrdering', {});
}
