import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ZodError } from 'zod';

import { errorStatuses, getFieldErrors } from '@stickside/contract';

import { ApplicationError } from '../errors';

/** SQLSTATE classes: connection, authorization, catalog, rollback, resources, state, shutdown. */
const unavailableSqlStatePattern = /^(08|28|3D|40|53|55|57)/;
const networkErrorCodePattern = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** pg reports these failures with a message only. */
const connectionFailurePattern =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered)/;

function createServerError(isDatabaseUnavailable: boolean): ApplicationError {
  return isDatabaseUnavailable
    ? new ApplicationError('unavailable', 'The database is unavailable')
    : new ApplicationError('internal', 'Internal server error');
}

function convertDatabaseError({
  code = '',
  constraint = '',
  message,
}: pg.DatabaseError): ApplicationError {
  if (code === '23503') {
    // The same code covers a reference to an unknown row and the deletion of a referenced one.
    return message.startsWith('update or delete')
      ? new ApplicationError('stillInUse', `The row is still referenced (${constraint})`)
      : new ApplicationError('notFound', `A referenced row does not exist (${constraint})`);
  }
  if (code === '23505')
    return new ApplicationError('conflict', `The row already exists (${constraint})`);
  if (code === '23514')
    return new ApplicationError('invalidInput', `The values violate ${constraint}`);
  return createServerError(unavailableSqlStatePattern.test(code));
}

export function convertError(error: Error & Partial<FastifyError>): ApplicationError {
  if (error instanceof ApplicationError) return error;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (error instanceof ZodError) {
    const fieldErrors = getFieldErrors(error);
    const message = Object.entries(fieldErrors).map(entry => entry.join(': '));
    return new ApplicationError('invalidInput', message.join('; '), { fieldErrors });
  }
  const { code = '', message, statusCode = 500 } = error;
  if (statusCode === 413) return new ApplicationError('tooLarge', message);
  if (statusCode === 429) return new ApplicationError('rateLimited', message);
  if (statusCode < 500) return new ApplicationError('invalidInput', message);
  return createServerError(
    networkErrorCodePattern.test(code) || connectionFailurePattern.test(message),
  );
}

/** Sends `error` as `{ code, message, fieldErrors? }`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertError(error);
  const statusCode = errorStatuses[code];
  // A database error's other properties can hold row values, such as contact details.
  if (statusCode >= 500) request.log.error({ code: error.code, stack: error.stack }, message);
  reply.status(statusCode).send({ ...details, code, message });
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler(request => {
    throw new ApplicationError('notFound', `No route matches ${request.method} ${request.url}`);
  });
  server.setErrorHandler(sendError);
}
