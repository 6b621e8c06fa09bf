import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateOvertime } from '@domain/hours';
import { formatDecimal } from '@domain/numberFormats';
import { Inline, Stack, Tag, Typography } from '@ui/shared/components';
import { useLanguage } from '@ui/shared/i18n';
import { defineThemedStyles, radii, spacing } from '@ui/shared/theme';

interface WeekProgressProps {
  label: string;
  hours: number;
  contractHours: number;
}

/** A week's hours against the contract's. A zero-hours contract shows only the total. */
export function WeekProgress({ label, hours, contractHours }: WeekProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const hasTarget = contractHours > 0;
  const overtimeHours = calculateOvertime(hours, contractHours);
  const getBarWidth = (barHours: number): `${number}%` =>
    `${(100 * barHours) / Math.max(hours, contractHours)}%`;

  return (
    <Stack style={styles.container}>
      <Inline wraps>
        <Typography variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Typography>
        {hasTarget && overtimeHours > 0 && (
          <Tag
            tone="duty"
            label={t('hours.overtime', { hours: formatDecimal(overtimeHours, language) })}
          />
        )}
        <Typography weight="semiBold">
          {t(hasTarget ? 'hours.progress' : 'hours.duration', {
            hours: formatDecimal(hours, language),
            contractHours: formatDecimal(contractHours, language),
          })}
        </Typography>
      </Inline>
      {hasTarget && (
        <View style={styles.track}>
          <View style={[styles.regular, { width: getBarWidth(hours - overtimeHours) }]} />
          <View style={[styles.overtime, { width: getBarWidth(overtimeHours) }]} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = defineThemedStyles(palette => ({
  container: { padding: spacing.md },
  label: { flexGrow: 1 },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: palette.border,
  },
  regular: { backgroundColor: palette.primary },
  overtime: { backgroundColor: palette.favourite },
}));
