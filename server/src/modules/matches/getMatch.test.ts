import { describe, expect, it } from 'vitest';

import { assignMember, createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

const clubFields = ['referees', 'refereeMemberIds', 'refereeMembers'];
const sideFields = ['meetAt', 'note', 'codes', 'substituteIds', 'substitutes'];
const teamFields = ['participants', 'attendanceCounts', 'tasks'];

function listRestrictedFields(body: object) {
  return [...clubFields, ...sideFields, ...teamFields, 'refereeCodes'].filter(name => name in body);
}

async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { refereeNames: ['M. el Amrani'], refereeCodes: ['R77'] });
  await createActivitySide(match, {
    meetAt: '2027-03-12T11:15:00Z',
    note: 'Both shirts',
    codes: ['5936YG'],
  });
  return { team, match, params: { id: match.id } };
}

describe('GET /matches/:id', () => {
  it('gives a guest the public fields', async () => {
    const { team, params } = await setUpMatch();

    const { body } = await server.request('getMatch', { asGuestOf: team.club, params });

    expect(body).toMatchObject({ opponent: 'Zwaluwen MO14-2', sides: [] });
  });

  it('withholds the restricted fields from a guest', async () => {
    const { team, params } = await setUpMatch();

    const { body } = await server.request('getMatch', { asGuestOf: team.club, params });

    expect(listRestrictedFields(body)).toEqual([]);
  });

  it.each([
    ['otherTeamCoach', clubFields],
    ['player', [...clubFields, ...sideFields, ...teamFields]],
    ['playerParent', [...clubFields, ...sideFields, ...teamFields]],
    ['manager', [...clubFields, ...sideFields, ...teamFields]],
    ['admin', [...clubFields, ...sideFields, 'refereeCodes']],
  ] as const)('gives %s the fields %j', async (actorType, expectedFields) => {
    const { team, params } = await setUpMatch();

    const { body } = await server.request('getMatch', {
      as: await createActor(team, actorType),
      params,
    });

    expect(listRestrictedFields(body)).toEqual(expectedFields);
  });

  it.each([
    ['referee', [...clubFields, ...sideFields, 'refereeCodes']],
    ['substitute', [...clubFields, ...sideFields]],
  ] as const)('gives a %s the fields %j', async (role, expectedFields) => {
    const { team, match, params } = await setUpMatch();
    const member = await createMember(team.club);
    await assignMember(match, member, role);

    const { body } = await server.request('getMatch', { as: member, params });

    expect(listRestrictedFields(body)).toEqual(expectedFields);
  });

  it.each([
    ['player', ['canAnswer']],
    [
      'coach',
      [
        'canAnswer',
        'canAnswerForAll',
        'canCancel',
        'canEditSide',
        'canRemind',
        'canSetReferees',
        'canSetScore',
      ],
    ],
    [
      'manager',
      [
        'canAddTask',
        'canAnswer',
        'canAnswerForAll',
        'canCancel',
        'canEditSide',
        'canRemind',
        'canSetReferees',
        'canSetScore',
      ],
    ],
    [
      'admin',
      [
        'canCancel',
        'canEdit',
        'canEditSide',
        'canSetRefereeCodes',
        'canSetReferees',
        'canSetScore',
      ],
    ],
  ] as const)('gives %s the flags %j', async (actorType, expectedFlags) => {
    const { team, params } = await setUpMatch();

    const { body } = await server.request('getMatch', {
      as: await createActor(team, actorType),
      params,
    });

    const flags = Object.entries(body).filter(
      ([name, value]) => name.startsWith('can') && value === true,
    );
    expect(flags.map(([name]) => name).sort()).toEqual(expectedFlags);
  });

  it('names the team in which a member referee plays', async () => {
    const { team, match, params } = await setUpMatch();
    const refereeTeam = await createTeam(team.club, { name: 'Veteranen A' });
    const referee = await createTeamMember(refereeTeam, 'player', { name: 'Daan de Wit' });
    await addTeamRole(team, referee, 'trainer');
    await assignMember(match, referee, 'referee');

    const { body } = await server.request('getMatch', {
      as: await createMember(team.club),
      params,
    });

    expect(body.refereeMembers).toMatchObject([
      {
        id: referee.id,
        name: 'Daan de Wit',
        photoUrl: null,
        team: { id: refereeTeam.id, name: 'Veteranen A' },
      },
    ]);
  });

  it('returns 404 to another club', async () => {
    const { team, params } = await setUpMatch();

    const response = await server.request('getMatch', {
      as: await createActor(team, 'otherClubAdmin'),
      params,
    });

    expect(response.status).toBe(404);
  });
});
