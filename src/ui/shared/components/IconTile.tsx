import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `small` is as wide as an `Avatar`, for a row in a list of people. */
  size?: 'small' | 'medium';
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 36, height: 36 },
  medium: { width: 40, height: 40 },
});
