import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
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
  it('returns the same team for concurrent retries', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { ...teamBody, id: randomUUID() };

    const responses = await Promise.all(
      [1, 2].map(() => server.request('createTeam', { as, body })),
    );

    expect(responses).toMatchObject([{ body }, { body }]);
  });

  it('creates one team for concurrent retries', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { ...teamBody, id: randomUUID() };

    await Promise.all([1, 2].map(() => server.request('createTeam', { as, body })));

    expect((await server.request('listTeams', { as })).body.items).toHaveLength(1);
  });

  it("returns 409 for the id of another club's team", async () => {
    const { admin } = await createTeamWithAdmin();
    const { id, name, category } = await createClubTeam(server);

    const response = await server.request('createTeam', {
      as: admin,
      body: { id, name, category },
    });

    expect(response.status).toBe(409);
  });

  it("returns 404 for another club's poule", async () => {
    const { admin } = await createTeamWithAdmin();
    const poule = await createPoule(await createClubTeam(server));

    const response = await server.request('createTeam', {
      as: admin,
      body: { ...teamBody, pouleId: poule.id },
    });

    expect(response.status).toBe(404);
  });

  it('returns 403 for a manager', async () => {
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

  it("removes an archived team's activities from the agenda", async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    const trainer = await createTeamMember(team, 'trainer');
    await assignMember(await createTraining(team), trainer, 'trainer');
    await assignMember(await createMatch(team), trainer, 'referee');
    await createTask(await createMatch(team), { assigneeId: trainer.id });

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

    const home = await server.request('getHome', { as: trainer });
    expect(home.body).toMatchObject({ items: [] });
  });

  it('removes an archived team from familyRoles', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    const trainer = await createTeamMember(team, 'trainer');

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

    const home = await server.request('getHome', { as: trainer });
    expect(home.body).toMatchObject({ member: { familyRoles: [] } });
  });

  it('keeps the results of an archived team', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

    expect((await server.request('getTeamResults', adminRequest)).body.items).toHaveLength(1);
  });

  it('keeps the players of an archived team', async () => {
    const { team, adminRequest } = await createTeamWithAdmin();
    await createTeamMember(team, 'player');

    await server.request('updateTeam', { ...adminRequest, body: { isArchived: true } });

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
