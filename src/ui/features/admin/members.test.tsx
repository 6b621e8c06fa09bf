import { act, screen } from '@testing-library/react-native';

import { buildAdminMemberPage } from '@dev/fakeServer/fixtures/admin';
import { childFixture, memberFixture, teamFixture } from '@dev/fakeServer/fixtures/session';
import { buildPlayerProfile, buildTeam } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press, setSwitch } from '@dev/testing/TestApp';

const member = buildPlayerProfile({
  status: 'active',
  isAdmin: false,
  canEdit: true,
  parents: [],
  children: [childFixture],
});

async function openMembers(profile = member) {
  const app = await openAdmin();
  app.server.respond('listAdminMembers', ({ query }) =>
    buildAdminMemberPage(query.search ? [] : [profile]),
  );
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

it('signs a member out everywhere', async () => {
  const { server } = await openMember();
  server.respond('signOutMember', undefined);

  await press(/Sign out everywhere/);

  expect(server.getRequests('signOutMember')).toMatchObject([{ params: { id: member.id } }]);
  expect(screen.getByText(`${member.name} has been signed out everywhere`)).toBeVisible();
});

it('retries a create with the same id', async () => {
  const { server } = await openMembers();
  server.fail('createMember', 'internal');
  await press('Add a member');
  await enterText('Name', 'Isa Smit');
  await setSwitch('Club admin', true);

  await press('Save');
  await press('Save');

  const [firstRequest, secondRequest] = server.getRequests('createMember');
  expect(firstRequest?.body).toMatchObject({
    id: expect.any(String),
    name: 'Isa Smit',
    isAdmin: true,
  });
  expect(secondRequest).toEqual(firstRequest);
});

it.each([
  { isConfirmed: true, expectedQueries: [{ rejectDuplicate: true }, {}] },
  { isConfirmed: false, expectedQueries: [{ rejectDuplicate: true }] },
])(
  'adds a duplicate member only after the warning (isConfirmed=$isConfirmed)',
  async ({ isConfirmed, expectedQueries }) => {
    const { server, services } = await openMembers();
    server.fail('createMember', 'duplicateMember');
    services.dialogs.isConfirmed = isConfirmed;
    await press('Add a member');
    await enterText('Name', member.name);

    await press('Save');

    expect(server.getRequests('createMember').map(({ query }) => query)).toEqual(expectedQueries);
  },
);

it('shows a field error for a duplicate member number', async () => {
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

it.each([
  [{ contactHidden: true, email: undefined }, /signed out[^]*hidden phone number is erased/],
  [{ contactHidden: false, email: 'old@example.org' }, /signed out.*old address\.$/],
])('warns before replacing the address of a member with %j', async (overrides, expectedMessage) => {
  const { services } = await openMember({ ...member, phone: undefined, ...overrides });
  await press('Edit member');

  await enterText('E-mail address', 'new@example.org');
  await press('Save');

  expect(services.dialogs.confirmations[0]?.message).toMatch(expectedMessage);
});

it('closes the admin screens when the user clears their own `isAdmin`', async () => {
  const { services } = await openMember({ ...member, id: memberFixture.id, isAdmin: true });
  await press('Edit member');

  await setSwitch('Club admin', false);
  await press('Save');

  expect(services.dialogs.confirmations).toMatchObject([{ title: 'Stop being an admin?' }]);
  expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
});

it('makes a member referee coordinator', async () => {
  const { server } = await openMember();
  await press('Edit member');

  await setSwitch('Referee coordinator', true);
  await press('Save');

  expect(server.getRequests('updateMember')[0]?.body).toEqual({ isRefereeCoordinator: true });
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

async function openNewParentSheet() {
  const app = await openMember();
  app.server.respond('listMembers', { items: [] });
  await press('Add a parent');
  await press(/^Parent of Noor Bakker/);
  await enterText('Search', 'Anouk Bakker');
  await press('New parent');
  await advanceTimers(100);
  await enterText('E-mail address', 'anouk@example.org');
  return app;
}

it('creates and links a parent with the searched name, in one request', async () => {
  const { server } = await openNewParentSheet();
  server.respond('createMember', buildPlayerProfile({ name: 'Anouk Bakker' }));

  await press('Save');

  expect(server.getRequests('createMember')).toMatchObject([
    {
      query: { rejectDuplicate: true },
      body: { name: 'Anouk Bakker', email: 'anouk@example.org', childId: member.id },
    },
  ]);
});

it('retries a new parent with the same id', async () => {
  const { server } = await openNewParentSheet();
  server.fail('createMember', 'internal');

  await press('Save');
  await press('Save');

  const [firstRequest, secondRequest] = server.getRequests('createMember');
  expect(firstRequest?.body.id).toBeDefined();
  expect(secondRequest).toEqual(firstRequest);
});

it('excludes the member and linked relatives from the relative picker', async () => {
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

it('omits the deactivation section for a deactivated member', async () => {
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

it('reactivates a deactivated member before `getMember` is refetched', async () => {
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

it('names a pot credit in the confirmation for anonymising', async () => {
  const { server, services } = await openMember();
  server.respond('listPotBalances', {
    items: [{ team: { id: 'team', name: 'Dames 2' }, balanceCents: 450 }],
  });

  await press(/^Anonymise/);

  expect(services.dialogs.confirmations[0]?.message).toMatch(/4.50 of credit .* Dames 2/);
});

it('sends no `anonymizeMember` when the confirmation is declined', async () => {
  const { server, services } = await openMember();
  services.dialogs.isConfirmed = false;

  await press(/^Anonymise/);

  expect(server.getRequests('anonymizeMember')).toEqual([]);
});

it('shows an error for a change while offline', async () => {
  const { services } = await openMember();
  act(() => services.network.setConnected(false));

  await press(/^Deactivate/);

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});
