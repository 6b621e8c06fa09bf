import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { createHourEntry, createHoursClub } from '@dev/testing/factories/hours';
import { createMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

const month = '2027-03';

async function exportCsv(as: TestMember) {
  return (await server.request('exportHours', { as, query: { month } })).bytes.toString();
}

function parseCsv(csv: string) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;
}

async function createExportUrl(as: TestMember) {
  const { body } = await server.request('createHoursExportLink', { as, body: { month } });
  return server.url + body.url;
}

describe('GET /hours-export', () => {
  it.each([
    [
      'en',
      'Date,Name,Member number,Contract,Hours,Note',
      '2027-03-10,Pieter Mulder,,Trainer,1.5,Zoë',
    ],
    [
      'nl',
      'Datum;Naam;Lidnummer;Contract;Uren;Notitie',
      '2027-03-10;Pieter Mulder;;Trainer;1,5;Zoë',
    ],
  ] as const)("writes the format of the admin's language, %s", async (language, header, row) => {
    const { club, contract } = await createHoursClub(server);
    await createHourEntry(contract, { hours: 1.5, note: 'Zoë' });

    const csv = await exportCsv(await createMember(club, { isAdmin: true, language }));

    expect(csv).toBe(`\uFEFF${header}\r\n${row}\r\n`);
  });

  it("contains only the month's entries of the admin's club", async () => {
    const { admin, contract } = await createHoursClub(server);
    await createHourEntry((await createHoursClub(server)).contract);
    for (const date of ['2027-04-01', '2027-03-31', '2027-03-01', '2027-02-28']) {
      await createHourEntry(contract, { date });
    }

    const csv = await exportCsv(admin);

    expect(parseCsv(csv)).toMatchObject([{ Date: '2027-03-01' }, { Date: '2027-03-31' }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n"a",b'])('escapes the formula %j', async note => {
    const { admin, contract } = await createHoursClub(server);
    await createHourEntry(contract, { note });

    const csv = await exportCsv(admin);

    expect(parseCsv(csv)).toMatchObject([{ Note: `'${note}` }]);
  });

  it('returns 403 to a member for the export and its URL', async () => {
    const { member: as } = await createHoursClub(server);

    const csvResponse = await server.request('exportHours', { as, query: { month } });
    const linkResponse = await server.request('createHoursExportLink', { as, body: { month } });

    expect([csvResponse.status, linkResponse.status]).toEqual([403, 403]);
  });
});

describe('a signed export URL', () => {
  it('downloads the export without a session', async () => {
    const { admin, contract } = await createHoursClub(server);
    await createHourEntry(contract);

    const response = await fetch(await createExportUrl(admin));

    expect(response.headers.get('content-disposition')).toContain('"hours-2027-03.csv"');
    expect(Buffer.from(await response.arrayBuffer()).toString()).toBe(await exportCsv(admin));
  });

  it('expires after five minutes', async () => {
    const url = await createExportUrl((await createHoursClub(server)).admin);

    server.clock.advanceMinutes(5);

    expect((await fetch(url)).status).toBe(403);
  });

  it.each([
    ['month=2027-03', 'month=2027-02'],
    ['expiresAt=1', 'expiresAt=2'],
    ['signature=', 'signature=x'],
  ])('returns 403 when %s becomes %s', async (original, replacement) => {
    const url = await createExportUrl((await createHoursClub(server)).admin);

    const response = await fetch(url.replace(original, replacement));

    expect(response.status).toBe(403);
  });

  it('returns 403 when its creator is no longer an admin', async () => {
    const { admin } = await createHoursClub(server);
    const url = await createExportUrl(admin);

    await server.db
      .updateTable('members')
      .set({ isAdmin: false })
      .where('id', '=', admin.id)
      .execute();

    expect((await fetch(url)).status).toBe(403);
  });

  it('returns 404 when hasHoursModule is false', async () => {
    const { club, admin } = await createHoursClub(server);
    const url = await createExportUrl(admin);

    await server.db
      .updateTable('clubs')
      .set({ hasHoursModule: false })
      .where('id', '=', club.id)
      .execute();

    expect((await fetch(url)).status).toBe(404);
  });
});
