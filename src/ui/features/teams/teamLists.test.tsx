import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  childFixture,
  clubFixture,
  createFixtureId,
  memberFixture,
} from '@dev/fakeServer/fixtures/session';
import { buildTeam, personalTeamFixture } from '@dev/fakeServer/fixtures/teams';
import { advanceTimers, enterText, press, TestApp } from '@dev/testing/TestApp';
import type { TeamListItem } from '@stickside/contract';

const seniorTeam = buildTeam({ name: 'Heren 1', shortName: 'H1' });
const youthTeam = buildTeam({ name: 'MO14-1', category: 'Girls' });

describe('the Teams tab', () => {
  async function openTeams(teams: TeamListItem[], options = {}) {
    const app = new TestApp(options);
    app.server.respond('listTeams', { items: teams });
    await app.launch();
    await press('Teams');
    return app;
  }

  it('lists personal teams, favourites, then each category', async () => {
    await openTeams([personalTeamFixture, youthTeam], { favouriteTeamIds: [youthTeam.id] });

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings).toEqual(['Teams', 'Your teams', 'Favourites', 'Seniors', 'Girls']);
  });

  it('lists a favourite that became a personal team under Favourites too', async () => {
    await openTeams([personalTeamFixture], { favouriteTeamIds: [personalTeamFixture.id] });

    expect(screen.getByRole('heading', { name: 'Favourites' })).toBeVisible();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it.each([
    ['2027-03-13T10:15', true, 'match: Sat 10:15'],
    ['2027-03-18T10:15', true, 'match: Thu 18 March'],
    ['2027-03-13T00:00', false, 'match: Sat 13 March'],
  ])("names the family's roles and a match at %s", async (start, isTimeKnown, expectedText) => {
    const familyRoles: TeamListItem['familyRoles'] = [
      { memberId: memberFixture.id, name: memberFixture.name, role: 'manager' },
      { memberId: childFixture.id, name: childFixture.name, role: 'player' },
      { memberId: childFixture.id, name: childFixture.name, role: 'captain' },
    ];
    const nextMatch = { startsAt: getLocalInstant(start), isTimeKnown };

    await openTeams([{ ...personalTeamFixture, familyRoles, nextMatch }]);

    expect(await screen.findByText(`Fleur plays, you manage · ${expectedText}`)).toBeVisible();
  });

  it('writes the weekday of the next match in lower case in Dutch', async () => {
    const app = new TestApp();
    const nextMatch = { startsAt: getLocalInstant('2027-03-27T10:15'), isTimeKnown: true };
    app.services.locale.languageCodes = ['nl'];
    app.server.respond('listTeams', { items: [{ ...personalTeamFixture, nextMatch }] });
    await app.launch();

    await press('Teams');

    expect(await screen.findByText(/: za 27 maart$/)).toBeVisible();
  });

  it.each([
    ['mo 141', 'MO14-1'],
    ['HÉREN1', 'Heren 1'],
    ['1 heren', 'Heren 1'],
    ['h1', 'Heren 1'],
    ['girls', 'MO14-1'],
  ])('finds "%s"', async (searchText, expectedName) => {
    await openTeams([seniorTeam, youthTeam], { favouriteTeamIds: [youthTeam.id] });

    await enterText(/^Search teams/, searchText);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(`Follow ${expectedName}`);
  });

  it('shows an empty state when a search has no results', async () => {
    await openTeams([seniorTeam], { user: 'guest' });

    await enterText(/^Search teams/, 'Dames');

    expect(await screen.findByText('No teams found')).toBeVisible();
  });

  it('renders only the first rows of 200 teams', async () => {
    await openTeams(
      Array.from({ length: 200 }, (_value, index) => buildTeam({ name: `Heren ${index}` })),
    );

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  it('shows the stored teams after an offline restart', async () => {
    const app = await openTeams([seniorTeam]);
    act(() => app.services.network.setConnected(false));

    await app.restart();
    await press('Teams');

    expect(await screen.findByText('Heren 1')).toBeVisible();
  });
});

describe('continuing as a guest', () => {
  const otherClub = { ...clubFixture, id: createFixtureId(), name: 'MHC Zwaluwen', address: null };

  async function continueAsGuest(clubs = [clubFixture]) {
    const app = new TestApp({ user: 'none' });
    app.server.respond('listClubs', { items: clubs });
    app.server.respond('listTeams', { items: [seniorTeam, youthTeam] });
    await app.launch();
    await press('Continue as guest');
    return app;
  }

  it('skips the club picker in both directions when there is one club', async () => {
    await continueAsGuest();
    await screen.findByRole('heading', { name: 'Pick your teams' });

    await press('Back');

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  it('shows an empty state when the server has no club', async () => {
    await continueAsGuest([]);

    expect(await screen.findByText('No clubs yet')).toBeVisible();
  });

  it('counts the picked teams', async () => {
    await continueAsGuest();

    await press('MO14-1', 'checkbox');

    expect(screen.getByText(/1 of 10 picked/)).toBeVisible();
  });

  it('opens Home with the picked teams', async () => {
    const { server } = await continueAsGuest();
    await press('MO14-1', 'checkbox');

    await press('Continue');

    expect(server.getRequests('getHome')).toMatchObject([{ query: { teamIds: [youthTeam.id] } }]);
  });

  it('shows the teams and the favourites of the chosen club only', async () => {
    const { server } = await continueAsGuest([clubFixture, otherClub]);
    await press(/HC Duinrand/);
    await press('MO14-1', 'checkbox');
    await press('Back');
    server.respond('listTeams', { items: [buildTeam({ name: 'Dames 7' })] });

    await press(/MHC Zwaluwen/);

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Dames 7/);
    expect(screen.getByText(/0 of 10 picked/)).toBeVisible();
  });
});

describe('the favourites under More', () => {
  it('keeps an unstarred team at the top until the screen closes', async () => {
    const app = new TestApp({ favouriteTeamIds: [youthTeam.id] });
    app.server.respond('listTeams', { items: [seniorTeam, youthTeam] });
    await app.launch();
    await press(/^More/);
    await press(/Favourite teams/);

    const [firstRow] = screen.getAllByRole('checkbox');
    if (firstRow) fireEvent.press(firstRow);
    await advanceTimers(50);

    expect(screen.getByText(/0 of 10 picked/)).toBeVisible();
    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/MO14-1/);
  });
});
