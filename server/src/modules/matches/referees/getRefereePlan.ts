import { expressionBuilder, sql } from 'kysely';
import moment from 'moment-timezone';

import {
  canPlanReferees,
  groupBy,
  type Clash,
  type PlannedMatch,
  type RefereePlan,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../../context';
import type { QueryRow } from '../../../db/database';
import { collectArray, hideInstant } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { assertAllowed } from '../../../errors';
import { addLocalDays, getDayStart, getLocalDate } from '../../../localDates';
import { listDeclines } from '../../activities/duties/dutyRecords';
import { isUnarchived, withDeclines } from '../../activities/records/activityFragments';
import { selectActivitySummaries } from '../../activities/records/activityQueries';
import { buildActivitySummary } from '../../activities/responses/buildActivitySummary';
import { isHomeMatch, refereeAssignments } from '../matchFragments';

const activity = expressionBuilder<DB, 'activities'>();

const isPlannedMatch = activity.and([
  activity('type', '=', 'match'),
  activity('status', '<>', 'cancelled'),
  isHomeMatch,
  isUnarchived,
]);

const withAwayRefereeIds = collectArray(
  refereeAssignments
    .innerJoin('absenceDays as day', 'day.memberId', 'referee.memberId')
    .select('day.memberId')
    .whereRef('day.localDate', '=', 'activities.localDate'),
).as('awayRefereeIds');

function selectPlannedMatches(context: ClubContext) {
  return selectActivitySummaries(context)
    .select(['requiredRefereeCount', 'refereeNames', withDeclines, withAwayRefereeIds])
    .where(isPlannedMatch)
    .orderBy('startsAt')
    .orderBy('id');
}

type MatchRow = QueryRow<typeof selectPlannedMatches>;

/** Returns the date of the nearest planned match whose start has `operator` to `instant`. */
async function findMatchDate(
  { db, club }: ClubContext,
  operator: '<' | '>=',
  instant: Date,
): Promise<string | null> {
  const match = await db
    .selectFrom('activities')
    .select('localDate')
    .where('clubId', '=', club.id)
    .where(isPlannedMatch)
    .where('startsAt', operator, instant)
    .orderBy('startsAt', operator === '<' ? 'desc' : 'asc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return match?.localDate ?? null;
}

function listTurns(match: MatchRow) {
  return match.assignments
    .filter(({ role }) => role === 'referee')
    .map(({ memberId, name, state }) => ({ memberId, name, state, match }));
}

type Turn = ReturnType<typeof listTurns>[number];

function findClash({ memberId, match }: Turn, memberTurns: Turn[] = []): Clash | undefined {
  if (match.awayRefereeIds.includes(memberId)) {
    return { type: 'away', startsAt: match.startsAt.toISOString() };
  }
  if (!match.isTimeKnown) return undefined;
  const otherTurn = memberTurns.find(
    ({ match: other }) =>
      other.id !== match.id &&
      other.isTimeKnown &&
      other.startsAt < match.endsAt &&
      other.endsAt > match.startsAt,
  );
  return otherTurn && { type: 'referees', startsAt: otherTurn.match.startsAt.toISOString() };
}

function buildPlannedMatch(
  context: MemberContext,
  match: MatchRow,
  turnsByMemberId: Map<string, Turn[]>,
): PlannedMatch {
  return {
    ...buildActivitySummary(context, match),
    requiredRefereeCount: match.requiredRefereeCount,
    referees: match.refereeNames,
    refereeMembers: listTurns(match).map(turn => ({
      id: turn.memberId,
      name: turn.name,
      state: turn.state,
      clash: findClash(turn, turnsByMemberId.get(turn.memberId)),
    })),
    refereeDeclines: listDeclines(context.caller, match.declines, {
      taskId: null,
      isAssigner: true,
    }),
  };
}

/** Returns the home matches of `requestedDate`, or else of the first match day from today on. */
export async function getRefereePlan(
  context: MemberContext,
  requestedDate: string | undefined,
): Promise<RefereePlan> {
  const { club, caller, now } = context;
  assertAllowed(canPlanReferees(caller), 'read the referee plan');
  const date =
    requestedDate ??
    (await findMatchDate(context, '>=', getDayStart(now, club.timeZone))) ??
    getLocalDate(now, club.timeZone);
  const dayStart = moment.tz(date, club.timeZone).toDate();
  const dayEnd = addLocalDays(dayStart, 1, club.timeZone);
  const [matches, previousDate, nextDate] = await Promise.all([
    selectPlannedMatches(context)
      .where('startsAt', '>=', hideInstant(dayStart))
      .where('startsAt', '<', hideInstant(dayEnd))
      .execute(),
    findMatchDate(context, '<', dayStart),
    findMatchDate(context, '>=', dayEnd),
  ]);
  const turnsByMemberId = groupBy(matches.flatMap(listTurns), turn => turn.memberId);
  const items = matches.map(match => buildPlannedMatch(context, match, turnsByMemberId));
  return { date, previousDate, nextDate, items };
}
