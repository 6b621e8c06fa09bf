import { locationRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { canCreateLocation } from '../directory/locationPermissions';
import { deleteLocation } from './deleteLocation';
import { listLocations } from './readLocations';
import { createLocation, updateLocation } from './saveLocation';

export const locationHandlers: RouteHandlers<typeof locationRoutes> = {
  listLocations: async context => ({
    items: await listLocations(context),
    canCreate: canCreateLocation(context.caller),
  }),
  createLocation: (context, { body }) =>
    runInTransaction(context, transaction => createLocation(transaction, body)),
  updateLocation: (context, { params, body }) =>
    runInTransaction(context, transaction => updateLocation(transaction, params.id, body)),
  deleteLocation: (context, { params }) =>
    runInTransaction(context, transaction => deleteLocation(transaction, params.id)),
};
