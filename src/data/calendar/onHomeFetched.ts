import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { RouteOutput } from '@stickside/contract';

import { isRouteQuery } from '../query/routeQueries';

/** Calls `listener` with each Home response from the server, never with restored or edited cache data. */
export function onHomeFetched(
  queryClient: QueryClient,
  listener: (home: RouteOutput<'getHome'>) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !isRouteQuery(event.query, ['getHome'])) return;
    const { action } = event;
    if (action.type === 'success' && !action.manual)
      listener(action.data as RouteOutput<'getHome'>);
  });
}
