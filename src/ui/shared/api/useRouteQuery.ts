import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getRouteQueryOptions } from '@data/query/routeQueries';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';

export type RouteQuery<Name extends RouteName> = UseQueryResult<RouteOutput<Name>>;

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
>;

/** Reads a GET route for a screen. A covered screen makes no request until it returns. */
export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: QueryOptions<RouteOutput<Name>>,
): RouteQuery<Name> {
  const { api } = useRuntime();
  return useQuery({
    ...getRouteQueryOptions(api, name, input),
    subscribed: useIsFocused(),
    ...options,
  });
}
