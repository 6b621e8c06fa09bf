import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEnded, type ActivitySummary } from '@stickside/contract';
import type { ListSection } from '@ui/shared/layout';
import { useNow } from '@ui/shared/runtime';

import { useMonthSections } from './useMonthSections';

/** Returns the ended `trainings`, and then the others among `items` by month. No section is empty. */
export function useScheduleSections(
  items: readonly ActivitySummary[] | undefined,
  trainings: readonly ActivitySummary[] | undefined,
): ListSection<ActivitySummary>[] {
  const { t } = useTranslation();
  const now = useNow();
  const upcomingActivities = useMemo(
    () =>
      [...(items ?? []), ...(trainings ?? []).filter(training => !hasEnded(training, now))].sort(
        (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
      ),
    [items, trainings, now],
  );
  const monthSections = useMonthSections(upcomingActivities);
  const endedTrainings = trainings?.filter(training => hasEnded(training, now)) ?? [];
  return endedTrainings.length > 0
    ? [{ key: 'ended', title: t('teams.pastWeek'), items: endedTrainings }, ...monthSections]
    : monthSections;
}
