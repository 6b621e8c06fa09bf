import { z } from 'zod';

import { logError } from '@domain/errorLog';
import type { TokenStorage, Unsubscribe } from '@domain/services/deviceServices';

import type { ApiClient } from './api/ApiClient';
import { isRetryableError } from './api/ApiError';
import type { Connectivity } from './Connectivity';
import type { AttendanceOutbox } from './outbox/AttendanceOutbox';
import { pendingAnswerSchema } from './outbox/storedOutbox';
import { parseJson } from './parseJson';

const retryDelayMs = 30_000;

const signOutSchema = z.object({
  token: z.string(),
  /** The answers that were in the outbox at the sign-out. */
  answers: z.array(pendingAnswerSchema).catch([]),
});
type PendingSignOut = z.infer<typeof signOutSchema>;

interface Dependencies {
  signOutStorage: TokenStorage;
  api: ApiClient;
  connectivity: Connectivity;
  outbox: AttendanceOutbox;
}

function rethrowIfRetryable(error: unknown): void {
  if (isRetryableError(error)) throw error;
}

/** Keeps each session that has ended on the device in secure storage, until the server has ended it. */
export class PendingSignOuts {
  private isReplaying = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(
    private readonly dependencies: Dependencies,
    private signOuts: PendingSignOut[],
  ) {}

  static async restore(dependencies: Dependencies): Promise<PendingSignOuts> {
    const text = await dependencies.signOutStorage.readToken().catch(() => null);
    const signOuts = z
      .array(signOutSchema)
      .catch([])
      .parse(parseJson(text ?? ''));
    return new PendingSignOuts(dependencies, signOuts);
  }

  /** Replays now, and whenever the app comes online. */
  start(): Unsubscribe {
    void this.replay();
    const unsubscribe = this.dependencies.connectivity.store.subscribe(() => void this.replay());
    return () => {
      unsubscribe();
      clearTimeout(this.retryTimer);
    };
  }

  async enqueueSignOut(signOut: PendingSignOut): Promise<void> {
    await this.storeSignOuts([...this.signOuts, signOut]);
    void this.replay();
  }

  private async replay(): Promise<void> {
    if (this.isReplaying || !this.dependencies.connectivity.isOnline()) return;
    this.isReplaying = true;
    clearTimeout(this.retryTimer);
    try {
      while (this.signOuts[0]) {
        await this.sendSignOut(this.signOuts[0]);
        await this.storeSignOuts(this.signOuts.slice(1));
      }
    } catch {
      this.retryTimer = setTimeout(() => void this.replay(), retryDelayMs);
    } finally {
      this.isReplaying = false;
    }
  }

  /** A retry repeats every answer, which the server recognizes by its `sequenceNumber`. */
  private async sendSignOut({ token, answers }: PendingSignOut): Promise<void> {
    const { api, outbox } = this.dependencies;
    const credentials = { token, clubId: undefined };
    for (const answer of answers)
      await outbox.sendAnswer(answer, credentials).catch(rethrowIfRetryable);
    await api.request('signOut', {}, credentials).catch(rethrowIfRetryable);
  }

  /** After a failed write, `signOuts` stay in memory. */
  private async storeSignOuts(signOuts: PendingSignOut[]): Promise<void> {
    const { signOutStorage } = this.dependencies;
    this.signOuts = signOuts;
    try {
      if (signOuts.length > 0) await signOutStorage.writeToken(JSON.stringify(signOuts));
      else await signOutStorage.clearToken();
    } catch (error) {
      logError('Writing signOutStorage failed', error);
    }
  }
}
