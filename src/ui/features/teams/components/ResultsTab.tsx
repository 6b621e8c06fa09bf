import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteQuery } from '@ui/shared/api';
import { EmptyState } from '@ui/shared/components';
import { ResultRow } from '@ui/shared/fixtures/ResultRow';
import { QueryContent, SectionedList } from '@ui/shared/layout';

import { useMonthSections } from '../hooks/useMonthSections';

export function ResultsTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery('getTeamResults', { params: { id: teamId } });
  const sections = useMonthSections(query.data?.items);
  return (
    <QueryContent query={query}>
      {() => (
        <SectionedList
          query={query}
          sections={sections}
          renderItem={match => <ResultRow match={match} teamId={teamId} hasDate />}
          ListEmptyComponent={
            <EmptyState
              icon="scoreboard-outline"
              title={t('teams.noResults')}
              message={t('teams.noResultsHint')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
