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
    app.server.respond('getTeamStandings', { team, poule, items, canEdit: true });
    app.server.respond('getPouleStandings', standings);
    app.server.respond('replacePouleStandings', ({ body }) => ({
      ...standings,
      items: body.items.map((row, index) => buildStandingRow({ ...row, position: index + 1 })),
    }));
    await openTeamPage(app);
    await press('Standings');
    await press('Update standings');
    return app;
  }

  function getSavedRows(server: TestApp['server']) {
    return server.getRequests('replacePouleStandings').at(-1)?.body.items;
  }

  it('adds 3 points for a win and keeps an earlier deduction', async () => {
    const { server } = await openForm();
    await press(/Kievit D1/);

    await enterText('Won', '7');
    await press('Save');

    expect(getSavedRows(server)).toMatchObject([
      { won: 7, points: 20 },
      { won: 6, points: 16 },
    ]);
  });

  it("adds a row that links to the club's team, with 0 for the empty fields", async () => {
    const { server } = await openForm();
    await press('Add a team');

    await enterText('Team name', 'Duinrand D2');
    await press(/^Club team/);
    await press(/Dames 2/, 'radio');
    await press('Save');

    expect(getSavedRows(server)?.[2]).toMatchObject({
      teamName: 'Duinrand D2',
      teamId: team.id,
      won: 0,
      points: 0,
    });
  });

  it('starts each edit from the saved table', async () => {
    const { server } = await openForm();
    await press(/Kievit D1/);
    await enterText('Lost', '2');
    await press('Save');

    await press(/Zwaluwen D3/);
    await press('Remove from the table');

    expect(getSavedRows(server)).toMatchObject([{ teamName: 'Kievit D1', lost: 2 }]);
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
    expect(getSavedRows(server)).toBeUndefined();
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
