import { describe, expect, it } from 'vitest';

import {
  createActivitySide,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createParent, createTeamMember, linkParent } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createTeamWithPlayer() {
  const team = await createClubTeam(server);
  return { team, player: await createTeamMember(team, 'player') };
}

describe('GET /home/details', () => {
  it.each([
    ['matches', 'getMatch', createMatch],
    ['trainings', 'getTraining', createTraining],
    ['events', 'getEvent', createEvent],
  ] as const)('returns %s as %s does', async (listName, routeName, createActivity) => {
    const { team, player } = await createTeamWithPlayer();
    const { id } = await createActivity(team);

    const { body } = await server.request('getWeekDetails', { as: player });

    const detail = await server.request(routeName, { as: player, params: { id } });
    expect(body[listName]).toEqual([detail.body]);
  });

  it('covers today and the next 7 days', async () => {
    const { team, player } = await createTeamWithPlayer();
    await createTraining(team, { startsAt: '2027-03-10T20:00:00+01:00' });
    await createTraining(team, { startsAt: '2027-03-19T00:00:00+01:00' });
    const first = await createTraining(team, { startsAt: '2027-03-11T07:00:00+01:00' });
    const last = await createTraining(team, { startsAt: '2027-03-18T23:30:00+01:00' });

    const { body } = await server.request('getWeekDetails', { as: player });

    expect(body.trainings.map(({ id }) => id)).toEqual([first.id, last.id]);
  });

  it("returns only the public part of a favourite team's matches", async () => {
    const { team, player } = await createTeamWithPlayer();
    const favouriteTeam = await createTeam(team.club, { name: 'Heren 1' });
    await createActivitySide(await createMatch(favouriteTeam), { codes: ['1234'] });
    await createEvent(favouriteTeam);

    const { body } = await server.request('getWeekDetails', {
      as: player,
      query: { teamIds: favouriteTeam.id },
    });

    expect(body).toMatchObject({ matches: [{ isPersonal: false }], events: [] });
    expect(body.matches[0]).not.toHaveProperty('codes');
    expect(body.matches[0]).not.toHaveProperty('participants');
  });

  it('returns 304 until a match code changes', async () => {
    const { team, player } = await createTeamWithPlayer();
    const match = await createMatch(team);
    const { headers } = await server.request('getWeekDetails', { as: player });
    const request = { as: player, headers: { 'if-none-match': String(headers.get('etag')) } };

    const unchanged = await server.request('getWeekDetails', request);
    await createActivitySide(match, { codes: ['1234'] });
    const changed = await server.request('getWeekDetails', request);

    expect([unchanged.status, changed.status]).toEqual([304, 200]);
  });
});

describe('otherMatchSides', () => {
  async function createInternalMatch() {
    const { team, player } = await createTeamWithPlayer();
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    await createMatch(team, { opponentTeamId: opponentTeam.id });
    return { player, opponentTeam };
  }

  it('has the second side for a parent with a child on each', async () => {
    const { player, opponentTeam } = await createInternalMatch();
    const parent = await createParent(player);
    await linkParent(parent, await createTeamMember(opponentTeam, 'player'));

    const { body } = await server.request('getWeekDetails', { as: parent });

    expect(body.otherMatchSides).toMatchObject([{ team: { id: opponentTeam.id } }]);
  });

  it('is empty for a player of one side', async () => {
    const { player } = await createInternalMatch();

    const { body } = await server.request('getWeekDetails', { as: player });

    expect(body.otherMatchSides).toEqual([]);
  });
});
