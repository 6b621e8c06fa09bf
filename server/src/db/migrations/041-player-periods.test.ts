import { expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { addTeamRole } from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';
import { createSeasonScenario } from '@dev/testing/seasonScenario';

import { reconcileMemberships } from '../../modules/memberships/reconcileMemberships';
import { loadSeasonAttendance } from '../../modules/seasonAttendance/seasonAttendance';
import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

it('counts the whole season for a player of 1.0.0, also after a role change', async () => {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const { team, player } = await createSeasonScenario({
    db,
    clock: new FakeClock(),
    schemaVersion: '1.0.0',
  });
  await addTeamRole(team, player, 'captain');

  await migrateDatabase(databaseUrl);
  const { items } = await runAsJob(team.club, async context => {
    await reconcileMemberships(context, [player.id]);
    return loadSeasonAttendance(context, team.id, [player]);
  });

  expect(items).toMatchObject([{ activityCount: 1 }]);
});
