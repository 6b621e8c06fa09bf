import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAttendanceEntry, getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildParticipant, managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { childFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { buildPlayerProfile } from '@dev/fakeServer/fixtures/teams';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { enterText, press, pullToRefresh } from '@dev/testing/TestApp';
import type { Participant } from '@stickside/contract';

function buildTeammate(name: string, overrides?: Partial<Participant>) {
  return buildParticipant({ memberId: createFixtureId(), name, ...overrides });
}

describe("the family's answers", () => {
  it('titles a staff entry and a player entry differently', async () => {
    const childEntry = buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name });

    await openMatch({ attendance: [buildAttendanceEntry({ group: 'staff' }), childEntry] });

    expect(screen.getByText('Are you coming?')).toBeVisible();
    expect(screen.getByText('Is Fleur playing?')).toBeVisible();
  });

  it('updates the list and the counts before the server responds', async () => {
    const { app } = await openMatch();
    app.server.hang('setAttendance');

    fireEvent.press(screen.getAllByRole('button', { name: 'Sanne Visser: Not answered' })[0]);

    expect(screen.getAllByRole('button', { name: 'Sanne Visser: Present' })).toHaveLength(2);
    expect(screen.getByText('1 present')).toBeVisible();
    expect(screen.getByText('11 not answered')).toBeVisible();
  });

  it('labels a pending answer while offline', async () => {
    const { app } = await openMatch({ participants: undefined });
    act(() => app.services.network.setConnected(false));

    await press('Sanne Visser: Not answered');

    expect(screen.getByText('Waiting to send')).toBeVisible();
  });

  it('adds a reason to an absent answer', async () => {
    const attendance = [buildAttendanceEntry({ state: 'absent' })];
    const { app } = await openMatch({ attendance, participants: undefined });

    await press('Reason for Sanne Visser');
    await enterText('Reason (optional)', 'Injured');
    await press('Save');

    expect(app.server.getRequests('setAttendance')).toMatchObject([
      { body: { state: 'absent', reason: 'Injured' } },
    ]);
    expect(screen.getByText('Absent · Injured')).toBeVisible();
  });
});

describe('the attendance list', () => {
  it('describes captains, substitutes, parents and staff', async () => {
    await openMatch({
      participants: [
        buildTeammate('Noor Bakker', {
          roles: ['player', 'captain'],
          state: 'absent',
          reason: 'Ill',
        }),
        buildTeammate('Isa Smit', { roles: [], isSubstitute: true }),
        buildTeammate('Emre Öztürk', { roles: [], group: 'parent', childNames: ['Yara Öztürk'] }),
        buildTeammate('Pieter Mulder', { roles: ['coach'], group: 'staff' }),
      ],
    });

    for (const text of ['Captain · Ill', 'Substitute', 'Parent of Yara', 'Staff', 'Coach']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('keeps its order when staff answer for a player', async () => {
    await openMatch({ participants: [buildTeammate('Isa Smit'), buildTeammate('Zoë Smit')] });

    await press('Zoë Smit: Not answered');

    const [firstButton, secondButton] = screen.getAllByRole('button', { name: /Smit: / });
    expect(firstButton).toHaveAccessibleName('Isa Smit: Not answered');
    expect(secondButton).toHaveAccessibleName('Zoë Smit: Present');
  });

  it("does not let a player change a teammate's answer or reason", async () => {
    await openMatch({
      participants: [buildTeammate('Isa Smit', { state: 'absent', canAnswer: false })],
    });

    expect(screen.getByRole('img', { name: 'Isa Smit: Absent' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Reason|Isa Smit: / })).toBeNull();
  });

  it('shows an empty state when the team has no players', async () => {
    await openMatch({ participants: [] });

    expect(screen.getByText('No players yet')).toBeVisible();
  });

  it('offers an admin an action when the team has no players', async () => {
    await openMatch({ participants: [] }, { member: { isAdmin: true } });

    expect(screen.getByRole('button', { name: 'Add members' })).toBeVisible();
    expect(screen.queryByText(/A club admin/)).toBeNull();
  });

  it("opens a teammate's profile from their name", async () => {
    const teammate = buildTeammate('Isa Smit');
    const { app } = await openMatch({ participants: [teammate] });
    app.server.respond(
      'getMember',
      buildPlayerProfile({ id: teammate.memberId, email: 'isa@example.com' }),
    );

    fireEvent.press(screen.getByText('Isa Smit'));

    expect(await screen.findByText('isa@example.com')).toBeVisible();
    expect(app.server.getRequests('getMember')).toMatchObject([
      { params: { id: teammate.memberId } },
    ]);
  });

  it('shows the time of a recent reminder', async () => {
    await openMatch({ remindedAt: getLocalInstant('2027-03-11T11:20') });

    expect(screen.getByText('Reminded at 11:20')).toBeVisible();
  });
});

describe('the locations', () => {
  const destination = { name: 'Sportpark Kievit', address: null, lat: 52.1, lng: 4.3 };
  const subLocations = ['Pitch 2', 'Room 5'].map(name => ({ id: createFixtureId(), name }));
  const locations = [
    { ...destination, id: createFixtureId(), name: 'Car park', lat: 53, subLocations: [] },
    { ...destination, id: createFixtureId(), subLocations },
  ];

  it('lists the sub-locations of a location', async () => {
    await openMatch({ locations });

    expect(screen.getByText('Pitch 2 · Room 5')).toBeVisible();
  });

  it('navigates to the location whose button is pressed', async () => {
    const { app } = await openMatch({ locations });

    await press('Navigate to Sportpark Kievit');

    expect(app.services.linkOpener.openedDestinations).toEqual([destination]);
  });
});

describe('the menu', () => {
  it('cancels with a reason', async () => {
    const { app, match } = await openMatch(managerPermissions);
    app.server.respond('cancelMatch', { ...match, status: 'cancelled', cancelReason: 'Frost' });

    await pressMenuAction('Cancel match');
    await enterText('Reason (optional)', 'Frost');
    await press('Cancel match');

    expect(app.server.getRequests('cancelMatch')).toMatchObject([{ body: { reason: 'Frost' } }]);
    expect(screen.getByText('Frost')).toBeVisible();
  });

  it('hides the answer buttons after a cancellation', async () => {
    const { app, match } = await openMatch(managerPermissions);
    app.server.respond('cancelMatch', { ...match, status: 'cancelled' });

    await pressMenuAction('Cancel match');
    await press('Cancel match');

    expect(screen.getByText(/Answers are kept/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Sanne Visser/ })).toBeNull();
  });

  it('restores after a confirmation', async () => {
    const { app, match } = await openMatch({ status: 'cancelled', canCancel: true });
    app.server.respond('restoreMatch', { ...match, status: 'scheduled' });

    await pressMenuAction('Restore match');

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Restore match?' }]);
    expect(screen.getByText('Are you playing?')).toBeVisible();
  });

  it('closes the detail after a confirmed deletion', async () => {
    const { app } = await openMatch({ canEdit: true });
    app.server.respond('deleteMatch', undefined);
    app.server.hang('getHome');

    await pressMenuAction('Delete match');

    expect(app.services.dialogs.confirmations).toMatchObject([{ isDestructive: true }]);
    expect(screen.queryByRole('heading', { name: 'League match' })).toBeNull();
  });

  it('does not refetch a deleted match', async () => {
    const { app } = await openMatch({ canEdit: true });
    app.server.respond('deleteMatch', undefined);
    app.server.hang('getHome');

    await pressMenuAction('Delete match');

    expect(app.server.getRequests('getMatch')).toHaveLength(1);
  });

  it('is hidden when the refetch fails with notFound', async () => {
    const { app } = await openMatch(managerPermissions);
    app.server.fail('getMatch', 'notFound');

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Go back' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });
});
