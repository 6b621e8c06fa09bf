import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createClub, type TestClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createContract } from '@dev/testing/factories/hours';
import { createMember } from '@dev/testing/factories/members';
import { createNewsItem, createSponsor } from '@dev/testing/factories/news';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { deleteUnusedFiles } from './deleteUnusedFiles';
import { fileReferences } from './fileReferences';

const server = setUpTestServer();

function listFiles(club: TestClub) {
  return server.db.selectFrom('files').select('id').where('clubId', '=', club.id).execute();
}

/** Returns each column that references `files.id` in the catalog, as `table.column` in camel case. */
async function listForeignKeyColumns() {
  const { rows } = await sql<{ name: string }>`
    select conrelid::regclass || '.' || referencing.attname as name
    from pg_constraint
    join pg_attribute referenced on referenced.attrelid = confrelid and referenced.attname = 'id'
    join pg_attribute referencing on referencing.attrelid = conrelid
      and referencing.attnum = conkey[array_position(confkey, referenced.attnum)]
    where contype = 'f' and confrelid = 'files'::regclass`.execute(server.db);
  return rows.map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
}

describe('deleteUnusedFiles', () => {
  it('checks every foreign key to files', async () => {
    const expectedColumns = await listForeignKeyColumns();

    expect(fileReferences.map(({ column }) => column).sort()).toEqual(expectedColumns.sort());
  });

  it('deletes an unreferenced file only once it is a day old', async () => {
    const club = await createClub(server);
    await createFile(club, 'newsImage');
    server.clock.advanceMinutes(2 * 60);
    const recentFile = await createFile(club, 'newsImage');
    server.clock.advanceMinutes(23 * 60);

    await deleteUnusedFiles({ db: server.db, now: server.clock.now() });

    expect(await listFiles(club)).toEqual([{ id: recentFile.id }]);
  });

  it('keeps a referenced file of each purpose', async () => {
    const { db } = server;
    const club = await createClub(server);
    const member = await createMember(club, {
      photoFileId: (await createFile(club, 'memberPhoto')).id,
    });
    const item = await createNewsItem(club, {
      imageFileId: (await createFile(club, 'newsImage')).id,
    });
    const logo = await createFile(club, 'logo');
    const attachment = await createFile(club, 'newsAttachment');
    const document = await createFile(club, 'contract');
    await createSponsor(club);
    await db.updateTable('clubs').set({ logoFileId: logo.id }).where('id', '=', club.id).execute();
    await db
      .insertInto('newsAttachments')
      .values({ clubId: club.id, newsItemId: item.id, fileId: attachment.id, sortIndex: 0 })
      .execute();
    await createContract(member, { fileId: document.id });
    server.clock.advanceMinutes(25 * 60);

    await deleteUnusedFiles({ db, now: server.clock.now() });

    expect(await listFiles(club)).toHaveLength(6);
  });
});
