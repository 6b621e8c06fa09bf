import { describe, expect, it } from 'vitest';

import { createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createLocation, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { buildCsvFile, buildXlsxFile } from '@dev/testing/factories/importFiles';
import { createMember, createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';

const { server, state, importFile, importLines, previewLines, listMatches } = setUpMatchImport();
const header = 'Date,Time,Home,Away';
const storedFixture = {
  opponent: 'Kievit MO14-3',
  startsAt: new Date('2027-03-20T10:00:00+01:00'),
};
const sameMatchAnswers = { sameMatch: 'same' };

describe('new matches', () => {
  const lines = [
    'Datum;Aanvang;Thuisteam;Uitteam;Locatie;Veld;Scheidsrechters;Code thuis;Code uit',
    '10-04-2027;9.30;Kievit MO14-3;Duinrand MO14-1;De Wei;Veld 4;Bram Kok en J. Visser;1111AA;2222BB',
  ];

  it("stores an away match with its pitch, its referees and the club's own code", async () => {
    const referee = await createMember(state.team.club, { name: 'Bram Kok' });

    await importLines(...lines);

    expect(await listMatches()).toMatchObject([
      {
        teamId: state.team.id,
        isHome: false,
        opponent: 'Kievit MO14-3',
        startsAt: new Date('2027-04-10T07:30:00Z'),
        locations: [{ name: 'Veld 4', parent: { name: 'De Wei' } }],
        assignments: [{ memberId: referee.id, role: 'referee' }],
        sideDetails: [{ codes: ['2222BB'] }],
      },
    ]);
  });

  it('lists a new location and its pitch', async () => {
    const result = await importLines(...lines);

    expect(result.newLocationNames).toEqual(['De Wei', 'Veld 4 (De Wei)']);
  });

  it('changes nothing when the file is imported again', async () => {
    await importLines(...lines);

    expect(await importLines(...lines)).toMatchObject({ unchangedCount: 1, newLocationCount: 0 });
  });

  it('reads date and time cells from xlsx, and a date without a time', async () => {
    const file = await buildXlsxFile(
      header.split(','),
      [new Date('2027-03-20Z'), new Date('1899-12-30T10:15Z'), 'MO14-1', 'Kievit MO14-3'],
      [new Date('2027-03-27Z'), null, 'MO14-1', 'Rijnoever MO14-1'],
    );

    await importFile(file);

    expect(await listMatches()).toMatchObject([
      { isTimeKnown: true, startsAt: new Date('2027-03-20T09:15Z') },
      {
        isTimeKnown: false,
        startsAt: new Date('2027-03-27T11:00Z'),
        endsAt: new Date('2027-03-27T23:00Z'),
      },
    ]);
  });

  it("distinguishes the club's own second team from another club's team of that name", async () => {
    const secondTeam = await createTeam(state.team.club, { name: 'MO14-2' });

    await importLines(
      `${header},Away club`,
      '20-3-2027,,MO14-1,MO14-2,HC Duinrand',
      '27-3-2027,,MO14-1,MO14-2,M.H.C. Kievit',
    );

    expect(await listMatches()).toMatchObject([
      { opponentTeamId: secondTeam.id },
      { opponentTeamId: null, opponent: 'Kievit MO14-2' },
    ]);
  });

  it('stores a match of other clubs that a member referees', async () => {
    await importLines(`${header},Referee`, `20-3-2027,,Kievit H1,Rijnoever H1,${state.admin.name}`);

    expect(await listMatches()).toMatchObject([{ teamId: null, homeTeamName: 'Kievit H1' }]);
  });

  it('reports both sides when neither is a team of the club', async () => {
    const { errors } = await previewLines(header, '20-3-2027,,Kievit MO14-1,Rijnoever MO14-1');

    expect(errors).toEqual([
      { rowNumber: 2, column: '', code: 'unknownTeam', value: 'Kievit MO14-1 – Rijnoever MO14-1' },
    ]);
  });

  it.each([
    ['unknownTeam', [header, '20-3-2027,,Kievit H1,Rijnoever H1']],
    ['unknownTeam', [`${header},Referee`, '20-3-2027,,MO14-9,Kievit MO14-3,Noor Bakker']],
    ['sameTeam', [header, '20-3-2027,,MO14-1,Duinrand MO14-1']],
    ['monthFirstDate', [header, '4/3/2027,,MO14-1,Kievit', '4/17/2027,,MO14-1,Rijnoever']],
    ['endBeforeStart', [`${header},End time`, '20-3-2027,10:00,MO14-1,Kievit,9:00']],
    ['invalidScore', [`${header},Score`, '20-3-2027,,MO14-1,Kievit,3-jan']],
    [
      'duplicateRow',
      [`${header},Match number`, '20-3-2027,,MO14-1,Kievit,5', '27-3-2027,,MO14-1,Kievit,5'],
    ],
  ])('reports %s', async (code, lines) => {
    expect((await importLines(...lines)).errors).toMatchObject([{ code, rowNumber: lines.length }]);
  });
});

describe('stored matches', () => {
  const postponedLine = '17-4-2027,12:00,MO14-1,Kievit MO14-3';

  it.each([
    ['Match number', '88'],
    ['Match code', '1111aa'],
  ])('identifies a match by its %s alone', async (column, value) => {
    const match = await createMatch(state.team, { matchNumber: '88' });
    await createActivitySide(match, { codes: ['1111AA'] });

    await importLines(`${header},${column}`, `${postponedLine},${value}`);

    expect(await listMatches()).toMatchObject([{ id: match.id, opponent: 'Kievit MO14-3' }]);
  });

  it('reports the previous and new start of a postponed match', async () => {
    await createMatch(state.team, { ...storedFixture, status: 'cancelled' });

    const result = await importFile(buildCsvFile(header, postponedLine), sameMatchAnswers);

    expect(result.updatedSamples).toMatchObject([
      {
        changedFields: ['time', 'status'],
        previousStartsAt: '2027-03-20T09:00:00.000Z',
        startsAt: '2027-04-17T10:00:00.000Z',
      },
    ]);
  });

  it('reschedules a cancelled match that gets a new date', async () => {
    const match = await createMatch(state.team, { ...storedFixture, status: 'cancelled' });

    await importFile(buildCsvFile(header, postponedLine), sameMatchAnswers);

    expect(await listMatches()).toMatchObject([{ id: match.id, status: 'scheduled' }]);
  });

  it('moves meetAt with a postponed match', async () => {
    const match = await createMatch(state.team, storedFixture);
    await createActivitySide(match, { meetAt: new Date('2027-03-20T09:30+01:00') });

    await importFile(buildCsvFile(header, postponedLine), sameMatchAnswers);

    const [movedMatch] = await listMatches();
    expect(new Date(movedMatch?.sides[0]?.meetAt ?? 0)).toEqual(new Date('2027-04-17T11:30+02:00'));
  });

  it.each([
    ['a played match', { status: 'played', scoreHome: 1, scoreAway: 0 }],
    ['a practice match', { isPractice: true }],
    ["last season's match", { startsAt: new Date('2026-03-21T09:00Z') }],
  ] as const)('does not identify %s as the postponed match', async (_description, overrides) => {
    await createMatch(state.team, { ...storedFixture, ...overrides });

    expect(await importLines(header, postponedLine)).toMatchObject({
      createdCount: 1,
      updatedCount: 0,
    });
  });

  it('does not move a match that another row identifies', async () => {
    await createMatch(state.team, storedFixture);

    const result = await importLines(header, postponedLine, '20-3-2027,10:00,MO14-1,Kievit MO14-3');

    expect(result).toMatchObject({ createdCount: 1, unchangedCount: 1 });
  });

  it('keeps the stored values for empty cells', async () => {
    const locationIds = [(await createLocation(state.team.club)).id];
    await createMatch(state.team, {
      ...storedFixture,
      locationIds,
      refereeNames: ['J. Visser'],
      status: 'played',
      scoreHome: 2,
      scoreAway: 2,
    });

    const result = await importLines(
      `${header},Location,Referees,Score`,
      '20-3-2027,,MO14-1,Kievit MO14-3,,,',
    );

    expect(result.unchangedCount).toBe(1);
  });

  it('marks a match with a score as played', async () => {
    await createMatch(state.team, storedFixture);

    await importLines(`${header},Uitslag`, '20-3-2027,,MO14-1,Kievit MO14-3,0 - 3');

    expect(await listMatches()).toMatchObject([{ status: 'played', scoreHome: 0, scoreAway: 3 }]);
  });

  it('lists the old and new values of each changed field', async () => {
    const detailHeader = `${header},Location,Referee,Match code,Status`;
    await importLines(detailHeader, `${postponedLine},De Wei,J. Visser,1111AA,`);

    const result = await previewLines(
      detailHeader,
      `${postponedLine},De Hal,M. Bos,2222BB,Afgelast`,
    );

    expect(result.updatedSamples[0]?.changes).toEqual(
      [
        ['location', 'De Wei', 'De Hal'],
        ['referees', 'J. Visser', 'M. Bos'],
        ['codes', '1111AA', '2222BB'],
        ['status', 'scheduled', 'cancelled'],
      ].map(([field, oldText, newText]) => ({
        field,
        oldValues: [{ text: oldText }],
        newValues: [{ text: newText }],
      })),
    );
  });

  it.each([
    [null, 'Weidepad 1', 1],
    ['Dijk 9', 'Dijk 9', 0],
  ])(
    'gives a location with the address %s the address %s',
    async (address, expectedAddress, expectedCount) => {
      await createLocation(state.team.club, { name: 'De Wei', address });

      const result = await importLines(
        `${header},Location,Address`,
        `${postponedLine},De Wei,Weidepad 1`,
      );

      expect(result.addedAddresses).toHaveLength(expectedCount);
      expect(await listMatches()).toMatchObject([{ locations: [{ address: expectedAddress }] }]);
    },
  );

  it("reports matchNumberInUse for the number of another team's match", async () => {
    await createMatch(await createTeam(state.team.club, { name: 'Heren 1' }), {
      matchNumber: '88',
    });

    const result = await importLines(`${header},Match number`, `${postponedLine},88`);

    expect(result.errors).toMatchObject([{ code: 'matchNumberInUse', value: '88' }]);
  });
});

describe('notifications', () => {
  async function listDeliveredMessages(token: string) {
    await server.deliverNotifications();
    return server.pushSender.sentMessages.filter(message => message.token === token);
  }

  it('sends a parent the notification of the one match that moved', async () => {
    const token = await createDevice(
      await createParent(await createTeamMember(state.team, 'player')),
    );
    const { id } = await createMatch(state.team, storedFixture);

    await importFile(
      buildCsvFile(header, '17-4-2027,,MO14-1,Kievit MO14-3', '24-4-2027,,MO14-1,Rijnoever'),
      sameMatchAnswers,
    );

    expect(await listDeliveredMessages(token)).toMatchObject([{ data: { type: 'match', id } }]);
  });

  it('notifies a player of a new practice match', async () => {
    const token = await createDevice(await createTeamMember(state.team, 'player'));

    await importLines(`${header},Type`, '17-4-2027,12:00,MO14-1,Kievit MO14-3,Friendly');

    expect(await listDeliveredMessages(token)).toMatchObject([{ data: { type: 'match' } }]);
  });

  it('combines a moved match and a referee duty into one notification', async () => {
    const token = await createDevice(
      await createTeamMember(state.team, 'coach', { name: 'Bram Kok' }),
    );
    await createMatch(state.team, storedFixture);

    await importFile(
      buildCsvFile(
        `${header},Referee`,
        '17-4-2027,,MO14-1,Kievit MO14-3,',
        '24-4-2027,,MO14-1,Rijnoever,Bram Kok',
      ),
      sameMatchAnswers,
    );

    expect(await listDeliveredMessages(token)).toMatchObject([
      {
        title: 'Match schedule updated',
        body: 'Moved: Duinrand MO14-1 – Kievit MO14-3\nReferee duty for Bram · Saturday 24 April, time to be announced',
        data: { type: 'agenda' },
      },
    ]);
  });
});
