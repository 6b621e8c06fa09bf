import type { TeamTotals } from '../../poules/ranking';

/** A row of the new table, with the number of the file's first row about that team. */
export interface StandingEntry {
  rowNumber: number;
  totals: TeamTotals;
}
