import { fireEvent, screen } from '@testing-library/react-native';

import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { advanceTimers, press, setSwitch, TestApp } from '@dev/testing/TestApp';

const team = buildTeam({ name: 'Heren 1' });
const switchName = 'Notifications for Heren 1';

async function starTeam(app = new TestApp({ user: 'guest' })) {
  app.server.respond('listTeams', { items: [team] });
  await app.launch();
  await press('Teams');
  await press('Follow Heren 1', 'checkbox');
  return app;
}

function getRegisteredTeamIds({ server }: TestApp) {
  return server.getRequests('registerDevice').at(-1)?.body.favouriteTeamIds;
}

describe("a team's notifications", () => {
  it.each(['guest', 'member'] as const)('start on when a %s stars it', async user => {
    const app = await starTeam(new TestApp({ user }));

    expect(screen.getByRole('switch', { name: switchName })).toBeChecked();
    expect(getRegisteredTeamIds(app)).toEqual([team.id]);
  });

  it('stay off over a restart, while the team keeps its star', async () => {
    const app = await starTeam();

    await press(switchName, 'switch');
    await app.restart();

    expect(getRegisteredTeamIds(app)).toEqual([]);
    expect(app.server.getRequests('getHome').at(-1)?.query.teamIds).toEqual([team.id]);
  });

  it('end with its star', async () => {
    const app = await starTeam();

    for (const star of screen.getAllByRole('checkbox').slice(0, 1)) fireEvent.press(star);
    await advanceTimers(50);

    expect(screen.queryByRole('switch')).toBeNull();
    expect(getRegisteredTeamIds(app)).toEqual([]);
  });

  it("have a switch in the team's header", async () => {
    const app = new TestApp({ favouriteTeamIds: [team.id] });
    app.server.respond('getTeamSchedule', { team, items: [] });
    await openTeamPage(app, team);

    await press(switchName, 'switch');

    expect(getRegisteredTeamIds(app)).toEqual([team.id]);
  });

  it('register an offline change in the settings after a restart and a reconnection', async () => {
    const app = await starTeam(new TestApp());
    await app.setConnected(false);
    await press('More');
    await press('Notifications');
    await setSwitch(switchName, false);
    await app.restart();
    expect(getRegisteredTeamIds(app)).toEqual([team.id]);

    await app.setConnected(true);

    expect(getRegisteredTeamIds(app)).toEqual([]);
  });

  it('lead to the permission when they are switched on without it', async () => {
    const app = await starTeam();
    await press(switchName, 'switch');
    app.services.push.permission = 'denied';

    await press(switchName, 'switch');
    await press('Turn on');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});
