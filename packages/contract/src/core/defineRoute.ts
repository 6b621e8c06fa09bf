import type { z } from 'zod';

/**
 * The callers that pass authorization. The handler checks the permissions that depend on a row.
 * - `public`: anyone; no club is selected.
 * - `club`: a member, or a guest who sends `?clubId=`.
 * - `member`: a signed-in member.
 * - `admin`: a signed-in admin.
 */
type AccessRule = 'public' | 'club' | 'member' | 'admin';

type ModuleName = 'chat' | 'hours' | 'food';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessRule;
  /** The route returns 404 while this module is disabled in the caller's club. */
  module?: ModuleName;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one field `file` of at most this size. */
  maxUploadBytes?: number;
  /** The server does not read `file` until its handler asks for the stream. Excludes `fields`. */
  isUploadStreamed?: true;
  /** The other fields of the multipart request, each of which holds JSON. */
  fields?: z.ZodObject;
  /** The JSON response. A route with neither this nor `responseMediaType` returns 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseMediaType?: string;
}

/** Checks `route` and keeps its literal type, from which the client and handler types derive. */
export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

type RequestPart = 'params' | 'query' | 'body' | 'fields';

/** The parts of `Route` that have a required field. */
type RequiredPart<Route> = {
  [Part in keyof Route & RequestPart]: object extends z.input<Route[Part]> ? never : Part;
}[keyof Route & RequestPart];

/** The request as a client sends it. A part without required fields can be omitted. */
export type RequestInput<Route> = { [Part in RequiredPart<Route>]: z.input<Route[Part]> } & {
  [Part in keyof Route & RequestPart]?: z.input<Route[Part]>;
};

/** The request after validation, as a handler receives it. */
export type ParsedRequest<Route> = { [Part in keyof Route & RequestPart]: z.output<Route[Part]> };

export type ResponseBody<Route> = Route extends { response: infer Schema }
  ? z.output<Schema>
  : undefined;
