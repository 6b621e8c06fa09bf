import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { inboxPageSize, type InboxEntry } from '@stickside/contract';
import { useMarkReadMutation } from '@ui/shared/notifications/readStateQueries';
import { useIsOnline } from '@ui/shared/runtime';

interface ReadState {
  isHighlighted: (entry: InboxEntry) => boolean;
  removeHighlight: (entry: InboxEntry) => void;
}

/**
 * Marks the listed `entries` as read, which clears Home's bell. Those that were unread stay
 * highlighted until they are opened or the screen closes.
 */
export function useReadState(entries: InboxEntry[] | undefined): ReadState {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const { mutate } = useMarkReadMutation(ids => setMarkedIds(previous => [...previous, ...ids]));

  useEffect(() => {
    const unreadIds = entries?.flatMap(({ id, isRead }) => (isRead ? [] : id)) ?? [];
    if (isFocused && isOnline && unreadIds.length > 0) {
      mutate({ body: { ids: unreadIds.slice(0, inboxPageSize) } });
    }
  }, [entries, isFocused, isOnline, mutate]);

  return {
    isHighlighted: ({ id, isRead }) =>
      (!isRead || markedIds.includes(id)) && !openedIds.includes(id),
    removeHighlight: ({ id }) => setOpenedIds(previous => [...previous, id]),
  };
}
