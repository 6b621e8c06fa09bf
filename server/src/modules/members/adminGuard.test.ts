import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('the last active admin', () => {
  it.each(['deactivateMember', 'anonymizeMember', 'deleteMember'] as const)(
    'receives lastAdmin from %s',
    async routeName => {
      const as = await createAdmin(await createClub(server));

      const response = await server.request(routeName, { as, params: { id: as.id } });

      expect(response).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
    },
  );

  it.each(['deactivateMember', 'anonymizeMember', 'deleteMember'] as const)(
    'keeps isAdmin after %s',
    async routeName => {
      const as = await createAdmin(await createClub(server));

      await server.request(routeName, { as, params: { id: as.id } });

      expect((await server.request('getMe', { as })).body.isAdmin).toBe(true);
    },
  );

  it('cannot clear isAdmin when the other admin has no e-mail address', async () => {
    const as = await createAdmin(await createClub(server));
    await createAdmin(as.club, { email: null });

    const response = await server.request('updateMember', {
      as,
      params: { id: as.id },
      body: { isAdmin: false },
    });

    expect(response.body.code).toBe('lastAdmin');
  });

  it('remains when all admins delete their accounts concurrently', async () => {
    const club = await createClub(server);
    const admins = await Promise.all(Array.from({ length: 5 }, () => createAdmin(club)));

    const responses = await Promise.all(admins.map(as => server.request('deleteMe', { as })));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 409]);
  });
});
