import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNonRetryableError } from '@data/api/ApiError';
import { IconButton } from '@ui/shared/components';
import { HeroHeader, QueryContent, Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { Composer } from '../components/Composer';
import { ConductSheet } from '../components/ConductSheet';
import { MessageThread } from '../components/MessageThread';
import { useLatestMessagesQuery } from '../hooks/messageQueries';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const query = useLatestMessagesQuery(teamId);
  const team = isNonRetryableError(query.error) ? undefined : query.data?.team;
  const [isConductOpen, setIsConductOpen] = useState(false);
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
            <IconButton
              icon="information-outline"
              color="onHero"
              label={t('messages.conductAndBlocks')}
              onPress={() => setIsConductOpen(true)}
            />
          }
        />
      }
      footer={team && <Composer key={teamId} teamId={teamId} />}
    >
      <QueryContent query={query}>
        {page => (
          <MessageThread key={`${teamId}/${unblockCount}`} teamId={teamId} latestPage={page} />
        )}
      </QueryContent>
      {isConductOpen && (
        <ConductSheet
          onUnblocked={() => setUnblockCount(count => count + 1)}
          onClose={() => setIsConductOpen(false)}
        />
      )}
    </Screen>
  );
}
