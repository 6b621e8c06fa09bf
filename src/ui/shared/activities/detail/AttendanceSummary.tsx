import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceCounts } from '@stickside/contract';

import { Inline, SegmentedBar, Stack, Typography } from '../../components';
import { spacing } from '../../theme';

const states = ['present', 'absent', 'unknown'] as const;

export function AttendanceSummary({ counts }: { counts: AttendanceCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible style={styles.summary}>
      <SegmentedBar
        segments={states.map(state => ({
          color: state === 'unknown' ? 'border' : state,
          value: counts[state],
        }))}
        style={styles.bar}
      />
      <Inline wraps style={styles.legend}>
        {states.map(state => (
          <Typography key={state} variant="label" color={state === 'unknown' ? 'textMuted' : state}>
            {t(`attendance.counts.${state}`, { count: counts[state] })}
          </Typography>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
  bar: { gap: 2 },
  legend: { columnGap: spacing.md, rowGap: 0 },
});
