import { beforeEach, describe, expect, it } from 'vitest';

import {
  createEvent,
  createMatch,
  createTraining,
  type TestActivity,
} from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import {
  createClubTeam,
  createLocation,
  createTeam,
  type TestTeam,
} from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { NewLocation } from '@stickside/contract';

const server = setUpTestServer();
const sleepover = { name: 'Sleepover at Fleur', address: 'Dorpsstraat 12' };
const updateRouteNames = {
  event: 'updateEvent',
  match: 'updateMatch',
  training: 'updateTraining',
} as const;
let team: TestTeam;
let otherTeam: TestTeam;
let manager: TestMember;
let admin: TestMember;

beforeEach(async () => {
  team = await createClubTeam(server);
  otherTeam = await createTeam(team.club, { name: 'JO10-2' });
  manager = await createTeamMember(team, 'manager');
  admin = await createAdmin(team.club);
});

function addLocation(as: TestMember, overrides: Partial<NewLocation> = {}) {
  return server.request('createLocation', { as, body: { ...sleepover, ...overrides } });
}

function linkLocation(as: TestMember, { id, type }: TestActivity, locationId: string) {
  const body = { locationIds: [locationId] };
  return server.request(updateRouteNames[type], { as, params: { id }, body });
}

/** Returns the names in `GET /locations`, by default for a guest. */
async function listNames(as?: TestMember) {
  const { body } = await server.request('listLocations', as ? { as } : { asGuestOf: team.club });
  return body.items.map(location => location.name);
}

async function addManagerRole({ id: teamId, clubId }: TestTeam, member: TestMember) {
  const role = { clubId, teamId, memberId: member.id, role: 'manager' } as const;
  await server.db.insertInto('teamRoles').values(role).execute();
}

describe("a team's location", () => {
  let id: string;
  let event: TestActivity;

  beforeEach(async () => {
    ({ id } = (await addLocation(manager, { teamId: team.id })).body);
    event = await createEvent(team, { locationIds: [id] });
  });

  it('is not listed for a guest', async () => {
    expect(await listNames()).toEqual([]);
  });

  it.each([
    ['manager', [sleepover.name]],
    ['playerParent', [sleepover.name]],
    ['otherTeamCoach', []],
    ['admin', []],
  ] as const)('is listed for %s as %j', async (actorType, expectedNames) => {
    expect(await listNames(await createActor(team, actorType))).toEqual(expectedNames);
  });

  it("is not in Club info, even for the team's manager", async () => {
    expect((await server.request('getClubInfo', { as: manager })).body.locations).toEqual([]);
  });

  it("is not counted in the admin's overview", async () => {
    expect((await server.request('getAdminOverview', { as: admin })).body.locationCount).toBe(0);
  });

  it('stays private after its event is deleted', async () => {
    await server.request('deleteEvent', { as: manager, params: { id: event.id } });

    expect(await listNames(admin)).toEqual([]);
  });

  it('has isTeamOnly in the event', async () => {
    const { body } = await server.request('getEvent', { as: manager, params: { id: event.id } });

    expect(body.locations).toMatchObject([{ ...sleepover, isTeamOnly: true }]);
  });

  it.each([
    ['updateLocation', 'manager', 200],
    ['updateLocation', 'coach', 403],
    ['updateLocation', 'admin', 404],
    ['deleteLocation', 'manager', 204],
    ['deleteLocation', 'player', 403],
    ['deleteLocation', 'otherTeamCoach', 404],
    ['deleteLocation', 'admin', 404],
    ['getLocationDeletionImpact', 'admin', 404],
  ] as const)('for %s by %s returns %i', async (routeName, actorType, expectedStatus) => {
    const as = await createActor(team, actorType);

    expect((await server.request(routeName, { as, params: { id } })).status).toBe(expectedStatus);
  });

  it('is hidden from its creator after their role ends', async () => {
    await addManagerRole(otherTeam, manager);

    await server.db.deleteFrom('teamRoles').where('teamId', '=', team.id).execute();

    expect(await listNames(manager)).toEqual([]);
  });

  it('cannot be published by a manager who is an admin', async () => {
    await addManagerRole(team, admin);
    const request = { as: admin, params: { id }, body: { isPublished: true } };

    expect((await server.request('updateLocation', request)).status).toBe(403);
  });

  it.each(['id', 'parentId'])(
    'returns 404 as the %s of a create by a member outside the team',
    async fieldName => {
      expect((await addLocation(admin, { [fieldName]: id })).status).toBe(404);
    },
  );

  it('gives its team to a new sub-location', async () => {
    const { body } = await addLocation(manager, { name: 'Attic', parentId: id });

    expect(body).toMatchObject({ teamId: team.id, isPublic: false });
  });

  it("is rejected as the parent of the club's location", async () => {
    await addManagerRole(team, admin);
    const params = { id: (await createLocation(team.club)).id };

    const { body } = await server.request('updateLocation', {
      as: admin,
      params,
      body: { parentId: id },
    });

    expect(body.fieldErrors).toEqual({ parentId: 'otherTeamLocation' });
  });

  it.each([
    ['event', createEvent],
    ['training', createTraining],
    ['match', createMatch],
  ])("returns 404 for another team's %s", async (_type, createActivity) => {
    await addManagerRole(otherTeam, admin);

    expect((await linkLocation(admin, await createActivity(otherTeam), id)).status).toBe(404);
  });

  it("returns 403 when the team's trainer uses it for a training", async () => {
    const trainer = await createTeamMember(team, 'trainer');

    expect((await linkLocation(trainer, await createTraining(team), id)).status).toBe(403);
  });

  it('becomes public, without its sub-locations, when its manager uses it for a match', async () => {
    await addLocation(manager, { name: 'Attic', parentId: id });

    await linkLocation(manager, await createMatch(team, { isPractice: true }), id);

    expect(await listNames()).toEqual([sleepover.name]);
  });

  it('is not matched by name in an import', async () => {
    const file = buildCsvFile(
      'Date,Time,Home,Away,Location',
      `2027-03-20,10:00,Duinrand MO14-1,Kievit MO14-3,${sleepover.name}`,
    );

    await server.request('importMatches', { as: admin, file });

    const { body } = await server.request('getClubInfo', { asGuestOf: team.club });
    expect(body.locations).toMatchObject([
      { name: sleepover.name, address: null, isPublished: true },
    ]);
  });

  it('is deleted with its team', async () => {
    await server.request('deleteTeam', { as: admin, params: { id: team.id } });

    expect(
      await server.db.selectFrom('locations').select('id').where('id', '=', id).execute(),
    ).toEqual([]);
  });

  describe('when its event moves to another team', () => {
    async function moveEvent() {
      await addManagerRole(otherTeam, manager);
      const body = { teamId: otherTeam.id };
      return server.request('updateEvent', { as: manager, params: { id: event.id }, body });
    }

    it('is transferred to that team', async () => {
      await moveEvent();

      const { body } = await server.request('listLocations', { as: manager });
      expect(body.items).toMatchObject([{ id, teamId: otherTeam.id }]);
    });

    it('rejects the move while another event uses it', async () => {
      await createEvent(team, { locationIds: [id] });

      expect((await moveEvent()).body.fieldErrors).toEqual({ locationIds: 'otherTeamLocation' });
    });
  });
});

describe('POST /locations', () => {
  it("publishes an admin's location", async () => {
    await addLocation(admin);

    expect(await listNames()).toEqual([sleepover.name]);
  });

  it("returns 403 for a manager's isPublished", async () => {
    expect((await addLocation(manager, { isPublished: true })).status).toBe(403);
  });

  it("returns 403 for another team's teamId", async () => {
    expect((await addLocation(manager, { teamId: otherTeam.id })).status).toBe(403);
  });

  it("keeps a manager's sub-location of a public location private", async () => {
    const ground = await createLocation(team.club);

    await addLocation(manager, { parentId: ground.id });

    expect(await listNames()).toEqual([ground.name]);
  });
});

describe('a location that staff add without teamId', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = (await addLocation(manager)).body);
  });

  it('is listed for its creator', async () => {
    expect(await listNames(manager)).toEqual([sleepover.name]);
  });

  it("is not listed for another team's staff", async () => {
    expect(await listNames(await createTeamMember(otherTeam, 'manager'))).toEqual([]);
  });

  it('belongs to the team whose event first uses it', async () => {
    await linkLocation(manager, await createEvent(team), id);

    const { body } = await server.request('listLocations', { as: manager });
    expect(body.items).toMatchObject([{ teamId: team.id }]);
  });

  it("does not transfer another team's sub-location", async () => {
    const owner = { teamId: otherTeam.id, isPublished: false };
    await createLocation(team.club, { ...owner, name: 'Attic', parentId: id });

    await linkLocation(manager, await createEvent(team), id);

    expect(await listNames(manager)).toEqual([sleepover.name]);
  });

  it('is public once an admin publishes it', async () => {
    await server.request('updateLocation', {
      as: admin,
      params: { id },
      body: { isPublished: true },
    });

    expect(await listNames()).toEqual([sleepover.name]);
  });

  describe('and that a match uses', () => {
    let match: TestActivity;

    beforeEach(async () => {
      match = await createMatch(team, { isPractice: true });
      await linkLocation(manager, match, id);
    });

    function deleteMatch() {
      return server.request('deleteMatch', { as: manager, params: { id: match.id } });
    }

    it('is public', async () => {
      expect(await listNames()).toEqual([sleepover.name]);
    });

    it('can no longer be deleted by its creator', async () => {
      expect((await server.request('deleteLocation', { as: manager, params: { id } })).status).toBe(
        403,
      );
    });

    it('is private again after the match is deleted', async () => {
      await deleteMatch();

      expect(await listNames()).toEqual([]);
    });

    it("stays usable for another team's event after the match is deleted", async () => {
      const event = await createEvent(otherTeam, { locationIds: [id] });
      const otherManager = await createTeamMember(otherTeam, 'manager');

      await deleteMatch();

      expect((await linkLocation(otherManager, event, id)).status).toBe(200);
    });
  });
});
