import type { Insertable } from 'kysely';

import type { Activities } from '../../db/tables';
import type { MemberContext } from '../../http/context';
import { HttpError } from '../../http/HttpError';

type NewActivity = Omit<Insertable<Activities>, 'clubId' | 'createdBy'> & { id: string };

/**
 * Inserts an activity and returns true. Returns false for a retry, when the caller has already
 * created `values.id`, and throws 409 when that id is taken by any other row.
 */
export async function insertActivity(
  { db, caller }: MemberContext,
  values: NewActivity,
): Promise<boolean> {
  const owner = { clubId: caller.club.id, createdBy: caller.memberId };
  const insertedRow = await db
    .insertInto('activities')
    .values({ ...values, ...owner })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return true;

  await db
    .selectFrom('activities')
    .select('id')
    .where(eb => eb.and({ ...owner, id: values.id, type: values.type }))
    .executeTakeFirstOrThrow(() => new HttpError('conflict', `id ${values.id} is already in use`));
  return false;
}
