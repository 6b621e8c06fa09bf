import { z } from 'zod';

import { dayMs } from '../core/durations';
import { allowBlank, createTextSchema, idSchema, instantSchema } from '../core/fields';

/** At most `maxCount` ids. Duplicates are removed. */
export function createIdListSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite(ids => [...new Set(ids)]);
}

/** Changes a list of ids item by item, so that the other items stay as they are stored. */
export function createIdListChangesSchema(
  maxCount: number,
): z.ZodObject<Record<keyof IdListChanges, z.ZodOptional<z.ZodArray<typeof idSchema>>>> {
  const idsSchema = createIdListSchema(maxCount).optional();
  return z.object({ addedIds: idsSchema, removedIds: idsSchema });
}

export interface IdListChanges {
  addedIds?: string[];
  removedIds?: string[];
}

export const maxActivityLocationCount = 50;
export const activityLocationIdsSchema = createIdListSchema(maxActivityLocationCount);
export const activityLocationChangesSchema = createIdListChangesSchema(maxActivityLocationCount);

export const cancelActivityBodySchema = z.object({
  reason: allowBlank(createTextSchema(140)).optional(),
});

/** Selects the side of an internal match. Defaults to the caller's side. */
export const sideSelectionSchema = z.object({ teamId: idSchema.optional() });

/** A refinement that rejects an `endsAt` at or before `startsAt`, when both are present. */
export function checkTimeOrder(
  { startsAt, endsAt }: { startsAt?: string; endsAt?: string },
  context: z.RefinementCtx,
): void {
  if (startsAt && endsAt && Date.parse(endsAt) <= Date.parse(startsAt)) {
    context.addIssue({ code: 'custom', path: ['endsAt'], message: 'endBeforeStart' });
  }
}

/** The instants from `from` up to, not including, `to`: at most `maxDayCount` days. */
export function createInstantRangeSchema(
  maxDayCount: number,
): z.ZodObject<{ from: typeof instantSchema; to: typeof instantSchema }> {
  // A range of whole local days is an hour longer when daylight saving time ends within it.
  const maxDurationMs = maxDayCount * dayMs + 60 * 60 * 1000;
  return z.object({ from: instantSchema, to: instantSchema }).superRefine((range, context) => {
    const durationMs = Date.parse(range.to) - Date.parse(range.from);
    if (durationMs < 0 || durationMs > maxDurationMs) {
      const message = durationMs < 0 ? 'endBeforeStart' : `rangeTooLong:${maxDayCount}`;
      context.addIssue({ code: 'custom', path: ['to'], message });
    }
  });
}

/** A member's participation in another activity that overlaps in time. */
export const clashSchema = z.object({
  type: z.enum(['plays', 'trains', 'referees', 'away']),
  startsAt: instantSchema,
});
export type Clash = z.infer<typeof clashSchema>;
