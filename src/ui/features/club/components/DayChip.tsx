import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, Typography } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';
import { defineThemedStyles, radii } from '@ui/shared/theme';

/** Seven chips share the screen's width, so their text cannot follow a larger system size. */
const maxFontScale = 1.2;

interface DayChipProps {
  day: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayChip({ day, isSelected, onPress }: DayChipProps): ReactNode {
  const styles = useStyles();
  const { formatPattern, formatRelativeDay } = useFormatters();
  const isToday = day === useToday();
  const unselectedColor = isToday ? 'primary' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(formatPattern(day, 'dddd D MMMM'), isToday && formatRelativeDay(day))}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isToday && styles.todayChip, isSelected && styles.selectedChip]}>
        <Typography variant="label" color={color} maxFontSizeMultiplier={maxFontScale}>
          {formatPattern(day, 'ddd')}
        </Typography>
        <Typography variant="subheading" color={color} maxFontSizeMultiplier={maxFontScale}>
          {formatPattern(day, 'D')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = defineThemedStyles(palette => ({
  target: { flex: 1, paddingHorizontal: 2 },
  chip: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  todayChip: { borderWidth: 2, borderColor: palette.primary },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
