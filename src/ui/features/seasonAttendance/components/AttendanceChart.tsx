import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getActivityPercentage,
  listMonthLabelIndexes,
  sumSeasonTotals,
} from '@domain/seasonAttendance';
import type { PlayerSeason, SeasonActivity, SeasonItemType } from '@stickside/contract';
import { Card, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { defineThemedStyles, spacing, textStyles } from '@ui/shared/theme';

import { PercentageSummary } from './PercentageSummary';

const chartHeight = 64;
/** Limits the width of the bars early in a season. */
const minSlotCount = 8;
/** The part of the chart's width that a month's label needs on a narrow phone. */
const labelWidthRatio = 0.1;

interface AttendanceChartProps {
  players: PlayerSeason[];
  activities: SeasonActivity[];
  itemType: SeasonItemType;
}

/** The team's percentage, and a bar for each activity. Screen readers get the grid instead of the bars. */
export function AttendanceChart({
  players,
  activities,
  itemType,
}: AttendanceChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const styles = useStyles();
  const slotCount = Math.max(activities.length, minSlotCount);
  const slotPercentage = 100 / slotCount;
  const labelIndexes = listMonthLabelIndexes(
    activities.map(({ date }) => date),
    slotCount,
    slotCount * labelWidthRatio,
  );
  return (
    <Card isPadded>
      <PercentageSummary
        totals={sumSeasonTotals(players)}
        caption={t(`seasonAttendance.teamSummary.${itemType}`, { count: activities.length })}
      />
      <View style={styles.bars}>
        {activities.map(({ id }, index) => (
          <View key={id} style={{ width: `${slotPercentage}%` }}>
            <View style={styles.track}>
              <View style={[styles.bar, { height: `${getActivityPercentage(players, index)}%` }]} />
            </View>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {activities.map(
          ({ id, date }, index) =>
            labelIndexes.includes(index) && (
              <Typography
                key={id}
                variant="label"
                color="textMuted"
                maxFontSizeMultiplier={1}
                style={[styles.month, { left: `${index * slotPercentage}%` }]}
              >
                {formatPattern(date, 'MMM')}
              </Typography>
            ),
        )}
      </View>
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  bars: { flexDirection: 'row', marginVertical: spacing.sm },
  track: {
    width: '80%',
    height: chartHeight,
    justifyContent: 'flex-end',
    borderRadius: spacing.xs,
    backgroundColor: palette.subtle,
  },
  bar: { borderRadius: spacing.xs, backgroundColor: palette.primary },
  axis: { height: textStyles.label.lineHeight },
  month: { position: 'absolute' },
}));
