import type { nationalNewsRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const nationalNewsHandlers: RouteHandlers<typeof nationalNewsRoutes> = {};
