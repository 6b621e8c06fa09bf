import type { NavigationHelpers, NavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { RootParamList } from '@ui/shared/navigation';
import { useIsUpdateRequired } from '@ui/shared/runtime';

interface AppUpdateGuardProps {
  state: NavigationState;
  navigation: NavigationHelpers<RootParamList>;
  children: ReactNode;
}

/**
 * Keeps `AppUpdate` on top of the root stack while the server refuses the app's version. The screens
 * under it stay mounted, so a form still has its values after the minimum version is lowered.
 */
export function AppUpdateGuard({ state, navigation, children }: AppUpdateGuardProps): ReactNode {
  const isUpdateRequired = useIsUpdateRequired();
  const isOnTop = state.routes.at(-1)?.name === 'AppUpdate';

  useEffect(() => {
    if (isUpdateRequired && !isOnTop) {
      Keyboard.dismiss();
      // `pop` removes a screen that a tapped notification has opened above `AppUpdate`.
      navigation.navigate('AppUpdate', undefined, { pop: true });
    } else if (!isUpdateRequired && isOnTop) {
      navigation.goBack();
    }
  }, [navigation, isUpdateRequired, isOnTop]);

  return children;
}
