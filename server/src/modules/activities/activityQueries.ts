import type { ActivityType } from '@stickside/contract';

import { definePreparedQuery, type PreparedQuery } from '../../db/database';
import { buildJsonListSql } from '../../db/sqlFragments';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';
import { answerGroupsSql } from '../attendance/answerGroups';
import type { ActivityRecord } from './activityRecord';
import { activityColumnsSql, buildActivityRecords, type ActivityRow } from './activityRows';

export type ActivityListQuery<Parameters extends unknown[]> = (
  context: ClubContext,
  ...parameters: Parameters
) => Promise<ActivityRecord[]>;

const assignedTasksSql = buildJsonListSql(`
  select team_id as "teamId", assignee_id as "assigneeId", title, state
  from tasks where activity_id = activities.id and assignee_id is not null
  order by position`);

/**
 * Defines a prepared query for `ActivityRecord` rows. `clauses` follows `from activities` and
 * starts with `where`.
 */
export function defineActivityQuery<Parameters extends unknown[]>(
  name: string,
  clauses: string,
): PreparedQuery<Parameters, ActivityRecord> {
  const selectRows = definePreparedQuery<Parameters, ActivityRow>(
    name,
    `select ${activityColumnsSql},
      ${assignedTasksSql} as "assignedTasks", ${answerGroupsSql} as "answerGroups"
    from activities ${clauses}`,
  );
  return async (db, ...parameters) => buildActivityRecords(db, await selectRows(db, ...parameters));
}

/**
 * Like `defineActivityQuery`, for a list of summaries: `assignedTasks` and `answers` stay empty.
 * `$1` is the caller's club.
 */
export function defineActivityListQuery<Parameters extends unknown[]>(
  name: string,
  clauses: string,
): ActivityListQuery<Parameters> {
  const selectRows = definePreparedQuery<[clubId: string, ...Parameters], ActivityRow>(
    name,
    `select ${activityColumnsSql} from activities ${clauses}`,
  );
  return async ({ db, caller }, ...parameters) =>
    buildActivityRecords(db, await selectRows(db, caller.club.id, ...parameters));
}

const selectActivity = defineActivityQuery<[id: string, clubId: string, itemType: ActivityType]>(
  'selectActivity',
  'where id = $1 and club_id = $2 and type = $3',
);

/** Returns an activity of the caller's club, or throws 404. */
export async function getActivity(
  { db, caller }: Pick<ClubContext, 'db' | 'caller'>,
  itemType: ActivityType,
  id: string,
): Promise<ActivityRecord> {
  const [activity] = await selectActivity(db, id, caller.club.id, itemType);
  return requireFound(activity, `${itemType} ${id}`);
}
