import { adminRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { getLocation } from '../locations/readLocations';
import { getAdminOverview } from './adminOverview';
import { getDeletionImpact } from './deletionImpact';

export const adminHandlers: RouteHandlers<typeof adminRoutes> = {
  getAdminOverview,
  getTeamDeletionImpact: (context, { params }) => getDeletionImpact(context, 'team', params.id),
  getMemberDeletionImpact: (context, { params }) => getDeletionImpact(context, 'member', params.id),
  async getLocationDeletionImpact(context, { params }) {
    const { id } = await getLocation(context, params.id);
    return getDeletionImpact(context, 'location', id);
  },
};
