import { useColorScheme, useWindowDimensions, type StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkTheme() ? darkPalette : lightPalette;
}

/** Builds styles once for each theme, and returns the hook that selects them. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightPalette);
  const darkStyles = buildStyles(darkPalette);
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

/** Whether the system's text size is above 130%, where a text and a button rarely fit one line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
