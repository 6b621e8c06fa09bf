import { describe, expect, it } from 'vitest';

import { createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClub, createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /teams', () => {
  it('lists the active teams in natural order for a guest', async () => {
    const club = await createClub(server);
    for (const name of ['Heren 10', 'Heren 2', 'dames 1']) await createTeam(club, { name });
    await createTeam(club, { name: 'Heren 3', isArchived: true });

    const { body } = await server.request('listTeams', { asGuestOf: club });

    expect(body.items.map(team => team.name)).toEqual(['dames 1', 'Heren 2', 'Heren 10']);
  });

  it('includes archived teams for an admin', async () => {
    const { club } = await createTeam(await createClub(server), { isArchived: true });
    const query = { includeArchived: 'true' };

    const response = await server.request('listTeams', { as: await createAdmin(club), query });

    expect(response.body.items).toMatchObject([{ isArchived: true }]);
  });

  it('returns 403 when a member includes archived teams', async () => {
    const { club } = await createTeam(await createClub(server), { isArchived: true });
    const query = { includeArchived: 'true' };

    const response = await server.request('listTeams', {
      as: await createMember(club),
      query,
    });

    expect(response.status).toBe(403);
  });

  it('gives both sides the next scheduled match, skipping past and cancelled ones', async () => {
    const team = await createClubTeam(server);
    const opponent = await createTeam(team.club);
    const nextMatch = { startsAt: '2027-03-19T23:00:00.000Z', isTimeKnown: false };
    await createTraining(team);
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });
    await createMatch(team, { status: 'cancelled' });
    await createMatch(team, { ...nextMatch, opponentTeamId: opponent.id });
    await createMatch(opponent, { startsAt: '2027-03-27T10:00:00Z' });

    const { body } = await server.request('listTeams', { asGuestOf: team.club });

    expect(body.items).toMatchObject([{ nextMatch }, { nextMatch }]);
  });

  it("names the roles of the caller's family", async () => {
    const team = await createClubTeam(server);
    const parent = await createParent(await createTeamMember(team, 'player', { name: 'Fleur' }));
    await addTeamRole(team, parent, 'manager');

    const { body } = await server.request('listTeams', { as: parent });

    expect(body.items[0]?.familyRoles).toMatchObject([
      { memberId: parent.id, role: 'manager' },
      { name: 'Fleur', role: 'player' },
    ]);
  });
});
