import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { InboxEntry, Language, RouteName, RouteOutput } from '@stickside/contract';

import type { ApiClient } from '../api/ApiClient';
import { getPagedQueryOptions, invalidateRoutes } from './routeQueries';

type InboxPages = InfiniteData<RouteOutput<'listNotifications'>>;

/** Requests the inbox when `unreadCount`, from Home's response, differs from the cached inbox's. */
export function refreshInbox(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  { language, unreadCount }: { language: Language; unreadCount: number },
): void {
  const options = getPagedQueryOptions(api, 'listNotifications', { query: { language } });
  const cachedPage = queryClient.getQueryData<InboxPages>(options.queryKey)?.pages[0];
  if (unreadCount === (cachedPage?.unreadCount ?? 0)) return;
  invalidateRoutes(queryClient, ['listNotifications']);
  // The inbox screen repeats a failed request, and reports its error.
  queryClient.infiniteQuery(options).catch(() => undefined);
}

/** Edits cached data without making it fresh. A request in flight, which would undo the edit, is repeated. */
function editRouteData<Data>(
  queryClient: QueryClient,
  routeName: RouteName,
  edit: (data: Data) => Data,
): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: [routeName] })) {
    queryClient.setQueryData<Data>(queryKey, data => data && edit(data), {
      updatedAt: state.dataUpdatedAt,
    });
    if (state.isInvalidated || state.fetchStatus !== 'idle')
      void queryClient.invalidateQueries({ queryKey });
  }
}

/** Writes the result of `markNotificationsRead` into the cached inbox and Home. */
export function cacheReadState(queryClient: QueryClient, ids: string[], unreadCount: number): void {
  const markEntry = (entry: InboxEntry): InboxEntry =>
    ids.includes(entry.id) ? { ...entry, isRead: true } : entry;
  editRouteData<InboxPages>(queryClient, 'listNotifications', inbox => ({
    ...inbox,
    pages: inbox.pages.map(page => ({ ...page, items: page.items.map(markEntry), unreadCount })),
  }));
  editRouteData<RouteOutput<'getHome'>>(queryClient, 'getHome', home => ({
    ...home,
    unreadNotificationCount: unreadCount,
  }));
}
