import { expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { assignMember, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';

import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

it('gives a referee of 1.0.0 the state assigned, and no assigner', async () => {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const team = await createClubTeam({ db, clock: new FakeClock(), schemaVersion: '1.0.0' });
  const match = await createMatch(team);
  await assignMember(match, await createMember(team.club), 'referee');

  await migrateDatabase(databaseUrl);

  const rows = await db
    .selectFrom('activityAssignments')
    .select(['state', 'assignedBy'])
    .where('activityId', '=', match.id)
    .execute();
  expect(rows).toEqual([{ state: 'assigned', assignedBy: null }]);
});
