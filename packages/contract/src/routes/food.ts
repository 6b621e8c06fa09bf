import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';

const foodOrderingSchema = z.object({
  /** Null until an admin sets it. */
  orderingUrl: z.string().nullable(),
  /** The id of a YouTube video. */
  videoId: z.string().nullable(),
});
export type FoodOrdering = z.infer<typeof foodOrderingSchema>;

export const foodRoutes = {
  getFoodOrdering: defineRoute({
    method: 'GET',
    path: '/food',
    summary: "Read the address of the club's ordering page and its video",
    access: 'member',
    module: 'food',
    response: foodOrderingSchema,
  }),
};
