import type { newsRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const newsHandlers: RouteHandlers<typeof newsRoutes> = {};
