import { invalidateRoutes } from '@data/query/routeQueries';
import { useHomeQuery, useRouteMutation, useRouteQuery, type RouteMutation } from '@ui/shared/api';
import { useRuntime, useSession } from '@ui/shared/runtime';

export function useUnreadMessageCount(): number {
  return useRouteQuery('listConversations', {}).data?.totalUnreadCount ?? 0;
}

export function useReportedMessageCount(): number {
  const { club, member } = useSession();
  const isModerator = club.modules.chat && member?.isAdmin === true;
  const { data } = useRouteQuery('listConversations', {}, { enabled: isModerator });
  return isModerator ? (data?.reportedMessageCount ?? 0) : 0;
}

/** Returns a function that refetches both counts, and Home for the profile, modules and calendar. */
export function useRefetchMoreScreen(): () => Promise<{ error: Error | null }> {
  const { queryClient } = useRuntime();
  const homeQuery = useHomeQuery();
  return () => {
    invalidateRoutes(queryClient, ['listConversations']);
    return homeQuery.refetch();
  };
}

export function useUpdateLanguageMutation(): RouteMutation<'updateMe'> {
  const { session } = useRuntime();
  return useRouteMutation('updateMe', {
    invalidates: [],
    onSuccess: member => session.refresh({ member }),
    // No toast: the next reconnection or launch repeats the request.
    onError: () => undefined,
  });
}
