import { screen, within } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  buildCandidate,
  buildMatchDetail,
  managerPermissions,
} from '@dev/fakeServer/fixtures/matches';
import { createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import {
  advanceTimers,
  enterText,
  pickDateTime,
  press,
  setSwitch,
  TestApp,
} from '@dev/testing/TestApp';

function getUpdateBodies(app: TestApp) {
  return app.server.getRequests('updateMatch').map(({ body }) => body);
}

function getAssignmentBodies(app: TestApp) {
  return app.server.getRequests('updateAssignments').map(({ body }) => body);
}

describe('the header', () => {
  it("renders the list's summary while getMatch is pending", async () => {
    const app = new TestApp({ agenda: [buildMatchDetail()] });
    app.server.hang('getMatch');
    await app.launch();

    await press(/Zwaluwen D3/);

    expect(screen.getByText('Zwaluwen')).toBeVisible();
    expect(screen.getByText('10:15')).toBeVisible();
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it('limits a long word of a club name to one line', async () => {
    const { home } = buildMatchDetail().fixture;

    await openMatch({ fixture: { home, away: { teamId: null, name: 'Amsterdamsche HC D3' } } });

    expect(screen.getByText('Amsterdamsche')).toHaveProp('numberOfLines', 1);
  });

  it('shares one getMatch request with the prefetch', async () => {
    const app = new TestApp({ agenda: [buildMatchDetail()] });
    app.server.hang('getMatch');
    await app.launch();

    await press(/Zwaluwen D3/);

    expect(app.server.getRequests('getMatch')).toHaveLength(1);
  });

  it('shows the score and outcome of a played match', async () => {
    await openMatch({ status: 'played', scoreHome: 0, scoreAway: 3 });

    expect(screen.getByText('0–3')).toBeVisible();
    expect(screen.getByText('Lost')).toBeVisible();
  });

  it('shows no time while it is unknown', async () => {
    await openMatch({ isTimeKnown: false });

    expect(screen.getByText('Time to be announced')).toBeVisible();
    expect(screen.queryByText(/10:15/)).toBeNull();
  });

  it('labels a practice match', async () => {
    await openMatch({ isPractice: true });

    expect(screen.getByRole('heading', { name: 'Practice match' })).toBeVisible();
  });
});

describe('permissions', () => {
  it('shows a player no staff actions', async () => {
    await openMatch();

    expect(screen.getByText('No referees assigned yet')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /More actions|Add|Remind|substitutes/ }),
    ).toBeNull();
  });

  it('shows a guest only the public sections and a Sign in button', async () => {
    const publicFields = {
      sides: [],
      attendance: [],
      participants: undefined,
      refereeMembers: undefined,
      tasks: undefined,
    };

    await openMatch(publicFields, { user: 'guest', favouriteTeamIds: [teamFixture.id] });

    expect(screen.queryByRole('heading', { name: /Referees|Attendance|Tasks|codes/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('marks the personal team in the side switch', async () => {
    await openMatch({ sides: [teamFixture, { id: createFixtureId(), name: 'Dames 3' }] });

    const chip = screen.getByRole('radio', { name: /Dames 2/ });
    expect(within(chip).getByLabelText(/team/i)).toBeVisible();
  });

  it('requests the selected side of an internal match', async () => {
    const otherTeam = { id: createFixtureId(), name: 'Dames 3' };
    const { app, match } = await openMatch({
      ...managerPermissions,
      sides: [teamFixture, otherTeam],
    });
    app.server.respond('getMatch', { ...match, team: otherTeam, note: 'Wear white' });

    await press('Dames 3', 'radio');

    expect(app.server.getRequests('getMatch')[1]?.query).toEqual({ teamId: otherTeam.id });
  });

  it('saves for the selected side of an internal match', async () => {
    const otherTeam = { id: createFixtureId(), name: 'Dames 3' };
    const { app, match } = await openMatch({
      ...managerPermissions,
      sides: [teamFixture, otherTeam],
    });
    app.server.respond('getMatch', { ...match, team: otherTeam, note: 'Wear white' });

    await press('Dames 3', 'radio');
    await press('Wear white');
    await press('Save');

    expect(app.server.getRequests('updateMatch')[0]?.query).toEqual({ teamId: otherTeam.id });
  });
});

describe('codes', () => {
  it('copies a code with one tap', async () => {
    const { app } = await openMatch({ codes: ['5936YG'], refereeCodes: ['902 318'] });

    await press('Copy 902 318');

    expect(app.services.clipboard.text).toBe('902 318');
    expect(screen.getByText('Code copied')).toBeOnTheScreen();
  });

  it('renders a code as selectable text', async () => {
    await openMatch({ codes: ['5936YG'], refereeCodes: ['902 318'] });

    expect(screen.getByText('5936YG')).toHaveProp('selectable', true);
  });

  it("saves one code per line, without the referees' codes that staff may not set", async () => {
    const { app } = await openMatch(managerPermissions);

    await press('Match codes: Add');
    await enterText('Match codes', ' 5936YG\n\n902 318');
    await press('Save');

    expect(getUpdateBodies(app)).toEqual([{ codes: ['5936YG', '902 318'] }]);
  });
});

describe('the meeting time', () => {
  const meetAt = getLocalInstant('2027-03-13T09:00');

  it('is saved with a note and shown at once', async () => {
    const { app, match } = await openMatch(managerPermissions);
    app.server.respond('updateMatch', { ...match, meetAt, note: 'Both shirts' });

    await press('Add a meeting time or note');
    await pickDateTime('Meet at, time: 09:30', '09:00');
    await enterText('Note for the team', 'Both shirts');
    await press('Save');

    expect(getUpdateBodies(app)).toEqual([{ meetAt, note: 'Both shirts' }]);
    expect(screen.getByText('Meet at 09:00')).toBeVisible();
  });

  it.each([
    ['08:30', ['Save and notify the team?']],
    ['09:00', []],
  ])('saved as %s instead of 09:00 shows the confirmations %j', async (time, expectedTitles) => {
    const { app } = await openMatch({ ...managerPermissions, meetAt });

    await press('Meet at 09:00');
    await pickDateTime('Meet at, time: 09:00', time);
    await press('Save');

    expect(app.services.dialogs.confirmations.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it.each([
    ['2027-03-13T01:00', '23:30', '2027-03-12T23:30'],
    ['2027-03-13T00:30', '00:10', '2027-03-13T00:10'],
  ])('of a match at %s, picked as %s, is saved as %s', async (start, time, expectedMeeting) => {
    const { app } = await openMatch({ ...managerPermissions, startsAt: getLocalInstant(start) });

    await press('Add a meeting time or note');
    await pickDateTime(/^Meet at, time/, time);
    await press('Save');

    expect(getUpdateBodies(app)).toEqual([{ meetAt: getLocalInstant(expectedMeeting) }]);
  });

  it('can be removed', async () => {
    const { app } = await openMatch({ ...managerPermissions, meetAt });

    await press('Meet at 09:00');
    await setSwitch('Meet before the match', false);
    await press('Save');

    expect(getUpdateBodies(app)).toEqual([{ meetAt: null }]);
  });

  it("shows the server's fieldErrors without resetting the form", async () => {
    const { app } = await openMatch(managerPermissions);
    app.server.fail('updateMatch', 'invalidInput', {
      fieldErrors: { meetAt: 'meetingAfterStart' },
    });

    await pressMenuAction('Meeting time and note');
    await enterText('Note for the team', 'Both shirts');
    await press('Save');

    expect(screen.getByText('The meeting time must be before the start.')).toBeVisible();
    expect(screen.getByDisplayValue('Both shirts')).toBeVisible();
  });
});

describe('the score', () => {
  it('is saved without the menu or a confirmation once the match has started', async () => {
    const { app } = await openMatch({
      ...managerPermissions,
      startsAt: getLocalInstant('2027-03-11T11:00'),
    });

    await press('Enter the score');
    await press('Add a goal for Zwaluwen D3');
    await press('Remove a goal for Duinrand D2');
    await press('Save');

    expect(getUpdateBodies(app)).toEqual([{ scoreHome: 0, scoreAway: 1 }]);
    expect(app.services.dialogs.confirmations).toEqual([]);
  });

  it("offers to update the standings of the team's poule", async () => {
    const { app, match } = await openMatch(managerPermissions);
    app.server.respond('updateMatch', { ...match, editablePouleId: createFixtureId() });

    await pressMenuAction('Enter the score');
    await press('Save');
    await press('Update standings');

    expect(screen.getByRole('heading', { name: /standings/i })).toBeVisible();
  });

  it('needs a confirmation before the match has started', async () => {
    const { app } = await openMatch(managerPermissions);
    app.services.dialogs.isConfirmed = false;

    await pressMenuAction('Enter the score');
    await press('Save');

    expect(app.services.dialogs.confirmations).toHaveLength(1);
    expect(getUpdateBodies(app)).toEqual([]);
  });

  it('can be removed', async () => {
    const { app } = await openMatch({
      canSetScore: true,
      status: 'played',
      scoreHome: 2,
      scoreAway: 1,
    });

    await pressMenuAction('Edit the score');
    await press('Remove the score');

    expect(getUpdateBodies(app)).toEqual([{ scoreHome: null, scoreAway: null }]);
  });
});

describe('referees and substitutes', () => {
  const availableMember = buildCandidate({ name: 'Daan de Wit' });
  const clashingMember = buildCandidate({
    name: 'Joost Hendriks',
    clash: { type: 'plays', startsAt: getLocalInstant('2027-03-13T10:30') },
  });

  async function openPicker(buttonName: string, overrides = {}) {
    const { app } = await openMatch({ ...managerPermissions, ...overrides });
    app.server.respond('listMatchCandidates', ({ query: { search = '' } }) => ({
      items: [availableMember, clashingMember].filter(({ name }) => name.includes(search)),
      hasMore: false,
    }));
    await press(buttonName);
    return app;
  }

  it('warns of a clash in the list and in the confirmation', async () => {
    const app = await openPicker('Referees: Add');

    await press(/Plays at 10:30/, 'checkbox');
    await press(/^Save/);

    expect(app.services.dialogs.confirmations[0]?.message).toContain('Joost: Plays at 10:30');
    expect(getAssignmentBodies(app)).toEqual([{ add: { refereeMemberIds: [clashingMember.id] } }]);
  });

  it('keeps the selection across searches', async () => {
    const app = await openPicker('Referees: Add');

    await press(/Joost/, 'checkbox');
    await enterText('Search, or type any name', 'Daan');
    await advanceTimers(300);
    await press(/Daan/, 'checkbox');
    await press('Save · 2 selected');

    expect(getAssignmentBodies(app)).toEqual([
      { add: { refereeMemberIds: [clashingMember.id, availableMember.id] } },
    ]);
  });

  it('replaces a member with a free-text name, which notifies only that member', async () => {
    const app = await openPicker('Referees: Edit', { refereeMembers: [availableMember] });

    await press(/Daan/, 'checkbox');
    await enterText('Search, or type any name', 'M. el Amrani');
    await press(/as a non-member/);
    await press(/^Save/);

    expect(getAssignmentBodies(app)).toEqual([
      { add: { referees: ['M. el Amrani'] }, remove: { refereeMemberIds: [availableMember.id] } },
    ]);
    expect(app.services.dialogs.confirmations).toMatchObject([
      { message: 'Daan is no longer needed and gets a notification.' },
    ]);
  });

  it('saves a typed name without Add', async () => {
    const app = await openPicker('Referees: Add');

    await enterText('Search, or type any name', 'M. el Amrani');
    await press(/^Save/);

    expect(getAssignmentBodies(app)).toEqual([{ add: { referees: ['M. el Amrani'] } }]);
    expect(app.services.dialogs.confirmations).toEqual([]);
  });

  it('confirms a typed name that also matches a member', async () => {
    const app = await openPicker('Referees: Add');

    await enterText('Search, or type any name', 'Daan');
    await press(/^Save/);

    expect(app.services.dialogs.confirmations).toMatchObject([
      { title: 'Add “Daan” as a non-member?' },
    ]);
  });

  it('confirms before discarding a typed name', async () => {
    const app = await openPicker('Referees: Add');

    await enterText('Search, or type any name', 'M. el Amrani');
    await press('Close');

    expect(app.services.dialogs.confirmations).toHaveLength(1);
  });

  it('keeps a typed name that exceeds the limit', async () => {
    const app = await openPicker('Referees: Add');
    app.server.fail('updateAssignments', 'invalidInput', {
      fieldErrors: { referees: 'tooMany:6' },
    });

    await enterText('Search, or type any name', 'M. el Amrani');
    await press(/^Save/);

    expect(screen.getByText('At most 6 are allowed.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('M. el Amrani')).toBeVisible();
  });

  it('lists the matching members before the offer to add a non-member', async () => {
    await openPicker('Referees: Add');

    await enterText('Search, or type any name', 'Daan');
    await advanceTimers(300);

    expect(screen.getAllByText(/Daan/).map(text => text.props.children)).toEqual([
      'Daan de Wit',
      'Add “Daan” as a non-member',
    ]);
  });

  it('rejects a seventh referee', async () => {
    await openPicker('Referees: Edit', { referees: ['A', 'B', 'C', 'D', 'E', 'F'] });

    await enterText('Search, or type any name', 'Daan');
    await press(/Daan/, 'checkbox');

    expect(screen.getByText('At most 6 are allowed.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Daan/ })).not.toBeChecked();
  });

  it('removes a member who is unchecked after a failed save', async () => {
    const app = await openPicker('Referees: Add');
    app.server.fail('updateAssignments', 'internal');
    await press(/Daan/, 'checkbox');
    await press(/^Save/);

    await press(/Daan/, 'checkbox');
    await press(/^Save/);

    expect(getAssignmentBodies(app)[1]).toEqual({
      remove: { refereeMemberIds: [availableMember.id] },
    });
  });

  it('adds a substitute', async () => {
    const app = await openPicker('Choose substitutes');

    await press(/Daan/, 'checkbox');
    await press(/^Save/);

    expect(getAssignmentBodies(app)).toEqual([{ add: { substituteIds: [availableMember.id] } }]);
  });

  it("requests the substitute candidates of the match's side", async () => {
    const app = await openPicker('Choose substitutes');

    expect(app.server.getRequests('listMatchCandidates')).toMatchObject([
      { query: { substituteTeamId: teamFixture.id } },
    ]);
  });
});
