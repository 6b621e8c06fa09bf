import { buildRouteSchema } from '@server/http/buildRouteSchema';
import { routes, type RouteName } from '@stickside/contract';

import type { SampleRequest } from './sampleRequests';

type FieldPath = (string | number)[];

interface JsonSchema {
  type?: string;
  format?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

export interface RequestField extends JsonSchema {
  /** Starts with the request part, as in `['body', 'locationIds', 0]`. */
  path: FieldPath;
}

function listNestedFields(
  { properties = {}, items }: JsonSchema,
  parentPath: FieldPath,
): RequestField[] {
  const children = items ? [[0, items] as const] : Object.entries(properties);
  return children.flatMap(([key, schema]) => {
    const path = [...parentPath, key];
    return [{ ...schema, path }, ...listNestedFields(schema, path)];
  });
}

/** Lists each field that the contract declares for the route, and the first item of each array. */
export function listRequestFields(routeName: RouteName): RequestField[] {
  const { params, querystring: query, body } = buildRouteSchema(routeName, routes[routeName]);
  return Object.entries({ params, query, body }).flatMap(([part, schema]) =>
    listNestedFields(schema ?? {}, [part]),
  );
}

export function getFieldValue(container: unknown, path: FieldPath): unknown {
  return path.reduce(
    (value, key) => (value as Record<string, unknown> | undefined)?.[key],
    container,
  );
}

function replaceValue(container: unknown, [key, ...path]: FieldPath, value: unknown): unknown {
  if (key === undefined) return value;
  const child = replaceValue(getFieldValue(container, [key]), path, value);
  return Object.assign(typeof key === 'number' ? [] : {}, container, { [key]: child });
}

/** Returns a copy of `request` with `value` at `path`. */
export function replaceField(
  request: SampleRequest,
  path: FieldPath,
  value: unknown,
): SampleRequest {
  return replaceValue(request, path, value) as SampleRequest;
}
