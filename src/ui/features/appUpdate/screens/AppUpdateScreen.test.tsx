import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { probeIntervalMs } from '@data/Connectivity';
import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openEventDetail, pressMenuAction } from '@dev/testing/openScreens';
import { advanceTimers, enterText, listStackScreens, press, TestApp } from '@dev/testing/TestApp';

const storeUrls = { ios: 'https://example.org/app-store', android: 'https://example.org/play' };
const favouriteTeamId = createFixtureId();

function queryUpdateHeading() {
  return screen.queryByRole('heading', { name: 'Update Stickside' });
}

function createOutdatedApp(options?: ConstructorParameters<typeof TestApp>[0]) {
  const app = new TestApp(options);
  app.server.rejectVersion(app.services.appVersion, storeUrls);
  return app;
}

/** Returns an offline app with one pending answer, whose version the server now refuses. */
async function queueAnswer() {
  const app = new TestApp({ agenda: [buildMatchItem()] });
  await app.launch();
  await app.setConnected(false);
  await press('Sanne Visser: Not answered');
  app.server.rejectVersion(app.services.appVersion, storeUrls);
  return app;
}

/** Reconnects, waits through several retries, and launches a newer version on the same storage. */
async function installUpdate(app: TestApp) {
  await app.setConnected(true);
  await advanceTimers(120_000);
  screen.unmount();
  app.services.appVersion = '99.0.0';
  await app.launch();
}

describe('an outdated app', () => {
  it.each(['member', 'guest'] as const)('shows only the update screen to a %s', async user => {
    await createOutdatedApp({ user }).launch();

    expect(queryUpdateHeading()).toBeVisible();
    expect(screen.queryByText('Home')).toBeNull();
  });

  it('shows the update screen at the first request of a fresh install', async () => {
    await createOutdatedApp({ user: 'none' }).launch();

    await press('Continue as guest');

    expect(queryUpdateHeading()).toBeVisible();
  });

  it('shows the update screen in Dutch', async () => {
    const app = createOutdatedApp({ user: 'guest' });
    app.services.locale.languageCodes = ['nl'];

    await app.launch();

    expect(screen.getByRole('heading', { name: 'Werk Stickside bij' })).toBeVisible();
  });

  it.each([
    ['ios', 'Open the App Store'],
    ['android', 'Open Google Play'],
  ] as const)('opens the store of %s', async (platform, buttonName) => {
    const app = createOutdatedApp();
    app.services.push.platform = platform;
    await app.launch();

    await press(buttonName);

    expect(app.services.linkOpener.openedUrls).toEqual([storeUrls[platform]]);
  });

  it("has no store button when only the other platform's URL is set", async () => {
    const app = new TestApp();
    app.server.rejectVersion(app.services.appVersion, { android: storeUrls.android });

    await app.launch();

    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  it('keeps the update screen on top after a tapped notification', async () => {
    const app = createOutdatedApp();
    await app.launch();

    act(() => app.services.push.openNotification({ type: 'match', id: createFixtureId() }));
    await advanceTimers(50);

    expect(queryUpdateHeading()).toBeVisible();
    expect(listStackScreens()).toHaveLength(2);
  });

  it("keeps the update screen after Android's back button", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await createOutdatedApp().launch();
    const heading = queryUpdateHeading();
    const [[, handleBackPress]] = addListenerSpy.mock.calls;

    act(() => void handleBackPress());

    expect(heading).toBeOnTheScreen();
  });

  it("disables iOS's back swipe", async () => {
    await createOutdatedApp().launch();

    expect(listStackScreens().at(-1)?.gestureEnabled).toBe(false);
  });

  it('counts its pending answers', async () => {
    const app = await queueAnswer();

    await app.setConnected(true);

    expect(screen.getByText('1 answer will be sent after the update.')).toBeVisible();
  });

  it('stops probing when the server refuses the probe', async () => {
    const app = new TestApp();
    app.server.fail('getHome', 'unavailable');
    await app.launch();
    app.server.rejectVersion(app.services.appVersion);
    const fetchSpy = jest.spyOn(app.server, 'fetch');

    await advanceTimers(10 * probeIntervalMs);

    expect(queryUpdateHeading()).toBeVisible();
    expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/health'))).toHaveLength(1);
  });
});

describe('after the update', () => {
  it('sends the pending answer', async () => {
    const app = await queueAnswer();

    await installUpdate(app);

    expect(app.server.getRequests('setAttendance')).toMatchObject([{ body: { state: 'present' } }]);
  });

  it('has the session and the cached agenda', async () => {
    const app = await queueAnswer();
    app.server.hang('getHome');
    await advanceTimers(60_000);

    await installUpdate(app);

    expect(screen.getByRole('button', { name: /^Sanne Visser: Present/ })).toBeVisible();
  });

  it('has the favourites', async () => {
    const app = createOutdatedApp({ favouriteTeamIds: [favouriteTeamId] });
    await app.launch();

    await installUpdate(app);

    expect(app.server.getRequests('getHome')[0]?.query.teamIds).toEqual([favouriteTeamId]);
  });

  it('sends a pending sign-out and its answer', async () => {
    const app = await queueAnswer();
    app.server.respond('signOut', undefined);
    await press('More');
    await press('Sign out');

    await installUpdate(app);

    expect(app.server.getRequests('setAttendance')).toHaveLength(1);
    expect(app.server.getRequests('signOut')).toHaveLength(1);
  });
});

describe('Retry', () => {
  it('shows an error while the version is refused', async () => {
    await createOutdatedApp().launch();

    await press('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent(/too old/);
    expect(queryUpdateHeading()).toBeVisible();
  });

  it('opens Home and sends the pending answer after the minimum was lowered', async () => {
    const app = await queueAnswer();
    await app.setConnected(true);
    app.server.acceptAllVersions();

    await press('Retry');

    expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
    expect(app.server.getRequests('setAttendance')).toHaveLength(1);
  });
});

describe('a form whose save was refused', () => {
  it.each([
    { container: 'screen', action: 'Edit event', label: 'Title', submitLabel: 'Save' },
    { container: 'sheet', action: 'Cancel event', label: /^Reason/, submitLabel: 'Cancel event' },
  ])('keeps its text in a $container after Retry', async ({ action, label, submitLabel }) => {
    const { server, services } = await openEventDetail();
    await pressMenuAction(action);
    await enterText(label, 'Pizza night');
    server.rejectVersion(services.appVersion);
    await press(submitLabel);
    server.acceptAllVersions();

    await press('Retry');

    expect(queryUpdateHeading()).toBeNull();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Pizza night');
  });
});

describe('a lowered minimum', () => {
  async function launchAndLowerMinimum() {
    const app = createOutdatedApp({ agenda: [buildMatchItem()] });
    await app.launch();
    await advanceTimers(5_000);
    app.server.acceptAllVersions();
    return app;
  }

  it('applies when the app enters the foreground', async () => {
    const app = await launchAndLowerMinimum();

    act(() => app.services.appLifecycle.foregroundChanged.emit(true));

    expect(await screen.findByText('Zwaluwen D3')).toBeVisible();
  });

  it('applies on Retry, and repeats the refused query', async () => {
    await launchAndLowerMinimum();

    await press('Retry');

    expect(await screen.findByText('Zwaluwen D3')).toBeVisible();
  });

  it('repeats the refused device registration', async () => {
    const { server } = await launchAndLowerMinimum();

    await press('Retry');

    expect(server.getRequests('registerDevice')).toHaveLength(1);
  });

  it('applies at the next launch', async () => {
    const app = await launchAndLowerMinimum();

    await app.restart();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });
});
