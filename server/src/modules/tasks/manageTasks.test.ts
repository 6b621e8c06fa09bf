import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { addTeamRole, createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team);
  const as = await createTeamMember(team, 'manager', { name: 'Anouk Bakker' });
  const player = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  const parent = await createParent(player, { name: 'Marieke Smit' });
  await createDevice(parent);
  return { team, match, as, player, parent, params: { id: match.id } };
}

describe('task management permissions', () => {
  it.each([
    ['manager', [200, 200, 200, 204]],
    ['coach', [403, 403, 403, 403]],
    ['captain', [403, 403, 403, 403]],
    ['admin', [403, 403, 403, 403]],
    ['otherClubAdmin', [404, 404, 404, 404]],
  ] as const)(
    'answers candidates, create, update and delete by %s with %j',
    async (actorType, expectedStatuses) => {
      const { team, match, params } = await setUpMatch();
      const as = await createActor(team, actorType);
      const { id } = await createTask(match);

      const responses = [
        await server.request('listTaskCandidates', { as, params }),
        await server.request('createTask', { as, params, body: { title: 'Snacks' } }),
        await server.request('updateTask', { as, params: { id }, body: { title: 'Laundry' } }),
        await server.request('deleteTask', { as, params: { id } }),
      ];

      expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
    },
  );
});

describe('POST /matches/:id/tasks', () => {
  it("shows an assigned task as a duty on the assignee's Home", async () => {
    const { as, params, parent } = await setUpMatch();

    const { body } = await server.request('createTask', {
      as,
      params,
      body: { title: 'Driver', assigneeId: parent.id },
    });

    expect(body).toMatchObject({
      matchId: params.id,
      state: 'assigned',
      assigneeName: 'Marieke Smit',
    });
    expect((await server.request('getHome', { as: parent })).body.items).toMatchObject([
      { duties: [{ type: 'task', memberId: parent.id, title: 'Driver' }] },
    ]);
  });

  it('creates one task and one notification for concurrent retries', async () => {
    const { as, params, parent } = await setUpMatch();
    const body = { id: randomUUID(), title: 'Driver', assigneeId: parent.id };

    const responses = await Promise.all(
      [1, 2].map(() => server.request('createTask', { as, params, body })),
    );

    expect(responses).toMatchObject([{ body }, { body }]);
    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Task for Marieke: Driver' },
    ]);
  });

  it("returns 409 for the id of another club's task", async () => {
    const { as, params } = await setUpMatch();
    const { id } = await createTask(await createMatch(await createClubTeam(server)));

    expect(
      (await server.request('createTask', { as, params, body: { id, title: 'Driver' } })).status,
    ).toBe(409);
  });

  it.each([
    ['clubMember', 422],
    ['otherClubAdmin', 404],
  ] as const)(
    'refuses %s as assignee with %i, and saves nothing',
    async (actorType, expectedStatus) => {
      const { team, as, params } = await setUpMatch();
      const assigneeId = (await createActor(team, actorType)).id;

      const response = await server.request('createTask', {
        as,
        params,
        body: { title: 'Driver', assigneeId },
      });

      expect(response.status).toBe(expectedStatus);
      expect((await server.request('getMatch', { as, params })).body.tasks).toEqual([]);
    },
  );
});

describe('PATCH /tasks/:id', () => {
  async function setUpAcceptedTask() {
    const { as, match, parent, player } = await setUpMatch();
    const { id } = await createTask(match, { assigneeId: parent.id, state: 'accepted' });
    return { parent, player, request: { as, params: { id } } };
  }

  it('keeps a renamed task accepted, without a notification', async () => {
    const { parent, request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', {
      ...request,
      body: { title: 'Snacks', assigneeId: parent.id },
    });

    expect(body).toMatchObject({ title: 'Snacks', state: 'accepted' });
    expect(await server.deliverNotifications()).toEqual([]);
  });

  it("resets a reassigned task, and notifies the new assignee's parent", async () => {
    const { player, request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', {
      ...request,
      body: { assigneeId: player.id },
    });

    expect(body).toMatchObject({ assigneeId: player.id, state: 'assigned' });
    expect(await server.deliverNotifications()).toMatchObject([{ title: 'Task for Isa: Driver' }]);
  });

  it('reopens a task whose assignee is removed', async () => {
    const { request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', { ...request, body: { assigneeId: null } });

    expect(body).toMatchObject({ assigneeId: null, assigneeName: null, state: 'open' });
  });
});

describe('GET /matches/:id/task-candidates', () => {
  it('lists each person once, fewest tasks first, and parents first among equals', async () => {
    const { team, match, as, params, player } = await setUpMatch();
    await addTeamRole(team, player, 'captain');
    await createTask(match, { assigneeId: as.id });

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items).toMatchObject([
      { name: 'Marieke Smit', childNames: ['Isa Smit'], taskCount: 0 },
      { name: 'Isa Smit', childNames: [], taskCount: 0 },
      { name: 'Anouk Bakker', taskCount: 1 },
    ]);
  });

  it.each([
    [{ startsAt: '2026-07-31T23:30:00+02:00' }, 0],
    [{ startsAt: '2026-08-01T00:30:00+02:00' }, 1],
    [{ startsAt: '2027-08-01T00:30:00+02:00' }, 0],
    [{ status: 'cancelled' }, 0],
  ] as const)('counts a task in a match with %o as %i', async (overrides, expectedCount) => {
    const { team, as, params, parent } = await setUpMatch();
    await createTask(await createMatch(team, overrides), { assigneeId: parent.id });

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items.find(({ id }) => id === parent.id)?.taskCount).toBe(expectedCount);
  });

  it("reports a parent's own match as a clash, and none for this match's players", async () => {
    const { team, as, params, parent } = await setUpMatch();
    const parentTeam = await createTeam(team.club, { name: 'Dames 2' });
    await addTeamRole(parentTeam, parent, 'player');
    await createMatch(parentTeam);

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items.filter(({ clash }) => clash)).toMatchObject([
      { id: parent.id, clash: { type: 'plays' } },
    ]);
  });
});
