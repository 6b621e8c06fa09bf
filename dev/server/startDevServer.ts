import { z } from 'zod';

import { createDatabase } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrateDatabase';
import { parseVariables, portSchema } from '@server/environment';

import { assertPortFree } from '../assertPortFree';
import { ensureLocalDatabase, getDatabaseUrl } from '../database/localDatabases';
import { seedDemoClub } from '../seed/seedDemoClub';
import { selectDevFeed } from './selectDevFeed';
import { startLocalServer, type LocalServer } from './startLocalServer';

const variablesSchema = z.object({
  // The dev server shows sign-in codes, so only loopback reaches it unless HOST is set.
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  NATIONAL_NEWS_FEED_URL: z.url().optional(),
});

/** Creates, migrates and seeds the database, each only when needed. */
async function prepareDatabase(databaseUrl: string): Promise<void> {
  await ensureLocalDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await migrateDatabase(databaseUrl);
  const db = createDatabase(databaseUrl);
  try {
    const existingClub = await db.selectFrom('clubs').select('id').executeTakeFirst();
    if (!existingClub) await seedDemoClub(db, new Date());
  } finally {
    await db.destroy();
  }
}

export async function startDevServer(): Promise<LocalServer> {
  const { HOST, PORT, NATIONAL_NEWS_FEED_URL } = parseVariables(variablesSchema, process.env);
  await assertPortFree(PORT, 'PORT');
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const { feedUrl, feedReader } = selectDevFeed(NATIONAL_NEWS_FEED_URL);
  return startLocalServer({
    databaseUrl,
    clock: { now: () => new Date() },
    feedReader,
    config: { nationalNewsFeedUrl: feedUrl },
    host: HOST,
    port: PORT,
    hasWorker: true,
  });
}
