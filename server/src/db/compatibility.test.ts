import pg from 'pg';
import { beforeAll, describe, expect, inject, it, onTestFinished } from 'vitest';

import {
  fixtureSessionToken,
  listReleaseVersions,
  readFixture,
} from '@dev/compatibility/releaseFixtures';
import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { startTestServer, type TestServer } from '@dev/testing/TestServer';

import { migrateDatabase } from './migrateDatabase';

const player = { token: fixtureSessionToken };

const schemaSql = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as definition
  from information_schema.columns where table_schema = 'public'
  union select conname::text from pg_constraint
    where connamespace = 'public'::regnamespace and contype in ('c', 'f')
  union select indexname::text from pg_indexes where schemaname = 'public'
  order by definition`;

async function runSql(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

describe.each(listReleaseVersions())('a database of release %s, after migration', version => {
  let server: TestServer;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    try {
      await runSql(database.url, readFixture(version, 'database.sql'));
      await migrateDatabase(database.url);
    } catch (error) {
      await database.drop();
      throw error;
    }
    server = await startTestServer(database.url);
    return () => server.stop().finally(database.drop);
  });

  it('accepts the stored session', async () => {
    const { body } = await server.request('getMe', { as: player });

    expect(body).toMatchObject({
      name: 'Noor Bakker',
      familyRoles: [{ teamName: 'MO14-1', role: 'player' }],
    });
  });

  it('returns the agenda', async () => {
    const { body } = await server.request('getHome', { as: player });

    expect(body.items).toMatchObject([
      { itemType: 'training', startsAt: '2027-03-12T17:00:00.000Z' },
      { itemType: 'match', locations: [{ name: 'Sportpark Duinrand' }] },
      { itemType: 'event', title: 'Pancake dinner' },
    ]);
  });

  it('returns the attendance answers', async () => {
    const { body } = await server.request('getHome', { as: player });

    expect(body.items.flatMap(item => item.attendance)).toMatchObject([
      { state: 'absent', reason: 'Dentist' },
      { state: 'present' },
      { state: 'unknown' },
    ]);
  });

  it("returns the pot's balance without its voided entry", async () => {
    const { body } = await server.request('listPots', { as: player });

    expect(body.items).toMatchObject([{ team: { name: 'MO14-1' }, balanceCents: 700 }]);
  });

  it("serves a contract's private file", async () => {
    const contracts = await server.request('listContracts', { as: player });
    const params = { id: String(contracts.body.items[0]?.id) };
    const contract = await server.request('getContract', { as: player, params });

    const response = await fetch(`${server.url}${contract.body.fileUrl}`);

    expect(await response.text()).toBe('%PDF-1.4\n% Contract\n');
  });

  it('stops serving an attachment when it is removed', async () => {
    const { fileId } = await server.db
      .deleteFrom('newsAttachments')
      .returning('fileId')
      .executeTakeFirstOrThrow();

    const response = await server.request('getFile', { params: { id: fileId } });

    expect(response.status).toBe(404);
  });

  it('delivers the queued notifications', async () => {
    const messages = await server.deliverNotifications();

    expect(messages).toMatchObject([{ title: 'Pitch closed' }, { title: 'Pitch closed' }]);
  });

  it('has the columns, constraints and indexes of a new database', async () => {
    const newDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
    onTestFinished(newDatabase.drop);

    const migrated = await runSql(server.databaseUrl, schemaSql);

    expect(migrated.rows).toEqual((await runSql(newDatabase.url, schemaSql)).rows);
  });
});
