import { hash } from 'node:crypto';

import type { BaseContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';

const windowDurationMs = 60 * 60 * 1000;

export interface HourlyLimit {
  key: string;
  maxPerHour: number;
}

/** Builds the key of a counter for personal `values`, which it hashes because it outlives a deleted account. */
export function buildHashedKey(counterName: string, values: string[]): string {
  return `${counterName}:${hash('sha256', values.join('\n'), 'base64url')}`;
}

/** Adds `increment` to the hourly counter `key`, which all instances share, and returns its value. */
export async function incrementHitCount(
  { db, now }: BaseContext,
  key: string,
  increment: number,
): Promise<number> {
  const { hitCount } = await db
    .insertInto('rateLimits')
    .values({ key, hitCount: increment, windowEndsAt: new Date(now.getTime() + windowDurationMs) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(eb => {
        const whenWindowIsOpen = eb.case().when('rateLimits.windowEndsAt', '>', now);
        return {
          hitCount: whenWindowIsOpen
            .then(eb('rateLimits.hitCount', '+', increment))
            .else(eb.ref('excluded.hitCount'))
            .end(),
          windowEndsAt: whenWindowIsOpen
            .then(eb.ref('rateLimits.windowEndsAt'))
            .else(eb.ref('excluded.windowEndsAt'))
            .end(),
        };
      }),
    )
    .returning('hitCount')
    .executeTakeFirstOrThrow();
  return hitCount;
}

/** Locks the hourly counter `key`, creating it if necessary, and returns its value. */
export function lockHitCount(context: BaseContext<Transaction>, key: string): Promise<number> {
  return incrementHitCount(context, key, 0);
}

/** Opens a window of `durationMs` under `key`, unless one is open. `endsAt` is the end of either. */
export async function acquireWindow(
  { db, now }: BaseContext<Transaction>,
  key: string,
  durationMs: number,
): Promise<{ isAcquired: boolean; endsAt: Date }> {
  const windowEndsAt = new Date(now.getTime() + durationMs);
  const newWindow = await db
    .insertInto('rateLimits')
    .values({ key, hitCount: 1, windowEndsAt })
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet({ windowEndsAt })
        .where('rateLimits.windowEndsAt', '<=', now),
    )
    .returning('key')
    .executeTakeFirst();
  if (newWindow) return { isAcquired: true, endsAt: windowEndsAt };
  const openWindow = await db
    .selectFrom('rateLimits')
    .select('windowEndsAt')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return { isAcquired: false, endsAt: openWindow.windowEndsAt };
}

export async function resetHitCount({ db }: BaseContext, key: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', key).execute();
}

/** Counts one request under `key`, and throws `rateLimited` above `maxPerHour`. */
export async function enforceHourlyLimit(
  context: BaseContext,
  key: string,
  maxPerHour: number,
): Promise<void> {
  const hitCount = await incrementHitCount(context, key, 1);
  if (hitCount > maxPerHour) {
    throw new ApplicationError(
      'rateLimited',
      `hitCount=${hitCount} exceeds maxPerHour=${maxPerHour}`,
    );
  }
}

/** Subtracts a hit that `enforceHourlyLimit` allowed at `now`, unless a new window has begun. */
export async function refundHit(
  { db, now }: BaseContext,
  key: string,
  maxPerHour: number,
): Promise<void> {
  await db
    .updateTable('rateLimits')
    // The hits above `maxPerHour` are rejected requests.
    .set(eb => ({ hitCount: eb(eb.fn<number>('least', ['hitCount', eb.val(maxPerHour)]), '-', 1) }))
    .where('key', '=', key)
    .where('hitCount', '>', 0)
    .where('windowEndsAt', '<=', new Date(now.getTime() + windowDurationMs))
    .execute();
}
