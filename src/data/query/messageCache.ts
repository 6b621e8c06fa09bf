import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { RouteOutput } from '@stickside/contract';

import { isRouteQuery, subscribeToFetches } from './routeQueries';

/** Removes the cached page of a closed conversation when `listConversations` has another `revision`. */
export function startMessageEviction(queryClient: QueryClient): Unsubscribe {
  return subscribeToFetches(queryClient, query => {
    if (!isRouteQuery(query, ['listConversations'])) return;
    const { items } = query.state.data as RouteOutput<'listConversations'>;
    queryClient.removeQueries({
      queryKey: ['listMessages'],
      type: 'inactive',
      predicate({ state }) {
        const page = state.data as RouteOutput<'listMessages'> | undefined;
        return !items.some(
          ({ team, revision }) => team.id === page?.team.id && revision === page.revision,
        );
      },
    });
  });
}
