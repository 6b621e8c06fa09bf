import { definePreparedQuery, type PreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';

export const memberPageSize = 50;

/** Holds when `normalizedTextSql` contains the search text in `parameter`, such as `$2`. */
export function buildSearchConditionSql(normalizedTextSql: string, parameter: string): string {
  return `strpos(${normalizedTextSql}, (select normalize_search_text(${parameter}))) > 0`;
}

function defineSearchQuery(
  name: string,
  conditionSql: string,
): PreparedQuery<[clubId: string, search: string], { id: string }> {
  return definePreparedQuery(
    name,
    `select id from members where club_id = $1 and status = 'active' and ${conditionSql}
    order by search_name, id limit ${memberPageSize + 1}`,
  );
}

const selectMemberIdsByName = defineSearchQuery(
  'selectMemberIdsByName',
  buildSearchConditionSql('search_name', '$2'),
);

const selectMemberIdsByTeam = defineSearchQuery(
  'selectMemberIdsByTeam',
  `id = any(array(
    select member_id from teams join team_roles on team_id = teams.id
    where teams.club_id = $1 and not is_archived and role in ('player', 'captain')
      and ${buildSearchConditionSql('normalize_search_text(teams.name)', '$2')}))`,
);

/**
 * Returns up to `memberPageSize + 1` active members: those whose name matches `search`, or else the
 * players of the teams that do.
 */
export async function searchMemberIds(
  { db, caller }: MemberContext,
  search = '',
): Promise<string[]> {
  const nameMatches = await selectMemberIdsByName(db, caller.club.id, search);
  const rows =
    nameMatches.length > 0 ? nameMatches : await selectMemberIdsByTeam(db, caller.club.id, search);
  return rows.map(({ id }) => id);
}
