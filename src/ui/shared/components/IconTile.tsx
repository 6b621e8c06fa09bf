import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
