import { sql } from 'kysely';
import { beforeAll } from 'vitest';

import { migrateDatabase } from '@server/db/migrateDatabase';

import { fixtureSecret, readFixture } from '../compatibility/releaseFixtures';
import { runSql } from '../database/runSql';
import { createTemporaryDatabase } from '../database/temporaryDatabase';
import { startTestServer, type TestServer } from './TestServer';

/** A job's `run_at` is the real time of the recording, which can be after this machine's time. */
const makeJobsDueSql = sql`
  select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`;

/** Gives the suite a server on the migrated database of release `version`, as `setUpTestServer` does. */
export function setUpReleaseServer(version: string): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    try {
      await runSql(database.url, readFixture(version, 'database.sql'));
      await migrateDatabase(database.url);
    } catch (error) {
      await database.drop();
      throw error;
    }
    Object.assign(server, await startTestServer(database.url, { secret: fixtureSecret }));
    await makeJobsDueSql.execute(server.db);
    return () => server.stop().finally(database.drop);
  });

  return server;
}
