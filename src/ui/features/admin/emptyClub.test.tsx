import { screen } from '@testing-library/react-native';

import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { openAdmin, openTeamPage } from '@dev/testing/openScreens';
import { press, TestApp } from '@dev/testing/TestApp';

function createEmptyClubApp(isAdmin: boolean) {
  const club = { ...clubFixture, address: null, modules: { chat: true, hours: true, food: false } };
  const app = new TestApp({ club, member: { isAdmin, isRefereeCoordinator: true, teams: [] } });
  app.server.respond('listTeams', { items: [] });
  app.server.respond('listPoules', { items: [] });
  app.server.respond('listMatches', { items: [] });
  app.server.respond('listContracts', { items: [] });
  app.server.respond('listLocations', { items: [], canCreate: true });
  app.server.respond('listConversations', { items: [], totalUnreadCount: 0 });
  app.server.respond('getClubInfo', { club, locations: [], sponsors: [] });
  app.server.respond('getRefereePlan', {
    date: '2027-03-11',
    previousDate: null,
    nextDate: null,
    items: [],
  });
  app.server.hang('getClubSettings');
  app.server.hang('getMember');
  return app;
}

describe.each([
  { path: ['Teams'], action: 'Add a team', expectedTitle: 'New team' },
  { path: ['Club'], action: 'Add a match', expectedTitle: 'New match' },
  { path: ['Club', 'Info'], action: 'Enter the address', expectedTitle: 'Club settings' },
  { path: ['More', /^Referees/], action: 'Add a match', expectedTitle: 'New match' },
  { path: ['More', 'Messages'], action: 'Add to a team', expectedTitle: 'Member' },
  {
    path: ['More', 'Hours registration'],
    action: 'Add a contract',
    expectedTitle: 'Add a contract',
  },
])('the empty state at $path', ({ path, action, expectedTitle }) => {
  async function openPath(app: TestApp) {
    await app.launch();
    for (const name of path) await press(name);
  }

  it(`opens "${expectedTitle}" for an admin`, async () => {
    await openPath(createEmptyClubApp(true));

    await press(action);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('has a hint and no action for another member', async () => {
    await openPath(createEmptyClubApp(false));

    expect(screen.getByText(/appear here|Ask a club admin/)).toBeVisible();
    expect(screen.queryByRole('button', { name: action })).toBeNull();
  });
});

it.each([
  ['Schedule', 'Add a match', 'New match'],
  ['Players', 'Add members', 'Members'],
])("offers an admin an action on a team's empty %s tab", async (tabName, action, expectedTitle) => {
  const app = createEmptyClubApp(true);
  const team = buildTeam();
  app.server.respond('getTeamSchedule', { team, items: [] });
  app.server.respond('getTeamPlayers', { team, items: [] });
  await openTeamPage(app, team);
  await press(tabName);

  await press(action);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('refers to Admin in a team picker without teams', async () => {
  await openAdmin(createEmptyClubApp(true));
  await press('Add a training');

  await press(/^Team:/);

  expect(screen.getByText(/no teams yet.*Admin/)).toBeVisible();
});
