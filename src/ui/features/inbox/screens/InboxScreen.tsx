import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import { groupBy, inboxDayCount, type InboxEntry } from '@stickside/contract';
import { buildDaySection } from '@ui/shared/activities/list/useDaySections';
import { EmptyState, IconButton } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { HeroHeader, QueryList, Screen } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useOpenTarget } from '@ui/shared/notifications/notificationTargets';

import { InboxRow } from '../components/InboxRow';
import { useInboxQuery } from '../hooks/inboxQueries';
import { useReadState } from '../hooks/useReadState';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatters = useFormatters();
  const openTarget = useOpenTarget();
  const query = useInboxQuery();
  const { isHighlighted, removeHighlight } = useReadState(query.data?.items);
  const entriesByDay = groupBy(query.data?.items ?? [], ({ createdAt }) => getLocalDate(createdAt));

  function openEntry(entry: InboxEntry): void {
    removeHighlight(entry);
    openTarget(entry.data);
  }

  return (
    <Screen
      hasHero
      header={
        <HeroHeader
          title={t('notifications.title')}
          action={
            <IconButton
              icon="cog-outline"
              color="onHero"
              label={t('inbox.settings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <QueryList
        query={query}
        sections={[...entriesByDay].map(([day, items]) => buildDaySection(formatters, day, items))}
        renderItem={entry => (
          <InboxRow
            entry={entry}
            isHighlighted={isHighlighted(entry)}
            onPress={() => openEntry(entry)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty')}
            message={t('inbox.emptyHint', { dayCount: inboxDayCount })}
          />
        }
      />
    </Screen>
  );
}
