import type { TeamDirectory } from '../loadTeamDirectory';
import { askTeamName } from '../questions/askTeamName';
import { parseName } from '../table/cellParsers';
import { createTextKey } from '../table/cellText';
import type { ImportRow } from '../table/ImportRow';
import { shortenClubName } from '../teamNames';
import type { MatchField } from './matchFormat';

export interface MatchSide {
  name: string;
  /** Set for one of the club's own teams. */
  teamId: string | null;
  /** `teamId`, or else the key of `name`. */
  key: string;
}

/** Prefixes `clubName` to a `teamName` such as "MO14-2", which would match the club's own team. */
function qualifyTeamName(teamName: string, clubName: string): string {
  const shortClubName = shortenClubName(clubName);
  const hasClubName = createTextKey(teamName).includes(createTextKey(shortClubName));
  return hasClubName ? teamName : `${shortClubName} ${teamName}`;
}

export function readMatchSide(
  row: ImportRow<MatchField>,
  side: 'home' | 'away',
  directory: TeamDirectory,
): MatchSide | undefined {
  const clubName = row.read(`${side}Club`, parseName);
  const isOtherClub = clubName !== undefined && !directory.isOwnClub(clubName);
  const name = row.readRequired(`${side}Team`, (text, rawText) =>
    parseName(isOtherClub ? qualifyTeamName(text, clubName) : text, rawText),
  );
  if (name === undefined) return undefined;
  const candidates = directory.findTeams(name);
  if (candidates.length === 0) return { name, teamId: null, key: directory.createKey(name) };
  const question = { name, candidates, field: `${side}Team`, errorCode: 'ambiguousTeam' } as const;
  const team = candidates.length > 1 ? askTeamName(row, directory, question)?.team : candidates[0];
  return team && { name: team.name, teamId: team.id, key: team.id };
}
