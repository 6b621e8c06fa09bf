import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createTeamMember } from '@dev/testing/factories/members';
import { buildAnswers } from '@dev/testing/importAnswers';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';

const { server, state, importFile, importLines, previewLines, listMatches } = setUpMatchImport();
const header = 'Date,Time,Home,Away';

describe('sameMatch', () => {
  const outdoorLine = '17-4-2027,12:00,MO14-1,Kievit';
  const indoorLine = '20-3-2027,14:10,MO14-1,Kievit';

  it('offers a match with the same pairing, with the answers that a move invalidates', async () => {
    const match = await createMatch(state.team, { opponent: 'Kievit' });
    await sendAnswer(server, match, await createTeamMember(state.team, 'player'));

    const { questions } = await previewLines(header, outdoorLine);

    expect(questions).toMatchObject([
      {
        type: 'sameMatch',
        options: [
          { kind: 'new' },
          { value: match.id, match: { answerCount: 1 } },
          { kind: 'skip' },
        ],
      },
    ]);
  });

  it('does not move an unscored match of the autumn without an answer', async () => {
    const startsAt = new Date('2026-09-19T10:00Z');
    await createMatch(state.team, { opponent: 'Kievit', startsAt });

    expect(await importLines(header, outdoorLine)).toMatchObject({ code: 'importHasErrors' });
    expect(await listMatches()).toMatchObject([{ startsAt }]);
  });

  it.each([
    ['new', ['2027-03-20', '2027-04-17']],
    ['same', ['2027-03-20']],
    ['skip', ['2027-04-17']],
  ])('with the answer %s leaves matches on %j', async (sameMatch, expectedDates) => {
    await importLines(header, outdoorLine);

    await importFile(buildCsvFile(header, indoorLine), { sameMatch });

    expect((await listMatches()).map(match => match.localDate)).toEqual(expectedDates);
  });

  it('moves a match to only one of two rows', async () => {
    await importLines(header, outdoorLine);
    const file = buildCsvFile(header, indoorLine, '27-3-2027,,MO14-1,Kievit');

    expect(await importFile(file, { sameMatch: 'same' })).toMatchObject({
      updatedCount: 1,
      createdCount: 1,
    });
  });

  it.each(['Match code', 'Match number'])(
    'creates a match with another %s without a question',
    async column => {
      await importLines(`${header},${column}`, `${outdoorLine},1111`);

      const result = await importLines(`${header},${column}`, `${indoorLine},2222`);

      expect(result).toMatchObject({ questions: [], createdCount: 1 });
    },
  );

  it.each([
    ['17-4-2027,12:00,MO14-1,HC Kievit MO14-3', 1],
    ['17-4-2027,15:00,Kievit,MO14-1', 1],
    ['17-4-2027,15:00,MO14-1,Rijnoever', 0],
    ['17-4-2027,15:00,MO14-1,Kievit', 0],
    ['24-4-2027,12:00,Kievit,MO14-1', 0],
  ])('for the row %s asks %i questions', async (line, expectedCount) => {
    await importLines(header, outdoorLine);

    expect((await previewLines(header, line)).questions).toHaveLength(expectedCount);
  });
});

describe('dateOrder', () => {
  const buildLines = (starts: string[]) => [
    header,
    ...starts.map(start => `${start},MO14-1,Kievit`),
  ];

  it.each([
    ['a date that is valid only month-first', ['4/3/2027,', '4/17/2027,'], 1],
    ['dates that are weekends only month-first', ['4/3/2027,', '4/10/2027,'], 1],
    ['an American time', ['4/3/2027,10:30 AM'], 1],
    ['day-first weekends with American times', ['3/4/2027,10:30 AM', '10/4/2027,2:00 PM'], 0],
    ['a date that is valid only day-first', ['4/3/2027,', '4/10/2027,', '17/4/2027,'], 0],
    ['one midweek date', ['4/3/2027,20:00'], 0],
  ])('for %s, %j, asks %i questions', async (_description, starts, expectedCount) => {
    expect((await previewLines(...buildLines(starts))).questions).toHaveLength(expectedCount);
  });

  it.each([
    ['dayFirst', '2027-03-04'],
    ['monthFirst', '2027-04-03'],
  ])('with the answer %s stores %s', async (dateOrder, localDate) => {
    await importFile(buildCsvFile(...buildLines(['4/3/2027,10:30 AM'])), { dateOrder });

    expect(await listMatches()).toMatchObject([{ localDate }]);
  });
});

describe('teamName', () => {
  const lines = [header, '20-3-2027,,Duinrand Meisjes O14-1,Kievit MO14-1'];

  async function importWithAnswer(value: string) {
    const answers = buildAnswers(await previewLines(...lines), { 'Duinrand Meisjes O14-1': value });
    return importFile(buildCsvFile(...lines), answers);
  }

  it.each(['Duinrand Meisjes O14-1', 'Meisjes O14-1', 'Duinrant MO14-1'])(
    'suggests the team that "%s" resembles',
    async name => {
      const { questions } = await previewLines(header, `20-3-2027,,${name},Kievit MO14-1`);

      expect(questions).toMatchObject([
        { type: 'teamName', subject: name, suggestedValue: state.team.id },
      ]);
    },
  );

  it('asks about an unknown club that plays in every row', async () => {
    const { questions } = await previewLines(
      header,
      '20-3-2027,,HCD Girls,Kievit',
      '27-3-2027,,Rijnoever,HCD Girls',
    );

    expect(questions).toMatchObject([{ type: 'teamName', subject: 'HCD Girls', rowCount: 2 }]);
  });

  it('applies the answer to the next file', async () => {
    await importWithAnswer(state.team.id);

    await importLines(header, '27-3-2027,,Rijnoever,Meisjes O14-1');

    expect(await listMatches()).toMatchObject([
      { teamId: state.team.id },
      { teamId: state.team.id },
    ]);
  });

  it('skips the rows of a name whose team was archived after the answer', async () => {
    const { admin: as, team } = state;
    await importWithAnswer(team.id);
    await server.request('updateTeam', { as, params: { id: team.id }, body: { isArchived: true } });

    expect((await importLines(...lines)).skippedRows).toMatchObject([{ reason: 'archivedTeam' }]);
  });

  it('skips the rows of a name with the answer skip', async () => {
    expect(await importWithAnswer('skip')).toMatchObject({ createdCount: 0, skippedRowCount: 1 });
  });
});

it("skips the other clubs' matches of a division with one answer", async () => {
  const file = buildCsvFile(
    header,
    '20-3-2027,,Duinrand MO14-1,Kievit MO14-1',
    '20-3-2027,,Rijnoever MO14-1,Zwaluwen MO14-2',
    '27-3-2027,,Kievit MO14-1,Rijnoever MO14-1',
  );

  expect(await importFile(file, { otherClubs: 'skip' })).toMatchObject({
    questions: [{ type: 'otherClubs', rowCount: 2 }],
    createdCount: 1,
    skippedRowCount: 2,
  });
});

it.each([
  ['skip', 1],
  ['import', 2],
])('with the otherSeason answer %s creates %i matches', async (otherSeason, createdCount) => {
  const file = buildCsvFile(
    `${header},Score`,
    '21-3-2026,,MO14-1,Kievit,1-0',
    '20-3-2027,,MO14-1,Kievit,',
  );

  expect(await importFile(file, { otherSeason })).toMatchObject({
    questions: [{ subject: '2025-26' }],
    createdCount,
  });
});

describe("the number of last season's match", () => {
  const numberedHeader = `${header},Match number`;
  const lastSeasonLine = '21-3-2026,10:00,MO14-1,Kievit,88';
  const otherOpponentLine = '20-3-2027,10:00,MO14-1,Rijnoever,88';

  it('creates a match with other teams', async () => {
    await importLines(numberedHeader, lastSeasonLine);

    expect(await importLines(numberedHeader, otherOpponentLine)).toMatchObject({ createdCount: 1 });
  });

  it('can repeat within one file', async () => {
    const result = await importLines(numberedHeader, lastSeasonLine, otherOpponentLine);

    expect(result).toMatchObject({ createdCount: 2 });
  });

  it('gets a question with the same teams', async () => {
    await importLines(numberedHeader, lastSeasonLine);

    const result = await previewLines(numberedHeader, '20-3-2027,10:00,MO14-1,Kievit,88');

    expect(result).toMatchObject({ updatedCount: 0, questions: [{ type: 'sameMatch' }] });
  });
});

describe('status', () => {
  const buildFile = (date: string) =>
    buildCsvFile(`${header},Status`, `${date},10:00,MO14-1,Club ${date},Frozen off`);

  it('names an unknown status', async () => {
    expect((await importFile(buildFile('20-3-2027'))).errors).toMatchObject([
      { column: 'Status', question: { type: 'status', subject: 'Frozen off' } },
    ]);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['none', 'scheduled'],
  ])('applies and remembers the answer %s', async (answer, status) => {
    await importFile(buildFile('20-3-2027'), { status: answer });

    await importFile(buildFile('27-3-2027'));

    expect(await listMatches()).toMatchObject([{ status }, { status }]);
  });
});
