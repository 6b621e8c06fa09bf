import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NationalNewsItem } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { CardSegment, EmptyState, Icon, ListRow } from '@ui/shared/components';
import { useLinkOpener } from '@ui/shared/feedback';
import { joinDetails } from '@ui/shared/i18n';
import { QueryContent, RecycledList, Screen, TitleHeader } from '@ui/shared/layout';
import { getHostName } from '@ui/shared/links/linkParsing';

import { useFormatPublicationDay } from '../hooks/useFormatPublicationDay';

function NationalNewsRow({ title, url, publishedAt }: NationalNewsItem): ReactNode {
  const { openUrl } = useLinkOpener();
  const formatPublicationDay = useFormatPublicationDay();
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={joinDetails(publishedAt && formatPublicationDay(publishedAt), getHostName(url))}
      trailing={<Icon name="open-in-new" size={18} />}
      hasChevron={false}
      onPress={() => openUrl(url)}
    />
  );
}

export function NationalNewsScreen(): ReactNode {
  const { t } = useTranslation();
  const newsQuery = useRouteQuery('listNationalNews', {});
  return (
    <Screen header={<TitleHeader title={t('news.national')} />}>
      <QueryContent query={newsQuery}>
        {({ items, isConfigured }) => (
          <RecycledList
            query={newsQuery}
            data={items}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                <NationalNewsRow {...item} />
              </CardSegment>
            )}
            ListEmptyComponent={
              isConfigured ? (
                <EmptyState
                  icon="earth"
                  title={t('news.nationalEmpty')}
                  message={t('news.nationalEmptyHint')}
                  action={{ label: t('common.retry'), onPress: () => void newsQuery.refetch() }}
                />
              ) : (
                <EmptyState
                  icon="earth-off"
                  title={t('news.nationalUnconfigured')}
                  message={t('news.nationalUnconfiguredHint')}
                />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
