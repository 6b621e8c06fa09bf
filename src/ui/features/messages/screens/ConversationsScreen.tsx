import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@ui/shared/components';
import {
  QueryContent,
  Screen,
  ScrollContent,
  SetupEmptyState,
  TitleHeader,
} from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { BlockedMembersSheet } from '../components/BlockedMembersSheet';
import { ConversationRow } from '../components/ConversationRow';
import { RulesSheet } from '../components/RulesSheet';
import { useConversationsQuery } from '../hooks/messageQueries';

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useCurrentMember();
  const query = useConversationsQuery();
  const [openSheetName, setOpenSheetName] = useState<'rules' | 'blockedMembers'>();
  const closeSheet = (): void => setOpenSheetName(undefined);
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
                <SetupEmptyState
                  icon="message-outline"
                  title={t('messages.noConversations')}
                  message={t('messages.noConversationsHint')}
                  adminMessage={t('messages.noConversationsAdminHint')}
                  adminAction={{
                    label: t('admin.roles.addToTeam'),
                    onPress: () => navigation.navigate('AdminMember', { member }),
                  }}
                />
              )}
            </RowGroup>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="whistle" tone="duty" />}
                title={t('messages.rules.title')}
                subtitle={t('messages.rules.summary')}
                onPress={() => setOpenSheetName('rules')}
              />
              <ListRow
                leading={<IconTile icon="account-cancel-outline" tone="neutral" />}
                title={t('messages.blockedMembers')}
                onPress={() => setOpenSheetName('blockedMembers')}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
      {openSheetName === 'rules' && <RulesSheet onClose={closeSheet} />}
      {openSheetName === 'blockedMembers' && <BlockedMembersSheet onClose={closeSheet} />}
    </Screen>
  );
}
