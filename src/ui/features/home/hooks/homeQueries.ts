import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { homeQueryKey } from '@data/query/homeQuery';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { DeclinedTask } from '@stickside/contract';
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

export function useUnreadNotificationCount(): number {
  return useHomeQuery().data?.unreadNotificationCount ?? 0;
}

export function useDeclinedTasks(): DeclinedTask[] {
  return useHomeQuery().data?.declinedTasks ?? [];
}

/** Reads the agenda, and keeps it current. */
export function useAgendaQuery(): RouteQuery<'getHome'> {
  const query = useHomeQuery();
  useAgendaRefresh();
  return query;
}
