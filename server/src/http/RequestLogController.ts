import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

const slowResponseMs = 1_000;

/**
 * A query string can hold a search for a member, a file's signature or a calendar feed's token. It
 * is also removed when a client has percent-encoded or replaced its question mark.
 */
export function removeQueryString(url: string): string {
  return url.replace(/[?#;&=%].*/s, '');
}

function isQuickSuccess({ statusCode, elapsedTime }: FastifyReply): boolean {
  return statusCode < 400 && elapsedTime < slowResponseMs;
}

/**
 * Logs a request in one line when it completes, where Fastify's default writes two. A quick
 * success is logged at the debug level, because its line costs a tenth of a small request.
 */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // The line of `requestCompleted` names the request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...entry, err: error }, 'request errored');
    else if (isQuickSuccess(reply)) reply.log.debug(entry, 'request completed');
    else reply.log.info(entry, 'request completed');
  }
}
