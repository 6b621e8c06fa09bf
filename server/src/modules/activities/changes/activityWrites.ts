import type { Insertable } from 'kysely';

import { maxActivityLocationCount, type IdListChanges } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { insertIdempotently } from '../../../db/insertIdempotently';
import type { Activities, ActivitySides } from '../../../db/tables';
import { createFieldError, requireFound } from '../../../errors';
import { assertActiveMembers } from '../../directory/memberQueries';
import type { Assignment } from '../records/activityQueries';

/** Replaces the locations of each activity. An undefined `locationIds` changes nothing. */
export async function replaceLocations(
  { db, club }: ClubContext<Transaction>,
  activityIds: string[],
  locationIds: string[] | undefined,
): Promise<void> {
  if (!locationIds) return;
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

/** Throws `notFound` unless the club has each of `locationIds`. */
async function assertClubLocations(
  { db, club }: ClubContext,
  locationIds: string[],
): Promise<void> {
  const rows = await db
    .selectFrom('locations')
    .select('id')
    .where('clubId', '=', club.id)
    .where('id', '=', matchAnyId(locationIds))
    .execute();
  for (const id of locationIds)
    requireFound(
      rows.find(row => row.id === id),
      `location ${id}`,
    );
}

/** Saves the whole list `locationIds` of a locked activity, and then the items of `locationChanges`. */
export async function saveLocations(
  context: ClubContext<Transaction>,
  activityId: string,
  { locationIds, locationChanges }: { locationIds?: string[]; locationChanges?: IdListChanges },
): Promise<void> {
  await replaceLocations(context, [activityId], locationIds);
  if (!locationChanges) return;
  await assertClubLocations(context, locationChanges.removedIds ?? []);
  const links = await context.db
    .selectFrom('activityLocations')
    .select('locationId')
    .where('activityId', '=', activityId)
    .orderBy('position')
    .execute();
  const changedIds = applyIdListChanges(
    links.map(link => link.locationId),
    locationChanges,
    {
      fieldName: 'locationIds',
      maxCount: maxActivityLocationCount,
    },
  );
  await replaceLocations(context, [activityId], changedIds);
}

/**
 * Replaces the members who have `role` for `teamId` in each activity. An undefined `memberIds`
 * changes nothing. A member who has left the club can stay assigned, but cannot be added.
 */
export async function replaceAssignments(
  context: ClubContext<Transaction>,
  activityIds: string[],
  { role, teamId }: Pick<Assignment, 'role' | 'teamId'>,
  memberIds: string[] | undefined,
): Promise<void> {
  if (!memberIds) return;
  const { db, club } = context;
  const previousRows = await db
    .deleteFrom('activityAssignments')
    .where('activityId', '=', matchAnyId(activityIds))
    .where('role', '=', role)
    .where('teamId', 'is not distinct from', teamId)
    .returning('memberId')
    .execute();
  await assertActiveMembers(
    context,
    memberIds.filter(memberId => !previousRows.some(row => row.memberId === memberId)),
  );
  const rows = activityIds.flatMap(activityId =>
    memberIds.map(memberId => ({ clubId: club.id, activityId, memberId, role, teamId })),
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
