import { adminRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { getAdminOverview } from './adminOverview';
import { getDeletionImpact } from './deletionImpact';

export const adminHandlers: RouteHandlers<typeof adminRoutes> = {
  getAdminOverview,
  getTeamDeletionImpact: (context, { params }) => getDeletionImpact(context, 'team', params.id),
  getMemberDeletionImpact: (context, { params }) => getDeletionImpact(context, 'member', params.id),
  getLocationDeletionImpact: (context, { params }) =>
    getDeletionImpact(context, 'location', params.id),
};
