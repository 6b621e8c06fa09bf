import type { clubRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';
import { listLocationTrees } from '../locations/locationQueries';
import { getClub, listClubs } from './clubQueries';
import { getClubSettings, updateClub } from './clubSettings';

export const clubHandlers: RouteHandlers<typeof clubRoutes> = {
  listClubs: async ({ db }) => ({ items: await listClubs(db) }),
  getClub: ({ db, params }) => getClub(db, params.id),
  async getClubInfo(context) {
    const { club } = context.caller;
    const [locations] = await Promise.all([listLocationTrees(context)]);
    return { club, locations };
  },
  getClubSettings,
  updateClub,
};
