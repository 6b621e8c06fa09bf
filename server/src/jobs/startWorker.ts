import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { parseCronItems, run } from 'graphile-worker';
import type pg from 'pg';

import { createDatabase, createPool } from '../db/database';
import type { JobDependencies } from '../dependencies';
import { addFanOutJob } from '../modules/notifications/pushJobs';
import { buildRunnerOptions } from './buildRunnerOptions';
import { scheduledJobs } from './scheduledJobs';

/** One job per platform, one for mail, and one for the other tasks. */
const concurrency = 4;
const restartDelayMs = 1_000;

const parsedCronItems = parseCronItems(
  scheduledJobs.map(({ name, schedule, maxAttempts }) => ({
    task: name,
    match: schedule,
    options: { maxAttempts },
  })),
);

interface Worker {
  /** Resolves when the running jobs have finished. Pending work stays in the database. */
  stop: () => Promise<void>;
}

/** Runs jobs until `stopRequest` resolves or the runner loses the database. */
async function runJobs(
  pool: pg.Pool,
  dependencies: JobDependencies,
  stopRequest: Promise<unknown>,
): Promise<void> {
  await addFanOutJob(dependencies.db);
  const runner = await run({
    ...buildRunnerOptions(pool, dependencies),
    concurrency,
    parsedCronItems,
  });
  try {
    await Promise.race([stopRequest, runner.promise, once(runner.events, 'worker:getJob:error')]);
  } finally {
    // `stop` rejects when the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

/**
 * Runs jobs continuously, and restarts after a database failure. It has its own connections, so
 * that a slow job never holds one that a request needs.
 */
export function startWorker(
  databaseUrl: string,
  dependencies: Omit<JobDependencies, 'db'>,
): Worker {
  const pool = createPool(databaseUrl);
  const db = createDatabase(databaseUrl);
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        await runJobs(pool, { ...dependencies, db }, stopRequest);
      } catch (error) {
        dependencies.log.error(
          `The job runner restarts in ${restartDelayMs} ms after ${String(error)}`,
        );
      }
      await Promise.race([stopRequest, setTimeout(restartDelayMs)]);
    }
    await Promise.all([pool.end(), db.destroy()]);
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
