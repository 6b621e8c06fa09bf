import type { teamRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const teamHandlers: RouteHandlers<typeof teamRoutes> = {};
