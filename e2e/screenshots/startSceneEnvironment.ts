import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { seedDemoClub } from '@dev/seed/seedDemoClub';
import { fakeFeedUrl, selectDevFeed } from '@dev/server/selectDevFeed';
import { startTestServer } from '@dev/testing/TestServer';
import { migrateDatabase } from '@server/db/migrateDatabase';

import { startPhoneHost } from '../support/startPhoneHost';
import type { SceneEnvironment } from './openScene';

/** Starts a server with the demo club and the dev feed, and a browser for the built preview. */
export async function startSceneEnvironment(
  previewDirectory: string,
): Promise<SceneEnvironment & { stop: () => Promise<void> }> {
  const cleanups: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }

  try {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    await migrateDatabase(database.url);
    const server = await startTestServer(database.url, { nationalNewsFeedUrl: fakeFeedUrl });
    cleanups.push(server.stop);
    server.feedReader.result = await selectDevFeed(server.clock).feedReader.readFeed(fakeFeedUrl);
    const demo = await seedDemoClub(server.db, server.clock.now());
    const host = await startPhoneHost(server, previewDirectory);
    cleanups.push(host.stop);
    return { openPhone: host.openPhone, server, demo, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
