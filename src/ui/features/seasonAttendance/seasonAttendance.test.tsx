import { screen } from '@testing-library/react-native';

import { buildPlayerSeason } from '@dev/fakeServer/fixtures/seasonAttendance';
import { createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import {
  buildPlayerProfile,
  buildTeamMember,
  personalTeamFixture as team,
} from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { press, TestApp } from '@dev/testing/TestApp';

const activities = ['2027-03-02', '2027-03-04', '2027-03-09'].map(date => ({
  id: createFixtureId(),
  date,
}));
const isa = buildPlayerSeason('Isa Smit', '-pa');
const noor = buildPlayerSeason('Noor Bakker', 'ppp');

async function openTeam(role) {
  const familyRoles = [{ teamId: team.id, teamName: team.name, memberId: memberFixture.id, role }];
  const app = new TestApp({ member: { familyRoles } });
  app.server.respond('getTeamSchedule', { team, items: [] });
  await openTeamPage(app);
  return app;
}

async function openSeason(role, season) {
  const app = await openTeam(role);
  app.server.respond('getSeasonAttendance', { activities, ...season });
  await press('Attendance');
  return app;
}

async function openProfile(overrides) {
  const app = await openTeam('coach');
  app.server.respond('getTeamPlayers', { team, items: [buildTeamMember(isa.name, ['player'])] });
  const teams = [{ id: team.id, name: team.name, roles: ['player'] }];
  app.server.respond(
    'getMember',
    buildPlayerProfile({ id: isa.memberId, name: isa.name, teams, ...overrides }),
  );
  await press('Players');
  await press(/Isa Smit/);
  return app;
}

describe('season attendance for staff', () => {
  it("shows the team's percentage from one request", async () => {
    const { server } = await openSeason('coach', { items: [isa, noor] });

    expect(screen.getByText('80%')).toBeVisible();
    expect(screen.getByText('present at 3 trainings')).toBeVisible();
    expect(server.getRequests('getSeasonAttendance')).toHaveLength(1);
  });

  it('lists the highest percentage first', async () => {
    await openSeason('coach', { items: [isa, noor] });

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /%/ });

    expect(firstRow).toHaveAccessibleName('Noor Bakker, 100%, 3 of 3');
    expect(secondRow).toHaveAccessibleName('Isa Smit, 50%, 1 of 2');
  });

  it('lists the activities that count for a player after a press on their row', async () => {
    await openSeason('coach', { items: [isa, noor] });

    await press(/Isa Smit/);

    expect(screen.getByRole('button', { name: 'Tue 9 March: Absent' })).toBeVisible();
    expect(screen.queryByText('Tue 2 March')).toBeNull();
  });

  it('opens the signed export link of the selected tab', async () => {
    const { server, services } = await openSeason('manager', { items: [isa] });
    server.respond('createAttendanceExportLink', ({ body }) => ({
      url: `/signed?itemType=${body.itemType}`,
      expiresAt: '2027-03-11T12:05:00Z',
    }));

    await press('Matches');
    await press('Download as a spreadsheet');

    expect(services.linkOpener.openedUrls).toEqual([
      'https://stickside.test/signed?itemType=match',
    ]);
  });

  it('shows an empty state before the first training has ended', async () => {
    await openSeason('coach', { items: [buildPlayerSeason('Isa Smit', '')], activities: [] });

    expect(screen.getByText('No trainings to count yet')).toBeVisible();
  });
});

describe('season attendance for other members', () => {
  it('shows a player their own figures without an export', async () => {
    await openSeason('player', { items: [isa] });

    expect(screen.getByText('present at 1 of 2 trainings')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download as a spreadsheet' })).toBeNull();
  });

  it('has no shortcut for a team parent without a linked player', async () => {
    await openTeam('parent');

    expect(screen.getByRole('button', { name: 'Duties' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Attendance' })).toBeNull();
  });
});

describe("a child's profile", () => {
  it("leads from this season's matches to the player's list", async () => {
    const seasonTotals = [{ teamId: team.id, training: noor, match: isa }];
    const { server } = await openProfile({ seasonTotals });
    server.respond('getSeasonAttendance', { activities, items: [isa, noor] });

    await press(/1 of 2/);

    expect(screen.getByText('present at 1 of 2 matches')).toBeVisible();
  });

  it('has neither section when the response omits seasonTotals and parents', async () => {
    await openProfile({});

    expect(screen.queryByText(/^(This season|Parents)$/)).toBeNull();
  });

  it.each([
    [false, 2],
    [true, 0],
  ])(
    'leads to a parent with contactHidden=%s and %i contact buttons',
    async (contactHidden, buttonCount) => {
      const parent = { id: createFixtureId(), name: 'Marieke Smit', photoUrl: null };
      const { server } = await openProfile({ contactHidden: true, parents: [parent] });
      server.respond('getMember', buildPlayerProfile({ ...parent, contactHidden }));

      await press(/Marieke Smit/);

      expect(server.getRequests('getMember').at(-1)?.params).toEqual({ id: parent.id });
      expect(screen.queryAllByRole('button', { name: /Call|E-mail/ })).toHaveLength(buttonCount);
    },
  );
});
