import { describe, expect, it } from 'vitest';

import { createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
  createParent,
  reloadMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const role = { isRefereeCoordinator: true };

describe('the role', () => {
  it('is given by an admin, and logged', async () => {
    const { club } = await createClubTeam(server);
    const as = await createAdmin(club);
    const member = await createMember(club);

    await server.request('updateMember', { as, params: { id: member.id }, body: role });

    expect((await server.request('getMe', { as: member })).body).toMatchObject(role);
    expect((await server.request('listAuditEntries', { as })).body.items).toMatchObject([
      { action: 'coordinatorGranted', actorId: as.id, memberId: member.id },
    ]);
  });

  it('cannot be given by the member or their parent', async () => {
    const member = await createMember((await createClubTeam(server)).club);
    const request = { params: { id: member.id }, body: role };

    for (const as of [member, await createParent(member)]) {
      expect((await server.request('updateMember', { ...request, as })).status).toBe(403);
    }
  });

  it('ends with deactivation, which is logged', async () => {
    const { club } = await createClubTeam(server);
    const as = await createAdmin(club);
    const member = await createMember(club, role);

    await server.request('deactivateMember', { as, params: { id: member.id } });

    const { body } = await server.request('listAuditEntries', { as });
    expect(body.items.map(({ action }) => action)).toContain('coordinatorRevoked');
    expect(await reloadMember(member)).toMatchObject({ isRefereeCoordinator: false });
  });
});

describe('a coordinator', () => {
  async function setUpMatch() {
    const team = await createClubTeam(server);
    const match = await createMatch(team, { refereeCodes: ['7741QZ'] });
    await createActivitySide(match, { codes: ['5936YG'], note: 'Bring both shirts' });
    return { team, request: { as: await createMember(team.club, role), params: { id: match.id } } };
  }

  it("reads the referee codes, and none of the team's details", async () => {
    const { request } = await setUpMatch();

    const { body } = await server.request('getMatch', request);

    expect(body).toMatchObject({
      refereeCodes: ['7741QZ'],
      canSetReferees: true,
      canCancel: false,
    });
    expect([body.codes, body.note, body.participants]).toEqual([undefined, undefined, undefined]);
  });

  it.each([{ referees: ['J. Visser'] }, { refereeCodes: ['1234AB'] }, { requiredRefereeCount: 0 }])(
    'sets %j',
    async body => {
      const { request } = await setUpMatch();

      expect((await server.request('updateMatch', { ...request, body })).body).toMatchObject(body);
    },
  );

  it.each([
    { scoreHome: 1, scoreAway: 0 },
    { referees: [], startsAt: '2027-03-20T10:00:00Z' },
    { codes: [] },
    { substituteIds: [] },
    { locationChanges: {} },
  ])('may not set %j', async body => {
    const { request } = await setUpMatch();

    expect((await server.request('updateMatch', { ...request, body })).status).toBe(403);
  });

  it.each(['cancelMatch', 'deleteMatch', 'getAdminOverview', 'listAuditEntries'] as const)(
    'may not call %s',
    async routeName => {
      const { request } = await setUpMatch();

      expect((await server.request(routeName, request)).status).toBe(403);
    },
  );

  it('lists candidates for referee, and not for substitute', async () => {
    const { team, request } = await setUpMatch();

    const responses = await Promise.all(
      [{}, { substituteTeamId: team.id }].map(query =>
        server.request('listMatchCandidates', { ...request, query }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 403]);
  });
});
