import { z } from 'zod';

import { legacyCalendarKey } from '@domain/services/CalendarService';
import { idSchema, instantSchema } from '@stickside/contract';

import { defineStoredValue } from '../storage/DeviceStorage';

const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('synced'), itemCount: z.int(), syncedAt: instantSchema }),
  z.object({ status: z.enum(['failed', 'accessDenied', 'noSource']) }),
]);

const calendarKeySchema = z.object({
  /** The member who enabled sync. */
  memberId: idSchema.nullable(),
  /** Null until a run has prepared the member's calendar. */
  calendarId: z.string().nullable(),
});

const syncStateSchema = calendarKeySchema.extend({
  enabled: z.boolean(),
  /** True while the member's events are still in the calendar of version 1.0.0. */
  ownsLegacyCalendar: z.boolean(),
  /** A key stays until its calendar is removed, which can fail and needs calendar access. */
  pendingRemovals: z.array(calendarKeySchema),
  /** The calendar's event id for each item id. */
  eventMap: z.record(z.string(), z.string()),
  lastResult: syncResultSchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** The state as version 1.0.0 stored it. */
const legacyStateSchema = syncStateSchema
  .pick({ enabled: true, memberId: true, eventMap: true, lastResult: true })
  .extend({ isRemovalPending: z.boolean() })
  .transform(({ isRemovalPending, ...state }): SyncState => ({
    ...state,
    calendarId: null,
    ownsLegacyCalendar: state.memberId !== null,
    pendingRemovals: isRemovalPending ? [legacyCalendarKey] : [],
  }));

export const storedSyncState = defineStoredValue({
  key: 'calendarSync',
  schema: z.union([syncStateSchema, legacyStateSchema]),
  defaultValue: {
    enabled: false,
    memberId: null,
    calendarId: null,
    ownsLegacyCalendar: false,
    pendingRemovals: [],
    eventMap: {},
    lastResult: null,
  },
});
