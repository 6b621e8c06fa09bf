import type { pouleRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const pouleHandlers: RouteHandlers<typeof pouleRoutes> = {};
