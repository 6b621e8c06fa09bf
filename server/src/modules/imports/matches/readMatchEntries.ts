import { maxMatchCodeCount, maxRefereeCount } from '@stickside/contract';

import { readIsPractice, readScore, type Score } from '../fixtureColumns';
import type { TeamDirectory } from '../loadTeamDirectory';
import {
  createIdentifierKey,
  createListParser,
  createTextParser,
  parseIdentifier,
  parseName,
} from '../table/cellParsers';
import type { ImportRow } from '../table/ImportRow';
import { removeDuplicates } from '../table/removeDuplicates';
import { parseDateTime, parseTime, type LocalDateTime } from './dateParsers';
import type { MatchField } from './matchFormat';
import { readMatchSide, type MatchSide } from './readMatchSide';

type Row = ImportRow<MatchField>;

/** A match as one row describes it. An empty cell is `undefined` or an empty list. */
export interface MatchEntry extends LocalDateTime {
  row: Row;
  matchNumber?: string;
  endTime?: string;
  home: MatchSide;
  away: MatchSide;
  locationName?: string;
  address?: string;
  pitchName?: string;
  refereeNames: string[];
  /** The codes of the club's own sides. */
  clubSides: { teamId: string; codes: string[] }[];
  refereeCodes: string[];
  score?: Score;
  isPractice?: boolean;
}

const parseRefereeNames = createListParser(/[,;/&\n]| en | and /, parseName, maxRefereeCount);
const parseCodes = createListParser(/[,;\n]/, createTextParser(60), maxMatchCodeCount);
const parseAddress = createTextParser(200);

function readClubSides(row: Row, home: MatchSide, away: MatchSide): MatchEntry['clubSides'] {
  // A single code column belongs to the club's team, and to the home team when both are its own.
  const code = row.read('code', parseCodes);
  return [
    { teamId: home.teamId, codes: row.read('homeCode', parseCodes) ?? code },
    { teamId: away.teamId, codes: row.read('awayCode', parseCodes) ?? (home.teamId ? [] : code) },
  ].flatMap(({ teamId, codes }) => (teamId && codes?.length ? { teamId, codes } : []));
}

function readMatchEntry(
  row: Row,
  directory: TeamDirectory,
  timeZone: string,
): MatchEntry | undefined {
  const dateTime = row.readRequired('date', text => parseDateTime(text, timeZone));
  const time = row.read('time', parseTime) ?? dateTime?.time;
  const endTime = row.read('endTime', parseTime);
  if (time && endTime && endTime <= time) row.addError('endTime', 'endBeforeStart');
  const home = readMatchSide(row, 'home', directory);
  const away = readMatchSide(row, 'away', directory);
  if (!dateTime || !home || !away) return undefined;
  if (home.key === away.key) row.addError('awayTeam', 'sameTeam');
  return {
    row,
    date: dateTime.date,
    time,
    endTime,
    home,
    away,
    matchNumber: row.read('matchNumber', parseIdentifier),
    locationName: row.read('location', parseName),
    address: row.read('address', parseAddress),
    pitchName: row.read('pitch', parseName),
    refereeNames: (['referees', 'secondReferee'] as const).flatMap(
      field => row.read(field, parseRefereeNames) ?? [],
    ),
    clubSides: readClubSides(row, home, away),
    refereeCodes: row.read('refereeCode', parseCodes) ?? [],
    score: readScore(row),
    isPractice: readIsPractice(row),
  };
}

/** Returns an entry for each distinct row without errors. */
export function readMatchEntries(
  rows: Row[],
  directory: TeamDirectory,
  timeZone: string,
): MatchEntry[] {
  const entries = rows.flatMap(row => readMatchEntry(row, directory, timeZone) ?? []);
  return removeDuplicates(
    entries.filter(entry => !entry.row.hasErrors),
    'homeTeam',
    ({ matchNumber, home, away, date, time }) =>
      matchNumber ? createIdentifierKey(matchNumber) : [home.key, away.key, date, time].join(),
    entry => ({ ...entry, row: undefined }),
  );
}
