import { describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { assignMember, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const startsAt = '2027-03-13T10:00:00.000Z';

async function setUpPlanner() {
  const team = await createClubTeam(server);
  const as = await createMember(team.club, { isRefereeCoordinator: true });
  const getPlan = async (query = {}) =>
    (await server.request('getRefereePlan', { as, query })).body;
  return { team, as, getPlan };
}

describe('GET /referee-plan', () => {
  it("lists the next match day's home matches by time", async () => {
    const { team, getPlan } = await setUpPlanner();
    const lateMatch = await createMatch(team, { startsAt });
    const earlyMatch = await createMatch(team, { startsAt: '2027-03-12T23:30:00Z' });
    await createMatch(team, { isHome: false });
    await createMatch(team, { status: 'cancelled' });
    await createTraining(team);

    expect(await getPlan()).toMatchObject({
      date: '2027-03-13',
      items: [{ id: earlyMatch.id }, { id: lateMatch.id }],
    });
  });

  it('names the previous and the next match day', async () => {
    const { team, getPlan } = await setUpPlanner();
    for (const day of ['06', '13', '21', '27', '28']) {
      await createMatch(team, { startsAt: `2027-03-${day}T10:00:00Z` });
    }

    expect(await getPlan({ date: '2027-03-21' })).toMatchObject({
      previousDate: '2027-03-13',
      nextDate: '2027-03-27',
    });
  });

  it('returns today without matches', async () => {
    const { getPlan } = await setUpPlanner();

    expect(await getPlan()).toEqual({
      date: '2027-03-11',
      previousDate: null,
      nextDate: null,
      items: [],
    });
  });

  it("has each match's referees, their states and the declines", async () => {
    const { team, as, getPlan } = await setUpPlanner();
    const match = await createMatch(team, { refereeNames: ['J. Visser'] });
    await assignMember(match, await createMember(team.club), 'referee', { state: 'accepted' });
    await assignMember(match, as, 'referee');
    const params = { id: match.id, memberId: as.id };
    await server.request('declineRefereeing', { as, params, body: { reason: 'Working' } });

    expect((await getPlan()).items).toMatchObject([
      {
        requiredRefereeCount: 2,
        referees: ['J. Visser'],
        refereeMembers: [{ state: 'accepted' }],
        refereeDeclines: [{ memberId: as.id, reason: 'Working' }],
      },
    ]);
  });

  it('marks a referee in overlapping matches only', async () => {
    const { team, as, getPlan } = await setUpPlanner();
    for (const time of ['10:00', '11:00', '12:30']) {
      await assignMember(
        await createMatch(team, { startsAt: `2027-03-13T${time}:00Z` }),
        as,
        'referee',
      );
    }

    const { items } = await getPlan();

    expect(items.map(match => match.refereeMembers[0]?.clash?.type)).toEqual([
      'referees',
      'referees',
      undefined,
    ]);
  });

  it('marks a referee who is away', async () => {
    const { team, as, getPlan } = await setUpPlanner();
    await assignMember(await createMatch(team, { startsAt }), as, 'referee');
    await createAbsencePeriod(as, { startDate: '2027-03-13', endDate: '2027-03-14' });

    expect((await getPlan()).items).toMatchObject([
      { refereeMembers: [{ clash: { type: 'away' } }] },
    ]);
  });
});

describe('filling the last slot', () => {
  async function setUpSlot() {
    const { team, as } = await setUpPlanner();
    const params = { id: (await createMatch(team, { requiredRefereeCount: 1 })).id };
    const fillSlot = (id: string, replacedIds: string[] = []) =>
      server.request('updateAssignments', {
        as,
        params,
        body: {
          add: { refereeMemberIds: [id] },
          remove: { refereeMemberIds: replacedIds },
          requiresOpenSlot: true,
        },
      });
    return { firstId: as.id, secondId: (await createMember(team.club)).id, fillSlot };
  }

  it('succeeds for one of two planners at once', async () => {
    const { firstId, secondId, fillSlot } = await setUpSlot();

    const responses = await Promise.all([fillSlot(firstId), fillSlot(secondId)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['refereeSlotTaken', undefined]);
  });

  it('can be repeated', async () => {
    const { firstId, fillSlot } = await setUpSlot();
    await fillSlot(firstId);

    expect((await fillSlot(firstId)).status).toBe(200);
  });

  it('replaces its referee', async () => {
    const { firstId, secondId, fillSlot } = await setUpSlot();
    await fillSlot(firstId);

    expect((await fillSlot(secondId, [firstId])).body.refereeMemberIds).toEqual([secondId]);
  });
});
