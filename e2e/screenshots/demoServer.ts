import type { DemoClub } from '@dev/seed/DemoClub';
import { seedDemoClub } from '@dev/seed/seedDemoClub';
import { selectDevFeed } from '@dev/server/selectDevFeed';
import type { TestServer } from '@dev/testing/TestServer';

const { feedUrl, feedReader } = selectDevFeed();

export const demoServerConfig = { nationalNewsFeedUrl: feedUrl };

/** Gives `server` the demo club and the dev feed. */
export async function seedDemoServer(server: TestServer): Promise<DemoClub> {
  server.feedReader.result = await feedReader.readFeed(feedUrl);
  return seedDemoClub(server.db, server.clock.now());
}
