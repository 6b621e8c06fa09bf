import type { Updateable } from 'kysely';

import type { ActivitySides } from '../../db/tables';
import type { MemberContext } from '../../http/legacyContext';

type SideChanges = Pick<Updateable<ActivitySides>, 'meetAt' | 'note' | 'codes' | 'remindedAt'>;

/** Saves the defined fields of `changes` for one team of an activity. */
export async function saveSide(
  { db, caller }: MemberContext,
  activityId: string,
  teamId: string,
  changes: SideChanges,
): Promise<void> {
  const values = { ...changes, clubId: caller.club.id, activityId, teamId };
  await db
    .insertInto('activitySides')
    .values(values)
    .onConflict(conflict => conflict.columns(['activityId', 'teamId']).doUpdateSet(values))
    .execute();
}
