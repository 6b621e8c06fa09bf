import { expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { assignMember, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { maxListedRefereeCount } from './listRefereeCandidates';

const server = setUpTestServer();
const thisSeason = { startsAt: '2027-02-06T10:00:00Z' };
const lastSeason = { startsAt: '2026-05-09T10:00:00Z' };

async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt: '2027-03-13T10:00:00Z' });
  const as = await createAdmin(team.club, { name: 'Willem' });
  async function createReferee(name: string, ...turns: object[]) {
    const member = await createMember(team.club, { name });
    for (const turn of turns) await assignMember(await createMatch(team, turn), member, 'referee');
    return member;
  }
  const listCandidates = async (query = {}) =>
    (await server.request('listMatchCandidates', { as, params: { id: match.id }, query })).body
      .items;
  return { as, club: team.club, match, createReferee, listCandidates };
}

it('starts with those who have refereed, fewest turns this season first', async () => {
  const { createReferee, listCandidates } = await setUpMatch();
  await createReferee('Anna');
  await createReferee('Bram', thisSeason, thisSeason);
  await createReferee('Cas', thisSeason, { ...thisSeason, status: 'cancelled' });
  await createReferee('Daan', lastSeason, lastSeason, lastSeason);

  expect((await listCandidates()).map(({ name, turnCount }) => [name, turnCount])).toEqual([
    ['Daan', 0],
    ['Cas', 1],
    ['Bram', 2],
    ['Anna', undefined],
    ['Willem', undefined],
  ]);
});

it('orders the results of a search by their turns', async () => {
  const { createReferee, listCandidates } = await setUpMatch();
  await createReferee('Anna Smit', thisSeason, thisSeason);
  await createReferee('Bram Smit', thisSeason);
  await createReferee('Cas Visser', thisSeason);

  expect(await listCandidates({ search: 'smit' })).toMatchObject([
    { name: 'Bram Smit', turnCount: 1 },
    { name: 'Anna Smit', turnCount: 2 },
  ]);
});

it('lists a referee who is away after the free members', async () => {
  const { createReferee, listCandidates } = await setUpMatch();
  const referee = await createReferee('Anna', thisSeason);
  await createAbsencePeriod(referee, { startDate: '2027-03-13', endDate: '2027-03-13' });

  expect(await listCandidates()).toMatchObject([
    { name: 'Willem' },
    { name: 'Anna', clash: { type: 'away' } },
  ]);
});

it('lists a referee who declined after the free members', async () => {
  const { match, createReferee, listCandidates } = await setUpMatch();
  const as = await createReferee('Anna', thisSeason);
  await assignMember(match, as, 'referee');
  await server.request('declineRefereeing', { as, params: { id: match.id, memberId: as.id } });

  expect(await listCandidates()).toMatchObject([
    { name: 'Willem' },
    { name: 'Anna', hasDeclined: true },
  ]);
});

it('lists a referee who declined another match that day after the other free referees', async () => {
  const { match, createReferee, listCandidates } = await setUpMatch();
  await createReferee('Bram', thisSeason, thisSeason);
  const as = await createReferee('Anna', thisSeason);
  const laterMatch = await createMatch(match.team, { startsAt: '2027-03-13T14:00:00Z' });
  await assignMember(laterMatch, as, 'referee');
  await server.request('declineRefereeing', { as, params: { id: laterMatch.id, memberId: as.id } });

  expect((await listCandidates()).map(({ name }) => name)).toEqual(['Bram', 'Anna', 'Willem']);
});

it('starts with a senior player and ends with an under-10 when nobody has refereed', async () => {
  const { club, listCandidates } = await setUpMatch();
  const seniorTeam = await createTeam(club, { name: 'Dames 1', category: 'Seniors' });
  await createTeamMember(await createTeam(club, { name: 'JO10-1' }), 'player', { name: 'Aad' });
  await createTeamMember(seniorTeam, 'player', { name: 'Zoë' });

  expect((await listCandidates()).map(({ name }) => name)).toEqual(['Zoë', 'Willem', 'Aad']);
});

it('finds referees and senior players whose names are beyond the first page', async () => {
  const { club, createReferee, listCandidates } = await setUpMatch();
  const seniorTeam = await createTeam(club, { name: 'Dames 1', category: 'Seniors' });
  await Promise.all(Array.from({ length: 55 }, () => createMember(club, { name: 'Aad' })));
  await createTeamMember(seniorTeam, 'player', { name: 'Yara' });
  await createReferee('Zoë', thisSeason);

  expect((await listCandidates()).slice(0, 2)).toMatchObject([{ name: 'Zoë' }, { name: 'Yara' }]);
});

it('leaves out the referee with the most turns beyond maxListedRefereeCount', async () => {
  const { as, match, createReferee } = await setUpMatch();
  await createReferee('Zoë', thisSeason, thisSeason);
  await Promise.all(
    Array.from({ length: maxListedRefereeCount }, () => createReferee('Anna', thisSeason)),
  );

  const { body } = await server.request('listMatchCandidates', { as, params: { id: match.id } });

  expect(body).toMatchObject({
    items: Array.from({ length: maxListedRefereeCount }, () => ({ name: 'Anna' })),
    hasMore: true,
  });
});
