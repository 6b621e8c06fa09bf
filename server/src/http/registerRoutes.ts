import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest, FastifySchemaCompiler } from 'fastify';

import {
  getValidationCode,
  routes,
  type RouteDefinition,
  type RouteName,
  type Routes,
} from '@stickside/contract';

import type { ServerDependencies } from '../dependencies';
import { ImportPool } from '../modules/imports/ImportPool';
import { authorizeRequest } from './authorizeRequest';
import { buildRouteSchema, getRequestSchemas, type RequestSchemas } from './buildRouteSchema';
import { ClubWriteLimiter } from './ClubWriteLimiter';
import { buildErrorReportOptions } from './errorReportLimits';
import { readUploadedFile, streamUploadedFile } from './readUploadedFile';
import type { RequestServices, RouteHandlers } from './routeHandlers';

type UntypedHandler = (
  context: object,
  request: object,
  services: RequestServices,
) => Promise<unknown>;

interface RouteDependencies extends ServerDependencies {
  importPool: ImportPool;
  writeLimiter: ClubWriteLimiter;
}

/** The JSON schemas of a request only document it: zod validates it, after authorization. */
const skipValidation: FastifySchemaCompiler<unknown> = () => () => true;

function parsePart(schema: RequestSchemas['body'], value: unknown): unknown {
  return schema?.parse(value ?? {}, { error: getValidationCode });
}

async function parseUpload(request: FastifyRequest, route: RouteDefinition): Promise<object> {
  const { maxUploadBytes } = route;
  if (!maxUploadBytes) return {};
  if (route.isUploadStreamed)
    return { streamFile: () => streamUploadedFile(request, maxUploadBytes) };
  const fieldNames = Object.keys(route.fields?.shape ?? {});
  const { file, fields } = await readUploadedFile(request, maxUploadBytes, fieldNames);
  return { file, fields: parsePart(route.fields, fields) };
}

function registerRoute(
  server: FastifyInstance,
  dependencies: RouteDependencies,
  routeName: RouteName,
  handler: UntypedHandler,
): void {
  const route: RouteDefinition = routes[routeName];
  const schemas = getRequestSchemas(route);
  // An upload holds no connection while it is received or queued.
  const isLimitedWrite = route.method !== 'GET' && !route.maxUploadBytes;
  server.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(routeName, route),
    validatorCompiler: skipValidation,
    ...(routeName === 'createErrorReport' &&
      buildErrorReportOptions(server, dependencies.config.errorReportLimits)),
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const { db, clock, config, mailer, feedReader, importPool, writeLimiter } = dependencies;
      const now = clock.now();
      const identity = await authorizeRequest({ db, now }, route, request);
      const context = { db, now, secret: config.secret, ...identity };
      const parsedRequest = {
        params: parsePart(schemas.params, request.params),
        query: parsePart(schemas.querystring, request.query),
        body: parsePart(schemas.body, request.body),
        ...(await parseUpload(request, route)),
        headers: request.headers,
        getNetwork: () => normalizeIP(request.ip),
        reply,
      };
      const services = { config, mailer, feedReader, importPool, log: request.log };
      const runHandler = (): Promise<unknown> => handler(context, parsedRequest, services);
      const result = await (identity && isLimitedWrite
        ? writeLimiter.runWrite(identity.club.id, runHandler)
        : runHandler());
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
  const importPool = new ImportPool(dependencies.importWorker);
  server.addHook('onClose', () => importPool.destroy());
  const routeDependencies = { ...dependencies, importPool, writeLimiter: new ClubWriteLimiter() };
  for (const routeName of Object.keys(routes) as RouteName[]) {
    registerRoute(server, routeDependencies, routeName, handlers[routeName] as UntypedHandler);
  }
}
