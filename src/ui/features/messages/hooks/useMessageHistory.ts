import { useEffect, useState } from 'react';

import { appendOlderPage, mergeLatestPage, type MessageHistory } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';

import { useLoadOlderPageMutation, useReloadHistoryMutation } from './messageQueries';

export interface LoadedHistory extends MessageHistory {
  isLoadingOlderPage: boolean;
  loadOlderPage: () => void;
  /** Applies `update` to all loaded messages, including the older pages, which are not polled. */
  updateMessages: (update: (messages: Message[]) => Message[]) => void;
}

/** Joins each polled `latestPage` to the loaded older messages, which a new `revision` reloads. */
export function useMessageHistory(teamId: string, latestPage: MessageHistory): LoadedHistory {
  const [history, setHistory] = useState(latestPage);
  const [mergedPage, setMergedPage] = useState(latestPage);
  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(current => mergeLatestPage(current, latestPage));
  }
  const olderPageMutation = useLoadOlderPageMutation(teamId, (page, cursor) =>
    setHistory(current => appendOlderPage(current, page, cursor)),
  );
  const { mutate: reload, isPending: isReloading } = useReloadHistoryMutation(
    teamId,
    (reloadedHistory, request) => {
      setHistory(reloadedHistory);
      setMergedPage(request.latestPage);
    },
  );
  const isLoadingOlderPage = olderPageMutation.isPending;
  const needsReload =
    history.revision !== latestPage.revision && !isLoadingOlderPage && !isReloading;
  const messageCount = history.items.length;
  useEffect(() => {
    if (needsReload) reload({ latestPage, messageCount });
  }, [needsReload, reload, latestPage, messageCount]);
  return {
    ...history,
    isLoadingOlderPage,
    loadOlderPage() {
      if (history.nextCursor && !isLoadingOlderPage) olderPageMutation.mutate(history.nextCursor);
    },
    updateMessages: update => setHistory(current => ({ ...current, items: update(current.items) })),
  };
}
