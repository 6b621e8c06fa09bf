import { describe, expect, it } from 'vitest';

import { createClub, createClubTeam, type TestTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /teams/:id', () => {
  async function listGrantedFlags(team: TestTeam, as?: TestMember) {
    const { body } = await server.request('getTeam', {
      as,
      asGuestOf: team.club,
      params: { id: team.id },
    });
    return Object.entries(body).flatMap(([name, value]) =>
      name.startsWith('can') && value ? name : [],
    );
  }

  it.each([
    ['player', ['canOpenPot']],
    ['parent', ['canOpenPot']],
    ['coach', ['canAddPracticeMatch', 'canAddTraining', 'canOpenPot']],
    ['manager', ['canAddEvent', 'canAddPracticeMatch', 'canOpenPot']],
  ] as const)('grants a %s %j', async (role, expectedFlags) => {
    const team = await createClubTeam(server);

    expect(await listGrantedFlags(team, await createTeamMember(team, role))).toEqual(expectedFlags);
  });

  it('grants an admin neither events nor the pot', async () => {
    const team = await createClubTeam(server);

    const flags = await listGrantedFlags(team, await createAdmin(team.club));

    expect(flags).toEqual(['canEdit', 'canAddPracticeMatch', 'canAddTraining']);
  });

  it('grants a guest nothing', async () => {
    expect(await listGrantedFlags(await createClubTeam(server))).toEqual([]);
  });

  it.each(['getTeam', 'getTeamSchedule', 'getTeamResults', 'getTeamPlayers'] as const)(
    "responds to %s with 404 for another club's team",
    async routeName => {
      const { id } = await createClubTeam(server);
      const as = await createAdmin(await createClub(server));

      expect((await server.request(routeName, { as, params: { id } })).status).toBe(404);
    },
  );
});

describe('GET /teams/:id/players', () => {
  it('lists each person once, by name, with every role', async () => {
    const team = await createClubTeam(server);
    await createTeamMember(team, 'coach', { name: 'Femke' });
    await addTeamRole(team, await createTeamMember(team, 'captain', { name: 'Émilie' }), 'player');

    const { body } = await server.request('getTeamPlayers', {
      as: await createMember(team.club),
      params: { id: team.id },
    });

    expect(body).toMatchObject({
      team: { id: team.id },
      items: [
        { name: 'Émilie', roles: ['player', 'captain'] },
        { name: 'Femke', roles: ['coach'] },
      ],
    });
  });

  it('returns 401 for a guest', async () => {
    const { id, club } = await createClubTeam(server);

    const response = await server.request('getTeamPlayers', { asGuestOf: club, params: { id } });

    expect(response.status).toBe(401);
  });
});
