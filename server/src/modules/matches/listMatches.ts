import type { MatchFilter } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { slicePage } from '../../db/paging';
import { buildAnyIdSql } from '../../db/sqlFragments';
import { assertAllowed } from '../../errors';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { getDayStart } from '../../localDates';
import { getActivityCursor, parseStartCursor } from '../activities/activityPaging';
import { defineActivityListQuery, type ActivityListQuery } from '../activities/activityQueries';
import { hasOnlyArchivedTeamsSql } from '../activities/archivedTeams';
import { buildActivitySummary } from '../activities/buildActivitySummary';

const pageSize = 40;

/** Later than every instant that `instantSchema` accepts. */
const maxInstant = new Date('2101-01-01T00:00:00Z');

type MatchPage = RouteResult<'listMatches'>;
type PageQuery = ActivityListQuery<[cursorStart: Date, cursorId: string]>;

function defineComingMatchesQuery(filter: MatchFilter, condition: string): PageQuery {
  return defineActivityListQuery(
    `selectComingMatches:${filter}`,
    `where club_id = $1 and type = 'match' and (starts_at, id) > ($2, $3)
      and status <> 'played' and not ${hasOnlyArchivedTeamsSql} and ${condition}
    order by starts_at, id limit ${pageSize + 1}`,
  );
}

const isHomeMatchSql = 'team_id is not null and (is_home or opponent_team_id is not null)';
const needsRefereeSql = `${isHomeMatchSql} and status = 'scheduled' and referee_names = '{}'
  and not exists (
    select from activity_assignments where activity_id = activities.id and role = 'referee')`;

const selectMatchesWithoutReferee = definePreparedQuery<
  [clubId: string, matchIds: string[]],
  { id: string }
>(
  'selectMatchesWithoutReferee',
  `select id from activities
  where club_id = $1 and id = ${buildAnyIdSql('$2')} and ${needsRefereeSql}`,
);

const comingMatchQueries: Record<MatchFilter, PageQuery> = {
  all: defineComingMatchesQuery('all', 'team_id is not null'),
  home: defineComingMatchesQuery('home', isHomeMatchSql),
  otherClubs: defineComingMatchesQuery('otherClubs', 'team_id is null'),
  withoutReferee: defineComingMatchesQuery('withoutReferee', needsRefereeSql),
};

const selectClubResults: PageQuery = defineActivityListQuery(
  'selectClubResults',
  `where club_id = $1 and status = 'played' and (starts_at, id) < ($2, $3) and team_id is not null
  order by starts_at desc, id desc limit ${pageSize + 1}`,
);

async function loadMatchPage(
  context: RouteContext<'listResults'>,
  selectMatches: PageQuery,
  firstInstant: Date,
): Promise<MatchPage> {
  const { caller, query } = context;
  const { instant, id } = parseStartCursor(query.cursor, firstInstant);
  const matches = await selectMatches(context, instant, id);
  const { rows, nextCursor } = slicePage(matches, pageSize, getActivityCursor);
  return { items: rows.map(match => buildActivitySummary(caller, match)), nextCursor };
}

export async function listMatches(context: RouteContext<'listMatches'>): Promise<MatchPage> {
  const { db, caller, now, query } = context;
  const { filter = 'all' } = query;
  assertAllowed(
    filter !== 'withoutReferee' || caller.memberId !== null,
    'filter on referees as a guest',
  );
  const from = query.from ? new Date(query.from) : getDayStart(now, caller.club.timeZone);
  const page = await loadMatchPage(context, comingMatchQueries[filter], from);
  if (!caller.isAdmin) return page;

  const matchIds = page.items.map(({ id }) => id);
  const matchesWithoutReferee = await selectMatchesWithoutReferee(db, caller.club.id, matchIds);
  const items = page.items.map(match => ({
    ...match,
    needsReferee: matchesWithoutReferee.some(({ id }) => id === match.id),
  }));
  return { ...page, items };
}

export function listResults(context: RouteContext<'listResults'>): Promise<MatchPage> {
  return loadMatchPage(context, selectClubResults, maxInstant);
}
