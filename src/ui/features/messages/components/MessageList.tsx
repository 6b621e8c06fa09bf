import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMessageRows, type MessageRow } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';
import { Button, EmptyState } from '@ui/shared/components';
import { RecycledList, ScrollContent } from '@ui/shared/layout';
import { useIsOnline } from '@ui/shared/runtime';

import type { LoadedHistory } from '../hooks/useMessageHistory';
import { MessageBubble } from './MessageBubble';

/** Starts at the newest message, and follows new ones unless the user has scrolled up. */
const bottomAnchor = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  history: LoadedHistory;
  onOpenMenu: (message: Message) => void;
}

export function MessageList({ history, onOpenMenu }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const { items, nextCursor, isLoadingOlderPage, loadOlderPage } = history;
  const rows = useMemo(() => buildMessageRows(items), [items]);
  const sentMessageId = items[0]?.isOwn ? items[0].id : undefined;
  const initialSentMessageId = useRef(sentMessageId);

  useEffect(() => {
    if (sentMessageId && sentMessageId !== initialSentMessageId.current)
      listRef.current?.scrollToEnd();
  }, [sentMessageId]);

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="message-outline"
          title={t('messages.noMessages')}
          message={t('messages.noMessagesHint')}
        />
      </ScrollContent>
    );
  }
  return (
    <RecycledList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.message.id}
      getItemType={row => (row.message.isOwn ? 'own' : 'other')}
      renderItem={({ item }) => <MessageBubble {...item} onOpenMenu={onOpenMenu} />}
      maintainVisibleContentPosition={bottomAnchor}
      onStartReached={isOnline ? loadOlderPage : undefined}
      onStartReachedThreshold={1}
      ListHeaderComponent={
        nextCursor ? (
          <Button
            label={t('messages.earlier')}
            variant="plain"
            size="small"
            isLoading={isLoadingOlderPage}
            onPress={loadOlderPage}
          />
        ) : null
      }
    />
  );
}
