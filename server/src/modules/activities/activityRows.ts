import { definePreparedQuery, type Database } from '../../db/database';
import { buildAnyIdSql, buildJsonListSql } from '../../db/sqlFragments';
import { expandAnswerGroups, type AnswerGroup } from '../attendance/answerGroups';
import type { ActivityRecord, ActivitySide, AssignedTask, LinkedLocation } from './activityRecord';

type TeamNames = Pick<ActivitySide, 'teamId' | 'teamName' | 'teamShortName'>;

/** An activity as it is selected: with the ids of its teams and locations, which many rows share. */
export interface ActivityRow extends Omit<
  ActivityRecord,
  'sides' | 'locations' | 'assignedTasks' | 'answers'
> {
  locationIds: string[];
  storedSides: Omit<ActivitySide, 'teamName' | 'teamShortName'>[];
  assignedTasks?: AssignedTask[];
  answerGroups?: AnswerGroup[];
}

/** Returns the `Assignment` list of `activities`, limited to the rows that match `condition`. */
export function buildAssignmentsSql(condition = 'true'): string {
  return buildJsonListSql(`
    select member_id as "memberId", (select name from members where id = member_id), role,
      team_id as "teamId"
    from activity_assignments where activity_id = activities.id and ${condition}
    order by name`);
}

const storedSidesSql = buildJsonListSql(`
  select team_id as "teamId", meet_at as "meetAt", note, codes, reminded_at as "remindedAt"
  from activity_sides where activity_id = activities.id`);

/** The required fields of an `ActivityRow`, selected from `activities`. */
export const activityColumnsSql = `
  id, type as "itemType", status, starts_at as "startsAt", ends_at as "endsAt",
  local_date as "localDate", is_time_known as "isTimeKnown", cancel_reason as "cancelReason",
  team_id as "teamId", opponent_team_id as "opponentTeamId", opponent,
  home_team_name as "homeTeamName", is_home as "isHome", is_practice as "isPractice",
  score_home as "scoreHome", score_away as "scoreAway", title, invites_parents as "invitesParents",
  ${buildAssignmentsSql()} as assignments,
  ${storedSidesSql} as "storedSides",
  array_to_json(array(
    select location_id from activity_locations where activity_id = activities.id order by position
  )) as "locationIds"`;

const teamsSql = buildJsonListSql(`
  select id as "teamId", name as "teamName", short_name as "teamShortName"
  from teams where id = ${buildAnyIdSql('$1')}`);

const locationsSql = buildJsonListSql(`
  select id, name, address, lat, lng,
    (select parent from locations parent where parent.id = locations.parent_id)
  from locations where id = ${buildAnyIdSql('$2')}`);

const selectTeamsAndLocations = definePreparedQuery<
  [teamIds: string[], locationIds: string[]],
  { teams: TeamNames[]; locations: LinkedLocation[] }
>('selectTeamsAndLocations', `select ${teamsSql} as teams, ${locationsSql} as locations`);

function listTeamIds({ teamId, opponentTeamId }: ActivityRow): string[] {
  return [teamId, opponentTeamId].filter(id => id !== null);
}

function buildSide({ teamId, teamName, teamShortName }: TeamNames, row: ActivityRow): ActivitySide {
  const storedSide = row.storedSides.find(side => side.teamId === teamId);
  const { meetAt = null, note = null, codes = [], remindedAt = null } = storedSide ?? {};
  return { teamId, teamName, teamShortName, meetAt, note, codes, remindedAt };
}

/** A team or location that was deleted between the two queries is left out. */
function lookUpIds<Value>(ids: string[], valuesById: Map<string, Value>): Value[] {
  return ids.map(id => valuesById.get(id)).filter(value => value !== undefined);
}

/** Completes `rows` with their teams and locations, which one query reads once each. */
export async function buildActivityRecords(
  db: Database,
  rows: ActivityRow[],
): Promise<ActivityRecord[]> {
  if (rows.length === 0) return [];
  const [references] = await selectTeamsAndLocations(
    db,
    [...new Set(rows.flatMap(listTeamIds))],
    [...new Set(rows.flatMap(row => row.locationIds))],
  );
  const teamsById = new Map(references?.teams.map(team => [team.teamId, team]));
  const locationsById = new Map(references?.locations.map(location => [location.id, location]));
  return rows.map(row =>
    Object.assign(row, {
      sides: lookUpIds(listTeamIds(row), teamsById).map(team => buildSide(team, row)),
      locations: lookUpIds(row.locationIds, locationsById),
      assignedTasks: row.assignedTasks ?? [],
      answers: expandAnswerGroups(row.answerGroups ?? []),
    }),
  );
}
