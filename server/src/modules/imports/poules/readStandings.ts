import {
  calculatePoints,
  maxStandingGoalCount,
  maxStandingMatchCount,
  maxStandingRowCount,
  minStandingPoints,
  type RankingRule,
} from '@stickside/contract';

import { rankRows, type TeamTotals } from '../../poules/ranking';
import { isBye, parseTeamName, removeFootnoteMark } from '../fixtures/fixtureColumns';
import type { TeamDirectory } from '../loadTeamDirectory';
import { createIntegerParser } from '../table/cellParsers';
import type { CellParser, ImportRow } from '../table/ImportRow';
import { removeDuplicates } from '../table/removeDuplicates';
import type { PouleField } from './pouleFormat';

type Row = ImportRow<PouleField>;

/** A row of the new table, with the file's first row about that team. */
export interface StandingEntry {
  row: Row;
  totals: TeamTotals;
}

const parseMatchCount = createIntegerParser(0, maxStandingMatchCount);
const parseGoalCount = createIntegerParser(0, maxStandingGoalCount);
const parseGoalDifference = createIntegerParser(-maxStandingGoalCount, maxStandingGoalCount);
const parsePointCount = createIntegerParser(minStandingPoints, Infinity);
const parsePoints: CellParser<number> = (text, rawText) =>
  parsePointCount(removeFootnoteMark(text), rawText);
const parsePositiveInteger = createIntegerParser(1, Infinity);
/** Accepts "3." and, for a shared position, "3=". */
const parsePosition: CellParser<number> = (text, rawText) =>
  parsePositiveInteger(text.replace(/[.=]$/, ''), rawText);

/** The columns that follow from the others are checked, which exposes a misread header. */
function readTotals(row: Row): TeamTotals {
  const counts = {
    teamName: row.readRequired('team', parseTeamName) ?? '',
    won: row.readRequired('won', parseMatchCount) ?? 0,
    drawn: row.readRequired('drawn', parseMatchCount) ?? 0,
    lost: row.readRequired('lost', parseMatchCount) ?? 0,
    goalsFor: row.readRequired('goalsFor', parseGoalCount) ?? 0,
    goalsAgainst: row.readRequired('goalsAgainst', parseGoalCount) ?? 0,
  };
  const expectedPlayed = counts.won + counts.drawn + counts.lost;
  const expectedDifference = counts.goalsFor - counts.goalsAgainst;
  const played = row.read('played', parseMatchCount) ?? expectedPlayed;
  const difference = row.read('goalDifference', parseGoalDifference) ?? expectedDifference;
  const points = row.read('points', parsePoints) ?? calculatePoints(counts);
  if (!row.hasErrors) {
    if (played !== expectedPlayed) row.addError('played', 'inconsistentTotal');
    if (difference !== expectedDifference) row.addError('goalDifference', 'inconsistentTotal');
    if (points > calculatePoints(counts)) row.addError('points', 'inconsistentTotal');
  }
  return { ...counts, played, points };
}

/** Reads a published table. It is ordered by `position`, or by `rule` when no row has one. */
export function readStandings(
  rows: Row[],
  directory: TeamDirectory,
  rule: RankingRule,
): StandingEntry[] {
  for (const row of rows) if (isBye(row.getText('team'))) row.markSkipped('bye');
  const validEntries = rows
    .filter(row => !row.skipReason)
    .map(row => ({ row, totals: readTotals(row), position: row.read('position', parsePosition) }))
    .filter(entry => !entry.row.hasErrors);
  const entries = removeDuplicates(
    validEntries,
    'team',
    entry => directory.createKey(entry.totals.teamName),
    entry => entry.totals,
  );
  entries[maxStandingRowCount]?.row.addError('team', 'tooManyTeams');

  // Teams that share a position have it printed once.
  for (const [index, entry] of entries.entries()) entry.position ??= entries[index - 1]?.position;
  const rankedEntries = entries.some(entry => entry.position)
    ? entries.toSorted((first, second) => (first.position ?? 0) - (second.position ?? 0))
    : rankRows(
        entries.map(entry => ({ ...entry, ...entry.totals })),
        rule,
      );
  return rankedEntries.map(({ row, totals }) => ({ row, totals }));
}
