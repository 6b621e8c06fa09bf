import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateOvertime } from '@domain/hours';
import { formatDecimal } from '@domain/numberFormats';
import { Caption, Inline, SegmentedBar, Stack, Tag, Typography } from '@ui/shared/components';
import { useLanguage } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';

interface WeekProgressProps {
  label: string;
  hours: number;
  contractHours: number;
}

/** A week's hours against the contract's. A zero-hours contract shows only the total. */
export function WeekProgress({ label, hours, contractHours }: WeekProgressProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasTarget = contractHours > 0;
  const overtimeHours = calculateOvertime(hours, contractHours);

  return (
    <Stack style={styles.container}>
      <Inline wraps>
        <Caption style={styles.label}>{label}</Caption>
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
        <SegmentedBar
          segments={[
            { color: 'primary', value: hours - overtimeHours },
            { color: 'favourite', value: overtimeHours },
            { color: 'border', value: Math.max(0, contractHours - hours) },
          ]}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md }, label: { flexGrow: 1 } });
