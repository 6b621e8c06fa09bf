import type { Insertable } from 'kysely';

import { insertIdempotently } from '../../db/insertIdempotently';
import type { Activities } from '../../db/tables';
import type { MemberContext } from '../../http/legacyContext';

type NewActivity = Omit<Insertable<Activities>, 'clubId' | 'createdBy'> & { id: string };

/**
 * Inserts an activity and returns true. Returns false for a retry, when the caller has already
 * created `values.id`, and throws 409 when that id is taken by any other row.
 */
export async function insertActivity(
  { db, caller }: MemberContext,
  values: NewActivity,
): Promise<boolean> {
  const row = { ...values, clubId: caller.club.id, createdBy: caller.memberId };
  const { isInserted } = await insertIdempotently(db, 'activities', row, ['createdBy', 'type']);
  return isInserted;
}
