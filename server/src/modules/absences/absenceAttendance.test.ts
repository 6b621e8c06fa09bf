import { describe, expect, it } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import { createEvent, createTraining } from '@dev/testing/factories/activities';
import { createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const afterMatch = '2027-03-20T15:00:00Z';

describe('an activity in an absence period', () => {
  it('reads absent, with the reason and the end of the period', async () => {
    const { addPeriod, getChildRow } = await createAbsenceScenario(server);

    await addPeriod();

    expect(await getChildRow()).toMatchObject({
      state: 'absent',
      reason: 'Holiday',
      awayUntil: '2027-03-28',
    });
  });

  it('reads and counts as absent on Home', async () => {
    const { addPeriod, parent } = await createAbsenceScenario(server);

    await addPeriod();

    const { body } = await server.request('getHome', { as: parent });
    expect(body.items).toMatchObject([
      {
        attendance: [{ state: 'absent', awayUntil: '2027-03-28' }],
        attendanceCounts: { absent: 1, unknown: 0 },
      },
    ]);
  });

  it.each([
    ['2027-03-14T22:30:00Z', 'unknown'],
    ['2027-03-14T23:30:00Z', 'absent'],
    ['2027-03-28T21:30:00Z', 'absent'],
    ['2027-03-28T22:30:00Z', 'unknown'],
  ])("is selected by its date in the club's zone: %s reads %s", async (startsAt, state) => {
    const { team, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await addPeriod();

    const training = await createTraining(team, { startsAt });

    expect(await getChildRow(training)).toMatchObject({ state });
  });

  it('reads absent after a move into the period', async () => {
    const { team, manager, addPeriod, getChildRow } = await createAbsenceScenario(server);
    const event = await createEvent(team, { startsAt: '2027-04-03T10:00:00Z' });
    await addPeriod();

    await server.request('updateEvent', {
      as: manager,
      params: { id: event.id },
      body: { startsAt: '2027-03-27T10:00:00Z', endsAt: '2027-03-27T11:00:00Z' },
    });

    expect(await getChildRow(event)).toMatchObject({ state: 'absent' });
  });

  it('shows a teammate neither the reason nor the period', async () => {
    const { team, match, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await addPeriod();

    const row = await getChildRow(match, await createTeamMember(team, 'player'));

    expect([row?.state, row?.reason, row?.awayUntil]).toEqual(['absent', undefined, undefined]);
  });

  it('sends the member no reminder', async () => {
    const { match, manager, addPeriod } = await createAbsenceScenario(server);
    await addPeriod();

    const { body } = await server.request('sendReminder', {
      as: manager,
      body: { itemType: 'match', itemId: match.id },
    });

    expect(body.remindedCount).toBe(0);
  });
});

describe('an answer from before the period', () => {
  it('is overridden', async () => {
    const { match, child, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await sendAnswer(server, match, child);

    await addPeriod();

    expect(await getChildRow()).toMatchObject({ state: 'absent' });
  });

  it('is restored when the period is removed', async () => {
    const { match, child, addPeriod, removeFirstPeriod, getChildRow } =
      await createAbsenceScenario(server);
    await sendAnswer(server, match, child);
    await addPeriod();

    await removeFirstPeriod();

    expect(await getChildRow()).toMatchObject({ state: 'present' });
  });

  it('stays overridden while another period covers its date', async () => {
    const { match, child, addPeriod, removeFirstPeriod, getChildRow } =
      await createAbsenceScenario(server);
    await sendAnswer(server, match, child);
    await addPeriod();
    await addPeriod({ startDate: '2027-03-19', endDate: '2027-03-21', reason: 'Camp' });

    await removeFirstPeriod();

    expect(await getChildRow()).toMatchObject({ state: 'absent', reason: 'Camp' });
  });

  it('is reported as superseded when it arrives from the queue', async () => {
    const { match, child, addPeriod } = await createAbsenceScenario(server);
    await addPeriod();

    const { body } = await sendAnswer(server, match, child, { queueDurationMs: 600_000 });

    expect(body).toMatchObject({ state: 'absent', isSuperseded: true });
  });
});

describe('an answer from after the period', () => {
  it('overrides the period', async () => {
    const { match, child, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await addPeriod();

    await sendAnswer(server, match, child);

    expect(await getChildRow()).toMatchObject({ state: 'present' });
  });

  it('overrides the period after its extension', async () => {
    const { match, child, addPeriod, editPeriods, getChildRow } =
      await createAbsenceScenario(server);
    await addPeriod();
    await sendAnswer(server, match, child);

    await editPeriods({ endDate: '2027-04-04' });

    expect(await getChildRow()).toMatchObject({ state: 'present' });
  });

  it('is overridden when an extension first covers its date', async () => {
    const { match, child, addPeriod, editPeriods, getChildRow } =
      await createAbsenceScenario(server);
    await addPeriod({ endDate: '2027-03-19' });
    await sendAnswer(server, match, child);

    await editPeriods({ endDate: '2027-03-20' });

    expect(await getChildRow()).toMatchObject({ state: 'absent' });
  });

  it('is overridden by a newer period', async () => {
    const { match, child, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await addPeriod();
    await sendAnswer(server, match, child);

    await addPeriod({ startDate: '2027-03-20', endDate: '2027-03-20' });

    expect(await getChildRow()).toMatchObject({ state: 'absent' });
  });
});

describe('an activity that has ended', () => {
  it('keeps its answer when a period is added', async () => {
    const { match, child, addPeriod, getChildRow } = await createAbsenceScenario(server);
    await sendAnswer(server, match, child);
    server.clock.setTime(afterMatch);

    await addPeriod();

    expect(await getChildRow()).toMatchObject({ state: 'present' });
  });

  it('stays unanswered when a period is extended over it', async () => {
    const { addPeriod, editPeriods, getChildRow } = await createAbsenceScenario(server);
    await addPeriod({ startDate: '2027-03-22' });
    server.clock.setTime(afterMatch);

    await editPeriods({ startDate: '2027-03-15' });

    expect(await getChildRow()).toMatchObject({ state: 'unknown' });
  });

  it.each([{ startDate: '2027-03-22' }, { reason: 'Ill' }])(
    'keeps its absence after the edit %o',
    async changes => {
      const { addPeriod, editPeriods, getChildRow } = await createAbsenceScenario(server);
      await addPeriod();
      server.clock.setTime(afterMatch);

      await editPeriods(changes);

      expect(await getChildRow()).toMatchObject({ state: 'absent', reason: 'Holiday' });
    },
  );

  it('keeps its absence when the period is removed', async () => {
    const { match, child, addPeriod, removeFirstPeriod, getChildRow } =
      await createAbsenceScenario(server);
    await sendAnswer(server, match, child);
    await addPeriod();
    server.clock.setTime(afterMatch);

    await removeFirstPeriod();

    expect(await getChildRow()).toMatchObject({ state: 'absent' });
  });
});
