import { compareByName, type TaskCandidate } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { ClubContext, MemberContext } from '../../context';
import { countRows, matchAnyRow } from '../../db/expressions';
import { getSeasonRange } from '../../localDates';
import { findClashes } from '../activities/attendance/findClashes';
import { getActivity } from '../activities/records/activityQueries';
import type { TimeRange } from '../activities/records/timeRange';
import type { SideKey } from '../activities/selectSide';
import { hasParent, withChildNames } from '../directory/memberFragments';
import { getManagedTeamId } from './permissions';
import { filterTasksByTeam, type TaskActivityRecord } from './taskActivityQueries';

type RankedCandidate = TaskCandidate & { hasParent: boolean };

/** Lists the audience of team `teamId`, with each member's task count in `season`. */
function listCandidateRows({ db }: ClubContext, teamId: string, season: TimeRange) {
  return db
    .selectFrom('members')
    .select(eb => [
      'id',
      'name',
      'photoFileId',
      withChildNames(eb.ref('members.id'), teamId),
      hasParent(eb.ref('members.id')).as('hasParent'),
      countRows(
        eb
          .selectFrom('tasks')
          .innerJoin('activities', 'activities.id', 'tasks.activityId')
          .whereRef('tasks.assigneeId', '=', 'members.id')
          .where('tasks.teamId', '=', teamId)
          .where('activities.status', '<>', 'cancelled')
          .where('activities.startsAt', '>=', season.startsAt)
          .where('activities.startsAt', '<', season.endsAt),
      ).as('taskCount'),
    ])
    .where('id', '=', eb =>
      matchAnyRow(eb.selectFrom('teamAudience').select('memberId').where('teamId', '=', teamId)),
    )
    .where('status', '=', 'active')
    .execute();
}

/** Whether `memberId` has declined one of `tasks`. */
export function hasDeclinedTask(
  { tasks, declines }: TaskActivityRecord,
  memberId: string,
): boolean {
  return declines.some(
    decline => decline.memberId === memberId && tasks.some(({ id }) => id === decline.taskId),
  );
}

/** Sorts ascending by `hasDeclined`, `hasParent` and `taskCount`, then parents before staff. */
function compareCandidates(first: RankedCandidate, second: RankedCandidate): number {
  return (
    Number(first.hasDeclined) - Number(second.hasDeclined) ||
    Number(first.hasParent) - Number(second.hasParent) ||
    first.taskCount - second.taskCount ||
    Math.sign(second.childNames.length) - Math.sign(first.childNames.length) ||
    compareByName(first, second)
  );
}

export async function listTaskCandidates(
  context: MemberContext,
  key: SideKey,
): Promise<TaskCandidate[]> {
  const activity = await getActivity(context, key);
  const teamId = getManagedTeamId(context.caller, activity, key.teamId);
  const rows = await listCandidateRows(
    context,
    teamId,
    getSeasonRange(activity.startsAt, context.club.timeZone),
  );
  const clashes = await findClashes(context, activity, {
    memberIds: rows.map(({ id }) => id),
    compatibleType: 'plays',
  });
  return rows
    .map(row => ({
      ...addPhotoUrl(context, row),
      clash: clashes.get(row.id),
      hasDeclined: hasDeclinedTask(filterTasksByTeam(activity, teamId), row.id),
    }))
    .sort(compareCandidates);
}
