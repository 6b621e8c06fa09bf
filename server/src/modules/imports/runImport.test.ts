import { randomUUID } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { buildCsvFile, buildXlsxFile } from '@dev/testing/factories/importFiles';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const dryRun = { dryRun: 'true' };

async function createClubAdmin(language: 'nl' | 'en' = 'en') {
  return createMember(await createClub(server), { isAdmin: true, language });
}

async function previewFile(file: { name: string; content: Uint8Array | string }) {
  return server.request('importMembers', { as: await createClubAdmin(), query: dryRun, file });
}

async function buildEditedXlsxFile(editSheet: (xml: string) => string) {
  const { name, content } = await buildXlsxFile(['Name'], ['Fleur Smit']);
  const entries = unzipSync(content);
  const path = 'xl/worksheets/sheet1.xml';
  const xml = editSheet(strFromU8(entries[path] ?? new Uint8Array()));
  return { name, content: zipSync({ ...entries, [path]: strToU8(xml) }, { level: 1 }) };
}

describe('saving', () => {
  const file = buildCsvFile('Name,Email', 'Fleur Smit,');

  it('saves nothing in a dry run', async () => {
    const as = await createClubAdmin();

    await server.request('importMembers', { as, file, query: dryRun });

    expect((await server.request('importMembers', { as, file })).body.createdCount).toBe(1);
  });

  it('returns 409 for the `importId` of a saved import', async () => {
    const request = { as: await createClubAdmin(), file, fields: { importId: randomUUID() } };
    await server.request('importMembers', request);

    const response = await server.request('importMembers', request);

    expect(response).toMatchObject({ status: 409, body: { code: 'importAlreadySaved' } });
  });

  it('accepts the `importId` of an import that had errors', async () => {
    const request = { as: await createClubAdmin(), fields: { importId: randomUUID() } };
    await server.request('importMembers', {
      ...request,
      file: buildCsvFile('Name,Email', 'Bram Kok,bram@'),
    });

    const response = await server.request('importMembers', { ...request, file });

    expect(response.body.createdCount).toBe(1);
  });

  it("returns 422 with the preview's errors and saves no row when one row is invalid", async () => {
    const request = {
      as: await createClubAdmin(),
      file: buildCsvFile('Name,Email', 'Fleur Smit,', 'Bram Kok,bram@'),
    };
    const errors = [{ rowNumber: 3, column: 'Email', code: 'invalidEmail', value: 'bram@' }];

    const response = await server.request('importMembers', request);

    const preview = await server.request('importMembers', { ...request, query: dryRun });
    expect(response).toMatchObject({ status: 422, body: { code: 'importHasErrors', errors } });
    expect(preview).toMatchObject({ status: 200, body: { createdCount: 1, errors } });
  });

  it('creates a member once when two imports run concurrently', async () => {
    const as = await createClubAdmin();

    const responses = await Promise.all(
      [1, 2].map(() => server.request('importMembers', { as, file })),
    );

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 1]);
  });

  it('counts every new row and lists the first 100', async () => {
    const names = Array.from({ length: 150 }, (_, index) => `Member ${index}`);

    const { body } = await previewFile(buildCsvFile('Name', ...names));

    expect([body.createdCount, body.createdSamples.length]).toEqual([150, 100]);
  });

  it.each(['importMembers', 'importMatches'] as const)(
    'returns 403 when a manager calls %s',
    async route => {
      const as = await createTeamMember(await createClubTeam(server), 'manager');

      expect((await server.request(route, { as, file })).status).toBe(403);
    },
  );
});

describe('file layouts', () => {
  const text = 'Naam;Team;Opmerking\r\nChloë Müller;Dames 3;speelt één keer per maand niet mee\r\n';

  it.each([
    ['Windows-1252', iconv.encode(text, 'windows-1252')],
    ['UTF-8 with a byte order mark', `\ufeff${text}`],
    ['UTF-16 with tabs', iconv.encode(text.replaceAll(';', '\t'), 'utf16')],
    ['a separator line and a title', `sep=;\nLeden, seizoen 2027\n\n${text}`],
    ['upper-case headers', text.replace('Naam;Team', ' NAAM ;TEAM')],
    ['a repeated header and a total', `${text}Naam;Team;Opmerking\nTotaal: 1;;`],
    ['a row with only a remark', `${text};;gecontroleerd`],
  ])('reads %s', async (_layout, content) => {
    const { body } = await previewFile({ name: 'leden.csv', content });

    expect(body).toMatchObject({
      errors: [],
      createdSamples: [{ title: 'Chloë Müller' }],
      newTeamNames: ['Dames 3'],
      ignoredColumns: ['Opmerking'],
    });
  });

  it('numbers CSV rows as a spreadsheet does, with empty rows and multi-line cells', async () => {
    const file = buildCsvFile(
      '',
      'Name,Note',
      'Fleur Smit,"one\ntwo"',
      ',',
      '',
      'Bram Kok,',
      'Isa Bos,',
    );

    const { body } = await previewFile(file);

    expect(body.createdSamples.map(sample => sample.rowNumber)).toEqual([3, 6, 7]);
  });

  it('numbers xlsx rows as a spreadsheet does', async () => {
    const file = await buildXlsxFile([], ['Members'], ['Name', 'Phone'], [], ['Fleur Smit', 12]);

    const { body } = await previewFile(file);

    expect(body.errors).toEqual([
      { rowNumber: 5, column: 'Phone', code: 'invalidPhone', value: '12' },
    ]);
  });

  it('prefers the mobile number, and falls back to the other phone column', async () => {
    const { body } = await previewFile(
      buildCsvFile('Name,Phone,Mobile', 'Fleur Smit,1,2', 'Bram Kok,3,'),
    );

    expect(body.errors.map(error => error.value)).toEqual(['2', '3']);
  });

  it("names a missing column in the caller's language", async () => {
    const file = buildCsvFile('Team', 'Dames 3');

    const { body } = await server.request('importMembers', {
      as: await createClubAdmin('nl'),
      file,
    });

    expect(body.errors).toEqual([{ rowNumber: 1, column: 'Naam', code: 'missingColumn' }]);
  });

  it.each([
    ['missingColumn', 1, ['']],
    ['noRows', 2, ['Name,Team']],
    ['duplicateColumn', 1, ['Name,Email,E-mail', 'Fleur Smit,,']],
    ['malformedRow', 2, ['Note,Name', '"unclosed,Fleur Smit', ',Bram Kok']],
    ['malformedRow', 3, ['Name,Team,Role', 'Fleur Smit,D3,', 'Kok, Bram,H1,']],
    ['tooLong', 2, ['Name', 'x'.repeat(101)]],
    ['invalidCharacters', 2, ['Name', 'Zo\ufffd Smit']],
  ])('reports %s in row %i', async (code, rowNumber, lines) => {
    const { body } = await previewFile(buildCsvFile(...lines));

    expect(body.errors).toMatchObject([{ rowNumber, code }]);
  });
});

describe('rejected files', () => {
  it.each([
    ['fileTooLarge', 5, () => buildCsvFile('x'.repeat(5 * 1024 * 1024 + 1))],
    ['importTooManyRows', 20_000, () => buildCsvFile('Name', 'Fleur\n'.repeat(20_001))],
    [
      'importUnpackedTooLarge',
      50,
      () => buildEditedXlsxFile(xml => xml + ' '.repeat(51 * 1024 * 1024)),
    ],
    [
      'importUnpackedTooLarge',
      50,
      () => buildEditedXlsxFile(xml => xml.replace('"A2"', '"XFD1048576"')),
    ],
  ])('returns %s with the limit %i', async (code, limit, buildFile) => {
    const response = await previewFile(await buildFile());

    expect(response).toMatchObject({ status: 413, body: { code, limit } });
  });

  it.each([
    ['members.xls', 'Name'],
    ['members.xlsx', 'PK\x03\x04truncated'],
  ])('reports %s as unreadable', async (name, content) => {
    expect((await previewFile({ name, content })).body.code).toBe('importFileUnreadable');
  });
});
