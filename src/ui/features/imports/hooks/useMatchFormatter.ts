import { useTranslation } from 'react-i18next';

import type { ImportMatch } from '@stickside/contract';
import { joinDetails, useFormatters } from '@ui/shared/i18n';

export function useMatchFormatter(): (match: ImportMatch) => string {
  const { t } = useTranslation();
  const { formatWeekdayAndDate, formatTime } = useFormatters();
  return ({ startsAt, isTimeKnown, locationName, isCancelled }) =>
    joinDetails(
      formatWeekdayAndDate(startsAt),
      isTimeKnown && formatTime(startsAt),
      locationName,
      isCancelled && t('activities.cancelled'),
    );
}
