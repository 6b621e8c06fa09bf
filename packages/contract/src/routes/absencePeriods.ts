import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { dayMs } from '../core/durations';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  dryRunQuerySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../core/fields';
import { heldDutyTypeSchema } from './admin';
import { absenceReasonSchema } from './attendance';

const maxAbsenceDayCount = 366;
/** For each member, of the periods that have not ended. */
export const maxAbsencePeriodCount = 30;

const absencePeriodSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  /** Both dates are in the club's time zone, and part of the period. */
  startDate: dateSchema,
  endDate: dateSchema,
  reason: z.string().nullable(),
});
export type AbsencePeriod = z.infer<typeof absencePeriodSchema>;

const familyIdsSchema = z.array(idSchema).min(1).max(30);

export const absencePeriodBodySchema = z.object({
  /** The caller and their children. */
  memberIds: familyIdsSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  reason: absenceReasonSchema.optional(),
});
export type AbsencePeriodInput = z.output<typeof absencePeriodBodySchema>;

/** Returns the validation code for `endDate`, or undefined for a valid range. */
export function findAbsenceRangeError(
  { startDate, endDate }: Pick<AbsencePeriod, 'startDate' | 'endDate'>,
  today: string,
): string | undefined {
  if (endDate < startDate) return 'endBeforeStart';
  if (endDate < today) return 'pastDate';
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / dayMs + 1;
  return dayCount > maxAbsenceDayCount ? `rangeTooLong:${maxAbsenceDayCount}` : undefined;
}

const absenceChangeSchema = createListSchema(absencePeriodSchema).extend({
  /** The answers to upcoming activities that become absent. */
  absentCount: z.int(),
  /** The answers to upcoming activities that are no longer absent. */
  restoredCount: z.int(),
  /** The upcoming duties on the added days, earliest first. A task has a `title`. */
  duties: z.array(
    z.object({
      type: heldDutyTypeSchema,
      title: z.string().optional(),
      memberId: idSchema,
      startsAt: instantSchema,
    }),
  ),
  /** The members who are notified of `duties`, or of a dropout shortly before a match. */
  notifiedCount: z.int(),
});
export type AbsenceChange = z.infer<typeof absenceChangeSchema>;

export const absencePeriodErrors = {
  /** `limit` is `maxAbsencePeriodCount`. */
  tooManyAbsencePeriods: 409,
};

const saveRoute = {
  path: '/absence-periods',
  access: 'member',
  query: dryRunQuerySchema,
  response: absenceChangeSchema,
} as const;

export const absencePeriodRoutes = {
  listAbsencePeriods: defineRoute({
    method: 'GET',
    path: '/absence-periods',
    summary: "List the family's absence periods that have not ended, earliest first",
    access: 'member',
    response: createListSchema(absencePeriodSchema),
  }),
  createAbsencePeriods: defineRoute({
    ...saveRoute,
    method: 'POST',
    summary: 'Add an absence period for each member. One with the same dates is reused',
    body: absencePeriodBodySchema.extend({
      /** A request with the same value replaces the periods of this one. */
      idempotencyKey: createTextSchema(100).optional(),
    }),
  }),
  updateAbsencePeriods: defineRoute({
    ...saveRoute,
    method: 'PATCH',
    summary: 'Change the periods `ids` together. `memberIds` adds and removes members',
    body: absencePeriodBodySchema.partial().extend({ ids: familyIdsSchema }),
  }),
  deleteAbsencePeriod: defineRoute({
    method: 'DELETE',
    path: '/absence-periods/:id',
    summary: 'Remove an absence period, which restores the earlier answers',
    access: 'member',
    params: idParamsSchema,
  }),
};
