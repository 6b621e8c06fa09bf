import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createTraining } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const times = { startsAt: '2027-03-16T18:00:00.000Z', endsAt: '2027-03-16T19:30:00.000Z' };

describe('training permissions', () => {
  it.each([
    ['trainer', [200, 200, 204]],
    ['coach', [200, 200, 204]],
    ['admin', [200, 200, 204]],
    ['manager', [403, 403, 403]],
    ['player', [403, 403, 403]],
    ['otherTeamCoach', [403, 403, 403]],
    ['otherClubAdmin', [404, 404, 404]],
  ] as const)(
    'responds to create, update and delete by %s with %j',
    async (actorType, expectedStatuses) => {
      const team = await createClubTeam(server);
      const as = await createActor(team, actorType);
      const params = { id: (await createTraining(team)).id };

      const responses = [
        await server.request('createTraining', { as, body: { teamId: team.id, ...times } }),
        await server.request('updateTraining', { as, params, body: times }),
        await server.request('deleteTraining', { as, params }),
      ];

      expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
    },
  );

  it.each(['trainers', 'trainerIds', 'participants', 'cancelReason'])(
    'withholds %s from a guest',
    async fieldName => {
      const team = await createClubTeam(server);
      const training = await createTraining(team, { status: 'cancelled', cancelReason: 'Ill' });
      await assignMember(training, await createTeamMember(team, 'trainer'), 'trainer');

      const { body } = await server.request('getTraining', {
        asGuestOf: team.club,
        params: { id: training.id },
      });

      expect(body.status).toBe('cancelled');
      expect(body).not.toHaveProperty(fieldName);
    },
  );
});

describe('POST /trainings', () => {
  it('returns each trainer once, with their role', async () => {
    const team = await createClubTeam(server);
    const coach = await createTeamMember(team, 'coach', { name: 'Sofía' });
    const externalTrainer = await createMember(team.club, { name: 'Pieter' });
    const trainerIds = [coach.id, externalTrainer.id, coach.id];

    const { body } = await server.request('createTraining', {
      as: coach,
      body: { teamId: team.id, trainerIds, ...times },
    });

    expect(body).toMatchObject({
      ...times,
      teamId: team.id,
      trainers: [
        { name: 'Pieter', role: 'trainer' },
        { name: 'Sofía', role: 'coach' },
      ],
    });
  });

  it('notifies the team of an upcoming training once, also when the request is retried', async () => {
    const team = await createClubTeam(server);
    const as = await createActor(team, 'trainer');
    const device = await createDevice(await createActor(team, 'player'));
    const body = { id: randomUUID(), teamId: team.id, ...times };

    await server.request('createTraining', { as, body });
    await server.request('createTraining', { as, body });

    expect(await deliverTitles(server, [device])).toEqual([['New: Training MO14-1']]);
  });

  it('accepts a training that has ended', async () => {
    const team = await createClubTeam(server);
    const as = await createActor(team, 'trainer');
    await createDevice(await createActor(team, 'player'));
    server.clock.setTime(times.endsAt);

    const response = await server.request('createTraining', {
      as,
      body: { teamId: team.id, ...times },
    });

    expect(response.status).toBe(200);
  });

  it('notifies nobody of a training that has ended', async () => {
    const team = await createClubTeam(server);
    const as = await createActor(team, 'trainer');
    const device = await createDevice(await createActor(team, 'player'));
    server.clock.setTime(times.endsAt);

    await server.request('createTraining', {
      as,
      body: { teamId: team.id, ...times },
    });

    expect(await deliverTitles(server, [device])).toEqual([[]]);
  });

  it('returns 404 for a deactivated trainer', async () => {
    const team = await createClubTeam(server);
    const as = await createActor(team, 'admin');
    const trainerIds = [(await createMember(team.club, { status: 'deactivated' })).id];

    const response = await server.request('createTraining', {
      as,
      body: { teamId: team.id, trainerIds, ...times },
    });

    expect(response.status).toBe(404);
  });
});

describe('PATCH /trainings/:id', () => {
  it('notifies both teams when a training moves to another team', async () => {
    const team = await createClubTeam(server);
    const newTeam = await createTeam(team.club, { name: 'MO14-2' });
    const { id } = await createTraining(team);
    const devices = [
      await createDevice(await createActor(team, 'player')),
      await createDevice(await createActor(newTeam, 'player')),
    ];

    await server.request('updateTraining', {
      as: await createActor(team, 'admin'),
      params: { id },
      body: { teamId: newTeam.id },
    });

    expect(await deliverTitles(server, devices)).toEqual([
      ['Removed: Training MO14-1'],
      ['New: Training MO14-2'],
    ]);
  });
});

describe('GET /trainings', () => {
  it.each(['+01:00', '-04:00'])(
    'lists only the trainings that start on the local day at %s',
    async offset => {
      const team = await createClubTeam(server);
      const query = { from: `2027-03-16T00:00:00${offset}`, to: `2027-03-17T00:00:00${offset}` };
      await createTraining(team, { startsAt: `2027-03-15T23:30:00${offset}` });
      const tuesdayTraining = await createTraining(team, { startsAt: query.from });
      await createTraining(team, { startsAt: query.to });
      await createTraining(await createClubTeam(server), { startsAt: query.from });

      const { body } = await server.request('listTrainings', { asGuestOf: team.club, query });

      expect(body.items).toMatchObject([{ id: tuesdayTraining.id, teamId: team.id }]);
    },
  );

  it.each([
    ['2028-02-05T00:00:00Z', undefined],
    ['2028-02-06T00:00:00Z', { to: 'rangeTooLong:400' }],
    ['2026-12-31T00:00:00Z', { to: 'endBeforeStart' }],
  ])('validates a range from 1 January 2027 to %s as %o', async (to, expectedErrors) => {
    const { club } = await createClubTeam(server);

    const { body } = await server.request('listTrainings', {
      asGuestOf: club,
      query: { from: '2027-01-01T00:00:00Z', to },
    });

    expect(body.fieldErrors).toEqual(expectedErrors);
  });
});
