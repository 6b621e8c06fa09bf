import { z } from 'zod';

import { instantSchema } from '../core/fields';

/** `url` is relative to the server's origin. */
export const downloadLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type DownloadLink = z.infer<typeof downloadLinkSchema>;

/** The query parameters that authorize a request without a session. */
export const linkSignatureFields = {
  /** Milliseconds since the epoch. */
  expiresAt: z.coerce.number<number>().int(),
  signature: z.string().max(100),
};
