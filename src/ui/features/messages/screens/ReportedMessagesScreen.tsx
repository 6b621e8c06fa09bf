import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';
import { Screen, TitleHeader, QueryList } from '@ui/shared/layout';

import { ReportCard } from '../components/ReportCard';
import { useReportedMessagesQuery } from '../hooks/moderationQueries';

export function ReportedMessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReportedMessagesQuery();
  return (
    <Screen
      header={
        <TitleHeader title={t('messages.reports.title')} subtitle={t('messages.reports.intro')} />
      }
    >
      <QueryList
        query={query}
        layout="cards"
        sections={[{ key: 'reports', items: query.data?.items ?? [] }]}
        renderItem={message => <ReportCard message={message} />}
        ListEmptyComponent={
          <EmptyState
            icon="shield-check-outline"
            title={t('messages.reports.empty')}
            message={t('messages.reports.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
