import { compareNames, playerRoles, type TaskCandidate } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { RouteContext, RouteResult } from '../../http/context';
import { getActivity } from '../activities/activityQueries';
import { findClashes } from '../activities/findClashes';
import { getMemberPhotoUrl } from '../files/fileUrls';
import { getManagedTeamId } from './permissions';

type CandidateRow = Omit<TaskCandidate, 'photoUrl' | 'clash'> & { photoFileId: string | null };

const selectTaskCandidates = definePreparedQuery<
  [teamId: string, childRoles: readonly string[], seasonStartDate: string],
  CandidateRow
>(
  'selectTaskCandidates',
  `select id, name, photo_file_id as "photoFileId",
    array(
      select children.name from parent_links join members children on children.id = child_id
      where parent_id = members.id
        and child_id in (select member_id from team_roles where team_id = $1 and role = any($2))
      order by children.name
    ) as "childNames",
    (select count(*) from tasks join activities on activities.id = activity_id
      where assignee_id = members.id and tasks.team_id = $1 and activities.status <> 'cancelled'
        and local_date >= $3::date and local_date < $3::date + interval '1 year'
    ) as "taskCount"
  from members where id = any(array(select member_id from team_audience where team_id = $1))
    and status = 'active'`,
);

/** Returns the last 1 August on or before `date`, both as `YYYY-MM-DD`. */
function getSeasonStartDate(date: string): string {
  const year = Number(date.slice(0, 4));
  return date >= `${year}-08-01` ? `${year}-08-01` : `${year - 1}-08-01`;
}

export async function listTaskCandidates(
  context: RouteContext<'listTaskCandidates'>,
): Promise<RouteResult<'listTaskCandidates'>> {
  const match = await getActivity(context, 'match', context.params.id);
  const teamId = getManagedTeamId(context, match);
  const [rows, clashes] = await Promise.all([
    selectTaskCandidates(context.db, teamId, playerRoles, getSeasonStartDate(match.localDate)),
    findClashes(context, match, 'plays'),
  ]);
  const items = rows.sort(compareCandidates).map(({ photoFileId, ...candidate }) => ({
    ...candidate,
    photoUrl: getMemberPhotoUrl(context, photoFileId),
    clash: clashes.get(candidate.id),
  }));
  return { items };
}

/** Orders by task count. Among equals parents come first, since a youth team's tasks are theirs. */
function compareCandidates(first: CandidateRow, second: CandidateRow): number {
  return (
    first.taskCount - second.taskCount ||
    Math.sign(second.childNames.length) - Math.sign(first.childNames.length) ||
    compareNames(first.name, second.name)
  );
}
