import type { ReactElement, ReactNode } from 'react';

import type { ActivitySummary } from '@stickside/contract';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { QueryList } from '@ui/shared/layout';

import { useTeamActivitiesQuery, type TeamActivitiesRouteName } from '../hooks/teamQueries';
import { useMonthSections } from '../hooks/useMonthSections';

interface TeamActivityListProps {
  routeName: TeamActivitiesRouteName;
  teamId: string;
  renderItem: (activity: ActivitySummary) => ReactNode;
  emptyState: ReactElement;
}

/** A team's activities under month headers. */
export function TeamActivityList({
  routeName,
  teamId,
  renderItem,
  emptyState,
}: TeamActivityListProps): ReactNode {
  const query = useTeamActivitiesQuery(routeName, teamId);
  const sections = useMonthSections(query.data?.items);
  return (
    <QueryList
      query={query}
      sections={sections}
      renderItem={renderItem}
      ListHeaderComponent={routeName === 'getTeamSchedule' ? <LocalTimeNote /> : null}
      ListEmptyComponent={emptyState}
    />
  );
}
