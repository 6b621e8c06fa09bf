import { randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile, samplePdf } from '@dev/testing/factories/files';
import { createContract } from '@dev/testing/factories/hours';
import { createAdmin, createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const minutesPerDay = 24 * 60;

async function setUpPrivateFile(purpose: 'contract' | 'memberPhoto') {
  const club = await createClub(server);
  const file = await createFile(club, purpose);
  const owner = await createMember(club);
  if (purpose === 'contract') await createContract(owner, { fileId: file.id });
  const callers = {
    guest: undefined,
    owner,
    member: await createMember(club),
    admin: await createAdmin(club),
    otherClubAdmin: await createAdmin(await createClub(server)),
  };
  return { file, callers };
}

async function createSignedUrl() {
  const { body } = await server.request('uploadFile', {
    as: await createAdmin(await createClub(server)),
    query: { purpose: 'contract' },
    file: { name: 'contract.pdf', content: samplePdf },
  });
  return new URL(body.url, server.url);
}

/** A `photoUrl` from midnight UTC has the longest lifetime. */
async function getHomeWithPhotoAtMidnight() {
  const minuteOfDay = (server.clock.now().getTime() / 60_000) % minutesPerDay;
  server.clock.advanceMinutes(minutesPerDay - minuteOfDay);
  const club = await createClub(server);
  const photo = await createFile(club, 'memberPhoto');
  const as = await createMember(club, { photoFileId: photo.id });
  return { as, home: await server.request('getHome', { as }) };
}

describe('GET /files/:id', () => {
  it('serves a public file to a guest, for private caches only', async () => {
    const { id } = await createFile(await createClub(server), 'newsAttachment');

    const response = await server.request('getFile', { params: { id } });

    expect(response.bytes).toEqual(samplePdf);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'private, max-age=31536000, immutable',
      'content-type': 'application/pdf',
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves a file of several chunks intact', async () => {
    const content = Buffer.concat([samplePdf, randomBytes(1_000_000)]);
    const { id } = await createFile(await createClub(server), 'newsAttachment', { content });

    const { bytes } = await server.request('getFile', { params: { id } });

    expect(bytes.equals(content)).toBe(true);
  });

  it('returns 304 for a matching ETag', async () => {
    const params = { id: (await createFile(await createClub(server), 'logo')).id };
    const etag = (await server.request('getFile', { params })).headers.get('etag') ?? '';

    const response = await server.request('getFile', {
      params,
      headers: { 'if-none-match': etag },
    });

    expect(response.status).toBe(304);
  });

  it("lets a browser's own viewer embed a PDF, without scripts or a sandbox", async () => {
    const { id } = await createFile(await createClub(server), 'newsAttachment');

    const { headers } = await server.request('getFile', { params: { id } });

    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    );
  });

  it("encodes the download's name and gives it the content's extension", async () => {
    const { id } = await createFile(await createClub(server), 'newsAttachment', {
      name: 'Café"; a/b.html',
    });

    const { headers } = await server.request('getFile', { params: { id } });

    expect(headers.get('content-disposition')).toBe(
      "inline; filename*=UTF-8''Caf%C3%A9__%20a_b.pdf",
    );
  });

  it.each([
    ['memberPhoto', 'guest', 401],
    ['memberPhoto', 'member', 200],
    ['memberPhoto', 'otherClubAdmin', 404],
    ['contract', 'guest', 401],
    ['contract', 'member', 403],
    ['contract', 'owner', 200],
    ['contract', 'admin', 200],
    ['contract', 'otherClubAdmin', 404],
  ] as const)(
    'for purpose %s and caller %s returns %i',
    async (purpose, callerName, expectedStatus) => {
      const { file, callers } = await setUpPrivateFile(purpose);

      const response = await server.request('getFile', {
        as: callers[callerName],
        params: { id: file.id },
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('serves a contract by its signed URL, uncached', async () => {
    const response = await fetch(await createSignedUrl());

    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  it("serves a member's photoUrl without a session", async () => {
    const { home } = await getHomeWithPhotoAtMidnight();

    const response = await fetch(server.url + (home.body.member?.photoUrl ?? ''));

    expect(response.status).toBe(200);
    expect(response.headers.get('cache-control')).toMatch(/^private/);
  });

  it('returns 401 for a photoUrl after two days', async () => {
    const { home } = await getHomeWithPhotoAtMidnight();
    server.clock.advanceMinutes(2 * minutesPerDay);

    const response = await fetch(server.url + (home.body.member?.photoUrl ?? ''));

    expect(response.status).toBe(401);
  });

  it('keeps the ETag of a Home with a photoUrl within a day', async () => {
    const { as, home } = await getHomeWithPhotoAtMidnight();
    const headers = { 'if-none-match': home.headers.get('etag') ?? '' };
    server.clock.advanceMinutes(20 * 60);

    expect(await server.request('getHome', { as, headers })).toMatchObject({ status: 304 });
  });

  it('returns 401 for a signed URL after an hour', async () => {
    const url = await createSignedUrl();
    server.clock.advanceMinutes(60);

    const response = await fetch(url);

    expect(response.status).toBe(401);
  });

  it.each(['expiresAt', 'signature'])(
    'returns 401 for a signed URL with a changed %s',
    async name => {
      const url = await createSignedUrl();
      url.searchParams.set(name, '9000000000000');

      const response = await fetch(url);

      expect(response.status).toBe(401);
    },
  );

  it("returns 401 for another file's signature", async () => {
    const url = await createSignedUrl();
    url.search = (await createSignedUrl()).search;

    const response = await fetch(url);

    expect(response.status).toBe(401);
  });
});
