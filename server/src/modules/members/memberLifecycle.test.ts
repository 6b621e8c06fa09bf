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
  it('returns the deactivated member without teams or parents', async () => {
    const { player, adminRequest } = await createPlayerWithAdmin();
    await createParent(player);

    const { body } = await server.request('deactivateMember', adminRequest);

    expect(body).toMatchObject({ status: 'deactivated', teams: [], parents: [] });
  });

  it("ends the member's sessions", async () => {
    const { player, adminRequest } = await createPlayerWithAdmin();

    await server.request('deactivateMember', adminRequest);

    expect((await server.request('getMe', { as: player })).status).toBe(401);
  });

  it("deletes the member's devices", async () => {
    const { player, adminRequest } = await createPlayerWithAdmin();
    await createDevice(player);

    await server.request('deactivateMember', adminRequest);

    const devices = server.db
      .selectFrom('devices')
      .select('id')
      .where('clubId', '=', player.clubId);
    expect(await devices.execute()).toEqual([]);
  });

  it('reopens only the upcoming tasks', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    const pastMatch = await createMatch(team, pastStart);
    for (const match of [pastMatch, await createMatch(team)]) {
      await createTask(match, { assigneeId: player.id });
    }

    await server.request('deactivateMember', adminRequest);

    const tasks = server.db.selectFrom('tasks').where('assigneeId', '=', player.id);
    expect(await tasks.select('activityId').execute()).toEqual([{ activityId: pastMatch.id }]);
  });

  it('deletes only the upcoming assignments', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    const pastMatch = await createMatch(team, pastStart);
    for (const match of [pastMatch, await createMatch(team)]) {
      await assignMember(match, player, 'referee');
    }

    await server.request('deactivateMember', adminRequest);

    const assignments = server.db
      .selectFrom('activityAssignments')
      .where('memberId', '=', player.id);
    expect(await assignments.select('activityId').execute()).toEqual([
      { activityId: pastMatch.id },
    ]);
  });

  it('does not restore isAdmin on reactivation', async () => {
    const as = await createAdmin(await createClub(server));
    const formerAdmin = await createAdmin(as.club);
    await server.request('deactivateMember', { as, params: { id: formerAdmin.id } });

    const { body } = await server.request('reactivateMember', {
      as,
      params: { id: formerAdmin.id },
    });

    expect(body).toMatchObject({ status: 'active', isAdmin: false });
  });

  it('does not restore a session on reactivation', async () => {
    const as = await createAdmin(await createClub(server));
    const formerAdmin = await createAdmin(as.club);
    await server.request('deactivateMember', { as, params: { id: formerAdmin.id } });

    await server.request('reactivateMember', {
      as,
      params: { id: formerAdmin.id },
    });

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

  it('rejects the deletion of a member with pot entries', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, player);

    const response = await server.request('deleteMember', adminRequest);

    expect(response).toMatchObject({ status: 409, body: { code: 'memberHasHistory' } });
  });

  it('keeps a member with pot entries active', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, player);

    await server.request('deleteMember', adminRequest);

    expect((await reloadMember(player))?.status).toBe('active');
  });

  it('rejects the deletion of a member who logged a pot entry for someone else', async () => {
    const { team, player, adminRequest } = await createPlayerWithAdmin();
    await createPotEntry(team, await createTeamMember(team, 'player'), { loggedById: player.id });

    expect((await server.request('deleteMember', adminRequest)).body.code).toBe('memberHasHistory');
  });

  it('rejects the deletion of a member with hour entries', async () => {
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
    ] as const)('responds to %s with %i', async (actorType, expectedStatus) => {
      const { team, adminRequest } = await createPlayerWithAdmin();
      const as = await createActor(team, actorType);

      const response = await server.request(routeName, { ...adminRequest, as });

      expect(response.status).toBe(expectedStatus);
    });
  },
);
