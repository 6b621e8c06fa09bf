import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { importWorkerUrl } from '@dev/server/startLocalServer';
import { createClub } from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createAdmin, createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { authenticateMember } from '../../http/authorizeRequest';
import { ImportPool } from './ImportPool';

const server = setUpTestServer();
const file = buildCsvFile('Name,Team', 'Isa Bos,MO14-1');

describe('limits', () => {
  async function createImportRunner(limits: object) {
    const { db, clock, databaseUrl } = server;
    const pool = new ImportPool({ moduleUrl: importWorkerUrl, databaseUrl }, limits);
    onTestFinished(() => pool.destroy());
    const { token } = await createAdmin(await createClub(server));
    const identity = await authenticateMember(
      { db, now: clock.now() },
      { headers: { authorization: token } },
    );
    return () =>
      pool.runImport({ ...identity, db, now: clock.now(), secret: '' }, { kind: 'members', file });
  }

  it.each(['timeoutMs', 'maxHeapMegabytes'])('throws tooLarge above %s', async limitName => {
    const runImport = await createImportRunner({ [limitName]: 12 });

    await expect(runImport()).rejects.toMatchObject({
      code: 'tooLarge',
      message: expect.stringContaining(limitName),
    });
  });

  it('throws rateLimited above maxQueueLength', async () => {
    const runImport = await createImportRunner({ maxQueueLength: 1 });

    const results = await Promise.allSettled([runImport(), runImport(), runImport()]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { code: 'rateLimited' } },
    ]);
  });
});

describe('row locks', () => {
  function waitForBlockedQueries(minCount: number) {
    const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return vi.waitUntil(
      async () => (await query.execute(server.db)).rows.length >= minCount,
      50_000,
    );
  }

  it('previews while another transaction has locked the members', async () => {
    const as = await createAdmin(await createClub(server));

    const response = await server.db.transaction().execute(async db => {
      await db.selectFrom('members').select('id').forUpdate().execute();
      return server.request('importMembers', { as, file, query: { dryRun: 'true' } });
    });

    expect(response.status).toBe(200);
  });

  it("serves another club while 20 writes wait for an import's locks", async () => {
    const as = await createAdmin(await createClub(server));
    const params = { id: (await createMember(as.club)).id };
    const otherMember = await createMember(await createClub(server));

    const { home, requests } = await server.db.transaction().execute(async db => {
      await sql`lock table teams in share mode`.execute(db);
      const importRequest = server.request('importMembers', { as, file });
      await waitForBlockedQueries(1);
      const writes = Array.from({ length: 20 }, () =>
        server.request('updateMember', { as, params, body: { name: 'Eva Bos' } }),
      );
      await waitForBlockedQueries(7);
      return {
        home: await server.request('getHome', { as: otherMember }),
        requests: [importRequest, ...writes],
      };
    });

    const statuses = [home, ...(await Promise.all(requests))].map(response => response.status);
    expect(new Set(statuses)).toEqual(new Set([200]));
  });
});
