import type { ActivityType, AttendanceState, ParticipantGroup } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { buildJsonListSql } from '../../db/sqlFragments';
import { buildAssignmentsSql } from '../activities/activityRows';
import { currentAnswersSql } from './answerGroups';
import type { AttendanceSubject } from './participations';
import { buildRosterSql, type RosterEntry } from './rosters';

/** An activity whose related rows are limited to one member. */
export interface MemberAttendanceSubject extends AttendanceSubject {
  localDate: string;
  teamIds: string[];
  rosterEntries: RosterEntry[];
}

const memberAnswersSql = buildJsonListSql(`
  select member_id as "memberId", team_id as "teamId", participant_group as "group", state, reason
  ${currentAnswersSql} and member_id = $4`);

export const selectAttendanceSubject = definePreparedQuery<
  [activityId: string, clubId: string, itemType: ActivityType, memberId: string],
  MemberAttendanceSubject
>(
  'selectAttendanceSubject',
  `select
    status, ends_at as "endsAt", local_date as "localDate", invites_parents as "invitesParents",
    to_json(array_remove(array[team_id, opponent_team_id], null)) as "teamIds",
    ${buildAssignmentsSql('member_id = $4')} as assignments,
    ${memberAnswersSql} as answers,
    (${buildRosterSql('member_id = $4')}) as "rosterEntries"
  from activities where id = $1 and club_id = $2 and type = $3`,
);

export interface AnswerRow {
  id: string;
  state: AttendanceState;
  reason: string | null;
  answeredAt: Date;
}

type AnswerKey = [activityId: string, localDate: string, memberId: string];

const answerColumnsSql = 'id, state, reason, answered_at as "answeredAt"';

/**
 * Saves an answer, and returns no row when a newer one stands. Answers from one session are
 * ordered by their sequence numbers, and answers from different sessions by their tap times.
 */
export const upsertAnswer = definePreparedQuery<
  [
    ...AnswerKey,
    teamId: string,
    group: ParticipantGroup,
    state: AttendanceState,
    reason: string | null,
    answeredAt: Date,
    sessionId: string,
    sequenceNumber: number | null,
  ],
  AnswerRow
>(
  'upsertAnswer',
  `insert into attendance (
    activity_id, local_date, member_id, team_id, participant_group,
    state, reason, answered_at, session_id, sequence_number
  ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
  on conflict (activity_id, local_date, member_id) do update
  set (team_id, participant_group, state, reason, answered_at, session_id, sequence_number)
    = ($4, $5, $6, $7, $8, $9, $10)
  where case
    when attendance.session_id = $9 then coalesce(attendance.sequence_number <= $10, true)
    else attendance.answered_at <= $8
  end
  returning ${answerColumnsSql}`,
);

export const selectAnswer = definePreparedQuery<AnswerKey, AnswerRow>(
  'selectAnswer',
  `select ${answerColumnsSql} from attendance
  where activity_id = $1 and local_date = $2 and member_id = $3`,
);
