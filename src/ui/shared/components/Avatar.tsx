import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, usePalette, type Tone } from '../theme';
import { ServerImage } from './ServerImage';
import { Typography } from './Typography';

const sizes = {
  small: { diameter: 36, variant: 'label' },
  medium: { diameter: 52, variant: 'subheading' },
  large: { diameter: 88, variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof sizes;
  tone?: Tone;
}

/** Returns "LB" for "Lotte van den Berg", and "ZW" for "Zwaluwen". */
function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  return [firstWord[0], otherWords.at(-1)?.[0] ?? firstWord[1]].join('').toUpperCase();
}

export function Avatar({
  name,
  photoUrl,
  size = 'small',
  tone = 'neutral',
}: AvatarProps): ReactNode {
  const { diameter, variant } = sizes[size];
  const { foreground, background } = tones[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <ServerImage
        url={photoUrl}
        style={StyleSheet.absoluteFill}
        fallback={
          <Typography variant={variant} color={foreground} allowFontScaling={false}>
            {getInitials(name)}
          </Typography>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
