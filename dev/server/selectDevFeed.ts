import { createFeedReader } from '@server/adapters/feedReader';
import type { Clock, FeedReader } from '@server/dependencies';

import { FakeFeedReader } from './fakeAdapters';

export const fakeFeedUrl = 'https://example.org/hockey.xml';

const itemIntervalMs = 17 * 60 * 60 * 1000;

const fakeTitles = [
  'Three debutants in the women’s squad for the spring internationals',
  'Top league: the race for the last play-off place is down to two points',
  'Penalty corner trial extended to all under-18 competitions',
  'Zoë Hélder named goalkeeper of the season',
  'Waterless pitches: what the first ten clubs have learned',
  'Indoor finals sell out within an hour',
  'Record number of young referees pass their exam',
  'Next season’s match calendar is out',
];

/** Reads the real feed when `feedUrl` is set, and a fake one otherwise. */
export function selectDevFeed(
  clock: Clock,
  feedUrl?: string,
): { feedUrl: string; feedReader: FeedReader } {
  if (feedUrl) return { feedUrl, feedReader: createFeedReader() };
  const feedReader = new FakeFeedReader();
  feedReader.result = fakeTitles.map((title, index) => ({
    title,
    url: `https://example.org/hockey/${index + 1}`,
    publishedAt: new Date(clock.now().getTime() - index * itemIntervalMs).toISOString(),
  }));
  return { feedUrl: fakeFeedUrl, feedReader };
}
