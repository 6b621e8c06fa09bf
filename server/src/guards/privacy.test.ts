import { beforeAll, describe, expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createFeedUrl } from '@dev/testing/factories/calendarFeeds';
import { createClub, createTeam } from '@dev/testing/factories/clubs';
import { addSession, createMember, createTeamMember } from '@dev/testing/factories/members';
import {
  allModules,
  createSampleClub,
  sampleMatchCodes,
  type SampleClub,
} from '@dev/testing/guards/createSampleClub';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { readCalendarFeed } from '@dev/testing/readCalendarFeed';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { routes } from '@stickside/contract';

const server = setUpTestServer();
let club: SampleClub;
let actors;
let hiddenContact: string[];
let namesAndCodes: string[];

beforeAll(async () => {
  club = await createSampleClub(server);
  const { player, teammate } = club.members;
  const otherTeam = await createTeam({ ...player.club, db: server.db }, { name: 'Veteranen A' });
  actors = {
    ...club.members,
    guest: undefined,
    otherTeamCoach: await createTeamMember(otherTeam, 'coach'),
    coordinator: await createMember(otherTeam.club, { isRefereeCoordinator: true }),
  };
  await server.request('reportMessage', { as: teammate, params: { id: club.ids.message } });
  await server.request('blockMember', { as: teammate, params: { id: player.id } });
  hiddenContact = [player.email, player.phone].map(String);
  namesAndCodes = [
    ...Object.values(club.members).flatMap(({ name }) => name.split(' ')),
    ...Object.values(sampleMatchCodes),
  ];
});

/** Reads every GET route, and returns the names of those whose response has one of `texts`. */
async function findRoutesExposing(texts: string[], as?: { token: string }) {
  const exposingNames = [];
  for (const routeName of routeNames.filter(name => routes[name].method === 'GET')) {
    const { params, query } = await createSampleRequest(server, club, routeName);
    const { bytes, headers } = await sendRequest(server, routeName, {
      as,
      asGuestOf: { id: club.ids.club },
      params,
      // A signature or a token is a credential of the member who received it.
      query: { ...query, signature: 'forged', token: 'forged' },
    });
    const responseText = [...headers, bytes].join();
    if (texts.some(text => responseText.includes(text))) exposingNames.push(routeName);
  }
  return exposingNames;
}

describe('hidden contact details', () => {
  it('are returned to their owner', async () => {
    expect(await findRoutesExposing(hiddenContact, club.members.player)).toContain('getMember');
  });

  it.each(['teammate', 'staff', 'parent', 'admin'] as const)(
    'are in no response to the %s',
    async memberName => {
      expect(await findRoutesExposing(hiddenContact, club.members[memberName])).toEqual([]);
    },
  );
});

describe('names, contact details and match codes', () => {
  it('are in no response to a guest', async () => {
    expect(await findRoutesExposing([...hiddenContact, ...namesAndCodes])).toEqual([]);
  });

  it.each([false, true])(
    "are in no response to another club's member (isAdmin: %s)",
    async isAdmin => {
      const otherClubMember = await createMember(await createClub(server, allModules), { isAdmin });

      expect(
        await findRoutesExposing([...hiddenContact, ...namesAndCodes], otherClubMember),
      ).toEqual([]);
    },
  );
});

describe('a match code', () => {
  it.each([
    ['team', 'teammate', ['getWeekDetails', 'getMatch']],
    ['team', 'otherTeamPlayer', []],
    ['referee', 'admin', ['getWeekDetails', 'getMatch']],
    ['referee', 'staff', []],
  ] as const)(
    'of the %s is returned to the %s by the routes %j',
    async (owner, memberName, expectedNames) => {
      expect(await findRoutesExposing([sampleMatchCodes[owner]], club.members[memberName])).toEqual(
        expectedNames,
      );
    },
  );
});

describe('season attendance', () => {
  const totalsField = '"activityCount"';

  it('is returned to the staff by the team and the profile', async () => {
    expect((await findRoutesExposing([totalsField], club.members.staff)).sort()).toEqual([
      'getMember',
      'getSeasonAttendance',
    ]);
  });

  it.each(['guest', 'otherTeamPlayer', 'otherTeamCoach', 'admin'])(
    'is in no response to the %s',
    async actorName => {
      expect(await findRoutesExposing([totalsField], actors[actorName])).toEqual([]);
    },
  );

  it('of a player is in neither of those responses to a teammate', async () => {
    const { player, teammate: as } = club.members;

    const season = await server.request('getSeasonAttendance', {
      as,
      params: { id: club.ids.team },
    });
    const profile = await server.request('getMember', { as, params: { id: player.id } });

    expect(season.body.items.map(({ memberId }) => memberId)).toEqual([as.id]);
    expect(profile.body).not.toHaveProperty('seasonTotals');
  });
});

describe("a child's parents", () => {
  function readProfile(member, actorName) {
    return server.request('getMember', { as: actors[actorName], params: { id: member.id } });
  }

  it.each(['teammate', 'staff', 'parent', 'admin'])('are listed for the %s', async actorName => {
    const { player, parent } = club.members;

    const { body } = await readProfile(player, actorName);

    expect(body.parents).toEqual([{ id: parent.id, name: parent.name, photoUrl: null }]);
  });

  it.each(['guest', 'otherTeamPlayer', 'otherTeamCoach'])(
    'are linked in neither profile for the %s',
    async actorName => {
      const { player, parent } = club.members;

      const childProfile = await readProfile(player, actorName);
      const parentProfile = await readProfile(parent, actorName);

      expect(JSON.stringify(childProfile.body)).not.toContain(parent.id);
      expect(JSON.stringify(parentProfile.body)).not.toContain(player.id);
    },
  );
});

describe("a team's event at a private location", () => {
  const location = { name: 'Sleepover', address: 'Dorpsstraat 12' };
  const title = 'Film night';
  const privateTexts = [...Object.values(location), title];

  beforeAll(async () => {
    const as = club.members.staff;
    const { body } = await server.request('createLocation', {
      as,
      body: { ...location, teamId: club.ids.team },
    });
    await server.request('updateEvent', {
      as,
      params: { id: club.ids.event },
      body: { title, locationIds: [body.id] },
    });
  });

  it('is in the agenda, duties and inbox of a teammate', async () => {
    expect(await findRoutesExposing(privateTexts, club.members.teammate)).toEqual(
      expect.arrayContaining(['getHome', 'listLocations', 'listTeamTasks', 'listNotifications']),
    );
  });

  it.each(['guest', 'otherTeamPlayer', 'otherTeamCoach'])(
    'is in no response to the %s',
    async actorName => {
      expect(await findRoutesExposing(privateTexts, actors[actorName])).toEqual([]);
    },
  );

  it('has its location in no response to the admin', async () => {
    expect(await findRoutesExposing(Object.values(location), club.members.admin)).toEqual([]);
  });

  it.each([
    ['teammate', true],
    ['otherTeamCoach', false],
    ['admin', false],
  ])('has its address in the calendar feed of the %s: %s', async (actorName, isExpected) => {
    const events = await readCalendarFeed(await createFeedUrl(server, actors[actorName]));

    expect(JSON.stringify(events).includes(location.address)).toBe(isExpected);
  });
});

describe("the name of a member's signed-in phone", () => {
  const deviceName = 'Fairphone 5';

  beforeAll(async () => {
    const { player } = club.members;
    await addSession({ ...player, club: { ...player.club, db: server.db } }, deviceName);
  });

  it.each([
    ['player', ['listSessions']],
    ['parent', []],
    ['admin', []],
  ])('is returned to the %s by the routes %j', async (actorName, expectedNames) => {
    expect(await findRoutesExposing([deviceName], actors[actorName])).toEqual(expectedNames);
  });
});

describe('whether a member is on the app', () => {
  beforeAll(async () => {
    const { admin, player, parent } = club.members;
    await server.db
      .updateTable('members')
      .set({ hasSignedIn: false })
      .where('id', 'in', [player.id, parent.id])
      .execute();
    await server.request('inviteAllMembers', { as: admin });
  });

  const adminFieldNames = ['isOnApp', 'notOnApp', 'invitedAt'];

  it("is in the attendance lists of the team's staff", async () => {
    expect(await findRoutesExposing(['isNotOnApp'], club.members.staff)).toEqual(
      expect.arrayContaining(['getAttendance', 'getMatch', 'getTraining', 'getEvent']),
    );
  });

  it("is in the admin's member list and profile", async () => {
    expect(await findRoutesExposing(['invitedAt'], club.members.admin)).toEqual([
      'listAdminMembers',
      'getMember',
    ]);
  });

  it('is in no attendance list of the admin, and comes without the hidden address', async () => {
    expect(await findRoutesExposing(['isNotOnApp', ...hiddenContact], club.members.admin)).toEqual(
      [],
    );
  });

  it('is in no member list or profile of the staff', async () => {
    expect(await findRoutesExposing(adminFieldNames, club.members.staff)).toEqual([]);
  });

  it.each(['guest', 'teammate', 'parent', 'otherTeamPlayer', 'otherTeamCoach'])(
    'is in no response to the %s',
    async actorName => {
      expect(
        await findRoutesExposing(['isNotOnApp', ...adminFieldNames], actors[actorName]),
      ).toEqual([]);
    },
  );
});

describe('reasons, replies, declines and squads', () => {
  const attendanceTexts = ['Sprained ankle', 'Skiing trip', '"awayUntil"', 'No peanuts'];
  const taskTexts = ['Car is broken', '"isAssigneeAway"'];
  const staffTexts = [...attendanceTexts, ...taskTexts, '"squad"'];
  const refereeReason = 'Night shift';
  const declineTexts = ['"declines"', '"refereeDeclines":[{'];

  beforeAll(async () => {
    const { db } = server;
    const {
      ids,
      members: { player, parent, staff },
    } = club;
    await db
      .updateTable('teams')
      .set({ requiredPlayerCount: 11 })
      .where('id', '=', ids.team)
      .execute();
    await db
      .updateTable('activities')
      .set({ question: 'Any diets?' })
      .where('id', '=', ids.event)
      .execute();
    await createAbsencePeriod(
      { ...player, club: { ...player.club, db } },
      { startDate: '2027-03-11', endDate: '2027-03-14', reason: 'Skiing trip' },
    );
    await sendAnswer(server, { id: ids.event, type: 'event' }, player, {
      state: 'absent',
      reason: 'Sprained ankle',
      reply: 'No peanuts',
    });
    await server.request('createTask', {
      as: staff,
      params: { id: ids.match },
      body: { title: 'Fruit', assigneeId: player.id },
    });
    await server.request('declineTask', {
      as: player,
      params: { id: ids.task },
      body: { reason: 'Car is broken' },
    });
    await server.request('declineRefereeing', {
      as: parent,
      params: { id: ids.match, memberId: parent.id },
      body: { reason: refereeReason },
    });
  });

  it.each([...staffTexts, ...declineTexts, refereeReason])(
    'include %s for the staff',
    async text => {
      expect(await findRoutesExposing([text], club.members.staff)).not.toEqual([]);
    },
  );

  it.each(['teammate', 'admin', 'coordinator'])(
    'of the team are in no response to the %s',
    async actorName => {
      expect(await findRoutesExposing(staffTexts, actors[actorName])).toEqual([]);
    },
  );

  it.each(['guest', 'otherTeamPlayer', 'otherTeamCoach'])(
    'are in no response to the %s',
    async actorName => {
      const texts = [...staffTexts, ...declineTexts, refereeReason];

      expect(await findRoutesExposing(texts, actors[actorName])).toEqual([]);
    },
  );

  it("include a referee's reason for the coordinator", async () => {
    expect(await findRoutesExposing([refereeReason], actors.coordinator)).toContain(
      'getRefereePlan',
    );
  });

  it("omit a referee's reason for a teammate", async () => {
    expect(await findRoutesExposing([refereeReason], actors.teammate)).toEqual([]);
  });
});
