import { useState } from 'react';

import type { ActivitySummary } from '@stickside/contract';
import type { RouteQuery } from '@ui/shared/api';
import { useToday } from '@ui/shared/runtime';

import { useDayActivitiesQuery } from './activityQueries';

interface DaySelection {
  day: string;
  setDay: (day: string) => void;
  query: RouteQuery<'listDayActivities'>;
  /** Only activities that are on `day` and still scheduled. */
  selectedActivities: ActivitySummary[];
  areSelected: (activities: ActivitySummary[]) => boolean;
  /** Selects `activities`, or deselects them when all of them are selected. */
  toggleActivities: (activities: ActivitySummary[]) => void;
  clearSelection: () => void;
}

export function useDaySelection(): DaySelection {
  const [day, setDay] = useState(useToday());
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const query = useDayActivitiesQuery(day);
  const selectedActivities = (query.data?.items ?? []).filter(
    ({ id, status }) => status === 'scheduled' && checkedIds.includes(id),
  );
  const selectedIds = selectedActivities.map(({ id }) => id);
  const areSelected = (activities: ActivitySummary[]): boolean =>
    activities.every(({ id }) => selectedIds.includes(id));

  return {
    day,
    setDay,
    query,
    selectedActivities,
    areSelected,
    toggleActivities(activities) {
      const ids = activities.map(({ id }) => id);
      const otherIds = selectedIds.filter(id => !ids.includes(id));
      setCheckedIds(areSelected(activities) ? otherIds : [...otherIds, ...ids]);
    },
    clearSelection: () => setCheckedIds([]),
  };
}
