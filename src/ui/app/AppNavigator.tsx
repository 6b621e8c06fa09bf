import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { RootParamList, ScreenName } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';
import { useIsDarkTheme, usePalette } from '@ui/shared/theme';

import { features } from './features';
import { renderInErrorBoundary } from './ScreenErrorBoundary';
import { TabsScreen } from './TabsScreen';
import { useRuntimeToasts } from './useRuntimeToasts';

const RootStack = createNativeStackNavigator<RootParamList>();

const screenEntries = features.flatMap(feature => Object.entries(feature.screens ?? {})) as [
  ScreenName,
  () => ComponentType,
][];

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

export function AppNavigator(): ReactNode {
  const { session, services } = useRuntime();
  const identity = useStore(session.store, state => state?.member?.id ?? state?.club.id);
  useRuntimeToasts();
  return (
    // The key discards every screen of the previous user.
    <NavigationContainer
      key={identity}
      theme={useNavigationTheme()}
      onReady={() => services.appLifecycle.hideLaunchScreen()}
    >
      <RootStack.Navigator
        initialRouteName={identity ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
        screenLayout={renderInErrorBoundary}
      >
        <RootStack.Screen name="Tabs" component={TabsScreen} />
        {screenEntries.map(([name, getComponent]) => (
          <RootStack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            // From iOS 26 a swipe anywhere goes back, which would compete with the gallery's paging.
            options={name === 'AttachmentViewer' ? { fullScreenGestureEnabled: false } : undefined}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
