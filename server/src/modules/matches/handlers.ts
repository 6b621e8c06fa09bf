import type { matchRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const matchHandlers: RouteHandlers<typeof matchRoutes> = {};
