import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { getFamilyMemberIds, getPersonalTeamIds } from '../../access/caller';
import type { CallerContext, ClubContext } from '../../context';
import { matchAnyId, matchAnyRow } from '../../db/expressions';
import type { DB } from '../../db/tables';
import { isClubEventRow } from '../activities/records/activityFragments';
import type { TimeRange } from '../activities/records/timeRange';
import {
  selectAgendaRecords,
  selectDetailRecords,
  type DetailRecord,
} from '../activities/responses/responseQueries';
import { withStandingRows } from './positions';

/** Selects the club's and the personal teams' events that start at or after `startsAt`. */
function selectEventIdsFrom({ club, caller }: CallerContext, startsAt: Date) {
  return expressionBuilder<DB>()
    .selectFrom('activities')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, type: 'event' }))
    .where('startsAt', '>=', startsAt)
    .where(eb =>
      eb('teamId', 'is', null).or('teamId', '=', matchAnyId(getPersonalTeamIds(caller))),
    );
}

/** Matches what overlaps `range`: the family's teams and duties, a member's club events, and the matches of `favouriteTeamIds`. */
function isOnAgenda(
  context: CallerContext,
  range: TimeRange,
  favouriteTeamIds: string[],
  { includesLaterEvents = false } = {},
): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  const personalTeamIds = getPersonalTeamIds(context.caller);
  const anyFamilyMember = matchAnyId(getFamilyMemberIds(context.caller));
  const anyActiveTeam = matchAnyRow(
    eb
      .selectFrom('teams')
      .select('id')
      .where('id', '=', matchAnyId([...personalTeamIds, ...favouriteTeamIds]))
      .where('isArchived', '=', false),
  );
  const activityIdsInRange = eb
    .selectFrom('activities')
    .select('id')
    .where('endsAt', '>', range.startsAt)
    .where('startsAt', '<', range.endsAt);
  const activityIds = activityIdsInRange
    .where('teamId', '=', anyActiveTeam)
    .where(({ eb }) => eb('type', '=', 'match').or('teamId', '=', matchAnyId(personalTeamIds)))
    .unionAll([
      activityIdsInRange.where('opponentTeamId', '=', anyActiveTeam),
      activityIdsInRange
        .where('clubId', '=', context.club.id)
        .where(isClubEventRow)
        .where(eb.lit(context.caller.memberId !== null)),
      eb
        .selectFrom('activityAssignments')
        .select('activityId as id')
        .where('memberId', '=', anyFamilyMember),
      eb.selectFrom('tasks').select('activityId as id').where('assigneeId', '=', anyFamilyMember),
    ]);
  const activity = expressionBuilder<DB, 'activities'>();
  const ids = includesLaterEvents
    ? activityIds.unionAll(selectEventIdsFrom(context, range.endsAt))
    : activityIds;
  const startsInRange = activity('startsAt', '<', range.endsAt);
  return activity.and([
    activity('id', '=', matchAnyRow(ids)),
    activity('endsAt', '>', range.startsAt),
    includesLaterEvents ? startsInRange.or('type', '=', 'event') : startsInRange,
  ]);
}

/** `includesLaterEvents` adds the events that start after `range`, and requires a member. */
export function listAgendaRecords(
  context: CallerContext,
  range: TimeRange,
  favouriteTeamIds: string[],
  options?: { includesLaterEvents: boolean },
) {
  return selectAgendaRecords(context)
    .$if(context.caller.familyRoles.length === 0, query => query.select(withStandingRows))
    .where(isOnAgenda(context, range, favouriteTeamIds, options))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

export function listAgendaDetailRecords(
  context: CallerContext,
  range: TimeRange,
  favouriteTeamIds: string[],
): Promise<DetailRecord[]> {
  return selectDetailRecords(context)
    .where(isOnAgenda(context, range, favouriteTeamIds))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

/** Returns those of `teamIds` that are not active teams of the club. */
export async function findUnknownTeamIds(
  { db, club }: ClubContext,
  teamIds: string[],
): Promise<string[]> {
  if (teamIds.length === 0) return [];
  const activeTeams = await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', matchAnyId(teamIds))
    .where(eb => eb.and({ clubId: club.id, isArchived: false }))
    .execute();
  return teamIds.filter(teamId => !activeTeams.some(team => team.id === teamId));
}
