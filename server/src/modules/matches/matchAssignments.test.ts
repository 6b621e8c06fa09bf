import { describe, expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { assignMember, createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember, createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxRefereeCount, maxSubstituteCount } from '@stickside/contract';

const server = setUpTestServer();

/** The caller in `request` manages `team`. */
async function setUpInternalMatch(refereeNames: string[] = []) {
  const team = await createClubTeam(server);
  const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
  const match = await createMatch(team, { opponentTeamId: otherTeam.id, refereeNames });
  const member = await createMember(team.club, { name: 'Fleur Visser' });
  const request = { as: await createTeamMember(team, 'manager'), params: { id: match.id } };
  return { team, otherTeam, match, member, request };
}

describe.each([
  ['referee', 'addReferee', 'removeReferee', 'refereeMemberIds', maxRefereeCount],
  ['substitute', 'addSubstitute', 'removeSubstitute', 'substituteIds', maxSubstituteCount],
] as const)('a %s', (role, addRoute, removeRoute, fieldName, maxCount) => {
  it('is added beside the one that someone else assigned', async () => {
    const { team, match, member, request } = await setUpInternalMatch();
    const assignedMember = await createMember(team.club, { name: 'Daan de Wit' });
    await assignMember(match, assignedMember, role);

    const { body } = await server.request(addRoute, { ...request, body: { memberId: member.id } });

    expect(body[fieldName]).toEqual([assignedMember.id, member.id]);
  });

  it('is stored and notified once when the request is repeated', async () => {
    const { member, request } = await setUpInternalMatch();
    await createDevice(member);
    await server.request(addRoute, { ...request, body: { memberId: member.id } });

    const { body } = await server.request(addRoute, { ...request, body: { memberId: member.id } });

    expect(body[fieldName]).toEqual([member.id]);
    expect(await server.deliverNotifications()).toHaveLength(1);
  });

  it('is removed alone, also when the request is repeated', async () => {
    const { team, match, member, request } = await setUpInternalMatch();
    const otherMember = await createMember(team.club);
    await assignMember(match, member, role);
    await assignMember(match, otherMember, role);
    const removal = { ...request, params: { id: match.id, memberId: member.id } };
    await server.request(removeRoute, removal);

    const { body } = await server.request(removeRoute, removal);

    expect(body[fieldName]).toEqual([otherMember.id]);
  });

  it('is rejected past the limit under concurrent requests', async () => {
    const { team, request } = await setUpInternalMatch();
    const members = await Promise.all(
      Array.from({ length: maxCount + 1 }, () => createMember(team.club)),
    );

    const responses = await Promise.all(
      members.map(({ id }) => server.request(addRoute, { ...request, body: { memberId: id } })),
    );

    expect(responses.flatMap(({ body }) => body.fieldErrors ?? [])).toEqual([
      { [fieldName]: `tooMany:${maxCount}` },
    ]);
    expect((await server.request('getMatch', request)).body[fieldName]).toHaveLength(maxCount);
  });
});

describe('a referee name', () => {
  it('is appended once when the request is repeated', async () => {
    const { request } = await setUpInternalMatch(['J. Visser']);
    await server.request('addRefereeName', { ...request, body: { name: 'A. Kok' } });

    const { body } = await server.request('addRefereeName', {
      ...request,
      body: { name: 'A. Kok' },
    });

    expect(body.referees).toEqual(['J. Visser', 'A. Kok']);
  });

  it.each(['A. Kok', '..', 'Kok / Smit & 100%?'])('"%s" is removed alone', async name => {
    const { request } = await setUpInternalMatch([name, 'J. Visser']);

    const { body } = await server.request('removeRefereeName', { ...request, query: { name } });

    expect(body.referees).toEqual(['J. Visser']);
  });

  it('counts towards the limit of member referees', async () => {
    const { member, request } = await setUpInternalMatch(Array.from('ABCDEF'));

    const response = await server.request('addReferee', {
      ...request,
      body: { memberId: member.id },
    });

    expect(response.status).toBe(422);
  });
});

describe('PATCH /matches/:id/assignments', () => {
  it('replaces a referee of a full list', async () => {
    const { member, request } = await setUpInternalMatch(Array.from('ABCDEF'));

    const { body } = await server.request('updateAssignments', {
      ...request,
      body: { add: { refereeMemberIds: [member.id] }, remove: { referees: ['A'] } },
    });

    expect(body).toMatchObject({ referees: Array.from('BCDEF'), refereeMemberIds: [member.id] });
  });

  it('sends the parent of two new substitutes one notification', async () => {
    const { team, member, request } = await setUpInternalMatch();
    const sibling = await createMember(team.club, { name: 'Isa Visser' });
    const parent = await createParent(member);
    await server.db
      .insertInto('parentLinks')
      .values({ clubId: team.clubId, parentId: parent.id, childId: sibling.id })
      .execute();
    const device = await createDevice(parent);

    await server.request('updateAssignments', {
      ...request,
      body: { add: { substituteIds: [member.id, sibling.id] } },
    });

    expect(await deliverTitles(server, [device])).toEqual([
      [expect.stringMatching(/^Called up to play: (Fleur and Isa|Isa and Fleur)$/)],
    ]);
  });
});

describe('a substitute in an internal match', () => {
  it.each(['player', 'coach'] as const)("cannot be the other side's %s", async role => {
    const { otherTeam, request } = await setUpInternalMatch();
    const { id } = await createTeamMember(otherTeam, role);

    const { body } = await server.request('updateMatch', {
      ...request,
      body: { substituteIds: [id] },
    });

    expect(body.code).toBe('substituteOnOtherSide');
  });

  it("cannot be the other side's substitute", async () => {
    const { otherTeam, match, member, request } = await setUpInternalMatch();
    await assignMember({ ...match, team: otherTeam }, member, 'substitute');

    const { body } = await server.request('addSubstitute', {
      ...request,
      body: { memberId: member.id },
    });

    expect(body.code).toBe('substituteOnOtherSide');
  });

  it("can be the parent of the other side's player", async () => {
    const { otherTeam, request } = await setUpInternalMatch();
    const { id } = await createActor(otherTeam, 'playerParent');

    const { body } = await server.request('addSubstitute', { ...request, body: { memberId: id } });

    expect(body.substituteIds).toEqual([id]);
  });

  it("cannot be added by the other side's staff", async () => {
    const { otherTeam, member, request } = await setUpInternalMatch();

    const response = await server.request('addSubstitute', {
      ...request,
      query: { teamId: otherTeam.id },
      body: { memberId: member.id },
    });

    expect(response.status).toBe(403);
  });

  it("is searched without the other side's members", async () => {
    const { team, otherTeam, member, request } = await setUpInternalMatch();
    await createTeamMember(otherTeam, 'player', { name: 'Fleur Smit' });

    const { body } = await server.request('listMatchCandidates', {
      ...request,
      query: { search: 'Fleur', substituteTeamId: team.id },
    });

    expect(body.items).toMatchObject([{ id: member.id }]);
  });
});
