import type { activityRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const activityHandlers: RouteHandlers<typeof activityRoutes> = {};
