import type { Updater } from '@tanstack/react-query';

import { getRouteQueryKey } from '@data/query/routeQueries';
import type { RouteInput, RouteName, RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';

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
