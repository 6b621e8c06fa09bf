import { Logger, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';

import { devicePlatformSchema, type DevicePlatform } from '@stickside/contract';

import type { JobDependencies } from '../dependencies';
import { sendQueuedMail } from '../modules/auth/mailJobs';
import { sendNextInvitation } from '../modules/invitations/sendNextInvitation';
import { sendPendingPushes } from '../modules/notifications/sendPendingPushes';
import { scheduledJobs } from './scheduledJobs';

const sendPayloadSchema = z.object({ platform: devicePlatformSchema });

// graphile-worker logs every completed job as info.
const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

/** Returns the tasks and settings of a graphile-worker runner on `pgPool`. */
export function buildRunnerOptions(pgPool: pg.Pool, dependencies: JobDependencies): RunnerOptions {
  const { db, clock, log } = dependencies;
  const busyPlatforms = new Set<DevicePlatform>();
  let runningMailCount = 0;

  async function runMailTask(sendMail: () => Promise<void>): Promise<void> {
    runningMailCount += 1;
    try {
      await sendMail();
    } finally {
      runningMailCount -= 1;
    }
  }

  return {
    pgPool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[logLevels[level]](message)),
    // Keeps a push service or mail server that hangs from occupying every job slot.
    forbiddenFlags: () => [...busyPlatforms, ...(runningMailCount > 0 ? ['mail'] : [])],
    // Without batching, a connection lost while a job is released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      ...Object.fromEntries(
        scheduledJobs.map(({ name, run }) => [name, () => run({ db, now: clock.now() })]),
      ),
      sendMail: (payload, { job }) =>
        runMailTask(() => sendQueuedMail(dependencies, payload, job.attempts)),
      sendInvitation: () => runMailTask(() => sendNextInvitation(dependencies)),
      async sendPushes(payload) {
        const { platform } = sendPayloadSchema.parse(payload);
        busyPlatforms.add(platform);
        try {
          await sendPendingPushes(dependencies, platform);
        } finally {
          busyPlatforms.delete(platform);
        }
      },
    },
  };
}
