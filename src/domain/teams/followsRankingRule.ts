import type { RankingRule, StandingRow } from '@stickside/contract';

function getTieBreaker(row: StandingRow, rule: RankingRule): number {
  return rule === 'wins' ? row.won : row.goalsFor - row.goalsAgainst;
}

/** Returns whether `rows` with equal points are ordered by `rule`. An imported table has its file's order. */
export function followsRankingRule(rows: StandingRow[], rule: RankingRule): boolean {
  return rows.every((row, index) => {
    const nextRow = rows[index + 1];
    return (
      nextRow?.points !== row.points || getTieBreaker(row, rule) >= getTieBreaker(nextRow, rule)
    );
  });
}
