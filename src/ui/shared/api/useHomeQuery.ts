import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getHomeQueryOptions } from '@data/query/homeQuery';
import type { RouteOutput } from '@stickside/contract';

import { useRuntime } from '../runtime';

/** Stays subscribed under other screens, because its response also refreshes the session. */
export function useHomeQuery(): UseQueryResult<RouteOutput<'getHome'>> {
  return useQuery({ ...getHomeQueryOptions(useRuntime()), refetchOnWindowFocus: 'always' });
}
