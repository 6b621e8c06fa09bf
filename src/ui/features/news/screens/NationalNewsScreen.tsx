import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment, EmptyState } from '@ui/shared/components';
import { QueryContent, RecycledList, Screen, TitleHeader } from '@ui/shared/layout';

import { NationalNewsRow } from '../components/NewsCards';
import { useNationalNewsQuery } from '../hooks/newsQueries';

interface EmptyFeedProps {
  isConfigured: boolean;
  fetchedAt: string | null;
  onRetry: () => void;
}

function EmptyFeed({ isConfigured, fetchedAt, onRetry }: EmptyFeedProps): ReactNode {
  const { t } = useTranslation();
  if (!isConfigured) {
    return (
      <EmptyState
        icon="earth-off"
        title={t('news.nationalUnconfigured')}
        message={t('news.nationalUnconfiguredHint')}
      />
    );
  }
  if (fetchedAt === null) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('news.nationalUnavailable')}
        message={t('news.nationalUnavailableHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon="earth"
      title={t('news.nationalEmpty')}
      message={t('news.nationalEmptyHint')}
    />
  );
}

export function NationalNewsScreen(): ReactNode {
  const { t } = useTranslation();
  const newsQuery = useNationalNewsQuery();
  return (
    <Screen header={<TitleHeader title={t('news.national')} />}>
      <QueryContent query={newsQuery}>
        {({ items, ...feedStatus }) => (
          <RecycledList
            query={newsQuery}
            data={items}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                <NationalNewsRow {...item} />
              </CardSegment>
            )}
            ListEmptyComponent={
              <EmptyFeed {...feedStatus} onRetry={() => void newsQuery.refetch()} />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
