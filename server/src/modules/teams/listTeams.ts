import { compareByName, type Team, type TeamListItem } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { assertAllowed } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { listFamilyRoles } from './teamDetail';

function buildNextMatchSql(teamColumn: 'team_id' | 'opponent_team_id'): string {
  return `select starts_at, is_time_known from activities
    where ${teamColumn} = teams.id and ends_at > $2 and type = 'match' and status = 'scheduled'
    order by ends_at limit 1`;
}

const selectTeamList = definePreparedQuery<
  [clubId: string, now: Date, includeArchived: boolean],
  Team & ({ startsAt: Date; isTimeKnown: boolean } | { startsAt: null; isTimeKnown: null })
>(
  'selectTeamList',
  `select id, club_id as "clubId", name, short_name as "shortName", category,
    poule_id as "pouleId", is_archived as "isArchived", starts_at as "startsAt", is_time_known as "isTimeKnown"
  from teams
  left join lateral (
    (${buildNextMatchSql('team_id')}) union all (${buildNextMatchSql('opponent_team_id')})
    order by starts_at limit 1
  ) next_match on true
  where club_id = $1 and ($3 or not is_archived)
  order by id`,
);

export async function listTeams(context: RouteContext<'listTeams'>): Promise<TeamListItem[]> {
  const { db, caller, now, query } = context;
  const { includeArchived = false } = query;
  assertAllowed(caller.isAdmin || !includeArchived, 'list archived teams');
  const rows = await selectTeamList(db, caller.club.id, now, includeArchived);
  return rows.sort(compareByName).map(row =>
    Object.assign(row, {
      familyRoles: listFamilyRoles(caller, row.id),
      nextMatch: row.startsAt
        ? { startsAt: row.startsAt.toISOString(), isTimeKnown: row.isTimeKnown }
        : undefined,
    }),
  );
}
