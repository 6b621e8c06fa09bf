import { sql } from 'kysely';

import type { DevicePlatform, NotificationTarget } from '@stickside/contract';

import { runInTransaction, type Transaction } from '../../db/database';
import { matchAnyRow } from '../../db/expressions';
import type { JobDependencies, PushMessage, PushResult } from '../../dependencies';

/** Also the number of concurrent requests to one platform. */
const batchSize = 50;

interface Delivery {
  token: string;
  result: PushResult;
  errorMessage?: string;
}

/** Deletes and returns a batch. `token` is null when the device was deleted or changed owner. */
function claimPushes(db: Transaction, platform: DevicePlatform) {
  const oldestIds = db
    .selectFrom('pendingPushes')
    .select('id')
    .where('platform', '=', platform)
    .orderBy('id')
    .limit(sql.lit(batchSize))
    .forUpdate()
    .skipLocked();
  return db
    .with('batch', creator =>
      creator.deleteFrom('pendingPushes').where('id', '=', matchAnyRow(oldestIds)).returningAll(),
    )
    .selectFrom('batch')
    .leftJoin('devices', join =>
      join
        .onRef('devices.id', '=', 'batch.deviceId')
        .onRef('devices.sessionId', 'is not distinct from', 'batch.sessionId'),
    )
    .select(['messageId as id', 'token', 'title', 'body', 'target'])
    .orderBy('batch.id')
    .execute();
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
 * Sends the oldest pending pushes of `platform`, and returns whether the batch was full. They
 * are claimed in a transaction: other instances skip them, and a crash makes them pending again.
 */
export async function sendPendingPushes(
  dependencies: JobDependencies,
  platform: DevicePlatform,
): Promise<boolean> {
  const { claimedCount, deliveries } = await runInTransaction(dependencies, async ({ db }) => {
    const pushes = await claimPushes(db, platform);
    const messages = pushes.flatMap(({ token, target, ...push }) =>
      token === null ? [] : { ...push, platform, token, data: target as NotificationTarget },
    );
    return {
      claimedCount: pushes.length,
      deliveries: await Promise.all(messages.map(message => deliverPush(dependencies, message))),
    };
  });
  await recordResults({ ...dependencies, log: dependencies.log.child({ platform }) }, deliveries);
  return claimedCount === batchSize;
}
