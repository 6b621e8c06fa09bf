import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createEvent } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import {
  createClub,
  createClubTeam,
  createLocation,
  createTeam,
} from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player');
  await createDevice(player);
  const body = {
    id: randomUUID(),
    teamId: team.id,
    title: 'Team weekend',
    startsAt: '2027-03-19T17:00:00.000Z',
    endsAt: '2027-03-21T15:00:00.000Z',
  };
  return { team, player, body, as: await createTeamMember(team, 'manager') };
}

describe('event permissions', () => {
  it.each([
    ['manager', { create: 200, read: 200, update: 200, delete: 204 }],
    ['coach', { create: 403, read: 200, update: 403, delete: 403 }],
    ['playerParent', { create: 403, read: 200, update: 403, delete: 403 }],
    ['admin', { create: 403, read: 403, update: 403, delete: 403 }],
    ['otherClubAdmin', { create: 404, read: 404, update: 404, delete: 404 }],
  ] as const)('responds to %s with %o', async (actorType, expectedStatuses) => {
    const { team, body } = await setUpTeam();
    const as = await createActor(team, actorType);
    const params = { id: (await createEvent(team)).id };

    const statuses = {
      create: (await server.request('createEvent', { as, body })).status,
      read: (await server.request('getEvent', { as, params })).status,
      update: (await server.request('updateEvent', { as, params, body: { title: 'Quiz' } })).status,
      delete: (await server.request('deleteEvent', { as, params })).status,
    };

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('POST /events', () => {
  it('saves an event of several days with each location and sub-location', async () => {
    const { team, as, body } = await setUpTeam();
    const park = await createLocation(team.club);
    const pitch = await createLocation(team.club, { name: 'Pitch 1', parentId: park.id });
    const restaurant = await createLocation(team.club, { name: 'Strandpaviljoen' });
    const fields = { ...body, description: 'Bring a tent', locationIds: [pitch.id, restaurant.id] };

    const response = await server.request('createEvent', { as, body: fields });

    expect(response.body).toMatchObject({
      ...fields,
      locations: [
        { name: park.name, subLocations: [{ name: 'Pitch 1' }] },
        { name: 'Strandpaviljoen' },
      ],
    });
  });

  it('puts invited parents on the attendance list', async () => {
    const { as, body, player } = await setUpTeam();
    await createParent(player);

    const response = await server.request('createEvent', {
      as,
      body: { ...body, invitesParents: true },
    });

    expect(response.body).toMatchObject({ invitesParents: true, attendanceCounts: { unknown: 2 } });
  });

  it('returns the same event for concurrent retries', async () => {
    const { as, body } = await setUpTeam();

    const responses = await Promise.all(
      [1, 2, 3].map(() => server.request('createEvent', { as, body })),
    );

    expect(responses.map(response => response.body.id)).toEqual([body.id, body.id, body.id]);
  });

  it('sends one notification for concurrent retries', async () => {
    const { as, body } = await setUpTeam();

    await Promise.all([1, 2, 3].map(() => server.request('createEvent', { as, body })));

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'New: Team weekend (MO14-1)' },
    ]);
  });

  it("returns 409 for the id of another caller's event", async () => {
    const { team, as, body } = await setUpTeam();
    await server.request('createEvent', { as, body });

    const response = await server.request('createEvent', {
      as: await createActor(team, 'manager'),
      body,
    });

    expect(response.status).toBe(409);
  });

  it("returns 404 for another club's location", async () => {
    const { as, body } = await setUpTeam();
    const locationIds = [(await createLocation(await createClub(server))).id];

    const response = await server.request('createEvent', { as, body: { ...body, locationIds } });

    expect(response.status).toBe(404);
  });

  it("saves nothing when a location is another club's", async () => {
    const { as, body } = await setUpTeam();
    const locationIds = [(await createLocation(await createClub(server))).id];

    await server.request('createEvent', { as, body: { ...body, locationIds } });

    expect((await server.request('getEvent', { as, params: { id: body.id } })).status).toBe(404);
  });

  it('rejects an end that is not after the start', async () => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createEvent', {
      as,
      body: { ...body, endsAt: body.startsAt },
    });

    expect(response.body.fieldErrors).toEqual({ endsAt: 'endBeforeStart' });
  });
});

describe('PATCH /events/:id', () => {
  it('changes only the fields that are sent', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team, { description: 'Bring a tent' });

    const { body } = await server.request('updateEvent', {
      as,
      params: { id },
      body: { title: 'Quiz' },
    });

    expect(body).toMatchObject({ title: 'Quiz', description: 'Bring a tent' });
  });

  it('notifies nobody of a new title', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team, { description: 'Bring a tent' });

    await server.request('updateEvent', {
      as,
      params: { id },
      body: { title: 'Quiz' },
    });

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('notifies the team of a new location', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team);
    const locationIds = [(await createLocation(team.club)).id];

    await server.request('updateEvent', { as, params: { id }, body: { locationIds } });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'New location: Pancake dinner (MO14-1)',
        body: 'Friday 12 March, 13:00\nSportpark Duinrand',
      },
    ]);
  });

  it('rejects a start after the stored end', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team);

    const { body } = await server.request('updateEvent', {
      as,
      params: { id },
      body: { startsAt: '2027-04-01T10:00:00Z' },
    });

    expect(body.fieldErrors).toEqual({ endsAt: 'endBeforeStart' });
  });

  it('rejects a move to a team that the caller does not manage', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team);
    const teamId = (await createTeam(team.club, { name: 'MO14-2' })).id;

    expect(
      (await server.request('updateEvent', { as, params: { id }, body: { teamId } })).status,
    ).toBe(403);
  });
});

describe('DELETE /events/:id', () => {
  it('notifies the team of an upcoming event, with the agenda as target', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team);

    await server.request('deleteEvent', { as, params: { id } });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Removed: Pancake dinner (MO14-1)', data: { type: 'agenda', id: team.clubId } },
    ]);
  });

  it('deletes a past event', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team, { startsAt: '2027-03-01T17:00:00Z' });

    await server.request('deleteEvent', { as, params: { id } });

    expect((await server.request('getEvent', { as, params: { id } })).status).toBe(404);
  });

  it('notifies nobody of a past event', async () => {
    const { team, as } = await setUpTeam();
    const { id } = await createEvent(team, { startsAt: '2027-03-01T17:00:00Z' });

    await server.request('deleteEvent', { as, params: { id } });

    expect(await server.deliverNotifications()).toEqual([]);
  });
});
