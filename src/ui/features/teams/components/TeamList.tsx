import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';
import { type ListSection, QueryList } from '@ui/shared/layout';

import type { ListedTeam } from '../hooks/useTeamSections';

/** A star can add a row to Favourites, which must not move the rows that are on screen. */
const anchoredScrollPosition = { disabled: false };

interface TeamListProps {
  query: UseQueryResult;
  sections: ListSection<ListedTeam>[];
  searchText: string;
  renderItem: (team: ListedTeam) => ReactNode;
}

export function TeamList({ searchText, ...listProps }: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="account-group-outline"
        title={t('teams.noTeams')}
        message={t('teams.noTeamsHint')}
      />
    ) : (
      <EmptyState icon="magnify" title={t('teams.noneFound')} message={t('teams.noneFoundHint')} />
    );
  return (
    <QueryList
      // Each search starts at the top.
      key={searchText}
      {...listProps}
      maintainVisibleContentPosition={anchoredScrollPosition}
      ListEmptyComponent={emptyState}
    />
  );
}
