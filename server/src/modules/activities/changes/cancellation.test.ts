import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import {
  assignMember,
  createEvent,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  addTeamRole,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTraining() {
  const team = await createClubTeam(server);
  const training = await createTraining(team, { startsAt: '2027-03-12T18:00:00Z' });
  const trainer = await createTeamMember(team, 'trainer');
  const player = await createTeamMember(team, 'player');
  const device = await createDevice(player);
  return {
    team,
    training,
    trainer,
    player,
    device,
    request: { as: trainer, params: { id: training.id } },
  };
}

describe.each(['cancel', 'restore'] as const)('permission to %s', action => {
  it.each([
    ['trainer', { match: 200, training: 200, event: 403 }],
    ['coach', { match: 200, training: 200, event: 403 }],
    ['manager', { match: 200, training: 403, event: 200 }],
    ['admin', { match: 200, training: 200, event: 403 }],
    ['captain', { match: 403, training: 403, event: 403 }],
    ['playerParent', { match: 403, training: 403, event: 403 }],
    ['otherTeamCoach', { match: 403, training: 403, event: 403 }],
    ['otherClubAdmin', { match: 404, training: 404, event: 404 }],
  ] as const)('responds to %s with %o', async (actorType, expectedStatuses) => {
    const team = await createClubTeam(server);
    const as = await createActor(team, actorType);
    const [match, training, event] = await Promise.all([
      createMatch(team),
      createTraining(team),
      createEvent(team),
    ]);

    const statuses = {
      match: (await server.request(`${action}Match`, { as, params: { id: match.id } })).status,
      training: (await server.request(`${action}Training`, { as, params: { id: training.id } }))
        .status,
      event: (await server.request(`${action}Event`, { as, params: { id: event.id } })).status,
    };

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('cancelling', () => {
  it('returns the cancelled detail with its reason', async () => {
    const { request } = await setUpTraining();

    const { body } = await server.request('cancelTraining', {
      ...request,
      body: { reason: 'Frost' },
    });

    expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'Frost', canRemind: false });
  });

  it('omits attendanceCounts from the cancelled detail', async () => {
    const { request } = await setUpTraining();

    const { body } = await server.request('cancelTraining', {
      ...request,
      body: { reason: 'Frost' },
    });

    expect(body).not.toHaveProperty('attendanceCounts');
  });

  it("allows the training's own trainer from outside the team", async () => {
    const { team, training, request } = await setUpTraining();
    const externalTrainer = await createMember(team.club);
    await assignMember(training, externalTrainer, 'trainer');

    const { body } = await server.request('cancelTraining', { ...request, as: externalTrainer });

    expect(body.status).toBe('cancelled');
  });

  it('notifies every member except the caller', async () => {
    const { team, trainer, request } = await setUpTraining();
    await createDevice(await createTeamMember(team, 'player', { language: 'nl' }));
    await createDevice(trainer);

    await server.request('cancelTraining', { ...request, body: { reason: 'Frost' } });

    const messages = await server.deliverNotifications();
    expect(messages).toHaveLength(2);
  });

  it("notifies in each recipient's language, in club time", async () => {
    const { team, training, device, request } = await setUpTraining();
    const dutchDevice = await createDevice(
      await createTeamMember(team, 'player', { language: 'nl' }),
    );

    await server.request('cancelTraining', { ...request, body: { reason: 'Frost' } });

    const messages = await server.deliverNotifications();
    expect(messages.find(({ token }) => token === device)).toMatchObject({
      title: 'Cancelled: Training MO14-1',
      body: 'Friday 12 March, 19:00\nFrost',
      data: { type: 'training', id: training.id },
    });
    expect(messages.find(({ token }) => token === dutchDevice)).toMatchObject({
      title: 'Afgelast: Training MO14-1',
      body: 'Vrijdag 12 maart, 19:00\nFrost',
    });
  });

  it('returns 200 for each of several concurrent requests', async () => {
    const { request } = await setUpTraining();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => server.request('cancelTraining', request)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  it('notifies a member with three roles once under concurrent requests', async () => {
    const { team, player, request } = await setUpTraining();
    await addTeamRole(team, player, 'captain');
    await addTeamRole(team, player, 'manager');

    await Promise.all([1, 2, 3, 4].map(() => server.request('cancelTraining', request)));

    expect(await server.deliverNotifications()).toHaveLength(1);
  });

  it('notifies the whole audience of an internal match', async () => {
    const { team, trainer, player, device } = await setUpTraining();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(team, { opponentTeamId: opponentTeam.id });
    const [referee, substitute, assignee] = await Promise.all([
      createMember(team.club),
      createMember(team.club),
      createMember(team.club),
    ]);
    await assignMember(match, referee, 'referee');
    await assignMember(match, substitute, 'substitute');
    await createTask(match, { assigneeId: assignee.id });
    const parents = [await createParent(player), await createParent(substitute)];
    const recipients = [
      referee,
      substitute,
      assignee,
      ...parents,
      await createTeamMember(opponentTeam, 'player'),
    ];
    const expectedDevices = [
      device,
      ...(await Promise.all(recipients.map(member => createDevice(member)))),
    ];
    await createDevice(await createMember(team.club));

    await server.request('cancelMatch', { as: trainer, params: { id: match.id } });

    const messages = await server.deliverNotifications();
    expect(messages.map(({ token }) => token).sort()).toEqual(expectedDevices.sort());
  });

  it('returns 409 for a played match', async () => {
    const { team, trainer } = await setUpTraining();
    const { id } = await createMatch(team, { status: 'played', scoreHome: 1, scoreAway: 0 });

    const response = await server.request('cancelMatch', { as: trainer, params: { id } });

    expect(response).toMatchObject({ status: 409, body: { code: 'matchAlreadyPlayed' } });
  });

  it('returns 404 when teamId is not a side of the match', async () => {
    const { team, trainer } = await setUpTraining();
    const request = { as: trainer, params: { id: (await createMatch(team)).id } };
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });

    const response = await server.request('cancelMatch', {
      ...request,
      body: { teamId: otherTeam.id },
    });

    expect(response.status).toBe(404);
  });

  it('changes nothing when teamId is not a side of the match', async () => {
    const { team, trainer } = await setUpTraining();
    const request = { as: trainer, params: { id: (await createMatch(team)).id } };
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });

    await server.request('cancelMatch', {
      ...request,
      body: { teamId: otherTeam.id },
    });

    expect((await server.request('getMatch', request)).body.status).toBe('scheduled');
  });

  it('returns 404 for the id of another activity type', async () => {
    const { request } = await setUpTraining();

    expect((await server.request('cancelMatch', request)).status).toBe(404);
  });
});

describe('restoring', () => {
  it('returns the scheduled detail with its answers', async () => {
    const { training, player, request } = await setUpTraining();
    await sendAnswer(server, training, player);
    await server.request('cancelTraining', { ...request, body: { reason: 'Frost' } });

    const { body } = await server.request('restoreTraining', request);

    expect(body).toMatchObject({ status: 'scheduled', attendanceCounts: { present: 1 } });
  });

  it('clears cancelReason', async () => {
    const { training, player, request } = await setUpTraining();
    await sendAnswer(server, training, player);
    await server.request('cancelTraining', { ...request, body: { reason: 'Frost' } });

    const { body } = await server.request('restoreTraining', request);

    expect(body).not.toHaveProperty('cancelReason');
  });

  it('notifies once under concurrent requests', async () => {
    const { team, trainer, device } = await setUpTraining();
    const { id } = await createTraining(team, { status: 'cancelled' });

    await Promise.all(
      [1, 2, 3].map(() => server.request('restoreTraining', { as: trainer, params: { id } })),
    );

    expect(await deliverTitles(server, [device])).toEqual([['Back on: Training MO14-1']]);
  });
});
