import { describe, expect, it } from 'vitest';

import { createEvent, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

const firstStart = '2027-03-27T09:15:00.000Z';
const secondStart = '2027-03-27T10:00:00.000Z';
const thirdStart = '2027-03-28T12:00:00.000Z';

const updateRouteNames = {
  match: 'updateMatch',
  training: 'updateTraining',
  event: 'updateEvent',
} as const;

async function setUpActivity(createActivity = createMatch, overrides = {}) {
  const team = await createClubTeam(server);
  const manager = await createTeamMember(team, 'manager', { isAdmin: true });
  const { id, type } = await createActivity(team, { startsAt: firstStart, ...overrides });
  async function moveTo(startsAt: string, fields = {}) {
    const endsAt = new Date(Date.parse(startsAt) + 60 * 60_000).toISOString();
    const request = { as: manager, params: { id }, body: { startsAt, endsAt, ...fields } };
    expect((await server.request(updateRouteNames[type], request)).status).toBe(200);
  }
  async function getMovedFrom() {
    const { body } = await server.request('getHome', { as: manager });
    expect(body.items).toHaveLength(1);
    return body.items[0]?.movedFrom;
  }
  return { moveTo, getMovedFrom };
}

describe('movedFrom', () => {
  it.each([
    ['match', createMatch],
    ['training', createTraining],
    ['event', createEvent],
  ])('is the previous start of a moved %s', async (_type, createActivity) => {
    const { moveTo, getMovedFrom } = await setUpActivity(createActivity);

    await moveTo(thirdStart);

    expect(await getMovedFrom()).toEqual({ date: '2027-03-27', startsAt: firstStart });
  });

  it('is omitted when only the end changes', async () => {
    const { moveTo, getMovedFrom } = await setUpActivity();

    await moveTo(firstStart);

    expect(await getMovedFrom()).toBeUndefined();
  });

  it('is omitted 7 days after the move', async () => {
    const { moveTo, getMovedFrom } = await setUpActivity();
    await moveTo(secondStart);

    server.clock.advanceMinutes(7 * 24 * 60);

    expect(await getMovedFrom()).toBeUndefined();
  });

  it.each([
    ['a further move', 59, thirdStart, firstStart],
    ['a further move', 60, thirdStart, secondStart],
    ['a move back', 59, firstStart, undefined],
    ['a move back', 60, firstStart, secondStart],
  ])('follows %s after %d minutes', async (_description, minuteCount, startsAt, expectedStart) => {
    const { moveTo, getMovedFrom } = await setUpActivity();
    await moveTo(secondStart);
    server.clock.advanceMinutes(minuteCount);

    await moveTo(startsAt);

    expect((await getMovedFrom())?.startsAt).toBe(expectedStart);
  });

  it('is omitted when a match gets its first time', async () => {
    const { moveTo, getMovedFrom } = await setUpActivity(createMatch, { isTimeKnown: false });

    await moveTo(secondStart, { isTimeKnown: true });

    expect(await getMovedFrom()).toBeUndefined();
  });

  it('keeps the previous date of an untimed match that then gets its time', async () => {
    const { moveTo, getMovedFrom } = await setUpActivity(createMatch, { isTimeKnown: false });
    await moveTo(thirdStart, { isTimeKnown: false });
    server.clock.advanceMinutes(120);

    await moveTo(thirdStart, { isTimeKnown: true });

    expect(await getMovedFrom()).toEqual({ date: '2027-03-27' });
  });

  it('stays omitted when a match gets its first time 7 days after its move', async () => {
    const { moveTo, getMovedFrom } = await setUpActivity(createMatch, { isTimeKnown: false });
    await moveTo(thirdStart, { isTimeKnown: false });
    server.clock.advanceMinutes(7 * 24 * 60);

    await moveTo(thirdStart, { isTimeKnown: true });

    expect(await getMovedFrom()).toBeUndefined();
  });
});
