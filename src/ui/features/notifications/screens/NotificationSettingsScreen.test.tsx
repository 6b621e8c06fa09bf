import { act, screen } from '@testing-library/react-native';

import { advanceTimers, press, setSwitch, TestApp } from '@dev/testing/TestApp';

const settings = { news: true, activityChange: true, duty: true, reminder: true, message: true };

async function openSettings(app = new TestApp()) {
  app.server.respond('getNotificationSettings', settings);
  app.server.respond('updateNotificationSettings', ({ body }) => ({ ...settings, ...body }));
  await app.launch();
  if (app.services.push.permission === 'undetermined') await press('Not now');
  await press('More');
  await press('Notifications');
  return app;
}

describe('notification settings', () => {
  it.each([
    ['member', true, 5],
    ['member', false, 4],
    ['guest', true, 1],
  ] as const)(
    'renders for a %s with modules.chat=%s a switch count of %i',
    async (user, chat, expectedCount) => {
      await openSettings(
        new TestApp({ user, club: { modules: { chat, hours: false, food: false } } }),
      );

      expect(screen.getAllByRole('switch')).toHaveLength(expectedCount);
    },
  );

  it("saves only the member's changed kind", async () => {
    const app = await openSettings();

    await setSwitch('Reminders', false);

    const bodies = app.server.getRequests('updateNotificationSettings').map(({ body }) => body);
    expect(bodies).toEqual([{ reminder: false }]);
    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });

  it('reverts a switch with an error when saving fails', async () => {
    const app = await openSettings();
    act(() => app.services.network.setConnected(false));

    await setSwitch('Reminders', false);

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  it("registers a guest's isNewsEnabled on change and at the next launch", async () => {
    const app = await openSettings(new TestApp({ user: 'guest' }));

    await setSwitch('Club news', false);
    await app.restart();

    const values = app.server.getRequests('registerDevice').map(({ body }) => body.isNewsEnabled);
    expect(values).toEqual([true, false, false]);
  });

  it('shows the system prompt when it has never been shown', async () => {
    const app = new TestApp();
    app.services.push.permission = 'undetermined';
    await openSettings(app);

    await press('Turn on notifications');

    expect(app.services.push.permission).toBe('granted');
    expect(screen.queryByText('Off on this phone')).toBeNull();
  });

  it('opens the system settings when permission is denied', async () => {
    const app = new TestApp();
    app.services.push.permission = 'denied';
    await openSettings(app);

    await press('Open settings');

    expect(app.services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('reads the permission again on return to the foreground', async () => {
    const app = new TestApp();
    app.services.push.permission = 'denied';
    await openSettings(app);

    app.services.push.permission = 'granted';
    act(() => app.services.appLifecycle.foregroundChanged.emit(true));
    await advanceTimers(50);

    expect(screen.queryByText('Off on this phone')).toBeNull();
  });
});
