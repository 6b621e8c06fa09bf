import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppLifecycle } from '@domain/services/deviceServices';

export const appLifecycle: AppLifecycle = {
  onForegroundChange(listener) {
    // iOS is `inactive` under a system prompt, which still counts as the foreground.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
  hideLaunchScreen() {
    void BootSplash.hide({ fade: true });
  },
};
