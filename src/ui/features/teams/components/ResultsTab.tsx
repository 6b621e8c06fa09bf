import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultRow } from '@ui/shared/activities/list/ResultRow';
import { EmptyState } from '@ui/shared/components';
import { QueryList } from '@ui/shared/layout';

import { useTeamResultsQuery } from '../hooks/teamQueries';
import { useMonthSections } from '../hooks/useMonthSections';

export function ResultsTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTeamResultsQuery(teamId);
  const sections = useMonthSections(query.data?.items);
  return (
    <QueryList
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
  );
}
