import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { createReleaseDatabase } from '@dev/testing/createReleaseDatabase';
import { createEvent, createTraining } from '@dev/testing/factories/activities';
import {
  createClubTeam,
  createLocation,
  createTeam,
  type TestTeam,
} from '@dev/testing/factories/clubs';

import { listActivitiesById } from '../../modules/activities/records/activityQueries';
import { getClub } from '../../modules/directory/clubQueries';
import { selectLocationRecords } from '../../modules/directory/locationQueries';
import { createDatabase } from '../database';
import { migrateDatabase } from '../migrateDatabase';

let databaseUrl: string;
let team: TestTeam;
let locationIds: string[];

beforeEach(async () => {
  databaseUrl = await createReleaseDatabase('1.0.0');
  const db = createDatabase(databaseUrl);
  onTestFinished(() => db.destroy());
  team = await createClubTeam({ db, clock: new FakeClock() });
  const { id: parentId } = await createLocation(team.club, { name: 'De Duinpan' });
  locationIds = [(await createLocation(team.club, { name: 'Field A', parentId })).id];
  await createLocation(team.club, { name: 'Field B', parentId });
});

async function migrateClub() {
  await migrateDatabase(databaseUrl);
  const { db, clock } = team.club;
  return { db, club: await getClub(db, team.clubId), now: clock.now() };
}

async function listMigratedLocations() {
  return selectLocationRecords(await migrateClub()).execute();
}

it('keeps a location and all its sub-locations public when a training uses one', async () => {
  await createEvent(team, { locationIds });
  await createTraining(team, { locationIds });

  expect(await listMigratedLocations()).toMatchObject(Array(3).fill({ isPublic: true }));
});

it('makes an unused location private, without a teamId', async () => {
  const expectedLocation = { isPublic: false, teamId: null };

  expect(await listMigratedLocations()).toMatchObject(Array(3).fill(expectedLocation));
});

it('sets the teamId of a location that only events of one team use', async () => {
  await createEvent(team, { locationIds });
  await createEvent(team, { locationIds });
  const expectedLocation = { isPublic: false, teamId: team.id };

  expect(await listMigratedLocations()).toMatchObject(Array(3).fill(expectedLocation));
});

it('gives each team its own copy of a location that their events share', async () => {
  const otherTeam = await createTeam(team.club, { name: 'JO10-2' });
  const events = [
    await createEvent(team, { locationIds, startsAt: '2027-05-01T10:00:00Z' }),
    await createEvent(otherTeam, { locationIds, startsAt: '2027-05-02T10:00:00Z' }),
  ];

  const activities = await listActivitiesById(
    await migrateClub(),
    events.map(event => event.id),
  );

  expect(activities).toMatchObject(
    events.map(({ teamId }) => ({
      locations: [{ name: 'Field A', teamId, parent: { name: 'De Duinpan', teamId } }],
    })),
  );
});
