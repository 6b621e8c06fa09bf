import { z } from 'zod';

import {
  activityTypeSchema,
  attendanceEntrySchema,
  attendanceStateSchema,
  idSchema,
  instantSchema,
} from '@stickside/contract';

import { defineStoredValue } from '../storage/DeviceStorage';

const queuedAnswerSchema = attendanceEntrySchema.extend({
  itemType: activityTypeSchema,
  itemId: idSchema,
  expectedStartsAt: instantSchema,
  previousState: attendanceStateSchema,
  /** The member who tapped. The answer is sent only in their session. */
  ownerId: idSchema,
  tappedAtMs: z.number(),
  sequenceNumber: z.int(),
});
export type QueuedAnswer = z.infer<typeof queuedAnswerSchema>;

const outboxSchema = z.object({
  lastSequenceNumber: z.int().catch(0),
  // An element that fails `queuedAnswerSchema` is dropped, and the valid ones are kept.
  answers: z
    .array(z.unknown())
    .transform(values => values.flatMap(value => queuedAnswerSchema.safeParse(value).data ?? [])),
});
export type OutboxState = z.infer<typeof outboxSchema>;

export const storedOutbox = defineStoredValue({
  key: 'outbox',
  schema: outboxSchema,
  defaultValue: { lastSequenceNumber: 0, answers: [] },
});
