import type { Insertable } from 'kysely';

import { maxActivityLocationCount, type IdListChanges } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { insertIdempotently } from '../../../db/insertIdempotently';
import type { Activities, ActivitySides } from '../../../db/tables';
import { ApplicationError, createFieldError } from '../../../errors';
import { assertActiveMembers } from '../../directory/memberQueries';
import type { Assignment } from '../records/activityQueries';
import { transferLocations } from './transferLocations';

/** Replaces the locations of each activity. An undefined `locationIds` changes nothing. */
export async function replaceLocations(
  context: MemberContext<Transaction>,
  activityIds: string[],
  locationIds: string[] | undefined,
): Promise<void> {
  if (!locationIds) return;
  const { db, club } = context;
  await transferLocations(context, activityIds, locationIds);
  await db
    .deleteFrom('activityLocations')
    .where('activityId', '=', matchAnyId(activityIds))
    .execute();
  const rows = activityIds.flatMap(activityId =>
    locationIds.map((locationId, position) => ({
      clubId: club.id,
      activityId,
      locationId,
      position,
    })),
  );
  if (rows.length > 0) await db.insertInto('activityLocations').values(rows).execute();
}

/** Returns `ids` with `changes` applied. Throws an error on `fieldName` for more than `maxCount` ids. */
export function applyIdListChanges(
  ids: string[],
  { addedIds = [], removedIds = [] }: IdListChanges,
  { fieldName, maxCount }: { fieldName: string; maxCount: number },
): string[] {
  const changedIds = [...new Set([...ids.filter(id => !removedIds.includes(id)), ...addedIds])];
  if (changedIds.length > maxCount) throw createFieldError(fieldName, `tooMany:${maxCount}`);
  return changedIds;
}

/** Throws `notFound` for an id of another club. The id of a row that has been deleted passes. */
export async function assertRemovableIds(
  { db, club }: ClubContext,
  tableName: 'locations' | 'members',
  { removedIds = [] }: IdListChanges = {},
): Promise<void> {
  if (removedIds.length === 0) return;
  const row = await db
    .selectFrom(tableName)
    .select('id')
    .where('id', '=', matchAnyId(removedIds))
    .where('clubId', '<>', club.id)
    .executeTakeFirst();
  if (row) throw new ApplicationError('notFound', `id ${row.id} is not in the club's ${tableName}`);
}

/**
 * Saves the whole list `locationIds` of a locked activity, with the items of `locationChanges`.
 * An unchanged list is saved too, so that it follows an event that has moved to another team.
 */
export async function saveLocations(
  context: MemberContext<Transaction>,
  activityId: string,
  { locationIds, locationChanges }: { locationIds?: string[]; locationChanges?: IdListChanges },
): Promise<void> {
  await assertRemovableIds(context, 'locations', locationChanges);
  const links = await context.db
    .selectFrom('activityLocations')
    .select('locationId')
    .where('activityId', '=', activityId)
    .orderBy('position')
    .execute();
  const changedIds = applyIdListChanges(
    locationIds ?? links.map(link => link.locationId),
    locationChanges ?? {},
    { fieldName: 'locationIds', maxCount: maxActivityLocationCount },
  );
  await replaceLocations(context, [activityId], changedIds);
}

/**
 * Replaces the members who have `role` for `teamId` in each activity. An undefined `memberIds`
 * changes nothing. A member who stays keeps their `state` and `assignedBy`. One who has left the
 * club can stay assigned, but cannot be added.
 */
export async function replaceAssignments(
  context: ClubContext<Transaction>,
  activityIds: string[],
  values: Pick<Assignment, 'role' | 'teamId'> & { assignedBy?: string },
  memberIds: string[] | undefined,
): Promise<void> {
  if (!memberIds) return;
  const { db, club } = context;
  const previousRows = await db
    .deleteFrom('activityAssignments')
    .where('activityId', '=', matchAnyId(activityIds))
    .where('role', '=', values.role)
    .where('teamId', 'is not distinct from', values.teamId)
    .returning(['activityId', 'memberId', 'state', 'assignedBy'])
    .execute();
  await assertActiveMembers(
    context,
    memberIds.filter(memberId => !previousRows.some(row => row.memberId === memberId)),
  );
  const rows = activityIds.flatMap(activityId =>
    memberIds.map(memberId => ({
      ...values,
      ...previousRows.find(row => row.activityId === activityId && row.memberId === memberId),
      clubId: club.id,
      activityId,
      memberId,
    })),
  );
  if (rows.length > 0) await db.insertInto('activityAssignments').values(rows).execute();
}

/** Saves the defined fields of `side`. */
export async function saveSide(
  { db, club }: ClubContext<Transaction>,
  side: Omit<Insertable<ActivitySides>, 'clubId'>,
): Promise<void> {
  const values = { ...side, clubId: club.id };
  await db
    .insertInto('activitySides')
    .values(values)
    .onConflict(conflict => conflict.columns(['activityId', 'teamId']).doUpdateSet(values))
    .execute();
}

/**
 * Inserts an activity and returns true. Returns false for a retry, when the caller has already
 * created `values.id`, and throws `conflict` when any other row has that id.
 */
export async function insertActivity(
  { db, club, caller }: MemberContext<Transaction>,
  values: Omit<Insertable<Activities>, 'clubId' | 'createdBy'> & { id: string },
): Promise<boolean> {
  const row = { ...values, clubId: club.id, createdBy: caller.memberId };
  const { isInserted } = await insertIdempotently(db, 'activities', row, ['createdBy', 'type']);
  return isInserted;
}

/** The values of a task without an assignee. */
export const openTaskValues = { assigneeId: null, state: 'open' } as const;
