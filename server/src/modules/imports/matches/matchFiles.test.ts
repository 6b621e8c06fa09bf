import { describe, expect, it } from 'vitest';

import { createTeam } from '@dev/testing/factories/clubs';
import { buildWorkbookFile } from '@dev/testing/factories/importFiles';
import { createMember } from '@dev/testing/factories/members';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';

const { server, state, importFile, importLines, listMatches } = setUpMatchImport();

describe('results', () => {
  const header = 'Date,Time,Score,Status,Home,Away';
  const importRows = (...rows: string[]) =>
    importLines(header, ...rows.map(row => `${row},MO14-1,Kievit`));

  it.each([
    ['20-3-2027,10:00,,Afgelast', 'cancelled'],
    ['20-3-2027,10:00,,Postponed - frozen pitch', 'cancelled'],
    ['20-3-2027,10:00,,Postponed from 6 March', 'scheduled'],
    ['20-3-2027,afgelast,,', 'cancelled'],
    ['6-3-2027,10:00,afgelast,', 'cancelled'],
    ['6-3-2027,10:00,P - P,', 'cancelled'],
    ['20-3-2027,10:00,v,', 'scheduled'],
    ['20-3-2027,10:00,0-0,', 'scheduled'],
    ['11-3-2027,20:00,0-0,', 'scheduled'],
    ['11-3-2027,9:00,0-0,', 'played'],
    ['6-3-2027,10:00,0-0,Te spelen', 'scheduled'],
    ['6-3-2027,10:00,0-0,', 'played'],
  ])('stores the row %s as %s', async (row, status) => {
    await importRows(row);

    expect(await listMatches()).toMatchObject([{ status }]);
  });

  it.each(['2-2 (4-3)', '2 (4) - 2 (3)', '2-2 4-3 n.s.', '2-2 SO 4-3', '2-2*'])(
    'reads %s as a draw',
    async score => {
      await importRows(`6-3-2027,,${score},`);

      expect(await listMatches()).toMatchObject([{ scoreHome: 2, scoreAway: 2 }]);
    },
  );

  it('reads the score of a walkover', async () => {
    await importRows('6-3-2027,,0-5 w/o,');

    expect(await listMatches()).toMatchObject([{ scoreHome: 0, scoreAway: 5 }]);
  });

  it('counts a 0-0 only up to the last real score of a file with placeholders', async () => {
    await importRows('20-2-2027,,0-0,', '27-2-2027,,1-0,', '6-3-2027,,0-0,', '13-3-2027,,0-0,');

    const statuses = (await listMatches()).map(match => match.status);
    expect(statuses).toEqual(['played', 'played', 'scheduled', 'scheduled']);
  });

  it('keeps a placeholder 0-0 unplayed when its file is imported after the match', async () => {
    await importRows('13-3-2027,10:00,0-0,');
    server.clock.setTime(new Date('2027-03-15T12:00Z'));

    expect(await importRows('13-3-2027,10:00,0-0,')).toMatchObject({ unchangedCount: 1 });
  });

  it('restores a match that the file no longer cancels', async () => {
    await importRows('20-3-2027,10:00,,Afgelast');

    await importRows('20-3-2027,10:00,,Te spelen');

    expect(await listMatches()).toMatchObject([{ status: 'scheduled' }]);
  });
});

describe('the opponent layout', () => {
  const header = 'Datum,Team,Thuis/Uit,Tegenstander';

  it('stores a home and an away match', async () => {
    await importLines(header, '20-3-2027,MO14-1,Thuis,Kievit', '27-3-2027,MO14-1,U,Rijnoever');

    expect(await listMatches()).toMatchObject([
      { teamId: state.team.id, isHome: true, opponent: 'Kievit' },
      { teamId: state.team.id, isHome: false, opponent: 'Rijnoever' },
    ]);
  });

  it('reports a value that is neither home nor away', async () => {
    const { errors } = await importLines(header, '20-3-2027,MO14-1,Neutraal,Kievit');

    expect(errors).toMatchObject([{ code: 'invalidHomeOrAway', column: 'Thuis/Uit' }]);
  });

  it('takes the team from the name of its sheet', async () => {
    const rows = [
      ['Date', 'Opponent', 'H/A'],
      ['20-3-2027', 'Kievit', 'A'],
    ];

    await importFile(buildWorkbookFile({ 'MO14-1': { rows } }));

    expect(await listMatches()).toMatchObject([{ teamId: state.team.id, isHome: false }]);
  });
});

it('skips a bye', async () => {
  const result = await importLines('Date,Home,Away', '20-3-2027,MO14-1,BYE');

  expect(result).toMatchObject({ createdCount: 0, skippedRows: [{ reason: 'bye' }] });
});

it("reads the time, ground and pitch of England Hockey's export", async () => {
  await importLines(
    'Week Date,Home Team,Away Team,Fixture Location,Time of Match',
    '2027-03-20,Duinrand MO14-1,Kievit,Elm Park - Pitch 1,13:30',
  );

  expect(await listMatches()).toMatchObject([
    {
      startsAt: new Date('2027-03-20T12:30Z'),
      locations: [{ name: 'Pitch 1', parent: { name: 'Elm Park' } }],
    },
  ]);
});

it.each(['TBD', 'n.n.b.', 'Away'])('creates no location named %s', async name => {
  const result = await importLines('Date,Home,Away,Location', `20-3-2027,Kievit,MO14-1,${name}`);

  expect(result).toMatchObject({ createdCount: 1, newLocationNames: [] });
});

it("treats a club whose name contains the club's name as another club", async () => {
  await createTeam(state.team.club, { name: 'MO14-2' });

  await importLines('Date,Home,Away,Away club', '20-3-2027,MO14-1,MO14-2,HC Oostduinrand');

  expect(await listMatches()).toMatchObject([
    { opponentTeamId: null, opponent: 'Oostduinrand MO14-2' },
  ]);
});

it.each([
  ['Kok, Bram', []],
  ['Bram Kok, TBC', []],
  ['Kok, Bram; Visser, J.', ['J. Visser']],
  ['Bram Kok, J. Visser', ['J. Visser']],
])('assigns the member in the referees "%s"', async (cell, refereeNames) => {
  const { id } = await createMember(state.team.club, { name: 'Bram Kok' });

  await importLines('Date,Home,Away,Referees', `20-3-2027,MO14-1,Kievit,"${cell}"`);

  expect(await listMatches()).toMatchObject([{ assignments: [{ memberId: id }], refereeNames }]);
});

it('asks about a column "Venue" that says who plays at home', async () => {
  const { errors } = await importLines('Date,Team,Opposition,Venue', '20-3-2027,MO14-1,Kievit,H');

  expect(errors).toContainEqual(
    expect.objectContaining({
      question: expect.objectContaining({ subject: 'Venue', suggestedValue: 'homeOrAway' }),
    }),
  );
});
