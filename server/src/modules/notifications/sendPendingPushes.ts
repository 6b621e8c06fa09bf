import { sql } from 'kysely';

import type { DevicePlatform } from '@stickside/contract';

import { runInTransaction, type Database } from '../../db/database';
import type { JobDependencies, PushMessage, PushResult } from '../../dependencies';

/** Also the number of concurrent requests to one platform. */
const batchSize = 50;

interface ClaimedPush extends PushMessage {
  /** False when the device was deleted or changed owner after the fan-out. */
  isDeliverable: boolean;
}

interface Delivery {
  token: string;
  result: PushResult;
  errorMessage?: string;
}

async function claimPushes(db: Database, platform: DevicePlatform): Promise<ClaimedPush[]> {
  const { rows } = await sql<ClaimedPush>`
    with batch as (
      delete from pending_pushes
      where id = any(array(
        select id from pending_pushes where platform = ${platform}
        order by id limit ${batchSize} for update skip locked))
      returning *
    )
    select message_id as id, batch.platform, token, title, body, target as data,
      devices.id is not null as is_deliverable
    from batch
    left join devices
      on devices.id = batch.device_id and devices.session_id is not distinct from batch.session_id
    order by batch.id
  `.execute(db);
  return rows;
}

async function deliverPush(
  { pushSender }: JobDependencies,
  message: PushMessage,
): Promise<Delivery> {
  const { token } = message;
  try {
    return { token, result: await pushSender.sendPush(message) };
  } catch (error) {
    // The error's other properties can hold the token, which must stay out of the log.
    return { token, result: 'failed', errorMessage: String(error) };
  }
}

async function recordResults({ db, log }: JobDependencies, deliveries: Delivery[]): Promise<void> {
  for (const { token, result } of deliveries) {
    if (result === 'unregistered') {
      await db.deleteFrom('devices').where('token', '=', token).execute();
    } else if (result === 'rejected') {
      await db
        .updateTable('devices')
        .set({ isRejected: true })
        .where('token', '=', token)
        .execute();
    }
  }
  const reasons = deliveries.flatMap(({ result, errorMessage }) =>
    result === 'rejected' ? 'The token was rejected' : (errorMessage ?? []),
  );
  if (reasons.length > 0) {
    log.warn(
      { droppedCount: reasons.length, reasons: [...new Set(reasons)] },
      'Pushes were dropped',
    );
  }
}

/**
 * Sends the oldest pending pushes of `platform`, and returns whether more can remain. They are
 * claimed in a transaction: other instances skip them, and a crash makes them pending again.
 */
export async function sendPendingPushes(
  dependencies: JobDependencies,
  platform: DevicePlatform,
): Promise<boolean> {
  const { claimedCount, deliveries } = await runInTransaction(dependencies, async ({ db }) => {
    const pushes = await claimPushes(db, platform);
    const messages = pushes.flatMap(({ isDeliverable, ...message }) =>
      isDeliverable ? message : [],
    );
    return {
      claimedCount: pushes.length,
      deliveries: await Promise.all(messages.map(message => deliverPush(dependencies, message))),
    };
  });
  await recordResults({ ...dependencies, log: dependencies.log.child({ platform }) }, deliveries);
  return claimedCount === batchSize;
}
