import type { potRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const potHandlers: RouteHandlers<typeof potRoutes> = {};
