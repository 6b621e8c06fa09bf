import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, Typography, type IconName } from '../components';
import { spacing } from '../theme';
import { useFieldBoxStyles } from './FieldFrame';

interface FieldButtonProps {
  label: string;
  valueText: string;
  /** Shown when `valueText` is empty. */
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
  /** Draws the value when plain `valueText` is not enough, as for a `TeamName`. */
  children?: ReactNode;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  isInvalid,
  onPress,
  children,
}: FieldButtonProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText || placeholder}`}
      onPress={onPress}
      style={[boxStyles.box, isInvalid && boxStyles.invalid, styles.button]}
    >
      <View style={styles.value}>
        {children ?? (
          <Typography color={valueText ? 'text' : 'textMuted'}>
            {valueText || placeholder}
          </Typography>
        )}
      </View>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
