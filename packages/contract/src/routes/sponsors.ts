import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import {
  createListSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  webUrlSchema,
} from '../core/fields';

export const sponsorSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  name: z.string(),
  imageFileId: idSchema,
  imageUrl: z.string(),
  linkUrl: z.string(),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export const sponsorBodySchema = z.object({
  name: nameSchema,
  /** A file uploaded with the purpose `sponsor`. */
  imageFileId: idSchema,
  linkUrl: webUrlSchema,
});
export type SponsorInput = z.output<typeof sponsorBodySchema>;

export const sponsorRoutes = {
  listSponsors: defineRoute({
    method: 'GET',
    path: '/sponsors',
    summary: "List the club's sponsors by name",
    access: 'club',
    response: createListSchema(sponsorSchema),
  }),
  createSponsor: defineRoute({
    method: 'POST',
    path: '/sponsors',
    summary: 'Add a sponsor. A repeated `id` returns the first result.',
    access: 'admin',
    body: sponsorBodySchema.extend({ id: idSchema.optional() }),
    response: sponsorSchema,
  }),
  updateSponsor: defineRoute({
    method: 'PATCH',
    path: '/sponsors/:id',
    summary: 'Edit a sponsor',
    access: 'admin',
    params: idParamsSchema,
    body: sponsorBodySchema.partial(),
    response: sponsorSchema,
  }),
  deleteSponsor: defineRoute({
    method: 'DELETE',
    path: '/sponsors/:id',
    summary: 'Delete a sponsor',
    access: 'admin',
    params: idParamsSchema,
  }),
};
