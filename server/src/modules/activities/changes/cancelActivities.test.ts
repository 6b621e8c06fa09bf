import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createEvent, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember, linkParent } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpDay() {
  const team = await createClubTeam(server);
  const training = await createTraining(team, { startsAt: '2027-03-13T08:00:00Z' });
  return { team, training, admin: await createActor(team, 'admin') };
}

describe('GET /activities', () => {
  it("lists the day's matches and trainings, without events", async () => {
    const { team, training, admin } = await setUpDay();
    const query = { from: '2027-03-12T23:00:00Z', to: '2027-03-13T23:00:00Z' };
    const match = await createMatch(team, { startsAt: '2027-03-13T10:00:00Z' });
    await createEvent(team, { startsAt: '2027-03-13T17:00:00Z' });
    await createMatch(team, { startsAt: query.to });

    const { body } = await server.request('listDayActivities', { as: admin, query });

    expect(body.items.map(({ id }) => id)).toEqual([training.id, match.id]);
  });

  it('accepts the 25-hour day on which daylight saving time ends', async () => {
    const { admin } = await setUpDay();
    const query = { from: '2027-10-31T00:00:00+02:00', to: '2027-11-01T00:00:00+01:00' };

    expect((await server.request('listDayActivities', { as: admin, query })).status).toBe(200);
  });
});

describe('POST /activities/cancel', () => {
  it('notifies each person once, about their own activities', async () => {
    const { team, training, admin } = await setUpDay();
    const siblingTeam = await createTeam(team.club, { name: 'JO10-2' });
    const player = await createTeamMember(team, 'player');
    const parent = await createParent(player);
    await linkParent(parent, await createTeamMember(siblingTeam, 'player'));
    const devices = [await createDevice(player), await createDevice(parent)];
    const ids = [training.id, (await createTraining(siblingTeam)).id];

    await server.request('cancelActivities', { as: admin, body: { ids, reason: 'Frost' } });

    expect(await deliverTitles(server, devices)).toEqual([
      ['Cancelled: Training MO14-1'],
      ['2 activities cancelled'],
    ]);
  });

  it('skips played and already cancelled activities', async () => {
    const { team, training, admin } = await setUpDay();
    const playedMatch = await createMatch(team, { status: 'played', scoreHome: 1, scoreAway: 1 });
    const cancelledMatch = await createMatch(team, { status: 'cancelled' });
    const ids = [training.id, playedMatch.id, cancelledMatch.id];

    const { body } = await server.request('cancelActivities', { as: admin, body: { ids } });

    expect(body).toEqual({ cancelledCount: 1 });
  });

  it.each(['an event', "another club's match"])(
    'returns 404 when ids holds %s',
    async description => {
      const { team, training, admin } = await setUpDay();
      const other = await (description === 'an event'
        ? createEvent(team)
        : createMatch(await createClubTeam(server)));

      const response = await server.request('cancelActivities', {
        as: admin,
        body: { ids: [training.id, other.id] },
      });

      expect(response.status).toBe(404);
    },
  );

  it.each(['an event', "another club's match"])(
    'cancels nothing when ids holds %s',
    async description => {
      const { team, training, admin } = await setUpDay();
      const other = await (description === 'an event'
        ? createEvent(team)
        : createMatch(await createClubTeam(server)));

      await server.request('cancelActivities', {
        as: admin,
        body: { ids: [training.id, other.id] },
      });

      const { body } = await server.request('getTraining', {
        as: admin,
        params: { id: training.id },
      });
      expect(body.status).toBe('scheduled');
    },
  );

  it('returns 403 for a trainer', async () => {
    const { team, training } = await setUpDay();
    const as = await createActor(team, 'trainer');

    expect(
      (await server.request('cancelActivities', { as, body: { ids: [training.id] } })).status,
    ).toBe(403);
  });
});
