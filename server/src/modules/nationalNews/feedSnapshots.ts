import { setTimeout } from 'node:timers/promises';

import type { Selectable } from 'kysely';

import { nationalNewsItemSchema, type RouteOutput } from '@stickside/contract';

import type { Database } from '../../db/database';
import type { FeedSnapshots } from '../../db/tables';
import type { FeedReader, Log } from '../../dependencies';
import { FeedResponseError } from '../../FeedResponseError';

const refreshIntervalMs = 15 * 60_000;
const initialBackoffMs = 30_000;
const maxBackoffMs = 60 * 60_000;
const maxRetryAfterMs = 24 * 60 * 60_000;
const firstReadTimeoutMs = 2_000;

const storedItemsSchema = nationalNewsItemSchema.array();

interface FeedContext {
  db: Database;
  now: Date;
  feedReader: FeedReader;
  log: Pick<Log, 'warn'>;
}

type FeedSnapshot = Selectable<FeedSnapshots>;

function findSnapshot(db: Database, feedUrl: string): Promise<FeedSnapshot | undefined> {
  return db
    .selectFrom('feedSnapshots')
    .selectAll()
    .where('feedUrl', '=', feedUrl)
    .executeTakeFirst();
}

/**
 * Returns true for one request among all instances. It schedules the retry before the read, so that
 * the backoff also holds when the instance exits during the read.
 */
async function claimRefresh(
  { db, now }: FeedContext,
  feedUrl: string,
  failureCount: number,
): Promise<boolean> {
  const backoffMs = Math.min(initialBackoffMs * 2 ** failureCount, maxBackoffMs);
  const values = {
    attemptCount: failureCount + 1,
    nextRefreshAt: new Date(now.getTime() + backoffMs),
  };
  const claimedRow = await db
    .insertInto('feedSnapshots')
    .values({ feedUrl, ...values })
    .onConflict(conflict =>
      conflict
        .column('feedUrl')
        .doUpdateSet(values)
        .where('feedSnapshots.nextRefreshAt', '<=', now),
    )
    .returning('feedUrl')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

/** Has no effect when the backoff is longer than `retryAfterMs`. */
async function postponeRefresh(
  { db, now }: FeedContext,
  feedUrl: string,
  retryAfterMs: number,
): Promise<void> {
  const nextRefreshAt = new Date(now.getTime() + Math.min(retryAfterMs, maxRetryAfterMs));
  await db
    .updateTable('feedSnapshots')
    .set({ nextRefreshAt })
    .where('feedUrl', '=', feedUrl)
    .where('nextRefreshAt', '<', nextRefreshAt)
    .execute();
}

async function storeFeedItems(context: FeedContext, feedUrl: string): Promise<void> {
  const { db, now, feedReader } = context;
  const items = await feedReader.readFeed(feedUrl).catch(async (error: unknown) => {
    if (error instanceof FeedResponseError && error.retryAfterMs) {
      await postponeRefresh(context, feedUrl, error.retryAfterMs);
    }
    throw error;
  });
  const nextRefreshAt = new Date(now.getTime() + refreshIntervalMs);
  await db
    .updateTable('feedSnapshots')
    .set({ items: JSON.stringify(items), fetchedAt: now, attemptCount: 0, nextRefreshAt })
    .where('feedUrl', '=', feedUrl)
    .execute();
}

/** Reads the feed into its snapshot. Never rejects: a failure is logged and keeps the snapshot. */
async function refreshSnapshot(
  context: FeedContext,
  feedUrl: string,
  failureCount: number,
): Promise<void> {
  try {
    if (await claimRefresh(context, feedUrl, failureCount)) await storeFeedItems(context, feedUrl);
  } catch (error) {
    context.log.warn(
      { reason: String(error), attemptCount: failureCount + 1 },
      'Refreshing the national news feed failed',
    );
  }
}

/** Stale-while-revalidate. Waits up to `firstReadTimeoutMs` for the feed while `fetchedAt` is null. */
async function loadSnapshot(
  context: FeedContext,
  feedUrl: string,
): Promise<FeedSnapshot | undefined> {
  const snapshot = await findSnapshot(context.db, feedUrl);
  if (snapshot && snapshot.nextRefreshAt > context.now) return snapshot;
  const refresh = refreshSnapshot(context, feedUrl, snapshot?.attemptCount ?? 0);
  if (snapshot?.fetchedAt) return snapshot;
  await Promise.race([refresh, setTimeout(firstReadTimeoutMs, undefined, { ref: false })]);
  return findSnapshot(context.db, feedUrl);
}

export async function listNationalNews(
  context: FeedContext,
  feedUrl: string | undefined,
): Promise<RouteOutput<'listNationalNews'>> {
  const snapshot = feedUrl ? await loadSnapshot(context, feedUrl) : undefined;
  return {
    items: storedItemsSchema.parse(snapshot?.items ?? []),
    isConfigured: Boolean(feedUrl),
    fetchedAt: snapshot?.fetchedAt?.toISOString() ?? null,
  };
}
