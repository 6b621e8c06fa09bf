import { expressionBuilder, sql } from 'kysely';

import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { DB } from '../../db/tables';

interface TimeZoneChange {
  oldZone: string;
  newZone: string;
}

/** A row of these tables counts only while its `localDate` equals its activity's. */
const datedTables = ['attendance', 'answerReminders', 'dutyDeclines', 'reportedDropouts'] as const;

/** Moves each activity with a known time, and its rows of `datedTables`, to its date in `newZone`. */
async function updateTimedActivities(
  { db, club }: ClubContext<Transaction>,
  newZone: string,
): Promise<void> {
  const eb = expressionBuilder<DB, 'activities'>();
  const newDate = sql<string>`(${eb.ref('activities.startsAt')} at time zone ${newZone})::date`;
  const changesDate = eb.and([
    eb('activities.clubId', '=', club.id),
    eb('activities.isTimeKnown', '=', true),
    eb('activities.localDate', '<>', newDate),
  ]);
  for (const table of datedTables) {
    // Rows from an earlier move to `newDate` would conflict with the current ones.
    await db
      .deleteFrom(table)
      .using('activities')
      .whereRef(`${table}.activityId`, '=', 'activities.id')
      .where(changesDate)
      .where(`${table}.localDate`, '=', newDate)
      .execute();
    await db
      .updateTable(table)
      .from('activities')
      .set({ localDate: newDate })
      .whereRef(`${table}.activityId`, '=', 'activities.id')
      .where(changesDate)
      .whereRef(`${table}.localDate`, '=', 'activities.localDate')
      .execute();
  }
  const answerDeadline = eb
    .case()
    .when('answerDeadline', '>', newDate)
    .then(newDate)
    .else(eb.ref('answerDeadline'))
    .end();
  await db
    .updateTable('activities')
    .set({ localDate: newDate, answerDeadline })
    .where(changesDate)
    .execute();
}

/** Gives each activity without a known time the same wall-clock times in `newZone`. */
async function updateUntimedActivities(
  { db, club }: ClubContext<Transaction>,
  { oldZone, newZone }: TimeZoneChange,
): Promise<void> {
  await db
    .updateTable('activities')
    .set(eb => ({
      startsAt: sql`${eb.ref('startsAt')} at time zone ${oldZone} at time zone ${newZone}`,
      endsAt: sql`${eb.ref('endsAt')} at time zone ${oldZone} at time zone ${newZone}`,
    }))
    .where(eb => eb.and({ clubId: club.id, isTimeKnown: false }))
    .execute();
}

/**
 * Applies a change of the club's time zone to its activities. One with `isTimeKnown` keeps its
 * instant and its rows of `datedTables`; any other keeps its `localDate`.
 */
export async function recomputeLocalDates(
  context: ClubContext<Transaction>,
  change: TimeZoneChange,
): Promise<void> {
  await updateTimedActivities(context, change.newZone);
  await updateUntimedActivities(context, change);
}
