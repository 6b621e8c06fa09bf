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

const server = setUpTestServer();

async function createFamily({ isAddressShared }: { isAddressShared: boolean }) {
  const club = await createClub(server);
  const child = await createMember(club, { phone: '06 12345678', contactHidden: true });
  const parent = await createParent(child, isAddressShared ? { email: child.email } : {});
  const link = { parentId: parent.id, childId: child.id };
  return { child, parent, link, as: await createAdmin(club) };
}

type Family = Awaited<ReturnType<typeof createFamily>>;

function replaceEmail(as: TestMember, { id }: TestMember) {
  const body = { email: createEmailAddress() };
  return server.request('updateMember', { as, params: { id }, body });
}

async function confirmOwnEmail(as: TestMember) {
  const email = createEmailAddress();
  await server.request('requestEmailChange', { as, body: { email } });
  const body = { email, code: server.mailer.getLatestCode(email) };
  await server.request('confirmEmailChange', { as, body });
  return email;
}

function deleteLink({ as, link }: Family) {
  return server.request('deleteParentLink', { as, params: link });
}

const requestsByEvent: Record<string, (family: Family) => Promise<unknown>> = {
  'the link is deleted': deleteLink,
  'the parent is deactivated': ({ as, parent: { id } }) =>
    server.request('deactivateMember', { as, params: { id } }),
  'the parent is anonymised': ({ as, parent: { id } }) =>
    server.request('anonymizeMember', { as, params: { id } }),
  'the parent is deleted': ({ as, parent: { id } }) =>
    server.request('deleteMember', { as, params: { id } }),
  'the parent deletes their account': ({ parent }) => server.request('deleteMe', { as: parent }),
};

describe.each(Object.entries(requestsByEvent))('when %s', (_, sendRequest) => {
  it("the child loses the parent's address and their sessions", async () => {
    const family = await createFamily({ isAddressShared: true });

    await sendRequest(family);

    expect(await reloadMember(family.child)).toMatchObject({ email: null, phone: '06 12345678' });
    expect((await server.request('getMe', { as: family.child })).status).toBe(401);
  });

  it('the child loses an address that the parent set', async () => {
    const family = await createFamily({ isAddressShared: false });
    await replaceEmail(family.parent, family.child);

    await sendRequest(family);

    expect((await reloadMember(family.child))?.email).toBeNull();
  });

  it('the child keeps their own address and sessions', async () => {
    const family = await createFamily({ isAddressShared: false });

    await sendRequest(family);

    const { body } = await server.request('getMe', { as: family.child });
    expect(body.email).toBe(family.child.email);
  });
});

describe('unlinking', () => {
  it("removes the parent's former address", async () => {
    const family = await createFamily({ isAddressShared: true });
    await replaceEmail(family.as, family.parent);

    await deleteLink(family);

    expect((await reloadMember(family.child))?.email).toBeNull();
  });

  it("keeps an address that the child confirmed in place of the parent's former one", async () => {
    const family = await createFamily({ isAddressShared: true });
    await confirmOwnEmail(family.parent);
    const email = await confirmOwnEmail(family.child);

    await deleteLink(family);

    expect((await reloadMember(family.child))?.email).toBe(email);
  });

  it('keeps an address that the other parent set afterwards', async () => {
    const family = await createFamily({ isAddressShared: true });
    await replaceEmail(family.parent, family.child);
    await replaceEmail(await createParent(family.child), family.child);

    await deleteLink(family);

    expect((await reloadMember(family.child))?.email).not.toBeNull();
  });

  it('keeps the shared address of members who are not linked', async () => {
    const family = await createFamily({ isAddressShared: true });
    const partner = await createMember(family.as.club, { email: family.parent.email });

    await deleteLink({ ...family, link: { ...family.link, childId: partner.id } });

    expect((await reloadMember(partner))?.email).toBe(partner.email);
  });

  it("is rejected when it would remove the last admin's address", async () => {
    const as = await createAdmin(await createClub(server));
    const parent = await createParent(as, { email: as.email });

    const params = { parentId: parent.id, childId: as.id };

    expect((await server.request('deleteParentLink', { as, params })).body.code).toBe('lastAdmin');
  });
});

it("reactivates a child without the former parent's address", async () => {
  const { as, child } = await createFamily({ isAddressShared: true });
  await server.request('deactivateMember', { as, params: { id: child.id } });

  await server.request('reactivateMember', { as, params: { id: child.id } });

  expect(await reloadMember(child)).toMatchObject({ status: 'active', email: null });
});

describe('POST /admin/change-preview', () => {
  it.each([
    ['deleteParentLink', true, ['Noor Bakker']],
    ['deactivateMember', true, ['Noor Bakker']],
    ['deleteParentLink', false, []],
  ] as const)(
    'of %s with isAddressShared=%s has removedEmailNames=%j, and removes nothing',
    async (type, isAddressShared, expectedNames) => {
      const { as, child, parent, link } = await createFamily({ isAddressShared });
      const change = type === 'deleteParentLink' ? { type, ...link } : { type, id: parent.id };

      const { body } = await server.request('previewChange', { as, body: { change } });

      expect(body.removedEmailNames).toEqual(expectedNames);
      expect((await server.request('getMe', { as: child })).body.email).toBe(child.email);
    },
  );
});
