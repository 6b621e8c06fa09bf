import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekStart } from '@domain/activities/activityTimes';
import { addDays } from '@domain/dates';
import { Button, IconButton, Inline, Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';
import { spacing } from '@ui/shared/theme';

import { DayChip } from './DayChip';

interface WeekPickerProps {
  selectedDay: string;
  onChange: (day: string) => void;
}

/** The days of one week, with buttons to the adjacent weeks and back to today. */
export function WeekPicker({ selectedDay, onChange }: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const today = useToday();
  const weekStart = getWeekStart(selectedDay);
  const days = Array.from({ length: 7 }, (_value, index) => addDays(weekStart, index));
  return (
    <>
      <Inline gap="xs" style={styles.toolbar}>
        <Typography weight="semiBold" style={styles.month}>
          {formatPattern(selectedDay, 'MMMM YYYY')}
        </Typography>
        {selectedDay !== today && (
          <Button
            label={t('common.today')}
            variant="soft"
            size="small"
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('club.previousWeek')}
          onPress={() => onChange(addDays(selectedDay, -7))}
        />
        <IconButton
          icon="chevron-right"
          label={t('club.nextWeek')}
          onPress={() => onChange(addDays(selectedDay, 7))}
        />
      </Inline>
      <View role="radiogroup" aria-label={t('club.dayLabel')} style={styles.days}>
        {days.map(day => (
          <DayChip
            key={day}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: spacing.xs, paddingLeft: spacing.lg },
  month: { flex: 1 },
  // At 320 pt the chips keep their 44 pt targets, and extend evenly into the padding.
  days: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 2,
    paddingBottom: spacing.xs,
  },
});
