import { compareNames, playerRoles, type TaskCandidate } from '@stickside/contract';

import { addPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { getSeasonStart } from '../../localDates';
import { getActivity } from '../activities/activityQueries';
import { findClashes } from '../activities/findClashes';
import { getManagedTeamId } from './permissions';

type CandidateRow = PhotoRow<TaskCandidate>;

const selectTaskCandidates = definePreparedQuery<
  [teamId: string, childRoles: readonly string[], seasonStart: Date],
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
        and starts_at >= $3 and starts_at < $3::timestamptz + interval '1 year'
    ) as "taskCount"
  from members where id = any(array(select member_id from team_audience where team_id = $1))
    and status = 'active'`,
);

/** Orders by task count. Among equals parents come first, since a youth team's tasks are theirs. */
function compareCandidates(first: CandidateRow, second: CandidateRow): number {
  return (
    first.taskCount - second.taskCount ||
    Math.sign(second.childNames.length) - Math.sign(first.childNames.length) ||
    compareNames(first.name, second.name)
  );
}

export async function listTaskCandidates(
  context: RouteContext<'listTaskCandidates'>,
): Promise<RouteResult<'listTaskCandidates'>> {
  const match = await getActivity(context, 'match', context.params.id);
  const teamId = getManagedTeamId(context, match);
  const seasonStart = getSeasonStart(match.startsAt, context.caller.club.timeZone);
  const rows = await selectTaskCandidates(context.db, teamId, playerRoles, seasonStart);
  const memberIds = rows.map(({ id }) => id);
  const clashes = await findClashes(context, match, memberIds, 'plays');
  const items = rows.sort(compareCandidates).map(row => ({
    ...addPhotoUrl(context, row),
    clash: clashes.get(row.id),
  }));
  return { items };
}
