import type { RouteContext, RouteResult } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { findSessionCaller } from '../auth/sessions';
import { getClub } from '../clubs/clubQueries';

type Context = RouteContext<'registerDevice'>;

interface DeviceOwner {
  clubId: string;
  sessionId: string | null;
}

/** Applies the `club` access rule, except that a guest's `clubId` can also be in the body. */
async function findDeviceOwner({
  db,
  reply,
  query,
  body,
}: Context): Promise<DeviceOwner | undefined> {
  const { authorization } = reply.request.headers;
  if (!authorization) {
    const clubId = body.clubId ?? query.clubId;
    return clubId ? { clubId: (await getClub(db, clubId)).id, sessionId: null } : undefined;
  }
  const caller = await findSessionCaller(db, authorization.replace(/^Bearer /i, ''));
  if (!caller) return undefined;
  if (body.clubId && body.clubId !== caller.club.id) {
    throw new HttpError('notFound', `club ${body.clubId} is not the club of the session`);
  }
  return { clubId: caller.club.id, sessionId: caller.sessionId };
}

/** Stores the token for the caller, replacing the member or guest who registered it before. */
export async function registerDevice(context: Context): Promise<RouteResult<'registerDevice'>> {
  const owner = await findDeviceOwner(context);
  if (!owner) {
    throw new HttpError(
      'unauthenticated',
      'The request needs a valid session token, or clubId alone',
    );
  }
  const values = { ...context.body, ...owner, isRejected: false };
  return context.db
    .insertInto('devices')
    .values(values)
    .onConflict(conflict => conflict.column('token').doUpdateSet(values))
    .returning(['id', 'clubId', 'platform', 'token', 'language', 'isNewsEnabled'])
    .executeTakeFirstOrThrow();
}
