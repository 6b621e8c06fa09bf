import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchTextSchema,
} from '../core/fields';
import { activityTypeSchema } from '../models/activity';
import {
  attendanceCountsSchema,
  attendanceStateSchema,
  participantSchema,
} from '../models/attendance';

export const maxQueueDurationMs = 400 * 24 * 60 * 60 * 1000;

export const absenceReasonSchema = allowBlank(createTextSchema(140));
export const questionSchema = createTextSchema(120);
export const replySchema = allowBlank(createTextSchema(200));

const attendanceListKeySchema = z.object({
  itemType: activityTypeSchema,
  itemId: idSchema,
  /** Selects the side of an internal match. */
  teamId: idSchema.optional(),
});

/** These apply only to the list of a club event. */
const clubListOptionsSchema = z.object({
  state: attendanceStateSchema.optional(),
  search: searchTextSchema.optional(),
  /** The previous page's `nextCursor`, which contains a name. */
  cursor: createTextSchema(500).optional(),
});
export type ClubListOptions = z.infer<typeof clubListOptionsSchema>;

const savedAttendanceSchema = z.object({
  id: idSchema,
  itemType: activityTypeSchema,
  itemId: idSchema,
  memberId: idSchema,
  state: attendanceStateSchema,
  reason: z.string().optional(),
  /** The stored reply to the event's `question`. */
  reply: z.string().optional(),
  updatedAt: instantSchema,
  /** True when the stored answer or an absence period takes precedence over the request's. */
  isSuperseded: z.boolean(),
});
export type SavedAttendance = z.infer<typeof savedAttendanceSchema>;

export const attendanceErrors = {
  activityCancelled: 409,
  activityEnded: 403,
  activityMoved: 409,
  notParticipant: 403,
  questionChanged: 409,
};

export const attendanceRoutes = {
  getAttendance: defineRoute({
    method: 'GET',
    path: '/attendance',
    summary: "Read a team's attendance list for an activity, or a page of a club event's",
    access: 'member',
    query: attendanceListKeySchema.extend(clubListOptionsSchema.shape),
    response: createPageSchema(participantSchema).extend({
      attendanceCounts: attendanceCountsSchema.optional(),
    }),
  }),
  setAttendance: defineRoute({
    method: 'PUT',
    path: '/attendance',
    summary: "Set one person's answer and return the stored answer",
    access: 'member',
    body: attendanceListKeySchema.extend({
      memberId: idSchema,
      state: attendanceStateSchema,
      reason: absenceReasonSchema.optional(),
      /** Omitted, it keeps the stored reply. It is ignored when the event has no `question`. */
      reply: replySchema.optional(),
      /** The question that `reply` answers. The request is rejected when the event has another. */
      expectedQuestion: questionSchema.optional(),
      /** A default replaces no answer or absence period, and an older answer still replaces it. */
      isDefault: z.boolean().optional(),
      /** Send time minus tap time. The server subtracts it from its own clock. */
      queueDurationMs: z.int().min(0).max(maxQueueDurationMs).optional(),
      /** Increases on each device, so that a delayed request cannot overwrite a later one. */
      sequenceNumber: z.int().min(0).optional(),
      /** The client's `startsAt`. The answer is rejected when the activity's local date differs. */
      expectedStartsAt: instantSchema.optional(),
    }),
    response: savedAttendanceSchema,
  }),
};

export type AttendanceInput = z.output<typeof attendanceRoutes.setAttendance.body>;
