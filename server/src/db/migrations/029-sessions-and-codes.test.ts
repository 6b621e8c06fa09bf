import { describe, expect, it, onTestFinished } from 'vitest';

import { fixtureTokens } from '@dev/compatibility/releaseFixtures';
import { setDatabaseTime } from '@dev/database/setDatabaseTime';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { startTestServer } from '@dev/testing/TestServer';

import { deleteExpiredRows } from '../../jobs/scheduledJobs';
import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

const as = { token: fixtureTokens.player };
const migratedAt = new Date('2027-03-11T12:00:00Z');

/** Migrates sessions that are two years old, and sets the server's clock to `migratedAt`. */
async function migrateOldSessions() {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  await setDatabaseTime(databaseUrl, migratedAt);
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const sessions = await db
    .updateTable('sessions')
    .set({ createdAt: '2025-03-11T12:00:00Z' })
    .returning('id')
    .execute();
  await migrateDatabase(databaseUrl);
  const server = await startTestServer(databaseUrl);
  onTestFinished(server.stop);
  server.clock.setTime(migratedAt);
  return { server, sessionCount: sessions.length };
}

describe('the sessions of release 1.0.0', () => {
  it('all remain after the first cleanup', async () => {
    const { server, sessionCount } = await migrateOldSessions();

    await deleteExpiredRows({ db: server.db, now: server.clock.now() });

    expect(await server.db.selectFrom('sessions').select('id').execute()).toHaveLength(
      sessionCount,
    );
  });

  it.each([
    [179, 200],
    [181, 401],
  ])('get, %i days after the migration, status %i', async (dayCount, expectedStatus) => {
    const { server } = await migrateOldSessions();
    server.clock.advanceMinutes(dayCount * 24 * 60);

    const response = await server.request('getMe', { as });

    expect(response.status).toBe(expectedStatus);
  });
});
