import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';

import {
  getValidationCode,
  routes,
  type RouteDefinition,
  type RouteName,
  type Routes,
} from '@stickside/contract';

import type { ServerDependencies } from '../dependencies';
import { authorizeRequest } from './authorizeRequest';
import { buildRouteSchema, getRequestSchemas, type RequestSchemas } from './buildRouteSchema';
import { readUploadedFile } from './readUploadedFile';
import type { RequestServices, RouteHandlers } from './routeHandlers';

type UntypedHandler = (
  context: object,
  request: object,
  services: RequestServices,
) => Promise<unknown>;

/** The JSON schemas of a request only document it: zod validates it, after authorization. */
const skipValidation: FastifySchemaCompiler<unknown> = () => () => true;

function parsePart(schema: RequestSchemas['body'], value: unknown): unknown {
  return schema?.parse(value ?? {}, { error: getValidationCode });
}

function registerRoute(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  routeName: RouteName,
  handler: UntypedHandler,
): void {
  const route: RouteDefinition = routes[routeName];
  const schemas = getRequestSchemas(route);
  server.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(routeName, route),
    validatorCompiler: skipValidation,
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const { db, clock, config, mailer, feedReader } = dependencies;
      const identity = await authorizeRequest(db, route, request);
      const context = { db, now: clock.now(), secret: config.secret, ...identity };
      const parsedRequest = {
        params: parsePart(schemas.params, request.params),
        query: parsePart(schemas.querystring, request.query),
        body: parsePart(schemas.body, request.body),
        file: route.maxUploadBytes && (await readUploadedFile(request, route.maxUploadBytes)),
        headers: request.headers,
        ipAddress: request.ip,
        reply,
      };
      const services = { config, mailer, feedReader, log: request.log };
      const result = await handler(context, parsedRequest, services);
      if (route.responseMediaType && !reply.hasHeader('content-type')) {
        reply.type(route.responseMediaType);
      }
      return route.response || route.responseMediaType ? result : reply.status(204).send();
    },
  });
}

/** Serves each route of the contract: access rule, validation, handler, response schema. */
export function registerRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  handlers: RouteHandlers<Routes>,
): void {
  for (const routeName of Object.keys(routes) as RouteName[]) {
    registerRoute(server, dependencies, routeName, handlers[routeName] as UntypedHandler);
  }
}
