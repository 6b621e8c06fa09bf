import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNonRetryableError } from '@data/api/ApiError';
import { HeroHeader, MenuButton, QueryContent, Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { BlockedMembersSheet } from '../components/BlockedMembersSheet';
import { Composer } from '../components/Composer';
import { MessageThread } from '../components/MessageThread';
import { RulesSheet } from '../components/RulesSheet';
import { useLatestMessagesQuery } from '../hooks/messageQueries';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const query = useLatestMessagesQuery(teamId);
  const team = isNonRetryableError(query.error) ? undefined : query.data?.team;
  const hasAcceptedRules = query.data?.hasAcceptedRules ?? false;
  const [openSheetName, setOpenSheetName] = useState<'rules' | 'blockedMembers'>();
  const closeSheet = (): void => setOpenSheetName(undefined);
  // An unblock discards the loaded older pages, which lack that member's messages.
  const [unblockCount, setUnblockCount] = useState(0);
  return (
    <Screen
      hasHero
      header={
        <HeroHeader
          title={
            team ? (
              <TeamName teamId={teamId} name={team.name} variant="subheading" isOnHero />
            ) : (
              t('messages.title')
            )
          }
          action={
            <MenuButton
              color="onHero"
              title={t('messages.title')}
              actions={[
                {
                  label: t('messages.rules.title'),
                  icon: 'whistle',
                  onPress: () => setOpenSheetName('rules'),
                },
                {
                  label: t('messages.blockedMembers'),
                  icon: 'account-cancel-outline',
                  onPress: () => setOpenSheetName('blockedMembers'),
                },
              ]}
            />
          }
        />
      }
      footer={team && <Composer key={teamId} teamId={teamId} hasAcceptedRules={hasAcceptedRules} />}
    >
      <QueryContent query={query}>
        {page => (
          <MessageThread key={`${teamId}/${unblockCount}`} teamId={teamId} latestPage={page} />
        )}
      </QueryContent>
      {openSheetName === 'rules' && <RulesSheet onClose={closeSheet} />}
      {openSheetName === 'blockedMembers' && (
        <BlockedMembersSheet
          onUnblocked={() => setUnblockCount(count => count + 1)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
