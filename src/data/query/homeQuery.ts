import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { RouteOutput } from '@stickside/contract';

import type { Favourites } from '../Favourites';
import type { SessionManager } from '../SessionManager';
import type { AgendaLoader } from './AgendaLoader';
import { isRouteQuery, subscribeToFetches, type RouteQueryOptions } from './routeQueries';

/** Omits `from` and `teamIds`, so the cached agenda stays readable after either changes. */
export const homeQueryKey = ['getHome'];

interface HomeQueryDependencies {
  agendaLoader: AgendaLoader;
  session: SessionManager;
  favourites: Favourites;
}

/** Home's response also refreshes the session's roles and modules, and drops deleted favourites. */
export function getHomeQueryOptions({
  agendaLoader,
  session,
  favourites,
}: HomeQueryDependencies): RouteQueryOptions<'getHome'> {
  return {
    queryKey: homeQueryKey,
    async queryFn() {
      const home = await agendaLoader.loadHome();
      session.refresh(home);
      favourites.removeTeams(home.unknownTeamIds);
      return home;
    },
  };
}

export function subscribeToHomeFetches(
  queryClient: QueryClient,
  listener: (home: RouteOutput<'getHome'>) => void,
): Unsubscribe {
  return subscribeToFetches(queryClient, query => {
    if (isRouteQuery(query, ['getHome'])) listener(query.state.data as RouteOutput<'getHome'>);
  });
}
