import type { DemoClub } from '@dev/seed/DemoClub';
import { seedDemoClub } from '@dev/seed/seedDemoClub';
import { fakeFeedUrl, selectDevFeed } from '@dev/server/selectDevFeed';
import type { TestServer } from '@dev/testing/TestServer';

export const demoServerConfig = { nationalNewsFeedUrl: fakeFeedUrl };

/** Gives `server` the demo club and the dev feed. */
export async function seedDemoServer(server: TestServer): Promise<DemoClub> {
  const { feedUrl, feedReader } = selectDevFeed(server.clock);
  server.feedReader.result = await feedReader.readFeed(feedUrl);
  return seedDemoClub(server.db, server.clock.now());
}
