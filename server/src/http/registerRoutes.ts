import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';

import {
  getValidationCode,
  routes,
  type RouteDefinition,
  type RouteName,
  type Routes,
} from '@stickside/contract';

import type { ServerDependencies } from '../dependencies';
import { authorizeRequest } from '../modules/auth/authorizeRequest';
import { buildRouteSchema, getRequestSchemas, type RequestSchemas } from './buildRouteSchema';
import type { RouteHandlers } from './context';
import { readUploadedFile } from './readUploadedFile';

type UntypedHandler = (context: object) => Promise<unknown>;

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
      const caller = await authorizeRequest(dependencies.db, route, request);
      const result = await handler({
        ...dependencies,
        now: dependencies.clock.now(),
        ipAddress: request.ip,
        log: request.log,
        reply,
        caller,
        params: parsePart(schemas.params, request.params),
        query: parsePart(schemas.querystring, request.query),
        body: parsePart(schemas.body, request.body),
        file: route.maxUploadBytes && (await readUploadedFile(request, route.maxUploadBytes)),
      });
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
