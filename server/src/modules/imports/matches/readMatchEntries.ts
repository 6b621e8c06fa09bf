import { maxMatchCodeCount, type Club } from '@stickside/contract';

import { isUnannounced, parseTime, parseTimeRange } from '../fixtures/dateParsers';
import { readIsPractice } from '../fixtures/fixtureColumns';
import { findStatus, readResult, type FixtureResult } from '../fixtures/readResult';
import { resolveDateParser, type DateParser } from '../fixtures/resolveDateParser';
import type { TeamDirectory } from '../loadTeamDirectory';
import { createListParser, createTextParser, parseIdentifier } from '../table/cellParsers';
import type { CellParser, ImportRow } from '../table/ImportRow';
import { removeDuplicates } from '../table/removeDuplicates';
import { listNumberKeys } from './identifyMatches';
import { buildImportedValues } from './importedValues';
import type { MatchEntry, MatchValues, RowSchedule } from './MatchEntry';
import type { MatchField } from './matchFormat';
import { createSidesReader, type RowSides } from './readMatchSides';
import type { RefereeResolver } from './RefereeResolver';

type Row = ImportRow<MatchField>;

const parseCodes = createListParser(/[,;\n]/, createTextParser(60), maxMatchCodeCount);

function createLocationParser(maxLength: number): CellParser<string | undefined> {
  const parseText = createTextParser(maxLength);
  return (text, rawText) =>
    isUnannounced(text) || /^(home|away|thuis|uit)$/i.test(text)
      ? undefined
      : parseText(text, rawText);
}

const parseLocationName = createLocationParser(100);
const parseAddress = createLocationParser(200);

function readClubSides(row: Row, { home, away }: RowSides): MatchEntry['clubSides'] {
  // A single code column belongs to the club's team, and to the home team when both are its own.
  const code = row.read('code', parseCodes);
  return [
    { teamId: home.teamId, codes: row.read('homeCode', parseCodes) ?? code },
    { teamId: away.teamId, codes: row.read('awayCode', parseCodes) ?? (home.teamId ? [] : code) },
  ].flatMap(({ teamId, codes }) => (teamId && codes?.length ? { teamId, codes } : []));
}

function readSchedule(row: Row, parseDate: DateParser): RowSchedule | undefined {
  const dateTime = row.readRequired('date', parseDate);
  const range = row.read('time', text => (findStatus(text) ? undefined : parseTimeRange(text)));
  const time = range?.time ?? dateTime?.time;
  const endTime = row.read('endTime', parseTime) ?? range?.endTime;
  if (time && endTime && endTime <= time)
    row.addError(row.hasValue('endTime') ? 'endTime' : 'time', 'endBeforeStart');
  return dateTime && { date: dateTime.date, time, endTime };
}

/** Lists also write "cancelled" in place of the time. Only a status column can say that a match is not cancelled. */
function readIsCancelled(row: Row, { status }: FixtureResult): boolean | undefined {
  if (status === 'cancelled' || findStatus(row.getText('time')) === 'cancelled') return true;
  return row.hasColumn('status') ? false : undefined;
}

function readDetails(
  row: Row,
  sides: RowSides,
  referees: RefereeResolver,
): Omit<MatchValues, keyof RowSides | keyof RowSchedule> {
  const result = readResult(row);
  return {
    ...result,
    matchNumber: row.read('matchNumber', parseIdentifier),
    locationName: row.read('location', parseLocationName),
    address: row.read('address', parseAddress),
    pitchName: row.read('pitch', parseLocationName),
    refereeNames: (['referees', 'secondReferee'] as const).flatMap(
      field => row.read(field, referees.parseNames) ?? [],
    ),
    clubSides: readClubSides(row, sides),
    refereeCodes: row.read('refereeCode', parseCodes),
    isCancelled: readIsCancelled(row, result),
    isPractice: readIsPractice(row),
  };
}

/** Returns an entry for each distinct row that has no errors, is not skipped and awaits no answer. */
export function readMatchEntries(
  rows: Row[],
  club: Club,
  directory: TeamDirectory,
  referees: RefereeResolver,
): MatchEntry[] {
  const timeTexts = rows.map(row => row.getText('time'));
  const parseDate = resolveDateParser(rows, club.timeZone, timeTexts);
  const readSides = createSidesReader(rows, directory, club.name);
  const entries = rows.flatMap(row => {
    const sides = readSides(row);
    const schedule = parseDate && !row.skipReason ? readSchedule(row, parseDate) : undefined;
    if (!sides || !schedule) return [];
    const values = { ...sides, ...schedule, ...readDetails(row, sides, referees) };
    if (sides.home.key === sides.away.key)
      row.addError(row.hasColumn('awayTeam') ? 'awayTeam' : 'opponent', 'sameTeam');
    return row.hasErrors ? [] : { ...values, row, imported: buildImportedValues(values, referees) };
  });
  return removeDuplicates(
    entries,
    'homeTeam',
    entry =>
      listNumberKeys(entry)[0] ?? [entry.home.key, entry.away.key, entry.date, entry.time].join(),
    entry => ({ ...entry, row: undefined }),
  );
}
