import type { eventRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const eventHandlers: RouteHandlers<typeof eventRoutes> = {};
