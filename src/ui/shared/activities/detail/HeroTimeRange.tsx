import type { ReactNode } from 'react';

import type { TimeRange } from '@domain/activities/activityTimes';

import { Typography } from '../../components';
import { useFormatters } from '../../i18n';
import { formatTimeRange } from '../activityLabels';

export function HeroTimeRange({ range }: { range: TimeRange }): ReactNode {
  return <Typography color="onHeroMuted">{formatTimeRange(useFormatters(), range)}</Typography>;
}
