import type { DeviceRegistration, Language, RouteOutput } from '@stickside/contract';

import type { Database } from '../../db/database';
import { collectArray, matchAnyId } from '../../db/expressions';

/** For a guest's device that registered without a language. */
export const defaultDeviceLanguage: Language = 'nl';

export interface DeviceOwner {
  clubId: string;
  /** Null for a guest. */
  sessionId: string | null;
}

/** Stores `registration.token` for `owner`, replacing the member or guest who registered it before. */
export function registerDevice(
  db: Database,
  owner: DeviceOwner,
  registration: DeviceRegistration,
): Promise<RouteOutput<'registerDevice'>> {
  // A phone can have a favourite that was deleted since, which must not fail its registration.
  const favouriteTeamIds =
    registration.favouriteTeamIds &&
    collectArray(
      db
        .selectFrom('teams')
        .select('teams.id')
        .where('teams.clubId', '=', owner.clubId)
        .where('teams.id', '=', matchAnyId(registration.favouriteTeamIds)),
    );
  const values = { ...registration, ...owner, favouriteTeamIds, isRejected: false };
  const memberLanguage = db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select('members.language')
    .where('sessions.id', '=', owner.sessionId);
  return db
    .insertInto('devices')
    .values(values)
    .onConflict(conflict => conflict.column('token').doUpdateSet(values))
    .returning(['id', 'clubId', 'platform', 'token', 'isNewsEnabled', 'favouriteTeamIds'])
    .returning(eb =>
      eb.fn.coalesce('language', memberLanguage, eb.val(defaultDeviceLanguage)).as('language'),
    )
    .executeTakeFirstOrThrow();
}
