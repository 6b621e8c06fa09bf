import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import { notifyVacatedDuties } from './notifications/notifyVacatedDuties';

/** Matches the rows whose `activity_id` is an activity that has not ended. */
function buildComingCondition(now: Date): Expression<SqlBool> {
  return sql`exists (
    select from activities where id = activity_id and ends_at > ${now} and status <> 'played')`;
}

export async function reopenTasks(db: Database, condition: Expression<SqlBool>): Promise<void> {
  await db.updateTable('tasks').set({ assigneeId: null, state: 'open' }).where(condition).execute();
}

function reopenComingTasks(
  { db, now }: MemberContext,
  condition: Expression<SqlBool>,
): Promise<void> {
  return reopenTasks(db, sql`${condition} and state <> 'done' and ${buildComingCondition(now)}`);
}

async function deleteComingAssignments(
  { db, now }: MemberContext,
  condition: Expression<SqlBool>,
): Promise<void> {
  await db
    .deleteFrom('activityAssignments')
    .where(condition)
    .where(buildComingCondition(now))
    .execute();
}

/** Ends a member's coming tasks and their assignments as referee, trainer or substitute. */
export async function releaseMemberDuties(context: MemberContext, memberId: string): Promise<void> {
  await notifyVacatedDuties(context, memberId);
  await reopenComingTasks(context, sql`assignee_id = ${memberId}`);
  await deleteComingAssignments(context, sql`member_id = ${memberId}`);
}

/** Ends a team's coming duties. A match against another of the club's teams keeps its referees. */
export async function releaseTeamDuties(context: MemberContext, teamId: string): Promise<void> {
  await reopenComingTasks(context, sql`team_id = ${teamId}`);
  await deleteComingAssignments(
    context,
    sql`(team_id = ${teamId} or activity_id in (
      select id from activities where team_id = ${teamId} and opponent_team_id is null))`,
  );
}

/** Reopens the coming tasks that a member and their parents hold in teams that they have left. */
export function reopenOrphanedTasks(context: MemberContext, memberId: string): Promise<void> {
  return reopenComingTasks(
    context,
    sql`assignee_id = any(
      array(select parent_id from parent_links where child_id = ${memberId}) || ${memberId}::uuid)
    and not exists (
      select from team_audience where team_id = tasks.team_id and member_id = tasks.assignee_id)`,
  );
}
