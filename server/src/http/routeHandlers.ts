import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import type { ParsedRequest, RouteName, RouteOutput, Routes } from '@stickside/contract';

import type { CallerContext, MemberContext, PublicContext } from '../context';
import type { Log, ServerDependencies, StreamedFile, UploadedFile } from '../dependencies';
import type { ImportPool } from '../modules/imports/ImportPool';

interface ContextByAccess {
  public: PublicContext;
  club: CallerContext;
  member: MemberContext;
  admin: MemberContext;
}

interface HttpExchange {
  headers: IncomingHttpHeaders;
  /** Returns the client's IPv4 address, or its IPv6 prefix, whose addresses count as one. */
  getNetwork: () => string;
  reply: FastifyReply;
}

type UploadRequest<Route> = Route extends { isUploadStreamed: true }
  ? { streamFile: () => Promise<StreamedFile> }
  : Route extends { maxUploadBytes: number }
    ? { file: UploadedFile }
    : unknown;

/** The validated `params`, `query`, `body` and `file` of the route `Name`. */
type RouteRequest<Name extends RouteName> = HttpExchange &
  ParsedRequest<Routes[Name]> &
  UploadRequest<Routes[Name]>;

export interface RequestServices extends Pick<
  ServerDependencies,
  'config' | 'mailer' | 'feedReader'
> {
  importPool: ImportPool;
  log: Log;
}

type RouteResult<Name extends RouteName> = Routes[Name] extends { responseMediaType: string }
  ? Buffer | Readable | string
  : RouteOutput<Name>;

/** One handler for each route of a contract file, as in `RouteHandlers<typeof homeRoutes>`. */
export type RouteHandlers<RouteGroup> = {
  [Name in keyof RouteGroup & RouteName]: (
    context: ContextByAccess[Routes[Name]['access']],
    request: RouteRequest<Name>,
    services: RequestServices,
  ) => RouteResult<Name> extends undefined ? Promise<void> : Promise<RouteResult<Name>>;
};
