import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../theme';

/** A pitch seen from the side line, as the background of a `hero` parent. */
export function PitchLines(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 180" preserveAspectRatio="none">
        <Path
          d="M98 0V180 M195 0V180 M292 0V180 M0 22A62 62 0 0 1 62 84V96A62 62 0 0 1 0 158 M390 22A62 62 0 0 0 328 84V96A62 62 0 0 0 390 158"
          stroke={usePalette().pitchLine}
          strokeWidth={2}
          fill="none"
        />
      </Svg>
    </View>
  );
}
