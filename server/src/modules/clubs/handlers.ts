import type { clubRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getClub, listClubs } from '../directory/clubQueries';
import { listPublicLocationTrees } from '../locations/readLocations';
import { listSponsors } from '../sponsors/sponsorQueries';
import { getClubSettings, updateClub } from './clubSettings';
import { listTimeZones } from './timeZones';

export const clubHandlers: RouteHandlers<typeof clubRoutes> = {
  listClubs: async ({ db }) => ({ items: await listClubs(db) }),
  getClub: ({ db }, { params }) => getClub(db, params.id),
  async getClubInfo(context) {
    const [locations, sponsors] = await Promise.all([
      listPublicLocationTrees(context),
      listSponsors(context),
    ]);
    return { club: context.club, locations, sponsors };
  },
  getClubSettings: async (context, { params }) => ({
    ...(await getClubSettings(context, params.id)),
    timeZones: await listTimeZones(context.db),
  }),
  updateClub: (context, { params, body }) =>
    runInTransaction(context, transaction => updateClub(transaction, params.id, body)),
};
