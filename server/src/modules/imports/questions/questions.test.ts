import { beforeEach, describe, expect, it } from 'vitest';

import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import {
  buildCsvFile,
  buildWorkbookFile,
  type ImportFile,
} from '@dev/testing/factories/importFiles';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { buildAnswers } from '@dev/testing/importAnswers';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { ImportAnswers } from '@stickside/contract';

const server = setUpTestServer();
const routeNames = { members: 'importMembers', matches: 'importMatches' } as const;
let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin((await createClubTeam(server)).club);
});

async function saveFile(
  kind: keyof typeof routeNames,
  file: ImportFile,
  answers?: ImportAnswers,
  query = {},
) {
  return (await server.request(routeNames[kind], { as: admin, file, query, fields: { answers } }))
    .body;
}

function previewFile(kind: keyof typeof routeNames, file: ImportFile, answers?: ImportAnswers) {
  return saveFile(kind, file, answers, { dryRun: 'true' });
}

describe('columns', () => {
  const file = buildCsvFile(
    'Date,Home,Away,Push back',
    '20-3-2027,MO14-1,Kievit,13:30',
    '27-3-2027,MO14-1,Rijnoever,14:10',
  );

  async function buildTimeAnswers() {
    return buildAnswers(await previewFile('matches', file), { 'Push back': 'time' });
  }

  it.each([
    ['members', 'Name,Email,Born,Shirt,Note', 'Isa Bos,isa@example.org,03-04-2013,7,Plays Left'],
    ['matches', 'Date,Home,Away,Published,Division', '20-3-2027,MO14-1,Kievit,Yes,Third Class'],
  ] as const)(
    'asks nothing about unknown columns of %s that fit no field',
    async (kind, ...lines) => {
      expect(await previewFile(kind, buildCsvFile(...lines))).toMatchObject({
        questions: [],
        errorCount: 0,
        createdCount: 1,
      });
    },
  );

  it('asks about an unknown column with its letter and first values', async () => {
    const { questions } = await previewFile('matches', file);

    expect(questions).toMatchObject([
      {
        type: 'column',
        subject: 'Push back',
        suggestedValue: 'time',
        column: { letter: 'D', sampleValues: ['13:30', '14:10'] },
      },
    ]);
  });

  it.each([
    ['matches', 'Date,Home,Away,Game Location', '20-3-2027,MO14-1,Kievit,Elm Park', 'location'],
    ['matches', 'Date,Home,Away,Where', '20-3-2027,MO14-1,Kievit,Elm Park', undefined],
    ['matches', 'Date,Time,Home,Away,Meet', '20-3-2027,10:00,MO14-1,Kievit,9:15', undefined],
    ['members', 'Name,Contact', 'Isa Bos,isa@example.org', 'email'],
    ['members', 'Name,Cell', 'Isa Bos,06 1234 5678', 'phone'],
    ['members', 'Name,Squad', 'Isa Bos,MO14-1', 'team'],
    ['members', 'Name,Team,Job', 'Isa Bos,MO14-1,Trainer', 'role'],
    ['members', 'Name,Ref', 'Isa Bos,QRT52B9', undefined],
  ] as const)(
    'asks about the last column of %s with the header %s',
    async (kind, header, line, expectedValue) => {
      const { questions } = await previewFile(kind, buildCsvFile(header, line));

      expect(questions.map(question => question.suggestedValue)).toEqual([expectedValue]);
    },
  );

  it('returns importHasErrors with an unanswered question, and saves nothing', async () => {
    const result = await saveFile('matches', file);

    expect(result).toMatchObject({
      code: 'importHasErrors',
      errors: [{ code: 'unansweredQuestion', column: 'Push back', question: { type: 'column' } }],
    });
    expect((await previewFile('matches', file)).createdCount).toBe(2);
  });

  it('returns an answered question with its answer', async () => {
    const preview = await previewFile('matches', file, await buildTimeAnswers());

    expect(preview).toMatchObject({ errorCount: 0, questions: [{ answer: 'time' }] });
    expect(preview.createdSamples[0]?.startsAt).toBe('2027-03-20T12:30:00.000Z');
  });

  it('leaves a question unanswered when the value is not an option', async () => {
    const answers = buildAnswers(await previewFile('matches', file), { 'Push back': 'email' });

    expect((await previewFile('matches', file, answers)).errorCount).toBe(1);
  });

  it('remembers the answer of a saved import', async () => {
    await saveFile('matches', file, await buildTimeAnswers());

    const preview = await previewFile(
      'matches',
      buildCsvFile('PUSH BACK,Date,Home,Away', '9:00,3-4-2027,MO14-1,Elmbridge'),
    );

    expect(preview).toMatchObject({ questions: [], createdSamples: [{ isTimeKnown: true }] });
  });

  it('does not remember the answer of a preview', async () => {
    await previewFile('matches', file, await buildTimeAnswers());

    expect((await previewFile('matches', file)).errorCount).toBe(1);
  });

  it("does not apply another club's answer", async () => {
    await saveFile('matches', file, await buildTimeAnswers());
    admin = await createAdmin((await createClubTeam(server)).club);

    expect((await previewFile('matches', file)).errorCount).toBe(1);
  });

  it('replaces a remembered answer', async () => {
    const answers = buildAnswers(await previewFile('matches', file), { 'Push back': 'ignore' });
    await saveFile('matches', file, await buildTimeAnswers());

    await saveFile('matches', file, answers);

    expect((await previewFile('matches', file)).ignoredColumns).toEqual(['Push back']);
  });

  it('ignores a known column on request', async () => {
    const file = buildCsvFile('Name,Team', 'Isa Bos,Bar committee');
    const { columns } = await previewFile('members', file);

    const preview = await previewFile('members', file, {
      [columns[1]?.questionId ?? '']: 'ignore',
    });

    expect(preview).toMatchObject({ newTeamNames: [], ignoredColumns: ['Team'] });
  });

  it('resolves a repeated header through an answer', async () => {
    const file = buildCsvFile('Name,Email,Parent,Email', 'Isa Bos,,Eva Bos,eva@example.org');
    const answers = buildAnswers(await previewFile('members', file), { Email: 'parentEmail' });

    expect((await saveFile('members', file, answers)).createdCount).toBe(2);
  });
});

describe('unknown headers', () => {
  const file = buildCsvFile(
    'Terminarz;;;',
    'Dzień;Gospodarz;Gość;Boisko',
    '20-3-2027;MO14-1;Kievit;hala',
  );
  const requiredValues = { '': '2', Dzień: 'date', Gospodarz: 'homeTeam', Gość: 'awayTeam' };

  it('imports a file in an unknown language through answers', async () => {
    const answers = buildAnswers(await previewFile('matches', file), {
      ...requiredValues,
      Boisko: 'location',
    });

    expect(await saveFile('matches', file, answers)).toMatchObject({
      createdCount: 1,
      newLocationNames: ['hala'],
    });
    expect(await previewFile('matches', file)).toMatchObject({ questions: [], unchangedCount: 1 });
  });

  it('keeps asking about an optional column after the required ones are answered', async () => {
    const answers = buildAnswers(await previewFile('matches', file), requiredValues);

    expect((await previewFile('matches', file, answers)).errors).toMatchObject([
      { column: 'Boisko' },
    ]);
  });

  it('imports the first row of a file without a header', async () => {
    const file = buildCsvFile('Isa Bos', 'Bram Kok');

    expect(
      (await saveFile('members', file, { headerRow: 'none', column: 'name' })).createdCount,
    ).toBe(2);
  });
});

describe('sheets', () => {
  const girls = { rows: [['Name'], ['Isa Bos']] };
  const boys = {
    rows: [
      ['Email', 'Naam'],
      ['', 'Bram Kok'],
    ],
  };

  it('asks about each of several sheets with known headers', async () => {
    const { questions } = await previewFile('members', buildWorkbookFile({ girls, boys }));

    expect(questions).toMatchObject([
      { type: 'sheet', subject: 'girls' },
      { type: 'sheet', subject: 'boys' },
    ]);
  });

  it('reads each selected sheet with its own header', async () => {
    const result = await saveFile('members', buildWorkbookFile({ girls, boys }), {
      sheet: 'import',
      teamName: 'none',
    });

    expect(result.createdSamples).toMatchObject([
      { title: 'Isa Bos', sheetName: 'girls' },
      { title: 'Bram Kok', sheetName: 'boys' },
    ]);
  });

  it("prefers a question's own answer to that of its group", async () => {
    const file = buildWorkbookFile({ girls, boys });
    const answers = buildAnswers(await previewFile('members', file), { girls: 'skip' });

    const result = await saveFile('members', file, { ...answers, sheet: 'import' });

    expect(result.createdSamples).toMatchObject([{ title: 'Bram Kok' }]);
  });

  it.each([
    ['a hidden sheet', { ...boys, isHidden: true }],
    ['an empty sheet', { rows: [] }],
    ['a sheet without known headers', { rows: [['Fill in one row for each member']] }],
  ])('omits %s without a question', async (_description, first) => {
    const result = await saveFile('members', buildWorkbookFile({ first, girls }));

    expect(result.createdSamples).toMatchObject([{ title: 'Isa Bos' }]);
  });

  it('reads a hidden sheet on request', async () => {
    const file = buildWorkbookFile({ girls, boys: { ...boys, isHidden: true } });
    const { sheets } = await previewFile('members', file);

    expect(
      (
        await saveFile('members', file, {
          [sheets[1]?.questionId ?? '']: 'import',
          teamName: 'none',
        })
      ).createdCount,
    ).toBe(2);
  });
});

describe('unreadable rows', () => {
  const skipAnswers = { unreadableRow: 'skip' };

  it('saves the other rows after the answer skip', async () => {
    const file = buildCsvFile('Name,Email', 'Isa Bos,', 'Bram Kok,bram@');
    const answers = buildAnswers(await previewFile('members', file), { 'Bram Kok, bram@': 'skip' });

    expect(await saveFile('members', file, answers)).toMatchObject({
      createdCount: 1,
      skippedRows: [{ rowNumber: 3, reason: 'unreadable' }],
      questions: [{ answer: 'skip', errors: [{ code: 'invalidEmail' }] }],
    });
  });

  it('saves no part of a row whose error is found during planning', async () => {
    const file = buildCsvFile('Member number,Name,Team', '7,Isa Bos,MO14-1', '7,Bram Kok,Heren 9');

    expect(await saveFile('members', file, skipAnswers)).toMatchObject({
      createdCount: 1,
      newTeamNames: [],
    });
  });

  it('keeps the role in a skipped row with endMissingRoles', async () => {
    await createTeamMember(await createTeam(admin.club, { name: 'H1' }), 'player', {
      name: 'Bram Kok',
    });
    const file = buildCsvFile('Name,Email,Team', 'Isa Bos,,MO14-1', 'Bram Kok,bram@,H1');

    const result = await saveFile('members', file, skipAnswers, { endMissingRoles: 'true' });

    expect(result.missingRoles).toEqual([]);
  });

  it('does not skip the rows that an unclosed quotation mark has joined', async () => {
    const file = buildCsvFile('Name,Note', 'Eva Bos,', 'Isa Bos,"unclosed', 'Bram Kok,');

    expect((await previewFile('members', file, skipAnswers)).fileErrors).toMatchObject([
      { rowNumber: 3, code: 'malformedRow' },
    ]);
  });

  it.each([
    [150, undefined],
    [0, skipAnswers],
  ])(
    'lists 100 of 150 questions, and counts %i as unanswered',
    async (unansweredCount, answers) => {
      const file = buildCsvFile('Name,Email', ...Array<string>(150).fill('Isa Bos,isa@'));

      const preview = await previewFile('members', file, answers);

      expect(preview.questions).toHaveLength(100);
      expect(preview.questionGroups).toMatchObject([
        { id: 'unreadableRow', questionCount: 150, unansweredCount },
      ]);
    },
  );
});

describe('footers', () => {
  const lines = ['Name,Team', 'Isa Bos,MO14-1'];

  it.each([
    ['a page number', 'Page 1 of 2,'],
    ['a footnote', '* has not paid,'],
    ['an export date', 'Exported on 08/01/2027,'],
    ['a note after an empty row', ',\nStan na: 8.1.2027,'],
  ])('skips %s without a question', async (_description, footer) => {
    expect(await saveFile('members', buildCsvFile(...lines, footer))).toMatchObject({
      createdCount: 1,
      skippedRows: [{ reason: 'footer' }],
    });
  });

  it('imports a last row that has only a name', async () => {
    expect((await saveFile('members', buildCsvFile(...lines, 'Bram Kok,'))).createdCount).toBe(2);
  });

  it.each([
    ['skip', 1],
    ['import', 2],
  ])('applies the answer %s to a single cell after an empty row', async (value, expectedCount) => {
    const file = buildCsvFile(...lines, ',', 'Club Secretary,');
    const answers = buildAnswers(await previewFile('members', file), { 'Club Secretary': value });

    expect((await saveFile('members', file, answers)).createdCount).toBe(expectedCount);
  });
});

describe('team names', () => {
  const file = buildCsvFile('Name,Team', 'Isa Bos,Vets', 'Eva Bos,VETS');

  async function createAmbiguousTeam() {
    await createTeam(admin.club, { name: 'Veterans A', shortName: 'Vets' });
    return createTeam(admin.club, { name: 'Veterans B', shortName: 'Vets' });
  }

  it('asks once for all rows with a name, and offers every team', async () => {
    await createAmbiguousTeam();

    const preview = await previewFile('members', file);

    expect(preview.questions).toMatchObject([
      { type: 'teamName', rowCount: 2, rowNumbers: [2, 3] },
    ]);
    expect(preview.teamOptions.map(option => option.label)).toEqual([
      'MO14-1',
      'Veterans A',
      'Veterans B',
    ]);
  });

  it('applies the answer of a member import to a match import', async () => {
    const { id } = await createAmbiguousTeam();
    await saveFile('members', file, buildAnswers(await previewFile('members', file), { Vets: id }));

    const result = await saveFile(
      'matches',
      buildCsvFile('Date,Home,Away', '20-3-2027,Vets,Kievit'),
    );

    expect(result).toMatchObject({
      createdSamples: [{ title: 'Veterans B – Kievit' }],
      questions: [{ answer: id, answerSource: 'remembered' }],
    });
  });
});

describe('the multipart field answers', () => {
  async function sendAnswersFirst(text: string) {
    const body = new FormData();
    body.append('answers', text);
    body.append('file', new Blob(['Name,Email\nIsa Bos,\nBram Kok,bram@']), 'members.csv');
    const headers = { authorization: `Bearer ${admin.token}` };
    return (await fetch(`${server.url}/imports/members`, { method: 'POST', headers, body })).json();
  }

  it('can precede the file', async () => {
    expect(await sendAnswersFirst('{"unreadableRow":"skip"}')).toMatchObject({ createdCount: 1 });
  });

  it.each([
    ['malformed JSON', '{'],
    ['an array', '[]'],
    ['a value that is not a string', '{"sheet":1}'],
  ])('returns invalidInput for %s', async (_description, text) => {
    expect(await sendAnswersFirst(text)).toMatchObject({ code: 'invalidInput' });
  });

  it('returns tooLarge above 1 MB', async () => {
    expect(await sendAnswersFirst(' '.repeat(1024 * 1024 + 1))).toMatchObject({ code: 'tooLarge' });
  });
});
