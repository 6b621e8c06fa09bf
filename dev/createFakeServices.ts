import type { TokenStorage } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';

import manifest from '../package.json';
import { FakeCalendarService } from './FakeCalendarService';
import { FakeClock } from './FakeClock';
import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeDialogs,
  FakeFilePicker,
  FakeLinkOpener,
  FakeLocale,
  FakeNetworkMonitor,
  FakeShareSheet,
} from './fakeDeviceServices';
import { FakeErrorReporter } from './FakeErrorReporter';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { fakeNativeViews } from './fakeNativeViews';
import { FakePushService } from './FakePushService';
import { fakeSignOutsKey, fakeTokenKey } from './storageItems';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  calendar: FakeCalendarService;
  clipboard: FakeClipboard;
  clock: FakeClock;
  dialogs: FakeDialogs;
  errorReporter: FakeErrorReporter;
  filePicker: FakeFilePicker;
  keyValueStorage: FakeKeyValueStorage;
  linkOpener: FakeLinkOpener;
  locale: FakeLocale;
  network: FakeNetworkMonitor;
  push: FakePushService;
  shareSheet: FakeShareSheet;
}

function createFakeKeychainStorage(storage: FakeKeyValueStorage, key: string): TokenStorage {
  return {
    readToken: () => storage.getItem(key),
    writeToken: token => storage.setItem(key, token),
    clearToken: () => storage.removeItem(key),
  };
}

/** Creates a fake phone. Its requests go to `transport`, and fail while `network` is disconnected. */
export function createFakeServices(
  transport: Pick<Services, 'apiBaseUrl' | 'fetch' | 'fileUploader'>,
  storedItems?: Record<string, string>,
): FakeServices {
  const keyValueStorage = new FakeKeyValueStorage(storedItems);
  const network = new FakeNetworkMonitor();
  return {
    apiBaseUrl: transport.apiBaseUrl,
    appVersion: manifest.version,
    deviceName: 'iPhone',
    fetch: (url, init) =>
      network.isConnected
        ? transport.fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    fileUploader: transport.fileUploader,
    appLifecycle: new FakeAppLifecycle(),
    calendar: new FakeCalendarService(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    dialogs: new FakeDialogs(),
    errorReporter: new FakeErrorReporter(),
    filePicker: new FakeFilePicker(),
    keyValueStorage,
    linkOpener: new FakeLinkOpener(),
    locale: new FakeLocale(),
    network,
    push: new FakePushService(),
    shareSheet: new FakeShareSheet(),
    signOutStorage: createFakeKeychainStorage(keyValueStorage, fakeSignOutsKey),
    tokenStorage: createFakeKeychainStorage(keyValueStorage, fakeTokenKey),
    views: fakeNativeViews,
  };
}
