import { sql } from 'kysely';

import type { DevicePlatform } from '@stickside/contract';

import type { Database } from '../../db/database';

// graphile-worker keeps the job of a crashed process locked for four hours. These jobs therefore
// carry no notification: each processes whichever rows are pending, and can safely run twice.

/** The job has no key, because callers' transactions would wait for each other on that row. */
export async function addFanOutJob(db: Database): Promise<void> {
  await db.selectNoFrom(sql`graphile_worker.add_job('fanOutNotifications')`.as('job')).execute();
}

/** At most one such job waits per platform. Its flag lets the worker skip a busy platform. */
export async function addSendJob(db: Database, platform: DevicePlatform): Promise<void> {
  const payload = JSON.stringify({ platform });
  const jobKey = `sendPushes:${platform}`;
  // eslint-disable-next-line no-restricted-syntax -- job_key is a named argument, not a column.
  const job = sql`graphile_worker.add_job('sendPushes', ${payload}, job_key => ${jobKey}, flags => ${[platform]})`;
  await db.selectNoFrom(job.as('job')).execute();
}
