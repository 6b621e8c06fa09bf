import type { DeviceRegistration, RouteOutput } from '@stickside/contract';

import type { Database } from '../../db/database';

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
  const values = { ...registration, ...owner, isRejected: false };
  return db
    .insertInto('devices')
    .values(values)
    .onConflict(conflict => conflict.column('token').doUpdateSet(values))
    .returning(['id', 'clubId', 'platform', 'token', 'language', 'isNewsEnabled'])
    .executeTakeFirstOrThrow();
}
