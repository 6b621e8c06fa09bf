import { screen } from '@testing-library/react-native';

import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { press, pullToRefresh } from '@dev/testing/TestApp';

function listTabNames() {
  return ['Info', 'Referees', 'Attendance', 'Tasks'].filter(name =>
    screen.queryByRole('button', { name }),
  );
}

const otherTeamFields = { sides: [], attendance: [], participants: undefined, tasks: undefined };

describe('the tabs of a match', () => {
  it('gives a team member a tab for each section', async () => {
    await openMatch();

    expect(listTabNames()).toEqual(['Info', 'Referees', 'Attendance', 'Tasks']);
  });

  it('omits the sections that the user may not read', async () => {
    await openMatch(otherTeamFields);

    expect(listTabNames()).toEqual(['Info', 'Referees']);
  });

  it('omits the empty sections of a played match', async () => {
    await openMatch({ status: 'played', scoreHome: 1, scoreAway: 0 });

    expect(listTabNames()).toEqual(['Info', 'Attendance']);
  });

  it('gives a guest no tabs', async () => {
    await openMatch(
      { ...otherTeamFields, refereeMembers: undefined },
      { user: 'guest', favouriteTeamIds: [teamFixture.id] },
    );

    expect(listTabNames()).toEqual([]);
  });

  it('keeps the other sections on the page after a tab press', async () => {
    await openMatch({ codes: ['5936YG'] });

    await press('Attendance');

    expect(screen.getByRole('button', { name: 'Attendance' })).toBeSelected();
    expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent('Match codes');
  });

  it("selects Info when a refresh removes the active tab's section", async () => {
    const { app, match } = await openMatch();
    await press('Tasks');
    app.server.respond('getMatch', { ...match, ...otherTeamFields });

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Info' })).toBeSelected();
  });
});
