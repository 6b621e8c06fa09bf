import type { messageRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const messageHandlers: RouteHandlers<typeof messageRoutes> = {};
