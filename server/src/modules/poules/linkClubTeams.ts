import { compareNames, type Club, type Team } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { UnrankedRow } from './standingQueries';

/** Whether `rowName` is the name or short name of `team`, alone or after that of `club`. */
function isNameOfTeam(
  rowName: string,
  club: Club,
  team: Pick<Team, 'name' | 'shortName'>,
): boolean {
  return [team.name, team.shortName ?? team.name]
    .flatMap(name => [name, `${club.name} ${name}`, `${club.shortName ?? club.name} ${name}`])
    .some(name => compareNames(name, rowName) === 0);
}

/**
 * Sets `teamId` in each of `rows` that has none and names exactly one active team of the club.
 * A team that one of `rows` or `otherRows` already links is not linked again.
 */
export async function linkClubTeams(
  { db, club }: ClubContext,
  rows: UnrankedRow[],
  otherRows: UnrankedRow[] = [],
): Promise<UnrankedRow[]> {
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', 'shortName'])
    .where(eb => eb.and({ clubId: club.id, isArchived: false }))
    .execute();
  const linkedTeamIds = new Set([...rows, ...otherRows].map(row => row.teamId));
  return rows.map(row => {
    const [team, secondTeam] = teams.filter(item => isNameOfTeam(row.teamName, club, item));
    if (row.teamId || !team || secondTeam || linkedTeamIds.has(team.id)) return row;
    linkedTeamIds.add(team.id);
    return { ...row, teamId: team.id };
  });
}
