import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { MatchFilter, RouteOutput } from '@stickside/contract';

import type { CallerContext } from '../../context';
import { slicePage } from '../../db/paging';
import type { DB } from '../../db/tables';
import { assertAllowed } from '../../errors';
import { getDayStart } from '../../localDates';
import { isClubEventRow, isUnarchived } from '../activities/records/activityFragments';
import {
  compareWithCursor,
  getActivityCursor,
  selectActivitySummaries,
  type ActivitySummaryRecord,
} from '../activities/records/activityQueries';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { isClubMatch, isHomeMatch, needsReferee } from './matchFragments';

const pageSize = 40;

/** Later than every instant that `instantSchema` accepts. */
const maxInstant = new Date('2101-01-01T00:00:00Z');

const match = expressionBuilder<DB, 'activities'>();

const conditionsByFilter: Record<MatchFilter, Expression<SqlBool>> = {
  all: isClubMatch,
  home: isHomeMatch,
  otherClubs: match('teamId', 'is', null),
  withoutReferee: needsReferee,
};

interface MatchListOptions {
  filter?: MatchFilter;
  clubEvents?: 'include' | 'only';
  /** Defaults to the start of today in the club's zone. */
  from?: string;
  cursor?: string;
}

/** Unlike a match, an event that has started before `dayStart` is listed until it ends. */
function listClubEvents(
  context: CallerContext,
  dayStart: Date,
  cursor: string | undefined,
): Promise<ActivitySummaryRecord[]> {
  return selectActivitySummaries(context)
    .where(isClubEventRow)
    .where('endsAt', '>', dayStart)
    .where(compareWithCursor('>', cursor, new Date(0)))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(pageSize + 1))
    .execute();
}

function compareByCursor(first: ActivitySummaryRecord, second: ActivitySummaryRecord): number {
  return first.startsAt.getTime() - second.startsAt.getTime() || (first.id < second.id ? -1 : 1);
}

export async function listMatches(
  context: CallerContext,
  { filter = 'all', clubEvents, from, cursor }: MatchListOptions,
): Promise<RouteOutput<'listMatches'>> {
  const { club, caller, now } = context;
  assertAllowed(
    filter !== 'withoutReferee' || caller.memberId !== null,
    'filter on referees as a guest',
  );
  const dayStart = from ? new Date(from) : getDayStart(now, club.timeZone);
  const matchQuery = selectActivitySummaries(context)
    .$if(caller.isAdmin, query => query.select(needsReferee.as('needsReferee')))
    .where('type', '=', 'match')
    .where(compareWithCursor('>', cursor, dayStart))
    .where('status', '<>', 'played')
    .where(isUnarchived)
    .where(conditionsByFilter[filter])
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(pageSize + 1));
  // One query for both types could not read the matches in the order of their index.
  const lists = await Promise.all([
    clubEvents === 'only' ? [] : matchQuery.execute(),
    clubEvents ? listClubEvents(context, dayStart, cursor) : [],
  ]);
  const activities = lists.flat().sort(compareByCursor);
  const { rows, nextCursor } = slicePage(activities, pageSize, getActivityCursor);
  const items = rows.map(row => ({
    ...buildActivitySummary(context, row),
    needsReferee: 'needsReferee' in row ? Boolean(row.needsReferee) : undefined,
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
