import { describe, expect, it } from 'vitest';

import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const phone = '06 12345678';

describe('GET /members', () => {
  it.each([
    ['Zoë van ’t Hof', "ZOE van 't"],
    ['Anne-Marie Smit', 'anne marie'],
    ['Özge Yılmaz', 'ozge yilmaz'],
    ['Søren Łukasz', 'soren luk'],
    ['Rene Smit', 'René'],
    ['Daan de Wit', 'Daan Wit'],
    ['Daan de Wit', 'Wit Daan'],
  ])('finds %s by "%s"', async (name, search) => {
    const as = await createMember(await createClub(server));
    await createMember(as.club, { name });

    const { body } = await server.request('listMembers', { as, query: { search } });

    expect(body.items).toMatchObject([{ name }]);
  });

  it.each([
    ['%', 0],
    ['_', 0],
    ['example.org', 0],
    ['', 1],
    [' ', 1],
  ])('finds, for "%s", %i members', async (search, expectedCount) => {
    const as = await createMember(await createClub(server));

    const { body } = await server.request('listMembers', { as, query: { search } });

    expect(body.items).toHaveLength(expectedCount);
  });

  it('pages through members with equal names without gaps or repeats', async () => {
    const as = await createMember(await createClub(server));
    const rows = Array.from({ length: 99 }, (_, index) => ({
      clubId: as.clubId,
      name: `Daniël ${index % 3}`,
    }));
    await server.db.insertInto('members').values(rows).execute();

    const firstPage = await server.request('listMembers', { as });
    const lastPage = await server.request('listMembers', {
      as,
      query: { cursor: firstPage.body.nextCursor },
    });

    const ids = [...firstPage.body.items, ...lastPage.body.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(100);
    expect(lastPage.body.nextCursor).toBeUndefined();
  });

  it('rejects a malformed cursor', async () => {
    const as = await createMember(await createClub(server));

    const { body } = await server.request('listMembers', { as, query: { cursor: 'page-2' } });

    expect(body.fieldErrors).toEqual({ cursor: 'invalid' });
  });

  it.each([
    ['the active members', {}, 2],
    ['deactivated members too, but no deleted ones', { includeDeactivated: 'true' }, 3],
  ] as const)(
    'lists for an admin %s, for the query %j',
    async (_description, query, expectedCount) => {
      const club = await createClub(server);
      for (const status of ['active', 'deactivated', 'deleted'] as const) {
        await createMember(club, { status });
      }

      const { body } = await server.request('listMembers', { as: await createAdmin(club), query });

      expect(body.items).toHaveLength(expectedCount);
    },
  );

  it('returns 403 when a member includes deactivated members', async () => {
    const as = await createMember(await createClub(server));
    const query = { includeDeactivated: 'true' };

    expect((await server.request('listMembers', { as, query })).status).toBe(403);
  });
});

describe('GET /members/:id', () => {
  it('returns exactly the non-admin fields to a club member', async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'captain', { phone, memberNumber: 'A1' });
    await addTeamRole(team, player, 'player');
    const { id, name, clubId, email } = player;

    const { body } = await server.request('getMember', {
      as: await createMember(team.club),
      params: { id },
    });

    expect(body).toEqual({
      id,
      name,
      clubId,
      email,
      phone,
      photoUrl: null,
      teams: [{ id: team.id, name: team.name, roles: ['player', 'captain'] }],
      contactHidden: false,
      canEdit: false,
      canEditContact: false,
      canHideContact: false,
    });
  });

  it('shows an admin the parents, children, status and member number', async () => {
    const child = await createMember(await createClub(server));
    const member = await createParent(child, { memberNumber: 'A1' });
    const parent = await createParent(member);

    const { body } = await server.request('getMember', {
      as: await createAdmin(child.club),
      params: { id: member.id },
    });

    expect(body).toMatchObject({
      parents: [{ id: parent.id }],
      children: [{ id: child.id }],
      isAdmin: false,
      status: 'active',
      memberNumber: 'A1',
    });
  });

  it('returns hidden contact details to the member', async () => {
    const club = await createClub(server);
    const member = await createMember(club, { phone, contactHidden: true });

    const { body } = await server.request('getMember', { as: member, params: { id: member.id } });

    expect(body).toMatchObject({ phone, email: member.email });
  });

  it('withholds hidden contact details from every other member', async () => {
    const club = await createClub(server);
    const member = await createMember(club, { phone, contactHidden: true });
    const readers = [await createParent(member), await createAdmin(club), await createMember(club)];

    const responses = await Promise.all(
      readers.map(as => server.request('getMember', { as, params: { id: member.id } })),
    );

    for (const { body } of responses) {
      expect([body.contactHidden, body.phone, body.email]).toEqual([true, undefined, undefined]);
    }
  });

  it('shows a deactivated member to admins only', async () => {
    const { id, club } = await createMember(await createClub(server), { status: 'deactivated' });

    const adminResponse = await server.request('getMember', {
      as: await createAdmin(club),
      params: { id },
    });
    const memberResponse = await server.request('getMember', {
      as: await createMember(club),
      params: { id },
    });

    expect([adminResponse.status, memberResponse.status]).toEqual([200, 404]);
  });
});
