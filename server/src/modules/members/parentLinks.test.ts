import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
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

describe('parent links', () => {
  async function createLinkedFamily() {
    const club = await createClub(server);
    const [as, parent, child] = [
      await createAdmin(club),
      await createMember(club),
      await createMember(club),
    ];
    const link = { parentId: parent.id, childId: child.id };
    await server.request('createParentLink', { as, body: link });
    return { as, parent, child, link };
  }

  it("hides a child's contact details on linking", async () => {
    const { parent, child } = await createLinkedFamily();

    const { body } = await server.request('getMe', { as: parent });

    expect(body).toMatchObject({
      contactHidden: false,
      children: [{ id: child.id, contactHidden: true }],
    });
  });

  it('returns an existing link that is sent again', async () => {
    const { as, child, link } = await createLinkedFamily();
    await updateMember(child, child, { contactHidden: false });

    const response = await server.request('createParentLink', { as, body: link });

    expect(response.body).toEqual(link);
  });

  it('keeps contactHidden when an existing link is sent again', async () => {
    const { as, child, link } = await createLinkedFamily();
    await updateMember(child, child, { contactHidden: false });

    await server.request('createParentLink', { as, body: link });

    expect((await reloadMember(child))?.contactHidden).toBe(false);
  });

  it.each(['parentId', 'childId'] as const)(
    'rejects the child as a parent of the %s',
    async key => {
      const { as, link } = await createLinkedFamily();

      const response = await server.request('createParentLink', {
        as,
        body: { parentId: link.childId, childId: link[key] },
      });

      expect(response.body.code).toBe('circularParentLink');
    },
  );

  it("ends the parent's rights on unlinking", async () => {
    const { as, parent, child, link } = await createLinkedFamily();

    await server.request('deleteParentLink', { as, params: link });

    expect((await updateMember(parent, child, contact)).status).toBe(403);
  });
});

describe('a new parent link', () => {
  async function createFamily() {
    const child = await createMember(await createClub(server));
    const newParent = await createMember(child.club, { name: 'Joost Bakker' });
    const body = { parentId: newParent.id, childId: child.id };
    const request = { as: await createAdmin(child.club), body };
    return { child, newParent, otherParent: await createParent(child), request };
  }

  it('notifies the child and the other parent once, also when it is sent twice', async () => {
    const { child, otherParent, newParent, request } = await createFamily();
    const tokens = await Promise.all(
      [child, otherParent, newParent].map(member => createDevice(member)),
    );

    await server.request('createParentLink', request);
    await server.request('createParentLink', request);

    expect(await deliverTitles(server, tokens)).toEqual([['Parent linked'], ['Parent linked'], []]);
  });

  it("has a notification that names the parent and opens the child's profile", async () => {
    const { child, request } = await createFamily();
    const token = await createDevice(child);

    await server.request('createParentLink', request);

    const messages = await server.deliverNotifications();
    expect(messages.find(message => message.token === token)).toMatchObject({
      body: 'Joost Bakker is now linked as a parent of Noor Bakker. Not right? Tell your club.',
      data: { type: 'member', id: child.id },
    });
  });

  it("is in the child's profile for the child, and not for another member", async () => {
    const { child, request } = await createFamily();
    const getParents = async (as: TestMember) =>
      (await server.request('getMember', { as, params: { id: child.id } })).body.parents;

    await server.request('createParentLink', request);

    expect(await getParents(child)).toMatchObject([
      { name: 'Anouk Bakker' },
      { name: 'Joost Bakker' },
    ]);
    expect(await getParents(await createMember(child.club))).toBeUndefined();
  });
});
