import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createActivitySide,
  createClubEvent,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import { createFeedUrl } from '@dev/testing/factories/calendarFeeds';
import {
  createClub,
  createClubTeam,
  createLocation,
  createTeam,
} from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createParent,
  createTeamMember,
  removeTeamRoles,
} from '@dev/testing/factories/members';
import { readCalendarFeed } from '@dev/testing/readCalendarFeed';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createSubscriber(overrides?: Parameters<typeof createTeamMember>[2]) {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player', overrides);
  return { team, player, url: await createFeedUrl(server, player) };
}

describe('ical.js', () => {
  it.each([
    ['before summer time', '2027-03-27T09:00:00.000Z', '2027-03-27T10:30:00.000Z'],
    ['across its start', '2027-03-27T22:00:00.000Z', '2027-03-28T08:00:00.000Z'],
    ['in summer time', '2027-04-03T08:00:00.000Z', '2027-04-03T09:30:00.000Z'],
    ['in the repeated hour at its end', '2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
  ])('reads the same instants %s', async (_description, startsAt, endsAt) => {
    server.clock.setTime(`${startsAt.slice(0, 8)}01T12:00:00Z`);
    const { team, url } = await createSubscriber();
    await createEvent(team, { startsAt, endsAt });

    expect(await readCalendarFeed(url)).toMatchObject([{ start: startsAt, end: endsAt }]);
  });

  it.each([
    'Fish, chips; peas',
    'First line\nsecond line',
    'C:\\new "quoted"',
    'Party\nEND:VEVENT\nBEGIN:VEVENT',
    'Chloé 🏑 '.repeat(8),
  ])('reads the same title for %j', async title => {
    const { team, url } = await createSubscriber();
    await createEvent(team, { title });

    expect(await readCalendarFeed(url)).toMatchObject([{ title: `${title} · ${team.name}` }]);
  });

  it.each(['Europe/Amsterdam', 'Pacific/Auckland', 'America/Vancouver'])(
    'reads a match without a time as one whole day in %s',
    async timeZone => {
      const team = await createTeam(await createClub(server, { timeZone }));
      const url = await createFeedUrl(server, await createTeamMember(team, 'player'));
      await createMatch(team, { isTimeKnown: false, startsAt: '2027-03-28T08:00:00Z' });

      expect(await readCalendarFeed(url)).toMatchObject([
        { start: '2027-03-28', end: '2027-03-29' },
      ]);
    },
  );

  it("reads no event from line breaks in the member's name", async () => {
    const { url } = await createSubscriber({ name: 'Noor\r\nBEGIN:VEVENT\r\nEND:VEVENT' });

    expect(await readCalendarFeed(url)).toEqual([]);
  });
});

describe('the feed', () => {
  it('has the media type text/calendar', async () => {
    const { url } = await createSubscriber();

    expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  });

  it('covers 30 days before today and 60 days after it', async () => {
    const { team, url } = await createSubscriber();
    for (const date of ['02-08', '02-09', '05-10', '05-11']) {
      await createTraining(team, { startsAt: `2027-${date}T18:00:00Z` });
    }

    const events = await readCalendarFeed(url);

    expect(events.map(({ start }) => start.slice(5, 10))).toEqual(['02-09', '05-10']);
  });

  it("has another team's match only when the member referees it", async () => {
    const { team, player, url } = await createSubscriber();
    const otherTeam = await createTeam(team.club, { name: 'Dames 1' });
    await createMatch(otherTeam);
    await assignMember(await createMatch(otherTeam), player, 'referee');

    expect(await readCalendarFeed(url)).toMatchObject([
      { title: expect.stringMatching(/^Noor referees: /) },
    ]);
  });

  it('has a club event', async () => {
    const { team, url } = await createSubscriber();
    await createClubEvent(team.club, { title: 'General meeting' });

    expect(await readCalendarFeed(url)).toMatchObject([{ title: 'General meeting' }]);
  });

  it("has a child's activity with its location", async () => {
    const { team, player } = await createSubscriber();
    const url = await createFeedUrl(server, await createParent(player));
    const location = await createLocation(team.club, { name: 'Duinrand', address: 'Duinweg 12' });
    await createTraining(team, { locationIds: [location.id] });

    expect(await readCalendarFeed(url)).toMatchObject([
      { title: `Training ${team.name} (Noor)`, location: 'Duinrand, Duinweg 12' },
    ]);
  });

  it("has the meeting time in the member's language and the club's zone", async () => {
    const { team, url } = await createSubscriber({ language: 'nl' });
    const match = await createMatch(team, { startsAt: '2027-04-03T06:00:00Z' });
    await createActivitySide(match, { meetAt: '2027-04-02T21:00:00Z' });

    expect(await readCalendarFeed(url)).toMatchObject([{ notes: 'Verzamelen vrijdag 23:00' }]);
  });

  it('has no match code, absence reason or cancel reason', async () => {
    const { team, player, url } = await createSubscriber({ isAdmin: true });
    const match = await createMatch(team, { refereeCodes: ['SECRET-1'] });
    await createActivitySide(match, { codes: ['SECRET-2'] });
    await assignMember(match, player, 'referee');
    const answer = await server.request('setAttendance', {
      as: player,
      body: {
        itemType: 'match',
        itemId: match.id,
        memberId: player.id,
        state: 'absent',
        reason: 'SECRET-3',
      },
    });
    await createTraining(team, { status: 'cancelled', cancelReason: 'SECRET-4' });

    const text = await (await fetch(url)).text();

    expect(answer.status).toBe(200);
    expect(text.match(/BEGIN:VEVENT/g)).toHaveLength(2);
    expect(text.replaceAll('\r\n ', '')).not.toContain('SECRET');
  });
});

describe('a later request', () => {
  async function readMatchEvent() {
    const { team, url } = await createSubscriber();
    const { id } = await createMatch(team);
    const [event] = await readCalendarFeed(url);
    return { url, event, request: { as: await createAdmin(team.club), params: { id } } };
  }

  it('has a moved match under the same UID', async () => {
    const { url, event, request } = await readMatchEvent();
    const startsAt = '2027-04-10T09:00:00.000Z';

    await server.request('updateMatch', { ...request, body: { startsAt } });

    expect(await readCalendarFeed(url)).toMatchObject([{ uid: event?.uid, start: startsAt }]);
  });

  it('has a cancelled match under the same UID', async () => {
    const { url, event, request } = await readMatchEvent();

    await server.request('cancelMatch', request);

    expect(await readCalendarFeed(url)).toMatchObject([
      { uid: event?.uid, status: 'CANCELLED', title: expect.stringMatching(/^Cancelled: /) },
    ]);
  });

  it('has a restored match as before its cancellation', async () => {
    const { url, event, request } = await readMatchEvent();

    await server.request('cancelMatch', request);
    await server.request('restoreMatch', request);

    expect(await readCalendarFeed(url)).toEqual([event]);
  });

  it('omits a deleted match', async () => {
    const { url, request } = await readMatchEvent();

    await server.request('deleteMatch', request);

    expect(await readCalendarFeed(url)).toEqual([]);
  });

  it('omits the activities of an ended role', async () => {
    const { team, player, url } = await createSubscriber();
    await createTraining(team);

    await removeTeamRoles(team, player);

    expect(await readCalendarFeed(url)).toEqual([]);
  });

  it('omits the activities of an unlinked child', async () => {
    const { team, player } = await createSubscriber();
    const parent = await createParent(player);
    const url = await createFeedUrl(server, parent);
    await createTraining(team);

    await server.request('deleteParentLink', {
      as: await createAdmin(team.club),
      params: { parentId: parent.id, childId: player.id },
    });

    expect(await readCalendarFeed(url)).toEqual([]);
  });

  it.each([
    [304, false],
    [200, true],
  ])('with If-None-Match gets %i when isChanged is %s', async (expectedStatus, isChanged) => {
    const { url, request } = await readMatchEvent();
    const headers = { 'if-none-match': (await fetch(url)).headers.get('etag') ?? '' };
    server.clock.advanceMinutes(60);
    if (isChanged) await server.request('cancelMatch', request);

    expect((await fetch(url, { headers })).status).toBe(expectedStatus);
  });
});
