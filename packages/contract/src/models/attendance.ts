import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../core/fields';
import { teamRoleSchema } from './team';

export const attendanceStateSchema = z.enum(['unknown', 'present', 'absent']);
export type AttendanceState = z.infer<typeof attendanceStateSchema>;

/** Counts players, substitutes and invited parents. Excludes staff. */
export const attendanceCountsSchema = z.object({
  present: z.int(),
  absent: z.int(),
  unknown: z.int(),
});
export type AttendanceCounts = z.infer<typeof attendanceCountsSchema>;

const participantGroupSchema = z.enum(['player', 'parent', 'staff']);
export type ParticipantGroup = z.infer<typeof participantGroupSchema>;

/** One person's answer to one activity. */
export const attendanceEntrySchema = z.object({
  memberId: idSchema,
  name: z.string(),
  /** The team on whose attendance list the person is. Null for a club event. */
  teamId: idSchema.nullable(),
  /** Everyone at a club event counts as a `player`. */
  group: participantGroupSchema,
  state: attendanceStateSchema,
  /** Readable by the member, their parents and the team's staff. */
  reason: z.string().optional(),
  /** The end of the absence period that gives `state`. Readable as `reason` is. */
  awayUntil: dateSchema.optional(),
});
export type AttendanceEntry = z.infer<typeof attendanceEntrySchema>;

/** A row of an attendance list. */
export const participantSchema = attendanceEntrySchema.extend({
  photoUrl: z.string().nullable(),
  roles: z.array(teamRoleSchema),
  isSubstitute: z.boolean(),
  /** For the team's staff: the latest reminder of a person who has not answered. */
  remindedAt: instantSchema.optional(),
  /** For the team's staff: set without an answer, when neither the person nor a parent has signed in. */
  isNotOnApp: z.boolean().optional(),
  /** Set for a keeper, and for a substitute who keeps goal in their own team. */
  isKeeper: z.boolean().optional(),
  /** The names of this person's children who play in the team. */
  childNames: z.array(z.string()),
  /** Whether the caller may change this answer now. */
  canAnswer: z.boolean(),
  /** Whether the caller may read and change `reason` and `reply`. */
  canReadReason: z.boolean().optional(),
  /** The reply to the event's `question`. */
  reply: z.string().optional(),
});
export type Participant = z.infer<typeof participantSchema>;

export function isCountedGroup(group: ParticipantGroup): boolean {
  return group !== 'staff';
}
