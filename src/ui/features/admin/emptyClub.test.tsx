import { screen } from '@testing-library/react-native';

import { buildTeamTasks } from '@dev/fakeServer/fixtures/duties';
import { buildOwnRole } from '@dev/fakeServer/fixtures/planning';
import { childFixture, clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { buildTeam, personalTeamFixture } from '@dev/fakeServer/fixtures/teams';
import { navigateToPot } from '@dev/testing/openPot';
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

describe.each([{ path: ['Attendance'] }, { path: ['Duties', 'By family'] }])(
  'a team without players, at $path',
  ({ path }) => {
    async function openAsCoach(isAdmin: boolean) {
      const app = new TestApp({ member: { isAdmin, familyRoles: [buildOwnRole('coach')] } });
      app.server.respond('getTeamSchedule', { team: personalTeamFixture, items: [] });
      app.server.respond('getTeamPlayers', { team: personalTeamFixture, items: [] });
      app.server.respond('getSeasonAttendance', { activities: [], items: [] });
      app.server.respond('listTeamTasks', buildTeamTasks());
      await openTeamPage(app);
      for (const name of path) await press(name);
    }

    it("opens the team's members for an admin", async () => {
      await openAsCoach(true);

      await press('Add members');

      expect(screen.getByRole('heading', { name: 'Members' })).toBeOnTheScreen();
    });

    it('has no action for another member', async () => {
      await openAsCoach(false);

      expect(screen.getByText('No players yet')).toBeVisible();
      expect(screen.queryByRole('button', { name: 'Add members' })).toBeNull();
    });
  },
);

describe('the empty list of pots', () => {
  async function openPots(isAdmin: boolean) {
    // A child's staff role adds the Pot row to More, but gives the parent no pot.
    const familyRoles = [{ ...buildOwnRole('trainer'), memberId: childFixture.id }];
    const app = new TestApp({ member: { isAdmin, familyRoles } });
    app.server.respond('listPots', { items: [] });
    app.server.hang('getMember');
    await app.launch();
    await navigateToPot();
    return app;
  }

  it("opens an admin's own member screen", async () => {
    const { server } = await openPots(true);

    await press('Add to a team');

    expect(screen.getByRole('heading', { name: 'Member' })).toBeOnTheScreen();
    expect(server.getRequests('getMember')).toMatchObject([{ params: { id: memberFixture.id } }]);
  });

  it('has a hint and no action for another member', async () => {
    await openPots(false);

    expect(screen.getByText(/Ask a club admin/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add to a team' })).toBeNull();
  });
});

it('refers to Admin in a team picker without teams', async () => {
  await openAdmin(createEmptyClubApp(true));
  await press('Add a training');

  await press(/^Team:/);

  expect(screen.getByText(/no teams yet.*Admin/)).toBeVisible();
});
