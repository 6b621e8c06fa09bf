import { sql } from 'kysely';

import type { BaseContext } from '../../../context';
import type { QueryRow } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';

/** Selects the upcoming duties that fall on an absence day of their holder, earliest first. */
function selectAwayDuties({ db, now }: BaseContext) {
  const assignments = db
    .selectFrom('activityAssignments')
    .select(eb => [
      'activityId',
      'teamId',
      'memberId',
      eb.cast<DB['activityAssignments']['role'] | 'task'>('role', 'text').as('type'),
      sql.lit<string | null>(null).as('title'),
    ]);
  const tasks = db
    .selectFrom('tasks')
    .select(eb => [
      'activityId',
      'teamId',
      eb.ref('assigneeId').$notNull().as('memberId'),
      sql.lit('task' as const).as('type'),
      'title',
    ])
    .where('state', '<>', 'done');
  return db
    .selectFrom(assignments.unionAll(tasks).as('duty'))
    .innerJoin('activities', 'activities.id', 'duty.activityId')
    .innerJoin('members', 'members.id', 'duty.memberId')
    .innerJoin('absenceDays as day', join =>
      join
        .onRef('day.memberId', '=', 'duty.memberId')
        .onRef('day.localDate', '=', 'activities.localDate'),
    )
    .selectAll('duty')
    .select(['members.name', 'startsAt'])
    .where('endsAt', '>', now)
    .where('activities.status', '=', 'scheduled')
    .orderBy('startsAt');
}

export type AwayDuty = QueryRow<typeof selectAwayDuties>;

export function listAwayDutiesByMember(
  context: BaseContext,
  memberIds: string[],
): Promise<AwayDuty[]> {
  return selectAwayDuties(context).where('duty.memberId', '=', matchAnyId(memberIds)).execute();
}

export function listAwayDutiesByActivity(
  context: BaseContext,
  activityIds: string[],
): Promise<AwayDuty[]> {
  return selectAwayDuties(context).where('duty.activityId', '=', matchAnyId(activityIds)).execute();
}
