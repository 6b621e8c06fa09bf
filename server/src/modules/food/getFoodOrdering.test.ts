import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /food', () => {
  it('returns the ordering page and the video', async () => {
    const club = await createClub(server, {
      hasFoodModule: true,
      foodOrderingUrl: 'https://example.org/order',
      foodVideoId: 'abcdefghijk',
    });

    const { body } = await server.request('getFoodOrdering', { as: await createMember(club) });

    expect(body).toEqual({ orderingUrl: 'https://example.org/order', videoId: 'abcdefghijk' });
  });

  it('returns nulls until an admin sets them', async () => {
    const club = await createClub(server, { hasFoodModule: true });

    const { body } = await server.request('getFoodOrdering', { as: await createMember(club) });

    expect(body).toEqual({ orderingUrl: null, videoId: null });
  });

  it('returns 401 to a guest', async () => {
    const club = await createClub(server, { hasFoodModule: true });

    const response = await server.request('getFoodOrdering', { asGuestOf: club });

    expect(response.status).toBe(401);
  });
});
