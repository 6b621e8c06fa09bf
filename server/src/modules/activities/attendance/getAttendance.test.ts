import { describe, expect, it } from 'vitest';

import { createTraining, type TestActivity } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createMember,
  createParent,
  createTeamMember,
  removeTeamRoles,
  type TestMember,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createTrainingWithAbsentPlayer() {
  const team = await createClubTeam(server);
  const training = await createTraining(team, { startsAt: '2027-03-12T18:00:00Z' });
  const player = await createTeamMember(team, 'player', { name: 'Anna' });
  const coach = await createTeamMember(team, 'coach', { name: 'Pieter' });
  await sendAnswer(server, training, player, { state: 'absent', reason: 'School trip' });
  return { team, training, player, coach };
}

function getAttendance(activity: TestActivity, caller: TestMember) {
  return server.request('getAttendance', {
    as: caller,
    query: { itemType: activity.type, itemId: activity.id },
  });
}

async function moveActivity({ id }: TestActivity, startsAt: string) {
  const endsAt = new Date(Date.parse(startsAt) + 3_600_000);
  await server.db
    .updateTable('activities')
    .set({ startsAt, endsAt })
    .where('id', '=', id)
    .execute();
}

describe('GET /attendance', () => {
  it('excludes staff from the counts', async () => {
    const { training, coach } = await createTrainingWithAbsentPlayer();
    await sendAnswer(server, training, coach);

    const response = await getAttendance(training, coach);

    expect(response.body.attendanceCounts).toEqual({ present: 0, absent: 1, unknown: 0 });
  });

  it('lists a member with three roles once', async () => {
    const { team, training, player, coach } = await createTrainingWithAbsentPlayer();
    await addTeamRole(team, player, 'captain');
    await addTeamRole(team, player, 'manager');

    const response = await getAttendance(training, coach);

    expect(response.body.items.map(item => item.group)).toEqual(['player', 'staff']);
  });

  it('returns 403 to an admin outside the team', async () => {
    const { team, training } = await createTrainingWithAbsentPlayer();

    const response = await getAttendance(
      training,
      await createMember(team.club, { isAdmin: true }),
    );

    expect(response.status).toBe(403);
  });

  it("shows an absence reason to the player's parent", async () => {
    const { training, player } = await createTrainingWithAbsentPlayer();

    const response = await getAttendance(training, await createParent(player));

    expect(response.body.items[0]?.reason).toBe('School trip');
  });

  it('withholds an absence reason from a teammate', async () => {
    const { team, training } = await createTrainingWithAbsentPlayer();

    const response = await getAttendance(training, await createTeamMember(team, 'player'));

    expect(response.body.items[0]).not.toHaveProperty('reason');
  });

  it.each([
    ['keeps an answer after a new time on the same day', ['2027-03-12T22:30:00Z'], 'absent'],
    ['reads as unknown after a move past local midnight', ['2027-03-12T23:30:00Z'], 'unknown'],
    [
      'restores an answer after moving back',
      ['2027-03-14T10:00:00Z', '2027-03-12T18:00:00Z'],
      'absent',
    ],
  ])('%s', async (_behaviour, startTimes, expectedState) => {
    const { training, coach } = await createTrainingWithAbsentPlayer();
    for (const startsAt of startTimes) await moveActivity(training, startsAt);

    const response = await getAttendance(training, coach);

    expect(response.body.items[0]?.state).toBe(expectedState);
  });

  it("omits a former player's answer from an upcoming activity", async () => {
    const { team, training, player, coach } = await createTrainingWithAbsentPlayer();
    await removeTeamRoles(team, player);

    const response = await getAttendance(training, coach);

    expect(response.body.attendanceCounts?.absent).toBe(0);
  });

  it("keeps a former player's answer in an activity that has ended", async () => {
    const { team, training, player, coach } = await createTrainingWithAbsentPlayer();
    server.clock.setTime(training.endsAt);
    await removeTeamRoles(team, player);

    const response = await getAttendance(training, coach);

    expect(response.body.attendanceCounts?.absent).toBe(1);
  });
});
