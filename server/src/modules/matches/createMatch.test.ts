import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTeam() {
  const team = await createClubTeam(server);
  const body = {
    id: randomUUID(),
    homeTeamId: team.id,
    opponent: 'Zwaluwen MO14-2',
    isHome: true,
    startsAt: '2027-03-13T09:15:00.000Z',
  };
  return { team, body, as: await createActor(team, 'admin') };
}

describe('POST /matches', () => {
  it.each([
    ['admin', false, 200],
    ['manager', false, 403],
    ['manager', true, 200],
    ['trainer', true, 200],
    ['captain', true, 403],
    ['otherTeamCoach', true, 403],
    ['otherClubAdmin', false, 404],
  ] as const)(
    'responds to %s, for isPractice %s, with %i',
    async (actorType, isPractice, expectedStatus) => {
      const { team, body } = await setUpTeam();
      const as = await createActor(team, actorType);

      const response = await server.request('createMatch', { as, body: { ...body, isPractice } });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['admin', false, 200],
    ['manager', false, 404],
    ['manager', true, 200],
    ['trainer', true, 200],
    ['captain', true, 404],
    ['otherTeamCoach', true, 404],
    ['otherClubAdmin', false, 404],
  ] as const)(
    'responds to a read after a create by %s, for isPractice %s, with %i',
    async (actorType, isPractice, expectedStatus) => {
      const { team, body, as: admin } = await setUpTeam();
      const as = await createActor(team, actorType);

      await server.request('createMatch', { as, body: { ...body, isPractice } });

      const readResponse = await server.request('getMatch', { as: admin, params: { id: body.id } });
      expect(readResponse.status).toBe(expectedStatus);
    },
  );

  it('returns each saved field', async () => {
    const { team, as, body } = await setUpTeam();
    const fields = {
      ...body,
      isHome: false,
      locationIds: [(await createLocation(team.club)).id],
      referees: ['M. el Amrani'],
      refereeMemberIds: [(await createMember(team.club)).id],
      refereeCodes: ['R77'],
      codes: ['5936YG'],
      meetAt: '2027-03-13T08:30:00.000Z',
      note: 'Bring both shirts',
    };

    const response = await server.request('createMatch', { as, body: fields });

    expect(response.body).toMatchObject(fields);
  });

  it('sets status scheduled', async () => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createMatch', { as, body });

    expect(response.body.status).toBe('scheduled');
  });

  it('defaults endsAt to 90 minutes after startsAt', async () => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createMatch', { as, body });

    expect(response.body.endsAt).toBe('2027-03-13T10:45:00.000Z');
  });

  it('makes the opponent the home team when isHome is false', async () => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createMatch', { as, body: { ...body, isHome: false } });

    expect(response.body.fixture).toMatchObject({
      home: { name: 'Zwaluwen MO14-2' },
      away: { name: 'Duinrand MO14-1' },
    });
  });

  it.each([
    ['2027-03-13T00:00:00+01:00', '2027-03-13T11:00:00.000Z', '2027-03-13T23:00:00.000Z'],
    ['2027-03-28T00:30:00+01:00', '2027-03-28T10:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ])(
    'stores a date-only match on %s from local noon to midnight',
    async (day, startsAt, endsAt) => {
      const { as, body } = await setUpTeam();

      const response = await server.request('createMatch', {
        as,
        body: { ...body, startsAt: day, isTimeKnown: false },
      });

      expect(response.body).toMatchObject({ startsAt, endsAt, isTimeKnown: false });
    },
  );

  it("puts a match between other clubs on its referee's Home", async () => {
    const { team, as, body } = await setUpTeam();
    const referee = await createMember(team.club);
    const fields = {
      homeTeamId: null,
      homeTeamName: 'Kievit H3',
      refereeMemberIds: [referee.id],
      codes: [],
    };

    await server.request('createMatch', { as, body: { ...body, ...fields } });

    expect((await server.request('getHome', { as: referee })).body.items).toMatchObject([
      { team: null, fixture: { home: { name: 'Kievit H3' } }, duties: [{ type: 'referee' }] },
    ]);
  });

  it.each([
    ['an upcoming practice match', { isPractice: true }, 1],
    ['a past practice match', { isPractice: true, startsAt: '2027-03-06T09:15:00.000Z' }, 0],
    ['a league match', { isPractice: false }, 0],
  ])('notifies a player of %s with %o, %i times', async (_description, fields, expectedCount) => {
    const { team, as, body } = await setUpTeam();
    await createDevice(await createTeamMember(team, 'player'));

    await server.request('createMatch', { as, body: { ...body, ...fields } });

    expect(await server.deliverNotifications()).toHaveLength(expectedCount);
  });

  it('returns the same match for concurrent retries', async () => {
    const { as, body } = await setUpTeam();
    const request = { as, body };

    const responses = await Promise.all([1, 2].map(() => server.request('createMatch', request)));

    expect(responses.map(response => response.body.id)).toEqual([body.id, body.id]);
  });

  it('notifies the referee once for concurrent retries', async () => {
    const { team, as, body } = await setUpTeam();
    const referee = await createMember(team.club, { name: 'Daan de Wit' });
    await createDevice(referee);
    const request = { as, body: { ...body, refereeMemberIds: [referee.id], isTimeKnown: false } };

    await Promise.all([1, 2].map(() => server.request('createMatch', request)));

    expect(await server.deliverNotifications()).toMatchObject([
      {
        title: 'Referee duty for Daan',
        body: 'Duinrand MO14-1 – Zwaluwen MO14-2\nSaturday 13 March, time to be announced',
      },
    ]);
  });

  it.each([
    [{ homeTeamId: null }, { homeTeamName: 'required' }],
    [{ opponent: ' ' }, { opponent: 'required' }],
    [{ scoreHome: 2 }, { scoreAway: 'required' }],
    [{ scoreHome: -1, scoreAway: 0 }, { scoreHome: 'tooSmall:0' }],
    [{ endsAt: '2027-03-13T09:00:00Z' }, { endsAt: 'endBeforeStart' }],
    [{ meetAt: '2027-03-13T09:30:00Z' }, { meetAt: 'meetingAfterStart' }],
  ])('rejects %o with %o', async (fields, expectedErrors) => {
    const { as, body } = await setUpTeam();

    const response = await server.request('createMatch', { as, body: { ...body, ...fields } });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('rejects a team as its own opponent', async () => {
    const { team, as, body } = await setUpTeam();

    const response = await server.request('createMatch', {
      as,
      body: { ...body, opponentTeamId: team.id },
    });

    expect(response.body.fieldErrors).toEqual({ opponentTeamId: 'invalid' });
  });

  it('returns 404 for a referee of another club', async () => {
    const { team, as, body } = await setUpTeam();
    const refereeMemberIds = [(await createActor(team, 'otherClubAdmin')).id];

    const response = await server.request('createMatch', {
      as,
      body: { ...body, refereeMemberIds },
    });

    expect(response.status).toBe(404);
  });
});
