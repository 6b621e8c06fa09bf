import { getDayStart, getLocalDate } from '@domain/dates';
import type { Services } from '@domain/services/Services';

import type { ApiClient } from '../api/ApiClient';
import type { Favourites } from '../Favourites';
import type { SessionManager } from '../SessionManager';
import type { RouteQueryOptions } from './routeQueries';

/** Holds neither the day nor the favourites, so the cached agenda outlives a change of either. */
export const homeQueryKey = ['getHome'];

interface HomeQueryDependencies {
  services: Pick<Services, 'clock'>;
  api: ApiClient;
  session: SessionManager;
  favourites: Favourites;
}

/** Home's response also refreshes the session's roles and modules, and drops deleted favourites. */
export function getHomeQueryOptions({
  services,
  api,
  session,
  favourites,
}: HomeQueryDependencies): RouteQueryOptions<'getHome'> {
  return {
    queryKey: homeQueryKey,
    async queryFn() {
      const home = await api.request('getHome', {
        query: {
          teamIds: favourites.getTeamIds().join(',') || undefined,
          from: getDayStart(getLocalDate(services.clock.now())),
        },
      });
      session.refresh(home);
      favourites.removeTeams(home.unknownTeamIds);
      return home;
    },
  };
}
