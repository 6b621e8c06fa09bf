import type { Selectable } from 'kysely';

import type { Clubs } from '../../db/tables';
import type { MemberContext } from '../../http/context';

/** Locks the caller's club until the transaction ends, without blocking rows that reference it. */
export function lockClub({ db, caller }: MemberContext): Promise<Selectable<Clubs>> {
  return db
    .selectFrom('clubs')
    .selectAll()
    .where('id', '=', caller.club.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
