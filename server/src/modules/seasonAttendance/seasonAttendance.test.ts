import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createEvent, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createAnswer } from '@dev/testing/factories/answers';
import { createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createParent, createTeamMember } from '@dev/testing/factories/members';
import { createSeasonScenario } from '@dev/testing/seasonScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { getSeasonState } from '@stickside/contract';

const server = setUpTestServer();
const lastSaturday = '2027-03-06T09:00:00Z';

async function readSeason(team, as, query = { itemType: 'training' }) {
  return (await server.request('getSeasonAttendance', { as, params: { id: team.id }, query })).body;
}

async function readProfile(member, as) {
  return (await server.request('getMember', { as, params: { id: member.id } })).body;
}

describe('GET /teams/:id/attendance', () => {
  it("returns each player's totals and states, with the oldest activity first", async () => {
    const { team, coach, player, training } = await createSeasonScenario(server);
    const captain = await createTeamMember(team, 'captain', { name: 'Isa Smit' });
    await addTeamRole(team, captain, 'player');
    const firstTraining = await createTraining(team, { startsAt: '2026-09-01T17:00:00Z' });
    await createAnswer(firstTraining, player);
    await createAnswer(training, player, 'absent');
    await createAnswer(training, captain);

    expect(await readSeason(team, coach)).toEqual({
      activities: [
        { id: firstTraining.id, date: '2026-09-01' },
        { id: training.id, date: '2027-03-09' },
      ],
      items: [
        { memberId: captain.id, name: 'Isa Smit', presentCount: 1, activityCount: 2, states: 'up' },
        { memberId: player.id, name: player.name, presentCount: 1, activityCount: 2, states: 'pa' },
      ],
    });
  });

  it.each([
    ['is cancelled', { startsAt: lastSaturday, status: 'cancelled' }],
    ['is in progress', { startsAt: '2027-03-11T11:30:00Z' }],
    ['is upcoming', { startsAt: '2027-03-12T17:00:00Z' }],
    ['belongs to the previous season', { startsAt: '2026-07-31T17:00:00Z' }],
  ])('omits an answered training that %s', async (_description, overrides) => {
    const { team, coach, player } = await createSeasonScenario(server);
    await createAnswer(await createTraining(team, overrides), player);

    const { items } = await readSeason(team, coach);

    expect(items).toMatchObject([{ presentCount: 0, activityCount: 1 }]);
  });

  it.each([
    [{ itemType: 'training' }, 'u'],
    [{ itemType: 'match' }, 'p'],
    [{}, 'pu'],
  ])('returns for the query %j the states %s', async (query, expectedStates) => {
    const { team, coach, player } = await createSeasonScenario(server);
    const result = { status: 'played', scoreHome: 2, scoreAway: 1 };
    await createAnswer(await createMatch(team, { startsAt: lastSaturday, ...result }), player);
    await createEvent(team, { startsAt: lastSaturday });

    expect((await readSeason(team, coach, query)).items[0].states).toBe(expectedStates);
  });

  it('counts an internal match for its second side, with the first as opponent', async () => {
    const { team, coach } = await createSeasonScenario(server);
    const homeTeam = await createTeam(team.club, { name: 'MO14-3' });
    await createMatch(homeTeam, { startsAt: lastSaturday, opponentTeamId: team.id });

    expect(await readSeason(team, coach, { itemType: 'match' })).toMatchObject({
      activities: [{ opponent: 'MO14-3' }],
      items: [{ activityCount: 1 }],
    });
  });

  it('ignores an answer from before a move to another day', async () => {
    const { team, coach, player, training } = await createSeasonScenario(server);
    await createAnswer({ ...training, localDate: '2027-03-08' }, player);

    expect((await readSeason(team, coach)).items[0].states).toBe('u');
  });

  it.each([
    [['period'], 'absent'],
    [['answer', 'period'], 'absent'],
    [['period', 'answer'], 'present'],
    [['end', 'period'], 'unknown'],
  ])('agrees with the attendance list after the steps %j', async (stepNames, expectedState) => {
    const { team, coach, player } = await createSeasonScenario(server);
    const training = await createTraining(team, { startsAt: '2027-03-12T17:00:00Z' });
    const steps = {
      answer: () => createAnswer(training, player),
      period: () => createAbsencePeriod(player, { startDate: '2027-03-12', endDate: '2027-03-14' }),
      end: () => server.clock.setTime('2027-03-13T12:00:00Z'),
    };
    for (const stepName of [...stepNames, 'end']) {
      await steps[stepName]();
      server.clock.advanceMinutes(1);
    }

    const { items } = await readSeason(team, coach);
    const listEntry = await server.db
      .selectFrom('participations')
      .select('state')
      .where(eb => eb.and({ activityId: training.id, memberId: player.id }))
      .executeTakeFirstOrThrow();

    expect(getSeasonState(items[0].states, 1)).toBe(expectedState);
    expect(listEntry.state).toBe(expectedState);
  });

  it.each(['trainer', 'coach', 'manager'])('returns every player to a %s', async role => {
    const { team } = await createSeasonScenario(server);
    await createTeamMember(team, 'player');

    expect((await readSeason(team, await createActor(team, role))).items).toHaveLength(2);
  });

  it.each(['player', 'captain'])('returns only their own row to a %s', async role => {
    const { team } = await createSeasonScenario(server);
    const member = await createActor(team, role);

    expect((await readSeason(team, member)).items).toMatchObject([{ memberId: member.id }]);
  });

  it("returns only their child's row to a parent", async () => {
    const { team, player } = await createSeasonScenario(server);
    await createTeamMember(team, 'player');

    const { items } = await readSeason(team, await createParent(player));

    expect(items).toMatchObject([{ memberId: player.id }]);
  });
});

describe('seasonTotals of GET /members/:id', () => {
  it('has the totals of trainings and of matches', async () => {
    const { team, player, training } = await createSeasonScenario(server);
    await createAnswer(training, player);
    await createMatch(team, { startsAt: lastSaturday });

    expect((await readProfile(player, player)).seasonTotals).toEqual([
      {
        teamId: team.id,
        training: { presentCount: 1, activityCount: 1 },
        match: { presentCount: 0, activityCount: 1 },
      },
    ]);
  });

  it("omits the player's other team for a coach", async () => {
    const { team, coach, player } = await createSeasonScenario(server);
    await addTeamRole(await createTeam(team.club, { name: 'MO16-1' }), player, 'player');

    expect((await readProfile(player, coach)).seasonTotals).toMatchObject([{ teamId: team.id }]);
  });

  it('is omitted for a member who does not play', async () => {
    const { coach } = await createSeasonScenario(server);

    expect(await readProfile(coach, coach)).not.toHaveProperty('seasonTotals');
  });
});
