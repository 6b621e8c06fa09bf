import { sql } from 'kysely';

import type { DevicePlatform } from '@stickside/contract';

import type { Database } from '../../db/database';

// graphile-worker keeps the job of a crashed process locked for four hours. These jobs therefore
// carry no notification: each processes whichever rows are pending, and can safely run twice.

/** The job has no key, because callers' transactions would wait for each other on that row. */
export async function addFanOutJob(db: Database): Promise<void> {
  await sql`select from graphile_worker.add_job('fanOutNotifications')`.execute(db);
}

/** At most one such job waits per platform. Its flag lets the worker skip a busy platform. */
export async function addSendJob(db: Database, platform: DevicePlatform): Promise<void> {
  await sql`
    select from graphile_worker.add_job('sendPushes', ${JSON.stringify({ platform })},
      job_key => ${`sendPushes:${platform}`}, flags => ${[platform]})
  `.execute(db);
}
