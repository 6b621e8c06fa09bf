import { describe, expect, it } from 'vitest';

import { assignMember, createMatch, createTask } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createContract, createHourEntry } from '@dev/testing/factories/hours';
import {
  createAdmin,
  createParent,
  createTeamMember,
  reloadMember,
} from '@dev/testing/factories/members';
import { createPotEntry } from '@dev/testing/factories/pot';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const pastStart = { startsAt: '2027-03-06T10:00:00Z' };

async function createPlayerWithAdmin() {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player');
  const adminRequest = { as: await createAdmin(team.club), params: { id: player.id } };
  return { team, player, adminRequest };
}

describe('POST /members/:id/deactivate', () => {
  it('ends sessions, devices, roles and parent links', async () => {
    const { player, adminRequest } = await createPlayerWithAdmin();
    await createParent(player);
    await createDevice(player);

    const { body } = await server.request('deactivateMember', adminRequest);

    const devices = server.db
      .selectFrom('devices')
      .select('id')
      .where('clubId', '=', player.clubId);
    expect(body).toMatchObject({ status: 'deactivated', teams: [], parents: [] });
    expect((await server.request('getMe', { as: player })).status).toBe(401);
    expect(await devices.execute()).toEqual([]);
  });

  it('ends coming duties and keeps past ones', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    const pastMatch = await createMatch(team, pastStart);
    for (const match of [pastMatch, await createMatch(team)]) {
      await assignMember(match, player, 'referee');
      await createTask(match, { assigneeId: player.id });
    }

    await server.request('deactivateMember', adminRequest);

    const tasks = server.db.selectFrom('tasks').where('assigneeId', '=', player.id);
    const assignments = server.db
      .selectFrom('activityAssignments')
      .where('memberId', '=', player.id);
    expect(await tasks.select('activityId').execute()).toEqual([{ activityId: pastMatch.id }]);
    expect(await assignments.select('activityId').execute()).toEqual([
      { activityId: pastMatch.id },
    ]);
  });

  it('restores neither the old session nor the admin flag on reactivation', async () => {
    const as = await createAdmin(await createClub(server));
    const formerAdmin = await createAdmin(as.club);
    await server.request('deactivateMember', { as, params: { id: formerAdmin.id } });

    const { body } = await server.request('reactivateMember', {
      as,
      params: { id: formerAdmin.id },
    });

    expect(body).toMatchObject({ status: 'active', isAdmin: false });
    expect((await server.request('getMe', { as: formerAdmin })).status).toBe(401);
  });
});

describe('DELETE /members/:id', () => {
  it('deletes a member with their answers, duties and unused contracts', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await sendAnswer(server, await createMatch(team), player);
    await createTask(await createMatch(team, pastStart), { assigneeId: player.id, state: 'done' });
    await createContract(player);

    const response = await server.request('deleteMember', adminRequest);

    expect(response.status).toBe(204);
    expect(await reloadMember(player)).toBeUndefined();
  });

  it('refuses to delete a member with pot entries', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, player);

    const response = await server.request('deleteMember', adminRequest);

    expect(response).toMatchObject({ status: 409, body: { code: 'memberHasHistory' } });
    expect((await reloadMember(player))?.status).toBe('active');
  });

  it('refuses to delete a member who logged a pot entry for someone else', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, await createTeamMember(team, 'player'), { loggedById: player.id });

    expect((await server.request('deleteMember', adminRequest)).body.code).toBe('memberHasHistory');
  });

  it('refuses to delete a member with hour entries', async () => {
    const { player, adminRequest } = await createPlayerWithAdmin();
    await createHourEntry(await createContract(player));

    expect((await server.request('deleteMember', adminRequest)).body.code).toBe('memberHasHistory');
  });

  it('lets an admin anonymise a member with history instead', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, player);

    await server.request('anonymizeMember', adminRequest);

    expect(await reloadMember(player)).toMatchObject({ name: 'Former member', email: null });
  });
});

describe.each(['deactivateMember', 'reactivateMember', 'anonymizeMember', 'deleteMember'] as const)(
  '%s',
  routeName => {
    it.each([
      ['manager', 403],
      ['otherClubAdmin', 404],
    ] as const)('answers %s with %i', async (actorType, expectedStatus) => {
      const { team, adminRequest } = await createPlayerWithAdmin();
      const as = await createActor(team, actorType);

      const response = await server.request(routeName, { ...adminRequest, as });

      expect(response.status).toBe(expectedStatus);
    });
  },
);

describe('the last active admin', () => {
  it.each(['deactivateMember', 'anonymizeMember', 'deleteMember'] as const)(
    'is protected from %s',
    async routeName => {
      const as = await createAdmin(await createClub(server));

      const response = await server.request(routeName, { as, params: { id: as.id } });

      expect(response).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
      expect((await server.request('getMe', { as })).body.isAdmin).toBe(true);
    },
  );

  it('cannot leave the club to an admin without an e-mail address', async () => {
    const as = await createAdmin(await createClub(server));
    await createAdmin(as.club, { email: null });

    const response = await server.request('updateMember', {
      as,
      params: { id: as.id },
      body: { isAdmin: false },
    });

    expect(response.body.code).toBe('lastAdmin');
  });

  it('remains when all admins delete their accounts concurrently', async () => {
    const club = await createClub(server);
    const admins = await Promise.all(Array.from({ length: 5 }, () => createAdmin(club)));

    const responses = await Promise.all(admins.map(as => server.request('deleteMe', { as })));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 409]);
  });
});
