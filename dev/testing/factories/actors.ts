import type { TeamRole } from '@stickside/contract';

import { createClub, createTeam, type TestTeam } from './clubs';
import { createMember, createParent, createTeamMember, type TestMember } from './members';

/** A member's relation to a team: a `TeamRole`, or a relation without a role in the team. */
export type ActorType =
  TeamRole | 'playerParent' | 'clubMember' | 'admin' | 'otherTeamCoach' | 'otherClubAdmin';

/** Creates a member with the relation `actorType` to `team`, as the caller in a permission test. */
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
