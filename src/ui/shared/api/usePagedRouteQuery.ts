import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getPagedQueryOptions, type Page } from '@data/query/routeQueries';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';

export type PagedRouteQuery<Name extends RouteName> = UseInfiniteQueryResult<RouteOutput<Name>>;

interface PagedQueryOptions<Name extends RouteName> {
  /** Replaces `input` in the query key, so that cached data outlives a change of the omitted fields. */
  keyInput?: RouteInput<Name>;
  enabled?: boolean;
  refetchInterval?: number;
  /** Shows the previous result while a new `input`, such as a search text, loads. */
  keepsPreviousData?: boolean;
}

function mergePages<Data>({ pages }: InfiniteData<Data & Page>): Data {
  return { ...pages[0], items: pages.flatMap(page => page.items) } as Data;
}

/** Reads a paged GET route. `data` is the first page with the `items` of all loaded pages. */
export function usePagedRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { keyInput = input, enabled, refetchInterval, keepsPreviousData }: PagedQueryOptions<Name> = {},
): PagedRouteQuery<Name> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    ...getPagedQueryOptions(api, name, input, keyInput),
    select: mergePages<RouteOutput<Name>>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    enabled,
    refetchInterval,
  });
}
