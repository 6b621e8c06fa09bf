import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type { Selectable } from 'kysely';

import { nationalNewsItemSchema, type RouteOutput } from '@stickside/contract';

import type { Database } from '../../db/database';
import type { FeedSnapshots } from '../../db/tables';
import type { FeedReader } from '../../dependencies';

const refreshIntervalMs = 15 * 60_000;
const retryIntervalMs = 30_000;
const firstReadTimeoutMs = 2_000;

const storedItemsSchema = nationalNewsItemSchema.array();

interface FeedContext {
  db: Database;
  now: Date;
  feedReader: FeedReader;
  log: Pick<FastifyBaseLogger, 'warn'>;
}

type FeedSnapshot = Selectable<FeedSnapshots>;

function findSnapshot(db: Database, feedUrl: string): Promise<FeedSnapshot | undefined> {
  return db
    .selectFrom('feedSnapshots')
    .selectAll()
    .where('feedUrl', '=', feedUrl)
    .executeTakeFirst();
}

/** Returns true for one request among all instances, and schedules the retry in case it fails. */
async function claimRefresh({ db, now }: FeedContext, feedUrl: string): Promise<boolean> {
  const nextRefreshAt = new Date(now.getTime() + retryIntervalMs);
  const claimedRow = await db
    .insertInto('feedSnapshots')
    .values({ feedUrl, nextRefreshAt })
    .onConflict(conflict =>
      conflict
        .column('feedUrl')
        .doUpdateSet({ nextRefreshAt })
        .where('feedSnapshots.nextRefreshAt', '<=', now),
    )
    .returning('feedUrl')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

/** Reads the feed into its snapshot. Never rejects: a failure is logged and keeps the snapshot. */
async function refreshSnapshot(context: FeedContext, feedUrl: string): Promise<void> {
  const { db, now, feedReader, log } = context;
  try {
    if (!(await claimRefresh(context, feedUrl))) return;
    const items = JSON.stringify(await feedReader.readFeed(feedUrl));
    await db
      .updateTable('feedSnapshots')
      .set({ items, fetchedAt: now, nextRefreshAt: new Date(now.getTime() + refreshIntervalMs) })
      .where('feedUrl', '=', feedUrl)
      .execute();
  } catch (error) {
    log.warn(
      { reason: String(error), retryIntervalMs },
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
  const refresh = refreshSnapshot(context, feedUrl);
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
