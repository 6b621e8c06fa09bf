import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import {
  assignMember,
  createActivitySide,
  createMatch,
  createTask,
  createTraining,
  type TestActivity,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, createTeamMember, linkParent } from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { pairActivities } from '../records/ActivityChange';
import { listActivitiesById, lockActivities } from '../records/activityQueries';
import { applyActivityChanges } from './applyActivityChanges';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player');
  return { team, club: team.club, player, device: await createDevice(player) };
}

/** Saves `values` in each of `activities`, and applies the changes as one batch. */
function updateActivities(
  club: TestClub,
  activities: TestActivity[],
  values: Partial<Pick<TestActivity, 'status' | 'startsAt' | 'teamId'>>,
) {
  const ids = activities.map(({ id }) => id);
  return runAsJob(club, async context => {
    const before = await lockActivities(context, ids);
    await context.db.updateTable('activities').set(values).where('id', 'in', ids).execute();
    const after = await listActivitiesById(context, ids);
    await applyActivityChanges(context, pairActivities(before, after));
  });
}

describe('applyActivityChanges without a caller', () => {
  it('notifies every member of the team', async () => {
    const { team, club, device } = await setUpTeam();
    const coachDevice = await createDevice(await createTeamMember(team, 'coach'));

    await updateActivities(club, [await createTraining(team)], { status: 'cancelled' });

    expect(await deliverTitles(server, [device, coachDevice])).toEqual([
      ['Cancelled: Training MO14-1'],
      ['Cancelled: Training MO14-1'],
    ]);
  });

  it('sends each member one notification for a batch', async () => {
    const { team, club, player, device } = await setUpTeam();
    const siblingTeam = await createTeam(club, { name: 'JO10-2' });
    const parent = await createParent(player);
    await linkParent(parent, await createTeamMember(siblingTeam, 'player'));
    const parentDevice = await createDevice(parent);
    const matches = [await createMatch(team), await createMatch(siblingTeam)];

    await updateActivities(club, matches, { startsAt: new Date('2027-03-12T11:00:00Z') });

    expect(await deliverTitles(server, [device, parentDevice])).toEqual([
      ['New time: Duinrand MO14-1 – Zwaluwen MO14-2'],
      ['Match schedule updated'],
    ]);
  });

  it.each([
    ['scheduled', 'cancelled'],
    ['cancelled', 'scheduled'],
  ] as const)(
    'notifies nobody when an ended activity changes from %s to %s',
    async (previousStatus, status) => {
      const { team, club } = await setUpTeam();
      const training = await createTraining(team, { status: previousStatus });
      server.clock.setTime(training.endsAt);

      await updateActivities(club, [training], { status });

      expect(await server.deliverNotifications()).toEqual([]);
    },
  );

  it.each(['activitySides', 'activityAssignments', 'tasks'] as const)(
    'deletes the %s of a removed side',
    async table => {
      const { team, club, player } = await setUpTeam();
      const match = await createMatch(team);
      await createActivitySide(match, { note: 'Both shirts' });
      await assignMember(match, player, 'substitute');
      await createTask(match);

      await updateActivities(club, [match], { teamId: (await createTeam(club)).id });

      const rows = server.db.selectFrom(table).select('teamId').where('activityId', '=', match.id);
      expect(await rows.execute()).toEqual([]);
    },
  );
});
