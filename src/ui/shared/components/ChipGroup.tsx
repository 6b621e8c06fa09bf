import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { defineThemedStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** The group's accessibility label. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Renders the chips in a full-width horizontal scroll view. By default the chips wrap. */
  isScrollable?: boolean;
  /** Renders a chip's content instead of its `label`. A selected chip needs the colour `onPrimary`. */
  renderLabel?: (choice: Choice<Value>, isSelected: boolean) => ReactNode;
}

function renderTextLabel({ label }: Choice<unknown>, isSelected: boolean): ReactNode {
  return (
    <Typography variant="caption" weight="semiBold" color={isSelected ? 'onPrimary' : 'text'}>
      {label}
    </Typography>
  );
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isScrollable,
  renderLabel = renderTextLabel,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.scrolling : styles.wrapping]}
    >
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {renderLabel(choice, isSelected)}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = defineThemedStyles(palette => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  scrolling: { paddingHorizontal: spacing.lg },
  wrapping: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
