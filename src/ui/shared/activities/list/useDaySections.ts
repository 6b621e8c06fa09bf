import { useMemo } from 'react';

import { getLocalDate } from '@domain/dates';
import { groupBy, type ActivitySummary } from '@stickside/contract';

import { useFormatters, type Formatters } from '../../i18n';
import type { ListSection } from '../../layout';

export function buildDaySection<Item>(
  formatters: Formatters,
  day: string,
  items: Item[],
): ListSection<Item> {
  return {
    key: day,
    title: formatters.formatRelativeDay(day) ?? formatters.formatPattern(day, 'dddd'),
    detail: formatters.formatDate(day),
    items,
  };
}

/**
 * Groups `activities` by their local day, under headers such as "Today 11 March". Those that
 * started before `firstDay` are listed under that day.
 */
export function useDaySections<Activity extends ActivitySummary>(
  activities: readonly Activity[],
  firstDay = '',
): ListSection<Activity>[] {
  const formatters = useFormatters();
  return useMemo(() => {
    const activitiesByDay = groupBy(activities, ({ startsAt }) => {
      const day = getLocalDate(startsAt);
      return day < firstDay ? firstDay : day;
    });
    return [...activitiesByDay].map(([day, items]) => buildDaySection(formatters, day, items));
  }, [activities, firstDay, formatters]);
}
