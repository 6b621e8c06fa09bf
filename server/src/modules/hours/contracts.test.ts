import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createFile, samplePdf } from '@dev/testing/factories/files';
import { createContract, createHourEntry, createHoursClub } from '@dev/testing/factories/hours';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('reading contracts', () => {
  it.each([
    ['member', undefined, ['Pieter Mulder']],
    ['admin', undefined, ['Henk Jansen', 'Pieter Mulder']],
    ['admin', 'own', ['Henk Jansen']],
  ] as const)(
    'for the %s with scope %s lists the contracts of %j',
    async (role, scope, expectedNames) => {
      const fixture = await createHoursClub(server);
      await createContract(fixture.admin);

      const { body } = await server.request('listContracts', {
        as: fixture[role],
        query: { scope },
      });

      expect(body.items.map(contract => contract.memberName)).toEqual(expectedNames);
    },
  );

  it('returns 403 to a member for scope club', async () => {
    const { member: as } = await createHoursClub(server);

    const response = await server.request('listContracts', { as, query: { scope: 'club' } });

    expect(response.status).toBe(403);
  });

  it("shows a contract only to its member and the club's admins", async () => {
    const { club, admin, member, contract } = await createHoursClub(server);
    const otherClub = await createHoursClub(server);
    const callers = [member, admin, await createMember(club), otherClub.admin];

    const responses = await Promise.all(
      callers.map(as => server.request('getContract', { as, params: { id: contract.id } })),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 403, 404]);
  });

  async function readAfterLocalMondayMidnight() {
    const { member: as, contract } = await createHoursClub(server);
    await createHourEntry(contract, { date: '2026-12-28', hours: 0.1 });
    await createHourEntry(contract, { date: '2027-01-03', hours: 0.2 });
    await createHourEntry(contract, { date: '2027-01-04', hours: 4 });
    server.clock.setTime('2027-01-03T23:30:00Z');
    return server.request('getContract', { as, params: { id: contract.id } });
  }

  it("calculates currentWeekHours in the club's time zone", async () => {
    const { body } = await readAfterLocalMondayMidnight();

    expect(body.currentWeekHours).toBe(4);
  });

  it('groups entries by ISO week', async () => {
    const { body } = await readAfterLocalMondayMidnight();

    expect(body.items).toMatchObject([
      { startDate: '2027-01-04', weekNumber: 1, totalHours: 4, entries: [{ date: '2027-01-04' }] },
      { startDate: '2026-12-28', weekNumber: 53, totalHours: 0.3 },
    ]);
  });

  it('totals the hours by month', async () => {
    const { body } = await readAfterLocalMondayMidnight();

    expect(body.months?.slice(0, 3)).toEqual([
      { month: '2027-01', totalHours: 4.2 },
      { month: '2026-12', totalHours: 0.1 },
      { month: '2026-11', totalHours: 0 },
    ]);
  });

  it('pages by 12 weeks', async () => {
    const { member, contract } = await createHoursClub(server);
    for (let year = 2010; year < 2023; year++) {
      await createHourEntry(contract, { date: `${year}-03-10` });
    }
    const request = { as: member, params: { id: contract.id } };

    const { body: firstPage } = await server.request('getContract', request);
    const query = { cursor: firstPage.nextCursor };
    const { body: lastPage } = await server.request('getContract', { ...request, query });

    expect(firstPage.items).toHaveLength(12);
    expect(lastPage.items).toMatchObject([{ entries: [{ date: '2010-03-10' }] }]);
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('changing contracts', () => {
  it('applies each new hoursPerWeek from the week of its change', async () => {
    const { admin, contract } = await createHoursClub(server);
    const request = { as: admin, params: { id: contract.id } };
    await createHourEntry(contract, { date: '2027-03-07' });

    for (const [date, hoursPerWeek] of [
      ['2027-03-11', 80],
      ['2027-03-12', 8],
      ['2027-03-15', 10],
    ] as const) {
      server.clock.setTime(`${date}T12:00:00Z`);
      await createHourEntry(contract, { date });
      await server.request('updateContract', { ...request, body: { hoursPerWeek } });
    }

    const { body } = await server.request('getContract', request);
    expect(body.items.map(week => week.hoursPerWeek)).toEqual([10, 8, 6]);
  });

  it('creates a retried contract once', async () => {
    const { admin: as } = await createHoursClub(server);
    const body = { id: randomUUID(), memberId: as.id, title: 'Bar', hoursPerWeek: 7.5 };

    await server.request('createContract', { as, body });
    const retry = await server.request('createContract', { as, body });

    const list = await server.request('listContracts', { as, query: { scope: 'own' } });
    expect(retry.body).toMatchObject({ ...body, fileUrl: null });
    expect(list.body.items).toEqual([retry.body]);
  });

  it('returns the saved contract to a retry with a corrected memberId', async () => {
    const { admin: as, contract } = await createHoursClub(server);
    const body = { id: contract.id, memberId: as.id, title: 'Bar', hoursPerWeek: 7.5 };

    const retry = await server.request('createContract', { as, body });

    expect(retry.body).toMatchObject({ id: contract.id, memberId: contract.memberId });
  });

  it('returns a fileUrl that downloads without a session', async () => {
    const { club, admin, contract } = await createHoursClub(server);
    const file = await createFile(club, 'contract');

    const { body } = await server.request('updateContract', {
      as: admin,
      params: { id: contract.id },
      body: { fileId: file.id },
    });

    const download = await fetch(server.url + String(body.fileUrl));
    expect(Buffer.from(await download.arrayBuffer())).toEqual(samplePdf);
  });

  it("returns 404 for another club's member or file", async () => {
    const { admin } = await createHoursClub(server);
    const other = await createHoursClub(server);
    const { id: fileId } = await createFile(other.club, 'contract');
    const references = [{ memberId: other.member.id }, { memberId: admin.id, fileId }];

    const responses = await Promise.all(
      references.map(reference => {
        const body = { title: 'Bar', hoursPerWeek: 4, ...reference };
        return server.request('createContract', { as: admin, body });
      }),
    );

    expect(responses.map(response => response.status)).toEqual([404, 404]);
  });

  it("returns 403 to the contract's member", async () => {
    const { member: as, contract } = await createHoursClub(server);
    const params = { id: contract.id };
    const body = { memberId: as.id, title: 'Bar', hoursPerWeek: 40 };

    const responses = await Promise.all([
      server.request('createContract', { as, body }),
      server.request('updateContract', { as, params, body }),
      server.request('deleteContract', { as, params }),
    ]);

    expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
  });

  it('deletes a contract without hours', async () => {
    const { admin, contract } = await createHoursClub(server);

    await server.request('deleteContract', { as: admin, params: { id: contract.id } });

    expect((await server.request('listContracts', { as: admin })).body.items).toEqual([]);
  });

  it('returns contractHasHours when deleting a contract with hours', async () => {
    const { admin: as, contract } = await createHoursClub(server);
    await createHourEntry(contract);

    const response = await server.request('deleteContract', { as, params: { id: contract.id } });

    expect(response.body.code).toBe('contractHasHours');
  });

  it('returns contractHasHours when changing the memberId of a contract with hours', async () => {
    const { admin: as, contract } = await createHoursClub(server);
    await createHourEntry(contract);
    const request = { as, params: { id: contract.id }, body: { memberId: as.id } };

    const response = await server.request('updateContract', request);

    expect(response.body.code).toBe('contractHasHours');
  });
});
