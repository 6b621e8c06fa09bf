import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ZodError } from 'zod';

import { getFieldErrors } from '@stickside/contract';

import { HttpError } from './HttpError';

/** SQLSTATE classes: connection, authorization, catalog, rollback, resources, state, shutdown. */
const unavailableSqlStatePattern = /^(08|28|3D|40|53|55|57)/;
const networkErrorCodePattern = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** pg reports these failures with a message only. */
const connectionFailurePattern =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered)/;

function convertDatabaseError({
  code = '',
  constraint = '',
  message,
}: pg.DatabaseError): HttpError {
  if (code === '23503') {
    // The same code covers a reference to an unknown row and the deletion of a referenced one.
    return message.startsWith('update or delete')
      ? new HttpError('stillInUse', `The row is still referenced (${constraint})`)
      : new HttpError('notFound', `A referenced row does not exist (${constraint})`);
  }
  if (code === '23505') return new HttpError('conflict', `The row already exists (${constraint})`);
  if (code === '23514') return new HttpError('invalidInput', `The values violate ${constraint}`);
  return unavailableSqlStatePattern.test(code)
    ? new HttpError('unavailable', 'The database is unavailable')
    : new HttpError('internal', 'Internal server error');
}

function convertError(error: Error & Partial<FastifyError>): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (error instanceof ZodError) {
    const fieldErrors = getFieldErrors(error);
    const message = Object.entries(fieldErrors).map(entry => entry.join(': '));
    return new HttpError('invalidInput', message.join('; '), { fieldErrors });
  }
  const { code = '', message, statusCode = 500 } = error;
  if (statusCode === 413) return new HttpError('tooLarge', message);
  if (statusCode === 429) return new HttpError('rateLimited', message);
  if (statusCode < 500) return new HttpError('invalidInput', message);
  if (networkErrorCodePattern.test(code) || connectionFailurePattern.test(message)) {
    return new HttpError('unavailable', 'The database is unavailable');
  }
  return new HttpError('internal', 'Internal server error');
}

/** Answers `error` with `{ code, message, fieldErrors? }`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = convertError(error);
  // A database error's other properties can hold row values, such as contact details.
  if (statusCode >= 500) request.log.error({ code: error.code, stack: error.stack }, message);
  reply.status(statusCode).send({ ...details, code, message });
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler(request => {
    throw new HttpError('notFound', `No route matches ${request.method} ${request.url}`);
  });
  server.setErrorHandler(sendError);
}
