import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpPitch() {
  const team = await createClubTeam(server);
  const ground = await createLocation(team.club, { name: 'Duinrand', lat: 52, lng: 4 });
  const { id } = await createLocation(team.club, { name: 'Pitch 1', parentId: ground.id });
  return { team, ground, as: await createAdmin(team.club), params: { id } };
}

describe('deleting a sub-location', () => {
  it('leaves its activities at the parent', async () => {
    const { team, ground, as, params } = await setUpPitch();
    const { id } = await createMatch(team, { locationIds: [params.id] });

    await server.request('deleteLocation', { as, params });

    const { body } = await server.request('getMatch', { as, params: { id } });
    expect(body.locations).toMatchObject([{ id: ground.id, lat: 52, lng: 4, subLocations: [] }]);
  });

  it('adds no link to an activity that has another sub-location of the parent', async () => {
    const { team, ground, as, params } = await setUpPitch();
    const otherPitch = await createLocation(team.club, { name: 'Pitch 2', parentId: ground.id });
    const { id } = await createMatch(team, { locationIds: [params.id, otherPitch.id] });

    await server.request('deleteLocation', { as, params });

    const { body } = await server.request('getMatch', { as, params: { id } });
    expect(body.locationIds).toEqual([otherPitch.id]);
  });

  it('notifies the team of an upcoming activity', async () => {
    const { team, as, params } = await setUpPitch();
    await createMatch(team, { locationIds: [params.id] });
    await createDevice(await createTeamMember(team, 'player'));

    await server.request('deleteLocation', { as, params });

    expect((await server.deliverNotifications())[0]?.title).toMatch(/^New location/);
  });
});

it('notifies the team when the sub-location of its activity gets another parent', async () => {
  const { team, as, params } = await setUpPitch();
  await createMatch(team, { locationIds: [params.id] });
  await createDevice(await createTeamMember(team, 'player'));
  const otherGround = await createLocation(team.club, { name: 'De Branding' });

  await server.request('updateLocation', { as, params, body: { parentId: otherGround.id } });

  expect((await server.deliverNotifications())[0]?.body).toContain('De Branding, Pitch 1');
});
