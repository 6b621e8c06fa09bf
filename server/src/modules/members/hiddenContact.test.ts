import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createEmailAddress,
  createMember,
  createParent,
  reloadMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { RouteInput } from '@stickside/contract';

const server = setUpTestServer();
const phone = '06 12345678';
const newPhone = '06 87654321';

function updateMember(
  as: TestMember,
  { id }: TestMember,
  body: RouteInput<'updateMember'>['body'],
) {
  return server.request('updateMember', { as, params: { id }, body });
}

async function createFamily(childOverrides = {}) {
  const club = await createClub(server);
  const child = await createMember(club, { phone, contactHidden: true, ...childOverrides });
  return { child, parent: await createParent(child), admin: await createAdmin(club) };
}

describe('contactHidden=false', () => {
  it('reveals the stored values when the member sends it', async () => {
    const { child, admin } = await createFamily();

    await updateMember(child, child, { contactHidden: false });

    const { body } = await server.request('getMember', { as: admin, params: { id: child.id } });
    expect(body).toMatchObject({ email: child.email, phone });
  });

  it('is rejected from an admin who linked themselves as parent', async () => {
    const { child, admin } = await createFamily();
    const link = { parentId: admin.id, childId: child.id };
    await server.request('createParentLink', { as: admin, body: link });

    const response = await updateMember(admin, child, { contactHidden: false });

    expect(response.status).toBe(403);
    expect(await reloadMember(child)).toMatchObject({ contactHidden: true, phone });
  });

  it.each([{}, { phone: newPhone }, { email: 'new@example.org' }])(
    'is rejected from a parent who replaces only %j',
    async changes => {
      const { child, parent } = await createFamily();

      const { body } = await updateMember(parent, child, { ...changes, contactHidden: false });

      expect(body.code).toBe('hiddenContactNotReplaced');
    },
  );

  it('shows the values with which a parent replaces or clears the hidden ones', async () => {
    const { child, parent } = await createFamily();
    const changes = { email: createEmailAddress(), phone: null, contactHidden: false };

    expect((await updateMember(parent, child, changes)).body).toMatchObject(changes);
  });

  it('is accepted from a parent when no value is stored', async () => {
    const { child, parent } = await createFamily({ email: null, phone: null });

    const { body } = await updateMember(parent, child, { contactHidden: false });

    expect(body.contactHidden).toBe(false);
  });
});

describe.each(['admin', 'parent'] as const)('a new address from the %s', role => {
  it.each([{}, { email: null }])(
    'erases the hidden phone number of a member with %j',
    async overrides => {
      const { child, [role]: as } = await createFamily(overrides);
      const email = createEmailAddress();

      await updateMember(as, child, { email });

      expect(await reloadMember(child)).toMatchObject({ email, phone: null });
    },
  );

  it('keeps a visible phone number', async () => {
    const { child, [role]: as } = await createFamily({ contactHidden: false });

    await updateMember(as, child, { email: createEmailAddress() });

    expect((await reloadMember(child))?.phone).toBe(phone);
  });

  it('keeps the phone number of the same request', async () => {
    const { child, [role]: as } = await createFamily();

    await updateMember(as, child, { email: createEmailAddress(), phone: newPhone });

    expect((await reloadMember(child))?.phone).toBe(newPhone);
  });

  it("ends the member's sessions", async () => {
    const { child, [role]: as } = await createFamily();

    await updateMember(as, child, { email: createEmailAddress() });

    expect((await server.request('getMe', { as: child })).status).toBe(401);
  });
});

describe('a guess of a hidden address', () => {
  it('keeps the phone number and the sessions when it is correct', async () => {
    const { child, admin } = await createFamily();

    await updateMember(admin, child, { email: child.email });

    expect((await server.request('getMe', { as: child })).body.phone).toBe(phone);
  });

  it.each([true, false])('is logged as a change (isCorrect: %s)', async isCorrect => {
    const { child, admin } = await createFamily();

    await updateMember(admin, child, { email: isCorrect ? child.email : createEmailAddress() });

    const { body } = await server.request('listAuditEntries', { as: admin });
    expect(body.items).toMatchObject([{ action: 'emailChanged' }]);
  });

  it.each([true, false])('gets the duplicate warning (isCorrect: %s)', async isCorrect => {
    const { child, admin } = await createFamily();

    const { body } = await server.request('createMember', {
      as: admin,
      query: { rejectDuplicate: 'true' },
      body: { name: child.name, email: isCorrect ? child.email : createEmailAddress() },
    });

    expect(body.code).toBe('duplicateMember');
  });

  it('matches no member in a search', async () => {
    const { child, admin } = await createFamily();

    const query = { search: String(child.email) };

    expect((await server.request('listMembers', { as: admin, query })).body.items).toEqual([]);
  });
});
