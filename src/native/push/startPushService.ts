import notifee from '@notifee/react-native';
import { AppRegistry, NativeModules, Settings } from 'react-native';

import type { KeyValueStorage } from '@domain/services/deviceServices';
import type { PushService } from '@domain/services/PushService';
import type { DevicePlatform } from '@stickside/contract';

import { appLifecycle, deviceLocale } from '../device/systemServices';
import { createNotificationEvents } from './createNotificationEvents';
import { createPushPermission } from './createPushPermission';
import { getApnsToken, getWebPushToken, type WebPushModule } from './deviceTokens';
import { displayWebPush } from './displayWebPush';

/** Started by WebPushTaskService.kt for each message. */
function runWebPushTask({ payload }: { payload: string }): Promise<void> {
  return displayWebPush(notifee, payload, deviceLocale.getLanguageCodes());
}

/** Registers the handlers that must exist before the first screen, and returns the service. */
export function startPushService(platform: DevicePlatform, storage: KeyValueStorage): PushService {
  if (platform === 'android') AppRegistry.registerHeadlessTask('WebPush', () => runWebPushTask);

  return {
    platform,
    ...createNotificationEvents(notifee, appLifecycle),
    ...createPushPermission(notifee, platform, storage),
    clearDisplayed: () => notifee.cancelDisplayedNotifications(),
    register: vapidPublicKey =>
      platform === 'ios'
        ? getApnsToken(Settings)
        : getWebPushToken(NativeModules.WebPush as WebPushModule, vapidPublicKey),
  };
}
