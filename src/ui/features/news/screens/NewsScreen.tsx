import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@ui/shared/components';
import { QueryContent, Screen, TitleHeader } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { NewsList } from '../components/NewsList';
import { useNewsQuery } from '../hooks/newsQueries';

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const newsQuery = useNewsQuery();
  const createAction = newsQuery.data?.canCreate
    ? { label: t('news.write'), onPress: () => navigation.navigate('NewsForm', {}) }
    : undefined;
  return (
    <Screen
      header={
        <TitleHeader
          title={t('common.tabs.News')}
          action={
            createAction && <Button variant="soft" size="small" icon="plus" {...createAction} />
          }
        />
      }
    >
      <QueryContent query={newsQuery}>
        {({ items, sponsors }) => (
          <NewsList
            items={items}
            sponsors={sponsors}
            query={newsQuery}
            ListEmptyComponent={
              <EmptyState
                icon="newspaper-variant-outline"
                title={t('news.empty')}
                message={t('news.emptyHint')}
                action={
                  createAction ?? {
                    label: t('news.readNational'),
                    onPress: () => navigation.navigate('NationalNews'),
                  }
                }
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
