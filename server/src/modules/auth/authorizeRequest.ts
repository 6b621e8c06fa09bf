import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getValidationCode, idSchema, type RouteDefinition } from '@stickside/contract';

import type { Database } from '../../db/database';
import { assertAllowed, HttpError } from '../../http/HttpError';
import { getClub } from '../clubs/clubQueries';
import type { Caller, MemberCaller } from './caller';
import { findSessionCaller } from './sessions';

const guestQuerySchema = z.object({ clubId: idSchema.optional() });

/** Returns the member whose session token `request` carries, or throws 401. */
export async function authenticateMember(
  db: Database,
  { headers }: FastifyRequest,
): Promise<MemberCaller> {
  const token = headers.authorization?.replace(/^Bearer /i, '');
  const caller = token ? await findSessionCaller(db, token) : undefined;
  if (!caller) throw new HttpError('unauthenticated', 'The request has no valid session token');
  return caller;
}

function findGuestClubId(route: RouteDefinition, request: FastifyRequest): string | undefined {
  if (route.access !== 'club' || request.headers.authorization) return undefined;
  return guestQuerySchema.parse(request.query, { error: getValidationCode }).clubId;
}

async function createGuestCaller(db: Database, clubId: string): Promise<Caller> {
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
  const guestClubId = findGuestClubId(route, request);
  const caller = guestClubId
    ? await createGuestCaller(db, guestClubId)
    : await authenticateMember(db, request);
  if (route.module && !caller.club.modules[route.module]) {
    throw new HttpError('moduleDisabled', `The ${route.module} module is switched off`);
  }
  assertAllowed(route.access !== 'admin' || caller.isAdmin, `use the admin route ${route.path}`);
  return caller;
}
