import { maxScore } from '@stickside/contract';

import { createIntegerParser } from './table/cellParsers';
import { CellError, type CellParser, type ImportRow } from './table/ImportRow';

/** The columns that a match list and a poule's results share. */
export const fixtureHeaders = {
  date: [
    'Date',
    'Datum',
    'Match date',
    'Wedstrijddatum',
    'Speeldatum',
    'Date and time',
    'Datum/tijd',
    'Week date',
  ],
  homeTeam: ['Home team', 'Thuisteam', 'Home', 'Thuis', 'Thuisploeg'],
  awayTeam: [
    'Away team',
    'Uitteam',
    'Away',
    'Uit',
    'Uitploeg',
    'Bezoekers',
    'Opponent',
    'Tegenstander',
  ],
  score: ['Score', 'Uitslag', 'Result', 'Eindstand'],
  scoreHome: [
    'Home score',
    'Score thuis',
    'Home team score',
    'Home goals',
    'Thuisscore',
    'Doelpunten thuis',
  ],
  scoreAway: [
    'Away score',
    'Score uit',
    'Away team score',
    'Away goals',
    'Uitscore',
    'Doelpunten uit',
  ],
  matchType: ['Type', 'Soort', 'Match type', 'Wedstrijdtype', 'Wedstrijdsoort'],
} as const;

type FixtureRow = ImportRow<keyof typeof fixtureHeaders>;

export interface Score {
  scoreHome: number;
  scoreAway: number;
}

const parseGoalCount = createIntegerParser(0, maxScore);

const parseScore: CellParser<Score> = text => {
  const [, home, away] = /^(\d{1,2}) ?[-–—:] ?(\d{1,2})$/.exec(text) ?? [];
  return home && away
    ? { scoreHome: Number(home), scoreAway: Number(away) }
    : new CellError('invalidScore');
};

/** Reads a score from one column ("3-1") or from two. */
export function readScore(row: FixtureRow): Score | undefined {
  if (!row.hasValue('scoreHome') && !row.hasValue('scoreAway'))
    return row.read('score', parseScore);
  const scoreHome = row.readRequired('scoreHome', parseGoalCount);
  const scoreAway = row.readRequired('scoreAway', parseGoalCount);
  return scoreHome === undefined || scoreAway === undefined ? undefined : { scoreHome, scoreAway };
}

export function readIsPractice(row: FixtureRow): boolean | undefined {
  return row.read('matchType', text => /oefen|vriendschap|practice|friendly/i.test(text));
}
