import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';

import manifest from '../package.json';
import type { ServerDependencies } from './dependencies';
import { handlers } from './handlers';
import { compressionOptions, helmetOptions } from './http/pluginOptions';
import { registerAppVersionHook } from './http/registerAppVersionHook';
import { registerBodyHooks } from './http/registerBodyHooks';
import { registerDrainHook } from './http/registerDrainHook';
import { registerErrorHandlers, sendError } from './http/registerErrorHandlers';
import { registerRoutes } from './http/registerRoutes';
import { removeQueryString, RequestLogController } from './http/RequestLogController';

const maxJsonBodyBytes = 1024 * 1024;
/** Ends a request whose body has stalled. The largest upload fits at 300 kbit/s. */
const requestTimeoutMs = 10 * 60 * 1000;

/** Creates the server with its plugins and without routes. */
async function buildBaseServer({ config }: ServerDependencies): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: maxJsonBodyBytes,
    requestTimeout: requestTimeoutMs,
    frameworkErrors: sendError,
    // The database closes after the server, so a request on an open connection can still be served.
    return503OnClosing: false,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    logController: new RequestLogController(),
    logger: {
      level: config.logLevel,
      serializers: { req: ({ method, url }) => ({ method, url: removeQueryString(url) }) },
    },
  });
  await server.register(helmet, helmetOptions);
  await server.register(rateLimit, {
    max: config.requestsPerMinutePerIp,
    timeWindow: '1 minute',
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await server.register(multipart);
  await server.register(etag, { weak: true });
  await server.register(compress, compressionOptions);
  await server.register(swagger, {
    openapi: {
      info: { title: 'Stickside API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  registerAppVersionHook(server, config);
  registerBodyHooks(server);
  registerDrainHook(server);
  registerErrorHandlers(server);
  return server;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const server = await buildBaseServer(dependencies);
  registerRoutes(server, dependencies, handlers);
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  return server;
}
