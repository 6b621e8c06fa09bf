import { createMatch, type TestActivity } from './factories/activities';
import { createClubTeam, type TestTeam } from './factories/clubs';
import { createParent, createTeamMember, type TestMember } from './factories/members';

const weekMs = 7 * 24 * 60 * 60 * 1000;

export interface TestFamily {
  child: TestMember;
  parent: TestMember;
}

export async function createFamily(team: TestTeam, surname: string): Promise<TestFamily> {
  const child = await createTeamMember(team, 'player', { name: `Noor ${surname}` });
  return { child, parent: await createParent(child, { name: `Anouk ${surname}` }) };
}

interface RotaScenario {
  team: TestTeam;
  manager: TestMember;
  bakker: TestFamily;
  smit: TestFamily;
  /** The first match. */
  match: TestActivity;
}

/** A team with two families and weekly matches from tomorrow, away and at home in turn. */
export async function createRotaScenario(
  server: Parameters<typeof createClubTeam>[0],
  matchCount = 1,
): Promise<RotaScenario> {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { isHome: false });
  for (let index = 1; index < matchCount; index++) {
    const startsAt = new Date(match.startsAt.getTime() + index * weekMs);
    await createMatch(team, { startsAt, isHome: index % 2 === 1, opponent: `Kievit ${index}` });
  }
  return {
    team,
    match,
    manager: await createTeamMember(team, 'manager', { name: 'Sanne Visser' }),
    bakker: await createFamily(team, 'Bakker'),
    smit: await createFamily(team, 'Smit'),
  };
}
