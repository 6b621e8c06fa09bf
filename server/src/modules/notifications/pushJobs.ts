import { sql } from 'kysely';

import type { DevicePlatform } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { Database } from '../../db/database';

// graphile-worker keeps the job of a crashed process locked for four hours. These jobs therefore
// carry no notification: each processes whichever rows are pending, and can safely run twice.

/** The job has no key, because callers' transactions would wait for each other on that row. */
export async function addFanOutJob(db: Database): Promise<void> {
  await db.selectNoFrom(sql`graphile_worker.add_job('fanOutNotifications')`.as('job')).execute();
}

/** At most one job waits per `jobKey`. Its flag lets the worker skip a busy platform. */
async function addPlatformJob(
  db: Database,
  platform: DevicePlatform,
  { jobKey, delayMs }: { jobKey: string; delayMs: number },
): Promise<void> {
  const payload = JSON.stringify({ platform });
  const runAt = sql`now() + ${delayMs} * interval '1 millisecond'`;
  // eslint-disable-next-line no-restricted-syntax -- job_key and run_at are named arguments, not columns.
  const job = sql`graphile_worker.add_job('sendPushes', ${payload}, job_key => ${jobKey}, run_at => ${runAt}, flags => ${[platform]})`;
  await db.selectNoFrom(job.as('job')).execute();
}

export function addSendJob(db: Database, platform: DevicePlatform): Promise<void> {
  return addPlatformJob(db, platform, { jobKey: `sendPushes:${platform}`, delayMs: 0 });
}

/** Queues a job for the first retry after `now`. With the key of `addSendJob` it would postpone that job. */
export async function addRetryJob(
  { db, now }: BaseContext,
  platform: DevicePlatform,
): Promise<void> {
  const nextPush = await db
    .selectFrom('pendingPushes')
    .select('nextAttemptAt')
    .where('platform', '=', platform)
    .where('nextAttemptAt', '>', now)
    .orderBy('nextAttemptAt')
    .limit(1)
    .executeTakeFirst();
  if (!nextPush) return;
  const delayMs = nextPush.nextAttemptAt.getTime() - now.getTime();
  await addPlatformJob(db, platform, { jobKey: `retryPushes:${platform}`, delayMs });
}
