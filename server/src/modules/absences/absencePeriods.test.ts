import { describe, expect, it } from 'vitest';

import { createAbsenceScenario } from '@dev/testing/absenceScenario';
import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createTraining } from '@dev/testing/factories/activities';
import type { TestMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxAbsencePeriodCount } from '@stickside/contract';

const server = setUpTestServer();

async function listPeriods(as: TestMember) {
  return (await server.request('listAbsencePeriods', { as })).body.items;
}

describe('POST /absence-periods', () => {
  it('returns a period for each member', async () => {
    const { child, parent, addPeriod } = await createAbsenceScenario(server);

    const { body } = await addPeriod({ memberIds: [parent.id, child.id, child.id] });

    expect(body.items).toMatchObject([{ memberId: parent.id }, { memberId: child.id }]);
  });

  it('adds one period for concurrent equal requests', async () => {
    const { parent, addPeriod } = await createAbsenceScenario(server);

    await Promise.all([addPeriod(), addPeriod()]);

    expect(await listPeriods(parent)).toHaveLength(1);
  });

  it('replaces the periods of an earlier request with the same idempotencyKey', async () => {
    const { parent, addPeriod } = await createAbsenceScenario(server);
    const idempotencyKey = crypto.randomUUID();
    await addPeriod({ idempotencyKey });

    await addPeriod({ idempotencyKey, endDate: '2027-03-21' });

    expect(await listPeriods(parent)).toMatchObject([{ endDate: '2027-03-21' }]);
  });

  it('counts neither cancelled activities nor existing absences', async () => {
    const { team, child, addPeriod } = await createAbsenceScenario(server);
    await createTraining(team, { startsAt: '2027-03-16T17:00:00Z', status: 'cancelled' });
    const training = await createTraining(team, { startsAt: '2027-03-17T17:00:00Z' });
    await sendAnswer(server, training, child, { state: 'absent' });

    const { body } = await addPeriod({}, 'true');

    expect(body.absentCount).toBe(1);
  });

  it('saves nothing in a dry run', async () => {
    const { parent, addPeriod } = await createAbsenceScenario(server);

    await addPeriod({}, 'true');

    expect(await listPeriods(parent)).toEqual([]);
  });

  it.each([
    [{ endDate: '2027-03-14' }, 'endBeforeStart'],
    [{ startDate: '2027-03-01', endDate: '2027-03-02' }, 'pastDate'],
    [{ endDate: '2028-03-15' }, 'rangeTooLong:366'],
  ])('rejects %o with %s', async (dates, code) => {
    const { addPeriod } = await createAbsenceScenario(server);

    const response = await addPeriod(dates);

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { endDate: code } } });
  });

  it('rejects more than maxAbsencePeriodCount periods', async () => {
    const { child, addPeriod } = await createAbsenceScenario(server);
    for (let index = 0; index < maxAbsencePeriodCount; index += 1) {
      await createAbsencePeriod(child, { startDate: '2027-05-01', endDate: '2027-05-01' });
    }

    const response = await addPeriod();

    expect(response).toMatchObject({ status: 409, body: { code: 'tooManyAbsencePeriods' } });
  });

  it('saves no period when one member is outside the family', async () => {
    const { child, parent, manager, addPeriod } = await createAbsenceScenario(server);

    await addPeriod({ memberIds: [child.id, manager.id] });

    expect(await listPeriods(parent)).toEqual([]);
  });
});

describe('PATCH /absence-periods', () => {
  it('keeps the omitted fields', async () => {
    const { addPeriod, editPeriods } = await createAbsenceScenario(server);
    await addPeriod();

    const { body } = await editPeriods({ endDate: '2027-04-04' });

    expect(body.items).toMatchObject([
      { startDate: '2027-03-15', endDate: '2027-04-04', reason: 'Holiday' },
    ]);
  });

  it('counts an activity that leaves the period in restoredCount', async () => {
    const { addPeriod, editPeriods } = await createAbsenceScenario(server);
    await addPeriod();

    const { body } = await editPeriods({ endDate: '2027-03-19' });

    expect(body).toMatchObject({ absentCount: 0, restoredCount: 1 });
  });

  it('replaces the members', async () => {
    const { parent, addPeriod, editPeriods } = await createAbsenceScenario(server);
    await addPeriod();

    await editPeriods({ memberIds: [parent.id] });

    expect(await listPeriods(parent)).toMatchObject([{ memberId: parent.id, reason: 'Holiday' }]);
  });
});

describe('GET /absence-periods', () => {
  it("omits a parent's period for the child", async () => {
    const { child, parent, addPeriod } = await createAbsenceScenario(server);

    await addPeriod({ memberIds: [parent.id, child.id] });

    expect(await listPeriods(child)).toMatchObject([{ memberId: child.id }]);
  });

  it('omits a period that has ended', async () => {
    const { parent, addPeriod } = await createAbsenceScenario(server);
    await addPeriod();

    server.clock.setTime('2027-03-28T22:00:00Z');

    expect(await listPeriods(parent)).toEqual([]);
  });
});

it.each(['absencePeriods', 'absenceDays'] as const)(
  'deleting an account empties %s',
  async table => {
    const { child, addPeriod } = await createAbsenceScenario(server);
    await addPeriod();

    await server.request('deleteMe', { as: child });

    expect(
      await server.db.selectFrom(table).select('reason').where('memberId', '=', child.id).execute(),
    ).toEqual([]);
  },
);
