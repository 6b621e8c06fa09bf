import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import fastq from 'fastq';

import type { ImportResult } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { ImportWorkerConfig } from '../../dependencies';
import { ApplicationError } from '../../errors';
import type { ImportRequest } from './runImport';

/** Keeps the thread between the previews of one file. */
const idleTimeoutMs = 30_000;

const defaultLimits = {
  /** Each queued import holds its file in memory. */
  maxQueueLength: 20,
  timeoutMs: 90_000,
  maxHeapMegabytes: 384,
};

export interface ImportTask {
  databaseUrl: string;
  context: Omit<MemberContext, 'db'>;
  request: ImportRequest;
}

/** An error loses its class between threads, so the worker returns its properties. */
export type ImportTaskResult =
  | { result: ImportResult }
  | { error: Pick<ApplicationError, 'code' | 'message' | 'details' | 'stack'> };

/** Runs one import at a time, in a worker thread with its own database connection. */
export class ImportPool {
  private readonly queue = fastq.promise((task: ImportTask) => this.runTask(task), 1);
  private readonly limits: typeof defaultLimits;
  private worker?: Worker;
  private idleTimer?: NodeJS.Timeout;

  constructor(
    private readonly config: ImportWorkerConfig,
    limits?: Partial<typeof defaultLimits>,
  ) {
    this.limits = { ...defaultLimits, ...limits };
  }

  private startWorker(): Worker {
    const worker = new Worker(this.config.moduleUrl, {
      resourceLimits: { maxOldGenerationSizeMb: this.limits.maxHeapMegabytes },
    });
    // An error ends the thread, and without a listener also the process.
    return worker.on('error', () => {
      if (this.worker === worker) this.worker = undefined;
    });
  }

  /** Exceeding a limit ends the thread. Its connection closes, which rolls back its transaction. */
  private async runTask(task: ImportTask): Promise<ImportTaskResult> {
    const { timeoutMs, maxHeapMegabytes } = this.limits;
    const signal = AbortSignal.timeout(timeoutMs);
    clearTimeout(this.idleTimer);
    this.worker ??= this.startWorker();
    try {
      this.worker.postMessage(task);
      const [result] = (await once(this.worker, 'message', { signal })) as [ImportTaskResult];
      this.idleTimer = setTimeout(() => void this.stopWorker(), idleTimeoutMs);
      return result;
    } catch (error) {
      await this.stopWorker();
      if (signal.aborted)
        throw new ApplicationError('tooLarge', `The import exceeded timeoutMs=${timeoutMs}`);
      if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new ApplicationError(
        'tooLarge',
        `The import exceeded maxHeapMegabytes=${maxHeapMegabytes}`,
      );
    }
  }

  async runImport(
    { now, secret, club, caller }: MemberContext,
    request: ImportRequest,
  ): Promise<ImportResult> {
    const { config, queue, limits } = this;
    if (queue.length() >= limits.maxQueueLength) {
      throw new ApplicationError(
        'rateLimited',
        `The import queue has reached maxQueueLength=${limits.maxQueueLength}`,
      );
    }
    const task = {
      databaseUrl: config.databaseUrl,
      context: { now, secret, club, caller },
      request,
    };
    const outcome = await queue.push(task);
    if ('result' in outcome) return outcome.result;
    const { code, message, details, stack } = outcome.error;
    throw Object.assign(new ApplicationError(code, message, details), { stack });
  }

  private async stopWorker(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }

  /** Discards the queued imports and ends the thread. */
  async destroy(): Promise<void> {
    this.queue.kill();
    await this.stopWorker();
  }
}
