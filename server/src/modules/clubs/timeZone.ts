import { sql } from 'kysely';
import moment from 'moment-timezone';

import type { Database } from '../../db/database';
import { createFieldError } from '../../http/HttpError';

const countryZoneNames = new Set(
  moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country)),
);

let supportedZoneNames: string[] | undefined;

/** Lists the zones that both moment and PostgreSQL know. The query reads every zone's file. */
async function listSupportedZoneNames(db: Database): Promise<string[]> {
  if (!supportedZoneNames) {
    const { rows } = await sql<{ name: string }>`
      select name from pg_timezone_names where name = any(${moment.tz.names()}) order by name
    `.execute(db);
    supportedZoneNames = rows.map(row => row.name);
  }
  return supportedZoneNames;
}

/** Returns the IANA spelling of `text`, or throws 422. */
export async function resolveTimeZone(db: Database, text: string): Promise<string> {
  const zoneNames = await listSupportedZoneNames(db);
  const zoneName = zoneNames.find(name => name.toLowerCase() === text.toLowerCase());
  if (!zoneName) throw createFieldError('timeZone', 'invalidTimeZone');
  return zoneName;
}

/** Lists the zones of all countries that `resolveTimeZone` accepts, without legacy aliases. */
export async function listTimeZones(db: Database): Promise<string[]> {
  const zoneNames = await listSupportedZoneNames(db);
  return zoneNames.filter(name => countryZoneNames.has(name));
}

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
