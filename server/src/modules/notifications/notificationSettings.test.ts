import { describe, expect, it } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { notificationKinds } from '@stickside/contract';

const server = setUpTestServer();
const allEnabled = { news: true, activityChange: true, duty: true, reminder: true, message: true };

describe('notification settings', () => {
  it("enables every kind for a member, regardless of another member's settings", async () => {
    const club = await createClub(server);
    await server.request('updateNotificationSettings', {
      as: await createMember(club),
      body: { news: false },
    });

    const response = await server.request('getNotificationSettings', {
      as: await createMember(club),
    });

    expect(response.body).toEqual(allEnabled);
  });

  it.each([{}, { news: true }])('changes only the kinds in %j', async body => {
    const member = await createMember(await createClub(server));
    const storedSettings = { news: false, duty: false };
    await server.request('updateNotificationSettings', { as: member, body: storedSettings });

    const response = await server.request('updateNotificationSettings', { as: member, body });

    expect(response.body).toEqual({ ...allEnabled, ...storedSettings, ...body });
  });

  it.each(notificationKinds)(
    'sends every kind except %s when it is disabled',
    async disabledKind => {
      const member = await createMember(await createClub(server));
      await createDevice(member);
      await server.request('updateNotificationSettings', {
        as: member,
        body: { [disabledKind]: false },
      });

      for (const kind of notificationKinds) {
        const text = { title: kind, body: '' };
        await enqueueTestNotification(member.club, { kind, texts: { en: text, nl: text } });
      }

      const titles = (await server.deliverNotifications()).map(message => message.title);
      expect(titles).toEqual(notificationKinds.filter(kind => kind !== disabledKind));
    },
  );

  it('returns 401 to a guest', async () => {
    const response = await server.request('getNotificationSettings', {
      asGuestOf: await createClub(server),
    });

    expect(response.status).toBe(401);
  });
});
