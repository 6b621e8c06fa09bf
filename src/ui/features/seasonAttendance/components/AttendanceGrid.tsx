import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sortByPercentage } from '@domain/seasonAttendance';
import type { PlayerSeason, SeasonActivity } from '@stickside/contract';
import { formatSeasonPercentage, formatSeasonTotals } from '@ui/shared/attendance/seasonLabels';
import { Caption, Card, Touchable, Typography } from '@ui/shared/components';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

import { useGridLayout } from '../hooks/useGridLayout';
import { DateColumns } from './DateColumns';

interface AttendanceGridProps {
  players: PlayerSeason[];
  activities: SeasonActivity[];
  onPressPlayer: (player: PlayerSeason) => void;
}

export function AttendanceGrid({
  players,
  activities,
  onPressPlayer,
}: AttendanceGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useGridLayout(activities.length);
  const { rowHeight, dateWidth, totalWidth, visibleDateCount } = layout;
  const sortedPlayers = sortByPercentage(players);
  const rowStyle = [styles.row, { height: rowHeight, columnGap: visibleDateCount * dateWidth }];
  const totalStyle = [styles.total, { width: totalWidth }];
  return (
    <>
      <Card>
        <View aria-hidden style={rowStyle}>
          <Typography variant="label" weight="medium" color="textMuted" style={styles.name}>
            {t('seasonAttendance.player')}
          </Typography>
          <Typography
            variant="label"
            weight="medium"
            color="textMuted"
            align="right"
            style={totalStyle}
          >
            {t('seasonAttendance.season')}
          </Typography>
        </View>
        {sortedPlayers.map(player => (
          <Touchable
            key={player.memberId}
            aria-label={[
              player.name,
              formatSeasonPercentage(player),
              formatSeasonTotals(t, player),
            ].join(', ')}
            onPress={() => onPressPlayer(player)}
            style={[rowStyle, styles.playerRow]}
          >
            <Typography variant="caption" weight="medium" numberOfLines={2} style={styles.name}>
              {player.name}
            </Typography>
            <Typography weight="semiBold" align="right" style={totalStyle}>
              {formatSeasonPercentage(player)}
            </Typography>
          </Touchable>
        ))}
        {visibleDateCount > 0 && (
          <DateColumns
            players={sortedPlayers}
            activities={activities}
            layout={layout}
            onPressPlayer={onPressPlayer}
          />
        )}
      </Card>
      {visibleDateCount > 0 && visibleDateCount < activities.length && (
        <Caption aria-hidden>{t('seasonAttendance.scrollHint')}</Caption>
      )}
    </>
  );
}

const useStyles = defineThemedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  playerRow: { borderTopWidth: 1, borderColor: palette.border },
  name: { flex: 1, paddingStart: spacing.md },
  total: { paddingEnd: spacing.md },
}));
