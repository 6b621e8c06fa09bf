import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type Updater,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getHomeQueryOptions } from '@data/query/homeQuery';
import { getRouteQueryKey, getRouteQueryOptions } from '@data/query/routeQueries';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';

export type RouteQuery<Name extends RouteName> = UseQueryResult<RouteOutput<Name>>;

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
>;

/** Reads a GET route for a screen. An unfocused screen sends no request. */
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

/** Stays subscribed while its screen is unfocused, because its response also refreshes the session. */
export function useHomeQuery(): RouteQuery<'getHome'> {
  return useQuery({ ...getHomeQueryOptions(useRuntime()), refetchOnWindowFocus: 'always' });
}

type SetRouteData = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  updater: Updater<RouteOutput<Name> | undefined, RouteOutput<Name> | undefined>,
) => void;

/** Returns a function that edits a cached response, so that a write shows before the refetch. */
export function useSetRouteData(): SetRouteData {
  const { queryClient } = useRuntime();
  return (name, input, updater: unknown) => {
    queryClient.setQueryData(getRouteQueryKey(name, input), updater);
  };
}
