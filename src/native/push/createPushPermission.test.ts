import '@dev/testing/native/stubNativeModules';

import { AuthorizationStatus } from '@notifee/react-native';

import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';

import { createPushPermission } from './createPushPermission';

function setUpPermission(platform: 'ios' | 'android', status: keyof typeof AuthorizationStatus) {
  const getSettings = () => Promise.resolve({ authorizationStatus: AuthorizationStatus[status] });
  const library = { getNotificationSettings: getSettings, requestPermission: getSettings };
  return createPushPermission(library, platform, new FakeKeyValueStorage());
}

describe('createPushPermission', () => {
  it.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
  ] as const)(
    'on %s reads %s as %s before any request',
    async (platform, status, expectedPermission) => {
      expect(await setUpPermission(platform, status).getPermission()).toBe(expectedPermission);
    },
  );

  it('reports denied on Android after a denied request', async () => {
    const permission = setUpPermission('android', 'DENIED');

    await permission.requestPermission();

    expect(await permission.getPermission()).toBe('denied');
  });
});
