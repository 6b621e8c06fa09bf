import type { InfiniteData, Query, QueryClient, QueryFilters } from '@tanstack/react-query';

import { hasConflict, type ActivityCopy } from '@domain/activities/activityConflicts';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { ActivityDetail, ActivityType, RouteName, RouteOutput } from '@stickside/contract';

import { activityListRouteNames } from './routeGroups';
import { isPagedQuery, isRouteQuery, subscribeToFetches } from './routeQueries';

/** The route that reads the detail of each type of activity. Its input is `{ params: { id } }`. */
export const detailRouteNames = {
  match: 'getMatch',
  training: 'getTraining',
  event: 'getEvent',
} as const satisfies Record<ActivityType, RouteName>;

/** Matches the cached detail of an activity, for either side. */
export function createDetailFilter({
  id,
  itemType,
}: Pick<ActivityDetail, 'id' | 'itemType'>): QueryFilters {
  return { queryKey: [detailRouteNames[itemType], { params: { id } }] };
}

/**
 * Removes the cached details for which `isMissing` is true, unless they were updated after
 * `requestedAtMs`. A detail on the focused screen is refetched instead.
 */
export function evictDetails(
  queryClient: QueryClient,
  requestedAtMs: number,
  isMissing: (detail: ActivityDetail) => boolean,
): void {
  const predicate = (query: Query): boolean =>
    isRouteQuery(query, Object.values(detailRouteNames)) &&
    query.state.data !== undefined &&
    query.state.dataUpdatedAt <= requestedAtMs &&
    isMissing(query.state.data as ActivityDetail);
  queryClient.removeQueries({ predicate, type: 'inactive', fetchStatus: 'idle' });
  void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

interface ActivityList {
  items: ActivityCopy[];
}

function listCachedActivities(query: Query): ActivityCopy[] {
  const { data } = query.state;
  if (data === undefined) return [];
  if (isRouteQuery(query, Object.values(detailRouteNames))) return [data as ActivityDetail];
  if (isRouteQuery(query, ['getHome'])) {
    const { items, laterEvents = [], results = [] } = data as RouteOutput<'getHome'>;
    // A result of today is also in `items`, whose copy has more fields and so comes last.
    return [...results, ...items, ...laterEvents];
  }
  if (isRouteQuery(query, ['getTeamSchedule'])) {
    const { items, trainings = [] } = data as RouteOutput<'getTeamSchedule'>;
    return [...items, ...trainings];
  }
  if (!isRouteQuery(query, activityListRouteNames)) return [];
  if (!isPagedQuery(query)) return (data as ActivityList).items;
  return (data as InfiniteData<ActivityList>).pages.flatMap(page => page.items);
}

/** Skips a query in flight, which is compared when its own response arrives. */
function findConflictingQueries(queryClient: QueryClient, fetchedQuery: Query): Query[] {
  const fetchedCopies = new Map(listCachedActivities(fetchedQuery).map(copy => [copy.id, copy]));
  return queryClient.getQueryCache().findAll({
    fetchStatus: 'idle',
    predicate: query =>
      query !== fetchedQuery &&
      !query.state.isInvalidated &&
      listCachedActivities(query).some(copy => {
        const fetchedCopy = fetchedCopies.get(copy.id);
        return fetchedCopy !== undefined && hasConflict(copy, fetchedCopy);
      }),
  });
}

/**
 * After each response, invalidates the queries that hold a conflicting copy of one of its
 * activities. The refetch of such a query invalidates without refetching in turn, so two routes
 * that keep differing cause no request loop.
 */
export function startConflictInvalidation(queryClient: QueryClient): Unsubscribe {
  const invalidatedQueries = new WeakSet<Query>();
  return subscribeToFetches(queryClient, fetchedQuery => {
    const isConflictRefetch = invalidatedQueries.delete(fetchedQuery);
    const refetchType = isConflictRefetch ? 'none' : 'active';
    for (const query of findConflictingQueries(queryClient, fetchedQuery)) {
      invalidatedQueries.add(query);
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType });
    }
  });
}
