import { z } from 'zod';

import {
  activitySummarySchema,
  activityTypeSchema,
  attendanceEntrySchema,
  attendanceStateSchema,
  idSchema,
  instantSchema,
} from '@stickside/contract';

import { defineStoredValue } from '../storage/DeviceStorage';

export const pendingAnswerSchema = attendanceEntrySchema.extend({
  itemType: activityTypeSchema,
  itemId: idSchema,
  expectedStartsAt: instantSchema,
  /** Names the activity after a rejection, when it may no longer exist. Release 1.0.0 stored none. */
  activity: activitySummarySchema.pick({ fixture: true, team: true, title: true }).optional(),
  reply: z.string().optional(),
  /** The question that `reply` answers. */
  expectedQuestion: z.string().optional(),
  isDefault: z.boolean().optional(),
  previousState: attendanceStateSchema,
  /** The member who tapped. The answer is sent only in their session. */
  ownerId: idSchema,
  tappedAtMs: z.number(),
  sequenceNumber: z.int(),
});
export type PendingAnswer = z.infer<typeof pendingAnswerSchema>;

const outboxSchema = z.object({
  lastSequenceNumber: z.int().catch(0),
  // An element that fails `pendingAnswerSchema` is dropped, and the valid ones are kept.
  answers: z
    .array(z.unknown())
    .transform(values => values.flatMap(value => pendingAnswerSchema.safeParse(value).data ?? [])),
});
export type OutboxState = z.infer<typeof outboxSchema>;

export const storedOutbox = defineStoredValue({
  key: 'outbox',
  schema: outboxSchema,
  defaultValue: { lastSequenceNumber: 0, answers: [] },
});
