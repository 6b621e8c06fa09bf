import { expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { assignMember, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createMember, createTeamMember } from '@dev/testing/factories/members';

import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

it('sets isFormer only for an ended training of a member without a trainer role', async () => {
  const databaseUrl = await createReleaseDatabase('1.0.0');
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  const team = await createClubTeam({ db, clock: new FakeClock(), schemaVersion: '1.0.0' });
  const formerTrainer = await createMember(team.club);
  const coach = await createTeamMember(team, 'coach');
  const endedTraining = await createTraining(team, { startsAt: '2001-03-04T18:00:00Z' });
  const upcomingTraining = await createTraining(team, { startsAt: '2999-03-04T18:00:00Z' });
  await assignMember(endedTraining, formerTrainer, 'trainer');
  await assignMember(endedTraining, coach, 'trainer');
  await assignMember(upcomingTraining, formerTrainer, 'trainer');

  await migrateDatabase(databaseUrl);

  const rows = await db
    .selectFrom('activityAssignments')
    .select(['activityId', 'memberId'])
    .where(eb => eb.and({ teamId: team.id, isFormer: true }))
    .execute();
  expect(rows).toEqual([{ activityId: endedTraining.id, memberId: formerTrainer.id }]);
});
