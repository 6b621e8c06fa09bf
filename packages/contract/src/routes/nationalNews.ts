import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { createListSchema } from '../core/fields';

export const nationalNewsItemSchema = z.object({
  title: z.string(),
  url: z.string(),
  publishedAt: z.string().nullable(),
});
export type NationalNewsItem = z.infer<typeof nationalNewsItemSchema>;

export const nationalNewsRoutes = {
  listNationalNews: defineRoute({
    method: 'GET',
    path: '/national-news',
    summary: 'List the latest snapshot of the national news feed',
    access: 'public',
    response: createListSchema(nationalNewsItemSchema).extend({
      isConfigured: z.boolean(),
      /** The time of the last successful fetch. Null until a fetch succeeds. */
      fetchedAt: z.string().nullable(),
    }),
  }),
};
