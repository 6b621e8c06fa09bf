import type { trainingRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const trainingHandlers: RouteHandlers<typeof trainingRoutes> = {};
