import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin(await createClub(server));
});

function addMember(overrides = {}, query: object = { rejectDuplicate: 'true' }) {
  const body = { name: 'Sophie de Wit', email: 'wit@example.org', ...overrides };
  return server.request('createMember', { as: admin, query, body });
}

it.each(['Sophei de Wit', 'Sophie de Wit'])(
  'returns the member saved as "%s" to a retry',
  async name => {
    const id = randomUUID();
    await addMember({ id, name });

    expect(await addMember({ id })).toMatchObject({ status: 200, body: { id } });
  },
);

it.each(['wit@example.org', null])('rejects an equal name with email=%s', async email => {
  await addMember({ email });

  const { body } = await addMember({ name: 'sophie De Wit', email });

  expect(body.code).toBe('duplicateMember');
});

it.each([{ name: 'Daan de Wit' }, { email: 'sophie@example.org' }])(
  'accepts a member who differs in %j',
  async overrides => {
    await addMember();

    expect((await addMember(overrides)).status).toBe(200);
  },
);

it('accepts a duplicate without rejectDuplicate', async () => {
  await addMember();

  expect((await addMember({}, {})).status).toBe(200);
});
