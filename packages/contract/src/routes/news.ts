import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  allowBlank,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../core/fields';
import { storedFileSchema } from './files';
import { sponsorSchema } from './sponsors';

const maxNewsTitleLength = 120;
const maxNewsBodyLength = 20_000;
export const maxNewsAttachmentCount = 10;
const maxRemovedAttachmentCount = 100;

const commonFieldsSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  title: z.string(),
  /** The list size in a list, and the full size in a detail. */
  imageUrl: z.string().nullable(),
  publishedAt: z.string(),
  pushSent: z.boolean(),
});

const newsSummarySchema = commonFieldsSchema.extend({
  excerpt: z.string(),
  attachmentCount: z.int(),
});
export type NewsSummary = z.infer<typeof newsSummarySchema>;

const newsItemSchema = commonFieldsSchema.extend({
  body: z.string(),
  imageFileId: idSchema.nullable(),
  attachments: z.array(storedFileSchema),
  canEdit: z.boolean(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

const newsBodySchema = z.object({
  title: createTextSchema(maxNewsTitleLength),
  /** Plain text. It may be empty, for an item that is only a photo or a document. */
  body: allowBlank(createTextSchema(maxNewsBodyLength)).transform(text => text ?? ''),
  /** A file uploaded with the purpose `newsImage`. */
  imageFileId: idSchema.nullable().optional(),
  /** Files uploaded with the purpose `newsAttachment`, in display order. */
  attachmentFileIds: z.array(idSchema).max(maxNewsAttachmentCount).optional(),
  /** Ignored once `pushSent` is true. */
  sendPush: z.boolean().optional(),
});
export type NewsItemInput = z.output<typeof newsBodySchema>;

/** Changes the attachments one by one, and so keeps those that someone else has added or removed. */
export const newsEditBodySchema = newsBodySchema.extend({
  addedAttachmentFileIds: newsBodySchema.shape.attachmentFileIds,
  removedAttachmentFileIds: z.array(idSchema).max(maxRemovedAttachmentCount).optional(),
});
export type NewsItemChanges = Partial<z.output<typeof newsEditBodySchema>>;

export const newsRoutes = {
  listNews: defineRoute({
    method: 'GET',
    path: '/news',
    summary: "List the club's news, newest first, with its sponsors",
    access: 'club',
    query: pageQuerySchema,
    response: createPageSchema(newsSummarySchema).extend({
      sponsors: z.array(sponsorSchema),
      canCreate: z.boolean(),
    }),
  }),
  getNewsItem: defineRoute({
    method: 'GET',
    path: '/news/:id',
    summary: 'Read a news item',
    access: 'club',
    params: idParamsSchema,
    response: newsItemSchema,
  }),
  createNewsItem: defineRoute({
    method: 'POST',
    path: '/news',
    summary: 'Publish a news item. A repeated `id` returns the first result.',
    access: 'admin',
    body: newsBodySchema.extend({ id: idSchema.optional() }),
    response: newsItemSchema,
  }),
  updateNewsItem: defineRoute({
    method: 'PATCH',
    path: '/news/:id',
    summary: 'Edit a news item. An item is pushed at most once.',
    access: 'admin',
    params: idParamsSchema,
    body: newsEditBodySchema.partial(),
    response: newsItemSchema,
  }),
  deleteNewsItem: defineRoute({
    method: 'DELETE',
    path: '/news/:id',
    summary: 'Delete a news item',
    access: 'admin',
    params: idParamsSchema,
  }),
};
