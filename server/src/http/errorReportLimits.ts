import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import type { ErrorReportLimits } from '../dependencies';
import { ApplicationError } from '../errors';

const maxReportBytes = 32 * 1024;

export const defaultErrorReportLimits: ErrorReportLimits = { perHourPerIp: 60, perHour: 1_000 };

/** Returns the route options that bound what anonymous callers can write to the log. */
export function buildErrorReportOptions(
  server: FastifyInstance,
  { perHourPerIp, perHour }: ErrorReportLimits,
): RouteShorthandOptions {
  const timeWindow = '1 hour';
  // In this order, a request past its address's limit does not count towards the total.
  const limiters = [
    server.createRateLimit({ max: perHourPerIp, timeWindow }),
    server.createRateLimit({ max: perHour, timeWindow, keyGenerator: () => 'total' }),
  ];
  return {
    bodyLimit: maxReportBytes,
    async onRequest(request) {
      for (const countRequest of limiters) {
        const limit = await countRequest(request);
        if (!limit.isAllowed && limit.isExceeded)
          throw new ApplicationError(
            'rateLimited',
            `Error reports exceed max=${limit.max} per hour`,
          );
      }
    },
  };
}
