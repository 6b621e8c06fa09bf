import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createAdmin, createMember, type TestMember } from '@dev/testing/factories/members';
import { createSponsor } from '@dev/testing/factories/news';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin(await createClub(server));
});

async function postSponsor(overrides = {}, as = admin) {
  const banner = await createFile(as.club, 'sponsor');
  const body = {
    name: 'Bakery',
    imageFileId: banner.id,
    linkUrl: 'https://example.org',
    ...overrides,
  };
  return server.request('createSponsor', { as, body });
}

async function listSponsors() {
  return (await server.request('listSponsors', { asGuestOf: admin.club })).body.items;
}

describe('sponsors', () => {
  it("lists the club's sponsors by name for a guest", async () => {
    await createSponsor(admin.club, { name: 'Zeereep' });
    const sponsor = await createSponsor(admin.club, { name: 'de Bakker' });
    await createSponsor(await createClub(server));

    const sponsors = await listSponsors();

    expect(sponsors).toMatchObject([
      { ...sponsor, imageUrl: `/files/${sponsor.imageFileId}?size=list` },
      { name: 'Zeereep' },
    ]);
  });

  it('creates one sponsor for a repeated id', async () => {
    const id = randomUUID();
    await postSponsor({ id });

    const { body } = await postSponsor({ id });

    expect(await listSponsors()).toEqual([body]);
  });

  it('stores a linkUrl without a scheme as https', async () => {
    const { body } = await postSponsor({ linkUrl: 'www.example.org' });

    expect(body.linkUrl).toBe('https://www.example.org');
  });

  it('returns invalidUrl for a linkUrl that is not http(s)', async () => {
    const { body } = await postSponsor({ linkUrl: 'ftp://example.org' });

    expect(body.fieldErrors).toEqual({ linkUrl: 'invalidUrl' });
  });

  it("returns 404 for a member's photo as imageFileId", async () => {
    const photo = await createFile(admin.club, 'memberPhoto');

    const response = await postSponsor({ imageFileId: photo.id });

    expect(response.status).toBe(404);
  });

  it.each([{ name: 'Renamed' }, {}])('changes only the fields in %j', async body => {
    const sponsor = await createSponsor(admin.club);

    await server.request('updateSponsor', { as: admin, params: { id: sponsor.id }, body });

    expect(await listSponsors()).toMatchObject([{ ...sponsor, ...body }]);
  });

  it('deletes a sponsor', async () => {
    const { id } = await createSponsor(admin.club);

    await server.request('deleteSponsor', { as: admin, params: { id } });

    expect(await listSponsors()).toEqual([]);
  });

  it.each([
    ['a member', 403, () => createMember(admin.club)],
    ["another club's admin", 404, async () => createAdmin(await createClub(server))],
  ])(
    'rejects an edit and a deletion by %s with status %i',
    async (_description, status, createCaller) => {
      const params = { id: (await createSponsor(admin.club)).id };
      const as = await createCaller();

      const responses = [
        await server.request('updateSponsor', { as, params, body: { name: 'Renamed' } }),
        await server.request('deleteSponsor', { as, params }),
      ];

      expect(responses).toMatchObject([{ status }, { status }]);
    },
  );
});
