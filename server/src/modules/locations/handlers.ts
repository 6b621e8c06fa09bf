import type { locationRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { listLocationTrees } from './locationQueries';
import { canCreateLocation } from './permissions';
import { createLocation, deleteLocation, updateLocation } from './saveLocation';

export const locationHandlers: RouteHandlers<typeof locationRoutes> = {
  async listLocations(context) {
    const trees = await listLocationTrees(context);
    return {
      items: trees.flatMap(({ subLocations, ...location }) => [location, ...subLocations]),
      canCreate: canCreateLocation(context.caller),
    };
  },
  createLocation: context => runInTransaction(context, createLocation),
  updateLocation: context => runInTransaction(context, updateLocation),
  deleteLocation,
};
