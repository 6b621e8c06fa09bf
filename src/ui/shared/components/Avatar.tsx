import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lightPalette, radii, tones, usePalette, type Tone } from '../theme';
import { ServerImage } from './ServerImage';
import { Typography } from './Typography';

const sizes = {
  inline: { diameter: 20, variant: 'label' },
  small: { diameter: 36, variant: 'label' },
  medium: { diameter: 52, variant: 'subheading' },
  large: { diameter: 88, variant: 'title' },
} as const;

/** `danger` is excluded, because red marks an absence. */
const nameTones = ['primary', 'duty', 'training', 'event'] as const;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof sizes;
  isOnHero?: boolean;
}

/** Returns "LB" for "Lotte van den Berg", and "ZW" for "Zwaluwen", cut to `maxLength` letters. */
function getInitials(name: string, maxLength: 1 | 2): string {
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  return [firstWord[0], otherWords.at(-1)?.[0] ?? firstWord[1]]
    .slice(0, maxLength)
    .join('')
    .toUpperCase();
}

/** Returns the same tone for the same `name` on every screen and device. */
function getNameTone(name: string): Tone {
  if (name === '?') return 'neutral';
  const hash = Array.from(name.toLowerCase()).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  return nameTones[hash % nameTones.length] ?? 'neutral';
}

export function Avatar({ name, photoUrl, size = 'small', isOnHero }: AvatarProps): ReactNode {
  const { diameter, variant } = sizes[size];
  const { foreground, background } = tones[getNameTone(name)];
  const themePalette = usePalette();
  // The green header looks the same in both themes.
  const palette = isOnHero ? lightPalette : themePalette;
  const backgroundColor = palette[background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <ServerImage
        url={photoUrl}
        style={StyleSheet.absoluteFill}
        fallback={
          <Typography
            variant={variant}
            allowFontScaling={false}
            style={{ color: palette[foreground] }}
          >
            {getInitials(name, size === 'inline' ? 1 : 2)}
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
