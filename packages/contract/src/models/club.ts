import { z } from 'zod';

import { idSchema } from '../core/fields';

export const clubModulesSchema = z.object({
  chat: z.boolean(),
  hours: z.boolean(),
  food: z.boolean(),
});

export const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  shortName: z.string().nullable(),
  address: z.string().nullable(),
  /** Relative to the server's origin, like every file URL. */
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  privacyPolicyUrl: z.string().nullable(),
  modules: clubModulesSchema,
});
export type Club = z.infer<typeof clubSchema>;
