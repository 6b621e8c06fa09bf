import { useMemo } from 'react';

import { groupBy, type ActivitySummary } from '@stickside/contract';
import { useFormatters } from '@ui/shared/i18n';
import type { ListSection } from '@ui/shared/layout';
import { useToday } from '@ui/shared/runtime';

/** Groups `activities` by their local month. A header names the year when it is not this year. */
export function useMonthSections(
  activities: readonly ActivitySummary[] | undefined,
): ListSection<ActivitySummary>[] {
  const { formatPattern } = useFormatters();
  const year = formatPattern(useToday(), 'YYYY');
  return useMemo(() => {
    const activitiesByMonth = groupBy(activities ?? [], ({ startsAt }) =>
      formatPattern(startsAt, 'YYYY-MM'),
    );
    return [...activitiesByMonth].map(([month, items]) => ({
      key: month,
      title: formatPattern(month, month.startsWith(year) ? 'MMMM' : 'MMMM YYYY'),
      items,
    }));
  }, [activities, formatPattern, year]);
}
