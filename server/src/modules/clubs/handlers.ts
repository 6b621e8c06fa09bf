import type { clubRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';
import { getClub, listClubs } from './clubQueries';

export const clubHandlers: RouteHandlers<typeof clubRoutes> = {
  listClubs: async ({ db }) => ({ items: await listClubs(db) }),
  getClub: ({ db, params }) => getClub(db, params.id),
};
