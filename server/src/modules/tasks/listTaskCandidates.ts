import moment from 'moment-timezone';

import { compareNames, type TaskCandidate } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { ClubContext, MemberContext } from '../../context';
import { matchAnyRow } from '../../db/expressions';
import { getSeasonStart } from '../../localDates';
import { findClashes } from '../activities/attendance/findClashes';
import { getActivity } from '../activities/records/activityQueries';
import { withChildNames } from '../directory/memberFragments';
import { getManagedTeamId } from './permissions';

/** Lists the audience of team `teamId`, with each member's task count in the season from `seasonStart`. */
function listCandidateRows({ db }: ClubContext, teamId: string, seasonStart: Date) {
  return db
    .selectFrom('members')
    .select(eb => [
      'id',
      'name',
      'photoFileId',
      withChildNames(eb.ref('members.id'), teamId),
      eb
        .selectFrom('tasks')
        .innerJoin('activities', 'activities.id', 'tasks.activityId')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('tasks.assigneeId', '=', 'members.id')
        .where('tasks.teamId', '=', teamId)
        .where('activities.status', '<>', 'cancelled')
        .where('activities.startsAt', '>=', seasonStart)
        .where('activities.startsAt', '<', moment.utc(seasonStart).add(1, 'year').toDate())
        .$asScalar()
        .as('taskCount'),
    ])
    .where('id', '=', eb =>
      matchAnyRow(eb.selectFrom('teamAudience').select('memberId').where('teamId', '=', teamId)),
    )
    .where('status', '=', 'active')
    .execute();
}

/** Orders by task count. Among equals parents come first, since a youth team's tasks are theirs. */
function compareCandidates(first: TaskCandidate, second: TaskCandidate): number {
  return (
    first.taskCount - second.taskCount ||
    Math.sign(second.childNames.length) - Math.sign(first.childNames.length) ||
    compareNames(first.name, second.name)
  );
}

export async function listTaskCandidates(
  context: MemberContext,
  matchId: string,
  requestedTeamId: string | undefined,
): Promise<TaskCandidate[]> {
  const match = await getActivity(context, { itemType: 'match', id: matchId });
  const teamId = getManagedTeamId(context.caller, match, requestedTeamId);
  const rows = await listCandidateRows(
    context,
    teamId,
    getSeasonStart(match.startsAt, context.club.timeZone),
  );
  const clashes = await findClashes(context, match, {
    memberIds: rows.map(({ id }) => id),
    compatibleType: 'plays',
  });
  return rows
    .map(row => ({ ...addPhotoUrl(context, row), clash: clashes.get(row.id) }))
    .sort(compareCandidates);
}
