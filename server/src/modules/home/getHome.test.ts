import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createActivitySide,
  createClubEvent,
  createEvent,
  createMatch,
  createTask,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createLocation, createTeam } from '@dev/testing/factories/clubs';
import {
  createMember,
  createParent,
  createTeamMember,
  linkParent,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createTeamWithPlayer() {
  const team = await createClubTeam(server);
  return { team, player: await createTeamMember(team, 'player', { name: 'Fleur Visser' }) };
}

describe('GET /home for a member', () => {
  it('lists activities from the start of today to the end of day 60, in order', async () => {
    const { team, player } = await createTeamWithPlayer();
    await createTraining(team, { startsAt: '2027-03-10T20:00:00+01:00' });
    await createTraining(team, { startsAt: '2027-05-11T00:00:00+02:00' });
    const last = await createMatch(team, { startsAt: '2027-05-10T23:30:00+02:00' });
    const first = await createTraining(team, { startsAt: '2027-03-11T07:00:00+01:00' });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items.map(item => item.itemId)).toEqual([first.id, last.id]);
  });

  it('keeps an event that began before today and has not ended', async () => {
    const { team, player } = await createTeamWithPlayer();
    await createEvent(team, { startsAt: '2027-03-08T10:00:00Z', endsAt: '2027-03-12T10:00:00Z' });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items).toHaveLength(1);
  });

  it('lists an activity once, with an answer for each child in it', async () => {
    const { team, player } = await createTeamWithPlayer();
    const parent = await createParent(player);
    await linkParent(parent, await createTeamMember(team, 'player', { name: 'Lotte Visser' }));
    await sendAnswer(server, await createMatch(team), player);

    const response = await server.request('getHome', { as: parent });

    const attendance = [
      { name: 'Fleur Visser', state: 'present' },
      { name: 'Lotte Visser', state: 'unknown' },
    ];
    expect(response.body.items).toMatchObject([{ attendance }]);
  });

  it('omits the counts of a cancelled activity', async () => {
    const { team, player } = await createTeamWithPlayer();
    await createTraining(team, { status: 'cancelled' });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items[0]).not.toHaveProperty('attendanceCounts');
  });

  it('lists a match between other clubs that the member referees', async () => {
    const team = await createClubTeam(server);
    const referee = await createMember(team.club);
    const match = await createMatch(team, { teamId: null, homeTeamName: 'Kievit H3' });
    await assignMember(match, referee, 'referee');

    const response = await server.request('getHome', { as: referee });

    expect(response.body.items).toMatchObject([
      { duties: [{ type: 'referee', memberId: referee.id }] },
    ]);
  });

  it("lists only the family's own tasks as duties", async () => {
    const { team, player } = await createTeamWithPlayer();
    const match = await createMatch(team);
    const teammate = await createTeamMember(team, 'player');
    await createTask(match, { title: 'Driver', assigneeId: player.id });
    await createTask(match, { title: 'Snacks', assigneeId: teammate.id });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items[0]?.duties).toEqual([
      { type: 'task', memberId: player.id, title: 'Driver', state: 'assigned' },
    ]);
  });

  it('puts the teams of an away match in home and away order', async () => {
    const { team, player } = await createTeamWithPlayer();
    await createMatch(team, { isHome: false, opponent: 'Kievit MO14-1' });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items[0]?.fixture).toEqual({
      home: { teamId: null, name: 'Kievit MO14-1' },
      away: { teamId: team.id, name: 'Duinrand MO14-1' },
    });
  });

  it("returns the caller's side of an internal match", async () => {
    const { team, player } = await createTeamWithPlayer();
    const homeTeam = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(homeTeam, { opponentTeamId: team.id });
    await createActivitySide(match, { meetAt: '2027-03-12T11:00:00Z' });
    await createActivitySide(match, { meetAt: '2027-03-12T11:30:00Z', teamId: team.id });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items[0]?.meetAt).toBe('2027-03-12T11:30:00.000Z');
  });

  it("groups a sub-location under its parent, with the parent's coordinates", async () => {
    const { team, player } = await createTeamWithPlayer();
    const park = await createLocation(team.club, { lat: 52.1, lng: 4.3 });
    const pitch = await createLocation(team.club, { name: 'Pitch 2', parentId: park.id });
    await createTraining(team, { locationIds: [pitch.id] });

    const response = await server.request('getHome', { as: player });

    expect(response.body.items[0]?.locations).toMatchObject([
      { id: park.id, lat: 52.1, lng: 4.3, subLocations: [{ name: 'Pitch 2' }] },
    ]);
  });

  it('returns 304 when nothing has changed', async () => {
    const { player } = await createTeamWithPlayer();
    const { headers } = await server.request('getHome', { as: player });

    const response = await server.request('getHome', {
      as: player,
      headers: { 'if-none-match': String(headers.get('etag')) },
    });

    expect(response.status).toBe(304);
  });
});

describe('laterEvents', () => {
  const startsAt = '2027-05-21T17:00:00Z';

  it('begins where items end', async () => {
    const { team, player } = await createTeamWithPlayer();
    const lastItem = await createEvent(team, { startsAt: '2027-05-10T23:30:00+02:00' });
    const laterEvent = await createEvent(team, { startsAt: '2027-05-11T00:00:00+02:00' });

    const { body } = await server.request('getHome', { as: player });

    expect(body).toMatchObject({
      items: [{ id: lastItem.id }],
      laterEvents: [{ id: laterEvent.id }],
    });
  });

  it("has the family's answers", async () => {
    const { team, player } = await createTeamWithPlayer();
    await sendAnswer(server, await createEvent(team, { startsAt }), player);

    const { body } = await server.request('getHome', { as: await createParent(player) });

    expect(body.laterEvents).toMatchObject([
      { canAnswer: true, attendance: [{ name: 'Fleur Visser', state: 'present' }] },
    ]);
  });

  it('has a club event for a member without a team, and not for a guest', async () => {
    const { club } = await createClubTeam(server);
    const { id } = await createClubEvent(club, { startsAt });

    const memberHome = await server.request('getHome', { as: await createMember(club) });
    const guestHome = await server.request('getHome', { asGuestOf: club });

    expect(memberHome.body.laterEvents).toMatchObject([{ id, attendance: [{ state: 'unknown' }] }]);
    expect(guestHome.body.laterEvents).toEqual([]);
  });

  it("omits matches, duties, trainings and a favourite team's events", async () => {
    const { team, player } = await createTeamWithPlayer();
    const favouriteTeam = await createTeam(team.club, { name: 'Heren 1' });
    await assignMember(await createMatch(team, { startsAt }), player, 'referee');
    await createTraining(team, { startsAt });
    await createEvent(favouriteTeam, { startsAt });

    const { body } = await server.request('getHome', {
      as: player,
      query: { teamIds: favouriteTeam.id },
    });

    expect(body).toMatchObject({ items: [], laterEvents: [] });
  });
});

describe('GET /home for a guest', () => {
  it("lists only a favourite team's matches, without attendance", async () => {
    const team = await createClubTeam(server);
    await Promise.all([createMatch(team), createTraining(team), createEvent(team)]);

    const response = await server.request('getHome', {
      asGuestOf: team.club,
      query: { teamIds: team.id },
    });

    expect(response.body.items).toMatchObject([
      { itemType: 'match', isPersonal: false, attendance: [] },
    ]);
  });

  it('withholds cancelReason', async () => {
    const team = await createClubTeam(server);
    await createMatch(team, { status: 'cancelled', cancelReason: 'Too few players' });

    const response = await server.request('getHome', {
      asGuestOf: team.club,
      query: { teamIds: team.id },
    });

    expect(response.body.items[0]).not.toHaveProperty('cancelReason');
  });

  it("treats another club's team as unknown", async () => {
    const { club } = await createClubTeam(server);
    const otherTeam = await createClubTeam(server);
    await createMatch(otherTeam);

    const response = await server.request('getHome', {
      asGuestOf: club,
      query: { teamIds: otherTeam.id },
    });

    expect(response.body).toMatchObject({ items: [], unknownTeamIds: [otherTeam.id] });
  });

  it('returns 401 without a club', async () => {
    const response = await server.request('getHome', {});

    expect(response.status).toBe(401);
  });
});

it("returns each child's meeting time in an internal match", async () => {
  const { team, player } = await createTeamWithPlayer();
  const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
  const parent = await createParent(player);
  await linkParent(
    parent,
    await createTeamMember(opponentTeam, 'player', { name: 'Lotte Visser' }),
  );
  const match = await createMatch(team, { opponentTeamId: opponentTeam.id });
  await createActivitySide(match, { meetAt: '2027-03-12T08:00:00Z' });
  await createActivitySide(match, { teamId: opponentTeam.id, meetAt: '2027-03-12T08:30:00Z' });

  const { body } = await server.request('getHome', { as: parent });

  expect(body.items[0]?.attendance).toMatchObject([
    { name: 'Fleur Visser', meetAt: '2027-03-12T08:00:00.000Z' },
    { name: 'Lotte Visser', meetAt: '2027-03-12T08:30:00.000Z' },
  ]);
});
