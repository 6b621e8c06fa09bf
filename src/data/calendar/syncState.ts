import { z } from 'zod';

import { idSchema, instantSchema } from '@stickside/contract';

import { defineStoredValue } from '../storage/DeviceStorage';

const syncResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('synced'), itemCount: z.int(), syncedAt: instantSchema }),
  z.object({ status: z.enum(['failed', 'accessDenied']) }),
]);

const syncStateSchema = z.object({
  enabled: z.boolean(),
  /** The member who enabled sync. */
  memberId: idSchema.nullable(),
  /** Stays true until the calendar is removed, which can fail and needs calendar access. */
  isRemovalPending: z.boolean(),
  /** The calendar's event id for each item id. */
  eventMap: z.record(z.string(), z.string()),
  lastResult: syncResultSchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const storedSyncState = defineStoredValue({
  key: 'calendarSync',
  schema: syncStateSchema,
  defaultValue: {
    enabled: false,
    memberId: null,
    isRemovalPending: false,
    eventMap: {},
    lastResult: null,
  },
});
