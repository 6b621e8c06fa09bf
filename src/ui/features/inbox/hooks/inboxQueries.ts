import { useEffect } from 'react';

import { subscribeToHomeFetches } from '@data/query/homeQuery';
import { refreshInbox } from '@data/query/inboxCache';
import { usePagedRouteQuery, type PagedRouteQuery } from '@ui/shared/api';
import { useLanguage } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';

export function useInboxQuery(): PagedRouteQuery<'listNotifications'> {
  return usePagedRouteQuery('listNotifications', { query: { language: useLanguage() } });
}

/** Keeps the entries that Home's bell counts readable offline. */
export function useInboxPrefetch(): void {
  const { api, queryClient } = useRuntime();
  const language = useLanguage();
  useEffect(
    () =>
      subscribeToHomeFetches(queryClient, ({ unreadNotificationCount: unreadCount = 0 }) =>
        refreshInbox({ api, queryClient }, { language, unreadCount }),
      ),
    [api, queryClient, language],
  );
}
