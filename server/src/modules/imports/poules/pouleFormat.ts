import { fixtureHeaders } from '../fixtures/fixtureColumns';
import { statusRule } from '../fixtures/readResult';
import type { TableFormat } from '../table/TableFormat';
import { valueRules } from '../table/valueRules';

// "P", "G" and "V" are each an alias of two fields. The earlier field has precedence.
const headersByField = {
  ...fixtureHeaders,
  awayTeam: [...fixtureHeaders.awayTeam, 'Opponent', 'Tegenstander'],
  position: ['Position', 'Positie', 'Pos', 'Rank', 'Plaats', 'Nr', 'No', '#'],
  team: ['Team', 'Teamnaam', 'Team name', 'Ploeg', 'Name', 'Naam', 'Club'],
  points: ['Points', 'Punten', 'Pts', 'Pnt', 'Ptn', 'Pt', 'P'],
  played: ['Played', 'Gespeeld', 'Wedstrijden', 'Pld', 'GS', 'P', 'G'],
  won: ['Won', 'Gewonnen', 'Wins', 'Winst', 'GW', 'W'],
  drawn: ['Drawn', 'Gelijk', 'Draws', 'Gelijkspel', 'GL', 'D', 'G'],
  lost: ['Lost', 'Verloren', 'Losses', 'Verlies', 'VL', 'L', 'V'],
  goalsFor: ['Goals for', 'Doelpunten voor', 'For', 'Voor', 'GF', 'DV', 'DPV', 'F', 'V'],
  goalsAgainst: [
    'Goals against',
    'Doelpunten tegen',
    'Against',
    'Tegen',
    'GA',
    'DT',
    'DPT',
    'A',
    'T',
  ],
  goalDifference: ['Goal difference', 'Doelsaldo', 'Saldo', 'GD', 'DS'],
} as const;

export type PouleField = keyof typeof headersByField;

export function hasResultColumns(hasColumn: (field: PouleField) => boolean): boolean {
  return !hasColumn('won') && (hasColumn('homeTeam') || hasColumn('awayTeam'));
}

export const pouleFormat: TableFormat<PouleField> = {
  headersByField,
  listRequiredFields(hasColumn) {
    if (!hasResultColumns(hasColumn)) {
      return ['team', 'won', 'drawn', 'lost', 'goalsFor', 'goalsAgainst'];
    }
    return hasColumn('scoreHome') || hasColumn('scoreAway')
      ? ['homeTeam', 'awayTeam', 'scoreHome', 'scoreAway']
      : ['homeTeam', 'awayTeam', 'score'];
  },
  getValueRules: hasColumn =>
    hasColumn('won')
      ? { position: valueRules.position }
      : { date: valueRules.date, score: valueRules.score, status: statusRule },
  findUnnamedField: (values, hasColumn) =>
    !hasColumn('position') && values.every(valueRules.position.test) ? 'position' : undefined,
};
