import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin(await createClub(server));
  await createTeam(admin.club, { name: 'Heren 1' });
});

function addTeam(name: string, id?: string) {
  return server.request('createTeam', { as: admin, body: { id, name, category: 'Seniors' } });
}

async function editStoredTeam(storedFields: object, body: object) {
  const { id } = await createTeam(admin.club, storedFields);
  return server.request('updateTeam', { as: admin, params: { id }, body });
}

it("rejects a new team with an active team's name", async () => {
  const { body } = await addTeam('heren 1');

  expect(body.fieldErrors).toEqual({ name: 'duplicate' });
});

it("accepts a new team with an archived team's name", async () => {
  await createTeam(admin.club, { name: 'Heren 2', isArchived: true });

  expect((await addTeam('Heren 2')).status).toBe(200);
});

it('accepts one of concurrent creates with the same name', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => addTeam('Heren 2')));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

it("rejects a rename to an active team's name", async () => {
  const { body } = await editStoredTeam({ name: 'Heren 2' }, { name: 'Heren 1' });

  expect(body.fieldErrors).toEqual({ name: 'duplicate' });
});

it('rejects unarchiving a team whose name is in use', async () => {
  const { body } = await editStoredTeam(
    { name: 'Heren 1', isArchived: true },
    { isArchived: false },
  );

  expect(body.code).toBe('teamNameInUse');
});

it('edits a stored duplicate', async () => {
  const { body } = await editStoredTeam(
    { name: 'Heren 1' },
    { name: 'Heren 1', category: 'Indoor' },
  );

  expect(body.category).toBe('Indoor');
});

it('returns the saved team to a retry with a corrected name', async () => {
  const id = randomUUID();
  await addTeam('Hreen 2', id);

  expect(await addTeam('Heren 2', id)).toMatchObject({ status: 200, body: { id } });
});
