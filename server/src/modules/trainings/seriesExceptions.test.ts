import { describe, expect, it } from 'vitest';

import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TrainingChanges } from '@stickside/contract';

const server = setUpTestServer();
const scope = 'following';

/** `day` is a day of April 2027, whose Tuesdays are 06, 13, 20 and 27. The times are in Amsterdam. */
function buildTimes(day: string, start: string, end: string) {
  return { startsAt: `2027-04-${day}T${start}:00+02:00`, endsAt: `2027-04-${day}T${end}:00+02:00` };
}

function formatLocalTime(instant: string) {
  return new Date(instant).toLocaleString('sv', { timeZone: 'Europe/Amsterdam' }).slice(0, 16);
}

/** Creates trainings on Tuesdays from 18:30 to 20:00, on Pitch 1. */
async function setUpSeries(repeatUntil = '2027-04-27') {
  const team = await createClubTeam(server);
  const as = await createTeamMember(team, 'trainer');
  const player = await createTeamMember(team, 'player');
  const pitch = await createLocation(team.club, { name: 'Pitch 1' });
  const otherPitch = await createLocation(team.club, { name: 'Pitch 2' });
  const body = { ...buildTimes('06', '18:30', '20:00'), teamId: team.id, locationIds: [pitch.id] };
  const series = await server.request('createTrainingSeries', {
    as,
    body: { ...body, repeatUntil },
  });
  await server.deliverNotifications();
  await createDevice(player);
  const getParams = (index: number) => ({ id: String(series.body.items[index]?.id) });

  async function listTrainings() {
    const query = { from: '2027-04-01T00:00:00Z', to: '2027-06-01T00:00:00Z' };
    return (await server.request('listTrainings', { as, query })).body.items;
  }

  return {
    as,
    team,
    player,
    pitch,
    otherPitch,
    body,
    getParams,
    listTrainings,
    /** Returns the notifications that this update sends to the player. */
    updateTraining: async (index: number, changes: TrainingChanges) => {
      const previousCount = (await server.deliverNotifications()).length;
      await server.request('updateTraining', { as, params: getParams(index), body: changes });
      return (await server.deliverNotifications()).slice(previousCount);
    },
    getTraining: async (index: number, caller = as) =>
      (await server.request('getTraining', { as: caller, params: getParams(index) })).body,
    listTimes: async () =>
      (await listTrainings()).map(
        ({ startsAt, endsAt }) =>
          `${formatLocalTime(startsAt).slice(8)}-${formatLocalTime(endsAt).slice(11)}`,
      ),
  };
}

describe('a series edit from a separately changed training', () => {
  const times = buildTimes('13', '19:15', '20:45');

  it('applies its unchanged times to the following trainings', async () => {
    const { updateTraining, listTimes } = await setUpSeries();
    await updateTraining(1, times);

    await updateTraining(1, { ...times, scope });

    expect(await listTimes()).toEqual([
      '06 18:30-20:00',
      '13 19:15-20:45',
      '20 19:15-20:45',
      '27 19:15-20:45',
    ]);
  });

  it('announces the time and location that the following trainings get', async () => {
    const { updateTraining, otherPitch } = await setUpSeries();
    await updateTraining(1, times);

    const [notification] = await updateTraining(1, {
      ...times,
      scope,
      locationIds: [otherPitch.id],
    });

    expect(notification?.title).toBe('New time and location: Training MO14-1');
    expect(notification?.body).toContain('Every week from Tuesday 13 April, 19:15');
  });

  it('announces each own time when only locationIds is sent', async () => {
    const { updateTraining, otherPitch } = await setUpSeries();
    await updateTraining(1, times);

    const [notification] = await updateTraining(1, { scope, locationIds: [otherPitch.id] });

    expect(notification?.title).toBe('New location: Training MO14-1');
    expect(notification?.body.split('\n')).toEqual([
      'Tuesday 13 April, 19:15–20:45 · Pitch 2',
      'Tuesday 20 April, 18:30–20:00 · Pitch 2',
      'Tuesday 27 April, 18:30–20:00 · Pitch 2',
    ]);
  });

  it('removes that training from followingExceptions', async () => {
    const { updateTraining, getTraining } = await setUpSeries();
    await updateTraining(1, times);

    await updateTraining(1, { ...times, scope });

    expect((await getTraining(0)).followingExceptions).toEqual([]);
  });

  it('copies its stored locations for an empty locationChanges', async () => {
    const { updateTraining, getTraining, otherPitch } = await setUpSeries();
    await updateTraining(1, { locationIds: [otherPitch.id] });

    await updateTraining(1, { scope, locationChanges: {} });

    expect((await getTraining(3)).locationIds).toEqual([otherPitch.id]);
  });
});

describe('a separately changed later training', () => {
  const saturday = buildTimes('17', '09:00', '10:30');

  it.each([
    [
      'end time',
      buildTimes('06', '18:30', '20:15'),
      ['06 18:30-20:15', '17 09:00-10:30', '20 18:30-20:15', '27 18:30-20:15'],
    ],
    [
      'weekday',
      buildTimes('08', '18:30', '20:00'),
      ['08 18:30-20:00', '17 09:00-10:30', '22 18:30-20:00', '29 18:30-20:00'],
    ],
  ])(
    'keeps its day and time when the series gets another %s',
    async (_name, times, expectedTimes) => {
      const { updateTraining, listTimes } = await setUpSeries();
      await updateTraining(1, saturday);

      await updateTraining(0, { ...times, scope });

      expect(await listTimes()).toEqual(expectedTimes);
    },
  );

  it('keeps its own location and takes the new time', async () => {
    const { updateTraining, getTraining, pitch, otherPitch } = await setUpSeries();
    await updateTraining(1, { locationIds: [otherPitch.id] });

    await updateTraining(0, {
      ...buildTimes('06', '19:00', '20:00'),
      scope,
      locationIds: [pitch.id],
    });

    expect(await getTraining(1)).toMatchObject({
      startsAt: '2027-04-13T17:00:00.000Z',
      locationIds: [otherPitch.id],
    });
  });

  it('keeps its own trainer', async () => {
    const { as, team, updateTraining, listTrainings } = await setUpSeries('2027-04-20');
    const { id } = await createMember(team.club);
    await updateTraining(1, { trainerIds: [id] });

    await updateTraining(0, { scope, trainerChanges: { addedIds: [as.id] } });

    expect((await listTrainings()).map(({ trainerIds }) => trainerIds)).toEqual([
      [as.id],
      [id],
      [as.id],
    ]);
  });

  it('is listed in followingExceptions', async () => {
    const { updateTraining, getTraining, getParams } = await setUpSeries();

    await updateTraining(1, saturday);

    expect((await getTraining(0)).followingExceptions).toEqual([
      { ...getParams(1), startsAt: '2027-04-17T07:00:00.000Z' },
    ]);
  });

  it('follows the series after it is moved back', async () => {
    const { updateTraining, listTimes } = await setUpSeries('2027-04-13');
    await updateTraining(1, saturday);
    await updateTraining(1, buildTimes('13', '18:30', '20:00'));

    await updateTraining(0, { ...buildTimes('06', '19:00', '20:00'), scope });

    expect(await listTimes()).toEqual(['06 19:00-20:00', '13 19:00-20:00']);
  });

  it.each([1, 3])('at index %i prevents the text "Every week"', async index => {
    const { updateTraining } = await setUpSeries();
    await updateTraining(index, saturday);

    const notifications = await updateTraining(0, { ...buildTimes('06', '19:00', '20:00'), scope });

    expect(notifications).toHaveLength(1);
    expect(notifications[0]?.body).toMatch(/^Tuesday 6 April, 19:00–20:00/);
  });

  it('is omitted from the list of new and old times', async () => {
    const { updateTraining } = await setUpSeries('2027-04-20');
    await updateTraining(2, saturday);

    const [notification] = await updateTraining(0, {
      ...buildTimes('06', '18:30', '20:15'),
      scope,
    });

    expect(notification?.body.split('\n')).toEqual([
      'Tuesday 6 April, 18:30–20:15 · Pitch 1 · Was 18:30–20:00',
      'Tuesday 13 April, 18:30–20:15 · Pitch 1 · Was 18:30–20:00',
    ]);
  });
});

describe('a training that is moved past a later one', () => {
  it.each([
    [1, ['06 18:30-20:00']],
    [2, ['06 18:30-20:00', '22 18:30-20:00']],
  ])('keeps its position for a deletion from index %i', async (index, expectedTimes) => {
    const { as, updateTraining, getParams, listTimes } = await setUpSeries();
    await updateTraining(1, buildTimes('22', '18:30', '20:00'));

    await server.request('deleteTraining', { as, params: getParams(index), query: { scope } });

    expect(await listTimes()).toEqual(expectedTimes);
  });
});

describe('canEditFollowing', () => {
  it.each([
    ['single', false],
    ['following', true],
  ] as const)(
    'of a trainer who was assigned with scope %s is %s',
    async (assignedScope, expectedValue) => {
      const { team, updateTraining, getTraining } = await setUpSeries();
      const trainer = await createMember(team.club);

      await updateTraining(1, { scope: assignedScope, trainerIds: [trainer.id] });

      expect((await getTraining(1, trainer)).canEditFollowing).toBe(expectedValue);
    },
  );
});

describe('PATCH /trainings/:id with repeatUntil', () => {
  it.each([
    [null, 1],
    ['2027-04-13', 2],
    ['2027-04-27', 4],
  ])(
    '%s makes %i trainings of three, with one notification',
    async (repeatUntil, expectedCount) => {
      const { updateTraining, listTrainings, pitch } = await setUpSeries('2027-04-20');

      const notifications = await updateTraining(0, { scope, repeatUntil });

      expect(await listTrainings()).toMatchObject(
        Array(expectedCount).fill({ locationIds: [pitch.id] }),
      );
      expect(notifications).toHaveLength(1);
    },
  );

  it('keeps the answers of the remaining trainings', async () => {
    const { player, updateTraining, getTraining, getParams } = await setUpSeries();
    await sendAnswer(server, { ...getParams(1), type: 'training' }, player);

    await updateTraining(0, { scope, repeatUntil: '2027-04-13' });

    expect(await getTraining(1)).toMatchObject({
      followingCount: 0,
      attendanceCounts: { present: 1 },
    });
  });

  it('turns a single training into a series', async () => {
    const { as, body } = await setUpSeries();
    const training = await server.request('createTraining', { as, body });

    const response = await server.request('updateTraining', {
      as,
      params: { id: training.body.id },
      body: { scope, repeatUntil: '2027-04-20' },
    });

    expect(response.body.followingCount).toBe(2);
  });

  it('saves nothing when repeatUntil precedes the start', async () => {
    const { updateTraining, listTimes } = await setUpSeries('2027-04-06');

    await updateTraining(0, {
      ...buildTimes('08', '19:00', '20:00'),
      scope,
      repeatUntil: '2027-04-07',
    });

    expect(await listTimes()).toEqual(['06 18:30-20:00']);
  });
});
