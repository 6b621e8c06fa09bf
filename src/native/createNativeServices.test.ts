import '@dev/testing/native/stubNativeModules';

import notifee from '@notifee/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { FakeErrorReporter } from '@dev/FakeErrorReporter';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', (): unknown =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', (): unknown =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', (): unknown =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', (): unknown =>
  jest.requireActual('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', (): unknown =>
  jest.requireActual('react-native-permissions/mock'),
);
// These libraries export no mock, and are not called at startup.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));

function createServicesOn(platform: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  NativeModules.SourceCode = {
    getConstants: () => ({ scriptURL: 'http://10.0.2.2:8081/index.bundle' }),
  };
  return createNativeServices(new FakeErrorReporter());
}

describe('createNativeServices', () => {
  it("uses the dev server on Metro's host in a debug build", () => {
    expect(createServicesOn('ios').apiBaseUrl).toBe('http://10.0.2.2:3000');
  });

  it('registers the background notification handler before any screen exists', () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

    createServicesOn('ios');

    expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
  });

  it('registers the headless task that WebPushTaskService.kt starts on Android', () => {
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

    createServicesOn('android');

    expect(registerHeadlessTask).toHaveBeenCalledWith('WebPush', expect.any(Function));
  });

  it("stores the adapters' flags outside the app's keys", async () => {
    NativeModules.NotifeeApiModule.requestPermission = () =>
      Promise.resolve({ authorizationStatus: 1 });
    const services = createServicesOn('ios');

    await services.push.requestPermission();

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
