import { beforeEach, expect, it } from 'vitest';

import { createClub, createTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { getClub } from '../directory/clubQueries';
import { loadTeamDirectory } from './loadTeamDirectory';

const server = setUpTestServer();
let team: TestTeam;

beforeEach(async () => {
  const club = await createClub(server, { name: 'MHC Ede', shortName: null });
  team = await createTeam(club, { name: 'MO14-1' });
});

async function loadDirectory(namesInFile?: string[]) {
  const { db, clock } = server;
  const club = await getClub(db, team.clubId);
  return loadTeamDirectory({ db, club, now: clock.now() }, namesInFile);
}

async function updateTeam(body: { name?: string; isArchived?: boolean }) {
  const as = await createMember(team.club, { isAdmin: true });
  await server.request('updateTeam', { as, params: { id: team.id }, body });
}

it.each(['mo 14-01', 'Ede MO14-1', 'M.H.C. Ede MO14-1', 'Ede Hockey Club MO14-1'])(
  'finds the team as "%s"',
  async name => {
    expect((await loadDirectory()).findTeams(name)).toMatchObject([{ id: team.id }]);
  },
);

it.each(['Enschede MO14-1', 'Edem O14-1', 'MO1-41'])('finds no team as "%s"', async name => {
  expect((await loadDirectory()).findTeams(name)).toEqual([]);
});

it.each([
  ['M.H.C. Ede', true],
  ['Ede', true],
  ['HC Enschede', false],
  ['Edese HC', false],
])('isOwnClub("%s") is %s', async (name, expectedResult) => {
  expect((await loadDirectory()).isOwnClub(name)).toBe(expectedResult);
});

it.each([
  ['Meisjes O14-1', 1],
  ['JO14-1', 0],
  ['MO14-2', 0],
])('for "%s" finds %i similar teams', async (name, expectedCount) => {
  expect((await loadDirectory()).findSimilarTeams(name)).toHaveLength(expectedCount);
});

it("finds a mixed team after the club's name", async () => {
  const { id } = await createTeam(team.club, { name: 'Mixed 1' });

  expect((await loadDirectory()).findTeams('Ede Mixed 1')).toMatchObject([{ id }]);
});

it('finds a renamed team by its former name', async () => {
  await updateTeam({ name: 'MO16-1' });

  expect((await loadDirectory()).findTeams('MO14-1')).toMatchObject([{ id: team.id }]);
});

it('ignores a former name in a file that also has the current name', async () => {
  await updateTeam({ name: 'MO16-1' });

  expect((await loadDirectory(['MO14-1', 'MO16-1'])).findTeams('MO14-1')).toEqual([]);
});

it('finds an archived team, and does not offer it as an option', async () => {
  await updateTeam({ isArchived: true });

  const directory = await loadDirectory();

  expect(directory.findTeams('MO14-1')).toMatchObject([{ id: team.id, isArchived: true }]);
  expect(directory.teamOptions).toEqual([]);
});

it.each([{ name: 'MO16-1' }, { isArchived: true }])(
  'prefers the active team that took the name after %o',
  async changes => {
    await updateTeam(changes);
    const { id } = await createTeam(team.club, { name: 'MO14-1' });

    expect((await loadDirectory()).findTeams('MO14-1')).toMatchObject([{ id }]);
  },
);
