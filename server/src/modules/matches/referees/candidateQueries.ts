import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import moment from 'moment-timezone';

import { playerRoles } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { matchAnyId, matchAnyRow } from '../../../db/expressions';
import { hasParent, selectPrimaryTeam } from '../../directory/memberFragments';
import { memberPageSize } from '../../directory/searchMembers';

/**
 * Returns the number of turns in the season from `seasonStart`, for each member who has one in that
 * season or the previous one, in ascending order. A cancelled match does not count.
 * `memberIds`, which must be the club's own, restricts the result.
 */
export async function countTurns(
  { db, club }: ClubContext,
  seasonStart: Date,
  memberIds?: string[],
): Promise<Map<string, number>> {
  const addYears = (yearCount: number): Date =>
    moment.tz(seasonStart, club.timeZone).add(yearCount, 'years').toDate();
  const rows = await db
    .selectFrom('activities')
    .innerJoin('activityAssignments', 'activityId', 'activities.id')
    .select(eb => [
      'memberId',
      eb.fn.countAll<number>().filterWhere('startsAt', '>=', seasonStart).as('turnCount'),
    ])
    // With both conditions, PostgreSQL reads every match of the club.
    .where(eb =>
      memberIds
        ? eb('memberId', '=', matchAnyId(memberIds))
        : eb('activities.clubId', '=', club.id),
    )
    .where(eb => eb.and({ type: 'match', role: 'referee' }))
    .where('status', '<>', 'cancelled')
    .where('startsAt', '>=', addYears(-1))
    .where('startsAt', '<', addYears(1))
    .groupBy('memberId')
    .orderBy('turnCount')
    .orderBy('memberId')
    .execute();
  return new Map(rows.map(row => [row.memberId, row.turnCount]));
}

/** Returns those of `memberIds` who have declined to referee a match on `localDate`. */
export async function listDeclinedMemberIds(
  { db }: ClubContext,
  memberIds: string[],
  localDate: string,
): Promise<string[]> {
  const declines = await db
    .selectFrom('dutyDeclines')
    .select('memberId')
    .where('memberId', '=', matchAnyId(memberIds))
    .where('localDate', '=', localDate)
    .where('taskId', 'is', null)
    .execute();
  return declines.map(({ memberId }) => memberId);
}

export function listActiveTeams({ db, club }: ClubContext) {
  return db
    .selectFrom('teams')
    .select(['id', 'name', 'category'])
    .where(eb => eb.and({ clubId: club.id, isArchived: false }))
    .execute();
}

/** Returns the first `memberPageSize` players of `teamIds`, by name. */
export async function listPlayerIds({ db }: ClubContext, teamIds: string[]): Promise<string[]> {
  const playerIds = db
    .selectFrom('teamRoles')
    .select('memberId')
    .where('teamId', '=', matchAnyId(teamIds))
    .where('role', 'in', playerRoles);
  const players = await db
    .selectFrom('members')
    .select('id')
    .where('id', '=', matchAnyRow(playerIds))
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(memberPageSize))
    .execute();
  return players.map(({ id }) => id);
}

/** Selects the active ones of `memberIds`, with the input of `estimateAge`. */
export function selectCandidates({ db }: ClubContext, memberIds: string[]) {
  return db
    .selectFrom('members')
    .select(eb => [
      'id',
      'name',
      'photoFileId',
      jsonObjectFrom(selectPrimaryTeam(eb.ref('members.id'))).as('team'),
      jsonArrayFrom(
        eb
          .selectFrom('teamRoles')
          .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
          .select(['teams.name', 'teams.category'])
          .whereRef('teamRoles.memberId', '=', 'members.id')
          .where('teamRoles.role', 'in', playerRoles),
      ).as('playerTeams'),
      hasParent(eb.ref('members.id')).as('hasParent'),
    ])
    .where('id', '=', matchAnyId(memberIds))
    .where('status', '=', 'active');
}
