import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getValidationCode, idSchema, type RouteDefinition } from '@stickside/contract';

import type { BaseContext, CallerContext, MemberContext } from '../context';
import type { Database } from '../db/database';
import { ApplicationError, assertAllowed } from '../errors';
import { findSession } from '../modules/auth/sessions';
import { getClub } from '../modules/directory/clubQueries';

type Identity = Pick<CallerContext, 'club' | 'caller'>;

const guestQuerySchema = z.object({ clubId: idSchema.optional() });

/** Returns the member whose session token is in `headers`, and their club. Throws `unauthenticated`. */
export async function authenticateMember(
  context: BaseContext,
  { headers }: Pick<FastifyRequest, 'headers'>,
): Promise<Pick<MemberContext, 'club' | 'caller'>> {
  const token = headers.authorization?.replace(/^Bearer /i, '');
  const session = token ? await findSession(context, token) : undefined;
  if (!session)
    throw new ApplicationError('unauthenticated', 'The request has no valid session token');
  return session;
}

function findGuestClubId(route: RouteDefinition, request: FastifyRequest): string | undefined {
  if (route.access !== 'club' || request.headers.authorization) return undefined;
  return guestQuerySchema.parse(request.query, { error: getValidationCode }).clubId;
}

async function getGuestIdentity(db: Database, clubId: string): Promise<Identity> {
  const club = await getClub(db, clubId);
  return { club, caller: { memberId: null, isAdmin: false, family: [], familyRoles: [] } };
}

/** Applies the route's access rule and module flag. Returns undefined for a public route. */
export async function authorizeRequest(
  context: BaseContext,
  route: RouteDefinition,
  request: FastifyRequest,
): Promise<Identity | undefined> {
  if (route.access === 'public') return undefined;
  const guestClubId = findGuestClubId(route, request);
  const { club, caller } = guestClubId
    ? await getGuestIdentity(context.db, guestClubId)
    : await authenticateMember(context, request);
  if (route.module && !club.modules[route.module]) {
    throw new ApplicationError(
      'moduleDisabled',
      `Module ${route.module} is disabled in club ${club.id}`,
    );
  }
  assertAllowed(route.access !== 'admin' || caller.isAdmin, `use the admin route ${route.path}`);
  return { club, caller };
}
