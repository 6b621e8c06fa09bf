import { describe, expect, it } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createTraining } from '@dev/testing/factories/activities';
import { createClub, createClubTeam, type TestClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { inboxPageSize } from '@stickside/contract';

const server = setUpTestServer();
const retentionMinutes = 30 * 24 * 60;

async function setUpMember() {
  const club = await createClub(server);
  return { club, member: await createMember(club) };
}

async function getInbox(member: TestMember, query = {}) {
  return (await server.request('listNotifications', { as: member, query })).body;
}

async function enqueueTitles(club: TestClub, titles: string[]) {
  for (const title of titles) {
    const text = { title, body: '' };
    await enqueueTestNotification(club, { texts: { en: text, nl: text } });
  }
}

describe('GET /notifications', () => {
  it('lists a cancellation with the text and data of its push', async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'player');
    const trainer = await createTeamMember(team, 'trainer');
    const { id } = await createTraining(team);
    await createDevice(player);

    await server.request('cancelTraining', { as: trainer, params: { id }, body: {} });

    const [{ title, body, data }] = await server.deliverNotifications();
    expect(await getInbox(player)).toMatchObject({
      items: [{ title, body, data, isRead: false, kind: 'activityChange', topic: 'cancellation' }],
      unreadCount: 1,
    });
  });

  it('lists a notification of a disabled kind for a member without a device', async () => {
    const { club, member } = await setUpMember();
    await server.request('updateNotificationSettings', { as: member, body: { news: false } });

    await enqueueTestNotification(club);

    expect(await listInboxTitles(server, member)).toEqual(['Pitch closed']);
  });

  it('omits chat messages', async () => {
    const { club, member } = await setUpMember();

    await enqueueTestNotification(club, { kind: 'message', audience: { memberIds: [member.id] } });

    expect(await getInbox(member)).toEqual({ items: [], unreadCount: 0 });
  });

  it("omits the member's own change", async () => {
    const { club, member } = await setUpMember();

    await enqueueTestNotification(club, { actorId: member.id });

    expect(await listInboxTitles(server, member)).toEqual([]);
  });

  it('omits the notifications of another member or club', async () => {
    const { club, member } = await setUpMember();
    const otherClub = await createClub(server);

    await enqueueTestNotification(club, {
      audience: { memberIds: [(await createMember(club)).id] },
    });
    await enqueueTestNotification(otherClub);
    await enqueueTestNotification(otherClub, { audience: { memberIds: [member.id] } });

    expect(await listInboxTitles(server, member)).toEqual([]);
  });

  it.each([
    [retentionMinutes - 1, 1],
    [retentionMinutes, 0],
  ])('after %i minutes lists and counts %i', async (minuteCount, expectedCount) => {
    const { club, member } = await setUpMember();
    await enqueueTestNotification(club);
    server.clock.advanceMinutes(minuteCount);

    const { items, unreadCount } = await getInbox(member);

    expect([items.length, unreadCount]).toEqual([expectedCount, expectedCount]);
  });

  it('pages newest first, also through notifications of the same instant', async () => {
    const { club, member } = await setUpMember();
    const titles = Array.from({ length: inboxPageSize + 2 }, (_, index) => `News ${index}`);
    await enqueueTitles(club, titles.slice(0, 1));
    server.clock.advanceMinutes(1);
    await enqueueTitles(club, titles.slice(1));

    const firstPage = await getInbox(member);
    const secondPage = await getInbox(member, { cursor: firstPage.nextCursor });

    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map(({ title }) => title)).toEqual(titles.reverse());
  });

  it.each([
    ['nl', 'en', 'Veld gesloten'],
    [undefined, 'nl', 'Veld gesloten'],
    [undefined, null, 'Pitch closed'],
  ] as const)(
    'with language=%s and the device language %s gives an English member "%s"',
    async (language, deviceLanguage, title) => {
      const { club, member } = await setUpMember();
      await createDevice(member, { language: deviceLanguage });

      await enqueueTestNotification(club);

      expect(await getInbox(member, { language })).toMatchObject({ items: [{ title }] });
    },
  );

  it('stores the text of a news item for 3,000 members once', async () => {
    const club = await createClub(server);
    const member = { clubId: club.id, name: 'Noor Bakker' };
    await server.db
      .insertInto('members')
      .values(Array.from({ length: 3_000 }, () => member))
      .execute();

    await enqueueTestNotification(club);

    const rows = await server.db
      .selectFrom('notifications')
      .innerJoin('inboxEntries', 'notificationId', 'id')
      .select(eb => eb.fn.countAll().as('entryCount'))
      .where('clubId', '=', club.id)
      .groupBy('id')
      .execute();
    expect(rows).toEqual([{ entryCount: 3_000 }]);
  });
});

describe('POST /notifications/read', () => {
  it('marks only the entries in ids', async () => {
    const { club, member } = await setUpMember();
    await enqueueTitles(club, ['Seen']);
    const ids = (await getInbox(member)).items.map(({ id }) => id);
    await enqueueTitles(club, ['Not seen']);

    const response = await server.request('markNotificationsRead', { as: member, body: { ids } });

    expect(response.body).toEqual({ unreadCount: 1 });
    expect((await getInbox(member)).items).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('marks only the newest entry with data', async () => {
    const { club, member } = await setUpMember();
    const data = { type: 'news', id: club.id } as const;
    await enqueueTestNotification(club, { target: data });
    await enqueueTestNotification(club, { target: data });
    await enqueueTestNotification(club);

    await server.request('markNotificationsRead', { as: member, body: { data } });

    expect((await getInbox(member)).items.map(({ isRead }) => isRead)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it("marks all of the caller's entries without a filter, and no other member's", async () => {
    const { club, member } = await setUpMember();
    const otherMember = await createMember(club);
    await enqueueTitles(club, ['First', 'Second']);

    const response = await server.request('markNotificationsRead', { as: member, body: {} });

    expect(response.body).toEqual({ unreadCount: 0 });
    expect(await getInbox(otherMember)).toMatchObject({ unreadCount: 2 });
  });
});

describe('GET /home', () => {
  it("has the member's unread count", async () => {
    const { club, member } = await setUpMember();
    await enqueueTitles(club, ['Read']);
    await server.request('markNotificationsRead', { as: member, body: {} });
    await enqueueTitles(club, ['First', 'Second']);

    const response = await server.request('getHome', { as: member });

    expect(response.body.unreadNotificationCount).toBe(2);
  });
});
