import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayStart, getLocalDate } from '@domain/dates';
import { Button, IconButton, Inline, Typography } from '@ui/shared/components';
import { DateTimePicker } from '@ui/shared/forms/DateTimePicker';
import { useFormatters } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

interface AgendaToolbarProps {
  /** Undefined while the agenda starts today. */
  firstDay: string | undefined;
  onChange: (firstDay: string | undefined) => void;
  /** The filters. */
  children: ReactNode;
}

/** Puts a button that picks the agenda's first day beside the filters, and names that day below them. */
export function AgendaToolbar({ firstDay, onChange, children }: AgendaToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyPickedValue(value: Date): void {
    setIsPickerOpen(false);
    onChange(getLocalDate(value));
  }

  return (
    <>
      <View style={styles.filterRow}>
        <View style={styles.filters}>{children}</View>
        <IconButton
          icon="calendar-search"
          color="primary"
          label={t('club.goToDay')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {firstDay !== undefined && (
        <Inline style={styles.dayRow}>
          <Typography color="textMuted" style={styles.dayText}>
            {t('club.fromDay', { date: formatDate(firstDay) })}
          </Typography>
          <Button
            label={t('common.today')}
            variant="soft"
            size="small"
            onPress={() => onChange(undefined)}
          />
        </Inline>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('club.goToDay')}
          value={new Date(getDayStart(firstDay ?? today))}
          minValue={new Date(getDayStart(today))}
          onConfirm={applyPickedValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = defineThemedStyles(palette => ({
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
  },
  filters: { flex: 1, borderRightWidth: 1, borderRightColor: palette.border },
  dayRow: { paddingHorizontal: spacing.lg },
  dayText: { flex: 1 },
}));
