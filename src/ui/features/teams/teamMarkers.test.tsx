import { act, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import {
  childFixture,
  clubFixture,
  createFixtureId,
  memberFixture,
  teamFixture,
} from '@dev/fakeServer/fixtures/session';
import { buildTeam, personalTeamFixture } from '@dev/fakeServer/fixtures/teams';
import { enterText, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';
import type { FixtureSide } from '@stickside/contract';
import { TeamName } from '@ui/shared/teams/TeamName';

const otherTeam = buildTeam({ name: 'Heren 1' });
const tenTeams = Array.from({ length: 10 }, (_value, index) =>
  buildTeam({ name: `JO12-${index}`, category: 'Boys' }),
);
const tenTeamIds = tenTeams.map(team => team.id);

const personal = { label: 'Your team', fontFamily: 'Figtree-ExtraBold' };
const favourite = { label: 'Favourite', fontFamily: 'Figtree-ExtraBold' };
const unmarked = { label: undefined, fontFamily: 'Figtree-Regular' };

function buildMatch(home: FixtureSide, away: FixtureSide) {
  return buildMatchItem({ fixture: { home, away } });
}

const internalMatch = buildMatch(
  { teamId: teamFixture.id, name: 'Duinrand D2' },
  { teamId: otherTeam.id, name: 'Duinrand H1' },
);

/** Returns the symbol's label and the font of the first visible team name that reads `name`. */
function getMarker(name: string) {
  const [text] = screen.getAllByText(name);
  const teamName = screen
    .UNSAFE_getAllByType(TeamName)
    .find(element => within(element).queryByText(name) === text);
  return {
    label: teamName && within(teamName).queryByRole('img')?.props['aria-label'],
    fontFamily: StyleSheet.flatten(text?.props.style).fontFamily,
  };
}

async function launchApp(options = {}, teams = [personalTeamFixture, otherTeam]) {
  const app = new TestApp({ agenda: [internalMatch], ...options });
  app.server.respond('listTeams', { items: teams });
  app.server.respond('getTeamSchedule', { team: otherTeam, items: [internalMatch] });
  await app.launch();
  await screen.findAllByText('Duinrand D2');
  return app;
}

function respondWithHome(server: TestApp['server'], overrides: object) {
  server.respond('getHome', {
    club: clubFixture,
    member: memberFixture,
    items: [internalMatch],
    unknownTeamIds: [],
    ...overrides,
  });
}

describe('a team name', () => {
  it('has a shield and is bold for a personal team only', async () => {
    await launchApp();

    expect([getMarker('Duinrand D2'), getMarker('Duinrand H1')]).toEqual([personal, unmarked]);
  });

  it("has a shield for a child's team", async () => {
    const familyRoles = [
      { teamId: otherTeam.id, teamName: 'Heren 1', memberId: childFixture.id, role: 'player' },
    ];

    await launchApp({ member: { children: [childFixture], familyRoles } });

    expect(getMarker('Duinrand H1')).toEqual(personal);
  });

  it('has a star for a favourite, unless the team is personal too', async () => {
    await launchApp({ favouriteTeamIds: [teamFixture.id, otherTeam.id] });

    expect([getMarker('Duinrand D2'), getMarker('Duinrand H1')]).toEqual([personal, favourite]);
  });

  it('has no marker when only its name equals that of a marked team', async () => {
    const sameNameMatch = buildMatch(
      { teamId: null, name: 'Dames 2' },
      { teamId: createFixtureId(), name: 'Heren 1' },
    );

    await launchApp({ agenda: [internalMatch, sameNameMatch], favouriteTeamIds: [otherTeam.id] });

    expect([getMarker('Dames 2'), getMarker('Heren 1')]).toEqual([unmarked, unmarked]);
  });
});

describe('starring a team', () => {
  it('marks it on Home without waiting for the server', async () => {
    const { server } = await launchApp();
    await press('Teams');
    server.hang('getHome');

    await press('Follow Heren 1', 'checkbox');
    await press('Home');

    expect(getMarker('Duinrand H1')).toEqual(favourite);
  });

  it('requests its matches for Home', async () => {
    const { server } = await launchApp();
    await press('Teams');

    await press('Follow Heren 1', 'checkbox');

    expect(server.getRequests('getHome').at(-1)?.query.teamIds).toEqual([otherTeam.id]);
  });

  it('marks the header and the schedule of its page', async () => {
    await launchApp();
    await press('Teams');
    await press('Heren 1');

    await press('Follow Heren 1', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Follow Heren 1' })).toBeChecked();
    expect([getMarker('Heren 1'), getMarker('Duinrand H1')]).toEqual([favourite, favourite]);
  });

  it('is undone by a second tap', async () => {
    await launchApp({ favouriteTeamIds: [otherTeam.id] });
    await press('Teams');
    await enterText(/^Search teams/, 'Heren');

    await press('Follow Heren 1', 'checkbox');

    expect(getMarker('Heren 1')).toEqual(unmarked);
  });

  it('persists across an offline restart', async () => {
    const app = await launchApp();
    await press('Teams');
    act(() => app.services.network.setConnected(false));

    await press('Follow Heren 1', 'checkbox');
    await app.restart();

    await screen.findByText('Duinrand H1');
    expect(getMarker('Duinrand H1')).toEqual(favourite);
  });

  it('shows an error above maxFavouriteTeamCount', async () => {
    await launchApp({ favouriteTeamIds: tenTeamIds }, [otherTeam, ...tenTeams]);
    await press('Teams');
    await enterText(/^Search teams/, 'Heren');

    await press('Follow Heren 1', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent(/You can follow up to 10 teams/);
    expect(getMarker('Heren 1')).toEqual(unmarked);
  });

  it('does not count a deleted team towards the limit', async () => {
    const { server } = await launchApp({ favouriteTeamIds: tenTeamIds }, [
      otherTeam,
      ...tenTeams.slice(1),
    ]);
    respondWithHome(server, { unknownTeamIds: [tenTeamIds[0]] });
    await press('Teams');
    await enterText(/^Search teams/, 'Heren');

    await press('Follow Heren 1', 'checkbox');

    expect(getMarker('Heren 1')).toEqual(favourite);
  });
});

describe('a favourite', () => {
  it('is kept when only an outdated listTeams response omits it', async () => {
    const { server } = await launchApp({ favouriteTeamIds: [otherTeam.id] }, [personalTeamFixture]);

    await press('Teams');
    await press('Home');

    expect(getMarker('Duinrand H1')).toEqual(favourite);
    expect(server.getRequests('getHome')).toHaveLength(2);
  });

  it('persists after signing in', async () => {
    const { server } = await launchApp({ user: 'guest', favouriteTeamIds: [otherTeam.id] });
    server.respond('requestCode', undefined);
    server.respond('verifyCode', { token: 'token', member: memberFixture, club: clubFixture });
    await press(/^More/);
    await press(/^Sign in/);
    await enterText('E-mail address', 'sanne@example.org');
    await press('Send code');

    await enterText('Six-digit code', '123456');

    await screen.findByText('Duinrand H1');
    expect([getMarker('Duinrand D2'), getMarker('Duinrand H1')]).toEqual([personal, favourite]);
  });

  it('persists after signing out, unlike the personal marker', async () => {
    const { server } = await launchApp({ favouriteTeamIds: [otherTeam.id] }, [
      buildTeam(teamFixture),
      otherTeam,
    ]);
    server.respond('signOut', undefined);
    server.respond('listClubs', { items: [clubFixture] });
    await press(/^More/);

    await press('Sign out');
    await press('Continue as guest');
    await press('Continue');

    await screen.findByText('Duinrand H1');
    expect([getMarker('Duinrand D2'), getMarker('Duinrand H1')]).toEqual([unmarked, favourite]);
  });
});

describe('a change of role', () => {
  function transferToOtherTeam(server: TestApp['server']) {
    const team = { ...otherTeam, familyRoles: personalTeamFixture.familyRoles };
    const familyRoles = [{ ...memberFixture.familyRoles[0], teamId: team.id }];
    respondWithHome(server, { member: { ...memberFixture, familyRoles } });
    server.respond('listTeams', { items: [buildTeam(teamFixture), team] });
    server.respond('getTeamSchedule', { team, items: [internalMatch] });
  }

  it('updates the personal marker when Home is refreshed', async () => {
    const { server } = await launchApp();
    transferToOtherTeam(server);

    await pullToRefresh();

    expect([getMarker('Duinrand D2'), getMarker('Duinrand H1')]).toEqual([unmarked, personal]);
  });

  it('updates the personal marker when the Teams tab is refreshed', async () => {
    const { server } = await launchApp();
    await press('Teams');
    transferToOtherTeam(server);

    await pullToRefresh();

    await waitFor(() =>
      expect([getMarker('Dames 2'), getMarker('Heren 1')]).toEqual([unmarked, personal]),
    );
  });

  it('updates the personal marker when a team page is refreshed', async () => {
    const { server } = await launchApp();
    await press('Teams');
    await press('Heren 1');
    transferToOtherTeam(server);

    await pullToRefresh();

    await waitFor(() =>
      expect([getMarker('Duinrand D2'), getMarker('Heren 1')]).toEqual([unmarked, personal]),
    );
  });
});
