import { setTimeout } from 'node:timers/promises';

import type { nationalNewsRoutes } from '@stickside/contract';

import type { PublicContext, RouteHandlers } from '../../http/legacyContext';
import { findSnapshot, refreshSnapshot, type FeedSnapshot } from './feedSnapshots';

const firstReadTimeoutMs = 2_000;

/** Stale-while-revalidate: a request waits for the feed, briefly, only when there is no copy. */
async function loadSnapshot(
  context: PublicContext,
  feedUrl: string,
): Promise<FeedSnapshot | undefined> {
  const snapshot = await findSnapshot(context, feedUrl);
  if (snapshot && snapshot.nextRefreshAt > context.now) return snapshot;
  const refresh = refreshSnapshot(context, feedUrl);
  if (snapshot?.fetchedAt) return snapshot;
  await Promise.race([refresh, setTimeout(firstReadTimeoutMs, undefined, { ref: false })]);
  return findSnapshot(context, feedUrl);
}

export const nationalNewsHandlers: RouteHandlers<typeof nationalNewsRoutes> = {
  async listNationalNews(context) {
    const feedUrl = context.config.nationalNewsFeedUrl;
    const snapshot = feedUrl ? await loadSnapshot(context, feedUrl) : undefined;
    return {
      items: snapshot?.items ?? [],
      isConfigured: Boolean(feedUrl),
      fetchedAt: snapshot?.fetchedAt?.toISOString() ?? null,
    };
  },
};
