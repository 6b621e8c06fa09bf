import type { FastifyInstance } from 'fastify';

const idleCheckIntervalMs = 50;
const drainTimeoutMs = 10_000;

/**
 * Node closes only the connections that are idle when the server closes. Without this hook, one
 * with a running request would delay the exit until its keep-alive timeout, and a stalled one
 * indefinitely.
 */
export function registerDrainHook(server: FastifyInstance): void {
  server.addHook('preClose', done => {
    const idleTimer = setInterval(
      () => server.server.closeIdleConnections(),
      idleCheckIntervalMs,
    ).unref();
    const drainTimer = setTimeout(
      () => server.server.closeAllConnections(),
      drainTimeoutMs,
    ).unref();
    server.server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
    done();
  });
}
