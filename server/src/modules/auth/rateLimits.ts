import { sql } from 'kysely';

import { ApplicationError } from '../../errors';
import type { PublicContext } from '../../http/legacyContext';

const windowDurationMs = 60 * 60 * 1000;

/**
 * Adds `increment` to the hourly counter `key`, which all instances share, and returns its value.
 * In a transaction it also locks the counter.
 */
export async function incrementHitCount(
  { db, now }: Pick<PublicContext, 'db' | 'now'>,
  key: string,
  increment: number,
): Promise<number> {
  const isWindowOpen = sql`rate_limits.window_ends_at > ${now}`;
  const { hitCount } = await db
    .insertInto('rateLimits')
    .values({ key, hitCount: increment, windowEndsAt: new Date(now.getTime() + windowDurationMs) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        hitCount: sql`excluded.hit_count + case when ${isWindowOpen} then rate_limits.hit_count else 0 end`,
        windowEndsAt: sql`case when ${isWindowOpen} then rate_limits.window_ends_at else excluded.window_ends_at end`,
      }),
    )
    .returning('hitCount')
    .executeTakeFirstOrThrow();
  return hitCount;
}

/** Counts one request under `key`, and throws 429 beyond `maxPerHour`. */
export async function enforceHourlyLimit(
  context: Pick<PublicContext, 'db' | 'now'>,
  key: string,
  maxPerHour: number,
): Promise<void> {
  if ((await incrementHitCount(context, key, 1)) > maxPerHour) {
    throw new ApplicationError(
      'rateLimited',
      `The limit of ${maxPerHour} requests an hour is reached`,
    );
  }
}
