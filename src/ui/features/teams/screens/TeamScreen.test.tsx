import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import {
  buildPlayerProfile,
  buildStandingRow,
  buildTeam,
  buildTeamMember,
  personalTeamFixture,
  pouleFixture,
} from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { press, pullToRefresh, setSwitch, TestApp } from '@dev/testing/TestApp';
import { fontFamilies, lightPalette } from '@ui/shared/theme';

const team = personalTeamFixture;
const chatClub = { modules: { chat: true, hours: false, food: false } };

async function openTab(
  tabName: 'Schedule' | 'Results' | 'Standings' | 'Players',
  response: object,
) {
  const app = new TestApp();
  app.server.respond('getTeamSchedule', { team, items: [] });
  app.server.respond(`getTeam${tabName}`, { team, items: [], ...response });
  await openTeamPage(app);
  await press(tabName);
  return app;
}

async function openPage(pageTeam: typeof team, options = {}) {
  const app = new TestApp(options);
  app.server.respond('getTeamSchedule', { team: pageTeam, items: [] });
  await openTeamPage(app, pageTeam);
  return app;
}

describe('the team page', () => {
  it('makes one request for each opened tab', async () => {
    const { server } = await openTab('Results', { items: [] });

    expect(server.requestedRouteNames.filter(name => name.startsWith('getTeam'))).toEqual([
      'getTeamSchedule',
      'getTeamResults',
    ]);
  });

  it('keeps its header while a tab loads', async () => {
    const { server } = await openPage(team);
    server.hang('getTeamResults');

    await press('Results');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.getByText('Seniors · Your team')).toBeVisible();
  });

  it('offers a guest no players, pot or menu', async () => {
    await openPage(buildTeam(), { user: 'guest' });

    expect(screen.getByRole('button', { name: 'Standings' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Players' })).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Pot|More actions)$/ })).toBeNull();
  });

  it('shows a guest the position and the last results', async () => {
    const standing = { position: 3, teamCount: 12, won: 1, drawn: 0, lost: 1 };

    await openPage(buildTeam({ performance: { standing, recentOutcomes: ['lost', 'won'] } }), {
      user: 'guest',
    });

    expect(screen.getByText('3rd')).toBeVisible();
    expect(screen.getByText('of 12')).toBeVisible();
    expect(screen.getByLabelText('Last results, oldest first: Lost, Won')).toBeVisible();
  });

  it("opens the team's duties", async () => {
    const { server } = await openPage(team);

    await press('Duties');

    expect(server.getRequests('listTeamTasks')).toMatchObject([{ params: { id: team.id } }]);
  });

  it("opens the team's conversation", async () => {
    const { server } = await openPage(team, { club: chatClub });

    await press('Messages');

    expect(server.getRequests('listMessages')[0]).toMatchObject({ params: { id: team.id } });
  });

  it('offers no Messages without the chat module', async () => {
    await openPage(team);

    expect(screen.queryByRole('button', { name: 'Messages' })).toBeNull();
  });

  it("offers another team's member no private screens", async () => {
    await openPage(buildTeam(), { club: chatClub });

    expect(screen.queryByRole('button', { name: /^(Duties|Messages|Pot)$/ })).toBeNull();
  });

  it('shows its links before the first response', async () => {
    const app = new TestApp();
    app.server.hang('getTeamSchedule');

    await openTeamPage(app);

    expect(screen.getByRole('button', { name: 'Pot' })).toBeVisible();
  });

  it("opens the team's pot", async () => {
    const { server } = await openPage(team);

    await press('Pot');

    expect(server.getRequests('getPot')).toMatchObject([{ params: { id: team.id } }]);
  });

  it.each([
    ['canAddEvent', 'Add a team event'],
    ['canAddPracticeMatch', 'Add a practice match'],
    ['canAddTraining', 'Add a training'],
    ['canEdit', 'Manage team'],
  ])('has one menu action with %s', async (flagName, expectedLabel) => {
    await openPage({ ...team, [flagName]: true });

    await press('More actions');

    expect(screen.getByText(/^(Add a|Manage)/)).toHaveTextContent(expectedLabel);
  });
});

describe('automatic reminders', () => {
  async function openReminderSheet() {
    const app = await openPage({
      ...team,
      settings: { reminderScope: 'matchesAndEvents', requiredPlayerCount: null },
    });
    await press('More actions');
    await press('Team settings');
    return app;
  }

  it('start from the stored choice', async () => {
    await openReminderSheet();

    expect(await screen.findByRole('radio', { name: /Matches and events/ })).toBeChecked();
  });

  it('save the new choice', async () => {
    const { server } = await openReminderSheet();
    server.respond('updateTeamSettings', undefined);

    await press(/Off/, 'radio');
    await press('Save');

    expect(server.getRequests('updateTeamSettings')).toMatchObject([
      { params: { id: team.id }, body: { reminderScope: 'off' } },
    ]);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('are not offered without settings', async () => {
    await openPage({ ...team, canAddEvent: true });

    await press('More actions');

    expect(screen.queryByText('Team settings')).toBeNull();
  });
});

describe('the styles of a result', () => {
  const items = [buildMatchItem({ status: 'played', scoreHome: 1, scoreAway: 4 })];

  it("makes only the winner's score bold", async () => {
    await openTab('Results', { items });

    expect(await screen.findByText('4')).toHaveStyle({ fontFamily: fontFamilies.extraBold });
    expect(screen.getByText('1')).toHaveStyle({ fontFamily: fontFamilies.regular });
  });

  it("keeps a winning opponent's name muted and regular", async () => {
    await openTab('Results', { items });

    expect(await screen.findByText('Zwaluwen D3')).toHaveStyle({
      color: lightPalette.textMuted,
      fontFamily: fontFamilies.regular,
    });
  });

  it('gives an opponent the same colour in the list and on the match', async () => {
    await openTab('Results', { items });
    const initial = await screen.findByText('Z', { includeHiddenElements: true });
    const { color } = StyleSheet.flatten(initial.props.style);

    await press(/Zwaluwen D3/);

    expect(color).not.toBe(lightPalette.textMuted);
    expect(screen.getByText('ZW', { includeHiddenElements: true })).toHaveStyle({ color });
  });
});

describe('the schedule', () => {
  it.each([
    ['a practice match', buildMatchItem({ isPractice: true }), 'Practice match'],
    ['a cancelled match', buildMatchItem({ status: 'cancelled' }), 'Cancelled'],
    ['an event', buildTrainingItem({ itemType: 'event', title: 'Team dinner' }), 'Team dinner'],
    [
      'the year of a later month',
      buildMatchItem({ startsAt: getLocalInstant('2028-01-09T12:00') }),
      'January 2028',
    ],
  ])('shows %s', async (_name, activity, expectedText) => {
    await openTab('Schedule', { items: [activity] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('shows no time for a match that has only a date', async () => {
    await openTab('Schedule', { items: [buildMatchItem({ isTimeKnown: false })] });

    expect(await screen.findByText('Time to be announced · Home match')).toBeVisible();
    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
  });
});

describe('the results', () => {
  const match = buildMatchItem({ status: 'played', scoreHome: 3, scoreAway: 0 });

  it("show the score and the outcome for the page's team when two club teams met", async () => {
    const fixture = {
      home: { teamId: buildTeam().id, name: 'Duinrand D1' },
      away: { teamId: team.id, name: 'Duinrand D2' },
    };

    await openTab('Results', { items: [{ ...match, fixture }] });

    expect(await screen.findByRole('button', { name: /Duinrand D1/ })).toHaveTextContent(/Lost30$/);
  });

  it('show a new score after a pull to refresh', async () => {
    const { server } = await openTab('Results', { items: [buildMatchItem()] });
    await screen.findByText('No score yet');
    server.respond('getTeamResults', { team, items: [match] });

    await pullToRefresh();

    expect(await screen.findByText('Won')).toBeVisible();
  });

  it('open the match', async () => {
    const { server } = await openTab('Results', { items: [match] });

    await press(/Zwaluwen D3/);

    expect(server.getRequests('getMatch')[0]?.params).toEqual({ id: match.id });
  });
});

describe('the standings', () => {
  const standings = {
    poule: pouleFixture,
    canEdit: false,
    items: [buildStandingRow({ teamName: 'Duinrand D2', teamId: team.id })],
  };

  it('label a row with its marker and its column names', async () => {
    await openTab('Standings', standings);

    expect(screen.getByRole('listitem')).toHaveAccessibleName(
      'Position 1, Your team, Duinrand D2, Points 20, Played 9, Goal difference +14',
    );
  });

  it('add won, drawn, lost and the goals with Details', async () => {
    await openTab('Standings', standings);

    await setSwitch('Details', true);

    expect(screen.getByRole('listitem')).toHaveAccessibleName(/Won 6, Drawn 2, Lost 1/);
    expect(screen.getByText('25–11')).toBeVisible();
  });

  it('persist Details across a restart', async () => {
    const app = await openTab('Standings', standings);
    await setSwitch('Details', true);

    screen.unmount();
    await openTeamPage(app);
    await press('Standings');

    expect(screen.getByRole('switch', { name: 'Details' })).toBeChecked();
  });

  it.each([
    ['wins', { won: 5, drawn: 5, goalsFor: 30 }, 1],
    ['wins', { won: 7, goalsFor: 20 }, 0],
    ['wins', { won: 7, points: 18 }, 1],
    ['goalDifference', { won: 7, goalsFor: 20 }, 1],
    ['goalDifference', { won: 5, drawn: 5, goalsFor: 30 }, 0],
  ] as const)(
    'state the rule %s only when the order follows it: second row %j',
    async (rankingRule, secondRow, expectedNoteCount) => {
      const totals = { points: 20, won: 6, goalsFor: 25 };
      const items = [
        buildStandingRow(totals),
        buildStandingRow({ ...totals, ...secondRow, position: 2, teamName: 'Zwaluwen D3' }),
      ];

      await openTab('Standings', { ...standings, poule: { ...pouleFixture, rankingRule }, items });

      expect(screen.queryAllByText(/^On equal points/)).toHaveLength(expectedNoteCount);
    },
  );

  it('show an empty state for a team without a poule', async () => {
    await openTab('Standings', { poule: null, canEdit: false, items: [] });

    expect(screen.getByText('No standings for this team')).toBeVisible();
  });

  it('offer no update without the permission', async () => {
    await openTab('Standings', standings);

    expect(screen.queryByRole('button', { name: 'Update standings' })).toBeNull();
  });
});

describe('the players', () => {
  const items = [
    buildTeamMember('Anouk Smit', ['parent']),
    buildTeamMember('Bram Kok', ['coach', 'parent']),
    buildTeamMember('Noor Bakker', ['captain', 'manager']),
  ];

  async function openProfile(overrides = {}) {
    const app = await openTab('Players', { items });
    app.server.respond('getMember', buildPlayerProfile(overrides));
    await press(/Noor Bakker/);
    return app;
  }

  it('come before the staff and the parents, each with every role', async () => {
    await openTab('Players', { items });

    const texts = screen.getAllByText(/^(Staff|Parents|Anouk|Bram|Noor|Captain|Manager)/);

    expect(texts.map(text => text.props.children)).toEqual([
      'Noor Bakker',
      'Captain',
      'Manager',
      'Staff',
      'Bram Kok',
      'Parents',
      'Anouk Smit',
    ]);
  });

  it.each([
    [/Call/, 'tel:0612345678'],
    [/E-mail/, 'mailto:noor@example.org'],
  ])('have a profile whose %s button opens %s', async (buttonName, expectedUrl) => {
    const { services } = await openProfile();

    await press(buttonName);

    expect(services.linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  it.each([
    [{ contactHidden: true }, 'Contact details hidden'],
    [{ email: null, phone: null }, 'No contact details'],
  ])('have no call or e-mail button with %j', async (overrides, expectedText) => {
    await openProfile(overrides);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Call|E-mail/ })).toBeNull();
  });

  it('have a profile that opens their other teams', async () => {
    const { id, name } = buildTeam({ name: 'MO10-1' });
    const { server } = await openProfile({ teams: [{ id, name, roles: ['trainer'] }] });

    await press(/MO10-1/);

    expect(server.getRequests('getTeamSchedule').at(-1)?.params).toEqual({ id });
  });
});
