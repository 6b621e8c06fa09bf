import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs a request in one line when it completes, where Fastify's default writes two. */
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
    else reply.log.info(entry, 'request completed');
  }
}
