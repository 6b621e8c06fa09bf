import { act, screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@data/api/runWithTimeout';
import { probeIntervalMs } from '@data/Connectivity';

import { FakeClock } from '../FakeClock';
import { buildMatchItem, buildTrainingItem } from '../fakeServer/fixtures/activities';
import { buildNewsItem } from '../fakeServer/fixtures/news';
import { buildPot } from '../fakeServer/fixtures/pot';
import {
  buildStandingRow,
  personalTeamFixture as team,
  pouleFixture,
} from '../fakeServer/fixtures/teams';
import { openTeamPage } from '../testing/openScreens';
import { advanceTimers, press, setSwitch, TestApp } from '../testing/TestApp';
import { writeFixture } from './releaseFixtures';

function createApp(): TestApp {
  const app = new TestApp({ agenda: [buildMatchItem({ startsAt: '2027-03-13T09:30:00.000Z' })] });
  const { server, services } = app;
  // TestApp's own time depends on the machine's time zone.
  services.clock.setTime(new FakeClock().now());
  services.push.permission = 'undetermined';
  server.respond('listNews', {
    items: [buildNewsItem({ title: 'New turf' })],
    sponsors: [],
    canCreate: false,
  });
  server.respond('getTeamSchedule', { team, items: [], trainings: [buildTrainingItem()] });
  const standings = { team, poule: pouleFixture, canEdit: false, items: [buildStandingRow()] };
  server.respond('getTeamStandings', standings);
  server.respond('getPot', buildPot());
  server.hang('createPotEntry');
  return app;
}

async function recordGuestItems(): Promise<Record<string, string>> {
  const app = new TestApp({ user: 'guest' });
  await app.launch();
  await press('More');
  await press('Notifications');
  await setSwitch(/news/i, false);
  screen.unmount();
  return app.services.keyValueStorage.items;
}

async function recordMemberItems(): Promise<Record<string, string>> {
  const app = createApp();
  await app.launch();
  await press('Not now');
  screen.unmount();
  await openTeamPage(app);
  await press(new RegExp(team.name), 'checkbox');
  await setSwitch('Trainings', true);
  await press('Standings', 'tab');
  await setSwitch('Details', true);
  await app.restart();
  await press('News');
  await press('More');
  await setSwitch(/Calendar/, true);
  await press('Pot');
  await press(/^Log 1 beer/);
  await advanceTimers(requestTimeoutMs + probeIntervalMs);
  await app.restart();
  act(() => app.services.network.setConnected(false));
  await press('Sanne Visser: Not answered');
  await press('More');
  await press(/^Language/);
  await press('Nederlands', 'radio');
  await app.restart();
  return app.services.keyValueStorage.items;
}

// Only Jest can run the app, so this script has the form of a test.
it('records the device storage after a guest and a member have set every stored value', async () => {
  const items = { ...(await recordGuestItems()), ...(await recordMemberItems()) };
  await writeFixture('deviceStorage.json', JSON.stringify(items, null, 2));
});
