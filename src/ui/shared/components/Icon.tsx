// The `static` entry uses the font that the native builds link, and bundles no second copy.
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { usePalette, type ColorName } from '../theme';
import { StickAndBall } from './StickAndBall';

export type IconName = MaterialDesignIconsIconName | 'stick-and-ball';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The accessibility label. Without it the icon is decorative. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'textMuted', label }: IconProps): ReactNode {
  const colorValue = usePalette()[color];
  if (name === 'stick-and-ball')
    return <StickAndBall size={size} stickColor={colorValue} ballColor={colorValue} />;
  const accessibilityProps = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return <MaterialDesignIcons name={name} size={size} color={colorValue} {...accessibilityProps} />;
}
