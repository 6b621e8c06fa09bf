import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { AuditLogFilter } from '@stickside/contract';

import { deleteExpiredAuditEntries } from './auditEntries';

const server = setUpTestServer();

async function createActors() {
  const club = await createClub(server);
  const member = await createMember(club);
  return { club, member, as: await createAdmin(club), params: { id: member.id } };
}

async function listEntries(as: TestMember, query?: AuditLogFilter) {
  return (await server.request('listAuditEntries', { as, query })).body.items;
}

async function listActions(as: TestMember, query?: AuditLogFilter) {
  return (await listEntries(as, query)).map(({ action }) => action);
}

async function insertEntries({ id, clubId }: TestMember, instants: Date[]) {
  const entry = { clubId, actorId: id, action: 'matchesImported', isImport: true } as const;
  await server.db
    .insertInto('auditEntries')
    .values(instants.map((createdAt, rowCount) => ({ ...entry, createdAt, rowCount })))
    .execute();
}

describe('the log records', () => {
  it('the actor, the member and the time of a new address, without its value', async () => {
    const { as, member, params } = await createActors();

    await server.request('updateMember', { as, params, body: { email: 'new@example.org' } });

    expect(await listEntries(as)).toEqual([
      {
        id: expect.any(String) as string,
        action: 'emailChanged',
        actorId: as.id,
        actorName: as.name,
        memberId: member.id,
        memberName: member.name,
        isImport: false,
        createdAt: server.clock.now().toISOString(),
      },
    ]);
  });

  it.each([
    [{ email: null }, 'emailRemoved'],
    [{ phone: '06 12345678' }, 'phoneChanged'],
    [{ isAdmin: true }, 'adminGranted'],
    [{ name: 'Noor Smit' }, 'memberRenamed'],
  ])('%j once as %s, also when it is sent twice', async (body, expectedAction) => {
    const { as, params } = await createActors();

    await server.request('updateMember', { as, params, body });
    await server.request('updateMember', { as, params, body });

    expect(await listActions(as)).toEqual([expectedAction]);
  });

  it('a new admin once, also when the request is repeated', async () => {
    const { as } = await createActors();
    const body = { id: randomUUID(), name: 'Tijn', isAdmin: true };

    await server.request('createMember', { as, body });
    await server.request('createMember', { as, body });

    expect(await listActions(as)).toEqual(['adminGranted', 'memberCreated']);
  });

  it('both members of a parent link', async () => {
    const { as, member } = await createActors();
    const link = { parentId: as.id, childId: member.id };

    await server.request('createParentLink', { as, body: link });
    await server.request('deleteParentLink', { as, params: link });

    const expectedMembers = { memberId: member.id, parentId: as.id, parentName: as.name };
    expect(await listEntries(as)).toMatchObject([
      { action: 'parentUnlinked', ...expectedMembers },
      { action: 'parentLinked', ...expectedMembers },
    ]);
  });

  it('the start and the end of a role', async () => {
    const { as, club } = await createActors();
    const team = await createTeam(club);
    const role = { memberId: as.id, role: 'manager' } as const;

    await server.request('addTeamRole', { as, params: { id: team.id }, body: role });
    await server.request('removeTeamRole', { as, params: { id: team.id, ...role } });

    const expectedRole = { memberId: as.id, teamName: team.name, role: 'manager' };
    expect(await listEntries(as)).toMatchObject([
      { action: 'roleEnded', ...expectedRole },
      { action: 'roleAdded', ...expectedRole },
    ]);
  });

  it('the roles of a team that is archived, restored and deleted', async () => {
    const { as, club, member } = await createActors();
    const team = await createTeam(club);
    const params = { id: team.id };
    await addTeamRole(team, member, 'player');

    await server.request('updateTeam', { as, params, body: { isArchived: true } });
    await server.request('updateTeam', { as, params, body: { isArchived: false } });
    await server.request('deleteTeam', { as, params });

    expect(await listEntries(as)).toMatchObject(
      ['roleEnded', 'roleAdded', 'roleEnded'].map(action => ({ action, teamName: team.name })),
    );
  });

  it('a deactivation with all that it ends, and a reactivation', async () => {
    const { as, club } = await createActors();
    const member = await createAdmin(club);
    await addTeamRole(await createTeam(club), member, 'player');
    await createParent(member);

    await server.request('deactivateMember', { as, params: { id: member.id } });
    await server.request('reactivateMember', { as, params: { id: member.id } });

    expect(await listActions(as)).toEqual([
      'memberReactivated',
      'memberDeactivated',
      'parentUnlinked',
      'roleEnded',
      'adminRevoked',
    ]);
  });

  it.each([
    ['false', [{ action: 'membersImported', rowCount: 2 }]],
    ['true', []],
  ])('for an import with dryRun=%s the entries %j', async (dryRun, expectedEntries) => {
    const { as } = await createActors();
    const file = buildCsvFile('Name', 'Fleur Smit', 'Bram Kok');

    await server.request('importMembers', { as, file, query: { dryRun } });

    expect(await listEntries(as, { category: 'imports' })).toMatchObject(expectedEntries);
  });

  it('nothing for a rejected change', async () => {
    const { as } = await createActors();

    await server.request('updateMember', { as, params: { id: as.id }, body: { isAdmin: false } });

    expect(await listEntries(as)).toEqual([]);
  });

  it('nothing for a preview', async () => {
    const { as, member } = await createActors();
    const change = { type: 'deactivateMember', id: member.id } as const;

    await server.request('previewChange', { as, body: { change } });

    expect(await listEntries(as)).toEqual([]);
  });
});

describe('after an account is deleted', () => {
  it.each([
    ['anonymizeMember', 'memberAnonymized'],
    ['deleteMember', 'memberDeleted'],
  ] as const)(
    'with %s, its entries keep their ids and lose its name',
    async (routeName, action) => {
      const { as, club, params } = await createActors();
      const actor = await createAdmin(club, { name: 'Joost Hendriks' });
      await server.request('updateMember', { as: actor, params, body: { email: null } });

      await server.request(routeName, { as, params: { id: actor.id } });

      const entries = await listEntries(as);
      expect(entries).toMatchObject([
        { action, memberId: actor.id },
        { action: 'adminRevoked', memberId: actor.id },
        { action: 'emailRemoved', actorId: actor.id },
      ]);
      expect(JSON.stringify(entries)).not.toContain('Joost');
    },
  );
});

describe('GET /audit-log', () => {
  it.each([
    [{ category: 'admins' }, ['adminGranted']],
    [{ search: 'noor' }, ['adminGranted']],
    [{ search: 'willem' }, ['memberCreated', 'adminGranted']],
    [{ search: 'noor', category: 'accounts' }, []],
  ] as const)('with %j returns %j', async (query, expectedActions) => {
    const { as, params } = await createActors();
    await server.request('updateMember', { as, params, body: { isAdmin: true } });
    await server.request('createMember', { as, body: { name: 'Tijn' } });

    expect(await listActions(as, query)).toEqual(expectedActions);
  });

  it('pages through entries with the same createdAt', async () => {
    const { as } = await createActors();
    await insertEntries(as, Array<Date>(52).fill(server.clock.now()));

    const { body: firstPage } = await server.request('listAuditEntries', { as });
    const query = { cursor: firstPage.nextCursor };
    const { body: lastPage } = await server.request('listAuditEntries', { as, query });

    expect(firstPage.items).toHaveLength(50);
    expect(lastPage.items.map(({ rowCount }) => rowCount)).toEqual([1, 0]);
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it("omits another club's entries", async () => {
    const { as } = await createActors();
    await insertEntries((await createActors()).as, [server.clock.now()]);

    expect(await listEntries(as)).toEqual([]);
  });
});

it('deletes only the entries that are more than a year old', async () => {
  const { as } = await createActors();
  await insertEntries(as, [new Date('2020-03-01T11:59:59Z'), new Date('2020-03-01T12:00:00Z')]);

  await deleteExpiredAuditEntries({ db: server.db, now: new Date('2021-03-01T12:00:00Z') });

  expect(await listEntries(as)).toMatchObject([{ createdAt: '2020-03-01T12:00:00.000Z' }]);
});
