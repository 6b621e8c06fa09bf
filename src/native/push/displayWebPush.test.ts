import '@dev/testing/native/stubNativeModules';

import { displayWebPush } from './displayWebPush';

const payload = { id: 'n-1', title: 'H2', body: 'Cancelled', data: { type: 'match', id: 'm-1' } };

async function displayPayload(overrides = {}, languageCodes = ['en']) {
  const library = {
    createChannel: jest.fn().mockResolvedValue('channel-1'),
    displayNotification: jest.fn(),
  };
  await displayWebPush(library, JSON.stringify({ ...payload, ...overrides }), languageCodes);
  return {
    channel: library.createChannel.mock.calls[0][0],
    notification: library.displayNotification.mock.calls[0][0],
  };
}

describe('displayWebPush', () => {
  it('shows the payload as a notification that opens the app', async () => {
    const { notification } = await displayPayload();

    expect(notification).toMatchObject({
      ...payload,
      android: { channelId: 'channel-1', pressAction: { id: 'default' } },
    });
  });

  it('shows markup as text', async () => {
    const { notification } = await displayPayload({ title: 'A&B', body: '<b>1</b>\n2' });

    expect(notification).toMatchObject({ title: 'A&amp;B', body: '&lt;b>1&lt;/b><br>2' });
  });

  it('omits the expanded style for an empty body', async () => {
    const { notification } = await displayPayload({ body: '' });

    expect(notification.android).not.toHaveProperty('style');
  });

  it.each([
    [['fy', 'nl', 'en'], 'Club en teams'],
    [['en', 'nl'], 'Club and teams'],
    [['de'], 'Club and teams'],
  ])('names the channel for the languages %j', async (languageCodes, expectedName) => {
    const { channel } = await displayPayload({}, languageCodes);

    expect(channel.name).toBe(expectedName);
  });
});
