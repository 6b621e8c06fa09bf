import { createTextKey, splitWords } from '../../../textKeys';
import { isBye, parseTeamName } from '../fixtures/fixtureColumns';
import type { TeamDirectory, TeamOption } from '../loadTeamDirectory';
import { resolveTeamName } from '../questions/resolveTeamName';
import { parseName } from '../table/cellParsers';
import { CellError, type CellParser, type ImportRow } from '../table/ImportRow';
import { shortenClubName } from '../teamNames';
import { hasOpponentLayout, type MatchField } from './matchFormat';

type Row = ImportRow<MatchField>;

export interface MatchSide {
  name: string;
  /** Set for one of the club's own teams. */
  teamId: string | null;
  /** `teamId`, or else the key of `name`. */
  key: string;
}

export interface RowSides {
  home: MatchSide;
  away: MatchSide;
  /** The keys of the names as the file has them, which a team's rename does not change. */
  homeKey: string;
  awayKey: string;
}

interface SideCell {
  name: string;
  field: MatchField;
  /** Whether the file's layout or its club column says that the team is the club's. */
  isOwn: boolean;
}

const teamFields = ['homeTeam', 'awayTeam', 'team', 'opponent'] as const;
/** The key of a name without a club, such as "MO14-9" or "Ladies 2s". */
const unqualifiedKeyPattern =
  /^([a-z]{1,2}|(jongens|meisjes)[a-z]?|(wo)?mens?|ladies)\d[\d ]*(s|(st|nd|rd|th)(xi)?)?$/;
/** A misspelt or abbreviated name of the club shares this many leading letters with it. */
const clubPrefixLength = 5;
const otherClubOption: TeamOption = { kind: 'otherClub' };

export function listTeamNames(row: Row): string[] {
  return teamFields.map(field => row.getText(field)).filter(Boolean);
}

export function formatMatchTitle({ home, away }: Pick<RowSides, 'home' | 'away'>): string {
  return `${home.name} – ${away.name}`;
}

/** Prefixes `clubName` to a `teamName` such as "MO14-2", which would match the club's own team. */
function qualifyTeamName(teamName: string, clubName: string): string {
  const shortClubName = shortenClubName(clubName);
  const hasClubName = createTextKey(teamName).includes(createTextKey(shortClubName));
  return hasClubName ? teamName : `${shortClubName} ${teamName}`;
}

const parseIsHome: CellParser<boolean> = text => {
  if (/^\(?([ht]\)?$|home|thuis)/i.test(text)) return true;
  return /^\(?([au]\)?$|away|uit)/i.test(text) ? false : new CellError('invalidHomeOrAway');
};

function readSideCell(
  row: Row,
  field: MatchField,
  clubField: MatchField,
  directory: TeamDirectory,
): SideCell | undefined {
  const clubName = row.read(clubField, parseName);
  const isOwn = clubName !== undefined && directory.isOwnClub(clubName);
  const name = row.readRequired(field, (text, rawText) =>
    parseTeamName(clubName && !isOwn ? qualifyTeamName(text, clubName) : text, rawText),
  );
  return name === undefined ? undefined : { name, field, isOwn };
}

/** A sheet that has a team's name needs no team column. */
function readOwnTeamCell(row: Row, directory: TeamDirectory): SideCell | undefined {
  const { sheetName = '' } = row;
  const isTeamSheet = !row.hasValue('team') && directory.findTeams(sheetName).length > 0;
  if (!isTeamSheet && !row.hasColumn('team')) {
    row.addTextError('', 'missingColumn', 'Team');
    return undefined;
  }
  const name = isTeamSheet ? sheetName : row.readRequired('team', parseTeamName);
  return name === undefined ? undefined : { name, field: 'team', isOwn: true };
}

/** Returns the cells of the home and the away team. */
function readSideCells(row: Row, directory: TeamDirectory): (SideCell | undefined)[] {
  if (!hasOpponentLayout(field => row.hasColumn(field))) {
    const awayField = row.hasColumn('awayTeam') ? 'awayTeam' : 'opponent';
    return [
      readSideCell(row, 'homeTeam', 'homeClub', directory),
      readSideCell(row, awayField, 'awayClub', directory),
    ];
  }
  const cells = [
    readOwnTeamCell(row, directory),
    readSideCell(row, 'opponent', 'awayClub', directory),
  ];
  return row.readRequired('homeOrAway', parseIsHome) ? cells : cells.toReversed();
}

/** In a file that names none of the club's teams, a word that starts a name in every row can mean the club. */
function listCommonFirstWords(rows: Row[], directory: TeamDirectory): (string | undefined)[] {
  const hasClubTeam = rows.some(row =>
    listTeamNames(row).some(name => directory.findTeams(name).length > 0),
  );
  if (hasClubTeam || rows.length < 2) return [];
  return rows
    .map(row => listTeamNames(row).map(name => splitWords(name)[0]))
    .reduce((commonWords, words) => commonWords.filter(word => words.includes(word)));
}

/** Returns a reader of a row's teams. It returns `undefined` for a row that is invalid, skipped or awaits an answer. */
export function createSidesReader(
  rows: Row[],
  directory: TeamDirectory,
  clubName: string,
): (row: Row) => RowSides | undefined {
  const commonFirstWords = listCommonFirstWords(rows, directory);
  const getPrefix = (name: string): string =>
    createTextKey(shortenClubName(name)).slice(0, clubPrefixLength);
  const clubPrefix = getPrefix(clubName);

  function resemblesOwnTeam(name: string): boolean {
    return (
      unqualifiedKeyPattern.test(directory.createKey(name)) ||
      getPrefix(name) === clubPrefix ||
      commonFirstWords.includes(splitWords(name)[0])
    );
  }

  function resolveSide(
    row: Row,
    { name, field, isOwn }: SideCell,
    opponent: SideCell,
  ): TeamOption | undefined {
    const hasOwnOpponent = opponent.isOwn || directory.findTeams(opponent.name).length > 0;
    const canBeOwn =
      isOwn || directory.hasClubName(name) || (!hasOwnOpponent && resemblesOwnTeam(name));
    return resolveTeamName(row, directory, {
      name,
      field,
      otherOptions: [otherClubOption, { kind: 'skip' }],
      defaultOption: canBeOwn ? undefined : otherClubOption,
    });
  }

  function createSide({ name }: SideCell, { team }: TeamOption): MatchSide {
    return team
      ? { name: team.name, teamId: team.id, key: team.id }
      : { name, teamId: null, key: directory.createKey(name) };
  }

  return row => {
    if (listTeamNames(row).some(isBye)) {
      row.markSkipped('bye');
      return undefined;
    }
    const [homeCell, awayCell] = readSideCells(row, directory);
    if (!homeCell || !awayCell) return undefined;
    const home = resolveSide(row, homeCell, awayCell);
    const away = resolveSide(row, awayCell, homeCell);
    if (!home || !away) return undefined;
    const teams = [home, away].flatMap(option => option.team ?? []);
    if (teams.length > 0 && teams.every(team => team.isArchived)) row.markSkipped('archivedTeam');
    if (home.kind === 'skip' || away.kind === 'skip') row.markSkipped('answer');
    if (row.skipReason) return undefined;
    return {
      home: createSide(homeCell, home),
      away: createSide(awayCell, away),
      homeKey: directory.createKey(homeCell.name),
      awayKey: directory.createKey(awayCell.name),
    };
  };
}
