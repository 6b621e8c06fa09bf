import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';

import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

// Each training is its start in UTC, its expected seriesIndex and whether it is an exception.
// Daylight saving starts on 28 March in Amsterdam, and 16 March is a Tuesday.
const seriesByName: Record<string, [string, number, boolean][]> = {
  'a daylight saving change': [
    ['03-16T17:30', 0, false],
    ['03-23T17:30', 1, false],
    ['03-30T16:30', 2, false],
  ],
  'a deleted week': [
    ['03-09T17:30', 0, false],
    ['03-23T17:30', 2, false],
  ],
  'a training moved to Saturday': [
    ['03-09T17:30', 0, false],
    ['03-20T08:00', 1, true],
    ['03-23T17:30', 2, false],
  ],
  'a training moved to the next Monday': [
    ['03-09T17:30', 0, false],
    ['03-22T17:30', 1, true],
    ['03-23T17:30', 2, false],
  ],
  'a first training at another time': [
    ['03-09T18:15', -1, true],
    ['03-16T17:30', 0, false],
    ['03-23T17:30', 1, false],
  ],
};

it.each(Object.entries(seriesByName))(
  'migrates a series of release 1.0.0 with %s',
  async (_name, trainings) => {
    const databaseUrl = await createReleaseDatabase('1.0.0');
    const db = createDatabase(databaseUrl);
    onTestFinished(() => db.destroy());
    const team = await createClubTeam({ db, clock: new FakeClock() });
    const seriesId = randomUUID();
    for (const [start] of trainings) {
      await createTraining(team, { seriesId, startsAt: new Date(`2027-${start}:00Z`) });
    }

    await migrateDatabase(databaseUrl);

    const rows = await db
      .selectFrom('activities')
      .select(['seriesIndex', 'seriesOverrides'])
      .where('seriesId', '=', seriesId)
      .orderBy('startsAt')
      .execute();
    expect(rows.map(row => [row.seriesIndex, row.seriesOverrides.includes('time')])).toEqual(
      trainings.map(training => training.slice(1)),
    );
  },
);
