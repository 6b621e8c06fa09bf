import { definePreparedQuery, type Database } from '../../db/database';
import { buildAnyIdSql } from '../../db/sqlFragments';
import { defineActivityQuery } from '../activities/activityQueries';

const anyActiveTeamIdSql = `any(array(
  select id from teams where id = ${buildAnyIdSql('$5')} and not is_archived))`;

/** Selects what overlaps the range: the family's teams and duties, and the favourites' matches. */
export const selectAgendaActivities = defineActivityQuery<
  [
    clubId: string,
    from: Date,
    to: Date,
    personalTeamIds: string[],
    personalAndFavouriteTeamIds: string[],
    familyMemberIds: string[],
  ]
>(
  'selectAgendaActivities',
  `where id = any(array(
    select id from activities
    where team_id = ${anyActiveTeamIdSql} and ends_at > $2 and starts_at < $3
      and (type = 'match' or team_id = ${buildAnyIdSql('$4')})
    union all
    select id from activities where opponent_team_id = ${anyActiveTeamIdSql} and ends_at > $2
    union all
    select activity_id from activity_assignments where member_id = ${buildAnyIdSql('$6')}
    union all
    select activity_id from tasks where assignee_id = ${buildAnyIdSql('$6')}
  ))
  and club_id = $1 and ends_at > $2 and starts_at < $3
  order by starts_at, id`,
);

const selectActiveTeams = definePreparedQuery<[clubId: string, teamIds: string[]], { id: string }>(
  'selectActiveTeams',
  'select id from teams where club_id = $1 and id = any($2) and not is_archived',
);

/** Returns those of `teamIds` that are not active teams of the club. */
export async function findUnknownTeamIds(
  db: Database,
  clubId: string,
  teamIds: string[],
): Promise<string[]> {
  if (teamIds.length === 0) return [];
  const activeTeams = await selectActiveTeams(db, clubId, teamIds);
  return teamIds.filter(teamId => !activeTeams.some(team => team.id === teamId));
}
