import { describe, expect, it } from 'vitest';

import { createRandom } from '@dev/seed/createRandom';
import { createMatch } from '@dev/testing/factories/activities';
import { createLocation, createTeam } from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createMember } from '@dev/testing/factories/members';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';
import type { MatchChanges, TeamChanges } from '@stickside/contract';

const { server, state, importFile, listMatches } = setUpMatchImport();
const defaultCells = {
  Date: '20-3-2027',
  Time: '10:00',
  Home: 'MO14-1',
  Away: 'Kievit',
  Location: 'De Wei',
  Referees: 'Bram Kok & J. Visser',
  Code: '',
  Score: '',
  Type: 'League',
  Status: '',
};

function buildFile(...rows: Partial<typeof defaultCells>[]) {
  const lines = rows.map(cells => Object.values({ ...defaultCells, ...cells }).join());
  return buildCsvFile(Object.keys(defaultCells).join(), ...lines);
}

function buildRequest(id: string) {
  return { as: state.admin, params: { id } };
}

function updateMatch(id: string, body: MatchChanges) {
  return server.request('updateMatch', { ...buildRequest(id), body });
}

function updateTeam(id: string, body: TeamChanges) {
  return server.request('updateTeam', { ...buildRequest(id), body });
}

/** Returns the id of the match. */
async function importRow(cells: Partial<typeof defaultCells> = {}) {
  await importFile(buildFile(cells));
  return (await listMatches())[0]?.id ?? '';
}

describe('the same file', () => {
  it.each<[string, Partial<typeof defaultCells>, MatchChanges]>([
    ['referees', {}, { referees: ['M. Bos'] }],
    ['time', {}, { startsAt: '2027-04-03T12:00:00Z' }],
    ['location', {}, { locationIds: [] }],
    ['teams', {}, { isHome: false, opponent: 'HC Kievit' }],
    ['codes', { Code: '1111AA' }, { codes: ['2222BB'] }],
    ['score', { Date: '6-3-2027', Score: '1-0' }, { scoreHome: 2 }],
    ['status', {}, { isPractice: true }],
  ])('keeps and lists an edit of %s', async (field, cells, changes) => {
    await updateMatch(await importRow(cells), changes);

    expect(await importFile(buildFile(cells))).toMatchObject({
      unchangedCount: 1,
      retainedEdits: [{ rowNumber: 2, title: 'MO14-1 – Kievit', field }],
    });
  });

  it('skips the matches of an archived team', async () => {
    await importRow();
    await updateTeam(state.team.id, { isArchived: true });

    expect(await importFile(buildFile({}))).toMatchObject({
      createdCount: 0,
      skippedRows: [{ reason: 'archivedTeam' }],
    });
  });

  it('finds the matches of a team whose name another team has taken', async () => {
    await importRow();
    await updateTeam(state.team.id, { name: 'MO16-1' });
    await createTeam(state.team.club, { name: 'MO14-1' });

    expect(await importFile(buildFile({}))).toMatchObject({ unchangedCount: 1 });
  });

  it('asks before it creates a deleted match again', async () => {
    await server.request('deleteMatch', buildRequest(await importRow()));

    expect((await importFile(buildFile({}))).errors).toMatchObject([
      { question: { type: 'deletedMatch' } },
    ]);
  });

  it.each([
    ['skip', 0],
    ['new', 1],
  ])('needs the deletedMatch answer %s only once', async (deletedMatch, unchangedCount) => {
    await server.request('deleteMatch', buildRequest(await importRow()));
    await importFile(buildFile({}), { deletedMatch });

    expect(await importFile(buildFile({}))).toMatchObject({ createdCount: 0, unchangedCount });
  });
});

describe('a changed file', () => {
  it('replaces an edited time with its new time, and keeps the edited referees', async () => {
    await updateMatch(await importRow(), {
      startsAt: '2027-03-20T12:00:00Z',
      referees: ['M. Bos'],
    });

    await importRow({ Time: '16:00' });

    expect(await listMatches()).toMatchObject([
      { startsAt: new Date('2027-03-20T15:00Z'), refereeNames: ['M. Bos'] },
    ]);
  });

  it.each([
    ['Eva Smit & J. Visser', ['M. Bos', 'Eva Smit']],
    ['Bram Kok & Eva Smit', ['Bram Kok', 'Eva Smit']],
  ])('after the app replaced J. Visser, merges "%s" to %j', async (Referees, refereeNames) => {
    await updateMatch(await importRow(), { referees: ['Bram Kok', 'M. Bos'] });

    await importRow({ Referees });

    expect(await listMatches()).toMatchObject([{ refereeNames }]);
  });

  it('does not cancel a match that was moved to another day in the app', async () => {
    await updateMatch(await importRow(), { startsAt: '2027-04-03T12:00:00Z' });

    await importRow({ Status: 'Postponed' });

    expect(await listMatches()).toMatchObject([{ status: 'scheduled' }]);
  });

  it('gives each team its goals when it swaps the sides of a played match', async () => {
    await updateMatch(await importRow({ Date: '6-3-2027' }), { scoreHome: 3, scoreAway: 1 });

    await importFile(buildFile({ Date: '6-3-2027', Home: 'Kievit', Away: 'MO14-1' }), {
      sameMatch: 'same',
    });

    expect(await listMatches()).toMatchObject([{ isHome: false, scoreHome: 1, scoreAway: 3 }]);
  });

  it('gives each team its goals in a match whose sides were swapped in the app', async () => {
    await updateMatch(await importRow({ Date: '6-3-2027' }), { isHome: false });

    await importRow({ Date: '6-3-2027', Score: '3-1' });

    expect(await listMatches()).toMatchObject([{ isHome: false, scoreHome: 1, scoreAway: 3 }]);
  });
});

it('keeps the referees of a match that no import has recorded', async () => {
  const refereeNames = ['M. Bos'];
  await createMatch(state.team, {
    opponent: 'Kievit',
    startsAt: new Date('2027-03-20T09:00Z'),
    refereeNames,
  });

  await importRow();

  expect(await listMatches()).toMatchObject([{ refereeNames }]);
});

it('assigns a renamed member by their former name', async () => {
  const { id } = await createMember(state.team.club, { name: 'Bram Kok' });
  await server.request('updateMember', { ...buildRequest(id), body: { name: 'Bram de Kok' } });

  await importRow({ Referees: 'Bram Kok' });

  expect(await listMatches()).toMatchObject([{ assignments: [{ memberId: id }] }]);
});

it.each(['deactivateMember', 'deleteMember'] as const)(
  'assigns no referee after %s',
  async routeName => {
    const { id } = await createMember(state.team.club, { name: 'Bram Kok' });
    await server.request(routeName, buildRequest(id));

    await importRow({ Referees: 'Bram Kok' });

    expect(await listMatches()).toMatchObject([{ assignments: [], refereeNames: [] }]);
  },
);

it.each([11, 222, 3333, 44_444, 555_555, 6_666_666])(
  'neither duplicates a match nor reverts a random edit with seed %i',
  async seed => {
    const { pickItem, pickInteger } = createRandom(seed);
    const { club } = state.team;
    const teams = [
      state.team,
      await createTeam(club, { name: 'MO14-2' }),
      await createTeam(club, { name: 'Heren 2' }),
    ];
    const referees = [
      await createMember(club, { name: 'Bram Kok' }),
      await createMember(club, { name: 'Eva Smit' }),
    ];
    const location = await createLocation(club);
    const rows = Array.from({ length: 12 }, (_, index) => {
      const team = pickItem(teams);
      const opponents = teams
        .filter(other => other !== team)
        .map(other => `Duinrand ${other.name}`);
      const names = [team.name, pickItem([...opponents, 'Kievit', 'Rijnoever'])];
      const [Home, Away] = pickItem([names, names.toReversed()]);
      return {
        Home,
        Away,
        Date: `2027-03-${1 + index * 2}`,
        Time: pickItem(['', '10:00', '14:30']),
        Location: pickItem(['', 'De Wei', 'De Hal - Veld 2']),
        Referees: pickItem(['', 'Bram Kok', 'Eva Smit & J. Visser']),
        Code: pickItem(['', `${index}AB`]),
        Score: pickItem(['', index < 4 ? '2-1' : '0-0']),
        Status: pickItem(['', '', 'Cancelled']),
      };
    });
    const edits: ((id: string) => Promise<{ status: number }>)[] = [
      id =>
        updateMatch(id, {
          startsAt: new Date(Date.UTC(2027, 2, 1 + pickInteger(28), 9)).toISOString(),
          isTimeKnown: true,
        }),
      id => updateMatch(id, { isHome: pickItem([true, false]) }),
      id => updateMatch(id, { opponent: 'Zwaluwen', opponentTeamId: null }),
      id => updateMatch(id, { locationIds: pickItem([[], [location.id]]) }),
      id =>
        updateMatch(id, {
          referees: [],
          refereeMemberIds: pickItem([[], [pickItem(referees).id]]),
        }),
      id => updateMatch(id, { codes: pickItem([[], ['GATE']]) }),
      id => updateMatch(id, { scoreHome: 4, scoreAway: 4 }),
      id => updateMatch(id, { scoreHome: null, scoreAway: null }),
      id => updateMatch(id, { isPractice: true }),
      id => server.request('cancelMatch', { ...buildRequest(id), body: {} }),
      id => server.request('restoreMatch', { ...buildRequest(id), body: {} }),
      id => server.request('deleteMatch', buildRequest(id)),
      () => updateTeam(pickItem(teams).id, { name: `Tigers ${pickInteger(100)}` }),
      () => updateTeam(pickItem(teams).id, { isArchived: pickItem([true, false]) }),
      () => server.request('deactivateMember', buildRequest(pickItem(referees).id)),
    ];
    await importFile(buildFile(...rows));
    const matches = await listMatches();
    let editCount = 0;
    for (let step = 0; step < 30; step++) {
      const { status } = await pickItem(edits)(pickItem(matches).id);
      if (status < 300) editCount++;
    }
    const expectedMatches = await listMatches();

    const result = await importFile(buildFile(...rows), { deletedMatch: 'skip' });

    expect(editCount).toBeGreaterThan(10);
    expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, newLocationCount: 0 });
    expect(await listMatches()).toEqual(expectedMatches);
  },
);

describe("a new row with a location's former name", () => {
  async function createRenamedLocation() {
    const { id } = await createLocation(state.team.club, { name: 'De Wei' });
    await server.request('updateLocation', { ...buildRequest(id), body: { name: 'Weipark' } });
  }

  it('gets the renamed location', async () => {
    await createRenamedLocation();

    await importRow();

    expect(await listMatches()).toMatchObject([{ locations: [{ name: 'Weipark' }] }]);
  });

  it('gets the location that has that name now', async () => {
    await createRenamedLocation();
    const { id } = await createLocation(state.team.club, { name: 'De Wei' });

    await importRow();

    expect(await listMatches()).toMatchObject([{ locations: [{ id }] }]);
  });
});
