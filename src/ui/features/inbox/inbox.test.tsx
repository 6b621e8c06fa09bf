import { act, screen } from '@testing-library/react-native';

import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';
import type { InboxEntry } from '@stickside/contract';

import { getEntryTile } from './components/getEntryTile';

const cancellation: InboxEntry = {
  id: '00000000-0000-4000-8000-00000000e001',
  title: 'Cancelled: Training MO14-1',
  body: 'Friday 12 March, 18:00\nPitch is frozen',
  data: { type: 'training', id: '00000000-0000-4000-8000-00000000e002' },
  isRead: false,
  kind: 'activityChange',
  topic: 'cancellation',
  createdAt: new Date('2027-03-11T09:12').toISOString(),
};

const summary: InboxEntry = {
  ...cancellation,
  id: '00000000-0000-4000-8000-00000000e003',
  title: 'Schedule updated',
  data: { type: 'agenda', id: clubFixture.id },
  isRead: true,
  topic: null,
  createdAt: new Date('2027-03-10T15:05').toISOString(),
};

/** Launches the app on a server that serves, counts and marks `inbox.entries`. */
async function launchApp(entries = [cancellation, summary]) {
  const app = new TestApp();
  const inbox = { entries };
  const countUnread = () => inbox.entries.filter(({ isRead }) => !isRead).length;
  app.server.respond('getHome', () => ({
    club: clubFixture,
    member: memberFixture,
    items: [],
    unknownTeamIds: [],
    unreadNotificationCount: countUnread(),
  }));
  app.server.respond('listNotifications', () => ({
    items: inbox.entries,
    unreadCount: countUnread(),
  }));
  app.server.respond('markNotificationsRead', () => {
    inbox.entries = inbox.entries.map(entry => ({ ...entry, isRead: true }));
    return { unreadCount: 0 };
  });
  app.services.push.permission = 'denied';
  await app.launch();
  return { app, inbox };
}

const openInbox = () => press(/^Notifications/);

describe("Home's bell", () => {
  it('has the unread count', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  it('is hidden for a guest', async () => {
    await new TestApp({ user: 'guest' }).launch();

    expect(screen.queryByRole('button', { name: /^Notifications/ })).toBeNull();
  });

  it('needs no request when nothing is unread', async () => {
    const { app } = await launchApp([summary]);

    expect(app.server.getRequests('listNotifications')).toEqual([]);
  });

  it('is cleared by opening the inbox', async () => {
    await launchApp();

    await openInbox();
    await press('Back');

    expect(screen.getByRole('button', { name: 'Notifications, 0 unread' })).toBeVisible();
  });

  it('counts a push that arrives in the foreground', async () => {
    const { app, inbox } = await launchApp([]);
    const data = { ...cancellation.data, type: 'news' } as const;
    inbox.entries = [{ ...cancellation, data }];

    act(() => app.services.push.receiveNotification(data));

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  it('stops counting a push that is tapped', async () => {
    const { app } = await launchApp([{ ...summary, isRead: false }]);

    act(() => app.services.push.openNotification(summary.data));
    await advanceTimers(50);

    expect(app.server.getRequests('markNotificationsRead')).toMatchObject([
      { body: { data: summary.data } },
    ]);
    expect(screen.getByRole('button', { name: 'Notifications, 0 unread' })).toBeVisible();
  });
});

describe('the inbox', () => {
  it('lists each entry under its day, with its body and time', async () => {
    await launchApp();

    await openInbox();

    expect(screen.getByText('Today')).toBeVisible();
    expect(screen.getByText('Yesterday')).toBeVisible();
    expect(screen.getByText('Friday 12 March, 18:00 · Pitch is frozen · 09:12')).toBeVisible();
  });

  it('marks the unread entries once, and keeps them highlighted', async () => {
    const { app } = await launchApp();

    await openInbox();

    expect(app.server.getRequests('markNotificationsRead')).toMatchObject([
      { body: { ids: [cancellation.id] } },
    ]);
    expect(screen.getByRole('button', { name: /^Unread · Cancelled/ })).toBeVisible();
  });

  it('removes the highlight of an opened entry', async () => {
    await launchApp();
    await openInbox();

    await press(/Cancelled/);
    await press('Back');

    expect(screen.getByRole('button', { name: /^Cancelled/ })).toBeVisible();
  });

  it("shows the not-found state when an entry's target is deleted", async () => {
    const { app } = await launchApp();
    app.server.fail('getTraining', 'notFound');
    await openInbox();

    await press(/Cancelled/);

    expect(await screen.findByText('This no longer exists.')).toBeVisible();
  });

  it('returns to Home for a change to several activities', async () => {
    await launchApp();
    await openInbox();

    await press(/Schedule updated/);

    expect(screen.getByText('Your agenda')).toBeVisible();
  });

  it('is readable offline after a restart, without having been opened', async () => {
    const { app } = await launchApp();
    await app.setConnected(false);
    await app.restart();

    await openInbox();

    expect(screen.getByText(cancellation.title)).toBeVisible();
  });

  it('marks its entries when the connection returns', async () => {
    const { app, inbox } = await launchApp([cancellation]);
    await app.setConnected(false);
    await openInbox();

    await app.setConnected(true);

    expect(inbox.entries).toMatchObject([{ isRead: true }]);
  });

  it('shows an empty state without entries', async () => {
    await launchApp([]);

    await openInbox();

    expect(screen.getByText('No notifications')).toBeVisible();
  });
});

describe('getEntryTile', () => {
  it.each([
    ['refereeing', 'duty', 'match', 'whistle'],
    [null, 'duty', 'match', 'clipboard-account'],
    [null, 'reminder', 'event', 'party-popper'],
  ] as const)('maps topic %s, kind %s and target %s to %s', (topic, kind, type, icon) => {
    const entry = { ...summary, topic, kind, data: { ...summary.data, type } };

    expect(getEntryTile(entry)).toMatchObject({ icon });
  });
});
