import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { homeQueryKey } from '@data/query/homeQuery';
import { prefetchWeekDetails } from '@data/query/prefetchWeekDetails';
import { invalidateRoutes } from '@data/query/routeQueries';
import { useHomeQuery, type RouteQuery } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

/** Refetches the agenda when the day or time zone changes, and when it is stale on focus. */
function useAgendaRefresh(): void {
  const { queryClient, time } = useRuntime();

  useEffect(
    () =>
      time.store.subscribe(({ today, timeZone }, previous) => {
        if (today !== previous.today || timeZone !== previous.timeZone) {
          invalidateRoutes(queryClient, ['getHome']);
        }
      }),
    [queryClient, time],
  );

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: homeQueryKey, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}

/** Delays the prefetch, so that it does not compete with the user's first requests. */
const prefetchDelayMs = 3_000;

function useDetailPrefetch({ data, dataUpdatedAt }: RouteQuery<'getHome'>): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!data) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(
      () => void prefetchWeekDetails(runtime, data.items, controller.signal),
      prefetchDelayMs,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [runtime, data, dataUpdatedAt]);
}

/** Reads the agenda, keeps it current, and caches the next week's details for offline use. */
export function useAgendaQuery(): RouteQuery<'getHome'> {
  const query = useHomeQuery();
  useAgendaRefresh();
  useDetailPrefetch(query);
  return query;
}
