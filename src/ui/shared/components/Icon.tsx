import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';

import { usePalette, type ColorName } from '../theme';
import { iconGlyphs } from './iconGlyphs';
import { StickAndBall } from './StickAndBall';

// The native builds get this font from `@react-native-vector-icons/material-design-icons`.
const FontIcon = createIconSet(iconGlyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof iconGlyphs | 'stick-and-ball';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** What a screen reader says. Without it the icon is decorative. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'textMuted', label }: IconProps): ReactNode {
  const colorValue = usePalette()[color];
  if (name === 'stick-and-ball')
    return <StickAndBall size={size} stickColor={colorValue} ballColor={colorValue} />;
  const accessibilityProps = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return <FontIcon name={name} size={size} color={colorValue} {...accessibilityProps} />;
}
