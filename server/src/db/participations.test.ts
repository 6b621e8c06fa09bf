import { describe, expect, it } from 'vitest';

import {
  assignMember,
  createEvent,
  createMatch,
  createTraining,
  type TestActivity,
} from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createMember,
  createParent,
  createTeamMember,
  linkParent,
  removeTeamRoles,
  type TestMember,
} from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function listParticipations(activity: TestActivity, member: TestMember) {
  return server.db
    .selectFrom('participations')
    .selectAll()
    .where(eb => eb.and({ activityId: activity.id, memberId: member.id }))
    .orderBy('teamId')
    .execute();
}

describe('the view participations', () => {
  it.each([
    [['captain'], 'player'],
    [['player', 'coach'], 'player'],
    [['player', 'parent'], 'player'],
    [['manager', 'parent'], 'staff'],
    [['parent'], 'parent'],
  ] as const)('puts a member with the roles %j in the group %s', async (roles, expectedGroup) => {
    const team = await createClubTeam(server);
    const member = await createMember(team.club);
    for (const role of roles) await addTeamRole(team, member, role);
    const event = await createEvent(team, { invitesParents: true });

    expect(await listParticipations(event, member)).toMatchObject([
      { participantGroup: expectedGroup },
    ]);
  });

  it.each([
    [true, [{ participantGroup: 'parent' }]],
    [false, []],
  ])(
    'with invitesParents %s has for a parent of two players %j',
    async (invitesParents, expectedRows) => {
      const team = await createClubTeam(server);
      const parent = await createParent(await createTeamMember(team, 'player'));
      await linkParent(parent, await createTeamMember(team, 'player'));
      const event = await createEvent(team, { invitesParents });

      expect(await listParticipations(event, parent)).toMatchObject(expectedRows);
    },
  );

  it.each([
    ['substitute', [{ participantGroup: 'player' }], createMatch],
    ['trainer', [{ participantGroup: 'staff' }], createTraining],
    ['referee', [], createMatch],
  ] as const)('has for an assigned %s %j', async (role, expectedRows, createActivity) => {
    const team = await createClubTeam(server);
    const activity = await createActivity(team);
    const member = await createMember(team.club);
    await assignMember(activity, member, role);

    expect(await listParticipations(activity, member)).toMatchObject(expectedRows);
  });

  it('puts a coach who is a substitute in the group player', async () => {
    const team = await createClubTeam(server);
    const match = await createMatch(team);
    const coach = await createTeamMember(team, 'coach');
    await assignMember(match, coach, 'substitute');

    expect(await listParticipations(match, coach)).toMatchObject([{ participantGroup: 'player' }]);
  });
});

describe('the view participations, for a manager', () => {
  it.each([
    [[], true],
    [['parent'], true],
    [['coach'], false],
    [['player'], false],
  ] as const)(
    'with the other roles %j has isOptional=%s on a training',
    async (roles, isOptional) => {
      const team = await createClubTeam(server);
      const manager = await createTeamMember(team, 'manager');
      for (const role of roles) await addTeamRole(team, manager, role);

      expect(await listParticipations(await createTraining(team), manager)).toMatchObject([
        { isOptional },
      ]);
    },
  );

  it('is not optional on a training to which they are assigned', async () => {
    const team = await createClubTeam(server);
    const manager = await createTeamMember(team, 'manager');
    const training = await createTraining(team);
    await assignMember(training, manager, 'trainer');

    expect(await listParticipations(training, manager)).toMatchObject([{ isOptional: false }]);
  });

  it('lists an answer that they send for a training', async () => {
    const team = await createClubTeam(server);
    const manager = await createTeamMember(team, 'manager');

    await sendAnswer(server, await createTraining(team), manager);

    const { body } = await server.request('getHome', { as: manager });
    expect(body.items).toMatchObject([{ attendance: [{ state: 'present' }] }]);
  });

  it('leaves a training on Home, without an answer', async () => {
    const team = await createClubTeam(server);
    const manager = await createTeamMember(team, 'manager');
    const { id } = await createTraining(team);

    const { body } = await server.request('getHome', { as: manager });

    expect(body.items).toMatchObject([{ id, attendance: [], canAnswer: false }]);
  });
});

describe('the view participations, for a player who answered and lost the role', () => {
  async function setUpFormerPlayer() {
    const team = await createClubTeam(server);
    const match = await createMatch(team);
    const member = await createTeamMember(team, 'player');
    await sendAnswer(server, match, member);
    await removeTeamRoles(team, member);
    return { team, match, member };
  }

  it('keeps the answer, with isFormer true', async () => {
    const { match, member } = await setUpFormerPlayer();

    expect(await listParticipations(match, member)).toMatchObject([
      { participantGroup: 'player', state: 'present', isFormer: true },
    ]);
  });

  it('prefers the group of a new role to the group of the answer', async () => {
    const { team, match, member } = await setUpFormerPlayer();
    await addTeamRole(team, member, 'coach');

    expect(await listParticipations(match, member)).toMatchObject([
      { participantGroup: 'staff', state: 'present', isFormer: false },
    ]);
  });
});

describe('the view participations, for an internal match', () => {
  async function setUpInternalMatch() {
    const home = await createClubTeam(server);
    const away = await createTeam(home.club, { name: 'MO14-2' });
    return { teams: { home, away }, match: await createMatch(home, { opponentTeamId: away.id }) };
  }

  it.each(['home', 'away'] as const)(
    'lists a player of the %s team on that side only',
    async side => {
      const { teams, match } = await setUpInternalMatch();
      const player = await createTeamMember(teams[side], 'player');
      await sendAnswer(server, match, player);

      expect(await listParticipations(match, player)).toMatchObject([{ teamId: teams[side].id }]);
    },
  );

  it('lists the answer of a player of both teams on both sides', async () => {
    const { teams, match } = await setUpInternalMatch();
    const player = await createTeamMember(teams.home, 'player');
    await addTeamRole(teams.away, player, 'player');
    await sendAnswer(server, match, player);

    expect(await listParticipations(match, player)).toMatchObject(
      [teams.home.id, teams.away.id].sort().map(teamId => ({ teamId, state: 'present' })),
    );
  });
});
