import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createClubEvent, createEvent, createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

const eventBody = {
  teamId: null,
  title: 'General meeting',
  startsAt: '2027-03-19T19:00:00.000Z',
  endsAt: '2027-03-19T21:00:00.000Z',
};
const holiday = { startDate: '2027-03-12', endDate: '2027-03-20', reason: 'Holiday' };

/** Tomorrow's event, in a club of three members who have no team role. */
async function setUpClubEvent() {
  const team = await createClubTeam(server);
  const { club } = team;
  const child = await createMember(club);
  const event = await createClubEvent(club);
  return {
    club,
    team,
    child,
    event,
    parent: await createParent(child),
    admin: await createAdmin(club),
    params: { id: event.id },
    query: { itemType: 'event' as const, itemId: event.id },
  };
}

describe('planning a club event', () => {
  it.each([
    ['admin', { create: 200, read: 200, names: 200, update: 200, cancel: 200, delete: 204 }],
    ['manager', { create: 403, read: 200, names: 403, update: 403, cancel: 403, delete: 403 }],
    [
      'otherClubAdmin',
      { create: 200, read: 404, names: 404, update: 404, cancel: 404, delete: 404 },
    ],
  ] as const)('responds to %s with %o', async (actorType, expectedStatuses) => {
    const { team, params, query } = await setUpClubEvent();
    const as = await createActor(team, actorType);

    const statuses = {
      create: (await server.request('createEvent', { as, body: eventBody })).status,
      read: (await server.request('getEvent', { as, params })).status,
      names: (await server.request('getAttendance', { as, query })).status,
      update: (await server.request('updateEvent', { as, params, body: { title: 'Quiz' } })).status,
      cancel: (await server.request('cancelEvent', { as, params, body: {} })).status,
      delete: (await server.request('deleteEvent', { as, params })).status,
    };

    expect(statuses).toEqual(expectedStatuses);
  });

  it.each([{ question: 'Any allergies?' }, { invitesParents: true }])(
    'rejects %o',
    async fields => {
      const { admin: as, params } = await setUpClubEvent();

      const responses = [
        await server.request('createEvent', { as, body: { ...eventBody, ...fields } }),
        await server.request('updateEvent', { as, params, body: fields }),
      ];

      expect(responses).toMatchObject([{ status: 422 }, { status: 422 }]);
    },
  );

  it('rejects a change between a team and the club', async () => {
    const { admin: as, team, params } = await setUpClubEvent();
    await addTeamRole(team, as, 'manager');
    const { id } = await createEvent(team);

    const responses = [
      await server.request('updateEvent', { as, params, body: { teamId: team.id } }),
      await server.request('updateEvent', { as, params: { id }, body: { teamId: null } }),
    ];

    expect(responses).toMatchObject([{ status: 422 }, { status: 422 }]);
  });

  it('notifies each other member once of a retried create, a change and a cancellation', async () => {
    const { admin: as, child, parent } = await setUpClubEvent();
    const tokens = [await createDevice(child), await createDevice(parent), await createDevice(as)];
    const params = { id: randomUUID() };

    await server.request('createEvent', { as, body: { ...eventBody, ...params } });
    await server.request('createEvent', { as, body: { ...eventBody, ...params } });
    await server.request('updateEvent', { as, params, body: { startsAt: '2027-03-19T18:00:00Z' } });
    await server.request('cancelEvent', { as, params, body: {} });

    const titles = ['Cancelled', 'New time', 'New'].map(type => `${type}: General meeting`);
    const deliveredTitles = await deliverTitles(server, tokens);
    expect(deliveredTitles.map(list => list.toSorted())).toEqual([titles, titles, []]);
  });
});

describe('reading a club event', () => {
  it('gives a guest the event without answers or counts', async () => {
    const { club, params } = await setUpClubEvent();

    const { body } = await server.request('getEvent', { asGuestOf: club, params });

    expect(body).toMatchObject({ title: 'Club party', attendance: [], canAnswer: false });
    expect(body).not.toHaveProperty('attendanceCounts');
  });

  it("lists it on a member's Home with the family's answers", async () => {
    const { event, child, parent } = await setUpClubEvent();
    await sendAnswer(server, event, child, { as: parent });

    const { body } = await server.request('getHome', { as: parent });

    const attendance = [
      { memberId: parent.id, state: 'unknown' },
      { memberId: child.id, state: 'present' },
    ];
    expect(body.items).toMatchObject([
      { team: null, isPersonal: true, canAnswer: true, attendance },
    ]);
  });

  it('gives a member the counts of the active members, without names', async () => {
    const { club, event, child, parent, params } = await setUpClubEvent();
    await createMember(club, { status: 'deactivated' });
    await sendAnswer(server, event, parent);

    const { body } = await server.request('getEvent', { as: child, params });

    expect(body.attendanceCounts).toEqual({ present: 1, absent: 0, unknown: 2 });
    expect(body).not.toHaveProperty('participants');
  });

  it.each([
    [{ state: 'present' as const }, 'Anouk Bakker'],
    [{ search: 'noor' }, 'Noor Bakker'],
  ])("filters an admin's names by %o", async (filter, name) => {
    const { event, admin: as, parent, query } = await setUpClubEvent();
    await sendAnswer(server, event, parent);

    const { body } = await server.request('getAttendance', { as, query: { ...query, ...filter } });

    expect(body.items).toMatchObject([{ name }]);
  });

  it('pages the names of 3,000 members', async () => {
    const { club, admin: as, query } = await setUpClubEvent();
    const names = Array.from({ length: 2997 }, (_value, index) => `Aafke ${1000 + index}`);
    await server.db
      .insertInto('members')
      .values(names.map(name => ({ clubId: club.id, name })))
      .execute();

    const { body: firstPage } = await server.request('getAttendance', { as, query });
    const { body: secondPage } = await server.request('getAttendance', {
      as,
      query: { ...query, cursor: firstPage.nextCursor },
    });

    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map(({ name }) => name)).toEqual(names.slice(0, 100));
    expect(firstPage.attendanceCounts?.unknown).toBe(3000);
  });
});

describe('the club agenda', () => {
  it.each([
    [undefined, ['match']],
    ['include', ['Tournament', 'match', 'Club party']],
    ['only', ['Tournament', 'Club party']],
  ] as const)('lists for a guest with clubEvents=%s: %o', async (clubEvents, expectedNames) => {
    const { club, team } = await setUpClubEvent();
    await createEvent(team);
    await createMatch(team, { startsAt: '2027-03-11T18:00:00Z' });
    await createClubEvent(club, { title: 'Ended', startsAt: '2027-03-09T08:00:00Z' });
    await createClubEvent(club, {
      title: 'Tournament',
      startsAt: '2027-03-10T08:00:00Z',
      endsAt: '2027-03-12T16:00:00Z',
    });

    const { body } = await server.request('listMatches', {
      asGuestOf: club,
      query: { clubEvents },
    });

    expect(body.items.map(item => item.title ?? item.itemType)).toEqual(expectedNames);
  });
});

describe('answering a club event', () => {
  it("returns 403 for an admin's answer outside their family", async () => {
    const { event, child, admin } = await setUpClubEvent();

    expect((await sendAnswer(server, event, child, { as: admin })).status).toBe(403);
  });

  it('counts it among the answers that a new absence period changes', async () => {
    const { child, parent } = await setUpClubEvent();
    const body = { ...holiday, memberIds: [parent.id, child.id] };

    const response = await server.request('createAbsencePeriods', { as: parent, body });

    expect(response.body.absentCount).toBe(2);
  });

  it("shows an admin an absence without the period's reason or end", async () => {
    const { child, admin: as, query } = await setUpClubEvent();
    await createAbsencePeriod(child, holiday);

    const { body } = await server.request('getAttendance', {
      as,
      query: { ...query, state: 'absent' },
    });

    expect(body.items).toMatchObject([{ memberId: child.id }]);
    expect(JSON.stringify(body)).not.toMatch(/Holiday|2027-03-20/);
  });

  it('prefers an answer that is newer than the absence period', async () => {
    const { event, child, params } = await setUpClubEvent();
    await createAbsencePeriod(child, holiday);
    server.clock.advanceMinutes(1);

    await sendAnswer(server, event, child);

    const { body } = await server.request('getEvent', { as: child, params });
    expect(body.attendance).toMatchObject([{ state: 'present' }]);
  });

  it('keeps the absence from an ended event when the period is deleted', async () => {
    const { child: as, params } = await setUpClubEvent();
    const { id } = await createAbsencePeriod(as, holiday);
    server.clock.setTime('2027-03-14T12:00:00Z');

    const { status } = await server.request('deleteAbsencePeriod', { as, params: { id } });

    const { body } = await server.request('getEvent', { as, params });
    expect(status).toBe(204);
    expect(body.attendance).toMatchObject([{ state: 'absent' }]);
  });
});
