import { sql, type ExpressionBuilder } from 'kysely';

import { groupBy, type DevicePlatform, type NotificationTarget } from '@stickside/contract';

import { runInTransaction, type Transaction } from '../../db/database';
import { matchAnyId, matchAnyRow } from '../../db/expressions';
import type { PendingPushes } from '../../db/tables';
import type { JobDependencies, PushResult } from '../../dependencies';
import { PushServiceError } from '../../PushServiceError';
import { addRetryJob, addSendJob } from './pushJobs';
import { getNextAttemptTime, isInRetryWindow, retryWindowMs } from './pushRetries';

/** Also the number of concurrent requests to one platform. */
const batchSize = 50;

/** `agenda` is the target of a summary, which can be about any activity. */
const activityTargetTypes: NotificationTarget['type'][] = ['agenda', 'match', 'training', 'event'];

type ClaimedPush = Awaited<ReturnType<typeof claimPushes>>[number];

interface Delivery {
  push: ClaimedPush;
  result: PushResult;
  errorMessage?: string;
  /** Set when the push stays pending. */
  retry?: { failureCount: number; firstAttemptAt: Date; nextAttemptAt: Date };
}

/** Holds for equal targets, and for a summary and a push about one activity. */
function areTargetsRelated(
  eb: ExpressionBuilder<Record<'earlier' | 'push', PendingPushes>, 'earlier' | 'push'>,
) {
  const types = [eb.ref('earlier.target'), eb.ref('push.target')].map(
    target => sql<string>`${target} ->> 'type'`,
  );
  return eb('earlier.target', '=', eb.ref('push.target')).or(
    eb.and([
      eb.or(types.map(type => eb(type, '=', 'agenda'))),
      ...types.map(type => eb(type, 'in', activityTargetTypes)),
    ]),
  );
}

/**
 * Selects the due pushes, first attempts before retries. A push waits for the retry of an earlier
 * one with the same device and a related target, so that "Cancelled" never arrives after "Back on".
 */
function selectDuePushIds(db: Transaction, platform: DevicePlatform, now: Date) {
  return db
    .selectFrom('pendingPushes as push')
    .select('id')
    .where('platform', '=', platform)
    .where('nextAttemptAt', '<=', now)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('pendingPushes as earlier')
            .select('earlier.id')
            .whereRef('earlier.deviceId', '=', 'push.deviceId')
            .where(areTargetsRelated)
            .whereRef('earlier.id', '<', 'push.id')
            .where('earlier.failureCount', '>', sql.lit(0)),
        ),
      ),
    )
    .orderBy('nextAttemptAt')
    .orderBy('id');
}

/** Locks and returns a batch. `token` is null when the device was deleted or changed owner. */
function claimPushes(db: Transaction, platform: DevicePlatform, now: Date) {
  const batchIds = selectDuePushIds(db, platform, now)
    .limit(sql.lit(batchSize))
    .forUpdate()
    .skipLocked();
  return db
    .selectFrom('pendingPushes')
    .leftJoin('devices', join =>
      join
        .onRef('devices.id', '=', 'pendingPushes.deviceId')
        .onRef('devices.sessionId', 'is not distinct from', 'pendingPushes.sessionId'),
    )
    .selectAll('pendingPushes')
    .select('token')
    .where('pendingPushes.id', '=', matchAnyRow(batchIds))
    .orderBy('pendingPushes.id')
    .execute();
}

async function deliverPush(
  { pushSender, clock }: JobDependencies,
  push: ClaimedPush,
): Promise<Delivery> {
  const { messageId: id, platform, token, title, body } = push;
  const firstAttemptAt = push.firstAttemptAt ?? clock.now();
  if (token === null) return { push, result: 'failed' };
  if (push.expiresAt && push.expiresAt <= clock.now()) {
    const errorMessage = `The push expired at ${push.expiresAt.toISOString()}`;
    return { push, result: 'failed', errorMessage };
  }
  if (!isInRetryWindow(firstAttemptAt, clock.now())) {
    const errorMessage = `The push exceeded retryWindowMs=${retryWindowMs}`;
    return { push, result: 'failed', errorMessage };
  }
  try {
    const data = push.target as NotificationTarget;
    const result = await pushSender.sendPush({ id, platform, token, title, body, data });
    return {
      push,
      result,
      ...(result === 'rejected' && { errorMessage: 'The token was rejected' }),
    };
  } catch (error) {
    const serviceError = error instanceof PushServiceError ? error : undefined;
    const failureCount = push.failureCount + 1;
    const nextAttemptAt = getNextAttemptTime(clock.now(), failureCount, serviceError?.retryAfterMs);
    const isRetried =
      (serviceError?.isRetryable ?? true) && isInRetryWindow(firstAttemptAt, nextAttemptAt);
    return {
      push,
      result: 'failed',
      // The error's other properties can hold the token, which must stay out of the log.
      errorMessage: String(error),
      retry: isRetried ? { failureCount, firstAttemptAt, nextAttemptAt } : undefined,
    };
  }
}

async function updateQueue(db: Transaction, deliveries: Delivery[]): Promise<void> {
  const completedIds = deliveries.flatMap(({ push, retry }) => (retry ? [] : push.id));
  await db
    .deleteFrom('pendingPushes')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(completedIds))))
    .execute();
  for (const { push, retry } of deliveries) {
    if (retry) await db.updateTable('pendingPushes').set(retry).where('id', '=', push.id).execute();
  }
}

async function updateDevices({ db }: JobDependencies, deliveries: Delivery[]): Promise<void> {
  const matchDevices = (expectedResult: PushResult) =>
    matchAnyId(
      deliveries.flatMap(({ push, result }) => (result === expectedResult ? push.deviceId : [])),
    );
  await db.deleteFrom('devices').where('id', '=', matchDevices('unregistered')).execute();
  await db
    .updateTable('devices')
    .set({ isRejected: true })
    .where('id', '=', matchDevices('rejected'))
    .execute();
}

function logFailures(
  { log }: JobDependencies,
  platform: DevicePlatform,
  deliveries: Delivery[],
): void {
  const failures = deliveries.filter(({ errorMessage }) => errorMessage !== undefined);
  if (failures.length === 0) return;
  const retriedCount = failures.filter(({ retry }) => retry).length;
  const droppedCount = failures.length - retriedCount;
  const reasons = [...new Set(failures.map(({ errorMessage }) => errorMessage))];
  log.warn(
    { platform, droppedCount, retriedCount, reasons },
    droppedCount > 0 ? 'Pushes were dropped' : 'Pushes will be retried',
  );
}

/**
 * Sends one batch of the due pushes of `platform`, and queues the job for the next. The batch is
 * locked in a transaction: other instances skip it, and a crash leaves it pending.
 */
export async function sendPendingPushes(
  dependencies: JobDependencies,
  platform: DevicePlatform,
): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();
  const deliveries = await runInTransaction(dependencies, async ({ db: transaction }) => {
    const pushes = await claimPushes(transaction, platform, now);
    // Concurrent requests can arrive in any order, so a device's later pushes wait for the next batch.
    const firstPushes = [...groupBy(pushes, push => push.deviceId).values()].map(([push]) => push);
    const results = await Promise.all(firstPushes.map(push => deliverPush(dependencies, push)));
    await updateQueue(transaction, results);
    return results;
  });
  if (deliveries.length === 0) {
    await addRetryJob({ db, now }, platform);
    return;
  }
  logFailures(dependencies, platform, deliveries);
  await updateDevices(dependencies, deliveries);
  await addSendJob(db, platform);
}
