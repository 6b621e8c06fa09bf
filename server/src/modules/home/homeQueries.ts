import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { CallerContext, ClubContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import { hideBoolean, matchAnyId, matchAnyRow } from '../../db/expressions';
import type { DB } from '../../db/tables';
import { isClubEventRow } from '../activities/records/activityFragments';
import { getCallerValues } from '../activities/records/callerValues';
import type { TimeRange } from '../activities/records/timeRange';
import {
  selectAgendaRecords,
  selectDetailRecords,
  type DetailRecord,
} from '../activities/responses/responseQueries';
import { withStandingRows } from './positions';

export interface AgendaFilter extends TimeRange {
  favouriteTeamIds: string[];
  /** Adds the events that start at or after `endsAt`. It requires a member. */
  includesLaterEvents?: boolean;
}

function getAgendaValues(
  context: CallerContext,
  { startsAt, endsAt, favouriteTeamIds, includesLaterEvents = false }: AgendaFilter,
) {
  const values = getCallerValues(context);
  const teamIds = [...values.personalTeamIds, ...favouriteTeamIds];
  const includesStandings = values.personalTeamIds.length === 0;
  return { ...values, startsAt, endsAt, teamIds, includesLaterEvents, includesStandings };
}

type AgendaValues = ReturnType<typeof getAgendaValues>;

/** Selects the club's and the personal teams' events that start at or after `endsAt`. */
function selectLaterEventIds(getPlaceholder: GetPlaceholder<AgendaValues>) {
  const laterEventIds = expressionBuilder<DB>()
    .selectFrom('activities')
    .select('id')
    .where(hideBoolean(getPlaceholder('includesLaterEvents')))
    .where('startsAt', '>=', getPlaceholder('endsAt'))
    // The indexes of both branches are ordered by `endsAt`.
    .where('endsAt', '>', getPlaceholder('endsAt'));
  return [
    laterEventIds.where('clubId', '=', getPlaceholder('clubId')).where(isClubEventRow),
    laterEventIds
      .where('teamId', '=', matchAnyId(getPlaceholder('personalTeamIds')))
      .where('type', '=', 'event'),
  ];
}

/** Matches what overlaps the range: the family's teams and duties, a member's club events, and the favourite teams' matches. */
function isOnAgenda(getPlaceholder: GetPlaceholder<AgendaValues>): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  const anyPersonalTeam = matchAnyId(getPlaceholder('personalTeamIds'));
  const anyFamilyMember = matchAnyId(getPlaceholder('familyMemberIds'));
  const anyActiveTeam = matchAnyRow(
    eb
      .selectFrom('teams')
      .select('id')
      .where('id', '=', matchAnyId(getPlaceholder('teamIds')))
      .where('isArchived', '=', false),
  );
  const activityIdsInRange = eb
    .selectFrom('activities')
    .select('id')
    .where('endsAt', '>', getPlaceholder('startsAt'))
    .where('startsAt', '<', getPlaceholder('endsAt'));
  const activityIds = activityIdsInRange
    .where('teamId', '=', anyActiveTeam)
    .where(({ eb }) => eb('type', '=', 'match').or('teamId', '=', anyPersonalTeam))
    .unionAll([
      activityIdsInRange.where('opponentTeamId', '=', anyActiveTeam),
      activityIdsInRange
        .where('clubId', '=', getPlaceholder('clubId'))
        .where(isClubEventRow)
        .where(hideBoolean(getPlaceholder('isMember'))),
      eb
        .selectFrom('activityAssignments')
        .select('activityId as id')
        .where('memberId', '=', anyFamilyMember),
      eb.selectFrom('tasks').select('activityId as id').where('assigneeId', '=', anyFamilyMember),
      ...selectLaterEventIds(getPlaceholder),
    ]);
  const activity = expressionBuilder<DB, 'activities'>();
  return activity.and([
    activity('id', '=', matchAnyRow(activityIds)),
    activity('endsAt', '>', getPlaceholder('startsAt')),
    activity('startsAt', '<', getPlaceholder('endsAt')).or(
      activity('type', '=', 'event').and(hideBoolean(getPlaceholder('includesLaterEvents'))),
    ),
  ]);
}

const selectAgenda = compileOnce((db, getPlaceholder: GetPlaceholder<AgendaValues>) =>
  selectAgendaRecords(db, getPlaceholder)
    .select(eb =>
      eb
        .case()
        .when(hideBoolean(getPlaceholder('includesStandings')))
        .then(withStandingRows.expression)
        .end()
        .as('standingRows'),
    )
    .where(isOnAgenda(getPlaceholder))
    .orderBy('startsAt')
    .orderBy('id'),
);

export function listAgendaRecords(context: CallerContext, filter: AgendaFilter) {
  return selectAgenda(context.db, getAgendaValues(context, filter));
}

const selectAgendaDetails = compileOnce((db, getPlaceholder: GetPlaceholder<AgendaValues>) =>
  selectDetailRecords(db, getPlaceholder)
    .where(isOnAgenda(getPlaceholder))
    .orderBy('startsAt')
    .orderBy('id'),
);

export function listAgendaDetailRecords(
  context: CallerContext,
  filter: AgendaFilter,
): Promise<DetailRecord[]> {
  return selectAgendaDetails(context.db, getAgendaValues(context, filter));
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
