import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSeasonState,
  type PlayerSeason,
  type SeasonActivity,
  type SeasonItemType,
} from '@stickside/contract';
import { AttendanceMark } from '@ui/shared/attendance/AttendanceButton';
import { Caption, Card, ListRow, RowGroup, Stack, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { detailScreenNames, useRootNavigation } from '@ui/shared/navigation';

import { PercentageSummary } from './PercentageSummary';

interface PlayerHistoryProps {
  player: PlayerSeason;
  activities: SeasonActivity[];
  itemType: SeasonItemType;
}

/** One player's totals, and the activities that count for them, newest first. */
export function PlayerHistory({ player, activities, itemType }: PlayerHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  const navigation = useRootNavigation();
  const { name, presentCount, activityCount: count } = player;
  const entries = activities.flatMap((activity, index) => {
    const state = getSeasonState(player.states, index);
    return state ? { ...activity, state, title: formatWeekdayAndDate(activity.date) } : [];
  });
  return (
    <>
      <Card isPadded>
        <Stack gap="xs">
          <Typography role="heading" variant="subheading">
            {name}
          </Typography>
          <PercentageSummary
            totals={player}
            caption={t(`seasonAttendance.playerSummary.${itemType}`, { presentCount, count })}
          />
          <Caption>{t('seasonAttendance.privacyHint')}</Caption>
        </Stack>
      </Card>
      <RowGroup>
        {entries.reverse().map(({ id, title, opponent, state }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={opponent}
            aria-label={`${joinDetails(title, opponent)}: ${t(`attendance.states.${state}`)}`}
            trailing={<AttendanceMark state={state} />}
            onPress={() => navigation.push(detailScreenNames[itemType], { id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
