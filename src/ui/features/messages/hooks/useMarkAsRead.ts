import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRouteMutation } from '@ui/shared/api';
import { useIsOnline } from '@ui/shared/runtime';

/** Moves the read marker to `newestMessageId` while the conversation is on screen. */
export function useMarkAsRead(newestMessageId: string | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useRouteMutation('markMessagesRead', {
    invalidates: ['listConversations'],
    // The next message, visit or reconnection sends the marker again.
    onError: () => undefined,
  });
  useEffect(() => {
    if (newestMessageId && isFocused && isOnline) mutate({ params: { id: newestMessageId } });
  }, [newestMessageId, isFocused, isOnline, mutate]);
}
