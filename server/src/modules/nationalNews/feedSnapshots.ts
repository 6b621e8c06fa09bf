import type { FeedItem } from '../../dependencies';
import type { PublicContext } from '../../http/legacyContext';

const refreshIntervalMs = 15 * 60_000;
const retryIntervalMs = 30_000;

export interface FeedSnapshot {
  items: FeedItem[];
  fetchedAt: Date | null;
  nextRefreshAt: Date;
}

export function findSnapshot(
  { db }: PublicContext,
  feedUrl: string,
): Promise<FeedSnapshot | undefined> {
  return db
    .selectFrom('feedSnapshots')
    .select(['items', 'fetchedAt', 'nextRefreshAt'])
    .where('feedUrl', '=', feedUrl)
    .$castTo<FeedSnapshot>()
    .executeTakeFirst();
}

/** Returns true for one request among all instances, and schedules the retry in case it fails. */
async function claimRefresh({ db, now }: PublicContext, feedUrl: string): Promise<boolean> {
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
export async function refreshSnapshot(context: PublicContext, feedUrl: string): Promise<void> {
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
    log.warn({ reason: String(error) }, 'The national news feed could not be refreshed');
  }
}
