import { z } from 'zod';

import { defineStoredValue } from '@data/storage/DeviceStorage';

/** A guest's only setting. The device's registration carries it to the server. */
export const storedIsGuestNewsEnabled = defineStoredValue({
  key: 'isGuestNewsEnabled',
  schema: z.boolean(),
  defaultValue: true,
});

export const storedIsPermissionSheetAnswered = defineStoredValue({
  key: 'isPermissionSheetAnswered',
  schema: z.boolean(),
  defaultValue: false,
});
