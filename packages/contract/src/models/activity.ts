import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../core/fields';
import { attendanceCountsSchema, attendanceEntrySchema, participantSchema } from './attendance';
import { memberReferenceSchema } from './member';
import { squadSchema } from './squad';
import { teamReferenceSchema } from './team';

export const activityTypeSchema = z.enum(['match', 'training', 'event']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

const activityStatusSchema = z.enum(['scheduled', 'cancelled', 'played']);
export type ActivityStatus = z.infer<typeof activityStatusSchema>;

export const taskStateSchema = z.enum(['open', 'assigned', 'accepted', 'done']);
export type TaskState = z.infer<typeof taskStateSchema>;

/** A top-level location with those of its sub-locations that the activity uses. */
const activityLocationSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string().nullable(),
  /** The navigation target: the first sub-location with coordinates, else the location itself. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Set for a location that belongs to the event's team. */
  isTeamOnly: z.boolean().optional(),
  subLocations: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type ActivityLocation = z.infer<typeof activityLocationSchema>;

/** One team in a match. `teamId` is null for another club's team. */
const fixtureSideSchema = z.object({ teamId: idSchema.nullable(), name: z.string() });
export type FixtureSide = z.infer<typeof fixtureSideSchema>;

const fixtureSchema = z.object({ home: fixtureSideSchema, away: fixtureSideSchema });
export type Fixture = z.infer<typeof fixtureSchema>;

/**
 * An activity as every list shows it. An optional field is omitted when it has no value, does not
 * apply to `itemType`, or is not readable by the caller.
 */
export const activitySummarySchema = z.object({
  id: idSchema,
  itemType: activityTypeSchema,
  status: activityStatusSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  isTimeKnown: z.boolean(),
  /** The club's team; the caller's side in an internal match; null when neither is the club's. */
  team: teamReferenceSchema.nullable(),
  locations: z.array(activityLocationSchema),
  cancelReason: z.string().optional(),
  // Matches
  fixture: fixtureSchema.optional(),
  isPractice: z.boolean().optional(),
  scoreHome: z.int().optional(),
  scoreAway: z.int().optional(),
  meetAt: instantSchema.optional(),
  // Trainings
  trainers: z.array(memberReferenceSchema).optional(),
  // Events
  title: z.string().optional(),
  /** The date by which answers are requested. A later answer is still accepted. */
  answerDeadline: dateSchema.optional(),
});
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

const dutySchema = z.object({
  type: z.enum(['referee', 'task']),
  memberId: idSchema,
  /** The task's title. */
  title: z.string().optional(),
  /** `assigned` until the holder accepts. */
  state: taskStateSchema.optional(),
});
export type Duty = z.infer<typeof dutySchema>;

const familyEntrySchema = attendanceEntrySchema.extend({
  /** Only in an internal match: the meeting time of this person's side. */
  meetAt: instantSchema.optional(),
});

/** The current positions of a league match's teams, where the standings list them. */
export const matchPositionsSchema = z.object({
  home: z.int().optional(),
  away: z.int().optional(),
});
export type MatchPositions = z.infer<typeof matchPositionsSchema>;

/** An activity with the duties and answers of the caller and their children. */
export const agendaItemSchema = activitySummarySchema.extend({
  /** Equal to `id`, under the name that the attendance routes use. */
  itemId: idSchema,
  /** False for a match that is on the agenda only because its team is a favourite. */
  isPersonal: z.boolean(),
  /** The previous start, for 7 days after a move. It has no `startsAt` when the time was not known. */
  movedFrom: z.object({ date: dateSchema, startsAt: instantSchema.optional() }).optional(),
  /** Only on the Home of a caller without personal teams. */
  positions: matchPositionsSchema.optional(),
  duties: z.array(dutySchema),
  /** The caller and their children, where they are on an attendance list. */
  attendance: z.array(familyEntrySchema),
  /** Whether the caller may change the answers in `attendance` now. */
  canAnswer: z.boolean(),
  /** Of `team`. Omitted when the activity is cancelled or the caller may not read it. */
  attendanceCounts: attendanceCountsSchema.optional(),
  /** For the staff of `team`, in the week before a match. Omitted when the team requires nothing. */
  squad: squadSchema.optional(),
});
export type AgendaItem = z.infer<typeof agendaItemSchema>;

/** The fields shared by the details of a match, a training and an event. */
export const activityDetailSchema = agendaItemSchema.extend({
  locationIds: z.array(idSchema),
  /** The attendance list of `team`. Omitted when the caller may not read it. */
  participants: z.array(participantSchema).optional(),
  canEdit: z.boolean(),
  /** Whether the caller may cancel the activity, or restore it when it is cancelled. */
  canCancel: z.boolean(),
  /** Whether the caller may answer for everyone in `participants`. */
  canAnswerForAll: z.boolean().optional(),
  /** Whether the caller may send a reminder now. */
  canRemind: z.boolean(),
  /** For staff: the time of the last reminder, while it blocks the next one. */
  remindedAt: instantSchema.optional(),
});
export type ActivityDetail = z.infer<typeof activityDetailSchema>;
