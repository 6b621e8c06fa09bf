import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { appendOlderPage, mergeLatestPage, type MessageHistory } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

export interface LoadedHistory extends MessageHistory {
  isLoadingOlderPage: boolean;
  loadOlderPage: () => void;
  /** Applies the user's own change at once, also to older pages, which polling does not cover. */
  updateMessages: (update: (messages: Message[]) => Message[]) => void;
}

/** Joins each polled `latestPage` to the older messages that the screen has loaded. */
export function useMessageHistory(teamId: string, latestPage: MessageHistory): LoadedHistory {
  const { api } = useRuntime();
  const { showErrorToast } = useToast();
  const [history, setHistory] = useState(latestPage);
  const [mergedPage, setMergedPage] = useState(latestPage);
  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(current => mergeLatestPage(current, latestPage));
  }
  const { mutate, isPending } = useMutation({
    mutationFn: (cursor: string) =>
      api.request('listMessages', { params: { id: teamId }, query: { cursor } }),
    onSuccess: (page, cursor) => setHistory(current => appendOlderPage(current, page, cursor)),
    onError: showErrorToast,
  });
  return {
    ...history,
    isLoadingOlderPage: isPending,
    loadOlderPage() {
      if (history.nextCursor && !isPending) mutate(history.nextCursor);
    },
    updateMessages: update => setHistory(current => ({ ...current, items: update(current.items) })),
  };
}
