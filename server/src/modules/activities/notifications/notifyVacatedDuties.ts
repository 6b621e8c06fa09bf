import { staffRoles, type TeamRole } from '@stickside/contract';

import type { MemberContext } from '../../../http/legacyContext';
import { defineActivityQuery } from '../activityQueries';
import type { ActivityRecord } from '../activityRecord';
import type { ActivityNotification } from './audiences';
import { buildActivityNotification, type Vacancy } from './buildNotification';
import { enqueueCombinedNotifications } from './enqueueCombinedNotifications';

interface VacatedDuty {
  vacancy: Vacancy;
  /** Empty for a match between two other clubs. */
  teamIds: string[];
}

const selectDutyMatches = defineActivityQuery<[clubId: string, memberId: string, now: Date]>(
  'selectDutyMatches',
  `where club_id = $1 and type = 'match' and status = 'scheduled' and ends_at > $3 and id in (
    select activity_id from activity_assignments where member_id = $2
    union select activity_id from tasks where assignee_id = $2
  ) order by starts_at, id`,
);

function listVacatedDuties(match: ActivityRecord, memberId: string): VacatedDuty[] {
  const assignments = match.assignments.filter(assignment => assignment.memberId === memberId);
  const tasks = match.assignedTasks.filter(
    task => task.assigneeId === memberId && task.state !== 'done',
  );
  return [
    // A referee belongs to neither side.
    ...assignments.map(({ teamId }): VacatedDuty =>
      teamId === null
        ? { vacancy: 'refereeUnavailable', teamIds: match.sides.map(side => side.teamId) }
        : { vacancy: 'substituteUnavailable', teamIds: [teamId] },
    ),
    ...tasks.map(({ teamId }): VacatedDuty => ({ vacancy: 'taskReopened', teamIds: [teamId] })),
  ];
}

/** Returns who assigns `duty`: managers for a task, otherwise staff, and admins without a team. */
async function listAssignerIds(
  { db, caller }: MemberContext,
  duty: VacatedDuty,
): Promise<string[]> {
  const roles: readonly TeamRole[] = duty.vacancy === 'taskReopened' ? ['manager'] : staffRoles;
  const query =
    duty.teamIds.length > 0
      ? db
          .selectFrom('teamRoles')
          .select('memberId as id')
          .where('teamId', 'in', duty.teamIds)
          .where('role', 'in', roles)
      : db
          .selectFrom('members')
          .select('id')
          .where(eb => eb.and({ clubId: caller.club.id, isAdmin: true }));
  return (await query.execute()).map(({ id }) => id);
}

/** Announces the duties that `memberId` holds in upcoming matches. Call it before releasing them. */
export async function notifyVacatedDuties(context: MemberContext, memberId: string): Promise<void> {
  const { db, caller, now } = context;
  const notifications: ActivityNotification[] = [];
  for (const match of await selectDutyMatches(db, caller.club.id, memberId, now)) {
    for (const duty of listVacatedDuties(match, memberId)) {
      const audience = { memberIds: await listAssignerIds(context, duty) };
      // The texts omit the member's name, which may be about to be deleted.
      const notification = buildActivityNotification(caller.club, match, duty.vacancy, {
        audience,
      });
      notifications.push({ ...notification, kind: 'duty' });
    }
  }
  await enqueueCombinedNotifications(context, notifications);
}
