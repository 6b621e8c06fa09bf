/// <reference types="node" />
import { screen } from '@testing-library/react-native';

import { listReleaseVersions, readFixture } from '@dev/compatibility/releaseFixtures';
import { buildPotEntry } from '@dev/fakeServer/fixtures/pot';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { enterText, press, TestApp } from '@dev/testing/TestApp';

/** `getHome` never responds, so all rendered data comes from the device storage. */
function createReleaseApp(version: string) {
  const app = new TestApp({ user: 'none' });
  const storedItems = JSON.parse(readFixture(version, 'deviceStorage.json'));
  Object.assign(app.services.keyValueStorage.items, storedItems);
  app.services.clock.setTime('2027-03-11T12:05:00Z');
  app.server.hang('getHome');
  return app;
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

    expect(app.server.getRequests('getHome')[0]?.query.teamIds).toEqual([
      '00000000-0000-4000-8000-000000000002',
    ]);
  });

  it('replays the outbox with the time of the tap', async () => {
    const app = createApp();

    await app.launch();

    expect(app.server.getRequests('setAttendance')).toMatchObject([
      { body: { itemType: 'match', state: 'present', queueDurationMs: 5 * 60_000 } },
    ]);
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
    const app = createApp();
    app.services.network.setConnected(false);
    await app.launch();
    await press('Teams');
    await enterText(/zoek/i, 'Dames 2');
    await press(/Dames 2/);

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

describe('a favourite chosen in release 1.0.0', () => {
  async function openTeams() {
    const app = createReleaseApp('1.0.0');
    const favouriteTeam = buildTeam({
      id: '00000000-0000-4000-8000-000000000002',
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
