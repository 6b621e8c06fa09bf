import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import {
  createAdmin,
  createMember,
  createParent,
  reloadMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { RouteInput } from '@stickside/contract';

const server = setUpTestServer();
const contact = { email: 'noor@example.org', phone: '06 12345678' };

function updateMember(
  as: TestMember,
  { id }: TestMember,
  body: RouteInput<'updateMember'>['body'],
) {
  return server.request('updateMember', { as, params: { id }, body });
}

describe('POST /members', () => {
  it('returns the member for a repeated request', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { id: randomUUID(), name: 'Tijn', memberNumber: 'A1', ...contact };
    await server.request('createMember', { as, body });

    const response = await server.request('createMember', { as, body });

    expect(response.body).toMatchObject({ ...body, isAdmin: false });
  });

  it('creates one member for a repeated request', async () => {
    const as = await createAdmin(await createClub(server));
    const body = { id: randomUUID(), name: 'Tijn', memberNumber: 'A1', ...contact };
    await server.request('createMember', { as, body });

    await server.request('createMember', { as, body });

    expect((await server.request('listMembers', { as })).body.items).toHaveLength(2);
  });

  it.each([
    [{ email: 'noor@' }, { email: 'invalidEmail' }],
    [{ phone: 'call me' }, { phone: 'invalidPhone' }],
    [{ memberNumber: 'A1' }, { memberNumber: 'duplicate' }],
  ])('rejects %j', async (fields, expectedErrors) => {
    const as = await createAdmin(await createClub(server), { memberNumber: 'A1' });

    const response = await server.request('createMember', {
      as,
      body: { name: 'Tijn', ...fields },
    });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });
});

describe('PATCH /members/:id', () => {
  it.each([
    ['keeps hidden', true, contact],
    ['clears visible', false, { email: null, phone: null }],
  ])(
    '%s contact details when an admin saves blank fields',
    async (_, contactHidden, expectedContact) => {
      const member = await createMember(await createClub(server), { ...contact, contactHidden });

      await updateMember(await createAdmin(member.club), member, {
        name: 'Noor Smit',
        email: '',
        phone: null,
      });

      expect(await reloadMember(member)).toMatchObject({
        name: 'Noor Smit',
        isContactSelfEdited: false,
        ...expectedContact,
      });
    },
  );

  it('does not let an admin unhide contact details', async () => {
    const member = await createMember(await createClub(server), { contactHidden: true });

    const response = await updateMember(await createAdmin(member.club), member, {
      contactHidden: false,
    });

    expect(response.status).toBe(403);
  });

  it("withholds a child's hidden details from the parent who saves them", async () => {
    const child = await createMember(await createClub(server), { contactHidden: true });
    const changes = { ...contact, photoFileId: (await createFile(child.club, 'memberPhoto')).id };

    const { body } = await updateMember(await createParent(child), child, changes);

    expect([body.email, body.phone]).toEqual([undefined, undefined]);
  });

  it("lets a parent replace a child's hidden details and photo", async () => {
    const child = await createMember(await createClub(server), { contactHidden: true });
    const changes = { ...contact, photoFileId: (await createFile(child.club, 'memberPhoto')).id };

    await updateMember(await createParent(child), child, changes);

    expect(await reloadMember(child)).toMatchObject({ ...changes, isContactSelfEdited: true });
  });

  it.each([{ isAdmin: true }, { name: 'Tijn' }, { memberNumber: 'A1' }])(
    'rejects %j from the member',
    async body => {
      const child = await createMember(await createClub(server));

      expect((await updateMember(child, child, body)).status).toBe(403);
    },
  );

  it.each([{ isAdmin: true }, { name: 'Tijn' }, { memberNumber: 'A1' }])(
    'rejects %j from a parent',
    async body => {
      const child = await createMember(await createClub(server));

      expect((await updateMember(await createParent(child), child, body)).status).toBe(403);
    },
  );

  it('does not let a child edit a parent', async () => {
    const child = await createMember(await createClub(server));

    expect((await updateMember(child, await createParent(child), contact)).status).toBe(403);
  });

  it('does not let a parent set the address of a child who is an admin', async () => {
    const child = await createAdmin(await createClub(server));

    expect((await updateMember(await createParent(child), child, contact)).status).toBe(403);
  });

  it("requires a code for the caller's own address, also from an admin", async () => {
    const admin = await createAdmin(await createClub(server));

    expect((await updateMember(admin, admin, contact)).body.code).toBe('ownEmailNeedsCode');
  });

  it("returns 404 for another club's member", async () => {
    const admin = await createAdmin(await createClub(server));
    const member = await createMember(await createClub(server));

    expect((await updateMember(admin, member, contact)).status).toBe(404);
  });
});
