import { describe, expect, inject, it, onTestFinished } from 'vitest';

import { fixtureTokens, listReleaseVersions } from '@dev/compatibility/releaseFixtures';
import { runSql } from '@dev/database/runSql';
import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { setUpReleaseServer } from '@dev/testing/setUpReleaseServer';

import { migrateDatabase } from './migrateDatabase';

const player = { token: fixtureTokens.player };

const schemaSql = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as definition
  from information_schema.columns where table_schema = 'public'
  union select conname::text from pg_constraint
    where connamespace = 'public'::regnamespace and contype in ('c', 'f')
  union select indexname::text from pg_indexes where schemaname = 'public'
  order by definition`;

/** The columns that a migration converts or drops. */
const migratedColumns = {
  email_codes: ['wrong_attempt_count'],
  pending_notifications: ['team_ids', 'includes_parents'],
};

async function listAllRows(databaseUrl: string) {
  const tables = await runSql(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const selects = tables.rows.map(
    ({ tablename }) => `select '${tablename}' as "table", to_jsonb(t) as "row" from ${tablename} t`,
  );
  const { rows } = await runSql(databaseUrl, selects.join(' union all '));
  for (const { table, row } of rows) {
    for (const column of migratedColumns[table] ?? []) Reflect.deleteProperty(row, column);
  }
  return rows;
}

describe.each(listReleaseVersions())('a database of release %s, after migration', version => {
  const server = setUpReleaseServer(version);

  it('keeps every value of every row', async () => {
    const databaseUrl = await createReleaseDatabase(version);
    const releaseRows = await listAllRows(databaseUrl);

    await migrateDatabase(databaseUrl);

    const migratedRows = await listAllRows(databaseUrl);
    for (const { table, row } of releaseRows) {
      const tableRows = migratedRows.flatMap(entry => (entry.table === table ? entry.row : []));
      expect(tableRows, table).toContainEqual(expect.objectContaining(row));
    }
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

    const { content } = await server.db
      .selectFrom('files')
      .select('content')
      .where('purpose', '=', 'contract')
      .executeTakeFirstOrThrow();
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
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

    expect(messages.filter(({ title }) => title === 'Pitch closed')).toHaveLength(2);
  });

  it('has the columns, constraints and indexes of a new database', async () => {
    const newDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
    onTestFinished(newDatabase.drop);

    const migrated = await runSql(server.databaseUrl, schemaSql);

    expect(migrated.rows).toEqual((await runSql(newDatabase.url, schemaSql)).rows);
  });
});
