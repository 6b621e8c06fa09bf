import { act, screen } from '@testing-library/react-native';

import { queryCacheKey } from '@data/query/createCacheStorage';
import { fakeLegacyCalendarId } from '@dev/FakeCalendarService';
import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { clubFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import {
  advanceTimers,
  enterText,
  press,
  pullToRefresh,
  setSwitch,
  TestApp,
} from '@dev/testing/TestApp';
import { NoCalendarSourceError } from '@domain/services/CalendarService';
import type { AgendaItem } from '@stickside/contract';

const training = buildTrainingItem();
const match = buildMatchItem({ startsAt: getLocalInstant('2027-03-20T11:00') });
const trainingTitle = 'Training Dames 2';
const matchTitle = 'Duinrand D2 – Zwaluwen D3';
const accessMessage = 'Stickside has no access to your calendar';
const otherMember = { ...memberFixture, id: createFixtureId(), name: 'Daan de Wit' };

const openMore = () => press('More');
const getSwitch = () => screen.getByRole('switch', { name: 'Calendar sync' });
const getTitles = (app: TestApp) => app.services.calendar.getAllEvents().map(event => event.title);

function setAgenda(app: TestApp, items: AgendaItem[], member = memberFixture) {
  app.server.respond('getHome', { club: clubFixture, member, items, unknownTeamIds: [] });
}

async function launchMore(agenda = [training]) {
  const app = new TestApp({ agenda });
  await app.launch();
  await openMore();
  return app;
}

async function launchWithSync(agenda = [training]) {
  const app = await launchMore(agenda);
  await setSwitch('Calendar sync', true);
  return app;
}

async function returnToForeground(app: TestApp) {
  act(() => app.services.appLifecycle.foregroundChanged.emit(true));
  await advanceTimers(50);
}

async function expireSession(app: TestApp) {
  app.server.fail('getHome', 'unauthenticated');
  await pullToRefresh();
}

async function signIn(app: TestApp, member: typeof memberFixture, agenda: AgendaItem[]) {
  setAgenda(app, agenda, member);
  app.server.respond('requestCode', undefined);
  app.server.respond('verifyCode', { token: 'new-token', member, club: clubFixture });
  await press('Sign in');
  await enterText('E-mail address', 'member@example.org');
  await press('Send code');
  await enterText('Six-digit code', '123456');
  await openMore();
}

/** Makes each write of an event take one second of simulated time. */
function delayWrites({ services: { calendar } }: TestApp) {
  const saveEvent = calendar.saveEvent.bind(calendar);
  jest.spyOn(calendar, 'saveEvent').mockImplementation(async (...args) => {
    await new Promise<void>(resolve => setTimeout(resolve, 1_000));
    return saveEvent(...args);
  });
}

describe('the switch', () => {
  it('creates no calendar while it is off', async () => {
    const app = await launchMore();

    expect(getSwitch()).not.toBeChecked();
    expect(app.services.calendar.calendars.size).toBe(0);
  });

  it("omits Home's later events", async () => {
    const startsAt = getLocalInstant('2027-05-21T17:00');
    const laterEvents = [buildTrainingItem({ itemType: 'event', title: 'Camp', startsAt })];
    const app = new TestApp({ agenda: [training], laterEvents });
    await app.launch();
    await openMore();

    await setSwitch('Calendar sync', true);

    expect(getTitles(app)).toEqual([trainingTitle]);
  });

  it("writes Home's agenda without a request", async () => {
    const app = await launchMore([training, match]);
    const requestCount = app.server.requestedRouteNames.length;

    await setSwitch('Calendar sync', true);

    expect(getTitles(app)).toEqual([trainingTitle, matchTitle]);
    expect(app.server.requestedRouteNames).toHaveLength(requestCount);
  });

  it('shows the item count after a sync', async () => {
    await launchMore([training, match]);

    await setSwitch('Calendar sync', true);

    expect(screen.getByText('2 items, updated just now')).toBeVisible();
  });

  it('removes the calendar when it is switched off, also during a run', async () => {
    const app = await launchMore([training, match]);
    delayWrites(app);
    await setSwitch('Calendar sync', true);

    await setSwitch('Calendar sync', false);
    await advanceTimers(3_000);

    expect(getSwitch()).not.toBeChecked();
    expect(app.services.calendar.calendars.size).toBe(0);
  });

  it('repeats a failed removal at the next launch', async () => {
    const app = await launchWithSync();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(app.services.calendar, 'removeCalendar').mockRejectedValueOnce(new Error('Busy'));
    await setSwitch('Calendar sync', false);

    await app.restart();

    expect(app.services.calendar.calendars.size).toBe(0);
  });
});

describe('a run', () => {
  it.each([
    ['a refresh', pullToRefresh],
    ['a launch', (app: TestApp) => app.restart()],
  ])('applies the changes of the agenda on %s', async (_name, triggerRun) => {
    const app = await launchWithSync([training, match]);
    setAgenda(app, [{ ...match, status: 'cancelled' }]);

    await triggerRun(app);

    expect(getTitles(app)).toEqual([`Cancelled: ${matchTitle}`]);
  });

  it('restores a deleted calendar although the agenda is unchanged', async () => {
    const app = await launchWithSync();
    app.services.calendar.calendars.clear();

    await pullToRefresh();

    expect(getTitles(app)).toEqual([trainingTitle]);
  });

  it('waits for the previous run, and then writes the newest agenda', async () => {
    const app = await launchMore();
    delayWrites(app);
    await setSwitch('Calendar sync', true);
    setAgenda(app, [training, match]);

    await pullToRefresh();
    await pullToRefresh();
    expect(screen.getByText('Updating…')).toBeVisible();
    await advanceTimers(5_000);

    expect(getTitles(app)).toEqual([trainingTitle, matchTitle]);
  });

  it('does not delay Home', async () => {
    const app = await launchWithSync([]);
    jest
      .spyOn(app.services.calendar, 'ensureCalendar')
      .mockReturnValue(new Promise(() => undefined));
    setAgenda(app, [match]);

    await app.restart();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('uses neither a failed request nor an outdated cache', async () => {
    const app = await launchWithSync();
    await advanceTimers(2_000);
    const { items } = app.services.keyValueStorage;
    const outdatedCache = items[queryCacheKey] ?? '';
    setAgenda(app, [training, match]);
    await pullToRefresh();
    await advanceTimers(2_000);
    screen.unmount();
    items[queryCacheKey] = outdatedCache;
    app.server.fail('getHome', 'internal');

    await app.launch();
    await press(/^Sanne Visser: /);

    expect(getTitles(app)).toEqual([trainingTitle, matchTitle]);
  });

  it('shows a pending status after an offline launch', async () => {
    const app = await launchMore();
    act(() => app.services.network.setConnected(false));
    await app.restart();
    await openMore();
    await setSwitch('Calendar sync', true);

    expect(screen.getByText('Starts as soon as your agenda has loaded')).toBeVisible();
  });

  it('starts when the connection returns after an offline launch', async () => {
    const app = await launchMore();
    act(() => app.services.network.setConnected(false));
    await app.restart();
    await openMore();
    await setSwitch('Calendar sync', true);

    act(() => app.services.network.setConnected(true));

    expect(await screen.findByText('1 item, updated just now')).toBeVisible();
  });

  it('shows an error when saveEvent rejects', async () => {
    const app = await launchMore();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(app.services.calendar, 'saveEvent').mockRejectedValueOnce(new Error('Disk full'));

    await setSwitch('Calendar sync', true);

    expect(screen.getByText(/^Your calendar wasn't updated/)).toBeVisible();
  });

  it('names the cause when ensureCalendar rejects with NoCalendarSourceError', async () => {
    const app = await launchMore();
    jest
      .spyOn(app.services.calendar, 'ensureCalendar')
      .mockRejectedValue(new NoCalendarSourceError());

    await setSwitch('Calendar sync', true);

    expect(screen.getByText(/^No account on this iPhone allows a new calendar/)).toBeVisible();
  });

  it('clears the error after a successful refresh', async () => {
    const app = await launchMore();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(app.services.calendar, 'saveEvent').mockRejectedValueOnce(new Error('Disk full'));

    await setSwitch('Calendar sync', true);
    await pullToRefresh();

    expect(screen.getByText('1 item, updated just now')).toBeVisible();
  });

  it.each([
    [30, '1 item, updated at 12:00'],
    [24 * 60, '1 item, updated on 11 March'],
  ])('shows its time after %i minutes offline', async (minuteCount, expectedText) => {
    const app = await launchWithSync();
    act(() => app.services.network.setConnected(false));

    app.services.clock.advanceMinutes(minuteCount);
    await returnToForeground(app);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("follows the app's language", async () => {
    const app = await launchWithSync([{ ...training, status: 'cancelled' }]);

    await press(/^Language/);
    await press('Nederlands', 'radio');

    expect(getTitles(app)).toEqual([`Afgelast: ${trainingTitle}`]);
  });
});

describe('without calendar access', () => {
  async function launchWithDeniedAccess() {
    const app = await launchMore();
    app.services.calendar.isAccessAllowed = false;
    await setSwitch('Calendar sync', true);
    return app;
  }

  it('reverts the switch with a message', async () => {
    await launchWithDeniedAccess();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(accessMessage)).toBeVisible();
  });

  it("opens the device's settings", async () => {
    const app = await launchWithDeniedAccess();

    await press('Open settings');

    expect(app.services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('lets the user dismiss the message', async () => {
    await launchWithDeniedAccess();

    await press('Not now');

    expect(screen.queryByText(accessMessage)).toBeNull();
  });

  it('syncs once access is granted', async () => {
    const app = await launchWithDeniedAccess();
    app.services.calendar.isAccessAllowed = true;

    await setSwitch('Calendar sync', true);

    expect(screen.queryByText(accessMessage)).toBeNull();
    expect(getTitles(app)).toEqual([trainingTitle]);
  });

  it.each([
    ['a launch', (app: TestApp) => app.restart()],
    ['a return to the foreground', returnToForeground],
  ])('reports revoked access on %s', async (_name, resumeApp) => {
    const app = await launchWithSync();
    app.services.calendar.isAccessAllowed = false;

    await resumeApp(app);
    await openMore();

    expect(app.services.dialogs.confirmations).toMatchObject([
      { title: 'Calendar sync has stopped', confirmLabel: 'Open settings' },
    ]);
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(accessMessage)).toBeVisible();
  });
});

describe('the end of a session', () => {
  async function signOut(app: TestApp) {
    app.server.respond('signOut', undefined);
    await press('Sign out');
  }

  it('removes the calendar on sign-out', async () => {
    const app = await launchWithSync();

    await signOut(app);

    expect(app.services.calendar.calendars.size).toBe(0);
  });

  it('has sync disabled at the next sign-in after a sign-out', async () => {
    const app = await launchWithSync();

    await signOut(app);
    await signIn(app, memberFixture, [training]);

    expect(getSwitch()).not.toBeChecked();
  });

  it('keeps the calendar after a 401', async () => {
    const app = await launchWithSync();

    await expireSession(app);

    expect(getTitles(app)).toEqual([trainingTitle]);
  });

  it('resumes when the same member signs in after a 401', async () => {
    const app = await launchWithSync();

    await expireSession(app);
    await signIn(app, memberFixture, [training, match]);

    expect(getTitles(app)).toEqual([trainingTitle, matchTitle]);
  });

  it('removes the calendar when another member signs in after a 401', async () => {
    const app = await launchWithSync();
    await expireSession(app);

    await signIn(app, otherMember, [match]);

    expect(getSwitch()).not.toBeChecked();
    expect(app.services.calendar.calendars.size).toBe(0);
  });

  it('gives the next member no past entries of one who signed out without access', async () => {
    const app = await launchWithSync();
    app.services.calendar.isAccessAllowed = false;
    await signOut(app);
    app.services.clock.setTime(getLocalInstant('2027-03-15T12:00'));
    await signIn(app, otherMember, [{ ...match, attendance: [] }]);
    app.services.calendar.isAccessAllowed = true;

    await setSwitch('Calendar sync', true);

    expect(getTitles(app)).toEqual([matchTitle]);
  });
});

describe('the stored state of version 1.0.0', () => {
  function createUpgradedApp(state: object) {
    const app = new TestApp({ agenda: [training] });
    const { id: itemId, startsAt, endsAt } = training;
    const texts = { title: trainingTitle, location: '', notes: '' };
    const event = { ...texts, eventId: 'old', itemId, startsAt, endsAt, isAllDay: false };
    app.services.calendar.calendars.set(fakeLegacyCalendarId, new Map([[event.eventId, event]]));
    app.services.keyValueStorage.items['stickside.calendarSync'] = JSON.stringify({
      enabled: false,
      memberId: null,
      isRemovalPending: false,
      eventMap: {},
      lastResult: null,
      ...state,
    });
    return app;
  }

  const enabledState = {
    enabled: true,
    memberId: memberFixture.id,
    eventMap: { [training.id]: 'old' },
  };

  it("continues in the member's calendar", async () => {
    const app = createUpgradedApp(enabledState);

    await app.launch();

    expect([...app.services.calendar.calendars.keys()]).toEqual([memberFixture.id]);
    expect(getTitles(app)).toEqual([trainingTitle]);
  });

  it('completes a pending removal', async () => {
    const app = createUpgradedApp({ isRemovalPending: true });

    await app.launch();

    expect(app.services.calendar.calendars.size).toBe(0);
  });

  it('loses its calendar when sync is switched off before the first run', async () => {
    const app = createUpgradedApp(enabledState);
    app.server.hang('getHome');
    await app.launch();
    await openMore();

    await setSwitch('Calendar sync', false);

    expect(app.services.calendar.calendars.size).toBe(0);
  });
});
