import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { createKeeper, createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpMatch(teamName = 'MO14-1') {
  const club = await createClub(server);
  const team = await createTeam(club, { name: teamName });
  const match = await createMatch(team);
  const coach = await createTeamMember(team, 'coach');
  /** The player has the name of their team. */
  async function createPlayerTeam(name: string, category = team.category) {
    const playerTeam = await createTeam(club, { name, category });
    await createTeamMember(playerTeam, 'player', { name });
    return playerTeam;
  }
  async function listCandidates(query = {}) {
    const { body } = await server.request('listMatchCandidates', {
      as: coach,
      params: { id: match.id },
      query: { substituteTeamId: team.id, ...query },
    });
    return body.items;
  }
  const listSuggestedNames = async (query = {}) =>
    (await listCandidates(query)).filter(item => item.isSuggested).map(({ name }) => name);
  return { club, team, createPlayerTeam, listCandidates, listSuggestedNames };
}

describe('the candidates for a substitute', () => {
  it('suggest only the free players of other teams in the category', async () => {
    const { team, createPlayerTeam, listSuggestedNames } = await setUpMatch();
    await createTeamMember(team, 'player');
    await createPlayerTeam('MO14-2');
    await createPlayerTeam('JO14-1', 'Boys');
    await createMatch(await createPlayerTeam('MO14-3'));

    expect(await listSuggestedNames()).toEqual(['MO14-2']);
  });

  it('start with a suggested player whose name is beyond the first page', async () => {
    const { club, createPlayerTeam, listCandidates } = await setUpMatch();
    await Promise.all(Array.from({ length: 51 }, () => createMember(club, { name: 'Anna Bos' })));
    await createPlayerTeam('MO14-2');

    const candidates = await listCandidates();

    expect([candidates[0].name, candidates.length]).toEqual(['MO14-2', 50]);
  });

  it('are ordered by age group, with overage players last', async () => {
    const { createPlayerTeam, listSuggestedNames } = await setUpMatch();
    for (const name of ['MO10-1', 'MO12-1', 'MO14-2', 'MO16-1']) await createPlayerTeam(name);

    expect(await listSuggestedNames()).toEqual(['MO14-2', 'MO12-1', 'MO10-1', 'MO16-1']);
  });

  it("start with the men's teams of a mixed category for a men's team", async () => {
    const { createPlayerTeam, listSuggestedNames } = await setUpMatch('Heren 1');
    for (const name of ['Dames 1', 'Heren 2']) await createPlayerTeam(name);

    expect(await listSuggestedNames()).toEqual(['Heren 2', 'Dames 1']);
  });

  it('start with the keepers only with prefersKeepers', async () => {
    const { createPlayerTeam, listSuggestedNames } = await setUpMatch();
    await createKeeper(await createPlayerTeam('MO14-2'), { name: 'Roos' });

    expect(await listSuggestedNames({ prefersKeepers: 'true' })).toEqual(['Roos', 'MO14-2']);
    expect(await listSuggestedNames()).toEqual(['MO14-2', 'Roos']);
  });

  it('are limited to the matches of a search', async () => {
    const { createPlayerTeam, listCandidates } = await setUpMatch();
    await createPlayerTeam('MO14-2');
    await createPlayerTeam('JO14-1', 'Boys');

    expect(await listCandidates({ search: 'JO14' })).toMatchObject([{ name: 'JO14-1' }]);
  });
});
