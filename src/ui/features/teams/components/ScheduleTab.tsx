import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';
import { FixtureRow } from '@ui/shared/activities/list/FixtureRow';
import { useActivitySubtitle } from '@ui/shared/activities/list/useActivitySubtitle';
import { EmptyState, Tag, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';

import { TeamActivityList } from './TeamActivityList';

function ScheduleRow({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const showsTime = activity.isTimeKnown && activity.status !== 'cancelled';
  return (
    <FixtureRow
      activity={activity}
      hasDate
      details={useActivitySubtitle(activity)}
      tag={activity.itemType === 'event' && <Tag tone="event" label={t('teams.event')} />}
      trailing={
        showsTime && <Typography weight="semiBold">{formatTime(activity.startsAt)}</Typography>
      }
    />
  );
}

export function ScheduleTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TeamActivityList
      routeName="getTeamSchedule"
      teamId={teamId}
      renderItem={activity => <ScheduleRow activity={activity} />}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('teams.noSchedule')}
          message={t('teams.noScheduleHint')}
        />
      }
    />
  );
}
