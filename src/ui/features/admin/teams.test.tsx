import { screen } from '@testing-library/react-native';

import {
  buildPlayerProfile,
  buildTeam,
  buildTeamMember,
  pouleFixture,
} from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, press } from '@dev/testing/TestApp';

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

it('creates a team with a suggested category and a poule', async () => {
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
});

it('opens a created team', async () => {
  const { server } = await openTeams();
  server.respond('createTeam', ({ body }) => buildTeam(body));
  await press('Add a team');
  await enterText('Name', 'MO14-2');
  await press('Girls', 'radio');

  await press('Save');

  expect(screen.getByRole('button', { name: 'Add members' })).toBeVisible();
});

it('selects a poule that is added from the team form', async () => {
  const { server } = await openTeam();
  server.respond('createPoule', ({ body }) => ({ ...pouleFixture, ...body }));
  await press('Edit team');
  server.hang('listPoules');
  await press('Add a poule');

  await enterText('Name', 'Poule F');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Poule: Poule F' })).toBeVisible();
});

it('omits the archive section for an archived team', async () => {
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

it('sends `addTeamRole` before `removeTeamRole`', async () => {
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

it('removes a member from the team after a confirmation', async () => {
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
])('on "%s" sends isArchived=%s', async (label, isArchived) => {
  const { server } = await openTeam({ ...team, isArchived: !isArchived });

  await press(new RegExp(`^${label}`));

  expect(server.getRequests('updateTeam')).toMatchObject([{ body: { isArchived } }]);
});

it('lists the dependents of a team before deletion', async () => {
  const { server } = await openTeam();
  server.respond('getTeamDeletionImpact', {
    canDelete: true,
    dependents: [{ kind: 'trainings', count: 31 }],
    blockers: [],
  });

  await press('Delete team');

  expect(screen.getByLabelText('Delete Heren 1?')).toHaveTextContent(/Trainings31/);
});

it('lists the blockers when `canDelete` is false', async () => {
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
