import { z } from 'zod';

import { idSchema } from '../core/fields';
import { attendanceStateSchema } from './attendance';

/** A match has a `squad` from this many days before its date. */
export const squadDayCount = 7;

/** What one side of a match requires. `attendanceCounts.present` is the number of its players. */
export const squadSchema = z.object({
  requiredPlayerCount: z.int().optional(),
  /** The keepers on the attendance list. Empty when the team has no keeper of its own. */
  keepers: z.array(z.object({ memberId: idSchema, state: attendanceStateSchema })),
});
export type Squad = z.infer<typeof squadSchema>;
