import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type ViewProps } from 'react-native';

import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Typography } from './Typography';

interface StepperProps extends Pick<ViewProps, 'style'> {
  value: number;
  minValue: number;
  maxValue: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

/** Edits a small integer without a keyboard. */
export function Stepper({
  value,
  minValue,
  maxValue,
  decreaseLabel,
  increaseLabel,
  onChange,
  style,
}: StepperProps): ReactNode {
  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }
  return (
    <Inline style={style}>
      <IconButton
        icon="minus-circle-outline"
        color="primary"
        label={decreaseLabel}
        isDisabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <Typography variant="display" align="center" allowFontScaling={false} style={styles.value}>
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

const styles = StyleSheet.create({ value: { minWidth: 48 } });
