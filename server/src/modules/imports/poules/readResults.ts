import { maxStandingRowCount, type RankingRule } from '@stickside/contract';

import { calculateStandings } from '../../poules/ranking';
import { readIsPractice, readScore } from '../fixtureColumns';
import type { TeamDirectory } from '../loadTeamDirectory';
import { parseName } from '../table/cellParsers';
import type { ImportRow } from '../table/ImportRow';
import { removeDuplicates } from '../table/removeDuplicates';
import type { PouleField } from './pouleFormat';
import type { StandingEntry } from './readStandings';

type Row = ImportRow<PouleField>;

/** Computes the table from a list of results. A fixture without a score only adds its teams. */
export function readResults(
  rows: Row[],
  directory: TeamDirectory,
  rule: RankingRule,
): StandingEntry[] {
  const teamNamesByKey = new Map<string, string>();
  const rowNumbersByTeamName = new Map<string, number>();

  /** Returns the file's first spelling of the team. */
  function readTeamName(row: Row, field: PouleField): string | undefined {
    const name = row.readRequired(field, parseName);
    if (name === undefined) return undefined;
    const key = directory.createKey(name);
    if (!teamNamesByKey.has(key)) {
      if (teamNamesByKey.size === maxStandingRowCount) row.addError(field, 'tooManyTeams');
      teamNamesByKey.set(key, name);
      rowNumbersByTeamName.set(name, row.rowNumber);
    }
    return teamNamesByKey.get(key);
  }

  const playedFixtures = rows
    .filter(row => !readIsPractice(row))
    .flatMap(row => {
      const homeTeamName = readTeamName(row, 'homeTeam');
      const awayTeamName = readTeamName(row, 'awayTeam');
      const score = readScore(row);
      if (homeTeamName && homeTeamName === awayTeamName) row.addError('awayTeam', 'sameTeam');
      if (!homeTeamName || !awayTeamName || !score || row.hasErrors) return [];
      // Teams can meet more than twice, so only a date shows that a row repeats another.
      const date = row.read('date', text => text) ?? row.rowNumber;
      const key = JSON.stringify([homeTeamName, awayTeamName, date]);
      return { row, key, result: { homeTeamName, awayTeamName, ...score } };
    });
  if (teamNamesByKey.size > maxStandingRowCount) return [];

  const results = removeDuplicates(
    playedFixtures,
    'homeTeam',
    ({ key }) => key,
    ({ result }) => result,
  ).map(fixture => fixture.result);
  return calculateStandings([...teamNamesByKey.values()], results, rule).map(totals => ({
    rowNumber: rowNumbersByTeamName.get(totals.teamName) ?? 0,
    totals,
  }));
}
