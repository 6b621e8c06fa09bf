import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';
import { ResultRow } from '@ui/shared/activities/list/ResultRow';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { EmptyState } from '@ui/shared/components';
import { QueryList } from '@ui/shared/layout';

import { useClubResultsQuery } from '../hooks/clubQueries';

function renderResult(match: ActivitySummary): ReactNode {
  return <ResultRow match={match} />;
}

/** The scores of all teams by day, latest first. */
export function ClubResults(): ReactNode {
  const { t } = useTranslation();
  const query = useClubResultsQuery();
  const sections = useDaySections(query.data?.items ?? []);
  return (
    <QueryList
      hasStickyHeaders
      query={query}
      sections={sections}
      renderItem={renderResult}
      ListEmptyComponent={
        <EmptyState
          icon="scoreboard-outline"
          title={t('club.noResults')}
          message={t('club.noResultsHint')}
        />
      }
    />
  );
}
