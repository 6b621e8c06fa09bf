import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { QueryContent, Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';

import { ConductNote, ConductSheet } from '../components/ConductSheet';
import { ConversationRow } from '../components/ConversationRow';
import { useConversationsQuery } from '../hooks/messageQueries';

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useConversationsQuery();
  const [isConductOpen, setIsConductOpen] = useState(false);
  return (
    <Screen header={<TitleHeader title={t('messages.title')} />}>
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollContent query={query} gap="xl">
            <RowGroup>
              {items.map(conversation => (
                <ConversationRow key={conversation.team.id} conversation={conversation} />
              ))}
              {items.length === 0 && (
                <EmptyState
                  icon="message-outline"
                  title={t('messages.noConversations')}
                  message={t('messages.noConversationsHint')}
                />
              )}
            </RowGroup>
            <RowGroup>
              <ConductNote />
              <ListRow
                leading={<IconTile icon="account-cancel-outline" tone="neutral" />}
                title={t('messages.blockedMembers')}
                onPress={() => setIsConductOpen(true)}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
      {isConductOpen && <ConductSheet onClose={() => setIsConductOpen(false)} />}
    </Screen>
  );
}
