import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { addDays, getDayStart } from '@domain/dates';
import type { ActivitySummary, RouteOutput } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { useToday } from '@ui/shared/runtime';

interface DaySelection {
  day: string;
  setDay: (day: string) => void;
  query: UseQueryResult<RouteOutput<'listDayActivities'>>;
  /** Only activities that are on `day` and still scheduled. */
  selectedIds: string[];
  areSelected: (activities: ActivitySummary[]) => boolean;
  /** Selects `activities`, or deselects them when all of them are selected. */
  toggleActivities: (activities: ActivitySummary[]) => void;
  clearSelection: () => void;
}

export function useDaySelection(): DaySelection {
  const [day, setDay] = useState(useToday());
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const query = useRouteQuery('listDayActivities', {
    query: { from: getDayStart(day), to: getDayStart(addDays(day, 1)) },
  });
  const selectedIds = (query.data?.items ?? [])
    .filter(({ id, status }) => status === 'scheduled' && checkedIds.includes(id))
    .map(({ id }) => id);
  const areSelected = (activities: ActivitySummary[]): boolean =>
    activities.every(({ id }) => selectedIds.includes(id));

  return {
    day,
    setDay,
    query,
    selectedIds,
    areSelected,
    toggleActivities(activities) {
      const ids = activities.map(({ id }) => id);
      const otherIds = selectedIds.filter(id => !ids.includes(id));
      setCheckedIds(areSelected(activities) ? otherIds : [...otherIds, ...ids]);
    },
    clearSelection: () => setCheckedIds([]),
  };
}
