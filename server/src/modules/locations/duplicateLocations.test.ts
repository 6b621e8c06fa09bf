import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { NewLocation } from '@stickside/contract';

const server = setUpTestServer();
let admin: TestMember;
let coach: TestMember;
let parentId: string;

beforeEach(async () => {
  const team = await createClubTeam(server);
  admin = await createAdmin(team.club);
  coach = await createTeamMember(team, 'coach');
  parentId = (await createLocation(team.club)).id;
  await createLocation(team.club, { name: 'Veld 1', parentId });
});

function addLocation(body: NewLocation, as = coach) {
  return server.request('createLocation', { as, body });
}

function editLocation({ id }: { id: string }, body: object) {
  return server.request('updateLocation', { as: admin, params: { id }, body });
}

describe('the name of a pitch', () => {
  it('is rejected for a second pitch of its ground', async () => {
    const { body } = await addLocation({ name: 'veld 1', parentId });

    expect(body.fieldErrors).toEqual({ name: 'duplicate' });
  });

  it('is rejected in a rename', async () => {
    const pitch = await createLocation(admin.club, { name: 'Veld 2', parentId });

    expect((await editLocation(pitch, { name: 'Veld 1' })).status).toBe(422);
  });

  it('is rejected in a move to its ground', async () => {
    const location = await createLocation(admin.club, { name: 'Veld 1' });

    expect((await editLocation(location, { parentId })).status).toBe(422);
  });

  it('is accepted at another ground', async () => {
    const ground = await createLocation(admin.club, { name: 'Sportpark Noord' });

    expect((await addLocation({ name: 'Veld 1', parentId: ground.id })).status).toBe(200);
  });

  it('is accepted in an edit of a stored duplicate', async () => {
    const pitch = await createLocation(admin.club, { name: 'Veld 1', parentId });

    expect((await editLocation(pitch, { name: 'Veld 1', lat: 52, lng: 4 })).status).toBe(200);
  });
});

describe('a repeated create with another name', () => {
  let id: string;

  beforeEach(async () => {
    id = randomUUID();
    await addLocation({ id, name: 'Sprothal' });
  });

  it("corrects the creator's location", async () => {
    expect((await addLocation({ id, name: 'Sporthal' })).body).toMatchObject({
      id,
      name: 'Sporthal',
    });
  });

  it("keeps another member's location", async () => {
    expect((await addLocation({ id, name: 'Sporthal' }, admin)).body.name).toBe('Sprothal');
  });

  it("keeps an admin's edit", async () => {
    await editLocation({ id }, { name: 'Sporthal Noord' });

    expect((await addLocation({ id, name: 'Sporthal' })).body.name).toBe('Sporthal Noord');
  });
});
