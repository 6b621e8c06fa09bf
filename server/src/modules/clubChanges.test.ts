import { beforeAll, describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { clubChanges } from '@dev/testing/clubChanges/clubChanges';
import {
  isActiveMember,
  listActivityTeamIds,
  listAffectedMemberIds,
  listHeldDuties,
  listTeamAudience,
  readClubSnapshot,
  type ClubSnapshot,
} from '@dev/testing/clubChanges/clubSnapshot';
import { createChangeClub, type ChangeClub } from '@dev/testing/clubChanges/createChangeClub';
import { createPicker, type PickItem } from '@dev/testing/createPicker';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { hasEnded } from '@stickside/contract';

const server = setUpTestServer();
const seeds = [1, 2, 3, 4, 5, 6, 7, 8];
const stepCount = 30;
const stepDurationMs = 6 * 60 * 60 * 1000;

/** Sends random answers and accepts each task. Returns a key for each agreement, with its date. */
async function sendAgreements(club: ChangeClub, pickItem: PickItem) {
  const { activities, tasks } = await readClubSnapshot(club);
  const keys = [];
  for (const member of club.members) {
    const activity = pickItem(activities);
    const { status } = await sendAnswer(server, activity, member, {
      state: pickItem(['present', 'absent'] as const),
    });
    if (status === 200) keys.push([activity.id, member.id, activity.localDate].join());
    for (const task of tasks.filter(({ assigneeId }) => assigneeId === member.id)) {
      const response = await server.request('acceptTask', { as: member, params: { id: task.id } });
      const date = activities.find(({ id }) => id === task.activityId)?.localDate;
      if (response.status === 200) keys.push([task.id, member.id, task.title, date].join());
    }
  }
  return keys;
}

/** Reads the attendance list of each side that the admin manages. */
async function readLists({ admin }: ChangeClub, { activities }: ClubSnapshot) {
  const sides = activities.flatMap(activity =>
    listActivityTeamIds(activity).map(teamId => ({ activity, teamId })),
  );
  const lists = await Promise.all(
    sides.map(async ({ activity, teamId }) => {
      const query = { itemType: activity.type, itemId: activity.id, teamId };
      const { status, body } = await server.request('getAttendance', { as: admin, query });
      return status === 200 ? [{ activity, teamId, rows: body.items }] : [];
    }),
  );
  return lists.flat();
}

/** Applies random changes to a new club, and returns what was observed after each. */
async function runSteps(seed: number) {
  server.clock.setTime(new FakeClock().now());
  const club = await createChangeClub(server);
  const pickItem = createPicker(seed);
  const agreementKeys: string[] = [];
  const steps = [];
  for (let index = 0; index < stepCount; index += 1) {
    server.clock.setTime(new Date(server.clock.now().getTime() + stepDurationMs));
    agreementKeys.push(...(await sendAgreements(club, pickItem)));
    const [name, change] = pickItem(Object.entries(clubChanges));
    const before = await readClubSnapshot(club);
    // An answer can notify the staff of a dropout, which is no result of `change`.
    await server.db.deleteFrom('pendingNotifications').execute();
    server.pushSender.sentMessages.length = 0;

    const { status } = await change.sendRequest({ ...club, snapshot: before, pickItem });

    const after = await readClubSnapshot(club);
    steps.push({
      label: `seed ${seed}, step ${index}: ${name}`,
      name,
      status,
      snapshot: after,
      agreementKeys: [...agreementKeys],
      lists: await readLists(club, after),
      homeItems: (await server.request('getHome', { as: club.admin })).body.items,
      notifiedIds: (await server.deliverNotifications()).map(({ token }) => token),
      affectedIds: listAffectedMemberIds(before, after, change).filter(id => id !== club.admin.id),
    });
  }
  return steps;
}

describe('after each of a sequence of random changes', () => {
  const steps: Awaited<ReturnType<typeof runSteps>> = [];

  beforeAll(async () => {
    for (const seed of seeds) steps.push(...(await runSteps(seed)));
  }, 600_000);

  it('each kind of change has been saved at least once', () => {
    const savedNames = steps.filter(({ status }) => status < 300).map(({ name }) => name);

    expect(new Set(savedNames)).toEqual(new Set(Object.keys(clubChanges)));
  });

  it('no request has failed with a server error', () => {
    expect(steps.filter(({ status }) => status >= 500).map(({ label }) => label)).toEqual([]);
  });

  it('no answer counts for another date', () => {
    for (const { label, lists, agreementKeys } of steps) {
      const countingKeys = lists.flatMap(({ activity, rows }) =>
        rows
          .filter(row => row.state !== 'unknown')
          .map(row => [activity.id, row.memberId, activity.localDate].join()),
      );

      expect(agreementKeys, label).toEqual(expect.arrayContaining(countingKeys));
    }
  });

  it('no acceptance counts for another date, title or assignee', () => {
    for (const { label, snapshot, agreementKeys } of steps) {
      const countingKeys = snapshot.activities.flatMap(activity =>
        snapshot.tasks
          .filter(task => task.activityId === activity.id && task.state === 'accepted')
          .map(task => [task.id, task.assigneeId, task.title, activity.localDate].join()),
      );

      expect(agreementKeys, label).toEqual(expect.arrayContaining(countingKeys));
    }
  });

  it('nobody holds an upcoming duty that they do not qualify for', () => {
    for (const { label, snapshot } of steps) {
      const activeTeamIds = snapshot.teams.filter(team => !team.isArchived).map(team => team.id);
      const invalidDuties = snapshot.activities
        .filter(activity => !hasEnded(activity, snapshot.now))
        .flatMap(activity =>
          listHeldDuties(snapshot, activity.id).filter(({ memberId, teamId, isTask }) => {
            if (isTask) return !listTeamAudience(snapshot, teamId).includes(memberId);
            const teamIds = teamId ? [teamId] : listActivityTeamIds(activity);
            return (
              !isActiveMember(snapshot, memberId) || !teamIds.some(id => activeTeamIds.includes(id))
            );
          }),
        );

      expect(invalidDuties, label).toEqual([]);
    }
  });

  it("Home's counts equal the attendance lists", () => {
    for (const { label, lists, homeItems } of steps) {
      for (const { id, team, attendanceCounts } of homeItems.filter(
        item => item.attendanceCounts,
      )) {
        const list = lists.find(
          ({ activity, teamId }) => activity.id === id && teamId === team?.id,
        );
        const expectedCounts = { present: 0, absent: 0, unknown: 0 };
        for (const row of list?.rows ?? [])
          if (row.group !== 'staff') expectedCounts[row.state] += 1;

        expect(attendanceCounts, label).toEqual(expectedCounts);
      }
    }
  });

  it('each affected member, and nobody else, is notified exactly once', () => {
    for (const { label, notifiedIds, affectedIds } of steps) {
      expect(notifiedIds.toSorted(), label).toEqual(affectedIds.toSorted());
    }
  });
});
