import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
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
    'responds to candidates, create, update and delete by %s with %j',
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
  it('returns the task with its assignee', async () => {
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
  });

  it("shows an assigned task as a duty on the assignee's Home", async () => {
    const { as, params, parent } = await setUpMatch();

    await server.request('createTask', {
      as,
      params,
      body: { title: 'Driver', assigneeId: parent.id },
    });

    expect((await server.request('getHome', { as: parent })).body.items).toMatchObject([
      { duties: [{ type: 'task', memberId: parent.id, title: 'Driver' }] },
    ]);
  });

  it('returns the same task for concurrent retries', async () => {
    const { as, params, parent } = await setUpMatch();
    const body = { id: randomUUID(), title: 'Driver', assigneeId: parent.id };

    const responses = await Promise.all(
      [1, 2].map(() => server.request('createTask', { as, params, body })),
    );

    expect(responses).toMatchObject([{ body }, { body }]);
  });

  it('sends one notification for concurrent retries', async () => {
    const { as, params, parent } = await setUpMatch();
    const body = { id: randomUUID(), title: 'Driver', assigneeId: parent.id };

    await Promise.all([1, 2].map(() => server.request('createTask', { as, params, body })));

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
  ] as const)('rejects %s as assignee with %i', async (actorType, expectedStatus) => {
    const { team, as, params } = await setUpMatch();
    const assigneeId = (await createActor(team, actorType)).id;

    const response = await server.request('createTask', {
      as,
      params,
      body: { title: 'Driver', assigneeId },
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['clubMember', 'otherClubAdmin'] as const)(
    'saves no task with %s as assignee',
    async actorType => {
      const { team, as, params } = await setUpMatch();
      const assigneeId = (await createActor(team, actorType)).id;

      await server.request('createTask', {
        as,
        params,
        body: { title: 'Driver', assigneeId },
      });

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

  it('resets a renamed task to state assigned', async () => {
    const { parent, request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', {
      ...request,
      body: { title: 'Snacks', assigneeId: parent.id },
    });

    expect(body).toMatchObject({ title: 'Snacks', state: 'assigned' });
  });

  it('notifies the assignee of the new and the old title', async () => {
    const { parent, request } = await setUpAcceptedTask();

    await server.request('updateTask', {
      ...request,
      body: { title: 'Snacks', assigneeId: parent.id },
    });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'Task for Marieke: Snacks',
        body: expect.stringContaining('No longer needed – Task for Marieke: Driver'),
      },
    ]);
  });

  it('keeps a task accepted when its own title and assignee are sent', async () => {
    const { parent, request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', {
      ...request,
      body: { title: 'Driver', assigneeId: parent.id },
    });

    expect(body.state).toBe('accepted');
  });

  it('resets a reassigned task to state assigned', async () => {
    const { player, request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', {
      ...request,
      body: { assigneeId: player.id },
    });

    expect(body).toMatchObject({ assigneeId: player.id, state: 'assigned' });
  });

  it("notifies the new assignee's parent", async () => {
    const { player, request } = await setUpAcceptedTask();

    await server.request('updateTask', {
      ...request,
      body: { assigneeId: player.id },
    });

    expect(await server.deliverNotifications()).toMatchObject([{ title: 'Task for Isa: Driver' }]);
  });

  it('reopens a task whose assignee is removed', async () => {
    const { request } = await setUpAcceptedTask();

    const { body } = await server.request('updateTask', { ...request, body: { assigneeId: null } });

    expect(body).toMatchObject({ assigneeId: null, assigneeName: null, state: 'open' });
  });
});
