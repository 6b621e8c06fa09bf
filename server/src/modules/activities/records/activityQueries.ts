import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { nilUuid, type ActivityType } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import type { Database, QueryRow, Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { parseCursor, type PageCursor } from '../../../db/paging';
import type { DB } from '../../../db/tables';
import { requireFound } from '../../../errors';
import {
  withAssignments,
  withDeclines,
  withHasAnswers,
  withLocations,
  withSideDetails,
  withSides,
  withTasks,
} from './activityFragments';
import { withFollowingCount } from './seriesFragments';

/** Has no condition on the club: the caller must add one, or one on the club's teams. */
export function selectSummaryFields(db: Database) {
  return db
    .selectFrom('activities')
    .select([
      'id',
      'type as itemType',
      'status',
      'startsAt',
      'endsAt',
      'isTimeKnown',
      'cancelReason',
      'teamId',
      'opponentTeamId',
      'opponent',
      'homeTeamName',
      'isHome',
      'isPractice',
      'scoreHome',
      'scoreAway',
      'title',
      'answerDeadline',
    ])
    .select([withSides, withLocations, withAssignments]);
}

/** Has no condition on the club either. */
export function selectAllFields(db: Database) {
  return selectSummaryFields(db)
    .select([
      'localDate',
      'seriesId',
      'seriesIndex',
      'seriesOverrides',
      'description',
      'invitesParents',
      'question',
      'refereeNames',
      'refereeCodes',
      'requiredRefereeCount',
    ])
    .select([withSideDetails, withTasks, withDeclines, withHasAnswers, withFollowingCount]);
}

/** The fields of an activity that a list shows, before any is withheld from the caller. */
export type ActivitySummaryRecord = QueryRow<typeof selectSummaryFields>;

/** An activity with all of its related rows except the answers. */
export type ActivityRecord = QueryRow<typeof selectAllFields>;

/** One of the club's teams in an activity. `meetAt` is an ISO 8601 instant with any offset. */
export type ActivitySide = ActivityRecord['sides'][number];
export type Assignment = ActivityRecord['assignments'][number];
export type DeclineRecord = ActivityRecord['declines'][number];
export type LinkedLocation = ActivityRecord['locations'][number];
export type TaskRecord = ActivityRecord['tasks'][number];

export interface ActivityKey {
  itemType: ActivityType;
  id: string;
}

export function selectActivitySummaries({ db, club }: ClubContext) {
  return selectSummaryFields(db).where('clubId', '=', club.id);
}

export function selectActivities({ db, club }: ClubContext) {
  return selectAllFields(db).where('clubId', '=', club.id);
}

/** Returns an activity of the club, or throws `notFound`. */
export async function getActivity(
  context: ClubContext,
  { itemType, id }: ActivityKey,
): Promise<ActivityRecord> {
  const activity = await selectActivities(context)
    .where(eb => eb.and({ id, type: itemType }))
    .executeTakeFirst();
  return requireFound(activity, `${itemType} ${id}`);
}

/**
 * Returns the activities among `ids`, which must be the club's own, ordered by start. A condition
 * on `clubId` would give a quadratic plan while the statistics lack an import's new rows.
 */
export function listActivitiesById({ db }: ClubContext, ids: string[]): Promise<ActivityRecord[]> {
  return selectAllFields(db)
    .where('id', '=', matchAnyId(ids))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

/**
 * Locks the club's activities among `ids`, and returns them ordered by start. A concurrent change
 * waits and then reads this one's result, so that it does not notify again.
 */
export async function lockActivities(
  context: ClubContext<Transaction>,
  ids: string[],
): Promise<ActivityRecord[]> {
  // Locking in id order prevents deadlocks between overlapping selections.
  const lockedRows = await context.db
    .selectFrom('activities')
    .select('id')
    .where('clubId', '=', context.club.id)
    .where('id', '=', matchAnyId(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return listActivitiesById(
    context,
    lockedRows.map(row => row.id),
  );
}

/** Locks and returns an activity of the club, or throws `notFound`. */
export async function lockActivity(
  context: ClubContext<Transaction>,
  { itemType, id }: ActivityKey,
): Promise<ActivityRecord> {
  const activities = await lockActivities(context, [id]);
  return requireFound(
    activities.find(activity => activity.itemType === itemType),
    `${itemType} ${id}`,
  );
}

export function getActivityCursor({ startsAt, id }: ActivitySummaryRecord): PageCursor {
  return { instant: startsAt, id };
}

/** Compares the sort key of `getActivityCursor` with `cursor`, or on the first page with `firstInstant`. */
export function compareWithCursor(
  operator: '<' | '>',
  cursor: string | undefined,
  firstInstant: Date,
): Expression<SqlBool> {
  const { instant, id } = parseCursor(cursor) ?? { instant: firstInstant, id: nilUuid };
  const eb = expressionBuilder<DB, 'activities'>();
  return eb(eb.refTuple('startsAt', 'id'), operator, eb.tuple(instant, id));
}
