import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createTeamMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { deleteExpiredRows } from '../../jobs/scheduledJobs';
import { sendAutomaticReminders } from './sendAutomaticReminders';

const server = setUpTestServer();

async function setUpMatch(startsAt = '2027-03-20T10:00:00Z', clubValues = {}) {
  const team = await createTeam(await createClub(server, clubValues));
  const player = await createTeamMember(team, 'player');
  return { team, player, match: await createMatch(team, { startsAt }) };
}

function runJob(instant: string) {
  server.clock.setTime(instant);
  return sendAutomaticReminders({ db: server.db, now: server.clock.now() });
}

it.each([
  ['Europe/Amsterdam', '2027-03-27T17:59:00+01:00', 0],
  ['Europe/Amsterdam', '2027-03-27T18:00:00+01:00', 1],
  ['Europe/Amsterdam', '2027-03-27T20:59:00+01:00', 1],
  ['Europe/Amsterdam', '2027-03-27T21:00:00+01:00', 0],
  ['Europe/Amsterdam', '2027-03-28T03:00:00+02:00', 0],
  ['Europe/Amsterdam', '2027-03-28T17:59:00+02:00', 0],
  ['Europe/Amsterdam', '2027-03-28T18:00:00+02:00', 1],
  ['Asia/Kolkata', '2027-03-27T17:59:00+05:30', 0],
  ['Asia/Kolkata', '2027-03-27T18:00:00+05:30', 1],
])('in %s at %s sends %i reminders', async (timeZone, instant, expectedCount) => {
  const { player } = await setUpMatch('2027-03-30T10:00:00Z', { timeZone });

  await runJob(instant);

  expect(await listInboxTitles(server, player)).toHaveLength(expectedCount);
});

it('sends one notification when several instances run concurrently', async () => {
  const { match, player } = await setUpMatch();
  await createTask(match, { assigneeId: player.id });

  await Promise.all([1, 2, 3].map(() => runJob('2027-03-19T18:00:00+01:00')));

  expect(await listInboxTitles(server, player)).toHaveLength(1);
});

it('capitalises the Dutch weekday that starts a line', async () => {
  const { player } = await setUpMatch();
  const token = await createDevice(player, { language: 'nl' });

  await runJob('2027-03-17T18:00:00+01:00');

  const messages = await server.deliverNotifications();
  expect(messages.find(message => message.token === token)?.body).toMatch(/^Zaterdag 20 maart/m);
});

it('sends no second notification on one evening', async () => {
  const { team, player } = await setUpMatch();
  await runJob('2027-03-17T18:00:00+01:00');
  await createMatch(team, { startsAt: '2027-03-19T10:00:00Z' });

  await runJob('2027-03-17T18:30:00+01:00');

  expect(await listInboxTitles(server, player)).toHaveLength(1);
});

it("does not repeat a duty's reminder when the clock is set back a day", async () => {
  const { match, player } = await setUpMatch();
  await createTask(match, { assigneeId: player.id });
  await runJob('2027-03-19T18:00:00+01:00');
  await runJob('2027-03-20T18:00:00+01:00');

  await runJob('2027-03-19T18:00:00+01:00');

  expect(await listInboxTitles(server, player)).toHaveLength(1);
});

it.each([
  ['2027-03-17T20:59:00+01:00', ['Are you coming?']],
  ['2027-03-18T02:00:00+01:00', []],
])('with delivery delayed until %s pushes %j', async (instant, expectedTitles) => {
  const { player } = await setUpMatch();
  const device = await createDevice(player);
  await runJob('2027-03-17T18:00:00+01:00');

  server.clock.setTime(instant);

  expect(await deliverTitles(server, [device])).toEqual([expectedTitles]);
});

it("completes the other clubs after one club's failure, and repeats that club in the next run", async () => {
  const failing = await setUpMatch(undefined, { name: 'A' });
  const other = await setUpMatch(undefined, { name: 'B' });
  await sql`alter table pending_notifications add constraint injected_failure
    check (club_id <> ${sql.lit(failing.team.clubId)})`.execute(server.db);

  await expect(runJob('2027-03-17T18:00:00+01:00')).rejects.toThrow(failing.team.clubId);
  const otherTitles = await listInboxTitles(server, other.player);
  await sql`alter table pending_notifications drop constraint injected_failure`.execute(server.db);
  await runJob('2027-03-17T18:01:00+01:00');

  expect(otherTitles).toHaveLength(1);
  expect(await listInboxTitles(server, failing.player)).toHaveLength(1);
});

it.each([
  ['2027-03-20T23:00:00Z', 1],
  ['2027-03-22T00:00:00Z', 0],
])('keeps at %s %i records of a reminder', async (instant, expectedCount) => {
  const { match } = await setUpMatch();
  await runJob('2027-03-17T18:00:00+01:00');

  await deleteExpiredRows({ db: server.db, now: new Date(instant) });

  const records = server.db.selectFrom('answerReminders').where('activityId', '=', match.id);
  expect(await records.selectAll().execute()).toHaveLength(expectedCount);
});
