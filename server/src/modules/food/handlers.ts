import type { foodRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const foodHandlers: RouteHandlers<typeof foodRoutes> = {};
