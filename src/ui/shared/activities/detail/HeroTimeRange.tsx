import type { ReactNode } from 'react';

import { spansSeveralDays, type TimeRange } from '@domain/activities/activityTimes';

import { Typography } from '../../components';
import { joinDetails, useFormatters } from '../../i18n';

/** "Sat 13 March · 18:00–20:30", or both dates for several days. */
export function HeroTimeRange({ range }: { range: TimeRange }): ReactNode {
  const { formatWeekdayAndDate, formatTime } = useFormatters();
  const instants = [range.startsAt, range.endsAt];
  return (
    <Typography color="onHeroMuted">
      {spansSeveralDays(range)
        ? instants
            .map(instant => `${formatWeekdayAndDate(instant)} ${formatTime(instant)}`)
            .join(' – ')
        : joinDetails(formatWeekdayAndDate(range.startsAt), instants.map(formatTime).join('–'))}
    </Typography>
  );
}
