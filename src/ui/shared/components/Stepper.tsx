import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type ViewProps } from 'react-native';

import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Typography } from './Typography';

interface StepperProps extends Pick<ViewProps, 'style'> {
  value: number;
  minValue: number;
  maxValue: number;
  /** `small` is for a row. */
  size?: 'large' | 'small';
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

/** Edits a small integer without a keyboard. */
export function Stepper({
  value,
  minValue,
  maxValue,
  size = 'large',
  decreaseLabel,
  increaseLabel,
  onChange,
  style,
}: StepperProps): ReactNode {
  const isSmall = size === 'small';
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }
  return (
    <Inline style={[isSmall && styles.smallStepper, style]}>
      <IconButton
        icon="minus-circle-outline"
        color="primary"
        label={decreaseLabel}
        isDisabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <Typography
        variant={isSmall ? 'subheading' : 'display'}
        align="center"
        allowFontScaling={false}
        style={isSmall ? styles.smallValue : styles.value}
      >
        {value}
      </Typography>
      <IconButton
        icon="plus-circle"
        color="primary"
        label={increaseLabel}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
  smallStepper: { gap: 0 },
  smallValue: { minWidth: 20 },
});
