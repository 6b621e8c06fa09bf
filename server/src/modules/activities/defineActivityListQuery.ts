import { definePreparedQuery, type Database } from '../../db/database';
import { buildAnyIdSql, buildJsonListSql } from '../../db/sqlFragments';
import type { ClubContext } from '../../http/context';
import type { ActivityRecord, ActivitySide, LinkedLocation } from './activityRecord';

type TeamNames = Pick<ActivitySide, 'teamId' | 'teamName' | 'teamShortName'>;

interface ListRow extends Omit<
  ActivityRecord,
  'sides' | 'locations' | 'assignedTasks' | 'answers'
> {
  locationIds: string[];
  meetAtByTeamId: Record<string, string | null> | null;
}

export type ActivityListQuery<Parameters extends unknown[]> = (
  context: ClubContext,
  ...parameters: Parameters
) => Promise<ActivityRecord[]>;

const assignmentsSql = buildJsonListSql(`
  select member_id as "memberId", (select name from members where id = member_id), role,
    team_id as "teamId"
  from activity_assignments where activity_id = activities.id
  order by name`);

const teamsSql = buildJsonListSql(`
  select id as "teamId", name as "teamName", short_name as "teamShortName"
  from teams where id = ${buildAnyIdSql('$1')}`);

const locationsSql = buildJsonListSql(`
  select id, name, address, lat, lng,
    (select parent from locations parent where parent.id = locations.parent_id)
  from locations where id = ${buildAnyIdSql('$2')}`);

const selectTeamsAndLocations = definePreparedQuery<
  [teamIds: (string | null)[], locationIds: string[]],
  { teams: TeamNames[]; locations: LinkedLocation[] }
>('selectTeamsAndLocations', `select ${teamsSql} as teams, ${locationsSql} as locations`);

async function addTeamsAndLocations(db: Database, rows: ListRow[]): Promise<ActivityRecord[]> {
  const [references] = await selectTeamsAndLocations(
    db,
    [...new Set(rows.flatMap(row => [row.teamId, row.opponentTeamId]))],
    [...new Set(rows.flatMap(row => row.locationIds))],
  );
  const teamsById = new Map<string | null, TeamNames>(
    references?.teams.map(team => [team.teamId, team]),
  );
  const locationsById = new Map(references?.locations.map(location => [location.id, location]));
  return rows.map(row => {
    const sides = [row.teamId, row.opponentTeamId]
      .flatMap(teamId => teamsById.get(teamId) ?? [])
      .map(({ teamId, teamName, teamShortName }) => {
        const meetAt = row.meetAtByTeamId?.[teamId] ?? null;
        return { teamId, teamName, teamShortName, meetAt, note: null, codes: [], remindedAt: null };
      });
    const locations = row.locationIds.flatMap(id => locationsById.get(id) ?? []);
    return Object.assign(row, { sides, locations, assignedTasks: [], answers: [] });
  });
}

/**
 * Like `defineActivityQuery`, for a list of summaries; `$1` is the caller's club.
 * It reads each team and location once, and leaves out the answers, tasks, notes and codes.
 */
export function defineActivityListQuery<Parameters extends unknown[]>(
  name: string,
  clauses: string,
): ActivityListQuery<Parameters> {
  const selectRows = definePreparedQuery<[clubId: string, ...Parameters], ListRow>(
    name,
    `select
      id, type as "itemType", status, starts_at as "startsAt", ends_at as "endsAt",
      local_date as "localDate", is_time_known as "isTimeKnown", cancel_reason as "cancelReason",
      team_id as "teamId", opponent_team_id as "opponentTeamId", opponent,
      home_team_name as "homeTeamName", is_home as "isHome", is_practice as "isPractice",
      score_home as "scoreHome", score_away as "scoreAway", title,
      invites_parents as "invitesParents",
      ${assignmentsSql} as assignments,
      array_to_json(array(
        select location_id from activity_locations where activity_id = activities.id
        order by position
      )) as "locationIds",
      case when type = 'match' then (
        select json_object_agg(team_id, meet_at) from activity_sides
        where activity_id = activities.id
      ) end as "meetAtByTeamId"
    from activities
    ${clauses}`,
  );

  return async ({ db, caller }, ...parameters) =>
    addTeamsAndLocations(db, await selectRows(db, caller.club.id, ...parameters));
}
