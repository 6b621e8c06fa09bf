import type { fileRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const fileHandlers: RouteHandlers<typeof fileRoutes> = {};
