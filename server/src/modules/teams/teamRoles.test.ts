import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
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

async function createTeamWithAdmin() {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club);
  return { team, club: team.club, admin, adminRequest: { as: admin, params: { id: team.id } } };
}

describe('team roles', () => {
  it('returns the role for a repeated request', async () => {
    const { team, club, adminRequest } = await createTeamWithAdmin();
    const member = await createMember(club);
    const body = { memberId: member.id, role: 'coach' } as const;
    await server.request('addTeamRole', { ...adminRequest, body });

    const response = await server.request('addTeamRole', { ...adminRequest, body });

    expect(response.body).toEqual({ ...body, teamId: team.id });
  });

  it('adds a role once when the request is repeated', async () => {
    const { club, adminRequest } = await createTeamWithAdmin();
    const member = await createMember(club);
    const body = { memberId: member.id, role: 'coach' } as const;
    await server.request('addTeamRole', { ...adminRequest, body });

    await server.request('addTeamRole', { ...adminRequest, body });

    expect((await server.request('getMe', { as: member })).body.familyRoles).toMatchObject([body]);
  });

  it("returns 404 for another club's member", async () => {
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
  ] as const)('rejects a new role with %s', async (expectedCode, isArchived, status) => {
    const { id, club } = await createTeam(await createClub(server), { isArchived });
    const member = await createMember(club, { status });

    const response = await server.request('addTeamRole', {
      as: await createAdmin(club),
      params: { id },
      body: { memberId: member.id, role: 'player' },
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it.each(['manager', 'player'] as const)(
    "keeps a member's other role when the %s role ends",
    async role => {
      const { team, admin } = await createTeamWithAdmin();
      const member = await createTeamMember(team, 'player');
      await addTeamRole(team, member, 'manager');

      await server.request('removeTeamRole', {
        as: admin,
        params: { id: team.id, memberId: member.id, role },
      });

      expect((await server.request('getMe', { as: member })).body.familyRoles).toHaveLength(1);
    },
  );

  it.each([
    ['manager', 'assigned'],
    ['player', 'open'],
  ] as const)(
    "after a child's %s role ends, has the parent's task in state %s",
    async (role, state) => {
      const { team, admin } = await createTeamWithAdmin();
      const child = await createTeamMember(team, 'player');
      await addTeamRole(team, child, 'manager');
      await createTask(await createMatch(team), { assigneeId: (await createParent(child)).id });

      await server.request('removeTeamRole', {
        as: admin,
        params: { id: team.id, memberId: child.id, role },
      });

      const tasks = server.db.selectFrom('tasks').select('state').where('teamId', '=', team.id);
      expect(await tasks.execute()).toEqual([{ state }]);
    },
  );
});
