import type { MemberContext } from '../../http/legacyContext';
import { assertActiveMembers } from '../directory/memberQueries';
import type { Assignment } from './activityRecord';

/** Replaces the locations of each activity. An undefined `locationIds` changes nothing. */
export async function replaceLocations(
  { db, caller }: MemberContext,
  activityIds: string[],
  locationIds: string[] | undefined,
): Promise<void> {
  if (!locationIds) return;
  await db.deleteFrom('activityLocations').where('activityId', 'in', activityIds).execute();
  const rows = activityIds.flatMap(activityId =>
    locationIds.map((locationId, position) => ({
      clubId: caller.club.id,
      activityId,
      locationId,
      position,
    })),
  );
  if (rows.length > 0) await db.insertInto('activityLocations').values(rows).execute();
}

/**
 * Replaces the members who have `role` for `teamId` in each activity. An undefined `memberIds`
 * changes nothing. A member who has left the club can stay assigned, but cannot be added.
 */
export async function replaceAssignments(
  context: MemberContext,
  activityIds: string[],
  { role, teamId }: Pick<Assignment, 'role' | 'teamId'>,
  memberIds: string[] | undefined,
): Promise<void> {
  if (!memberIds) return;
  const { db, caller } = context;
  const previousRows = await db
    .deleteFrom('activityAssignments')
    .where('activityId', 'in', activityIds)
    .where('role', '=', role)
    .where('teamId', 'is not distinct from', teamId)
    .returning('memberId')
    .execute();
  await assertActiveMembers(
    context,
    memberIds.filter(memberId => !previousRows.some(row => row.memberId === memberId)),
  );
  const rows = activityIds.flatMap(activityId =>
    memberIds.map(memberId => ({ clubId: caller.club.id, activityId, memberId, role, teamId })),
  );
  if (rows.length > 0) await db.insertInto('activityAssignments').values(rows).execute();
}
