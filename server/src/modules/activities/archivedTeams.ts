/** Holds for a row of `activities` whose teams are all archived. `$1` is the club's id. */
export const hasOnlyArchivedTeamsSql = `(array[team_id, coalesce(opponent_team_id, team_id)]
  <@ array(select id from teams where club_id = $1 and is_archived))`;
