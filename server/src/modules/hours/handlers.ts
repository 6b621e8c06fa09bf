import type { hoursRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const hoursHandlers: RouteHandlers<typeof hoursRoutes> = {};
