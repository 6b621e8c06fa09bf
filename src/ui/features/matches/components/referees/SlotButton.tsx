import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, Touchable, Typography } from '@ui/shared/components';
import { defineThemedStyles, radii, spacing, useHasLargeText, usePalette } from '@ui/shared/theme';

const appearances = {
  accepted: { icon: 'check-circle', iconColor: 'present', textColor: 'text', frame: 'filled' },
  assigned: { icon: 'clock-outline', iconColor: 'textMuted', textColor: 'text', frame: 'filled' },
  external: { icon: 'whistle-outline', iconColor: 'textMuted', textColor: 'text', frame: 'filled' },
  saving: { icon: null, iconColor: 'textMuted', textColor: 'textMuted', frame: 'filled' },
  open: { icon: 'plus', iconColor: 'duty', textColor: 'duty', frame: 'open' },
  unused: { icon: 'minus', iconColor: 'textMuted', textColor: 'textMuted', frame: 'unused' },
} as const;

type SlotState = keyof typeof appearances;

const iconSize = 18;

interface SlotButtonProps {
  state: SlotState;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** One referee's slot. Two fit in a wrapping row, and one with large text. */
export function SlotButton({
  state,
  label,
  accessibilityLabel,
  onPress,
}: SlotButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { icon, iconColor, textColor, frame } = appearances[state];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={state === 'saving'}
      onPress={() => onPress()}
      style={[styles.slot, styles[frame], hasLargeText && styles.fullWidth]}
    >
      {icon ? (
        <Icon name={icon} size={iconSize} color={iconColor} />
      ) : (
        <ActivityIndicator aria-hidden color={palette[iconColor]} style={styles.spinner} />
      )}
      <Typography variant="caption" weight="semiBold" color={textColor} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineThemedStyles(palette => ({
  slot: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  fullWidth: { flexBasis: '100%' },
  filled: { borderColor: palette.subtle, backgroundColor: palette.subtle },
  open: { borderColor: palette.duty, borderStyle: 'dashed' },
  unused: { borderColor: palette.border },
  spinner: { width: iconSize },
  label: { flexShrink: 1 },
}));
