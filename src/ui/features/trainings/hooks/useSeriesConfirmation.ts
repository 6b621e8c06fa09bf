import { useTranslation } from 'react-i18next';

import type { TrainingDetail } from '@stickside/contract';
import type { ConfirmationOptions } from '@ui/shared/feedback';
import { useFormatters } from '@ui/shared/i18n';

const maxListedDayCount = 4;

/** Returns a function that builds the dialog for saving `training` with the scope `following`. */
export function useSeriesConfirmation(): (training: TrainingDetail) => ConfirmationOptions {
  const { t } = useTranslation();
  const { formatInlineWeekdayAndDate } = useFormatters();
  return ({ followingCount, followingExceptions = [] }) => {
    const count = followingExceptions.length;
    const days = followingExceptions
      .slice(0, maxListedDayCount)
      .map(({ startsAt }) => formatInlineWeekdayAndDate(startsAt));
    if (count > maxListedDayCount) days.push('…');
    const paragraphs = [
      t('trainings.series.message'),
      count > 0 && t('trainings.series.exceptions', { count, days: days.join(', ') }),
      t('trainings.series.notification'),
    ];
    return {
      title: t('trainings.series.title', { count: followingCount }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('trainings.series.confirm'),
    };
  };
}
