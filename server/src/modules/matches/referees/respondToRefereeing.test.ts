import { describe, expect, it } from 'vitest';

import { assignMember, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { MatchChanges } from '@stickside/contract';

const server = setUpTestServer();
const startsAt = '2027-03-13T10:00:00.000Z';
const nextWeek = '2027-03-20T10:00:00.000Z';

/** `admin` has assigned `referee`. */
async function setUpReferee(matchOverrides = {}) {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt, ...matchOverrides });
  const admin = await createAdmin(team.club);
  const referee = await createMember(team.club, { name: 'Daan de Wit' });
  await assignMember(match, referee, 'referee', { assignedBy: admin.id });
  const params = { id: match.id, memberId: referee.id };
  return {
    team,
    match,
    admin,
    referee,
    accept: (body = {}, as = referee) => server.request('acceptRefereeing', { as, params, body }),
    decline: (body = {}, as = referee) => server.request('declineRefereeing', { as, params, body }),
    updateMatch: (body: MatchChanges) => server.request('updateMatch', { as: admin, params, body }),
    getMatch: async (as = admin) => (await server.request('getMatch', { as, params })).body,
  };
}

describe('accepting', () => {
  it('is offered to a referee in state assigned, on the match and on Home', async () => {
    const { referee, getMatch } = await setUpReferee();

    const { body: home } = await server.request('getHome', { as: referee });

    expect(home.items).toMatchObject([{ duties: [{ type: 'referee', state: 'assigned' }] }]);
    expect((await getMatch(referee)).refereeMembers).toMatchObject([
      { state: 'assigned', canAccept: true, canDecline: true },
    ]);
  });

  it('sets state accepted, also when the request is repeated', async () => {
    const { accept } = await setUpReferee();
    await accept();

    const { body } = await accept();

    expect(body.refereeMembers).toMatchObject([
      { state: 'accepted', canAccept: false, canDecline: true },
    ]);
  });

  it('returns activityCancelled for a cancelled match', async () => {
    const { accept } = await setUpReferee({ status: 'cancelled' });

    expect((await accept()).body.code).toBe('activityCancelled');
  });

  it.each([
    ['another time', { startsAt: '2027-03-13T15:00:00Z' }, 'accepted'],
    ['another day', { startsAt: nextWeek }, 'assigned'],
  ])('leaves a referee, after a move to %s (%j), in state %s', async (_name, changes, state) => {
    const { accept, updateMatch } = await setUpReferee();
    await accept();

    const { body } = await updateMatch(changes);

    expect(body.refereeMembers).toMatchObject([{ state }]);
  });

  it('is requested again after a move to another day', async () => {
    const { referee, accept, updateMatch } = await setUpReferee();
    await accept();

    await updateMatch({ startsAt: nextWeek });

    const { body } = await server.request('listNotifications', { as: referee });
    expect(body.items[0]?.body).toContain('Please accept or decline – Referee duty for Daan');
  });

  it('keeps state accepted when a second referee is added', async () => {
    const { admin, referee, accept, updateMatch } = await setUpReferee();
    await accept();

    const { body } = await updateMatch({ refereeMemberIds: [referee.id, admin.id] });

    expect(body.refereeMembers).toMatchObject([{ state: 'accepted' }, { state: 'assigned' }]);
  });
});

describe.each(['accept', 'decline'] as const)('a request to %s', action => {
  it("is allowed for the referee's parent", async () => {
    const setup = await setUpReferee();

    expect((await setup[action]({}, await createParent(setup.referee))).status).toBe(200);
  });

  it('returns dutyChanged when expectedStartsAt is on another date', async () => {
    const setup = await setUpReferee();
    await setup.updateMatch({ startsAt: nextWeek });

    expect((await setup[action]({ expectedStartsAt: startsAt })).body.code).toBe('dutyChanged');
  });

  it('returns matchAlreadyPlayed after the match', async () => {
    const setup = await setUpReferee({ startsAt: '2027-03-06T10:00:00Z' });

    expect((await setup[action]()).body.code).toBe('matchAlreadyPlayed');
  });

  it('returns 404 for a referee who was removed', async () => {
    const setup = await setUpReferee();
    await setup.updateMatch({ refereeMemberIds: [] });

    expect((await setup[action]()).status).toBe(404);
  });
});

describe('declining', () => {
  const reason = 'Working';

  it('moves the referee from refereeMembers to refereeDeclines, with the reason', async () => {
    const { decline, getMatch } = await setUpReferee();

    await decline({ reason });

    expect(await getMatch()).toMatchObject({
      refereeMembers: [],
      refereeDeclines: [{ name: 'Daan de Wit', reason }],
    });
  });

  it("is not shown to the team's players", async () => {
    const { team, decline, getMatch } = await setUpReferee();

    await decline({ reason });

    expect((await getMatch(await createTeamMember(team, 'player'))).refereeDeclines).toEqual([]);
  });

  it('succeeds twice, and notifies once with the reason', async () => {
    const { admin, decline } = await setUpReferee();

    const responses = await Promise.all([decline({ reason }), decline({ reason })]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await server.request('listNotifications', { as: admin })).body.items).toMatchObject([
      { title: 'Daan de Wit declined: Referee', body: expect.stringContaining(reason) },
    ]);
  });

  it('notifies every admin when the assigner is unknown', async () => {
    const { team, match, admin } = await setUpReferee();
    const as = await createMember(team.club, { name: 'Eva Smit' });
    await assignMember(match, as, 'referee');

    await server.request('declineRefereeing', { as, params: { id: match.id, memberId: as.id } });

    expect(await listInboxTitles(server, admin)).toEqual(['Eva Smit declined: Referee']);
  });

  it('does not notify an assigner who is no longer an admin', async () => {
    const { team, admin, decline } = await setUpReferee();
    await server.request('updateMember', {
      as: await createAdmin(team.club),
      params: { id: admin.id },
      body: { isAdmin: false },
    });

    await decline({ reason });

    expect(await listInboxTitles(server, admin)).toEqual([]);
  });

  it('is deleted when the member is assigned again', async () => {
    const { referee, decline, updateMatch } = await setUpReferee();
    await decline();

    const { body } = await updateMatch({ refereeMemberIds: [referee.id] });

    expect(body).toMatchObject({ refereeMembers: [{ state: 'assigned' }], refereeDeclines: [] });
  });

  it('does not count for another day', async () => {
    const { decline, updateMatch } = await setUpReferee();
    await decline();

    expect((await updateMatch({ startsAt: nextWeek })).body.refereeDeclines).toEqual([]);
  });

  it("is deleted with its member's account", async () => {
    const { admin, referee, decline, getMatch } = await setUpReferee();
    await decline({ reason });

    await server.request('deleteMe', { as: referee });

    expect((await getMatch()).refereeDeclines).toEqual([]);
    expect(await listInboxTitles(server, admin)).toEqual([]);
  });
});

describe('a referee who becomes unavailable', () => {
  type Setup = Awaited<ReturnType<typeof setUpReferee>>;
  const days = { startDate: '2027-03-13', endDate: '2027-03-13' };

  it.each([
    ['Daan de Wit declined: Referee', ({ decline }: Setup) => decline()],
    [
      'Daan de Wit is away: Referee',
      ({ referee: as }: Setup) =>
        server.request('createAbsencePeriods', { as, body: { ...days, memberIds: [as.id] } }),
    ],
    [
      'Referee no longer available',
      async ({ team, referee: { id } }: Setup) =>
        server.request('deactivateMember', { as: await createAdmin(team.club), params: { id } }),
    ],
  ])(
    'sends "%s" to the assigner, the coordinators and the staff',
    async (title, makeUnavailable) => {
      const setup = await setUpReferee();
      const { team, admin } = setup;
      const members = [
        admin,
        await createMember(team.club, { isRefereeCoordinator: true }),
        await createTeamMember(team, 'coach'),
        await createAdmin(team.club),
        await createTeamMember(team, 'player'),
      ];

      await makeUnavailable(setup);

      const titles = await Promise.all(members.map(member => listInboxTitles(server, member)));
      const expected = [expect.stringContaining(title)];
      expect(titles).toEqual([expected, expected, expected, [], []]);
    },
  );
});
