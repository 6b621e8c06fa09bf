import { expect, it } from 'vitest';

import { buildStandingRow } from '@dev/testing/factories/poules';

import { calculateStandings, rankRows } from './ranking';

/** Parses `text` of the form "A 2-1 B". */
function parseResult(text: string) {
  const [homeTeamName = '', scoreHome, scoreAway, awayTeamName = ''] = text.split(/[ -]/);
  return { homeTeamName, awayTeamName, scoreHome: Number(scoreHome), scoreAway: Number(scoreAway) };
}

it('awards 3 points for a win and 1 for a draw', () => {
  const results = ['A 2-1 B', 'B 3-3 A'].map(parseResult);

  expect(calculateStandings(['C', 'B', 'A'], results, 'wins')).toMatchObject([
    { teamName: 'A', played: 2, won: 1, drawn: 1, goalsFor: 5, goalsAgainst: 4, points: 4 },
    { teamName: 'B', played: 2, lost: 1, drawn: 1, goalsFor: 4, goalsAgainst: 5, points: 1 },
    { teamName: 'C', played: 0, points: 0 },
  ]);
});

it.each([
  ['wins', ['wins', 'goals', 'difference']],
  ['goalDifference', ['goals', 'difference', 'wins']],
] as const)('breaks a tie on points by rule %s', (rule, expectedOrder) => {
  const rows = [
    buildStandingRow('difference', { drawn: 3, goalsFor: 1, goalsAgainst: 1 }),
    buildStandingRow('wins', { won: 1, lost: 2, goalsFor: 9, goalsAgainst: 12 }),
    buildStandingRow('goals', { drawn: 3, goalsFor: 4, goalsAgainst: 4 }),
  ];

  expect(rankRows(rows, rule).map(row => row.teamName)).toEqual(expectedOrder);
});

it('breaks a tie on all totals by head-to-head results', () => {
  const results = ['B 1-0 A', 'A 1-0 C', 'D 1-0 B'].map(parseResult);

  const rows = calculateStandings(['A', 'B', 'C', 'D'], results, 'wins');

  expect(rows.map(row => row.teamName)).toEqual(['D', 'B', 'A', 'C']);
});
