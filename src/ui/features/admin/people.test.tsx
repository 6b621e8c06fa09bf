import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { childFixture, memberFixture, teamFixture } from '@dev/fakeServer/fixtures/session';
import {
  buildPlayerProfile,
  buildTeam,
  buildTeamMember,
  pouleFixture,
} from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openAdmin';
import { advanceTimers, enterText, press, setSwitch } from '@dev/testing/TestApp';

describe('teams', () => {
  const team = buildTeam();
  const player = buildTeamMember('Thijs Vos', ['player']);

  async function openTeams(listedTeam = team) {
    const app = await openAdmin();
    const { server } = app;
    server.respond('listTeams', {
      items: [listedTeam, buildTeam({ name: 'MO14-1', category: 'Girls' })],
    });
    server.respond('listPoules', { items: [{ ...pouleFixture, teams: [], rowCount: 0 }] });
    server.respond('getTeamPlayers', { team: listedTeam, items: [player] });
    server.respond('updateTeam', listedTeam);
    server.respond('addTeamRole', ({ body }) => ({ ...body, teamId: team.id }));
    server.respond('removeTeamRole', undefined);
    await press(/^Teams/);
    return app;
  }

  async function openTeam(listedTeam = team) {
    const app = await openTeams(listedTeam);
    await press(listedTeam.name);
    return app;
  }

  it('searches by name, ignoring spaces', async () => {
    await openTeams();

    await enterText('Search', 'mo 14');

    expect(screen.getByText('MO14-1')).toBeVisible();
    expect(screen.queryByText(team.name)).toBeNull();
  });

  it('creates a team with a suggested category and a poule, and opens it', async () => {
    const { server } = await openTeams();
    server.respond('createTeam', ({ body }) => buildTeam(body));
    await press('Add a team');

    await enterText('Name', 'MO14-2');
    await press('Girls', 'radio');
    await press(/^Poule/);
    await press(pouleFixture.name, 'radio');
    await press('Save');

    expect(server.getRequests('createTeam')).toMatchObject([
      { body: { name: 'MO14-2', category: 'Girls', pouleId: pouleFixture.id } },
    ]);
    expect(screen.getByRole('button', { name: 'Add members' })).toBeVisible();
  });

  it('selects a poule that is added from the team form', async () => {
    const { server } = await openTeam();
    server.respond('createPoule', ({ body }) => ({ ...pouleFixture, ...body }));
    await press('Edit team');
    server.hang('listPoules');
    await press('Add a poule');
    const sheet = within(screen.UNSAFE_getByType(Modal));

    fireEvent.changeText(sheet.getByLabelText('Name'), 'Poule F');
    fireEvent.press(sheet.getByRole('button', { name: 'Save' }));
    await advanceTimers(50);

    expect(screen.getByRole('button', { name: 'Poule: Poule F' })).toBeVisible();
  });

  it('does not ask whether an archived team is still playing', async () => {
    await openTeam({ ...team, isArchived: true });

    expect(screen.getByText('Delete team')).toBeVisible();
    expect(screen.queryByText('No longer playing?')).toBeNull();
  });

  it('adds several members with one role', async () => {
    const { server } = await openTeam();
    const members = [buildPlayerProfile(), buildPlayerProfile({ name: 'Isa Smit' })];
    server.respond('listMembers', { items: members });
    await press('Add members');

    await press(/^Members:/);
    for (const { name } of members) await press(new RegExp(name), 'checkbox');
    await press('Done');
    await press('Coach', 'radio');
    await press(/^Add to team$/);

    expect(server.getRequests('addTeamRole')).toMatchObject(
      members.map(({ id }) => ({ params: { id: team.id }, body: { memberId: id, role: 'coach' } })),
    );
  });

  it('adds a new role before it ends the old one', async () => {
    const { server } = await openTeam();
    await press(/Thijs Vos/);

    await press('Player', 'checkbox');
    await press('Captain', 'checkbox');
    await press('Save');

    expect(server.requestedRouteNames.filter(name => name.endsWith('TeamRole'))).toEqual([
      'addTeamRole',
      'removeTeamRole',
    ]);
  });

  it('asks before it removes a member from the team', async () => {
    const { server, services } = await openTeam();
    await press(/Thijs Vos/);

    await press('Remove from team');

    expect(services.dialogs.confirmations).toMatchObject([
      { title: 'Remove Thijs Vos from Heren 1?' },
    ]);
    expect(server.getRequests('removeTeamRole')).toMatchObject([
      { params: { memberId: player.id, role: 'player' } },
    ]);
  });

  it.each([
    ['Archive', true],
    ['Restore team', false],
  ])('sends the new state on %s', async (label, isArchived) => {
    const { server } = await openTeam({ ...team, isArchived: !isArchived });

    await press(new RegExp(`^${label}`));

    expect(server.getRequests('updateTeam')).toMatchObject([{ body: { isArchived } }]);
  });

  it('says what is deleted along with the team', async () => {
    const { server } = await openTeam();
    server.respond('getTeamDeletionImpact', {
      canDelete: true,
      dependents: [{ kind: 'trainings', count: 31 }],
      blockers: [],
    });

    await press('Delete team');

    expect(screen.getByLabelText('Delete Heren 1?')).toHaveTextContent(/Trainings31/);
  });

  it('gives the reason when history prevents deleting', async () => {
    const { server } = await openTeam();
    server.respond('getTeamDeletionImpact', {
      canDelete: false,
      dependents: [],
      blockers: [{ kind: 'potEntries', count: 12 }],
    });

    await press('Delete team');

    expect(screen.getByLabelText("Heren 1 can't be deleted")).toHaveTextContent(/Pot entries12/);
    expect(screen.queryByText('Delete for good')).toBeNull();
  });
});

describe('members', () => {
  const member = buildPlayerProfile({
    status: 'active',
    isAdmin: false,
    canEdit: true,
    parents: [],
    children: [childFixture],
  });

  async function openMembers(profile = member) {
    const app = await openAdmin();
    app.server.respond('listMembers', ({ query }) => ({ items: query.search ? [] : [profile] }));
    app.server.respond('getMember', profile);
    app.server.respond('updateMember', ({ body }) => ({ ...profile, ...body }));
    await press(/^Members/);
    return app;
  }

  async function openMember(profile = member) {
    const app = await openMembers(profile);
    await press(new RegExp(profile.name));
    return app;
  }

  it('searches on the server', async () => {
    await openMembers();

    await enterText('Search', 'Zoë');
    await advanceTimers(300);

    expect(await screen.findByText(/Nothing found for “Zoë”/)).toBeVisible();
  });

  it('repeats the id when a failed creation is retried', async () => {
    const { server } = await openMembers();
    server.fail('createMember', 'internal');
    await press('Add a member');
    await enterText('Name', 'Isa Smit');
    await setSwitch('Club admin', true);

    await press('Save');
    await press('Save');

    const [first, second] = server.getRequests('createMember');
    expect(first?.body).toMatchObject({ id: expect.any(String), name: 'Isa Smit', isAdmin: true });
    expect(second).toEqual(first);
  });

  it('shows a member number that is in use beside its field', async () => {
    const { server } = await openMember();
    server.fail('updateMember', 'invalidInput', { fieldErrors: { memberNumber: 'duplicate' } });
    await press('Edit member');

    await enterText('Member number', '1001');
    await press('Save');

    expect(screen.getByText('This is already in use.')).toBeVisible();
  });

  it('sends no contact details when hidden ones are left empty', async () => {
    const { server } = await openMember({
      ...member,
      contactHidden: true,
      email: undefined,
      phone: undefined,
    });
    await press('Edit member');

    await enterText('Name', 'Noor de Bakker');
    await press('Save');

    expect(server.getRequests('updateMember')[0]?.body).toEqual({ name: 'Noor de Bakker' });
  });

  it('leaves the admin screens after giving up the admin flag', async () => {
    const { services } = await openMember({ ...member, id: memberFixture.id, isAdmin: true });
    await press('Edit member');

    await setSwitch('Club admin', false);
    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Stop being an admin?' }]);
    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  it('adds the member to a team', async () => {
    const { server } = await openMember({ ...member, teams: [] });
    server.respond('listTeams', { items: [buildTeam(teamFixture)] });
    await press('Add to a team');

    await press(/^Team:/);
    await press(/Dames 2/, 'radio');
    await press('Add to team');

    expect(server.getRequests('addTeamRole')).toMatchObject([
      { params: { id: teamFixture.id }, body: { memberId: member.id, role: 'player' } },
    ]);
  });

  it('links a parent', async () => {
    const { server } = await openMember();
    const parent = buildPlayerProfile({ name: 'Anouk Bakker' });
    server.respond('listMembers', { items: [parent] });
    await press('Add a parent');

    await press(/^Parent of Noor Bakker/);
    await press(/Anouk Bakker/, 'radio');
    await press('Save');

    expect(server.getRequests('createParentLink')).toMatchObject([
      { body: { parentId: parent.id, childId: member.id } },
    ]);
  });

  it('offers neither the member nor a linked relative as a relative', async () => {
    const { server } = await openMember();
    const candidates = [childFixture, { name: 'Anouk Bakker' }].map(buildPlayerProfile);
    server.respond('listMembers', { items: [member, ...candidates] });
    await press('Add a child');

    await press(/^Child of Noor Bakker/);

    expect(screen.getByRole('radio')).toHaveTextContent(/Anouk Bakker/);
  });

  it('does not request a member after deleting them', async () => {
    const { server } = await openMember();
    server.respond('getMemberDeletionImpact', { canDelete: true, dependents: [], blockers: [] });
    server.respond('deleteMember', undefined);
    await press('Delete member');

    await press('Delete for good');

    expect(screen.getByRole('heading', { name: 'Members' })).toBeVisible();
    expect(server.getRequests('getMember')).toHaveLength(1);
  });

  it('does not ask whether a deactivated member is leaving', async () => {
    await openMember({ ...member, status: 'deactivated' });

    expect(screen.getByText('Delete member')).toBeVisible();
    expect(screen.queryByText('Leaving the club?')).toBeNull();
  });

  it('unlinks a child', async () => {
    const { server } = await openMember();

    await press('Unlink Fleur Visser');

    expect(server.getRequests('deleteParentLink')).toMatchObject([
      { params: { parentId: member.id, childId: childFixture.id } },
    ]);
  });

  it('offers to reactivate a member who was deactivated', async () => {
    const { server } = await openMember();
    server.hang('getMember');
    server.respond('deactivateMember', { ...member, status: 'deactivated' });

    await press(/^Deactivate/);
    await press('Reactivate');

    expect(server.getRequests('reactivateMember')).toMatchObject([{ params: { id: member.id } }]);
  });

  it('returns to the list after anonymising', async () => {
    const { server } = await openMember();
    server.respond('anonymizeMember', undefined);

    await press(/^Anonymise/);

    expect(screen.getByRole('heading', { name: 'Members' })).toBeVisible();
  });

  it('anonymises nobody when the question is declined', async () => {
    const { server, services } = await openMember();
    services.dialogs.isConfirmed = false;

    await press(/^Anonymise/);

    expect(server.getRequests('anonymizeMember')).toEqual([]);
  });

  it('refuses a change while offline', async () => {
    const { services } = await openMember();
    act(() => services.network.setConnected(false));

    await press(/^Deactivate/);

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});
