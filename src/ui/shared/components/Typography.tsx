import type { ReactNode, RefAttributes } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScale,
  textStyles,
  usePalette,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

/** Large styles scale less with the system's text size, so that a line does not break inside a word. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
};

const maxTitleLength = 24;

/** Returns `heading` for a `title` whose `text` would take more than two lines on a narrow phone. */
export function getFittingVariant(variant: TextVariant, text: ReactNode): TextVariant {
  const isLong = typeof text === 'string' && text.length > maxTitleLength;
  return variant === 'title' && isLong ? 'heading' : variant;
}

interface TypographyProps extends TextProps, RefAttributes<Text> {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: TypographyProps): ReactNode {
  const palette = usePalette();
  const fittingVariant = getFittingVariant(variant, textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScales[fittingVariant] ?? maxFontScale}
      style={[
        textStyles[fittingVariant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Small muted text: a hint, a date or a second line. */
export function Caption(props: Omit<TypographyProps, 'variant'>): ReactNode {
  return <Typography variant="caption" color="textMuted" {...props} />;
}
