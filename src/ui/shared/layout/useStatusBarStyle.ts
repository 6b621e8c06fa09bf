import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useRootNavigation } from '../navigation';
import { useIsDarkTheme } from '../theme';
import { IsCoveredContext } from './layerContexts';

/** Makes the status bar's text light on a hero, the dark theme or a layer's backdrop, else dark. */
export function useStatusBarStyle({ hasHero }: { hasHero: boolean }): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isDarkTheme = useIsDarkTheme();
  const isCovered = useContext(IsCoveredContext);
  const statusBarStyle = hasHero || isDarkTheme || isCovered ? 'light' : 'dark';

  // A screen that fails clears its options in a passive cleanup, which would undo a layout effect.
  useEffect(() => {
    // Android applies a changed `statusBarStyle` to the window even when its screen is not on top.
    if (!isFocused) return;
    // Only the stack has this option, so a tab sets it on its parent screen.
    const stackNavigation = navigation.getParent<typeof navigation | undefined>() ?? navigation;
    stackNavigation.setOptions({ statusBarStyle });
  }, [navigation, isFocused, statusBarStyle]);
}
