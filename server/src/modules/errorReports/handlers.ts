import type { errorReportRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';

export const errorReportHandlers: RouteHandlers<typeof errorReportRoutes> = {
  createErrorReport(_context, { body }, { log }) {
    const level = body.kind === 'fatal' || body.kind === 'screen' ? 'error' : 'warn';
    log[level]({ errorReport: body }, 'The app reported an error');
    return Promise.resolve();
  },
};
