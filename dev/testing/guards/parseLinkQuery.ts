import type { z } from 'zod';

import type { DownloadLink } from '@stickside/contract';

export function parseLinkQuery<Query>(link: DownloadLink, querySchema: z.ZodType<Query>): Query {
  return querySchema.parse(Object.fromEntries(new URLSearchParams(link.url.split('?')[1])));
}
