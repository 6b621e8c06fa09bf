import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageHistory } from '@domain/messageHistory';
import type { Message } from '@stickside/contract';
import { MenuSheet } from '@ui/shared/layout';
import { useIsOnline } from '@ui/shared/runtime';

import { useMarkMessagesReadMutation } from '../hooks/messageQueries';
import { useMessageActions } from '../hooks/useMessageActions';
import { useMessageHistory } from '../hooks/useMessageHistory';
import { getMessageTitle } from './MessageBubble';
import { MessageList } from './MessageList';
import { ReportSheet } from './ReportSheet';

/** Moves the read marker to `newestMessageId` while the screen is focused. */
function useMarkAsRead(newestMessageId: string | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useMarkMessagesReadMutation();
  useEffect(() => {
    if (newestMessageId && isFocused && isOnline) mutate({ params: { id: newestMessageId } });
  }, [newestMessageId, isFocused, isOnline, mutate]);
}

interface MessageThreadProps {
  teamId: string;
  latestPage: MessageHistory;
}

/** The messages and their sheets, which are mounted outside the list because it recycles its rows. */
export function MessageThread({ teamId, latestPage }: MessageThreadProps): ReactNode {
  const { t } = useTranslation();
  const history = useMessageHistory(teamId, latestPage);
  const [menuMessage, setMenuMessage] = useState<Message>();
  const [reportedMessage, setReportedMessage] = useState<Message>();
  const listActions = useMessageActions(history, setReportedMessage);
  useMarkAsRead(latestPage.items[0]?.id);
  return (
    <>
      <MessageList history={history} onOpenMenu={setMenuMessage} />
      {menuMessage && (
        <MenuSheet
          title={getMessageTitle(t, menuMessage)}
          actions={listActions(menuMessage)}
          onClose={() => setMenuMessage(undefined)}
        />
      )}
      {reportedMessage && (
        <ReportSheet message={reportedMessage} onClose={() => setReportedMessage(undefined)} />
      )}
    </>
  );
}
