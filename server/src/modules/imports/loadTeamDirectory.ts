import { compareByName, groupBy, type Club } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { QuestionOption } from './questions/QuestionLog';
import { createTextKey, splitWords } from './table/cellText';

/** Words of a club's name that fixture lists omit: "HC", "M.H.C.", "Hockeyclub". */
const genericClubWordPattern = /^([a-z]{0,3}h[cv]|hockey(club|vereniging)?|club|mixed)$/;

export interface ClubTeam {
  id: string;
  name: string;
  category: string;
}

export interface TeamOption extends QuestionOption {
  team?: ClubTeam;
}

export interface TeamDirectory {
  teams: ClubTeam[];
  /** One option for each of `teams`, in natural order. */
  teamOptions: TeamOption[];
  /** Returns a key that is equal for each spelling of one team's name. */
  createKey: (teamName: string) => string;
  /** Returns the club's teams whose name or short name matches `teamName`. */
  findTeams: (teamName: string) => ClubTeam[];
  isOwnClub: (clubName: string) => boolean;
}

/** Ignores case, spaces and leading zeros. "Heren 02" equals "H2"; "MO14-1" differs from "MO1-41". */
function createNameKey(name: string): string {
  return splitWords(name)
    .map(word => word.replace(/^0+(?=\d)/, ''))
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/(heren|dames)(?=\d)/, word => word.charAt(0));
}

/** Returns "Duinrand" for "HC Duinrand". */
export function shortenClubName(clubName: string): string {
  const words = clubName.split(' ');
  return (
    words.filter(word => !genericClubWordPattern.test(createTextKey(word))).join(' ') || clubName
  );
}

function listClubKeys({ name, shortName }: Club): string[] {
  return [name, shortenClubName(name), shortName ?? name]
    .map(createNameKey)
    .sort((first, second) => second.length - first.length);
}

export function createTeamOption(team: ClubTeam): TeamOption {
  return { kind: 'team', id: team.id, label: team.name, team };
}

/** Loads the teams that are not archived. */
export async function loadTeamDirectory({ db, club }: ClubContext): Promise<TeamDirectory> {
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', 'shortName', 'category'])
    .where(eb => eb.and({ clubId: club.id, isArchived: false }))
    .execute();
  const clubKeys = listClubKeys(club);

  function createKey(teamName: string): string {
    const key = createNameKey(teamName);
    const prefix = clubKeys.find(clubKey => key.startsWith(clubKey)) ?? '';
    return key.slice(prefix.length).trim() || key;
  }

  const teamsByName = groupBy(teams, team => createKey(team.name));
  const teamsByShortName = groupBy(teams, team => createKey(team.shortName ?? team.name));
  return {
    teams,
    teamOptions: teams.toSorted(compareByName).map(createTeamOption),
    createKey,
    findTeams(teamName) {
      const key = createKey(teamName);
      return teamsByName.get(key) ?? teamsByShortName.get(key) ?? [];
    },
    isOwnClub: clubName => clubKeys.some(clubKey => createNameKey(clubName).includes(clubKey)),
  };
}
