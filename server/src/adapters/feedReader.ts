import { parseRssFeed } from 'feedsmith';

import type { FeedReader } from '../dependencies';

export function createFeedReader(): FeedReader {
  return {
    async readFeed(feedUrl) {
      const response = await fetch(feedUrl);
      const { items = [] } = parseRssFeed(await response.text());
      return items.flatMap(({ title, link }) =>
        title && link ? { title, url: link, publishedAt: null } : [],
      );
    },
  };
}
