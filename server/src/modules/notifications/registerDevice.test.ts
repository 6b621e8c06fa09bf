import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { fanOutNotifications } from './fanOutNotifications';

const server = setUpTestServer({ vapidPublicKey: 'public-key' });

function buildDevice(token: string = randomUUID()) {
  return { platform: 'android', token } as const;
}

function notifyMember(member: TestMember) {
  return enqueueTestNotification(member.club, {
    kind: 'duty',
    audience: { memberIds: [member.id] },
  });
}

describe('POST /devices', () => {
  it('keeps one device for a member who registers twice', async () => {
    const member = await createMember(await createClub(server));
    const body = buildDevice();

    await server.request('registerDevice', { as: member, body });
    await server.request('registerDevice', { as: member, body });

    await notifyMember(member);
    expect(await server.deliverNotifications()).toMatchObject([body]);
  });

  it('registers a guest with clubId and language in the body', async () => {
    const club = await createClub(server);
    const body = { ...buildDevice(), clubId: club.id, language: 'en' } as const;

    await server.request('registerDevice', { body });

    await enqueueTestNotification(club);
    expect(await server.deliverNotifications()).toMatchObject([
      { token: body.token, title: 'Pitch closed' },
    ]);
  });

  it('returns the saved row to a guest with clubId in the query', async () => {
    const club = await createClub(server);
    const body = buildDevice();

    const response = await server.request('registerDevice', { asGuestOf: club, body });

    expect(response.body).toMatchObject({ ...body, clubId: club.id, isNewsEnabled: true });
  });

  it("keeps a guest's isNewsEnabled false across registrations", async () => {
    const club = await createClub(server);
    const body = { ...buildDevice(), clubId: club.id };
    await server.request('registerDevice', { body: { ...body, isNewsEnabled: false } });

    await server.request('registerDevice', { body });

    await enqueueTestNotification(club);
    expect(await server.deliverNotifications()).toEqual([]);
  });

  it("drops unknown ids and another club's teams from favouriteTeamIds", async () => {
    const [team, otherTeam] = [await createClubTeam(server), await createClubTeam(server)];
    const body = { ...buildDevice(), favouriteTeamIds: [team.id, otherTeam.id, randomUUID()] };

    const response = await server.request('registerDevice', { asGuestOf: team.club, body });

    expect(response.body.favouriteTeamIds).toEqual([team.id]);
  });

  it.each([
    ['keeps', undefined, 1],
    ['clears', [], 0],
  ])('%s the stored teams for favouriteTeamIds=%j', async (_verb, teamIds, expectedCount) => {
    const { id, clubId } = await createClubTeam(server);
    const device = { ...buildDevice(), clubId };
    await server.request('registerDevice', { body: { ...device, favouriteTeamIds: [id] } });

    const { body } = await server.request('registerDevice', {
      body: { ...device, favouriteTeamIds: teamIds },
    });

    expect(body.favouriteTeamIds).toHaveLength(expectedCount);
  });

  it('returns 401 for an invalid session, even with clubId', async () => {
    const body = { ...buildDevice(), clubId: (await createClub(server)).id };

    const response = await server.request('registerDevice', { as: { token: 'invalid' }, body });

    expect(response.status).toBe(401);
  });

  it('returns 401 without a session or clubId', async () => {
    expect((await server.request('registerDevice', { body: buildDevice() })).status).toBe(401);
  });

  it('returns 404 for an unknown club', async () => {
    const body = { ...buildDevice(), clubId: randomUUID() };

    expect((await server.request('registerDevice', { body })).status).toBe(404);
  });

  it('returns 404 when a member sends another clubId', async () => {
    const member = await createMember(await createClub(server));
    const body = { ...buildDevice(), clubId: (await createClub(server)).id };

    expect((await server.request('registerDevice', { as: member, body })).status).toBe(404);
  });

  it('returns 422 for an oversized token', async () => {
    const response = await server.request('registerDevice', { body: buildDevice('x'.repeat(851)) });

    expect(response.body.fieldErrors).toEqual({ token: 'tooLong:850' });
  });
});

describe.each([
  ['the member signs out', (member: TestMember) => server.request('signOut', { as: member })],
  [
    'another member registers its token',
    async ({ club }: TestMember, token: string) =>
      server.request('registerDevice', { as: await createMember(club), body: buildDevice(token) }),
  ],
  [
    'a guest registers its token',
    ({ club }: TestMember, token: string) =>
      server.request('registerDevice', { asGuestOf: club, body: buildDevice(token) }),
  ],
])('a device after %s', (_description, changeOwner) => {
  it("gets club news and none of the former member's notifications, queued ones included", async () => {
    const member = await createMember(await createClub(server));
    const token = await createDevice(member);
    const target = { type: 'news', id: randomUUID() } as const;
    await notifyMember(member);
    await fanOutNotifications(server.db);

    await changeOwner(member, token);

    await notifyMember(member);
    await enqueueTestNotification(member.club, { target });
    expect(await server.deliverNotifications()).toMatchObject([{ token, data: target }]);
  });
});

describe('GET /push-config', () => {
  it('returns the VAPID public key without a session', async () => {
    expect((await server.request('getPushConfig', {})).body).toEqual({
      vapidPublicKey: 'public-key',
    });
  });
});
