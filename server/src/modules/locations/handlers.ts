import type { locationRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const locationHandlers: RouteHandlers<typeof locationRoutes> = {};
