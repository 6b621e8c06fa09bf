import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing, tones, usePalette, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: tones.primary,
  danger: tones.danger,
  surface: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'textMuted', background: null },
  brand: { foreground: 'onBrand', background: 'brand' },
  hero: tones.hero,
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `large` fills its parent's width; `small` is for a row or a section header. */
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Distinguishes buttons with the same `label`, as in "Navigate to Sportpark Duinrand". */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } =
    isDisabled && variant !== 'plain' ? tones.neutral : variants[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.content,
          styles[size],
          background && { backgroundColor: palette[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={foreground} />}
        <Typography
          variant={isLarge ? 'subheading' : 'caption'}
          weight="semiBold"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  small: {
    minHeight: 36,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
