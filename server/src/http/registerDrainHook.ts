import type { FastifyInstance } from 'fastify';

const idleCheckIntervalMs = 50;

/**
 * Node closes only the connections that are idle when the server closes. Without this hook, one
 * with a running request would delay the exit until its keep-alive timeout.
 */
export function registerDrainHook(server: FastifyInstance): void {
  server.addHook('preClose', done => {
    const timer = setInterval(() => server.server.closeIdleConnections(), idleCheckIntervalMs);
    server.server.once('close', () => clearInterval(timer));
    timer.unref();
    done();
  });
}
