import type { sponsorRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { createSponsor, deleteSponsor, updateSponsor } from './sponsorChanges';
import { listSponsors } from './sponsorQueries';

export const sponsorHandlers: RouteHandlers<typeof sponsorRoutes> = {
  listSponsors: async context => ({ items: await listSponsors(context) }),
  createSponsor: (context, { body }) => createSponsor(context, body),
  updateSponsor: (context, { params, body }) => updateSponsor(context, params.id, body),
  deleteSponsor: (context, { params }) => deleteSponsor(context, params.id),
};
