import { describe, expect, it } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import {
  assignMember,
  createEvent,
  createMatch,
  createTraining,
  type TestActivity,
} from '@dev/testing/factories/activities';
import { createTeam } from '@dev/testing/factories/clubs';
import { createMember, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const dropoutTitle = 'Fleur Visser can no longer play';
const hourMs = 60 * 60 * 1000;

/** Sets the clock to 24 hours before the scenario's match. */
async function setUpMatch() {
  const scenario = await createAbsenceScenario(server);
  server.clock.setTime('2027-03-19T10:00:00Z');
  return scenario;
}

async function sendDropout(activity: TestActivity, member: TestMember, as = member) {
  await sendAnswer(server, activity, member);
  server.clock.advanceMinutes(5);
  await sendAnswer(server, activity, member, { as, state: 'absent', reason: 'Ankle' });
}

describe('a dropout through an answer', () => {
  it('names the player and the match, without the reason', async () => {
    const { match, child, parent, manager } = await setUpMatch();

    await sendDropout(match, child, parent);

    const { body } = await server.request('listNotifications', { as: manager });
    expect(body.items).toMatchObject([
      {
        title: dropoutTitle,
        body: 'Duinrand MO14-1 – Zwaluwen MO14-2\nSaturday 20 March, 11:00',
        data: { type: 'match', id: match.id },
      },
    ]);
  });

  it.each([
    ['coach', [dropoutTitle]],
    ['trainer', [dropoutTitle]],
    ['player', []],
  ] as const)('gives a %s the notifications %j', async (role, expectedTitles) => {
    const { team, match, child } = await setUpMatch();
    const member = await createTeamMember(team, role);

    await sendDropout(match, child);

    expect(await listInboxTitles(server, member)).toEqual(expectedTitles);
  });

  it('does not notify the staff member who enters it', async () => {
    const { match, child, manager } = await setUpMatch();

    await sendDropout(match, child, manager);

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it("does not notify the other side's staff", async () => {
    const { team, child } = await setUpMatch();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    const opponentCoach = await createTeamMember(opponentTeam, 'coach');

    await sendDropout(await createMatch(team, { opponentTeamId: opponentTeam.id }), child);

    expect(await listInboxTitles(server, opponentCoach)).toEqual([]);
  });

  it.each([
    ['2027-03-18T09:59:00Z', []],
    ['2027-03-18T10:00:00Z', [dropoutTitle]],
    ['2027-03-20T09:59:00Z', [dropoutTitle]],
    ['2027-03-20T10:00:00Z', []],
  ])('at %s sends %j', async (instant, expectedTitles) => {
    const { match, child, manager } = await createAbsenceScenario(server);
    await sendAnswer(server, match, child);
    server.clock.setTime(instant);

    await sendAnswer(server, match, child, { state: 'absent' });

    expect(await listInboxTitles(server, manager)).toEqual(expectedTitles);
  });

  it('is reported once for each player and match', async () => {
    const { match, child, manager } = await setUpMatch();
    await sendDropout(match, child);

    await sendDropout(match, child);

    expect(await listInboxTitles(server, manager)).toEqual([dropoutTitle]);
  });

  it('is reported once when a parent and the child answer concurrently', async () => {
    const { match, child, parent, manager } = await setUpMatch();
    await sendAnswer(server, match, child, { queueDurationMs: hourMs });

    await Promise.all(
      [parent, child].map(as => sendAnswer(server, match, child, { as, state: 'absent' })),
    );

    expect(await listInboxTitles(server, manager)).toEqual([dropoutTitle]);
  });

  it('is not reported when absent follows present within a minute', async () => {
    const { match, child, manager } = await setUpMatch();
    await sendAnswer(server, match, child, { queueDurationMs: 800 });

    await sendAnswer(server, match, child, { state: 'absent' });

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it('is not reported when answers from the same minute arrive an hour apart', async () => {
    const { match, child, manager } = await setUpMatch();
    await sendAnswer(server, match, child, { queueDurationMs: hourMs + 800 });
    server.clock.advanceMinutes(60);

    await sendAnswer(server, match, child, { state: 'absent', queueDurationMs: 2 * hourMs });

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it('is reported when present was repeated just before', async () => {
    const { match, child, parent, manager } = await setUpMatch();
    await sendAnswer(server, match, child, { as: parent, queueDurationMs: hourMs });
    await sendAnswer(server, match, child);

    await sendAnswer(server, match, child, { state: 'absent' });

    expect(await listInboxTitles(server, manager)).toEqual([dropoutTitle]);
  });

  it('is not reported when isSuperseded is true', async () => {
    const { match, child, parent, manager } = await setUpMatch();
    await sendAnswer(server, match, child, { as: parent, queueDurationMs: hourMs });

    await sendAnswer(server, match, child, { state: 'absent', queueDurationMs: 2 * hourMs });

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it.each([
    ['training', createTraining],
    ['event', createEvent],
  ])('is not reported for the type %s', async (_type, createActivity) => {
    const { team, child, manager } = await setUpMatch();

    await sendDropout(await createActivity(team), child);

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it('is not reported for a coach', async () => {
    const { team, match, manager } = await setUpMatch();

    await sendDropout(match, await createTeamMember(team, 'coach'));

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it('is reported for a substitute', async () => {
    const { team, match, manager } = await setUpMatch();
    const substitute = await createMember(team.club, { name: 'Julia Kok' });
    await assignMember(match, substitute, 'substitute');

    await sendDropout(match, substitute);

    expect(await listInboxTitles(server, manager)).toEqual(['Julia Kok can no longer play']);
  });
});

describe('a dropout through an absence period', () => {
  it.each([
    ['present', [dropoutTitle]],
    ['unknown', []],
  ] as const)('from the state %s sends %j', async (state, expectedTitles) => {
    const { match, child, manager, addPeriod } = await setUpMatch();
    await sendAnswer(server, match, child, { state });

    await addPeriod();

    expect(await listInboxTitles(server, manager)).toEqual(expectedTitles);
  });

  it('is not reported before the last 48 hours', async () => {
    const { match, child, manager, addPeriod } = await createAbsenceScenario(server);
    await sendAnswer(server, match, child);

    await addPeriod();

    expect(await listInboxTitles(server, manager)).toEqual([]);
  });

  it('is not reported again after one through an answer', async () => {
    const { match, child, manager, addPeriod } = await setUpMatch();
    await sendDropout(match, child);
    await sendAnswer(server, match, child);

    await addPeriod();

    expect(await listInboxTitles(server, manager)).toEqual([dropoutTitle]);
  });

  it('is counted by a dry run, and still reported afterwards', async () => {
    const { match, child, manager, addPeriod } = await setUpMatch();
    await sendAnswer(server, match, child);

    const preview = await addPeriod({}, 'true');
    await addPeriod();

    expect(preview.body.notifiedCount).toBe(1);
    expect(await listInboxTitles(server, manager)).toEqual([dropoutTitle]);
  });
});
