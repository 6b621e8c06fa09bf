import { getApnsToken, getWebPushToken } from './deviceTokens';

function createUserDefaults(token?: string) {
  return {
    get: jest.fn().mockReturnValue(token),
    watchKeys: jest.fn().mockReturnValue(7),
    clearWatch: jest.fn(),
  };
}

describe('getApnsToken', () => {
  it('resolves a token that is already stored', async () => {
    expect(await getApnsToken(createUserDefaults('0a1b'))).toBe('0a1b');
  });

  it('resolves a token that arrives later', async () => {
    const userDefaults = createUserDefaults();
    const token = getApnsToken(userDefaults);

    userDefaults.get.mockReturnValue('0a1b');
    userDefaults.watchKeys.mock.calls[0][1]();

    expect(await token).toBe('0a1b');
  });

  it('clears the watch when the registration times out', async () => {
    const userDefaults = createUserDefaults();
    const token = getApnsToken(userDefaults);

    jest.runAllTimers();

    await expect(token).rejects.toThrow('timed out');
    expect(userDefaults.clearWatch).toHaveBeenCalledWith(7);
  });
});

describe('getWebPushToken', () => {
  it('serializes the subscription', async () => {
    const endpoint = 'https://fcm.googleapis.com/fcm/send/abc';
    const subscribe = () => Promise.resolve({ endpoint, p256dh: 'public', auth: 'secret' });

    const token = await getWebPushToken({ subscribe }, 'vapid-key');

    expect(token).toBe(`{"endpoint":"${endpoint}","keys":{"p256dh":"public","auth":"secret"}}`);
  });

  it('rejects without a VAPID key', async () => {
    const token = getWebPushToken({ subscribe: jest.fn() }, undefined);

    await expect(token).rejects.toThrow('vapidPublicKey');
  });

  it('rejects when the distributor never responds', async () => {
    const token = getWebPushToken({ subscribe: () => new Promise(jest.fn()) }, 'vapid-key');

    jest.runAllTimers();

    await expect(token).rejects.toThrow('timed out');
  });
});
