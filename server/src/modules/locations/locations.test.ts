import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import {
  createClub,
  createClubTeam,
  createLocation,
  createTeam,
} from '@dev/testing/factories/clubs';
import { createAdmin, createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const locationBody = { name: 'De Pannenkoekenboerderij', lat: 52.1, lng: 0 };

async function createLocationWithPitch() {
  const club = await createClub(server);
  const location = await createLocation(club, { lat: 52.1, lng: 4.3 });
  const pitch = await createLocation(club, { name: 'Veld 10', parentId: location.id });
  return { club, location, pitch, as: await createAdmin(club) };
}

describe('GET /locations', () => {
  it('lists each location before its sub-locations, in natural order, for a guest', async () => {
    const { club, location } = await createLocationWithPitch();
    await createLocation(club, { name: 'Veld 2', parentId: location.id });
    await createLocation(club, { name: 'Turnhal' });

    const { body } = await server.request('listLocations', { asGuestOf: club });

    expect(body.items.map(({ name }) => name)).toEqual([
      location.name,
      'Veld 2',
      'Veld 10',
      'Turnhal',
    ]);
  });

  it('returns canCreate false for a guest', async () => {
    const { body } = await server.request('listLocations', { asGuestOf: await createClub(server) });

    expect(body.canCreate).toBe(false);
  });
});

describe('POST /locations', () => {
  it.each([
    ['trainer', 200],
    ['coach', 200],
    ['manager', 200],
    ['captain', 403],
    ['parent', 403],
  ] as const)('for the role %s returns %i', async (role, expectedStatus) => {
    const as = await createTeamMember(await createClubTeam(server), role);

    const response = await server.request('createLocation', { as, body: locationBody });

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 403 for a trainer's parent", async () => {
    const as = await createParent(await createTeamMember(await createClubTeam(server), 'trainer'));

    expect((await server.request('createLocation', { as, body: locationBody })).status).toBe(403);
  });

  it('creates one location when the request is repeated', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { ...locationBody, id: randomUUID() };
    await server.request('createLocation', { as, body });

    const response = await server.request('createLocation', { as, body });

    expect(response.body).toMatchObject(body);
    expect((await server.request('listLocations', { as })).body.items).toEqual([response.body]);
  });

  it.each([
    [{ lat: 52.1 }, { lng: 'required' }],
    [{ lat: 91, lng: 4 }, { lat: 'tooLarge:90' }],
  ])('rejects the coordinates %j', async (coordinates, expectedErrors) => {
    const as = await createAdmin(await createClub(server));

    const response = await server.request('createLocation', {
      as,
      body: { name: 'Veld', ...coordinates },
    });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('rejects a sub-location of a sub-location', async () => {
    const { as, pitch } = await createLocationWithPitch();

    const response = await server.request('createLocation', {
      as,
      body: { name: 'Dug-out', parentId: pitch.id },
    });

    expect(response.body.fieldErrors).toEqual({ parentId: 'nestedLocation' });
  });

  it("returns 404 for another club's parent location", async () => {
    const { location } = await createLocationWithPitch();
    const as = await createAdmin(await createClub(server));

    const response = await server.request('createLocation', {
      as,
      body: { name: 'Veld', parentId: location.id },
    });

    expect(response.status).toBe(404);
  });
});

describe('PATCH /locations/:id', () => {
  it('changes only the fields that are sent', async () => {
    const { as, location } = await createLocationWithPitch();

    const { body } = await server.request('updateLocation', {
      as,
      params: { id: location.id },
      body: { lat: 53 },
    });

    expect(body).toMatchObject({ name: location.name, lat: 53, lng: 4.3 });
  });

  it('rejects a parent for a location that has sub-locations', async () => {
    const { as, club, location } = await createLocationWithPitch();
    const parentId = (await createLocation(club)).id;

    const { body } = await server.request('updateLocation', {
      as,
      params: { id: location.id },
      body: { parentId },
    });

    expect(body.fieldErrors).toEqual({ parentId: 'nestedLocation' });
  });
});

describe('DELETE /locations/:id', () => {
  it('deletes the sub-locations', async () => {
    const { as, location } = await createLocationWithPitch();

    await server.request('deleteLocation', { as, params: { id: location.id } });

    expect((await server.request('listLocations', { as })).body.items).toEqual([]);
  });

  it('keeps the activities at a deleted sub-location', async () => {
    const { as, club, location, pitch } = await createLocationWithPitch();
    const { team } = await createMatch(await createTeam(club), { locationIds: [pitch.id] });

    await server.request('deleteLocation', { as, params: { id: location.id } });

    const schedule = await server.request('getTeamSchedule', { as, params: { id: team.id } });
    expect(schedule.body.items).toMatchObject([{ locations: [] }]);
  });
});

it.each([
  ['updateLocation', 'manager', 403],
  ['updateLocation', 'otherClubAdmin', 404],
  ['deleteLocation', 'manager', 403],
  ['deleteLocation', 'otherClubAdmin', 404],
] as const)('for %s by %s returns %i', async (routeName, actorType, expectedStatus) => {
  const { club, location } = await createLocationWithPitch();
  const as = await createActor(await createTeam(club), actorType);

  const response = await server.request(routeName, { as, params: { id: location.id } });

  expect(response.status).toBe(expectedStatus);
});
