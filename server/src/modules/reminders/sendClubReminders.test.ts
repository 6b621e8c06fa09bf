import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import {
  assignMember,
  createEvent,
  createMatch,
  createTask,
  createTraining,
  type TestActivity,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createParent,
  createTeamMember,
  linkParent,
  type TestMember,
} from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { runAsJob } from '@dev/testing/runAsJob';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { sendClubReminders } from './sendAutomaticReminders';

const server = setUpTestServer();

/** Each day in these tests is one of March 2027. */
function getSchedule(day: number) {
  return { startsAt: `2027-03-${day}T10:00:00Z`, endsAt: `2027-03-${day}T11:30:00Z` };
}

async function setUpFamily() {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player', { name: 'Fleur Visser' });
  return { team, player, parent: await createParent(player, { name: 'Sanne Visser' }) };
}

async function setUpMatch() {
  const family = await setUpFamily();
  return { ...family, match: await createMatch(family.team, getSchedule(20)) };
}

async function runEvenings(club: TestClub, firstDay: number, lastDay = firstDay) {
  for (let day = firstDay; day <= lastDay; day += 1) {
    server.clock.setTime(`2027-03-${day}T17:00:00Z`);
    await runAsJob(club, sendClubReminders);
  }
}

async function listEntries(member: TestMember) {
  const { body } = await server.request('listNotifications', { as: member });
  return body.items.toReversed();
}

/** Runs each evening from `firstDay` to day 25, and returns the days of all of the member's notifications. */
async function listReminderDays(member: TestMember, firstDay = 13) {
  await runEvenings(member.club, firstDay, 25);
  return (await listEntries(member)).map(({ createdAt }) => new Date(createdAt).getUTCDate());
}

async function updateActivity({ id }: TestActivity, values: object) {
  await server.db.updateTable('activities').set(values).where('id', '=', id).execute();
}

describe('the reminder of a missing answer', () => {
  it.each([
    ['match', 'matchesAndEvents', [17], createMatch],
    ['event', 'matchesAndEvents', [17], createEvent],
    ['training', 'matchesAndEvents', [], createTraining],
    ['training', 'all', [17], createTraining],
    ['match', 'off', [], createMatch],
  ] as const)(
    'for the type %s and reminderScope %s is sent on the days %j',
    async (_type, reminderScope, expectedDays, createActivity) => {
      const { team, player } = await setUpFamily();
      await createActivity(team, getSchedule(20));

      await server.request('updateTeamSettings', {
        as: await createTeamMember(team, 'coach'),
        params: { id: team.id },
        body: { reminderScope },
      });

      expect(await listReminderDays(player)).toEqual(expectedDays);
    },
  );

  it.each(['present', 'absent'] as const)('is not sent for the state %s', async state => {
    const { match, player, parent } = await setUpMatch();
    await sendAnswer(server, match, player, { state });

    expect(await listReminderDays(parent)).toEqual([]);
  });

  it('is not sent for a player who is away', async () => {
    const { player, parent } = await setUpMatch();
    await createAbsencePeriod(player, { startDate: '2027-03-20', endDate: '2027-03-21' });

    expect(await listReminderDays(parent)).toEqual([]);
  });

  it.each([
    ['2027-03-15', [14]],
    ['2027-03-20', [19]],
    ['2027-03-12', [17]],
  ])('with the deadline %s is sent on the days %j', async (answerDeadline, expectedDays) => {
    const { team, player } = await setUpFamily();
    await createEvent(team, { ...getSchedule(20), answerDeadline });

    expect(await listReminderDays(player)).toEqual(expectedDays);
  });

  it.each([
    ['2027-03-15', [14]],
    [null, []],
  ])(
    'for a club event with the deadline %s is sent on the days %j',
    async (answerDeadline, expectedDays) => {
      const { team, parent } = await setUpFamily();
      await createEvent(team, { ...getSchedule(20), teamId: null, answerDeadline });

      expect(await listReminderDays(parent)).toEqual(expectedDays);
    },
  );

  it('is sent on the next evening for a match that is created inside the three days', async () => {
    const { team, player } = await setUpFamily();
    await runEvenings(team.club, 17);

    await createMatch(team, getSchedule(20));

    expect(await listReminderDays(player, 18)).toEqual([18]);
  });

  it('is not sent for a match that has started', async () => {
    const { team, player } = await setUpFamily();
    await createMatch(team, { startsAt: '2027-03-20T16:30:00Z' });

    expect(await listReminderDays(player, 20)).toEqual([]);
  });

  it.each([
    ['a later day', 17, getSchedule(25), [17, 22]],
    ['another time', 17, { startsAt: '2027-03-20T09:00:00Z' }, [17]],
    ['inside the three days', 13, getSchedule(15), [14]],
  ])('follows a move to %s', async (_name, moveDay, schedule, expectedDays) => {
    const { team, match, player } = await setUpMatch();
    await runEvenings(team.club, moveDay);

    await updateActivity(match, schedule);

    expect(await listReminderDays(player, moveDay)).toEqual(expectedDays);
  });

  it('waits while the match is cancelled', async () => {
    const { team, match, player } = await setUpMatch();
    await updateActivity(match, { status: 'cancelled' });
    await runEvenings(team.club, 17, 18);

    await updateActivity(match, { status: 'scheduled' });

    expect(await listReminderDays(player, 19)).toEqual([19]);
  });

  it('is also sent after a manual reminder', async () => {
    const { team, match, player } = await setUpMatch();

    await server.request('sendReminder', {
      as: await createTeamMember(team, 'coach'),
      body: { itemType: 'match', itemId: match.id },
    });

    expect(await listReminderDays(player)).toEqual([11, 17]);
  });

  it('follows the reminderScope of its own side in an internal match', async () => {
    const { team, match } = await setUpMatch();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2', reminderScope: 'off' });
    await updateActivity(match, { opponentTeamId: opponentTeam.id });

    expect(await listReminderDays(await createTeamMember(opponentTeam, 'player'))).toEqual([]);
  });

  it('is sent once to the coach of both sides', async () => {
    const { team, match } = await setUpMatch();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    const coach = await createTeamMember(team, 'coach');
    await addTeamRole(opponentTeam, coach, 'coach');
    await updateActivity(match, { opponentTeamId: opponentTeam.id });

    expect(await listReminderDays(coach)).toEqual([17]);
  });

  it('is not sent to a manager for a training', async () => {
    const { club } = await createClubTeam(server);
    const team = await createTeam(club, { name: 'MO14-2', reminderScope: 'all' });
    await createTraining(team, getSchedule(20));

    expect(await listReminderDays(await createTeamMember(team, 'manager'))).toEqual([]);
  });
});

describe('the reminder of a duty', () => {
  /** The team's `reminderScope` is `off`. */
  async function setUpDuty() {
    const { club } = await createClubTeam(server);
    const team = await createTeam(club, { name: 'MO14-2', reminderScope: 'off' });
    const holder = await createTeamMember(team, 'player', { name: 'Daan de Wit' });
    return { holder, match: await createMatch(team, getSchedule(20)) };
  }

  it.each([
    ['assigned', [19]],
    ['accepted', [19]],
    ['done', []],
  ] as const)('for a task that is %s is sent on the days %j', async (state, expectedDays) => {
    const { match, holder } = await setUpDuty();
    await createTask(match, { assigneeId: holder.id, state });

    expect(await listReminderDays(holder)).toEqual(expectedDays);
  });

  it("reaches a referee's parent", async () => {
    const { match, holder } = await setUpDuty();
    const parent = await createParent(holder);
    await assignMember(match, holder, 'referee');

    await runEvenings(holder.club, 19);

    expect(await listInboxTitles(server, parent)).toEqual(['Tomorrow – Referee duty for Daan']);
  });

  it.each([
    [{ status: 'cancelled' }, []],
    [getSchedule(23), [22]],
  ])('after the change %j is sent on the days %j', async (values, expectedDays) => {
    const { match, holder } = await setUpDuty();
    await assignMember(match, holder, 'referee');

    await updateActivity(match, values);

    expect(await listReminderDays(holder)).toEqual(expectedDays);
  });

  it.each([
    ['unknown', []],
    ['present', [19]],
  ] as const)(
    'for an away holder who then answers %s is sent on the days %j',
    async (state, expectedDays) => {
      const { match, holder } = await setUpDuty();
      await createTask(match, { assigneeId: holder.id });
      await createAbsencePeriod(holder, { startDate: '2027-03-20', endDate: '2027-03-21' });

      await sendAnswer(server, match, holder, { state });

      expect(await listReminderDays(holder)).toEqual(expectedDays);
    },
  );
});

describe('the notification', () => {
  it('asks the member about one activity, and opens it', async () => {
    const { team, player } = await setUpFamily();
    const { id } = await createEvent(team, { ...getSchedule(20), answerDeadline: '2027-03-15' });

    await runEvenings(team.club, 14);

    expect(await listEntries(player)).toMatchObject([
      {
        kind: 'reminder',
        title: 'Are you coming?',
        body: 'Pancake dinner (MO14-1)\nSaturday 20 March, 11:00\nAnswer by Monday 15 March',
        data: { type: 'event', id },
      },
    ]);
  });

  it.each([
    [false, 'Is Fleur coming?'],
    [true, 'Are you and Fleur coming?'],
  ])('with invitesParents %s asks a parent "%s"', async (invitesParents, expectedTitle) => {
    const { team, parent } = await setUpFamily();
    await createEvent(team, { ...getSchedule(20), invitesParents });

    await runEvenings(team.club, 17);

    expect(await listInboxTitles(server, parent)).toEqual([expectedTitle]);
  });

  it("combines a parent's duty with the answers of children in two teams", async () => {
    const { team, match, parent } = await setUpMatch();
    const otherTeam = await createTeam(team.club, { name: 'JO10-2' });
    await linkParent(parent, await createTeamMember(otherTeam, 'player', { name: 'Tijn Visser' }));
    await createEvent(otherTeam, getSchedule(22));
    await createTask(match, { assigneeId: parent.id });

    await runEvenings(team.club, 19);

    const expectedLines = [
      'Tomorrow – Task for Sanne: Driver · Is Fleur coming? · Duinrand MO14-1 – Zwaluwen MO14-2 · Saturday 20 March, 11:00',
      'Is Tijn coming? · Pancake dinner (JO10-2) · Monday 22 March, 11:00',
    ];
    expect(await listEntries(parent)).toMatchObject([
      { title: '2 reminders', body: expectedLines.join('\n'), data: { type: 'agenda' } },
    ]);
  });
});
