import type { notificationRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {};
