import moment from 'moment-timezone';

import type { Database } from '../../db/database';
import { createFieldError } from '../../errors';

const countryZoneNames = new Set(
  moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country)),
);

let supportedZoneNames: string[] | undefined;

/** Lists the zones that both moment and PostgreSQL know. The query reads every zone's file. */
async function listSupportedZoneNames(db: Database): Promise<string[]> {
  if (!supportedZoneNames) {
    const rows = await db
      .withTables<{ pgTimezoneNames: { name: string } }>()
      .selectFrom('pgTimezoneNames')
      .select('name')
      .where(eb => eb('name', '=', eb.fn.any(eb.val(moment.tz.names()))))
      .orderBy('name')
      .execute();
    supportedZoneNames = rows.map(row => row.name);
  }
  return supportedZoneNames;
}

/** Returns the IANA spelling of `text`, or throws `invalidInput`. */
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
