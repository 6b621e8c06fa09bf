import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SeasonTotals } from '@stickside/contract';
import { formatSeasonPercentage } from '@ui/shared/attendance/seasonLabels';
import { Caption, Typography } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

export function PercentageSummary({
  totals,
  caption,
}: {
  totals: SeasonTotals;
  caption: string;
}): ReactNode {
  return (
    <View accessible style={styles.line}>
      <Typography variant="title">{formatSeasonPercentage(totals)}</Typography>
      <Caption style={styles.caption}>{caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  caption: { flexShrink: 1 },
});
