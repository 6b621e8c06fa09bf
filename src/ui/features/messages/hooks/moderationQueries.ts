import { useTranslation } from 'react-i18next';

import { messageRouteNames } from '@data/query/routeGroups';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';

export function useReportedMessagesQuery(): RouteQuery<'listReportedMessages'> {
  return useRouteQuery('listReportedMessages', {});
}

export function useReportMessageMutation(): RouteMutation<'reportMessage'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useRouteMutation('reportMessage', {
    invalidates: messageRouteNames,
    onSuccess: () => showToast({ message: t('messages.reported') }),
  });
}

export function useDismissReportsMutation(): RouteMutation<'dismissMessageReports'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useRouteMutation('dismissMessageReports', {
    invalidates: messageRouteNames,
    onSuccess: () => showToast({ message: t('messages.reports.closed') }),
  });
}

export function useBlockedMembersQuery(): RouteQuery<'listBlockedMembers'> {
  return useRouteQuery('listBlockedMembers', {});
}

export function useBlockMemberMutation(
  onBlocked: (memberId: string) => void,
): RouteMutation<'blockMember'> {
  return useRouteMutation('blockMember', {
    invalidates: messageRouteNames,
    onSuccess: (_result, { params }) => onBlocked(params.id),
  });
}

export function useUnblockMemberMutation(onSuccess?: () => void): RouteMutation<'unblockMember'> {
  return useRouteMutation('unblockMember', { invalidates: messageRouteNames, onSuccess });
}
