import type { TFunction } from 'i18next';

import { getPresentPercentage, type SeasonTotals } from '@stickside/contract';

/** "71%", or a dash when `activityCount` is 0. */
export function formatSeasonPercentage(totals: SeasonTotals): string {
  const percentage = getPresentPercentage(totals);
  return percentage === undefined ? '–' : `${percentage}%`;
}

/** "17 of 24" */
export function formatSeasonTotals(
  t: TFunction,
  { presentCount, activityCount }: SeasonTotals,
): string {
  return activityCount === 0
    ? t('seasonAttendance.noTotals')
    : t('seasonAttendance.totals', { presentCount, activityCount });
}
