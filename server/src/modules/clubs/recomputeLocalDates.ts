import { sql } from 'kysely';

import type { Database } from '../../db/database';

/**
 * Recomputes `local_date` after the club's zone has changed. A timed activity keeps its instant and
 * its answers; one without a known time keeps its day.
 */
export async function recomputeLocalDates(
  db: Database,
  { clubId, oldZone, newZone }: { clubId: string; oldZone: string; newZone: string },
): Promise<void> {
  const newDate = sql`(starts_at at time zone ${newZone})::date`;
  const changesDate = sql`activities.club_id = ${clubId} and is_time_known
    and activities.local_date <> ${newDate}`;
  // Answers left from an earlier move to that date would collide with the current ones.
  await sql`delete from attendance using activities
    where activity_id = activities.id and ${changesDate}
      and attendance.local_date = ${newDate}`.execute(db);
  await sql`update attendance set local_date = ${newDate} from activities
    where activity_id = activities.id and ${changesDate}
      and attendance.local_date = activities.local_date`.execute(db);
  await sql`update activities set local_date = ${newDate} where ${changesDate}`.execute(db);
  await sql`update activities set
      starts_at = starts_at at time zone ${oldZone} at time zone ${newZone},
      ends_at = ends_at at time zone ${oldZone} at time zone ${newZone}
    where club_id = ${clubId} and not is_time_known`.execute(db);
}
