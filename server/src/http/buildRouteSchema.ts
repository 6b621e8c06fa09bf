import type { FastifySchema } from 'fastify';
import { z } from 'zod';

import { idSchema, type RouteDefinition } from '@stickside/contract';

export type RequestSchemas = Partial<Record<'params' | 'querystring' | 'body', z.ZodType>>;

const errorResponseSchema = {
  description: 'An error',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
  },
  additionalProperties: true,
};

const securityByAccess = {
  public: [],
  club: [{ session: [] }, {}],
  member: [{ session: [] }],
  admin: [{ session: [] }],
} satisfies Record<string, Record<string, string[] | undefined>[]>;

// The OpenAPI 3.0 dialect writes `nullable` where JSON Schema needs `anyOf`, which Fastify's
// serializer resolves by validating each value.
function convertToJsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io });
}

function buildSuccessResponse({ response, responseMediaType }: RouteDefinition): object {
  if (response) return { 200: convertToJsonSchema(response, 'output') };
  if (!responseMediaType) return { 204: { type: 'null', description: 'Done' } };
  const schema = { type: 'string', format: 'binary' };
  return { 200: { content: { [responseMediaType]: { schema } } } };
}

/** Returns the zod schemas of `route` under Fastify's names, with the guest's `clubId` added. */
export function getRequestSchemas({
  access,
  params,
  query,
  body,
}: RouteDefinition): RequestSchemas {
  const querystring =
    access === 'club' ? (query ?? z.object()).safeExtend({ clubId: idSchema.optional() }) : query;
  return { ...(params && { params }), ...(querystring && { querystring }), ...(body && { body }) };
}

/** Returns the JSON schemas that serialise the response of `route` and describe it in OpenAPI. */
export function buildRouteSchema(routeName: string, route: RouteDefinition): FastifySchema {
  const requestSchemas = Object.entries(getRequestSchemas(route)).map(
    ([part, schema]) => [part, convertToJsonSchema(schema, 'input')] as const,
  );
  return {
    operationId: routeName,
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: securityByAccess[route.access] as FastifySchema['security'],
    ...(route.maxUploadBytes && { consumes: ['multipart/form-data'] }),
    ...Object.fromEntries(requestSchemas),
    response: { ...buildSuccessResponse(route), '4xx': errorResponseSchema },
  };
}
