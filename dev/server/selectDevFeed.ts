import { createFeedReader } from '@server/adapters/feedReader';
import type { FeedReader } from '@server/dependencies';

import { FakeFeedReader } from './FakeFeedReader';

/** Reads the real feed when `feedUrl` is set, and a fake one otherwise. */
export function selectDevFeed(feedUrl?: string): { feedUrl: string; feedReader: FeedReader } {
  if (feedUrl) return { feedUrl, feedReader: createFeedReader() };
  return { feedUrl: 'https://example.org/hockey.xml', feedReader: new FakeFeedReader() };
}
