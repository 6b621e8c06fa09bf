import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays out its children from top to bottom. */
export function Stack({ gap = 'sm', style, ...viewProps }: StackProps): ReactNode {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** Lays out its children side by side, centred vertically. */
export function Inline({
  wraps,
  style,
  ...stackProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return <Stack style={[styles.inline, wraps && styles.wrapping, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
