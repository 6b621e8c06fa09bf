import type { taskRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const taskHandlers: RouteHandlers<typeof taskRoutes> = {};
