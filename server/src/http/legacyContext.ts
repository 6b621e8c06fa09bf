import type { Readable } from 'node:stream';

import type { FastifyBaseLogger, FastifyReply } from 'fastify';

import type { ParsedRequest, ResponseBody, RouteName, Routes } from '@stickside/contract';

import type { Caller, MemberCaller } from '../access/caller';
import type { ServerDependencies } from '../dependencies';

export interface PublicContext extends ServerDependencies {
  /** The clock's reading when the request arrived. */
  now: Date;
  secret: string;
  ipAddress: string;
  log: FastifyBaseLogger;
  reply: FastifyReply;
}

export interface ClubContext extends PublicContext {
  club: Caller['club'];
  caller: Caller;
}

export interface MemberContext extends PublicContext {
  club: Caller['club'];
  caller: MemberCaller;
}

interface ContextByAccess {
  public: PublicContext;
  club: ClubContext;
  member: MemberContext;
  admin: MemberContext;
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** What the handler of the route `Name` receives. */
export type RouteContext<Name extends RouteName> = ContextByAccess[Routes[Name]['access']] &
  ParsedRequest<Routes[Name]> &
  (Routes[Name] extends { maxUploadBytes: number } ? { file: UploadedFile } : unknown);

export type RouteResult<Name extends RouteName> = Routes[Name] extends { responseMediaType: string }
  ? Buffer | Readable | string
  : ResponseBody<Routes[Name]>;

/** One handler for each route of a contract file, as in `RouteHandlers<typeof homeRoutes>`. */
export type RouteHandlers<RouteGroup> = {
  [Name in keyof RouteGroup & RouteName]: (
    context: RouteContext<Name>,
  ) => RouteResult<Name> extends undefined ? Promise<void> : Promise<RouteResult<Name>>;
};
