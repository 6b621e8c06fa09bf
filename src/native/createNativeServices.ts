import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type { ErrorReporter } from '@domain/services/ErrorReporter';
import type { Services } from '@domain/services/Services';

import { version } from '../../package.json';
import { calendarAccess } from './calendar/calendarAccess';
import { createCalendarService } from './calendar/createCalendarService';
import { createLinkOpener } from './device/createLinkOpener';
import { createNetworkMonitor } from './device/createNetworkMonitor';
import { getDevicePlatform } from './device/getDevicePlatform';
import {
  appLifecycle,
  deviceLocale,
  dialogs,
  getDeviceName,
  shareSheet,
} from './device/systemServices';
import { createFileUploader } from './files/createFileUploader';
import { pickDocument } from './files/pickDocument';
import { pickPhoto } from './files/pickPhoto';
import { getApiBaseUrl } from './getApiBaseUrl';
import { startPushService } from './push/startPushService';
import { createKeychainStorage } from './storage/createKeychainStorage';
import { createTokenStorage } from './storage/createTokenStorage';
import { nativeViews } from './views/nativeViews';

/** Creates the phone's services and registers their notification handlers. Call it once. */
export function createNativeServices(errorReporter: ErrorReporter): Services {
  const platform = getDevicePlatform();
  // A separate database, so that clearing the app's keys leaves the adapters' flags intact.
  const installStorage = createAsyncStorage('install');

  return {
    apiBaseUrl: getApiBaseUrl(),
    appVersion: version,
    deviceName: getDeviceName(),
    fetch: (url, init) => fetch(url, init),
    appLifecycle,
    calendar: createCalendarService({
      platform,
      access: calendarAccess,
      loadLibrary: async () => (await import('react-native-calendar-events')).default,
    }),
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: { now: () => new Date() },
    dialogs,
    errorReporter,
    filePicker: {
      pickDocument: kind => pickDocument(pick, platform, kind),
      pickPhoto: () => pickPhoto(launchImageLibrary),
    },
    fileUploader: createFileUploader(() => new XMLHttpRequest()),
    keyValueStorage: createAsyncStorage('app'),
    linkOpener: createLinkOpener(platform),
    locale: deviceLocale,
    network: createNetworkMonitor(NetInfo),
    push: startPushService(platform, installStorage),
    shareSheet,
    signOutStorage: createKeychainStorage('app.stickside.signOuts'),
    tokenStorage: createTokenStorage(
      createKeychainStorage('app.stickside.session'),
      installStorage,
    ),
    views: nativeViews,
  };
}
