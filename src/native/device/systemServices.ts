import { Alert, AppState, BackHandler, Platform, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, getTimeZone } from 'react-native-localize';

import type {
  AppLifecycle,
  DeviceLocale,
  Dialogs,
  ShareSheet,
} from '@domain/services/deviceServices';
import { maxDeviceNameLength } from '@stickside/contract';

export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    return `${Manufacturer} ${Model}`.slice(0, maxDeviceNameLength);
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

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
  interceptBackPress(listener) {
    // The newest subscription runs first, and `true` skips the navigator's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  hideLaunchScreen() {
    void BootSplash.hide({ fade: true });
  },
};

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
};

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    // Android ignores the `url` field, so a link is shared as `message` too.
    await Share.share({ message: text });
  },
};
