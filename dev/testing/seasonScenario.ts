import { createTraining, type TestActivity } from './factories/activities';
import { createClubTeam, type TestTeam } from './factories/clubs';
import { createTeamMember, type TestMember } from './factories/members';
import type { TestServer } from './TestServer';

export interface SeasonScenario {
  team: TestTeam;
  coach: TestMember;
  player: TestMember;
  /** It ended two days before the fake clock's start, and has no answers. */
  training: TestActivity;
}

export async function createSeasonScenario(
  server: Pick<TestServer, 'db' | 'clock'>,
): Promise<SeasonScenario> {
  const team = await createClubTeam(server);
  return {
    team,
    coach: await createTeamMember(team, 'coach', { name: 'Pieter Mulder' }),
    player: await createTeamMember(team, 'player', { name: 'Noor Bakker' }),
    training: await createTraining(team, { startsAt: '2027-03-09T17:00:00Z' }),
  };
}
