import type { ReactElement, ReactNode } from 'react';

import type { ActivitySummary } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { QueryList } from '@ui/shared/layout';

import { useMonthSections } from '../hooks/useMonthSections';

interface TeamActivityListProps {
  routeName: 'getTeamSchedule' | 'getTeamResults';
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
  const query = useRouteQuery(routeName, { params: { id: teamId } });
  const sections = useMonthSections(query.data?.items);
  return (
    <QueryList
      query={query}
      sections={sections}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
    />
  );
}
