import { maxStandingRowCount, type RankingRule } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { calculateStandings } from '../../poules/ranking';
import { createPlaceholderPredicate } from '../fixtures/createPlaceholderPredicate';
import { createSeasonFilter } from '../fixtures/createSeasonFilter';
import type { LocalDateTime } from '../fixtures/dateParsers';
import { isBye, parseTeamName, readIsPractice } from '../fixtures/fixtureColumns';
import { readResult, type FixtureResult } from '../fixtures/readResult';
import { resolveDateParser } from '../fixtures/resolveDateParser';
import type { TeamDirectory } from '../loadTeamDirectory';
import { CellError, type ImportRow } from '../table/ImportRow';
import { removeDuplicates } from '../table/removeDuplicates';
import type { PouleField } from './pouleFormat';
import type { StandingEntry } from './readStandings';

type Row = ImportRow<PouleField>;

interface Fixture extends Partial<LocalDateTime>, FixtureResult {
  row: Row;
}

/** Returns the league matches of the imported seasons. A date is optional, so "Round 3" is no error. */
function readFixtures(context: ClubContext, rows: Row[]): Fixture[] {
  const parseDate = resolveDateParser(rows, context.club.timeZone);
  if (!parseDate) return [];
  const datedRows = rows.flatMap((row): Fixture | [] => {
    if (isBye(row.getText('homeTeam')) || isBye(row.getText('awayTeam'))) row.markSkipped('bye');
    if (row.skipReason || readIsPractice(row)) return [];
    const dateTime = parseDate(row.getText('date'));
    return dateTime instanceof CellError ? { row } : { row, ...dateTime };
  });
  const isSeasonImported = createSeasonFilter(
    context,
    datedRows.flatMap(({ date }) => date ?? []),
  );
  const fixtures = datedRows
    .filter(({ row, date }) => !date || isSeasonImported(row, date))
    .map(fixture => ({ ...fixture, ...readResult(fixture.row) }));
  const isPlaceholder = createPlaceholderPredicate(context, fixtures);
  return fixtures.map(fixture =>
    isPlaceholder(fixture) ? { ...fixture, score: undefined } : fixture,
  );
}

/** Computes the table from a list of results. A fixture without a score only adds its teams. */
export function readResults(
  context: ClubContext,
  rows: Row[],
  directory: TeamDirectory,
  rule: RankingRule,
): StandingEntry[] {
  const teamsByKey = new Map<string, { name: string; row: Row }>();

  /** Returns the file's first spelling of the team. */
  function readTeamName(row: Row, field: PouleField): string | undefined {
    const name = row.readRequired(field, parseTeamName);
    if (name === undefined) return undefined;
    const key = directory.createKey(name);
    if (!teamsByKey.has(key)) {
      if (teamsByKey.size === maxStandingRowCount) row.addError(field, 'tooManyTeams');
      teamsByKey.set(key, { name, row });
    }
    return teamsByKey.get(key)?.name;
  }

  const playedFixtures = readFixtures(context, rows).flatMap(({ row, score }) => {
    const homeTeamName = readTeamName(row, 'homeTeam');
    const awayTeamName = readTeamName(row, 'awayTeam');
    if (homeTeamName && homeTeamName === awayTeamName) row.addError('awayTeam', 'sameTeam');
    if (!homeTeamName || !awayTeamName || !score || row.hasErrors) return [];
    // Teams can meet more than twice, so only a date shows that a row repeats another.
    const key = JSON.stringify([homeTeamName, awayTeamName, row.getText('date') || row.position]);
    return { row, key, result: { homeTeamName, awayTeamName, ...score } };
  });
  if (teamsByKey.size > maxStandingRowCount) return [];

  const results = removeDuplicates(
    playedFixtures,
    'homeTeam',
    ({ key }) => key,
    ({ result }) => result,
  ).map(fixture => fixture.result);
  const teamNames = [...teamsByKey.values()].map(team => team.name);
  return calculateStandings(teamNames, results, rule).flatMap(totals => {
    const team = teamsByKey.get(directory.createKey(totals.teamName));
    return team ? { row: team.row, totals } : [];
  });
}
