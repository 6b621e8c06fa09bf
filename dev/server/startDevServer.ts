import { z } from 'zod';

import { systemClock } from '@server/adapters/systemClock';
import { parseVariables, portSchema } from '@server/environment';

import { assertPortFree } from '../assertPortFree';
import { prepareDevDatabase } from '../database/prepareDevDatabase';
import { selectDevFeed } from './selectDevFeed';
import { startLocalServer, type LocalServer } from './startLocalServer';

const variablesSchema = z.object({
  // The dev server shows sign-in codes, so only loopback reaches it unless HOST is set.
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  NATIONAL_NEWS_FEED_URL: z.url().optional(),
});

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
