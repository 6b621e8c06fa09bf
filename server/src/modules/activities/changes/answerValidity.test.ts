import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createEvent,
  createMatch,
  createTask,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
  removeTeamRoles,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const saturday = '2027-03-13T09:15:00Z';
const wednesday = '2027-03-17T18:00:00Z';
const lastSaturday = '2027-03-06T09:15:00Z';
const nextMonth = new Date('2027-04-11T12:00:00Z');

async function setUpMatch(startsAt = saturday) {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt });
  const manager = await createTeamMember(team, 'manager', { isAdmin: true });
  const player = await createTeamMember(team, 'player');
  return { team, match, player, request: { as: manager, params: { id: match.id } } };
}

describe('a task', () => {
  it.each([
    ['accepted', saturday, wednesday, 'assigned'],
    ['accepted', saturday, '2027-03-13T12:00:00Z', 'accepted'],
    ['done', lastSaturday, wednesday, 'assigned'],
    ['done', lastSaturday, '2027-03-07T09:15:00Z', 'done'],
  ] as const)(
    'in state %s, moved from %s to %s, has state %s',
    async (state, from, startsAt, expectedState) => {
      const { match, player, request } = await setUpMatch(from);
      await createTask(match, { assigneeId: player.id, state });

      const { body } = await server.request('updateMatch', { ...request, body: { startsAt } });

      expect(body.tasks).toMatchObject([{ assigneeId: player.id, state: expectedState }]);
    },
  );

  it('loses its acceptance when a cancelled match moves', async () => {
    const { match, player, request } = await setUpMatch();
    await createTask(match, { assigneeId: player.id, state: 'accepted' });
    await server.request('cancelMatch', request);

    const { body } = await server.request('updateMatch', {
      ...request,
      body: { startsAt: wednesday },
    });

    expect(body.tasks).toMatchObject([{ state: 'assigned' }]);
  });

  it('is reopened when its match moves to the future and its assignee has left the team', async () => {
    const { team, match, player, request } = await setUpMatch(lastSaturday);
    await createTask(match, { assigneeId: player.id, state: 'accepted' });
    await removeTeamRoles(team, player);

    const { body } = await server.request('updateMatch', {
      ...request,
      body: { startsAt: wednesday },
    });

    expect(body.tasks).toMatchObject([{ state: 'open' }]);
  });
});

describe('after an activity has ended', () => {
  it('a substitute who was removed beforehand is not counted', async () => {
    const { team, match, request } = await setUpMatch();
    const substitute = await createMember(team.club);
    await assignMember(match, substitute, 'substitute');
    await sendAnswer(server, match, substitute);
    await server.request('updateMatch', { ...request, body: { substituteIds: [] } });

    server.clock.setTime(nextMonth);

    expect((await server.request('getMatch', request)).body.attendanceCounts?.present).toBe(0);
  });

  it.each([
    ['before', new Date('2027-03-12T12:00:00Z'), 0],
    ['after', nextMonth, 1],
  ])(
    'a player whose role ended %s it, at %s, counts %i times',
    async (_order, roleEnd, expectedCount) => {
      const { team, match, player, request } = await setUpMatch();
      await sendAnswer(server, match, player);
      server.clock.setTime(roleEnd);
      await server.request('removeTeamRole', {
        as: request.as,
        params: { id: team.id, memberId: player.id, role: 'player' },
      });

      server.clock.setTime(nextMonth);

      expect((await server.request('getMatch', request)).body.attendanceCounts?.present).toBe(
        expectedCount,
      );
    },
  );

  it('a parent whose invitation was withdrawn is not counted', async () => {
    const {
      team,
      player,
      request: { as },
    } = await setUpMatch();
    const event = await createEvent(team, { invitesParents: true });
    const params = { id: event.id };
    await sendAnswer(server, event, await createParent(player));
    await server.request('updateEvent', { as, params, body: { invitesParents: false } });

    server.clock.setTime(nextMonth);

    expect((await server.request('getEvent', { as, params })).body.attendanceCounts?.present).toBe(
      0,
    );
  });
});

describe('an answer', () => {
  it('counts again when its team is unarchived', async () => {
    const { team, match, player, request } = await setUpMatch();
    await sendAnswer(server, match, player);
    const teamRequest = { as: await createAdmin(team.club), params: { id: team.id } };
    await server.request('updateTeam', { ...teamRequest, body: { isArchived: true } });

    await server.request('updateTeam', { ...teamRequest, body: { isArchived: false } });

    expect((await server.request('getMatch', request)).body.attendanceCounts?.present).toBe(1);
  });
});

describe('a substitute', () => {
  it('is removed when their own team becomes the opponent', async () => {
    const { team, match, request } = await setUpMatch();
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    await assignMember(match, await createTeamMember(otherTeam, 'player'), 'substitute');

    const { body } = await server.request('updateMatch', {
      ...request,
      body: { opponentTeamId: otherTeam.id },
    });

    expect(body.substitutes).toEqual([]);
  });

  it('is removed on joining the opposing team', async () => {
    const {
      team,
      request: { as },
    } = await setUpMatch();
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    const match = await createMatch(team, { opponentTeamId: otherTeam.id });
    const substitute = await createMember(team.club);
    await assignMember(match, substitute, 'substitute');

    await server.request('addTeamRole', {
      as,
      params: { id: otherTeam.id },
      body: { memberId: substitute.id, role: 'player' },
    });

    expect(
      (await server.request('getMatch', { as, params: { id: match.id } })).body.substitutes,
    ).toEqual([]);
  });
});
