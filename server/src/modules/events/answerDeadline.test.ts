import { expect, it } from 'vitest';

import { createEvent } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

/** The start is on 20 March in the club's time zone. */
const times = { startsAt: '2027-03-19T23:30:00.000Z', endsAt: '2027-03-21T15:00:00.000Z' };

async function setUpEvent(answerDeadline = '2027-03-17') {
  const team = await createClubTeam(server);
  const event = await createEvent(team, { ...times, answerDeadline });
  return { team, event, params: { id: event.id }, as: await createTeamMember(team, 'manager') };
}

it("accepts a deadline on the start date in the club's time zone", async () => {
  const { team, as } = await setUpEvent();
  const body = { ...times, teamId: team.id, title: 'Weekend', answerDeadline: '2027-03-20' };

  const response = await server.request('createEvent', { as, body });

  expect(response.body.answerDeadline).toBe('2027-03-20');
});

it('rejects a deadline after the start date', async () => {
  const { team, as, params } = await setUpEvent();
  const body = { ...times, teamId: team.id, title: 'Weekend', answerDeadline: '2027-03-21' };

  const responses = [
    await server.request('createEvent', { as, body }),
    await server.request('updateEvent', { as, params, body }),
  ];

  const expected = { body: { fieldErrors: { answerDeadline: 'deadlineAfterStart' } } };
  expect(responses).toMatchObject([expected, expected]);
});

it.each([
  ['moves to an earlier start date', { startsAt: '2027-03-15T18:00:00Z' }, '2027-03-15'],
  ['stays for a start date after it', { startsAt: '2027-03-18T18:00:00Z' }, '2027-03-17'],
  ['is removed by null', { answerDeadline: null }, undefined],
])('has a deadline that %s', async (_description, body, expectedDeadline) => {
  const { as, params } = await setUpEvent();

  const response = await server.request('updateEvent', { as, params, body });

  expect([response.status, response.body.answerDeadline]).toEqual([200, expectedDeadline]);
});

it('accepts an answer after the deadline', async () => {
  const { team, event } = await setUpEvent('2027-03-01');

  const response = await sendAnswer(server, event, await createTeamMember(team, 'player'));

  expect(response.body.state).toBe('present');
});
