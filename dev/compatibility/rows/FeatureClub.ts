import type { TeamRole } from '@stickside/contract';

import { createClub, createTeam, type TestTeam } from '../../testing/factories/clubs';
import {
  createMember,
  createParent,
  createTeamMember,
  setSessionToken,
  type TestMember,
} from '../../testing/factories/members';
import { allModules } from '../../testing/guards/createSampleClub';
import type { TestServer } from '../../testing/TestServer';
import { fixtureTokens } from '../releaseFixtures';

/** The club whose rows fill the tables and columns that 1.0.0 lacks. */
export interface FeatureClub {
  server: TestServer;
  /** Like `server.request`, but `as` defaults to `manager`, and an error status throws. */
  request: TestServer['request'];
  team: TestTeam;
  /** Also an admin. */
  manager: TestMember;
  child: TestMember;
  parent: TestMember;
  keeper: TestMember;
  trainer: TestMember;
  formerPlayer: TestMember;
}

function createCheckedRequester(server: TestServer, as: TestMember): TestServer['request'] {
  return async (routeName, input) => {
    const response = await server.request(routeName, { as, ...input });
    if (response.status >= 400) {
      throw new Error(`${routeName} returned ${response.status}: ${response.bytes.toString()}`);
    }
    return response;
  };
}

export async function createFeatureClub(server: TestServer): Promise<FeatureClub> {
  const club = await createClub(server, {
    ...allModules,
    name: 'HC Zeewind',
    shortName: 'Zeewind',
  });
  const team = await createTeam(club, { name: 'JO12-1', category: 'Boys' });
  const manager = await createTeamMember(team, 'manager', { name: 'Henk Jansen', isAdmin: true });
  await setSessionToken(manager, fixtureTokens.manager);
  const request = createCheckedRequester(server, manager);

  async function addTeamMember(name: string, role: TeamRole): Promise<TestMember> {
    const member = await createMember(club, { name });
    await request('addTeamRole', { params: { id: team.id }, body: { memberId: member.id, role } });
    return member;
  }

  const child = await addTeamMember('Tijn Visser', 'player');
  const keeper = await addTeamMember('Sem Demir', 'player');
  const trainer = await addTeamMember('Pieter Mulder', 'trainer');
  const formerPlayer = await addTeamMember('Luuk Meijer', 'player');
  const parent = await createParent(child, { name: 'Sanne Visser' });
  await setSessionToken(parent, fixtureTokens.parent);
  return { server, request, team, manager, child, parent, keeper, trainer, formerPlayer };
}
