import { act, screen } from '@testing-library/react-native';

import { teamFixture } from '@dev/fakeServer/fixtures/session';
import {
  buildStandingRow,
  personalTeamFixture as team,
  pouleFixture as poule,
} from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { enterText, press, TestApp } from '@dev/testing/TestApp';

describe('updating standings', () => {
  const items = [
    buildStandingRow({ points: 17 }),
    buildStandingRow({ position: 2, teamName: 'Zwaluwen D3', points: 16 }),
  ];

  async function openForm() {
    const app = new TestApp();
    const standings = { poule, teams: [teamFixture], items };
    app.server.respond('getTeamSchedule', { team, items: [] });
    app.server.respond('getTeamStandings', { team, poule, items, canEdit: true });
    app.server.respond('getPouleStandings', standings);
    app.server.respond('createStandingRow', standings);
    app.server.respond('updateStandingRow', standings);
    app.server.respond('deleteStandingRow', undefined);
    await openTeamPage(app, { ...team, shortName: 'D2' });
    await press('Standings');
    await press('Update standings');
    return app;
  }

  it('sends only the edited field of the edited row', async () => {
    const { server } = await openForm();
    await press(/Kievit D1/);

    await enterText('Won', '7');
    await press('Save');

    expect(server.getRequests('updateStandingRow')).toEqual([
      expect.objectContaining({ params: { id: items[0]?.id }, body: { won: 7 } }),
    ]);
  });

  it("adds a row that links to the club's team, with 0 for the empty fields", async () => {
    const { server } = await openForm();
    await press('Add a team');

    await enterText('Team name', 'Duinrand D2');
    await press(/^Club team/);
    await press(/Dames 2/, 'radio');
    await press('Save');

    expect(server.getRequests('createStandingRow')[0]?.body).toMatchObject({
      teamName: 'Duinrand D2',
      teamId: team.id,
      won: 0,
      deductedPoints: 0,
    });
  });

  it.each([
    ['', 'Duinrand D2'],
    ['Duinrand 2', 'Duinrand 2'],
  ])(
    'fills only an empty name from the chosen club team: "%s" gives "%s"',
    async (name, expectedName) => {
      await openForm();
      await press('Add a team');
      await enterText('Team name', name);

      await press(/^Club team/);
      await press(/Dames 2/, 'radio');

      expect(screen.getByLabelText('Team name')).toHaveDisplayValue(expectedName);
    },
  );

  it('confirms an added row with a toast', async () => {
    await openForm();
    await press('Add a team');
    await enterText('Team name', 'Meeuwen D1');

    await press('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('retries an added row that a refetch shows after a lost response', async () => {
    const { server } = await openForm();
    const savedRow = buildStandingRow({ position: 3, teamName: 'Meeuwen D1' });
    await press('Add a team');
    await enterText('Team name', savedRow.teamName);
    server.fail('createStandingRow', 'internal');
    server.respond('getPouleStandings', { poule, teams: [], items: [...items, savedRow] });
    await press('Save');

    await press('Save');

    const [firstRequest, secondRequest] = server.getRequests('createStandingRow');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('removes one row by its id', async () => {
    const { server } = await openForm();
    await press(/Zwaluwen D3/);

    await press('Remove from the table');

    expect(server.getRequests('deleteStandingRow')).toMatchObject([
      { params: { id: items[1]?.id } },
    ]);
  });

  it("shows the new position on the team's other tabs after a save", async () => {
    const { server } = await openForm();
    const standing = { position: 2, teamCount: 2, won: 7, drawn: 0, lost: 0 };
    const rankedTeam = { ...team, performance: { standing, recentOutcomes: [] } };
    server.respond('getTeamSchedule', { team: rankedTeam, items: [] });
    await press(/Kievit D1/);
    await enterText('Won', '7');
    await press('Save');

    await press('Back');
    await press('Schedule');

    expect(screen.getByText('2nd')).toBeVisible();
  });

  it.each([
    ['Team name', 'zwaluwen d3', /already in use/],
    ['Team name', ' ', /is required/],
    ['Won', '201', /at most 200/],
    ['Goals for', '2,5', /whole number/],
    ['Points deducted', '1000', /at most 999/],
  ])('rejects %s "%s"', async (label, text, expectedError) => {
    const { server } = await openForm();
    await press(/Kievit D1/);

    await enterText(label, text);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(server.getRequests('updateStandingRow')).toEqual([]);
  });

  it('keeps the field values when offline', async () => {
    const { services } = await openForm();
    await press(/Kievit D1/);
    await enterText('Won', '7');
    act(() => services.network.setConnected(false));

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/i);
    expect(screen.getByLabelText('Won')).toHaveDisplayValue('7');
  });
});
