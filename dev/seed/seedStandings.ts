import type { Transaction } from '@server/db/database';
import { calculateStandings, type MatchResult } from '@server/modules/poules/ranking';
import { replaceStandingRows } from '@server/modules/poules/standingQueries';

import type { DemoClub } from './DemoClub';
import { demoTeams } from './demoTeams';

const teamNamesByPouleName = {
  'Dames 1st class, poule B': ['Dames 1'],
  'Dames reserve 2nd class, poule D': ['Dames 2'],
  'Heren 1st class, poule A': ['Heren 1'],
  'Heren reserve 3rd class, poule F': ['Heren 2'],
  'Veteranen 2nd class, poule B': ['Veteranen A'],
  'Veterinnen 1st class, poule A': ['Veterinnen A'],
  '1st class, poule C': ['MO14-1', 'MO14-2'],
  'MO18 2nd class, poule A': ['MO18-1'],
  'JO12 2nd class, poule E': ['JO12-1'],
  'JO16 1st class, poule D': ['JO16-1'],
  'JO18 1st class, poule B': ['JO18-1'],
};

function prefixClubName(teamName: string): string {
  const shortName = demoTeams.find(team => team.name === teamName)?.shortName;
  return `Duinrand ${shortName ?? teamName}`;
}

async function listLeagueResults(
  { db, getId }: DemoClub,
  teamName: string,
): Promise<MatchResult[]> {
  const matches = await db
    .selectFrom('activities')
    .select(['opponent', 'opponentTeamId', 'isHome', 'scoreHome', 'scoreAway'])
    .where(eb => eb.and({ teamId: getId(teamName), status: 'played', isPractice: false }))
    .orderBy('startsAt')
    .$narrowType<{ opponent: string; scoreHome: number; scoreAway: number }>()
    .execute();
  return matches.map(({ opponent, opponentTeamId, isHome, scoreHome, scoreAway }) => {
    const ownName = prefixClubName(teamName);
    const opponentName = opponentTeamId ? prefixClubName(opponent) : opponent;
    const [homeTeamName, awayTeamName] = isHome ? [ownName, opponentName] : [opponentName, ownName];
    return { homeTeamName, awayTeamName, scoreHome, scoreAway };
  });
}

/** Adds results between `opponentNames` until each has played about `roundCount` matches. */
function addOpponentResults(
  { random }: DemoClub,
  clubResults: MatchResult[],
  opponentNames: string[],
  roundCount: number,
): MatchResult[] {
  const results = [...clubResults];
  for (;;) {
    const [home, away] = calculateStandings(opponentNames, results, 'wins')
      .filter(row => row.played < roundCount)
      .sort((first, second) => first.played - second.played);
    if (!home || !away) return results;
    results.push({
      homeTeamName: home.teamName,
      awayTeamName: away.teamName,
      scoreHome: random.pickInteger(6),
      scoreAway: random.pickInteger(5),
    });
  }
}

async function seedPoule(
  demo: DemoClub<Transaction>,
  name: string,
  teamNames: string[],
): Promise<void> {
  const { db, clubId, getId } = demo;
  const pouleId = getId(name);
  await db.insertInto('poules').values({ id: pouleId, clubId, name }).execute();
  await db.updateTable('teams').set({ pouleId }).where('id', 'in', teamNames.map(getId)).execute();

  const teamIdsByRowName = new Map(teamNames.map(team => [prefixClubName(team), getId(team)]));
  const resultsByTeam: MatchResult[][] = [];
  for (const teamName of teamNames) resultsByTeam.push(await listLeagueResults(demo, teamName));
  const clubResults = resultsByTeam.flat();
  const rowNames = [
    ...new Set(clubResults.flatMap(result => [result.homeTeamName, result.awayTeamName])),
  ];
  const results = addOpponentResults(
    demo,
    clubResults,
    rowNames.filter(rowName => !teamIdsByRowName.has(rowName)),
    Math.max(...resultsByTeam.map(teamResults => teamResults.length)),
  );
  const rows = calculateStandings(rowNames, results, 'wins').map(row => ({
    ...row,
    teamId: teamIdsByRowName.get(row.teamName) ?? null,
  }));
  await replaceStandingRows(db, { clubId, pouleId }, rows);
}

/** Inserts the poules of `teamNamesByPouleName`, with standings from their league results. */
export async function seedStandings(demo: DemoClub<Transaction>): Promise<void> {
  for (const [name, teamNames] of Object.entries(teamNamesByPouleName)) {
    await seedPoule(demo, name, teamNames);
  }
}
