import { defineRoute } from '../core/defineRoute';
import { createListSchema, idParamsSchema } from '../core/fields';
import { clubSchema } from '../models/club';

export const clubRoutes = {
  listClubs: defineRoute({
    method: 'GET',
    path: '/clubs',
    summary: 'List the clubs on this server',
    access: 'public',
    response: createListSchema(clubSchema),
  }),
  getClub: defineRoute({
    method: 'GET',
    path: '/clubs/:id',
    summary: 'Read a club',
    access: 'public',
    params: idParamsSchema,
    response: clubSchema,
  }),
};
