import type { ActivityType } from '@stickside/contract';

import { definePreparedQuery, type PreparedQuery } from '../../db/database';
import { buildJsonListSql } from '../../db/sqlFragments';
import type { ClubContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';
import {
  answerGroupsSql,
  currentAnswersSql,
  expandAnswerGroups,
  type AnswerGroup,
} from '../attendance/answerGroups';
import type { ActivityRecord } from './activityRecord';

/** Selects the `Assignment` list of `activities`; a caller may append conditions. */
export const assignmentsSql = `
  select coalesce(json_agg(json_build_object(
    'memberId', member_id, 'name', members.name, 'role', role, 'teamId', team_id
  ) order by members.name), '[]')
  from activity_assignments join members on members.id = member_id
  where activity_id = activities.id`;

/** Selects the `Answer` list of `activities`; a caller may append conditions. */
export const answersSql = `
  select coalesce(json_agg(json_build_object(
    'memberId', member_id, 'teamId', team_id, 'group', participant_group,
    'state', state, 'reason', reason
  )), '[]')
  ${currentAnswersSql}`;

const sidesSql = buildJsonListSql(`
  select teams.id as "teamId", name as "teamName", short_name as "teamShortName",
    meet_at as "meetAt", note, coalesce(codes, '{}') as codes, reminded_at as "remindedAt"
  from teams
  left join activity_sides sides on sides.activity_id = activities.id and sides.team_id = teams.id
  where teams.id in (activities.team_id, activities.opponent_team_id)
  order by teams.id <> activities.team_id`);

const locationColumnsSql = 'id, name, address, lat, lng';

const locationsSql = buildJsonListSql(`
  select ${locationColumnsSql}, (
    select parent from (select ${locationColumnsSql} from locations) parent
    where parent.id = locations.parent_id
  )
  from activity_locations join locations on locations.id = location_id
  where activity_id = activities.id
  order by position`);

const assignedTasksSql = buildJsonListSql(`
  select team_id as "teamId", assignee_id as "assigneeId", title, state
  from tasks where activity_id = activities.id and assignee_id is not null
  order by position`);

type ActivityRow = Omit<ActivityRecord, 'answers'> & { answers: AnswerGroup[] };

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
    `select
      id, type as "itemType", status, starts_at as "startsAt", ends_at as "endsAt",
      local_date as "localDate", is_time_known as "isTimeKnown", cancel_reason as "cancelReason",
      team_id as "teamId", opponent_team_id as "opponentTeamId", opponent,
      home_team_name as "homeTeamName", is_home as "isHome", is_practice as "isPractice",
      score_home as "scoreHome", score_away as "scoreAway", title,
      invites_parents as "invitesParents",
      ${sidesSql} as sides,
      ${locationsSql} as locations,
      (${assignmentsSql}) as assignments,
      ${assignedTasksSql} as "assignedTasks",
      ${answerGroupsSql} as answers
    from activities
    ${clauses}`,
  );
  return async (db, ...parameters) => {
    const rows = await selectRows(db, ...parameters);
    return rows.map(row => Object.assign(row, { answers: expandAnswerGroups(row.answers) }));
  };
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
