import { z } from 'zod';

import { allowBlank, createTextSchema, idSchema, instantSchema } from '../core/fields';

// The schemas that the referee routes and the task routes share.

export const dutyErrors = { dutyChanged: 409 };

export const acceptanceBodySchema = z.object({
  /** The start as shown to the user. Another date gets `dutyChanged`. */
  expectedStartsAt: instantSchema.optional(),
});
export type AcceptanceBody = z.infer<typeof acceptanceBodySchema>;

export const declineBodySchema = acceptanceBodySchema.extend({
  reason: allowBlank(createTextSchema(140)).optional(),
});
export type DeclineBody = z.infer<typeof declineBodySchema>;

/** A member who declined a duty for the current date of its activity. */
export const dutyDeclineSchema = z.object({
  memberId: idSchema,
  name: z.string(),
  /** Only for those who assign the duty, the member and their parents. */
  reason: z.string().optional(),
});
export type DutyDecline = z.infer<typeof dutyDeclineSchema>;
