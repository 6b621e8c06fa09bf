import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createMatch, createTraining, type TestActivity } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTraining() {
  const team = await createClubTeam(server);
  const coach = await createTeamMember(team, 'coach');
  const player = await createTeamMember(team, 'player');
  return { team, coach, player, training: await createTraining(team) };
}

function sendReminder({ type, id }: TestActivity, as: TestMember) {
  return server.request('sendReminder', { as, body: { itemType: type, itemId: id } });
}

describe('POST /reminders', () => {
  it.each([
    ['trainer', 200],
    ['manager', 200],
    ['captain', 403],
    ['admin', 403],
    ['otherTeamCoach', 403],
    ['otherClubAdmin', 404],
  ] as const)('responds to %s with %i', async (actorType, expectedStatus) => {
    const { team, training } = await setUpTraining();

    const response = await sendReminder(training, await createActor(team, actorType));

    expect(response.status).toBe(expectedStatus);
  });

  it('excludes answered players, parents and the caller from remindedCount', async () => {
    const { team, training, coach, player } = await setUpTraining();
    const presentPlayer = await createTeamMember(team, 'player');
    await sendAnswer(server, training, presentPlayer);
    await createParent(player);

    const { body } = await sendReminder(training, coach);

    expect(body).toEqual({ remindedCount: 1 });
  });

  it('includes the reminded staff in remindedCount', async () => {
    const { team, training, coach } = await setUpTraining();
    await createTeamMember(team, 'trainer');

    const { body } = await sendReminder(training, coach);

    expect(body).toEqual({ remindedCount: 2 });
  });

  it('does not remind a manager of a training', async () => {
    const { team, training, coach } = await setUpTraining();
    const device = await createDevice(await createTeamMember(team, 'manager'));

    await sendReminder(training, coach);

    expect(await deliverTitles(server, [device])).toEqual([[]]);
  });

  it('notifies only the families of players without an answer', async () => {
    const { team, training, coach, player } = await setUpTraining();
    const presentPlayer = await createTeamMember(team, 'player');
    await sendAnswer(server, training, presentPlayer);
    const members = [
      player,
      await createParent(player),
      presentPlayer,
      await createParent(presentPlayer),
    ];
    const devices = await Promise.all(members.map(member => createDevice(member)));

    await sendReminder(training, coach);

    const expectedTitle = 'Please answer: Training MO14-1';
    expect(await deliverTitles(server, devices)).toEqual([
      [expectedTitle],
      [expectedTitle],
      [],
      [],
    ]);
  });

  it('accepts one of several concurrent requests', async () => {
    const { training, coach } = await setUpTraining();

    const responses = await Promise.all([1, 2, 3].map(() => sendReminder(training, coach)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
  });

  it.each([
    [59, 429],
    [60, 200],
  ])(
    'responds to a second reminder after %i minutes with %i',
    async (minuteCount, expectedStatus) => {
      const { training, coach } = await setUpTraining();
      await sendReminder(training, coach);
      server.clock.advanceMinutes(minuteCount);

      expect((await sendReminder(training, coach)).status).toBe(expectedStatus);
    },
  );

  it('limits each side of a match separately', async () => {
    const { team, coach } = await setUpTraining();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(team, { opponentTeamId: opponentTeam.id });
    await sendReminder(match, coach);

    const response = await sendReminder(match, await createTeamMember(opponentTeam, 'coach'));

    expect(response.status).toBe(200);
  });

  it.each([
    ['activityCancelled', { status: 'cancelled' }],
    ['activityEnded', { startsAt: '2027-03-01T18:00:00Z' }],
  ] as const)('rejects with %s', async (expectedCode, overrides) => {
    const { team, coach } = await setUpTraining();

    const { body } = await sendReminder(await createTraining(team, overrides), coach);

    expect(body.code).toBe(expectedCode);
  });
});

describe('remindedAt', () => {
  it.each([
    ['coach', true],
    ['player', false],
  ] as const)('after a reminder is readable by the %s: %s', async (role, isReadable) => {
    const { training, ...members } = await setUpTraining();
    await sendReminder(training, members.coach);

    const { body } = await server.request('getTraining', {
      as: members[role],
      params: { id: training.id },
    });

    expect('remindedAt' in body).toBe(isReadable);
  });
});

describe("a participant's remindedAt", () => {
  async function getRemindedAt({ type, id }: TestActivity, member: TestMember, as: TestMember) {
    const query = { itemType: type, itemId: id };
    const { body } = await server.request('getAttendance', { as, query });
    return body.items.find(row => row.memberId === member.id)?.remindedAt;
  }

  it.each([
    ['coach', '2027-03-11T13:00:00.000Z'],
    ['player', undefined],
  ] as const)('is for the %s, after a second reminder, %s', async (role, expectedInstant) => {
    const { training, ...members } = await setUpTraining();
    await sendReminder(training, members.coach);
    server.clock.advanceMinutes(60);

    await sendReminder(training, members.coach);

    expect(await getRemindedAt(training, members.player, members[role])).toBe(expectedInstant);
  });

  it('is omitted once they have answered', async () => {
    const { training, coach, player } = await setUpTraining();
    await sendReminder(training, coach);

    await sendAnswer(server, training, player);

    expect(await getRemindedAt(training, player, coach)).toBeUndefined();
  });
});
