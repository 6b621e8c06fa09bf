import { definePreparedQuery } from '../../db/database';
import type { MemberContext, RouteContext, RouteResult } from '../../http/context';
import { assertAllowed } from '../../http/HttpError';
import { getActivity } from '../activities/activityQueries';
import { findClashes } from '../activities/findClashes';
import { canManageActivity } from '../activities/permissions';
import { loadMatchMembers } from './matchMembers';

const maxCandidateCount = 50;

type SearchParameters = [clubId: string, search: string];

function buildSearchSql(condition: string): string {
  return `select id from members where club_id = $1 and status = 'active' and ${condition}
    order by search_name, id limit ${maxCandidateCount + 1}`;
}

const selectCandidatesByName = definePreparedQuery<SearchParameters, { id: string }>(
  'selectCandidatesByName',
  buildSearchSql('strpos(search_name, (select normalize_search_text($2))) > 0'),
);

const selectCandidatesByTeam = definePreparedQuery<SearchParameters, { id: string }>(
  'selectCandidatesByTeam',
  buildSearchSql(`id = any(array(
    select member_id from teams join team_roles on team_id = teams.id
    where teams.club_id = $1 and not is_archived and role in ('player', 'captain')
      and strpos(normalize_search_text(teams.name), (select normalize_search_text($2))) > 0))`),
);

/** Returns the members whose name matches `search`, or else the players of the teams that do. */
async function searchMemberIds({ db, caller }: MemberContext, search = ''): Promise<string[]> {
  const nameMatches = await selectCandidatesByName(db, caller.club.id, search);
  const rows =
    nameMatches.length > 0 ? nameMatches : await selectCandidatesByTeam(db, caller.club.id, search);
  return rows.map(({ id }) => id);
}

export async function listMatchCandidates(
  context: RouteContext<'listMatchCandidates'>,
): Promise<RouteResult<'listMatchCandidates'>> {
  const { caller, params, query } = context;
  const match = await getActivity(context, 'match', params.id);
  assertAllowed(canManageActivity(caller, match), `assign members to match ${match.id}`);

  const memberIds = await searchMemberIds(context, query.search);
  const listedIds = memberIds.slice(0, maxCandidateCount);
  const [candidates, clashes] = await Promise.all([
    loadMatchMembers(context, listedIds),
    findClashes(context, match, listedIds, 'referees'),
  ]);
  return {
    items: candidates.map(candidate => ({ ...candidate, clash: clashes.get(candidate.id) })),
    hasMore: memberIds.length > maxCandidateCount,
  };
}
