import type { importRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const importHandlers: RouteHandlers<typeof importRoutes> = {};
