import type { Settings } from 'react-native';

/** Implemented by WebPushModule.kt. */
export interface WebPushModule {
  subscribe(vapidPublicKey: string): Promise<{ endpoint: string; p256dh: string; auth: string }>;
}

type UserDefaults = Pick<typeof Settings, 'get' | 'watchKeys' | 'clearWatch'>;

/** The UserDefaults key that AppDelegate.swift writes. */
const apnsTokenKey = 'apnsDeviceToken';
const registrationTimeoutMs = 30_000;

/** Neither platform reports every failure: without a network, registration stays pending. */
function rejectOnTimeout<Result>(registration: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`Push registration timed out: registrationTimeoutMs=${registrationTimeoutMs}`),
        ),
      registrationTimeoutMs,
    );
    void registration.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function getApnsToken(userDefaults: UserDefaults): Promise<string> {
  let watchId: number;
  const registration = new Promise<string>(resolve => {
    function readToken(): void {
      const token: unknown = userDefaults.get(apnsTokenKey);
      if (typeof token === 'string') resolve(token);
    }
    watchId = userDefaults.watchKeys(apnsTokenKey, readToken);
    readToken();
  });
  return rejectOnTimeout(registration).finally(() => userDefaults.clearWatch(watchId));
}

/** Resolves the Web Push subscription as JSON text. */
export async function getWebPushToken(
  webPush: WebPushModule,
  vapidPublicKey: string | undefined,
): Promise<string> {
  if (!vapidPublicKey) throw new Error('vapidPublicKey is required on Android');
  const { endpoint, p256dh, auth } = await rejectOnTimeout(webPush.subscribe(vapidPublicKey));
  return JSON.stringify({ endpoint, keys: { p256dh, auth } });
}
