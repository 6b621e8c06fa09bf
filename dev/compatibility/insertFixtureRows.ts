import type { TestServer } from '../testing/TestServer';
import { insertActivityRows } from './rows/activityRows';
import { createFeatureClub } from './rows/FeatureClub';
import { insertImportRows } from './rows/importRows';
import { insertCoreClub } from './rows/insertCoreClub';
import { insertNotificationRows } from './rows/notificationRows';
import { insertTeamRows } from './rows/teamRows';

/** Inserts a row into every table. The compatibility tests expect these values of each later release. */
export async function insertFixtureRows(server: TestServer): Promise<void> {
  await insertCoreClub(server);
  server.clock.setTime('2027-03-01T12:00:00Z');
  const club = await createFeatureClub(server);
  // 18:00 in the club's time zone, when the automatic reminders are due.
  server.clock.setTime('2027-03-10T17:00:00Z');
  await insertTeamRows(club);
  await insertActivityRows(club);
  await insertImportRows(club);
  await insertNotificationRows(club);
}
