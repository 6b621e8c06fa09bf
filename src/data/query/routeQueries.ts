import type { Query, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { RequestParts, RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import type { ApiClient } from '../api/ApiClient';

export interface RouteQueryOptions<Name extends RouteName> {
  queryKey: QueryKey;
  queryFn: () => Promise<RouteOutput<Name>>;
}

export interface Page {
  items: unknown[];
  nextCursor?: string;
}

interface PagedRouteQueryOptions<Name extends RouteName> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<RouteOutput<Name> & Page>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page) => string | undefined;
}

/** The last element of the key of a query whose data is `{ pages, pageParams }`. */
export const pagedKeySuffix = 'paged';

/** Every query key starts with the name of its route. */
export function getRouteQueryKey<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
): QueryKey {
  return [name, input];
}

export function getRouteQueryOptions<Name extends RouteName>(
  api: ApiClient,
  name: Name,
  input: RouteInput<Name>,
): RouteQueryOptions<Name> {
  return { queryKey: getRouteQueryKey(name, input), queryFn: () => api.request(name, input) };
}

export function getPagedQueryOptions<Name extends RouteName>(
  api: ApiClient,
  name: Name,
  input: RouteInput<Name>,
  keyInput = input,
): PagedRouteQueryOptions<Name> {
  return {
    queryKey: [...getRouteQueryKey(name, keyInput), pagedKeySuffix],
    async queryFn({ pageParam }) {
      const query = { ...(input as RequestParts).query, cursor: pageParam ?? undefined };
      return (await api.request(name, { ...input, query })) as RouteOutput<Name> & Page;
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

export function isRouteQuery(
  { queryKey }: Pick<Query, 'queryKey'>,
  routeNames: readonly RouteName[],
): boolean {
  return routeNames.some(routeName => routeName === queryKey[0]);
}

export function isPagedQuery({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey.at(-1) === pagedKeySuffix;
}

export function createRouteFilter(routeNames: readonly RouteName[]): QueryFilters {
  return { predicate: query => isRouteQuery(query, routeNames) };
}

/**
 * Marks the queries of `routeNames` as stale. Active queries refetch now, and the others when
 * their screen is focused.
 */
export function invalidateRoutes(queryClient: QueryClient, routeNames: readonly RouteName[]): void {
  void queryClient.invalidateQueries(createRouteFilter(routeNames));
}

/** Fills the cache unless it is fresh. The screen that reads the query reports a failure. */
export async function prefetchRoute<Name extends RouteName>(
  queryClient: QueryClient,
  options: RouteQueryOptions<Name> & { staleTime?: number },
): Promise<void> {
  await queryClient.query(options).catch(() => undefined);
}

/** Calls `listener` after each response from the server, and not for restored or edited data. */
export function subscribeToFetches(
  queryClient: QueryClient,
  listener: (query: Query) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
      listener(event.query as Query);
  });
}
