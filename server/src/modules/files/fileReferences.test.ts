import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createAdmin } from '@dev/testing/factories/members';
import { createNewsItem, createSponsor } from '@dev/testing/factories/news';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { fileReferences } from './fileReferences';

const server = setUpTestServer();

function getGuestStatuses(...fileIds: string[]) {
  return Promise.all(
    fileIds.map(async id => (await server.request('getFile', { params: { id } })).status),
  );
}

async function publishNewsItem() {
  const as = await createAdmin(await createClub(server));
  const { id: imageFileId } = await createFile(as.club, 'newsImage');
  const { id: attachmentId } = await createFile(as.club, 'newsAttachment');
  const { body } = await server.request('createNewsItem', {
    as,
    body: { title: 'New turf', body: 'Closed', imageFileId, attachmentFileIds: [attachmentId] },
  });
  return { as, params: { id: body.id }, imageFileId, attachmentId };
}

describe('GET /files/:id', () => {
  it('serves an upload that is not referenced yet', async () => {
    const { id } = await createFile(await createClub(server), 'newsImage');

    expect(await getGuestStatuses(id)).toEqual([200]);
  });

  it("returns 404 for a deleted news item's image and attachment", async () => {
    const { as, params, imageFileId, attachmentId } = await publishNewsItem();

    await server.request('deleteNewsItem', { as, params });

    expect(await getGuestStatuses(imageFileId, attachmentId)).toEqual([404, 404]);
  });

  it('returns 404 for a removed attachment only', async () => {
    const { as, params, imageFileId, attachmentId } = await publishNewsItem();

    await server.request('updateNewsItem', { as, params, body: { attachmentFileIds: [] } });

    expect(await getGuestStatuses(imageFileId, attachmentId)).toEqual([200, 404]);
  });

  it('returns 404 for a replaced image only', async () => {
    const { as, params, imageFileId, attachmentId } = await publishNewsItem();
    const { id } = await createFile(as.club, 'newsImage');

    await server.request('updateNewsItem', { as, params, body: { imageFileId: id } });

    expect(await getGuestStatuses(imageFileId, id, attachmentId)).toEqual([404, 200, 200]);
  });

  it("serves a removed attachment that a colleague's form saves again", async () => {
    const { as, params, attachmentId } = await publishNewsItem();
    await server.request('updateNewsItem', { as, params, body: { attachmentFileIds: [] } });

    await server.request('updateNewsItem', {
      as,
      params,
      body: { attachmentFileIds: [attachmentId] },
    });

    expect(await getGuestStatuses(attachmentId)).toEqual([200]);
  });

  it('serves an image that another news item still references', async () => {
    const { as, params, imageFileId } = await publishNewsItem();
    await createNewsItem(as.club, { imageFileId });

    await server.request('deleteNewsItem', { as, params });

    expect(await getGuestStatuses(imageFileId)).toEqual([200]);
  });

  it("returns 404 for a deleted sponsor's banner", async () => {
    const as = await createAdmin(await createClub(server));
    const { id, imageFileId } = await createSponsor(as.club);

    await server.request('deleteSponsor', { as, params: { id } });

    expect(await getGuestStatuses(imageFileId)).toEqual([404]);
  });
});

describe('fileReferences', () => {
  it('has a trigger for each column', async () => {
    const { rows } =
      await sql`select from pg_trigger where tgfoid = 'mark_file_referenced'::regproc`.execute(
        server.db,
      );

    expect(rows).toHaveLength(fileReferences.length);
  });
});
