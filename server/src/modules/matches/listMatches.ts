import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { MatchFilter, RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { slicePage } from '../../db/paging';
import type { DB } from '../../db/tables';
import { assertAllowed } from '../../errors';
import { getDayStart } from '../../localDates';
import { isUnarchived } from '../activities/records/activityFragments';
import {
  compareWithCursor,
  getActivityCursor,
  selectActivitySummaries,
} from '../activities/records/activityQueries';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';

const pageSize = 40;

/** Later than every instant that `instantSchema` accepts. */
const maxInstant = new Date('2101-01-01T00:00:00Z');

const match = expressionBuilder<DB, 'activities'>();

const isClubMatch = match('teamId', 'is not', null);
const isHomeMatch = match.and([
  isClubMatch,
  match('opponentTeamId', 'is not', null).or(match.ref('isHome')),
]);
const refereeAssignments = match
  .selectFrom('activityAssignments')
  .select('memberId')
  .whereRef('activityId', '=', 'activities.id')
  .where('role', '=', 'referee');
const needsReferee = match.and([
  isHomeMatch,
  match('status', '=', 'scheduled'),
  match(match.fn('cardinality', ['refereeNames']), '=', 0),
  match.not(match.exists(refereeAssignments)),
]);

const conditionsByFilter: Record<MatchFilter, Expression<SqlBool>> = {
  all: isClubMatch,
  home: isHomeMatch,
  otherClubs: match('teamId', 'is', null),
  withoutReferee: needsReferee,
};

interface MatchListOptions {
  filter?: MatchFilter;
  /** Defaults to the start of today in the club's zone. */
  from?: string;
  cursor?: string;
}

export async function listMatches(
  context: CallerContext,
  { filter = 'all', from, cursor }: MatchListOptions,
): Promise<RouteOutput<'listMatches'>> {
  const { club, caller, now } = context;
  assertAllowed(
    filter !== 'withoutReferee' || caller.memberId !== null,
    'filter on referees as a guest',
  );
  const matches = await selectActivitySummaries(context)
    .$if(caller.isAdmin, query => query.select(needsReferee.as('needsReferee')))
    .where('type', '=', 'match')
    .where(compareWithCursor('>', cursor, from ? new Date(from) : getDayStart(now, club.timeZone)))
    .where('status', '<>', 'played')
    .where(isUnarchived)
    .where(conditionsByFilter[filter])
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(pageSize + 1))
    .execute();
  const { rows, nextCursor } = slicePage(matches, pageSize, getActivityCursor);
  const items = rows.map(row => ({
    ...buildActivitySummary(context, row),
    needsReferee: caller.isAdmin ? Boolean(row.needsReferee) : undefined,
  }));
  return { items, nextCursor };
}

export async function listResults(
  context: CallerContext,
  cursor: string | undefined,
): Promise<RouteOutput<'listResults'>> {
  const matches = await selectActivitySummaries(context)
    .where('status', '=', sql.lit('played'))
    .where(compareWithCursor('<', cursor, maxInstant))
    .where(isClubMatch)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(pageSize + 1))
    .execute();
  const { rows, nextCursor } = slicePage(matches, pageSize, getActivityCursor);
  return { items: rows.map(row => buildActivitySummary(context, row)), nextCursor };
}
