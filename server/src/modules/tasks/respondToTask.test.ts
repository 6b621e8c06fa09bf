import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember, removeTeamRoles } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { ActivityStatus, TaskState } from '@stickside/contract';

const server = setUpTestServer();

async function setUpTask(state: TaskState = 'assigned', status: ActivityStatus = 'scheduled') {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { status });
  const assignee = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  const { id } = await createTask(match, { assigneeId: assignee.id, state });
  return { team, match, assignee, params: { id } };
}

describe.each([
  ['acceptTask', 'accepted'],
  ['declineTask', 'open'],
  ['completeTask', 'done'],
] as const)('%s', (routeName, expectedState) => {
  it(`sets the assignee's task to state ${expectedState}`, async () => {
    const { assignee, params } = await setUpTask();

    const response = await server.request(routeName, { as: assignee, params });

    expect(response.body.state).toBe(expectedState);
  });

  it('returns the task as the match detail lists it', async () => {
    const { match, assignee, params } = await setUpTask();

    const response = await server.request(routeName, { as: assignee, params });

    const { body } = await server.request('getMatch', { as: assignee, params: { id: match.id } });
    expect(body.tasks).toEqual([response.body]);
  });

  it("allows the assignee's parent", async () => {
    const { assignee, params } = await setUpTask();

    const { body } = await server.request(routeName, { as: await createParent(assignee), params });

    expect(body.state).toBe(expectedState);
  });

  it.each([
    ['manager', 403],
    ['playerParent', 403],
    ['admin', 403],
    ['otherClubAdmin', 404],
  ] as const)('responds to %s with %i', async (actorType, expectedStatus) => {
    const { team, params } = await setUpTask();

    const response = await server.request(routeName, {
      as: await createActor(team, actorType),
      params,
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('responding to a task', () => {
  it("notifies the managers when a cancelled match's task is declined", async () => {
    const { team, assignee, params } = await setUpTask('assigned', 'cancelled');
    const token = await createDevice(await createActor(team, 'manager'));

    await server.request('declineTask', { as: assignee, params });

    expect(await server.deliverNotifications()).toMatchObject([
      { token, title: 'Isa Smit declined: Driver' },
    ]);
  });

  it.each([
    ['manager', 'No car'],
    ['playerParent', undefined],
  ] as const)('shows a %s who declined, with reason %s', async (actorType, reason) => {
    const { team, match, assignee, params } = await setUpTask();
    const as = await createActor(team, actorType);

    await server.request('declineTask', { as: assignee, params, body: { reason: 'No car' } });

    const { body } = await server.request('getMatch', { as, params: { id: match.id } });
    expect(body.tasks?.[0]?.declines).toEqual([
      { memberId: assignee.id, name: 'Isa Smit', reason },
    ]);
  });

  it('notifies only the managers of a declined task, once', async () => {
    const { team, assignee, params } = await setUpTask();
    const token = await createDevice(await createActor(team, 'manager'));
    await createDevice(await createActor(team, 'coach'));

    await Promise.all([1, 2].map(() => server.request('declineTask', { as: assignee, params })));

    expect(await server.deliverNotifications()).toMatchObject([
      { token, title: 'Isa Smit declined: Driver' },
    ]);
  });

  it.each([
    ['acceptTask', 'accepted', 'scheduled', 200],
    ['completeTask', 'done', 'scheduled', 200],
    ['acceptTask', 'done', 'scheduled', 409],
    ['declineTask', 'done', 'scheduled', 409],
    ['acceptTask', 'assigned', 'cancelled', 409],
  ] as const)(
    'responds to %s, in state %s of a %s match, with %i',
    async (routeName, state, status, expectedStatus) => {
      const { assignee, params } = await setUpTask(state, status);

      expect((await server.request(routeName, { as: assignee, params })).status).toBe(
        expectedStatus,
      );
    },
  );

  it.each([
    [{ startsAt: '2027-03-17T10:00:00Z' }, {}, 'dutyChanged'],
    [{}, { title: 'Laundry' }, 'dutyChanged'],
    [{ startsAt: '2027-03-12T15:00:00Z' }, {}, undefined],
  ])(
    'responds to acceptTask, after the match changes %j and the task changes %j, with error code %s',
    async (matchChanges, taskChanges, expectedCode) => {
      const { team, match, assignee, params } = await setUpTask();
      const as = await createTeamMember(team, 'manager', { isAdmin: true });
      await server.request('updateMatch', { as, params: { id: match.id }, body: matchChanges });
      await server.request('updateTask', { as, params, body: taskChanges });

      const response = await server.request('acceptTask', {
        as: assignee,
        params,
        body: { expectedStartsAt: match.startsAt.toISOString(), expectedTitle: 'Driver' },
      });

      expect(response.body.code).toBe(expectedCode);
    },
  );

  it.each([
    ['assigned', { canAccept: true, canDecline: true, canComplete: false }],
    ['accepted', { canAccept: false, canDecline: true, canComplete: true }],
    ['done', { canAccept: false, canDecline: false, canComplete: false }],
  ] as const)('offers the assignee in state %s %o', async (state, expectedFlags) => {
    const { match, assignee } = await setUpTask(state);

    const { body } = await server.request('getMatch', { as: assignee, params: { id: match.id } });

    expect(body.tasks).toMatchObject([{ ...expectedFlags, canEdit: false }]);
  });

  it('shows an assignee outside the team only their own task', async () => {
    const { team, match, assignee, params } = await setUpTask();
    await createTask(match, { title: 'Snacks' });
    await removeTeamRoles(team, assignee);

    const { body } = await server.request('getMatch', { as: assignee, params: { id: match.id } });

    expect(body.tasks).toMatchObject([params]);
  });
});
