import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@ui/shared/runtime';
import { useIsDarkTheme, usePalette } from '@ui/shared/theme';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { useRuntimeToasts } from './useRuntimeToasts';

function useNavigationTheme(): Theme {
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const palette = usePalette();
  return useMemo(() => {
    const { primary, background, surface, text, border } = palette;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
    };
  }, [baseTheme, palette]);
}

export function AppNavigation(): ReactNode {
  const { session, services } = useRuntime();
  const identity = useStore(session.store, state => state?.member?.id ?? state?.club.id);
  useRuntimeToasts();
  return (
    // A new `key` unmounts every screen of the previous user.
    <NavigationContainer
      key={identity}
      linking={linking}
      theme={useNavigationTheme()}
      onReady={() => services.appLifecycle.hideLaunchScreen()}
    >
      <RootNavigator initialRouteName={identity === undefined ? 'Welcome' : 'Tabs'} />
    </NavigationContainer>
  );
}
