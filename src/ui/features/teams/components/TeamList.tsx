import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';
import { QueryList, SetupEmptyState, type QueryListProps } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

/** A star can add a row to Favourites, which must not move the rows that are on screen. */
const anchoredScrollPosition = { disabled: false };

interface TeamListProps<Item> extends QueryListProps<Item> {
  searchText: string;
}

export function TeamList<Item extends { id: string }>({
  searchText,
  ...listProps
}: TeamListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const emptyState =
    searchText === '' ? (
      <SetupEmptyState
        icon="account-group-outline"
        title={t('teams.noTeams')}
        message={t('teams.noTeamsHint')}
        adminAction={{
          label: t('admin.team.add'),
          onPress: () => navigation.navigate('TeamForm', {}),
        }}
      />
    ) : (
      <EmptyState icon="magnify" title={t('teams.noneFound')} message={t('teams.noneFoundHint')} />
    );
  return (
    <QueryList
      // Each search starts at the top.
      key={searchText}
      maintainVisibleContentPosition={anchoredScrollPosition}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}
