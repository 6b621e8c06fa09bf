import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@ui/shared/theme';

/** One end of a pitch: back line, circle, penalty spot, dotted line and 23 metre line. */
export function WelcomePitch(): ReactNode {
  return (
    <View aria-hidden style={styles.pitch}>
      <Svg width="100%" height="100%" viewBox="0 0 390 302">
        <G stroke={usePalette().pitchLine} strokeWidth={2} fill="none">
          <Path d="M0 64H390 M0 300H390 M36 64A138 138 0 0 0 174 202H216A138 138 0 0 0 354 64" />
          <Path d="M-6 64A180 180 0 0 0 174 244H216A180 180 0 0 0 396 64" strokeDasharray="4 20" />
          <Circle cx={195} cy={130} r={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { position: 'absolute', top: 0, width: '100%', aspectRatio: 390 / 302 },
});
