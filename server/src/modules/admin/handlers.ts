import type { adminRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/legacyContext';
import { getAdminOverview } from './adminOverview';
import { getDeletionImpact } from './deletionImpact';

export const adminHandlers: RouteHandlers<typeof adminRoutes> = {
  getAdminOverview,
  getTeamDeletionImpact: context => getDeletionImpact(context, 'team', context.params.id),
  getMemberDeletionImpact: context => getDeletionImpact(context, 'member', context.params.id),
  getLocationDeletionImpact: context => getDeletionImpact(context, 'location', context.params.id),
};
