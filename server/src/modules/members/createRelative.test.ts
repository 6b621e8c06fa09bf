import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin, createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createScenario(memberOverrides = {}) {
  const member = await createMember(await createClub(server), memberOverrides);
  const values = { id: randomUUID(), name: 'Anouk Bakker' };
  return { member, values, as: await createAdmin(member.club) };
}

it.each([
  ['childId', 'children'],
  ['parentId', 'parents'],
] as const)("adds %s to the new member's %s", async (fieldName, relation) => {
  const { member, values, as } = await createScenario();

  const { body } = await server.request('createMember', {
    as,
    body: { ...values, [fieldName]: member.id },
  });

  expect(body[relation]).toMatchObject([{ id: member.id }]);
});

it('creates and links one parent for a repeated request', async () => {
  const { member, values, as } = await createScenario();
  const request = {
    as,
    query: { rejectDuplicate: 'true' },
    body: { ...values, childId: member.id },
  };
  await server.request('createMember', request);

  const { status } = await server.request('createMember', request);

  expect(status).toBe(200);
  const { body } = await server.request('listAuditEntries', { as });
  expect(body.items.map(({ action }) => action)).toEqual(['parentLinked', 'memberCreated']);
});

it('creates no parent for a deactivated child', async () => {
  const { member, values, as } = await createScenario({ status: 'deactivated' });

  const { body } = await server.request('createMember', {
    as,
    body: { ...values, childId: member.id },
  });

  expect(body.code).toBe('memberDeactivated');
  expect((await server.request('getMember', { as, params: { id: values.id } })).status).toBe(404);
});

it("gives the new member the admin's language", async () => {
  const { values, as } = await createScenario();

  await server.request('createMember', { as, body: values });

  const query = server.db.selectFrom('members').select('language').where('id', '=', values.id);
  expect(await query.execute()).toEqual([{ language: 'en' }]);
});
