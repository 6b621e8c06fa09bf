import { cacheReadState } from '@data/query/inboxCache';
import { invalidateRoutes } from '@data/query/routeQueries';

import { useRouteMutation, type RouteMutation } from '../api';
import { useRuntime } from '../runtime';

/** A failure shows no error: the entries stay unread, and the inbox marks them when it next opens. */
export function useMarkReadMutation(
  onMarked?: (ids: string[]) => void,
): RouteMutation<'markNotificationsRead'> {
  const { queryClient } = useRuntime();
  return useRouteMutation('markNotificationsRead', {
    invalidates: [],
    onSuccess({ unreadCount }, { body = {} }) {
      const { ids = [], data } = body;
      onMarked?.(ids);
      cacheReadState(queryClient, ids, unreadCount);
      if (data) invalidateRoutes(queryClient, ['listNotifications']);
    },
    onError: () => undefined,
  });
}
