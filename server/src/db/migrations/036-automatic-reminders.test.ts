import { expect, it, onTestFinished } from 'vitest';

import { setDatabaseTime } from '@dev/database/setDatabaseTime';
import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';

import { addLocalDays } from '../../localDates';
import { sendClubReminders } from '../../modules/reminders/sendAutomaticReminders';
import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

const migratedAt = new Date('2027-03-11T12:00:00Z');

it('skips the reminders that were due before the migration, and sends the later ones', async () => {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  await setDatabaseTime(databaseUrl, migratedAt);
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const clock = new FakeClock();
  const team = await createClubTeam({ db, clock, schemaVersion: '1.0.0' });
  await createTeamMember(team, 'player');
  const addDays = (dayCount: number) => addLocalDays(migratedAt, dayCount, team.club.timeZone);
  await createMatch(team, { startsAt: addDays(2) });
  const laterMatch = await createMatch(team, { startsAt: addDays(5) });

  await migrateDatabase(databaseUrl);
  for (const dayCount of [0, 1, 2]) {
    clock.setTime(addDays(dayCount));
    await runAsJob(team.club, sendClubReminders);
  }

  const notifications = db.selectFrom('notifications').where('clubId', '=', team.clubId);
  expect(await notifications.select('target').execute()).toEqual([
    { target: { type: 'match', id: laterMatch.id } },
  ]);
});
