import { z } from 'zod';

import { instantSchema } from '../core/fields';

/** `url` is relative to the server's origin. */
export const downloadLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type DownloadLink = z.infer<typeof downloadLinkSchema>;

/** The query parameters that authorize the request of a `DownloadLink`. */
export const linkSignatureFields = {
  expiresAt: z.coerce.number<number>().int(),
  signature: z.string().max(100),
};
