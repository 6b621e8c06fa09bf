import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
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
    const { as, parent, child, link } = await createLinkedFamily();
    await updateMember(parent, child, { contactHidden: false });

    const response = await server.request('createParentLink', { as, body: link });

    expect(response.body).toEqual(link);
  });

  it('keeps contactHidden when an existing link is sent again', async () => {
    const { as, parent, child, link } = await createLinkedFamily();
    await updateMember(parent, child, { contactHidden: false });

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
