import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { messageRouteNames } from '@data/query/routeGroups';
import { createRouteFilter } from '@data/query/routeQueries';
import { reloadHistory, type MessageHistory } from '@domain/messageHistory';
import type { Message, RouteInput, RouteOutput } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';
import { useRuntime } from '@ui/shared/runtime';

type MessagePage = RouteOutput<'listMessages'>;

const conversationsPollIntervalMs = 15_000;
const messagesPollIntervalMs = 3_000;

export function useConversationsQuery(): RouteQuery<'listConversations'> {
  return useRouteQuery(
    'listConversations',
    {},
    { staleTime: 0, refetchInterval: conversationsPollIntervalMs },
  );
}

function getLatestPageInput(teamId: string): RouteInput<'listMessages'> {
  return { params: { id: teamId }, query: {} };
}

/** Polls the latest page while the screen is focused and the app is in the foreground. */
export function useLatestMessagesQuery(teamId: string): RouteQuery<'listMessages'> {
  return useRouteQuery('listMessages', getLatestPageInput(teamId), {
    staleTime: 0,
    refetchInterval: messagesPollIntervalMs,
  });
}

/** Fetches the page at `cursor` outside the query cache, so that polling does not refetch it. */
export function useLoadOlderPageMutation(
  teamId: string,
  onSuccess: (page: MessagePage, cursor: string) => void,
): UseMutationResult<MessagePage, Error, string> {
  const { api } = useRuntime();
  const { showErrorToast } = useToast();
  return useMutation<MessagePage, Error, string>({
    mutationFn: cursor =>
      api.request('listMessages', { params: { id: teamId }, query: { cursor } }),
    onSuccess,
    onError: showErrorToast,
  });
}

interface ReloadRequest {
  latestPage: MessageHistory;
  messageCount: number;
}

export function useReloadHistoryMutation(
  teamId: string,
  onSuccess: (history: MessageHistory, request: ReloadRequest) => void,
): UseMutationResult<MessageHistory, Error, ReloadRequest> {
  const { api } = useRuntime();
  return useMutation<MessageHistory, Error, ReloadRequest>({
    mutationFn: ({ latestPage, messageCount }) =>
      reloadHistory(latestPage, messageCount, cursor =>
        api.request('listMessages', { params: { id: teamId }, query: { cursor } }),
      ),
    onSuccess,
  });
}

export function useSendMessageMutation(
  teamId: string,
  onSent: (sentBody: string) => void,
): SaveMutation<{ body: string }, Message> {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { showToast } = useToast();
  const setRouteData = useSetRouteData();
  return useSaveMutation({
    create: body => api.request('sendMessage', { params: { id: teamId }, body }),
    invalidates: messageRouteNames,
    onSuccess(message, values) {
      setRouteData('listMessages', getLatestPageInput(teamId), page =>
        page?.items.every(({ id }) => id !== message.id)
          ? { ...page, items: [message, ...page.items] }
          : page,
      );
      onSent(values.body);
    },
    onError: error =>
      showToast({
        kind: 'error',
        message: t('messages.sendFailed', { reason: translateError(t, error) }),
      }),
  });
}

export function useAcceptRulesMutation(): RouteMutation<'acceptMessageRules'> {
  const { queryClient } = useRuntime();
  return useRouteMutation('acceptMessageRules', {
    invalidates: ['listMessages'],
    onSuccess: () =>
      queryClient.setQueriesData<MessagePage>(
        createRouteFilter(['listMessages']),
        page => page && { ...page, hasAcceptedRules: true },
      ),
  });
}

export function useMarkMessagesReadMutation(): RouteMutation<'markMessagesRead'> {
  return useRouteMutation('markMessagesRead', {
    invalidates: ['listConversations'],
    // No toast: the next message, focus event or reconnection repeats the request.
    onError: () => undefined,
  });
}

export function useDeleteMessageMutation(
  onDeleted: (messageId: string) => void,
): RouteMutation<'deleteMessage'> {
  return useRouteMutation('deleteMessage', {
    invalidates: messageRouteNames,
    onSuccess: (_result, { params }) => onDeleted(params.id),
  });
}
