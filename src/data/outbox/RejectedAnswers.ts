import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { EventChannel } from '@domain/EventChannel';
import type { Unsubscribe } from '@domain/services/deviceServices';
import { errorStatuses, type ErrorCode } from '@stickside/contract';

import { ApiError } from '../api/ApiError';
import { combineSubscriptions } from '../combineSubscriptions';
import { defineStoredValue, type DeviceStorage } from '../storage/DeviceStorage';
import { hasSameKey, type AttendanceOutbox } from './AttendanceOutbox';
import { pendingAnswerSchema, type PendingAnswer } from './storedOutbox';

/** The server's error code, or `superseded` when it has kept an answer with another state. */
const causeSchema = z
  .enum([...(Object.keys(errorStatuses) as ErrorCode[]), 'superseded'])
  .catch('internal');

const rejectedAnswerSchema = pendingAnswerSchema
  .omit({ reason: true, reply: true })
  .extend({ cause: causeSchema });
export type RejectedAnswer = z.infer<typeof rejectedAnswerSchema>;

const storedRejectedAnswers = defineStoredValue({
  key: 'rejectedAnswers',
  schema: z.array(rejectedAnswerSchema),
  defaultValue: [],
});

/** Stores each answer that the server did not save, until its owner dismisses or replaces it. */
export class RejectedAnswers {
  readonly store: StoreApi<RejectedAnswer[]>;
  /** Emits the rejections of one replay together. */
  readonly answersRejected = new EventChannel<RejectedAnswer[]>();
  private readonly unreportedAnswers: RejectedAnswer[] = [];

  constructor(storage: DeviceStorage) {
    this.store = storage.getStore(storedRejectedAnswers);
  }

  start(outbox: AttendanceOutbox): Unsubscribe {
    return combineSubscriptions([
      outbox.answerFailed.subscribe(({ answer, error }) =>
        this.addAnswer(answer, error instanceof ApiError ? error.code : 'internal'),
      ),
      outbox.answerSaved.subscribe(({ answer, saved }) => {
        // An answer with the state `unknown` carries only a reply.
        if (saved.state === answer.state || answer.state === 'unknown')
          this.removeAnswers(other => hasSameKey(other, answer));
        else this.addAnswer(answer, 'superseded');
      }),
      outbox.replayEnded.subscribe(() => {
        const answers = this.unreportedAnswers.splice(0);
        if (answers.length > 0) this.answersRejected.emit(answers);
      }),
    ]);
  }

  listAnswers(ownerId: string): RejectedAnswer[] {
    return this.store.getState().filter(answer => answer.ownerId === ownerId);
  }

  dismissAnswers(ownerId: string): void {
    this.removeAnswers(answer => answer.ownerId === ownerId);
  }

  private addAnswer(answer: PendingAnswer, cause: string): void {
    const rejectedAnswer = rejectedAnswerSchema.parse({ ...answer, cause });
    const otherAnswers = this.store.getState().filter(other => !hasSameKey(other, answer));
    this.store.setState([...otherAnswers, rejectedAnswer], true);
    this.unreportedAnswers.push(rejectedAnswer);
  }

  private removeAnswers(predicate: (answer: RejectedAnswer) => boolean): void {
    const answers = this.store.getState();
    if (!answers.some(predicate)) return;
    const remainingAnswers = answers.filter(answer => !predicate(answer));
    this.store.setState(remainingAnswers, true);
  }
}
