import { createStore, type StoreApi } from 'zustand';

import { logError } from '@domain/errorLog';
import { EventChannel } from '@domain/EventChannel';
import type { Clock } from '@domain/services/deviceServices';
import {
  maxQueueDurationMs,
  type AttendanceState,
  type SavedAttendance,
} from '@stickside/contract';

import type { ApiClient, Credentials } from '../api/ApiClient';
import { ApiError, hasErrorCode, isRetryableError } from '../api/ApiError';
import { combineSubscriptions } from '../combineSubscriptions';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { storedOutbox, type OutboxState, type PendingAnswer } from './storedOutbox';

const firstRetryDelayMs = 1_000;
const maxRetryDelayMs = 60_000;

interface OutboxDependencies {
  storage: DeviceStorage;
  api: Pick<ApiClient, 'request'>;
  clock: Clock;
  getMemberId: () => string | undefined;
}

type AnswerKey = Pick<PendingAnswer, 'ownerId' | 'itemId' | 'memberId'>;

export function hasSameKey(first: AnswerKey, second: AnswerKey): boolean {
  return (
    first.ownerId === second.ownerId &&
    first.itemId === second.itemId &&
    first.memberId === second.memberId
  );
}

/** Stores each attendance tap until the server has saved or rejected it, and sends them in order. */
export class AttendanceOutbox {
  readonly store: StoreApi<OutboxState>;
  /** Counts the failed attempts since an answer was last removed. */
  readonly retryStore = createStore(() => ({ failureCount: 0 }));
  readonly answerSaved = new EventChannel<{ answer: PendingAnswer; saved: SavedAttendance }>();
  /** The answer was removed unsaved, after a non-retryable `error`. */
  readonly answerFailed = new EventChannel<{ answer: PendingAnswer; error: unknown }>();
  /** A replay has ended, with no pending answers or with a retry scheduled. */
  readonly replayEnded = new EventChannel();
  private isReplaying = false;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.store = dependencies.storage.getStore(storedOutbox);
  }

  /** Returns the signed-in member's pending answers, oldest first. */
  getPendingAnswers(): PendingAnswer[] {
    return this.store.getState().answers.filter(answer => this.isOwnerSignedIn(answer));
  }

  /** Queues `tap`, which replaces a pending answer for the same person and activity, and inherits its `reply`. */
  enqueueAnswer(tap: Omit<PendingAnswer, 'ownerId' | 'tappedAtMs' | 'sequenceNumber'>): void {
    const ownerId = this.dependencies.getMemberId();
    if (!ownerId) throw new Error('enqueueAnswer requires a signed-in member');
    const { answers, lastSequenceNumber } = this.store.getState();
    const tappedAtMs = this.dependencies.clock.now().getTime();
    // Derived from the time, so that it keeps increasing after the storage has been reset.
    const sequenceNumber = Math.max(tappedAtMs, lastSequenceNumber + 1);
    const replacedAnswer = answers.find(answer => hasSameKey(answer, { ...tap, ownerId }));
    const { previousState } = replacedAnswer ?? tap;
    const { reply, expectedQuestion } = tap.reply === undefined ? (replacedAnswer ?? tap) : tap;
    this.store.setState({
      lastSequenceNumber: sequenceNumber,
      answers: [
        ...answers.filter(answer => answer !== replacedAnswer),
        { ...tap, reply, expectedQuestion, previousState, ownerId, tappedAtMs, sequenceNumber },
      ],
    });
    void this.replay();
  }

  /** Sends the pending answers one by one. After a retryable error it retries with backoff. */
  async replay(): Promise<void> {
    if (this.isReplaying) return;
    this.isReplaying = true;
    clearTimeout(this.retryTimer);
    try {
      for (let answer = this.getNextAnswer(); answer; answer = this.getNextAnswer()) {
        if ((await this.processAnswer(answer)) === 'retry') {
          this.scheduleRetry();
          return;
        }
        this.retryStore.setState({ failureCount: 0 });
      }
    } finally {
      this.isReplaying = false;
      this.replayEnded.emit();
    }
  }

  /** Replays now, and resolves to whether the server has accepted every pending answer to `itemId`. */
  flushAnswers(itemId: string): Promise<boolean> {
    return new Promise(resolve => {
      const failedAnswers: PendingAnswer[] = [];
      const unsubscribe = combineSubscriptions([
        this.answerFailed.subscribe(({ answer }) => failedAnswers.push(answer)),
        this.replayEnded.subscribe(() => {
          unsubscribe();
          const unsavedAnswers = [...failedAnswers, ...this.getPendingAnswers()];
          resolve(unsavedAnswers.every(answer => answer.itemId !== itemId));
        }),
      ]);
      void this.replay();
    });
  }

  /** Removes the pending answers of `ownerId` without sending them. */
  discardAnswers(ownerId: string): void {
    this.store.setState(({ answers }) => ({
      answers: answers.filter(answer => answer.ownerId !== ownerId),
    }));
  }

  /** Allows sending again after `stop`. */
  start(): void {
    this.isStopped = false;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private getNextAnswer(): PendingAnswer | undefined {
    return this.isStopped ? undefined : this.getPendingAnswers()[0];
  }

  private isOwnerSignedIn({ ownerId }: PendingAnswer): boolean {
    return ownerId === this.dependencies.getMemberId();
  }

  /** Emits nothing once the owner's session has ended, because listeners store `answer` on the device. */
  private async processAnswer(answer: PendingAnswer): Promise<'removed' | 'retry'> {
    try {
      const saved = await this.sendAnswer(answer);
      if (this.isOwnerSignedIn(answer)) this.answerSaved.emit({ answer, saved });
      this.removeAnswer(answer, saved.state);
    } catch (error) {
      // After a 401 the answer is sent in its owner's next session.
      if (isRetryableError(error) || hasErrorCode(error, 'unauthenticated')) return 'retry';
      if (!this.isOwnerSignedIn(answer)) return 'retry';
      if (!(error instanceof ApiError))
        logError(`setAttendance failed for itemType=${answer.itemType}`, error);
      this.removeAnswer(answer, answer.previousState);
      this.answerFailed.emit({ answer, error });
    }
    return 'removed';
  }

  /** Makes one attempt, without changing the queue. */
  sendAnswer(answer: PendingAnswer, credentials?: Credentials): Promise<SavedAttendance> {
    const { api, clock } = this.dependencies;
    const { itemType, itemId, memberId, teamId, state, reason, sequenceNumber, expectedStartsAt } =
      answer;
    const elapsedMs = clock.now().getTime() - answer.tappedAtMs;
    const queueDurationMs = Math.min(Math.max(elapsedMs, 0), maxQueueDurationMs);
    const body = {
      itemType,
      itemId,
      memberId,
      teamId: teamId ?? undefined,
      state,
      reason,
      reply: answer.reply,
      expectedQuestion: answer.expectedQuestion,
      isDefault: answer.isDefault,
      sequenceNumber,
      expectedStartsAt,
      queueDurationMs,
    };
    return api.request('setAttendance', { body }, credentials);
  }

  /** Removes `sentAnswer`. An answer that replaced it in flight gets `serverState` as `previousState`. */
  private removeAnswer(sentAnswer: PendingAnswer, serverState: AttendanceState): void {
    this.store.setState(({ answers }) => ({
      answers: answers
        .filter(answer => answer.sequenceNumber !== sentAnswer.sequenceNumber)
        .map(answer =>
          hasSameKey(answer, sentAnswer) ? { ...answer, previousState: serverState } : answer,
        ),
    }));
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const { failureCount } = this.retryStore.getState();
    this.retryStore.setState({ failureCount: failureCount + 1 });
    const delayMs = Math.min(firstRetryDelayMs * 2 ** failureCount, maxRetryDelayMs);
    this.retryTimer = setTimeout(() => void this.replay(), delayMs);
  }
}
