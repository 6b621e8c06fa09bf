import type { adminRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const adminHandlers: RouteHandlers<typeof adminRoutes> = {};
