import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createActivitySide, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createLocation, createTeam } from '@dev/testing/factories/clubs';
import { createDevice, createGuestDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';

const { server, state, importLines, previewLines } = setUpMatchImport();

const matchName = 'Duinrand MO14-1 – Zwaluwen MO14-2';
const earlierToday = '2027-03-11T08:00:00Z';
const score = { scoreHome: 3, scoreAway: 1 };
const noScore = { scoreHome: null, scoreAway: null };

function createFollower(teams = [state.team], overrides = {}) {
  const favouriteTeamIds = teams.map(({ id }) => id);
  return createGuestDevice(state.team.club, { favouriteTeamIds, ...overrides });
}

function createOtherTeam() {
  return createTeam(state.team.club, { name: 'MO14-2' });
}

async function updateMatch({ id }: { id: string }, body: object) {
  const response = await server.request('updateMatch', { as: state.admin, params: { id }, body });
  expect(response.status).toBe(200);
}

function cancelActivities(...activities: { id: string }[]) {
  const body = { ids: activities.map(({ id }) => id), reason: 'Coach is ill' };
  return server.request('cancelActivities', { as: state.admin, body });
}

async function deliverAllTitles() {
  return (await server.deliverNotifications()).map(({ title }) => title);
}

describe('a result', () => {
  it("reaches only the team's followers, and opens the match", async () => {
    const token = await createFollower();
    await createFollower([await createOtherTeam()]);
    await createDevice(await createTeamMember(state.team, 'player'));
    const match = await createMatch(state.team, { startsAt: earlierToday });

    await updateMatch(match, score);

    expect(await server.deliverNotifications()).toMatchObject([
      {
        token,
        title: `Won 3–1: ${matchName}`,
        body: 'Thursday 11 March',
        data: { type: 'match', id: match.id },
      },
    ]);
  });

  it.each([
    ['en', 3, 1, 'Lost 3–1'],
    ['en', 0, 0, 'Drew 0–0'],
    ['nl', 1, 3, 'Gewonnen met 1–3'],
  ])('of an away match reads in %s at %i–%i "%s"', async (language, scoreHome, scoreAway, text) => {
    await createFollower([state.team], { language });
    const match = await createMatch(state.team, { startsAt: earlierToday, isHome: false });

    await updateMatch(match, { scoreHome, scoreAway });

    expect(await deliverAllTitles()).toEqual([`${text}: Zwaluwen MO14-2 – Duinrand MO14-1`]);
  });

  it('is sent once when two followed teams meet', async () => {
    const opponent = await createOtherTeam();
    await createFollower([state.team, opponent]);
    const overrides = { startsAt: earlierToday, opponentTeamId: opponent.id };

    await updateMatch(await createMatch(state.team, overrides), score);

    expect(await deliverAllTitles()).toEqual([
      'Final score 3–1: Duinrand MO14-1 – Duinrand MO14-2',
    ]);
  });

  it.each([
    ['corrected', [{ scoreHome: 4 }]],
    ['removed and entered again', [noScore, { scoreHome: 4, scoreAway: 1 }]],
  ])('is not sent again when the score is %s', async (_description, corrections) => {
    await createFollower();
    const match = await createMatch(state.team, { startsAt: earlierToday });

    for (const body of [score, ...corrections]) await updateMatch(match, body);

    expect(await deliverAllTitles()).toEqual([`Won 3–1: ${matchName}`]);
  });

  it('is sent after a score from before the start was removed', async () => {
    const match = await createMatch(state.team);
    await updateMatch(match, { scoreHome: 0, scoreAway: 0 });
    await updateMatch(match, noScore);
    await createFollower();
    server.clock.setTime(match.endsAt);

    await updateMatch(match, score);

    expect(await deliverAllTitles()).toEqual([`Won 3–1: ${matchName}`]);
  });

  it.each([
    ['2027-03-04T09:00:00Z', 1],
    ['2027-03-03T09:00:00Z', 0],
  ])('typed on 11 March for a match at %s causes %i pushes', async (startsAt, expectedCount) => {
    await createFollower();

    await updateMatch(await createMatch(state.team, { startsAt }), score);

    expect(await server.deliverNotifications()).toHaveLength(expectedCount);
  });
});

describe('a schedule change', () => {
  it('omits the reason for a cancellation', async () => {
    await createFollower();

    await cancelActivities(await createMatch(state.team));

    expect(await server.deliverNotifications()).toMatchObject([
      { title: `Cancelled: ${matchName}`, body: 'Friday 12 March, 13:00' },
    ]);
  });

  it('omits the meeting time and the request to answer after a move', async () => {
    await createFollower();
    const match = await createMatch(state.team);
    await createActivitySide(match, { meetAt: '2027-03-12T11:15:00Z' });

    await updateMatch(match, { startsAt: '2027-03-20T09:00:00Z' });

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: `Moved: ${matchName}`,
        body: 'Saturday 20 March, 10:00\nWas Friday 12 March, 13:00',
      },
    ]);
  });

  it('gives the current start of a restored match', async () => {
    await createFollower();
    const match = await createMatch(state.team, { status: 'cancelled' });
    await updateMatch(match, { startsAt: '2027-03-20T09:00:00Z' });

    await server.request('restoreMatch', { as: state.admin, params: { id: match.id } });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: `Back on: ${matchName}`, body: 'Saturday 20 March, 10:00' },
    ]);
  });

  it.each([
    [true, [`New time: ${matchName}`]],
    [false, []],
  ])('reports a new time only when isTimeKnown was true: %s', async (isTimeKnown, expected) => {
    await createFollower();
    const match = await createMatch(state.team, { isTimeKnown });

    await updateMatch(match, { startsAt: '2027-03-12T15:00:00Z', isTimeKnown: true });

    expect(await deliverAllTitles()).toEqual(expected);
  });

  it('reports another venue, and not another pitch', async () => {
    const { club } = state.team;
    const venue = await createLocation(club);
    const pitch = await createLocation(club, { name: 'Pitch 2', parentId: venue.id });
    const hall = await createLocation(club, { name: 'Sports hall' });
    const match = await createMatch(state.team, { locationIds: [venue.id] });
    await createFollower();

    await updateMatch(match, { locationIds: [pitch.id] });
    await updateMatch(match, { locationIds: [hall.id] });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: `New location: ${matchName}`, body: expect.stringContaining('Sports hall') },
    ]);
  });

  it('reports a deleted match', async () => {
    await createFollower();
    const { id } = await createMatch(state.team);

    await server.request('deleteMatch', { as: state.admin, params: { id } });

    expect(await deliverAllTitles()).toEqual([`Removed: ${matchName}`]);
  });

  it('reports a match that goes to another team as removed', async () => {
    const otherTeam = await createOtherTeam();
    const tokens = [await createFollower(), await createFollower([otherTeam])];

    await updateMatch(await createMatch(state.team), { homeTeamId: otherTeam.id });

    expect(await deliverTitles(server, tokens)).toEqual([[`Removed: ${matchName}`], []]);
  });

  it('is not sent for a new meeting time', async () => {
    await createFollower();
    const match = await createMatch(state.team);
    await createActivitySide(match, { meetAt: '2027-03-12T11:15:00Z' });

    await updateMatch(match, { meetAt: '2027-03-12T11:00:00Z' });

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('is not sent for an archived team', async () => {
    const team = await createTeam(state.team.club, { name: 'MO14-2', isArchived: true });
    await createFollower([team]);

    await cancelActivities(await createMatch(state.team, { opponentTeamId: team.id }));

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('reaches a guest whose isNewsEnabled is false', async () => {
    await createFollower([state.team], { isNewsEnabled: false });

    await cancelActivities(await createMatch(state.team));

    expect(await server.deliverNotifications()).toHaveLength(1);
  });

  it('summarizes a cancelled day, without its trainings or reason', async () => {
    const otherTeam = await createOtherTeam();
    await createFollower([state.team, otherTeam]);

    await cancelActivities(
      await createMatch(state.team),
      await createMatch(otherTeam),
      await createTraining(state.team),
    );

    expect(await server.deliverNotifications()).toMatchObject([
      { title: '2 matches cancelled', body: expect.not.stringMatching(/Coach|Training/) },
    ]);
  });
});

describe('a signed-in follower', () => {
  async function createFollowingPlayer(ownTeam = state.team) {
    const player = await createTeamMember(ownTeam, 'player');
    return { player, token: await createDevice(player, { favouriteTeamIds: [state.team.id] }) };
  }

  it("in the team gets only the member's notification, once on each device", async () => {
    const { player } = await createFollowingPlayer();
    await createDevice(player);

    await cancelActivities(await createMatch(state.team));

    const push = { title: `Cancelled: ${matchName}`, body: 'Friday 12 March, 13:00\nCoach is ill' };
    expect(await server.deliverNotifications()).toMatchObject([push, push]);
    expect(await listInboxTitles(server, player)).toEqual([push.title]);
  });

  it('gets one notification when their own team meets the followed team', async () => {
    const ownTeam = await createOtherTeam();
    await createFollowingPlayer(ownTeam);

    await cancelActivities(await createMatch(state.team, { opponentTeamId: ownTeam.id }));

    expect(await deliverAllTitles()).toEqual(['Cancelled: Duinrand MO14-1 – Duinrand MO14-2']);
  });

  it('gets one summary of own and followed activities, only on the following device', async () => {
    const ownTeam = await createOtherTeam();
    const { player, token } = await createFollowingPlayer(ownTeam);
    const tokens = [token, await createDevice(player)];

    await cancelActivities(await createMatch(state.team), await createTraining(ownTeam));

    expect(await deliverTitles(server, tokens)).toEqual([
      ['2 activities cancelled'],
      ['Cancelled: Training MO14-2'],
    ]);
    expect(await listInboxTitles(server, player)).toEqual(['2 activities cancelled']);
  });

  it('has one public inbox entry for two following devices', async () => {
    const member = await createMember(state.team.club);
    await createDevice(member, { favouriteTeamIds: [state.team.id] });
    await createDevice(member, { favouriteTeamIds: [state.team.id] });

    await cancelActivities(await createMatch(state.team));

    const { body } = await server.request('listNotifications', { as: member });
    expect(body.items).toMatchObject([{ topic: 'cancellation', body: 'Friday 12 March, 13:00' }]);
  });

  it('keeps a result in the inbox when their role ends', async () => {
    const { player } = await createFollowingPlayer();
    await updateMatch(await createMatch(state.team, { startsAt: earlierToday }), score);

    const params = { id: state.team.id, memberId: player.id, role: 'player' } as const;
    await server.request('removeTeamRole', { as: state.admin, params });

    expect(await listInboxTitles(server, player)).toEqual([`Won 3–1: ${matchName}`]);
  });

  it('gets the push with activityChange disabled, only on the following device', async () => {
    const { player, token } = await createFollowingPlayer();
    await createDevice(player);
    const body = { activityChange: false };
    await server.request('updateNotificationSettings', { as: player, body });

    await cancelActivities(await createMatch(state.team));

    expect(await server.deliverNotifications()).toMatchObject([{ token }]);
  });

  it('is not notified of their own change', async () => {
    await createDevice(state.admin, { favouriteTeamIds: [state.team.id] });

    await updateMatch(await createMatch(state.team, { startsAt: earlierToday }), score);

    expect(await server.deliverNotifications()).toEqual([]);
    expect(await listInboxTitles(server, state.admin)).toEqual([]);
  });

  it("gets no queued member's notification after signing out", async () => {
    const { player } = await createFollowingPlayer();
    await cancelActivities(await createMatch(state.team));

    await server.request('signOut', { as: player });

    expect(await server.deliverNotifications()).toEqual([]);
  });
});

describe('an import', () => {
  const header = 'Date,Time,Home team,Away team,Score';
  const oldResult = '2027-03-06,10:00,Duinrand MO14-1,Kievit MO14-1,5-0';
  const recentResults = [
    '2027-03-09,18:00,Duinrand MO14-1,Zeewind MO14-1,2-1',
    '2027-03-10,18:00,Westerduin MO14-1,Duinrand MO14-1,2-2',
  ];

  it('of old results sends nothing', async () => {
    await createFollower();

    await importLines(header, oldResult);

    expect(await server.deliverNotifications()).toEqual([]);
  });

  it('sends its recent results in one notification, also after a preview and a repeat', async () => {
    await createFollower();

    await previewLines(header, oldResult, ...recentResults);
    await importLines(header, oldResult, ...recentResults);
    await importLines(header, oldResult, ...recentResults);

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: '2 results',
        body: 'Won 2–1: Duinrand MO14-1 – Zeewind MO14-1\nDrew 2–2: Westerduin MO14-1 – Duinrand MO14-1',
        data: { type: 'agenda' },
      },
    ]);
  });

  it('lists a schedule change, with its new start, before the results', async () => {
    await importLines(header, '2027-03-20,10:00,Duinrand MO14-1,Kievit MO14-1,');
    await createFollower();

    await importLines(header, ...recentResults, '2027-03-20,12:00,Duinrand MO14-1,Kievit MO14-1,');

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'Schedule changes and results',
        body: expect.stringMatching(/^New time: .* · Saturday 20 March, 12:00\n/),
      },
    ]);
  });
});
