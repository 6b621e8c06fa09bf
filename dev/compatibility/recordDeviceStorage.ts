import { screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@data/api/runWithTimeout';
import { probeIntervalMs } from '@data/Connectivity';
import { DeviceStorage } from '@data/storage/DeviceStorage';

import { FakeClock } from '../FakeClock';
import { buildAttendanceEntry, buildTrainingItem } from '../fakeServer/fixtures/activities';
import { createFixtureId, teamFixture } from '../fakeServer/fixtures/session';
import { fakeSignOutsKey } from '../storageItems';
import { navigateToPot } from '../testing/openPot';
import { openTeamPage } from '../testing/openScreens';
import { advanceTimers, enterText, press, setSwitch, TestApp } from '../testing/TestApp';
import { createRecordedApp } from './createRecordedApp';
import { writeFixture } from './releaseFixtures';

type StorageItems = Record<string, string | undefined>;

async function recordGuestItems(): Promise<StorageItems> {
  const app = new TestApp({ user: 'guest' });
  await app.launch();
  await press('More');
  await press('Notifications');
  await setSwitch(/news/i, false);
  screen.unmount();
  return app.services.keyValueStorage.items;
}

/** An earlier member answers and signs out without a network. */
async function recordPendingSignOut(): Promise<StorageItems> {
  const entry = buildAttendanceEntry({ memberId: createFixtureId(), name: 'Isa Smit' });
  const app = new TestApp({
    member: { id: entry.memberId, name: entry.name },
    agenda: [buildTrainingItem({ startsAt: '2027-03-17T18:00:00.000Z', attendance: [entry] })],
  });
  app.services.clock.setTime(new FakeClock().now());
  await app.services.tokenStorage.writeToken('signed-out-token');
  await app.launch();
  await app.setConnected(false);
  await press('Isa Smit: Not answered');
  await press('More');
  await press('Sign out');
  screen.unmount();
  return { [fakeSignOutsKey]: app.services.keyValueStorage.items[fakeSignOutsKey] };
}

async function setPreferences(app: TestApp): Promise<void> {
  await press('Not now');
  await press('More');
  await setSwitch('Calendar sync', true);
  screen.unmount();
  await openTeamPage(app);
  await press(new RegExp(teamFixture.name), 'checkbox');
  await setSwitch('Trainings', true);
  await press('Standings');
  await setSwitch('Details', true);
}

async function openAndClose(...buttonNames: (string | RegExp)[]): Promise<void> {
  for (const name of buttonNames) {
    await press(name);
    await press('Back');
  }
}

/** Starts on the team's page. */
async function fillQueryCache(app: TestApp): Promise<void> {
  await openAndClose('Duties', 'Attendance');
  await app.restart();
  await openAndClose(/^Notifications/);
  await press('News');
  await press('More');
  await openAndClose(/^Away periods/, /^Referees/);
}

async function addPendingPotEntries(): Promise<void> {
  await navigateToPot();
  await press(/^Log 1 beer/);
  await advanceTimers(requestTimeoutMs + probeIntervalMs);
  await press(/^Log for the team/);
  await press('Sofía García: 1 beer more');
  await press('Save');
  await advanceTimers(requestTimeoutMs + probeIntervalMs);
}

async function addRejectedAnswer({ server }: TestApp): Promise<void> {
  server.fail('setAttendance', 'activityMoved');
  await press('Fleur Visser: Not answered');
}

/** Queues a tap, a tap that removes a reason, a default answer and a reply. */
async function queueAnswers(app: TestApp): Promise<void> {
  await app.setConnected(false);
  await press('Sanne Visser: Not answered');
  await press('Fleur Visser: Absent');
  await press(/Zwaluwen D3/);
  await press('Mark the rest present');
  await press('Back');
  await press(/Pancake dinner/);
  await press(/Reply for Fleur/);
  await enterText('Any allergies?', 'No nuts');
  await press('Save');
  await press('Back');
}

async function recordMemberItems(): Promise<StorageItems> {
  const app = createRecordedApp();
  await app.launch();
  await setPreferences(app);
  await fillQueryCache(app);
  await addPendingPotEntries();
  await app.restart();
  await addRejectedAnswer(app);
  await queueAnswers(app);
  await press('More');
  await press(/^Language/);
  await press('Nederlands', 'radio');
  await app.restart();
  return app.services.keyValueStorage.items;
}

// Only Jest can run the app, so this script has the form of a test.
it('records an item for each stored value that the app reads', async () => {
  const getStore = jest.spyOn(DeviceStorage.prototype, 'getStore');

  const items = {
    ...(await recordGuestItems()),
    ...(await recordPendingSignOut()),
    ...(await recordMemberItems()),
  };

  const readKeys = new Set(getStore.mock.calls.map(([{ key }]) => `stickside.${key}`));
  const unsetKeys = [...readKeys].filter(key => /^(null|\[\]|\{\})$/.test(items[key] ?? 'null'));
  expect(unsetKeys).toEqual([]);
  await writeFixture('deviceStorage.json', JSON.stringify(items, null, 2));
});
