import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createAdmin } from '@dev/testing/factories/members';
import { createNewsItem, createSponsor } from '@dev/testing/factories/news';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { buildExcerpt } from './listNews';

const server = setUpTestServer();

describe('GET /news', () => {
  it("returns the club's news, newest first, and its sponsors to a guest", async () => {
    const club = await createClub(server);
    await createNewsItem(club, { title: 'Older' });
    server.clock.advanceMinutes(1);
    await createNewsItem(club, { title: 'Newer' });
    await createNewsItem(await createClub(server));
    const sponsor = await createSponsor(club);

    const { body } = await server.request('listNews', { asGuestOf: club });

    expect(body).toMatchObject({
      items: [{ title: 'Newer', imageUrl: null }, { title: 'Older' }],
      sponsors: [{ id: sponsor.id }],
      canCreate: false,
    });
  });

  it('summarizes an item with its excerpt, list image and attachment count', async () => {
    const admin = await createAdmin(await createClub(server));
    const image = await createFile(admin.club, 'newsImage');
    const attachment = await createFile(admin.club, 'newsAttachment');
    await server.request('createNewsItem', {
      as: admin,
      body: {
        title: 'Camp',
        body: 'Sign\nup',
        imageFileId: image.id,
        attachmentFileIds: [attachment.id],
      },
    });

    const { body } = await server.request('listNews', { as: admin });

    expect(body.items).toMatchObject([
      { excerpt: 'Sign up', imageUrl: `/files/${image.id}?size=list`, attachmentCount: 1 },
    ]);
  });

  it('pages through items that share one instant without gaps or duplicates', async () => {
    const club = await createClub(server);
    const items = await Promise.all(Array.from({ length: 25 }, () => createNewsItem(club)));

    const { body: firstPage } = await server.request('listNews', { asGuestOf: club });
    const query = { cursor: firstPage.nextCursor };
    const { body: lastPage } = await server.request('listNews', { asGuestOf: club, query });

    const listedIds = [...firstPage.items, ...lastPage.items].map(item => item.id);
    expect(listedIds.sort()).toEqual(items.map(item => item.id).sort());
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('GET /news/:id', () => {
  it('returns the complete body to a guest', async () => {
    const club = await createClub(server);
    const { id, body } = await createNewsItem(club, { body: '<b>Zoë</b>\n'.repeat(100) });

    const response = await server.request('getNewsItem', { asGuestOf: club, params: { id } });

    expect(response.body).toMatchObject({ body, attachments: [], canEdit: false });
  });

  it("returns 404 for another club's item", async () => {
    const { id } = await createNewsItem(await createClub(server));

    const response = await server.request('getNewsItem', {
      asGuestOf: await createClub(server),
      params: { id },
    });

    expect(response.status).toBe(404);
  });
});

describe('buildExcerpt', () => {
  it('joins paragraphs', () => {
    expect(buildExcerpt('First.\n\nSecond.')).toBe('First. Second.');
  });

  it('truncates a long text at a word boundary', () => {
    expect(buildExcerpt('hockey '.repeat(40))).toBe(`${'hockey '.repeat(22)}hockey…`);
  });

  it('does not split a surrogate pair', () => {
    expect(buildExcerpt(`a${'🏑'.repeat(100)}`)).toBe(`a${'🏑'.repeat(79)}…`);
  });
});
