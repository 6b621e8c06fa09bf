import type { TeamRole } from '@stickside/contract';

import { createClub, createTeam, type TestTeam } from './clubs';
import { createMember, createParent, createTeamMember, type TestMember } from './members';

/** How a member relates to a team: by a role in it, or from outside. */
export type ActorType =
  TeamRole | 'playerParent' | 'clubMember' | 'admin' | 'otherTeamCoach' | 'otherClubAdmin';

/** Creates the caller of a row in a permission test. */
export async function createActor(team: TestTeam, actorType: ActorType): Promise<TestMember> {
  switch (actorType) {
    case 'playerParent':
      return createParent(await createTeamMember(team, 'player'));
    case 'clubMember':
      return createMember(team.club);
    case 'admin':
      return createMember(team.club, { isAdmin: true });
    case 'otherTeamCoach':
      return createTeamMember(await createTeam(team.club, { name: 'Veteranen A' }), 'coach');
    case 'otherClubAdmin':
      return createMember(await createClub(team.club), { isAdmin: true });
    default:
      return createTeamMember(team, actorType);
  }
}
