import { describe, expect, it } from 'vitest';

import {
  createActivitySide,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam, type TestTeam } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createParent,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function listItems(
  routeName: 'getTeamSchedule' | 'getTeamResults',
  team: TestTeam,
  as?: TestMember,
) {
  const { body } = await server.request(routeName, {
    as,
    asGuestOf: team.club,
    params: { id: team.id },
  });
  return body.items;
}

describe('GET /teams/:id/schedule', () => {
  it('lists upcoming matches in order, practice and cancelled ones included', async () => {
    const team = await createClubTeam(server);
    await createMatch(team, { startsAt: '2027-06-05T10:00:00Z', status: 'cancelled' });
    await createMatch(team, { isPractice: true });
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });
    await createTraining(team);

    expect(await listItems('getTeamSchedule', team)).toMatchObject([
      { isPractice: true },
      { status: 'cancelled' },
    ]);
  });

  it("lists the team's trainings from 7 days before today up to 60 days after it", async () => {
    const team = await createClubTeam(server);
    const expectedStarts = ['2027-03-04T07:00:00.000Z', '2027-05-10T19:00:00.000Z'];
    for (const startsAt of ['2027-03-03T19:00:00Z', '2027-05-11T07:00:00Z', ...expectedStarts]) {
      await createTraining(team, { startsAt });
    }
    await createTraining(await createTeam(team.club, { name: 'MO14-2' }));

    const input = { asGuestOf: team.club, params: { id: team.id } };
    const { body } = await server.request('getTeamSchedule', input);

    expect(body.trainings?.map(({ startsAt }) => startsAt)).toEqual(expectedStarts);
  });

  it("omits a training's cancelReason for a guest", async () => {
    const team = await createClubTeam(server);
    await createTraining(team, { status: 'cancelled', cancelReason: 'Trainer is ill' });

    const input = { asGuestOf: team.club, params: { id: team.id } };
    const { body } = await server.request('getTeamSchedule', input);

    expect(body.trainings?.map(({ cancelReason }) => cancelReason)).toEqual([undefined]);
  });

  it("lists events only for the team's audience", async () => {
    const team = await createClubTeam(server);
    const parent = await createParent(await createTeamMember(team, 'player'));
    const { id } = await createEvent(team);

    expect(await listItems('getTeamSchedule', team, parent)).toMatchObject([{ id }]);
    expect(await listItems('getTeamSchedule', team, await createAdmin(team.club))).toEqual([]);
    expect(await listItems('getTeamSchedule', team)).toEqual([]);
  });

  it('returns an internal match from the requested side', async () => {
    const team = await createClubTeam(server);
    const opponent = await createTeam(team.club);
    const match = await createMatch(team, { opponentTeamId: opponent.id });
    await createActivitySide(match, { teamId: opponent.id, meetAt: '2027-03-12T11:00:00Z' });

    const items = await listItems(
      'getTeamSchedule',
      opponent,
      await createTeamMember(team, 'coach'),
    );

    expect(items).toMatchObject([{ id: match.id, team: { id: opponent.id } }]);
  });

  it("withholds a side's meetAt from the other side's coach", async () => {
    const team = await createClubTeam(server);
    const opponent = await createTeam(team.club);
    const match = await createMatch(team, { opponentTeamId: opponent.id });
    await createActivitySide(match, { teamId: opponent.id, meetAt: '2027-03-12T11:00:00Z' });

    const items = await listItems(
      'getTeamSchedule',
      opponent,
      await createTeamMember(team, 'coach'),
    );

    expect(items[0]).not.toHaveProperty('meetAt');
  });
});

describe('GET /teams/:id/results', () => {
  it('lists past matches of either side, newest first, with or without a score', async () => {
    const team = await createClubTeam(server);
    const otherTeam = await createTeam(team.club);
    await createMatch(team, { startsAt: '2026-11-14T10:00:00Z', status: 'cancelled' });
    await createMatch(otherTeam, { startsAt: '2027-03-06T10:00:00Z', opponentTeamId: team.id });
    await createMatch(team, {
      startsAt: '2027-02-27T10:00:00Z',
      status: 'played',
      scoreHome: 3,
      scoreAway: 0,
    });
    await createMatch(team);

    expect(await listItems('getTeamResults', team)).toMatchObject([
      { status: 'scheduled', team: { id: team.id } },
      { status: 'played', scoreHome: 3, scoreAway: 0 },
      { status: 'cancelled' },
    ]);
  });

  it("starts the season on 1 August in the club's time zone", async () => {
    const team = await createClubTeam(server);
    await createMatch(team, { startsAt: '2026-07-31T23:30:00+02:00' });
    const { id } = await createMatch(team, { startsAt: '2026-08-01T00:00:00+02:00' });

    expect(await listItems('getTeamResults', team)).toMatchObject([{ id }]);
  });

  it('lists a match with a score before it has ended', async () => {
    const team = await createClubTeam(server);
    const { id } = await createMatch(team, {
      startsAt: '2027-03-11T11:00:00Z',
      status: 'played',
      scoreHome: 1,
      scoreAway: 1,
    });

    expect(await listItems('getTeamResults', team)).toMatchObject([{ id }]);
  });

  it('removes a match with a score from the schedule', async () => {
    const team = await createClubTeam(server);
    await createMatch(team, {
      startsAt: '2027-03-11T11:00:00Z',
      status: 'played',
      scoreHome: 1,
      scoreAway: 1,
    });

    expect(await listItems('getTeamSchedule', team)).toEqual([]);
  });
});
