import {
  calculatePoints,
  compareNames,
  groupBy,
  type RankingRule,
  type StandingRow,
} from '@stickside/contract';

export interface MatchResult {
  homeTeamName: string;
  awayTeamName: string;
  scoreHome: number;
  scoreAway: number;
}

export type TeamTotals = Omit<StandingRow, 'pouleId' | 'position' | 'teamId'>;

type Criterion = (totals: TeamTotals) => number;

const getPoints: Criterion = totals => totals.points;
const getWinCount: Criterion = totals => totals.won;
const getGoalDifference: Criterion = totals => totals.goalsFor - totals.goalsAgainst;
const getGoalsFor: Criterion = totals => totals.goalsFor;

const criteriaByRule: Record<RankingRule, Criterion[]> = {
  wins: [getPoints, getWinCount, getGoalDifference, getGoalsFor],
  goalDifference: [getPoints, getGoalDifference, getWinCount, getGoalsFor],
};

function compareTotals(first: TeamTotals, second: TeamTotals, rule: RankingRule): number {
  const differences = criteriaByRule[rule].map(getValue => getValue(second) - getValue(first));
  return differences.find(difference => difference !== 0) ?? 0;
}

function calculateTotals(teamName: string, results: MatchResult[]): TeamTotals {
  const totals = { teamName, played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const { homeTeamName, awayTeamName, scoreHome, scoreAway } of results) {
    if (teamName !== homeTeamName && teamName !== awayTeamName) continue;
    const [goalsFor, goalsAgainst] =
      teamName === homeTeamName ? [scoreHome, scoreAway] : [scoreAway, scoreHome];
    totals.played += 1;
    totals.goalsFor += goalsFor;
    totals.goalsAgainst += goalsAgainst;
    if (goalsFor > goalsAgainst) totals.won += 1;
    else if (goalsFor < goalsAgainst) totals.lost += 1;
    else totals.drawn += 1;
  }
  return { ...totals, points: calculatePoints(totals) };
}

/** Orders `rows` by `rule`. Tied rows keep their order. */
export function rankRows<Row extends TeamTotals>(rows: Row[], rule: RankingRule): Row[] {
  return rows.toSorted((first, second) => compareTotals(first, second, rule));
}

function rankHeadToHead(
  tiedRows: TeamTotals[],
  results: MatchResult[],
  rule: RankingRule,
): TeamTotals[] {
  const teamNames = new Set(tiedRows.map(row => row.teamName));
  const mutualResults = results.filter(
    result => teamNames.has(result.homeTeamName) && teamNames.has(result.awayTeamName),
  );
  return tiedRows
    .map(row => ({ row, mutualTotals: calculateTotals(row.teamName, mutualResults) }))
    .sort((first, second) => compareTotals(first.mutualTotals, second.mutualTotals, rule))
    .map(({ row }) => row);
}

/** Returns the table of `teamNames`: by `rule`, then head-to-head, then by name. */
export function calculateStandings(
  teamNames: string[],
  results: MatchResult[],
  rule: RankingRule,
): TeamTotals[] {
  const rows = teamNames.toSorted(compareNames).map(name => calculateTotals(name, results));
  const tiedGroups = groupBy(rankRows(rows, rule), row =>
    criteriaByRule[rule].map(getValue => getValue(row)).join(),
  );
  return [...tiedGroups.values()].flatMap(tiedRows => rankHeadToHead(tiedRows, results, rule));
}
