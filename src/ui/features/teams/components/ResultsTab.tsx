import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultRow } from '@ui/shared/activities/list/ResultRow';
import { EmptyState } from '@ui/shared/components';

import { TeamActivityList } from './TeamActivityList';

export function ResultsTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TeamActivityList
      routeName="getTeamResults"
      teamId={teamId}
      renderItem={match => <ResultRow match={match} teamId={teamId} hasDate />}
      emptyState={
        <EmptyState
          icon="scoreboard-outline"
          title={t('teams.noResults')}
          message={t('teams.noResultsHint')}
        />
      }
    />
  );
}
