import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { foodRoutes, hoursRoutes, messageRoutes } from '@stickside/contract';

const server = setUpTestServer();

const allModules = { hasChatModule: true, hasHoursModule: true, hasFoodModule: true };

const cases = [
  ...Object.values(messageRoutes).map(route => ({ ...route, flag: 'hasChatModule' })),
  ...Object.values(hoursRoutes).map(route => ({ ...route, flag: 'hasHoursModule' })),
  ...Object.values(foodRoutes).map(route => ({ ...route, flag: 'hasFoodModule' })),
].filter(route => route.access !== 'public');

describe('a disabled module', () => {
  it.each(cases)('responds to $method $path with 404', async ({ method, path, flag }) => {
    const club = await createClub(server, { ...allModules, [flag]: false });
    const admin = await createAdmin(club);

    const response = await fetch(server.url + path.replace(':id', randomUUID()), {
      method,
      headers: { authorization: `Bearer ${admin.token}` },
    });

    expect(response.status).toBe(404);
    expect(await response.json()).toMatchObject({ code: 'moduleDisabled' });
  });
});
