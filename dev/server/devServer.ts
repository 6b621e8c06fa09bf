import { z } from 'zod';

import { createDatabase } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrateDatabase';
import { systemClock } from '@server/dependencies';
import { parseVariables, portSchema } from '@server/environment';

import { ensureLocalDatabase, getDatabaseUrl } from '../database/localDatabases';
import { assertPortFree } from '../ports';
import { seedDemoClub } from '../seed/seedDemoClub';
import { selectDevFeed } from './selectDevFeed';
import { startLocalServer, type LocalServer } from './startLocalServer';

const variablesSchema = z.object({
  // The dev server exposes sign-in codes, so it binds to loopback unless HOST is set.
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  NATIONAL_NEWS_FEED_URL: z.url().optional(),
});

/** Creates the dev database unless it exists. Returns its URL. */
export async function ensureDevDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  await ensureLocalDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  return databaseUrl;
}

/** Creates, migrates and seeds the dev database, each only when needed. Returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = await ensureDevDatabase();
  await migrateDatabase(databaseUrl);
  const db = createDatabase(databaseUrl);
  try {
    const existingClub = await db.selectFrom('clubs').select('id').executeTakeFirst();
    if (!existingClub) await seedDemoClub(db, new Date());
  } finally {
    await db.destroy();
  }
  return databaseUrl;
}

export async function startDevServer(): Promise<LocalServer> {
  const { HOST, PORT, NATIONAL_NEWS_FEED_URL } = parseVariables(variablesSchema, process.env);
  await assertPortFree(PORT, 'PORT');
  const databaseUrl = await prepareDevDatabase();
  const { feedUrl, feedReader } = selectDevFeed(systemClock, NATIONAL_NEWS_FEED_URL);
  return startLocalServer({
    databaseUrl,
    clock: systemClock,
    feedReader,
    config: { nationalNewsFeedUrl: feedUrl },
    host: HOST,
    port: PORT,
    hasWorker: true,
  });
}
