import { describe, expect, it } from 'vitest';

import { createEvent, createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import {
  createClub,
  createClubTeam,
  createLocation,
  type TestClub,
} from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { createSponsor } from '@dev/testing/factories/news';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { RouteInput } from '@stickside/contract';

const server = setUpTestServer();
const videoId = 'aB3_dE6-hI9';

async function updateClub(club: TestClub, body: RouteInput<'updateClub'>['body']) {
  return server.request('updateClub', {
    as: await createAdmin(club),
    params: { id: club.id },
    body,
  });
}

describe('PATCH /clubs/:id', () => {
  it('saves the settings that getClubSettings returns', async () => {
    const club = await createClub(server);
    const settings = {
      name: 'HC Zeewind',
      shortName: null,
      address: 'Duinweg 1',
      logoFileId: (await createFile(club, 'logo')).id,
      timeZone: 'Europe/London',
      privacyPolicyUrl: 'https://example.org/privacy',
      foodOrderingUrl: 'https://example.org/menu',
    };

    await updateClub(club, settings);

    const { body } = await server.request('getClubSettings', {
      as: await createAdmin(club),
      params: { id: club.id },
    });
    expect(body).toMatchObject({
      ...settings,
      logoUrl: expect.stringContaining(settings.logoFileId),
    });
  });

  it('lists the time zones of all countries, without legacy aliases', async () => {
    const admin = await createAdmin(await createClub(server));

    const { body } = await server.request('getClubSettings', {
      as: admin,
      params: { id: admin.clubId },
    });

    expect(body.timeZones).toEqual(expect.arrayContaining(['Europe/Amsterdam', 'Asia/Kolkata']));
    expect(body.timeZones).not.toContain('US/Eastern');
  });

  it('keeps the modules that are not sent', async () => {
    const club = await createClub(server, { hasChatModule: true, hasHoursModule: true });

    const { body } = await updateClub(club, { modules: { hours: false, food: true } });

    expect(body.modules).toEqual({ chat: true, hours: false, food: true });
  });

  it.each([
    videoId,
    `https://www.youtube.com/watch?v=${videoId}`,
    `https://m.youtube.com/watch?feature=share&v=${videoId}&t=5s`,
    ` https://youtu.be/${videoId}?si=abc `,
    `youtube.com/shorts/${videoId}`,
    `https://www.youtube-nocookie.com/embed/${videoId}`,
  ])('stores the video id of "%s"', async foodVideoId => {
    const { body } = await updateClub(await createClub(server), { foodVideoId });

    expect(body.foodVideoId).toBe(videoId);
  });

  it('clears the video with blank text', async () => {
    const club = await createClub(server, { foodVideoId: videoId });

    expect((await updateClub(club, { foodVideoId: '' })).body.foodVideoId).toBeNull();
  });

  it.each([
    ['foodVideoId', `https://example.org/watch?v=${videoId}`, 'invalidVideo'],
    ['foodVideoId', `https://youtu.be/${videoId}x`, 'invalidVideo'],
    ['foodOrderingUrl', 'javascript:alert(1)', 'invalidUrl'],
    ['foodOrderingUrl', 'HTTP://example.org/order', 'insecureUrl'],
    ['timeZone', 'Europe/Duinrand', 'invalidTimeZone'],
    ['name', ' ', 'required'],
  ])('rejects %s "%s"', async (fieldName, value, expectedCode) => {
    const { body } = await updateClub(await createClub(server), { [fieldName]: value });

    expect(body.fieldErrors).toEqual({ [fieldName]: expectedCode });
  });

  it('accepts an unchanged http foodOrderingUrl', async () => {
    const foodOrderingUrl = 'http://example.org/order';
    const club = await createClub(server, { foodOrderingUrl });

    const { body } = await updateClub(club, { foodOrderingUrl, address: 'Zeeweg 1' });

    expect(body).toMatchObject({ foodOrderingUrl, address: 'Zeeweg 1' });
  });

  it('rejects a private file as logo', async () => {
    const club = await createClub(server);
    const photo = await createFile(club, 'memberPhoto');

    expect((await updateClub(club, { logoFileId: photo.id })).status).toBe(404);
  });

  it.each([
    ['getClubSettings', 'clubMember', 403],
    ['getClubSettings', 'otherClubAdmin', 404],
    ['updateClub', 'clubMember', 403],
    ['updateClub', 'otherClubAdmin', 404],
  ] as const)('for %s by %s returns %i', async (routeName, actorType, expectedStatus) => {
    const team = await createClubTeam(server);
    const as = await createActor(team, actorType);

    const response = await server.request(routeName, { as, params: { id: team.clubId } });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a change of time zone', () => {
  function selectActivity(id: string) {
    return server.db
      .selectFrom('activities')
      .select(['startsAt', 'localDate'])
      .where('id', '=', id)
      .executeTakeFirst();
  }

  it('keeps the answers of an activity whose local date changes', async () => {
    const team = await createClubTeam(server);
    const player = await createTeamMember(team, 'player');
    const match = await createMatch(team, { startsAt: '2027-03-13T01:00:00Z' });
    await sendAnswer(server, match, player);

    await updateClub(team.club, { timeZone: 'America/New_York' });

    const home = await server.request('getHome', { as: player });
    expect(await selectActivity(match.id)).toEqual({
      startsAt: match.startsAt,
      localDate: '2027-03-12',
    });
    expect(home.body.items).toMatchObject([{ attendance: [{ state: 'present' }] }]);
  });

  it.each(['answerReminders', 'dutyDeclines', 'reportedDropouts'] as const)(
    "moves a row of %s to its activity's new local date",
    async table => {
      const team = await createClubTeam(server);
      const { id: memberId, clubId } = await createTeamMember(team, 'player');
      const match = await createMatch(team, { startsAt: '2027-03-13T01:00:00Z' });
      const row = { activityId: match.id, localDate: match.localDate, memberId };
      await server.db
        .insertInto(table)
        .values(table === 'dutyDeclines' ? { ...row, clubId } : row)
        .execute();

      await updateClub(team.club, { timeZone: 'America/New_York' });

      const query = server.db.selectFrom(table).selectAll().where('activityId', '=', match.id);
      expect(await query.execute()).toMatchObject([{ localDate: '2027-03-12' }]);
    },
  );

  it.each([
    ['2027-03-13', '2027-03-12'],
    ['2027-03-11', '2027-03-11'],
    [null, null],
  ])(
    'changes answerDeadline %s to %s when the local date becomes 2027-03-12',
    async (answerDeadline, expectedDeadline) => {
      const team = await createClubTeam(server);
      const player = await createTeamMember(team, 'player');
      const { id } = await createEvent(team, { startsAt: '2027-03-13T01:00:00Z', answerDeadline });

      await updateClub(team.club, { timeZone: 'America/New_York' });

      const { body } = await server.request('getEvent', { as: player, params: { id } });
      expect(body.answerDeadline ?? null).toBe(expectedDeadline);
    },
  );

  it('keeps the date of a match without a known time', async () => {
    const team = await createClubTeam(server);
    const match = await createMatch(team, {
      startsAt: '2027-03-13T00:00:00+01:00',
      isTimeKnown: false,
    });

    await updateClub(team.club, { timeZone: 'europe/london' });

    expect(await selectActivity(match.id)).toEqual({
      startsAt: new Date('2027-03-13T00:00:00Z'),
      localDate: '2027-03-13',
    });
  });
});

describe('GET /club-info', () => {
  it('returns the club, its nested locations and its sponsors to a guest', async () => {
    const club = await createClub(server, { address: 'Duinweg 1' });
    const location = await createLocation(club);
    await createLocation(club, { name: 'Veld 1', parentId: location.id });
    const sponsor = await createSponsor(club);

    const { body } = await server.request('getClubInfo', { asGuestOf: club });

    expect(body).toMatchObject({
      club: { address: 'Duinweg 1' },
      locations: [{ id: location.id, subLocations: [{ name: 'Veld 1' }] }],
      sponsors: [{ id: sponsor.id }],
    });
  });
});
