import { ApplicationError } from '../../errors';
import { authenticateMember } from '../../http/authorizeRequest';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { getClub } from '../directory/clubQueries';

type Context = RouteContext<'registerDevice'>;

interface DeviceOwner {
  clubId: string;
  sessionId: string | null;
}

/** Applies the `club` access rule, except that a guest's `clubId` can also be in the body. */
async function authenticateOwner({ db, reply, query, body }: Context): Promise<DeviceOwner> {
  const clubId = body.clubId ?? query.clubId;
  if (clubId && !reply.request.headers.authorization) {
    return { clubId: (await getClub(db, clubId)).id, sessionId: null };
  }
  const { caller } = await authenticateMember(db, reply.request);
  if (clubId && clubId !== caller.club.id) {
    throw new ApplicationError('notFound', `club ${clubId} is not the club of the session`);
  }
  return { clubId: caller.club.id, sessionId: caller.sessionId };
}

/** Stores the token for the caller, replacing the member or guest who registered it before. */
export async function registerDevice(context: Context): Promise<RouteResult<'registerDevice'>> {
  const owner = await authenticateOwner(context);
  const values = { ...context.body, ...owner, isRejected: false };
  return context.db
    .insertInto('devices')
    .values(values)
    .onConflict(conflict => conflict.column('token').doUpdateSet(values))
    .returning(['id', 'clubId', 'platform', 'token', 'language', 'isNewsEnabled'])
    .executeTakeFirstOrThrow();
}
