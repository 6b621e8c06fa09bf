import type { memberRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const memberHandlers: RouteHandlers<typeof memberRoutes> = {};
