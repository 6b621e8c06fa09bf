import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';

/** The day of the month above the weekday, for a row under a month's header. */
export function DateBlock({ date }: { date: string }): ReactNode {
  const { formatPattern } = useFormatters();
  return (
    <View style={styles.block}>
      <Typography variant="subheading">{formatPattern(date, 'D')}</Typography>
      <Typography variant="label" color="textMuted">
        {formatPattern(date, 'ddd')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: spacing.xxl, alignItems: 'center' } });
