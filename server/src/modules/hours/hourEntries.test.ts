import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createContract, createHourEntry, createHoursClub } from '@dev/testing/factories/hours';
import type { TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function postHours(as: TestMember, { id }: { id: string }, fields = {}) {
  const body = { date: '2027-03-10', hours: 2, ...fields };
  return server.request('createHourEntry', { as, params: { id }, body });
}

function patchHours(as: TestMember, { id }: { id: string }, body: object) {
  return server.request('updateHourEntry', { as, params: { id }, body });
}

async function listEntries(as: TestMember, { id }: { id: string }) {
  const { body } = await server.request('getContract', { as, params: { id } });
  return body.items.flatMap(week => week.entries);
}

describe('hour entries', () => {
  it.each([0, 0.07, 1.15, 1.5, 24])('stores %d hours', async hours => {
    const { member, contract } = await createHoursClub(server);

    const { body } = await postHours(member, contract, { hours });

    expect(body).toMatchObject({ contractId: contract.id, date: '2027-03-10', hours, note: null });
  });

  it.each([{ hours: -1 }, { hours: 24.5 }, { hours: 1.234 }, { date: '2027-02-30' }])(
    'returns a field error for %j',
    async fields => {
      const { member, contract } = await createHoursClub(server);

      const { body } = await postHours(member, contract, fields);

      expect(Object.keys(body.fieldErrors ?? {})).toEqual(Object.keys(fields));
    },
  );

  it.each([
    ['2027-03-12', undefined],
    ['2027-03-13', { date: 'futureDate' }],
  ])(
    "for date %s, just after the club's midnight of 2027-03-12, returns fieldErrors %j",
    async (date, expectedErrors) => {
      const { member, contract } = await createHoursClub(server);
      const entry = await createHourEntry(contract);
      server.clock.setTime('2027-03-11T23:30:00Z');

      const creation = await postHours(member, contract, { date });
      const update = await patchHours(member, entry, { date });

      expect(creation.body.fieldErrors).toEqual(expectedErrors);
      expect(update.body.fieldErrors).toEqual(expectedErrors);
    },
  );

  it('stores a retried entry once', async () => {
    const { member, contract } = await createHoursClub(server);
    const fields = { id: randomUUID(), hours: 20 };
    await postHours(member, contract, fields);

    const retry = await postHours(member, contract, fields);

    expect(await listEntries(member, contract)).toEqual([retry.body]);
  });

  it("returns 409 for the id of another contract's entry", async () => {
    const { admin, member, contract } = await createHoursClub(server);
    const { id } = await createHourEntry(await createContract(admin));

    const response = await postHours(member, contract, { id });

    expect(response.status).toBe(409);
  });

  it('keeps a day within 24 hours under concurrent requests on several contracts', async () => {
    const { member } = await createHoursClub(server);
    const contracts = await Promise.all(Array.from({ length: 12 }, () => createContract(member)));

    const responses = await Promise.all(
      contracts.map(contract => postHours(member, contract, { hours: 8 })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(responses.filter(({ body }) => body.code === 'dayHoursExceeded')).toHaveLength(9);
  });

  it('returns tooMany:50 for the 51st entry of a day', async () => {
    const { member, contract } = await createHoursClub(server);
    await Promise.all(Array.from({ length: 50 }, () => createHourEntry(contract, { hours: 0 })));

    const { body } = await postHours(member, contract);

    expect(body.fieldErrors).toEqual({ date: 'tooMany:50' });
  });

  it("excludes an edited entry's previous hours from the day limit", async () => {
    const { member, contract } = await createHoursClub(server);
    const entry = await createHourEntry(contract, { hours: 20 });

    await patchHours(member, entry, { hours: 24 });

    expect(await listEntries(member, contract)).toMatchObject([{ hours: 24 }]);
  });

  it('keeps the note when an edit omits it', async () => {
    const { member, contract } = await createHoursClub(server);
    const entry = await createHourEntry(contract, { note: 'Tournament' });

    await patchHours(member, entry, { hours: 3 });

    expect(await listEntries(member, contract)).toMatchObject([{ hours: 3, note: 'Tournament' }]);
  });

  it('keeps an entry unchanged when its new date would exceed 24 hours', async () => {
    const { member, contract } = await createHoursClub(server);
    await createHourEntry(contract, { date: '2027-03-09', hours: 23 });
    const entry = await createHourEntry(contract);

    const response = await patchHours(member, entry, { date: '2027-03-09' });

    expect(response.body).toMatchObject({ code: 'dayHoursExceeded', limit: 24 });
    expect((await listEntries(member, contract))[0]).toMatchObject({ date: entry.date });
  });

  it('deletes an entry', async () => {
    const { member, contract } = await createHoursClub(server);
    const { id } = await createHourEntry(contract);

    await server.request('deleteHourEntry', { as: member, params: { id } });

    expect(await listEntries(member, contract)).toEqual([]);
  });

  it("rejects changes by any caller except the contract's member", async () => {
    const { admin, contract } = await createHoursClub(server);
    const other = await createHoursClub(server);
    const entry = await createHourEntry(contract);

    const responses = await Promise.all(
      [admin, other.admin].flatMap(as => [
        postHours(as, contract),
        patchHours(as, entry, { hours: 1 }),
        server.request('deleteHourEntry', { as, params: { id: entry.id } }),
      ]),
    );

    expect(responses.map(response => response.status)).toEqual([403, 403, 403, 404, 404, 404]);
  });
});
