import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const laterTimes = { startsAt: '2027-03-23T20:00:00+01:00', endsAt: '2027-03-23T21:00:00+01:00' };

/** The body describes Tuesdays at 19:00 in Amsterdam, where daylight saving starts on 28 March. */
async function setUpTeam() {
  const team = await createClubTeam(server);
  const body = {
    id: randomUUID(),
    teamId: team.id,
    startsAt: '2027-03-16T19:00:00+01:00',
    endsAt: '2027-03-16T20:30:00+01:00',
    repeatUntil: '2027-03-30',
  };
  return {
    team,
    body,
    as: await createTeamMember(team, 'trainer'),
    player: await createTeamMember(team, 'player'),
  };
}

/** Creates three trainings. `params` selects the second. */
async function setUpSeries() {
  const { as, body, team, player } = await setUpTeam();
  const response = await server.request('createTrainingSeries', { as, body });
  await server.deliverNotifications();
  await createDevice(player);
  return { as, team, player, params: { id: String(response.body.items[1]?.id) } };
}

async function listTrainings(as: TestMember) {
  const query = { from: '2027-03-01T00:00:00Z', to: '2027-05-01T00:00:00Z' };
  return (await server.request('listTrainings', { as, query })).body.items;
}

async function listStarts(as: TestMember) {
  return (await listTrainings(as)).map(({ startsAt }) => startsAt.slice(5, 16));
}

describe('POST /training-series', () => {
  it('keeps the wall-clock time over a daylight saving change', async () => {
    const { as, body } = await setUpTeam();

    await server.request('createTrainingSeries', { as, body });

    expect(await listStarts(as)).toEqual(['03-16T18:00', '03-23T18:00', '03-30T17:00']);
  });

  it('includes the date repeatUntil', async () => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createTrainingSeries', { as, body });

    expect(response.body.items.at(-1)?.startsAt).toContain(body.repeatUntil);
  });

  it('gives each training the locations and trainers', async () => {
    const { as, body, team } = await setUpTeam();
    const links = { locationIds: [(await createLocation(team.club)).id], trainerIds: [as.id] };

    const response = await server.request('createTrainingSeries', {
      as,
      body: { ...body, ...links },
    });

    expect(response.body.items).toMatchObject([links, links, links]);
  });

  it('returns the same series for a retry', async () => {
    const { as, body } = await setUpTeam();

    const firstResponse = await server.request('createTrainingSeries', { as, body });
    const secondResponse = await server.request('createTrainingSeries', { as, body });

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('sends one notification for a retried request', async () => {
    const { as, body, player } = await setUpTeam();
    await createDevice(player);

    await server.request('createTrainingSeries', { as, body });
    await server.request('createTrainingSeries', { as, body });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'New: Training MO14-1', body: 'Every week from Tuesday 16 March, 19:00' },
    ]);
  });

  it.each([
    ['2027-03-16', 1],
    ['2028-05-08', 60],
  ])('repeats until %s in %i trainings', async (repeatUntil, expectedCount) => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createTrainingSeries', {
      as,
      body: { ...body, repeatUntil },
    });

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-03-15', 'endBeforeStart'],
    ['2028-05-09', 'tooMany:60'],
  ])('rejects repeatUntil %s with %s', async (repeatUntil, expectedCode) => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createTrainingSeries', {
      as,
      body: { ...body, repeatUntil },
    });

    expect(response.body.fieldErrors).toEqual({ repeatUntil: expectedCode });
  });
});

describe('changing a series', () => {
  it('returns the number of following trainings in followingCount', async () => {
    const { as, params } = await setUpSeries();

    const { body } = await server.request('updateTraining', { as, params, body: laterTimes });

    expect(body.followingCount).toBe(1);
  });

  it.each([
    ['2027-03-11T12:00:00Z', true],
    ['2027-04-20T12:00:00Z', false],
  ])('at %s returns hasUpcomingFollowing=%s', async (now, expectedValue) => {
    const { as, params } = await setUpSeries();
    server.clock.setTime(now);

    const { body } = await server.request('getTraining', { as, params });

    expect(body.hasUpcomingFollowing).toBe(expectedValue);
  });

  it('changes only the selected training by default', async () => {
    const { as, params } = await setUpSeries();

    await server.request('updateTraining', { as, params, body: laterTimes });

    expect(await listStarts(as)).toEqual(['03-16T18:00', '03-23T19:00', '03-30T17:00']);
  });

  it('gives the following trainings the new wall-clock time', async () => {
    const { as, params } = await setUpSeries();

    await server.request('updateTraining', {
      as,
      params,
      body: { ...laterTimes, scope: 'following' },
    });

    expect(await listStarts(as)).toEqual(['03-16T18:00', '03-23T19:00', '03-30T18:00']);
  });

  it('sends one notification for a new time of the following trainings', async () => {
    const { as, params } = await setUpSeries();

    await server.request('updateTraining', {
      as,
      params,
      body: { ...laterTimes, scope: 'following' },
    });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'New time: Training MO14-1',
        body: 'Every week from Tuesday 23 March, 20:00–21:00\nWas 19:00–20:30',
      },
    ]);
  });

  it('keeps the answers at a new time', async () => {
    const { as, params, player } = await setUpSeries();
    await sendAnswer(server, { ...params, type: 'training' }, player);

    const { body } = await server.request('updateTraining', {
      as,
      params,
      body: { ...laterTimes, scope: 'following' },
    });

    expect(body.attendanceCounts).toEqual({ present: 1, absent: 0, unknown: 0 });
  });

  it('moves the following trainings to another weekday', async () => {
    const { as, params } = await setUpSeries();
    const times = { startsAt: '2027-03-25T19:00:00+01:00', endsAt: '2027-03-25T20:00:00+01:00' };

    await server.request('updateTraining', { as, params, body: { ...times, scope: 'following' } });

    expect(await listStarts(as)).toEqual(['03-16T18:00', '03-25T18:00', '04-01T17:00']);
  });

  it('deletes the series from the selected training with scope following', async () => {
    const { as, params } = await setUpSeries();

    await server.request('deleteTraining', { as, params, query: { scope: 'following' } });

    expect(await listStarts(as)).toEqual(['03-16T18:00']);
  });

  it('sends one notification for a deletion with scope following', async () => {
    const { as, params } = await setUpSeries();

    await server.request('deleteTraining', { as, params, query: { scope: 'following' } });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Removed: Training MO14-1' },
    ]);
  });

  it('returns 403 when the trainer of one training deletes the following ones', async () => {
    const { as, params, team } = await setUpSeries();
    const externalTrainer = await createMember(team.club);
    await server.request('updateTraining', {
      as,
      params,
      body: { trainerIds: [externalTrainer.id] },
    });

    const response = await server.request('deleteTraining', {
      as: externalTrainer,
      params,
      query: { scope: 'following' },
    });

    expect(response.status).toBe(403);
  });

  it('deletes nothing when the caller may delete only the selected training', async () => {
    const { as, params, team } = await setUpSeries();
    const externalTrainer = await createMember(team.club);
    await server.request('updateTraining', {
      as,
      params,
      body: { trainerIds: [externalTrainer.id] },
    });

    await server.request('deleteTraining', {
      as: externalTrainer,
      params,
      query: { scope: 'following' },
    });

    expect(await listTrainings(as)).toHaveLength(3);
  });
});
