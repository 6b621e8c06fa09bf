import { describe, expect, it } from 'vitest';

import { createActivitySide, createMatch, createTask } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { addTeamRole, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

/** The caller in `request` manages the away team. */
async function setUpMatch() {
  const homeTeam = await createClubTeam(server);
  const awayTeam = await createTeam(homeTeam.club, { name: 'MO14-2' });
  const match = await createMatch(homeTeam, {
    opponentTeamId: awayTeam.id,
    startsAt: '2027-03-13T10:00:00Z',
  });
  await createActivitySide(match, { codes: ['HOME'], meetAt: '2027-03-13T09:00:00Z' });
  await createActivitySide(match, {
    teamId: awayTeam.id,
    codes: ['AWAY'],
    meetAt: '2027-03-13T09:30:00Z',
  });
  const request = { as: await createTeamMember(awayTeam, 'manager'), params: { id: match.id } };
  return { homeTeam, awayTeam, match, request };
}

describe('an internal match', () => {
  it("defaults to the caller's side", async () => {
    const { awayTeam, request } = await setUpMatch();

    const { body } = await server.request('getMatch', request);

    expect(body).toMatchObject({
      team: { id: awayTeam.id },
      codes: ['AWAY'],
      sides: [{ id: awayTeam.id }],
    });
  });

  it('grants no edit rights on the other side', async () => {
    const { homeTeam, request } = await setUpMatch();

    const { body } = await server.request('getMatch', {
      ...request,
      query: { teamId: homeTeam.id },
    });

    expect(body).toMatchObject({
      team: { id: homeTeam.id },
      canEditSide: false,
      canAddTask: false,
    });
  });

  it("withholds the other side's private fields", async () => {
    const { homeTeam, request } = await setUpMatch();

    const { body } = await server.request('getMatch', {
      ...request,
      query: { teamId: homeTeam.id },
    });

    expect([body.codes, body.meetAt, body.tasks, body.participants].filter(Boolean)).toEqual([]);
  });

  it('lets a member of both teams switch sides', async () => {
    const { homeTeam, request } = await setUpMatch();
    await addTeamRole(homeTeam, request.as, 'parent');

    const { body } = await server.request('getMatch', {
      ...request,
      query: { teamId: homeTeam.id },
    });

    expect(body).toMatchObject({
      codes: ['HOME'],
      sides: [{ name: 'MO14-1' }, { name: 'MO14-2' }],
    });
  });

  it("saves a note for the caller's side only", async () => {
    const { homeTeam, request } = await setUpMatch();
    const homePlayer = await createActor(homeTeam, 'player');

    const awayResponse = await server.request('updateMatch', {
      ...request,
      body: { note: 'White shirts' },
    });

    const { body: homeDetail } = await server.request('getMatch', { ...request, as: homePlayer });
    expect(awayResponse.body).toMatchObject({ note: 'White shirts' });
    expect(homeDetail.note).toBeUndefined();
  });

  it("saves a task for the caller's side only", async () => {
    const { homeTeam, request } = await setUpMatch();
    const homePlayer = await createActor(homeTeam, 'player');

    await server.request('createTask', { ...request, body: { title: 'Driver' } });

    const awayResponse = await server.request('getMatch', request);
    const { body: homeDetail } = await server.request('getMatch', { ...request, as: homePlayer });
    expect(awayResponse.body).toMatchObject({ tasks: [{ title: 'Driver' }] });
    expect(homeDetail.tasks).toEqual([]);
  });

  it('returns 403 when staff change the other side', async () => {
    const { homeTeam, request } = await setUpMatch();

    const response = await server.request('updateMatch', {
      ...request,
      body: { teamId: homeTeam.id, codes: [] },
    });

    expect(response.status).toBe(403);
  });

  it("moves both sides' meeting times", async () => {
    const { homeTeam, request } = await setUpMatch();
    const as = await createActor(homeTeam, 'admin');

    const homeResponse = await server.request('updateMatch', {
      ...request,
      as,
      body: { startsAt: '2027-03-13T12:00:00Z' },
    });

    expect(homeResponse.body.meetAt).toBe('2027-03-13T11:00:00.000Z');
    expect((await server.request('getMatch', request)).body.meetAt).toBe(
      '2027-03-13T11:30:00.000Z',
    );
  });

  it("notifies a replaced team's task assignee of its removal", async () => {
    const { homeTeam, awayTeam, match, request } = await setUpMatch();
    await createTask(match, { teamId: awayTeam.id, assigneeId: request.as.id });
    await createDevice(request.as);
    const as = await createActor(homeTeam, 'admin');

    await server.request('updateMatch', {
      ...request,
      as,
      body: { opponentTeamId: null, opponent: 'Kievit' },
    });

    expect(await server.deliverNotifications()).toMatchObject([
      { title: 'Removed: Duinrand MO14-1 – Duinrand MO14-2' },
    ]);
  });

  it("is removed from the Home of a replaced team's task assignee", async () => {
    const { homeTeam, awayTeam, match, request } = await setUpMatch();
    await createTask(match, { teamId: awayTeam.id, assigneeId: request.as.id });
    const as = await createActor(homeTeam, 'admin');

    await server.request('updateMatch', {
      ...request,
      as,
      body: { opponentTeamId: null, opponent: 'Kievit' },
    });

    expect((await server.request('getHome', { as: request.as })).body.items).toEqual([]);
  });
});
