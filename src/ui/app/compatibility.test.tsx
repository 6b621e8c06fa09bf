/// <reference types="node" />
import { fireEvent, screen } from '@testing-library/react-native';

import { deserializeCache } from '@data/query/cacheSerialization';
import { queryCacheKey } from '@data/query/createCacheStorage';
import { listReleaseVersions, readFixture } from '@dev/compatibility/releaseFixtures';
import { buildPotEntry } from '@dev/fakeServer/fixtures/pot';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { advanceTimers, enterText, press, setSwitch, TestApp } from '@dev/testing/TestApp';

const teamId = '00000000-0000-4000-8000-000000000002';
const memberId = '00000000-0000-4000-8000-000000000004';

/** `getHome` never responds, so all rendered data comes from the device storage. */
function createReleaseApp(version: string) {
  const app = new TestApp({ user: 'none' });
  const storedItems = JSON.parse(readFixture(version, 'deviceStorage.json'));
  Object.assign(app.services.keyValueStorage.items, storedItems);
  app.services.clock.setTime('2027-03-11T12:05:00Z');
  app.server.hang('getHome');
  return app;
}

function listSentAnswers({ server }: TestApp) {
  return server.getRequests('setAttendance').map(({ body }) => body);
}

async function openTeamOffline(app: TestApp) {
  app.services.network.setConnected(false);
  await app.launch();
  await press('Teams');
  await enterText(/zoek/i, 'Dames 2');
  await press(/Dames 2/);
}

describe.each(listReleaseVersions())('the device storage of release %s', version => {
  const createApp = () => createReleaseApp(version);

  it('keeps the session', async () => {
    await createApp().launch();

    await press('Meer');

    expect(screen.getByText('Sanne Visser')).toBeVisible();
  });

  it('keeps the selected language', async () => {
    await createApp().launch();

    expect(screen.getByRole('heading', { name: 'Jouw agenda' })).toBeVisible();
  });

  it('keeps the favourite teams', async () => {
    const app = createApp();

    await app.launch();

    expect(app.server.getRequests('getHome')[0]?.query.teamIds).toEqual([teamId]);
  });

  it('replays the outbox with the time of the tap', async () => {
    const app = createApp();

    await app.launch();

    expect(listSentAnswers(app).filter(answer => answer.memberId === memberId)).toMatchObject([
      { itemType: 'match', state: 'present', queueDurationMs: 5 * 60_000 },
    ]);
  });

  it('keeps every cached query', () => {
    const cacheText = String(createApp().services.keyValueStorage.items[queryCacheKey]);

    expect(deserializeCache(cacheText)).toEqual(JSON.parse(cacheText));
  });

  it('shows the cached agenda', async () => {
    await createApp().launch();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('shows the cached first page of the news', async () => {
    const app = createApp();
    app.server.hang('listNews');
    await app.launch();

    await press('Nieuws');

    expect(screen.getByText('New turf')).toBeVisible();
  });

  it('keeps calendar sync on', async () => {
    await createApp().launch();

    await press('Meer');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('keeps the permission sheet dismissed', async () => {
    const app = createApp();
    app.services.push.permission = 'undetermined';

    await app.launch();

    expect(screen.queryByRole('button', { name: 'Niet nu' })).toBeNull();
  });

  it('registers the device with the stored isNewsEnabled', async () => {
    const app = createApp();

    await app.launch();

    expect(app.server.getRequests('registerDevice')[0]?.body.isNewsEnabled).toBe(false);
  });

  it("keeps the standings' details expanded", async () => {
    await openTeamOffline(createApp());

    await press('Stand');

    expect(screen.getByRole('switch', { name: 'Details' })).toBeChecked();
  });

  it('logs a drink without reusing the id of an unconfirmed pot entry', async () => {
    const app = createApp();
    app.server.hang('getPot');
    app.server.respond('createPotEntry', ({ body }) => buildPotEntry(body));
    await app.launch();
    await press('Meer');
    await press('Pot');

    await press(/^1 biertje noteren/);

    const [request] = app.server.getRequests('createPotEntry');
    expect(readFixture(version, 'deviceStorage.json')).not.toContain(request?.body.id ?? '');
  });
});

describe.each(listReleaseVersions('1.1.0'))('the newer stored values of release %s', version => {
  async function launchApp() {
    const app = createReleaseApp(version);
    await app.launch();
    return app;
  }

  it('registers the favourite whose notifications are on', async () => {
    const { server } = await launchApp();

    expect(server.getRequests('registerDevice')[0]?.body.favouriteTeamIds).toEqual([teamId]);
  });

  it('replays a queued reply with its question', async () => {
    const app = await launchApp();

    expect(listSentAnswers(app).filter(({ reply }) => reply)).toMatchObject([
      { itemType: 'event', reply: 'No nuts', expectedQuestion: 'Any allergies?' },
    ]);
  });

  it('replays a queued default answer', async () => {
    const app = await launchApp();

    expect(listSentAnswers(app).filter(({ isDefault }) => isDefault)).toMatchObject([
      { itemType: 'match', state: 'present' },
    ]);
  });

  it('lists the rejected answer on Home', async () => {
    const app = createReleaseApp(version);
    app.server.hang('setAttendance');

    await app.launch();

    expect(screen.getByText('1 antwoord is niet opgeslagen')).toBeVisible();
  });

  it('restores a removed reason on the next tap', async () => {
    const app = await launchApp();

    await press('Fleur Visser: Aanwezig');

    expect(listSentAnswers(app).at(-1)).toMatchObject({ state: 'absent', reason: 'Dentist' });
  });

  it("sends a pending sign-out and its answer with that session's token", async () => {
    const app = createReleaseApp(version);
    const fetchSpy = jest.spyOn(app.server, 'fetch');

    await app.launch();

    const paths = fetchSpy.mock.calls
      .filter(
        ([, { headers }]) =>
          new Headers(headers).get('authorization') === 'Bearer signed-out-token',
      )
      .map(([url]) => url.replace(app.server.apiBaseUrl, ''));
    expect(paths).toEqual(['/attendance', '/auth/sign-out']);
  });

  it("removes the member's calendar by its stored id when sync is disabled", async () => {
    const { services } = await launchApp();
    const removeCalendar = jest.spyOn(services.calendar, 'removeCalendar');
    await press('Meer');

    await setSwitch(/agenda/i, false);

    expect(removeCalendar.mock.calls).toEqual([[{ memberId, calendarId: memberId }]]);
  });

  it("keeps the trainings in a team's schedule", async () => {
    await openTeamOffline(createReleaseApp(version));

    expect(screen.getByRole('switch', { name: 'Trainingen' })).toBeChecked();
  });

  it.each([
    ['createPotRound', 0],
    ['createPotEntry', 1],
  ] as const)('retries the pending %s with its stored id', async (routeName, rowIndex) => {
    const { server } = await launchApp();
    server.hang('getPot');
    await press('Meer');
    await press('Pot');

    fireEvent.press(screen.getAllByRole('button', { name: 'Opnieuw proberen' })[rowIndex]);
    await advanceTimers(50);

    const [request] = server.getRequests(routeName);
    expect(readFixture(version, 'deviceStorage.json')).toContain(request.body.id);
  });

  it('opens a match from the stored responses after two 304s', async () => {
    const app = createReleaseApp(version);
    await app.services.keyValueStorage.removeItem(queryCacheKey);
    app.server.hang('getMatch');
    app.services.fetch = (url, init) =>
      new Headers(init.headers).has('if-none-match')
        ? Promise.resolve(new Response(null, { status: 304 }))
        : app.server.fetch(url, init);
    await app.launch();

    await press(/Zwaluwen D3/);

    expect(screen.getByText('Noor Bakker')).toBeVisible();
  });
});

describe('a favourite chosen in release 1.0.0', () => {
  async function openTeams() {
    const app = createReleaseApp('1.0.0');
    const favouriteTeam = buildTeam({
      id: teamId,
      name: 'Dames 2',
    });
    const otherTeam = buildTeam({ name: 'Heren 1' });
    app.server.respond('listTeams', { items: [favouriteTeam, otherTeam] });
    await app.launch();
    await press('Teams');
    return { app, otherTeam };
  }

  it('has its notification switch off', async () => {
    await openTeams();

    expect(screen.getByRole('switch', { name: 'Meldingen voor Dames 2' })).not.toBeChecked();
  });

  it('is not registered, also when another team is starred', async () => {
    const { app, otherTeam } = await openTeams();

    await press('Heren 1 volgen', 'checkbox');

    const requests = app.server.getRequests('registerDevice');
    expect(requests.map(({ body }) => body.favouriteTeamIds)).toEqual([[], [otherTeam.id]]);
  });
});
