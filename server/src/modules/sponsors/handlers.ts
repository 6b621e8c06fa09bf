import type { sponsorRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/context';

export const sponsorHandlers: RouteHandlers<typeof sponsorRoutes> = {};
