import { hash } from 'node:crypto';

import type { calendarFeedRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { ensureFeedUrl, findFeedUrl, revokeFeed } from './feedUrls';
import { getFeedContent } from './getFeedContent';
import { serializeFeed } from './serializeFeed';

export const calendarFeedHandlers: RouteHandlers<typeof calendarFeedRoutes> = {
  getCalendarFeed: async context => ({ url: await findFeedUrl(context) }),
  createCalendarFeed: async context => ({ url: await runInTransaction(context, ensureFeedUrl) }),
  revokeCalendarFeed: context => revokeFeed(context),

  async downloadCalendarFeed(context, { query, headers, reply }) {
    const content = await getFeedContent(context, query.token);
    // The default ETag hashes the body, whose DTSTAMP differs in every response.
    const etag = `W/"${hash('sha256', JSON.stringify(content), 'base64url')}"`;
    reply.header('etag', etag);
    if (headers['if-none-match'] !== etag) return serializeFeed(content, context.now);
    reply.status(304);
    return '';
  },
};
