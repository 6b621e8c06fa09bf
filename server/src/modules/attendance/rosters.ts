import { groupBy, type TeamRole } from '@stickside/contract';

import { definePreparedQuery, type Database } from '../../db/database';

/** A member of a team, or a parent of one of its players (with the role `parent`). */
export interface RosterEntry {
  teamId: string;
  memberId: string;
  roles: TeamRole[];
}

/** Roster entries by team id. */
export type Rosters = Map<string, RosterEntry[]>;

/** Selects the `RosterEntry` list of the `team_audience` rows that match `condition`. */
export function buildRosterSql(condition: string): string {
  return `
    select coalesce(json_agg(entries), '[]') as entries
    from (
      select team_id as "teamId", member_id as "memberId", array_agg(distinct role) as roles
      from team_audience where ${condition} group by team_id, member_id
    ) entries`;
}

const selectRosters = definePreparedQuery<[teamIds: string[]], { entries: RosterEntry[] }>(
  'selectRosters',
  buildRosterSql('team_id = any($1)'),
);

export function groupRosterEntries(entries: RosterEntry[]): Rosters {
  return groupBy(entries, entry => entry.teamId);
}

export async function loadRosters(db: Database, teamIds: string[]): Promise<Rosters> {
  const rows = await selectRosters(db, teamIds);
  return groupRosterEntries(rows.flatMap(row => row.entries));
}
