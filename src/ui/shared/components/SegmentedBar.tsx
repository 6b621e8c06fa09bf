import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, usePalette, type ColorName } from '../theme';

interface SegmentedBarProps extends ViewProps {
  /** Each segment's width is its share of the total `value`. */
  segments: readonly { color: ColorName; value: number }[];
}

export function SegmentedBar({ segments, style, ...viewProps }: SegmentedBarProps): ReactNode {
  const palette = usePalette();
  const totalValue = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View style={[styles.bar, style]} {...viewProps}>
      {segments.map(
        ({ color, value }) =>
          value > 0 && (
            <View
              key={color}
              style={{
                width: `${(100 * value) / totalValue}%`,
                flexShrink: 1,
                backgroundColor: palette[color],
              }}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 8, overflow: 'hidden', borderRadius: radii.full },
});
