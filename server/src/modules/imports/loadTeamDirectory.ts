import { compareByName, groupBy } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { collectArray } from '../../db/expressions';
import { createTextKey, splitWords } from '../../textKeys';
import { groupByKeys } from './groupByKeys';
import { memoize } from './memoize';
import type { QuestionOption } from './questions/QuestionLog';
import {
  areNamesSimilar,
  countClubWords,
  createWordsKey,
  listClubKeys,
  shortenClubName,
} from './teamNames';

export interface ClubTeam {
  id: string;
  name: string;
  category: string;
  isArchived?: boolean;
}

export interface TeamOption extends QuestionOption {
  team?: ClubTeam;
}

export interface TeamDirectory {
  /** The teams that are not archived. */
  teams: ClubTeam[];
  /** One option for each of `teams`, in natural order. */
  teamOptions: TeamOption[];
  /** `teamOptions`, and those of the archived teams. */
  allTeamOptions: TeamOption[];
  /** Returns a key that is equal for each spelling of one team's name. */
  createKey: (teamName: string) => string;
  /**
   * Returns the active teams with `teamName` as their name, or else as their short name. Without
   * those it returns the archived teams with that name, and the teams that had it before a rename.
   */
  findTeams: (teamName: string) => ClubTeam[];
  /** Returns the active teams that a name which `findTeams` does not know can mean. */
  findSimilarTeams: (teamName: string) => ClubTeam[];
  /** Whether `teamName` starts with the club's name. */
  hasClubName: (teamName: string) => boolean;
  isOwnClub: (clubName: string) => boolean;
}

export function createTeamOption(team: ClubTeam): TeamOption {
  return { kind: 'team', id: team.id, label: team.name, team };
}

function listTeams({ db, club }: ClubContext) {
  return db
    .selectFrom('teams')
    .select(['id', 'name', 'shortName', 'category', 'isArchived'])
    .select(eb =>
      collectArray(
        eb
          .selectFrom('formerTeamNames')
          .select('formerTeamNames.name')
          .whereRef('teamId', '=', 'teams.id'),
      ).as('formerNames'),
    )
    .where('clubId', '=', club.id)
    .orderBy('id')
    .execute();
}

/**
 * `namesInFile` are the file's team names. When they include a team's current name, its former names
 * do not find it: in a new season's file those belong to the next age group.
 */
export async function loadTeamDirectory(
  context: ClubContext,
  namesInFile: string[] = [],
): Promise<TeamDirectory> {
  const allTeams = await listTeams(context);
  const teams = allTeams.filter(team => !team.isArchived);
  const clubKeys = listClubKeys(context.club);

  function listTeamWords(teamName: string): string[] {
    const words = splitWords(teamName);
    const teamWords = words.slice(countClubWords(words, clubKeys));
    return teamWords.length > 0 ? teamWords : words;
  }
  const createKey = memoize(teamName => createWordsKey(listTeamWords(teamName)));
  const getTeamWords = memoize(listTeamWords);

  const keysInFile = new Set(namesInFile.map(createKey));
  const teamsByInactiveName = groupByKeys(allTeams, team =>
    [
      ...(team.isArchived ? [team.name, team.shortName ?? team.name] : []),
      ...(keysInFile.has(createKey(team.name)) ? [] : team.formerNames),
    ].map(createKey),
  );
  const teamsByName = groupBy(teams, team => createKey(team.name));
  const teamsByShortName = groupBy(teams, team => createKey(team.shortName ?? team.name));

  function findByInactiveName(key: string): ClubTeam[] {
    const matchingTeams = teamsByInactiveName.get(key) ?? [];
    // Imports skip every archived team, so a choice between them needs no question.
    return matchingTeams.every(team => team.isArchived) ? matchingTeams.slice(0, 1) : matchingTeams;
  }

  return {
    teams,
    teamOptions: teams.toSorted(compareByName).map(createTeamOption),
    allTeamOptions: allTeams.map(createTeamOption),
    createKey,
    findTeams(teamName) {
      const key = createKey(teamName);
      return teamsByName.get(key) ?? teamsByShortName.get(key) ?? findByInactiveName(key);
    },
    findSimilarTeams: memoize(teamName =>
      teams.filter(team => areNamesSimilar(getTeamWords(team.name), getTeamWords(teamName))),
    ),
    hasClubName: memoize(teamName => countClubWords(splitWords(teamName), clubKeys) > 0),
    isOwnClub: memoize(clubName =>
      [clubName, shortenClubName(clubName)].some(name => clubKeys.includes(createTextKey(name))),
    ),
  };
}
