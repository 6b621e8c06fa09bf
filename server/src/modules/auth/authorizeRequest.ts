import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getValidationCode, idSchema, type RouteDefinition } from '@stickside/contract';

import type { Database } from '../../db/database';
import { assertAllowed, HttpError } from '../../http/HttpError';
import { getClub } from '../clubs/clubQueries';
import type { Caller } from './caller';
import { findSessionCaller } from './sessions';

const guestQuerySchema = z.object({ clubId: idSchema.optional() });

async function findCaller(
  db: Database,
  route: RouteDefinition,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  const { authorization } = request.headers;
  if (authorization) return findSessionCaller(db, authorization.replace(/^Bearer /i, ''));
  if (route.access !== 'club') return undefined;
  const { clubId } = guestQuerySchema.parse(request.query, { error: getValidationCode });
  if (!clubId) return undefined;
  const club = await getClub(db, clubId);
  return { club, memberId: null, isAdmin: false, family: [], familyRoles: [] };
}

/** Applies the route's access rule and module flag. Returns the caller, unless the route is public. */
export async function authorizeRequest(
  db: Database,
  route: RouteDefinition,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  if (route.access === 'public') return undefined;
  const caller = await findCaller(db, route, request);
  if (!caller) throw new HttpError('unauthenticated', 'The request has no valid session token');
  if (route.module && !caller.club.modules[route.module]) {
    throw new HttpError('moduleDisabled', `The ${route.module} module is switched off`);
  }
  assertAllowed(route.access !== 'admin' || caller.isAdmin, `use the admin route ${route.path}`);
  return caller;
}
