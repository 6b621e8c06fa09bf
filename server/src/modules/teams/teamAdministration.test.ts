import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClub, createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { createPotEntry } from '@dev/testing/factories/pot';
import { createPoule } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const teamBody = { name: 'Heren 2', category: 'Seniors' };

async function createTeamWithAdmin() {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club);
  return { team, club: team.club, admin, adminRequest: { as: admin, params: { id: team.id } } };
}

describe('POST /teams', () => {
  it('makes one team when the request is repeated', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { ...teamBody, id: randomUUID() };

    const responses = await Promise.all(
      [1, 2].map(() => server.request('createTeam', { as, body })),
    );

    expect(responses).toMatchObject([{ body }, { body }]);
    expect((await server.request('listTeams', { as })).body.items).toHaveLength(1);
  });

  it("answers 409 for the id of another club's team", async () => {
    const { admin } = await createTeamWithAdmin();
    const { id, name, category } = await createClubTeam(server);

    const response = await server.request('createTeam', {
      as: admin,
      body: { id, name, category },
    });

    expect(response.status).toBe(409);
  });

  it("answers 404 for another club's poule", async () => {
    const { admin } = await createTeamWithAdmin();
    const poule = await createPoule(await createClubTeam(server));

    const response = await server.request('createTeam', {
      as: admin,
      body: { ...teamBody, pouleId: poule.id },
    });

    expect(response.status).toBe(404);
  });

  it('answers a manager with 403', async () => {
    const as = await createTeamMember(await createClubTeam(server), 'manager');

    expect((await server.request('createTeam', { as, body: teamBody })).status).toBe(403);
  });
});

describe('PATCH /teams/:id', () => {
  it.each([{}, { shortName: 'M14' }])('changes only the fields in %j', async body => {
    const { team, adminRequest } = await createTeamWithAdmin();

    const response = await server.request('updateTeam', { ...adminRequest, body });

    expect(response.body).toMatchObject({ name: team.name, category: team.category, ...body });
  });

  it('takes an archived team off the personal teams and the agenda', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    const trainer = await createTeamMember(team, 'trainer');
    await assignMember(await createTraining(team), trainer, 'trainer');
    await assignMember(await createMatch(team), trainer, 'referee');
    await createTask(await createMatch(team), { assigneeId: trainer.id });

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

    const home = await server.request('getHome', { as: trainer });
    expect(home.body).toMatchObject({ items: [], member: { familyRoles: [] } });
  });

  it('keeps the results and the players of an archived team', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createTeamMember(team, 'player');
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

    expect((await server.request('getTeamResults', adminRequest)).body.items).toHaveLength(1);
    expect((await server.request('getTeamPlayers', adminRequest)).body.items).toHaveLength(1);
  });

  it('restores the roles of those who are still active on unarchiving', async () => {
    const { team, admin, adminRequest } = await createTeamWithAdmin();
    const captain = await createTeamMember(team, 'captain');
    const formerPlayer = await createTeamMember(team, 'player');
    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });
    await server.request('deactivateMember', { as: admin, params: { id: formerPlayer.id } });

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: false } });

    const { body } = await server.request('getTeamPlayers', { ...adminRequest, as: captain });
    expect(body).toMatchObject({
      team: { familyRoles: [{ role: 'captain' }] },
      items: [{ id: captain.id }],
    });
  });
});

describe('team roles', () => {
  it('adds a role once when the request is repeated', async () => {
    const { team, club, adminRequest } = await createTeamWithAdmin();
    const member = await createMember(club);
    const body = { memberId: member.id, role: 'coach' } as const;
    await server.request('addTeamRole', { ...adminRequest, body });

    const response = await server.request('addTeamRole', { ...adminRequest, body });

    expect(response.body).toEqual({ ...body, teamId: team.id });
    expect((await server.request('getMe', { as: member })).body.familyRoles).toMatchObject([body]);
  });

  it("answers 404 for another club's member", async () => {
    const { adminRequest } = await createTeamWithAdmin();
    const { id } = await createMember(await createClub(server));

    const response = await server.request('addTeamRole', {
      ...adminRequest,
      body: { memberId: id, role: 'player' },
    });

    expect(response.status).toBe(404);
  });

  it.each([
    ['teamArchived', true, 'active'],
    ['memberDeactivated', false, 'deactivated'],
  ] as const)('refuses a new role with %s', async (expectedCode, isArchived, status) => {
    const { id, club } = await createTeam(await createClub(server), { isArchived });
    const member = await createMember(club, { status });

    const response = await server.request('addTeamRole', {
      as: await createAdmin(club),
      params: { id },
      body: { memberId: member.id, role: 'player' },
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['manager', 'assigned'],
    ['player', 'open'],
  ] as const)("leaves a parent's task, when the child's %s role ends, %s", async (role, state) => {
    const { team, admin } = await createTeamWithAdmin();
    const child = await createTeamMember(team, 'player');
    await addTeamRole(team, child, 'manager');
    await createTask(await createMatch(team), { assigneeId: (await createParent(child)).id });

    await server.request('removeTeamRole', {
      as: admin,
      params: { id: team.id, memberId: child.id, role },
    });

    const tasks = server.db.selectFrom('tasks').select('state').where('teamId', '=', team.id);
    expect((await server.request('getMe', { as: child })).body.familyRoles).toHaveLength(1);
    expect(await tasks.execute()).toEqual([{ state }]);
  });
});

describe('DELETE /teams/:id', () => {
  it('deletes a team with its roles and activities', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createTask(await createMatch(team), {
      assigneeId: (await createTeamMember(team, 'player')).id,
    });

    const response = await server.request('deleteTeam', adminRequest);

    expect(response.status).toBe(204);
    expect((await server.request('getTeam', adminRequest)).status).toBe(404);
  });

  it("leaves its matches against another of the club's teams to that team", async () => {
    const { team, club, admin, adminRequest } = await createTeamWithAdmin();
    const otherTeam = await createTeam(club, { name: 'MO14-2' });
    await createMatch(team, { opponentTeamId: otherTeam.id });
    await createMatch(otherTeam, { opponentTeamId: team.id, startsAt: '2027-04-03T10:00:00Z' });

    await server.request('deleteTeam', adminRequest);

    const { body } = await server.request('getTeamSchedule', {
      as: admin,
      params: { id: otherTeam.id },
    });
    const deletedSide = { teamId: null, name: 'Duinrand MO14-1' };
    const remainingSide = { teamId: otherTeam.id, name: 'Duinrand MO14-2' };
    expect(body.items.map(match => match.fixture)).toEqual([
      { home: deletedSide, away: remainingSide },
      { home: remainingSide, away: deletedSide },
    ]);
  });

  it('refuses to delete a team with pot entries', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createPotEntry(team, await createTeamMember(team, 'player'));

    const response = await server.request('deleteTeam', adminRequest);

    expect(response).toMatchObject({ status: 409, body: { code: 'teamHasHistory' } });
  });
});
