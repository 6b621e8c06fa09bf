import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttendanceCounts } from '@stickside/contract';

import { Inline, Stack, Typography } from '../../components';
import { defineThemedStyles, radii, spacing } from '../../theme';

const states = ['present', 'absent', 'unknown'] as const;

export function AttendanceSummary({ counts }: { counts: AttendanceCounts }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible style={styles.summary}>
      <View style={styles.bar}>
        {states.map(
          state =>
            counts[state] > 0 && (
              <View key={state} style={[styles[state], { flex: counts[state] }]} />
            ),
        )}
      </View>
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

const useStyles = defineThemedStyles(palette => ({
  summary: { padding: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: radii.full },
  legend: { columnGap: spacing.md, rowGap: 0 },
  present: { backgroundColor: palette.present },
  absent: { backgroundColor: palette.absent },
  unknown: { backgroundColor: palette.border },
}));
