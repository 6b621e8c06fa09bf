import { playerRoles } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { collectArray, matchAnyId, matchAnyRow } from '../../db/expressions';
import { hasSide } from '../activities/records/activityFragments';
import type { ActivitySummaryRecord } from '../activities/records/activityQueries';
import type { TimeRange } from '../activities/records/timeRange';
import { selectTaskActivities } from '../tasks/taskActivityQueries';

/** Lists the matches and events of team `teamId` that start in `range` and are not cancelled. */
export function listTeamActivities(context: ClubContext, teamId: string, range: TimeRange) {
  return (
    selectTaskActivities(context)
      .where(hasSide(teamId))
      // The indexes on the two sides are ordered by `endsAt`.
      .where('endsAt', '>', range.startsAt)
      .where('startsAt', '>=', range.startsAt)
      .where('startsAt', '<', range.endsAt)
      .where('type', '<>', 'training')
      .where('status', '<>', 'cancelled')
      .execute()
  );
}

/** Lists the active players of team `teamId` and their active parents. */
export function listFamilyMembers({ db }: ClubContext, teamId: string) {
  const playerIds = db
    .selectFrom('teamRoles')
    .select('memberId')
    .where('teamId', '=', teamId)
    .where('role', 'in', playerRoles);
  const links = db.selectFrom('parentLinks').where('childId', '=', matchAnyRow(playerIds));
  return db
    .selectFrom('members')
    .select(eb => [
      'id',
      'name',
      'photoFileId',
      collectArray(links.select('parentId').where('childId', '=', eb.ref('members.id'))).as(
        'parentIds',
      ),
    ])
    .where('id', '=', matchAnyRow(playerIds.unionAll(links.select('parentId as memberId'))))
    .where('status', '=', 'active')
    .execute();
}

export async function listSignedInMemberIds({ db }: ClubContext, memberIds: string[]) {
  const sessions = await db
    .selectFrom('sessions')
    .select('memberId')
    .where('memberId', '=', matchAnyId(memberIds))
    .execute();
  return sessions.map(({ memberId }) => memberId);
}

/** Lists the members who are absent from `match`, and those of `memberIds` with a task elsewhere at its time. */
export async function listUnavailableMemberIds(
  { db }: ClubContext,
  match: ActivitySummaryRecord,
  memberIds: string[],
) {
  const rows = await db
    .selectFrom('participations')
    .select('memberId')
    .where(eb => eb.and({ activityId: match.id, state: 'absent' }))
    .unionAll(
      db
        .selectFrom('tasks')
        .innerJoin('activities', 'activities.id', 'tasks.activityId')
        .select(eb => eb.ref('assigneeId').$notNull().as('memberId'))
        .where('assigneeId', '=', matchAnyId(memberIds))
        .where('state', '<>', 'done')
        .where('activities.id', '<>', match.id)
        .where('status', '=', 'scheduled')
        .where('startsAt', '<', match.endsAt)
        .where('endsAt', '>', match.startsAt),
    )
    .execute();
  return rows.map(({ memberId }) => memberId);
}
