import { useEffect } from 'react';

import { getHomeQueryOptions } from '@data/query/homeQuery';
import { prefetchRoute } from '@data/query/routeQueries';
import { useRuntime } from '@ui/shared/runtime';

/**
 * Refetches Home, which updates the session's roles and drops deleted favourites, once for each
 * response that contradicts the markers. That response may be an old cached one, so it is never
 * applied itself.
 */
export function useMarkerRefresh(hasMismatch: boolean, responseUpdatedAt: number): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!hasMismatch) return;
    void prefetchRoute(runtime.queryClient, { ...getHomeQueryOptions(runtime), staleTime: 0 });
  }, [hasMismatch, responseUpdatedAt, runtime]);
}
