import {
  isInTeamAudience,
  type AgendaItem,
  type AttendanceEntry,
  type Duty,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import type { ClubContext } from '../../http/legacyContext';
import {
  countAttendance,
  listParticipations,
  type Participation,
} from '../attendance/participations';
import { canSetAttendance } from '../attendance/permissions';
import type { Rosters } from '../attendance/rosters';
import type { ActivityRecord, ActivitySide } from './activityRecord';
import { buildActivitySummary } from './buildActivitySummary';
import { selectSide } from './selectSide';

function listFamilyDuties(caller: Caller, { assignments, assignedTasks }: ActivityRecord): Duty[] {
  const duties: Duty[] = [
    ...assignments
      .filter(({ role }) => role === 'referee')
      .map(({ memberId }) => ({ type: 'referee' as const, memberId })),
    ...assignedTasks.map(task => ({
      type: 'task' as const,
      memberId: task.assigneeId,
      title: task.title,
    })),
  ];
  return duties.filter(duty => isInFamily(caller, duty.memberId));
}

function listFamilyAttendance(caller: Caller, participations: Participation[]): AttendanceEntry[] {
  return caller.family.flatMap(({ id, name }) => {
    const participation = participations.find(({ memberId }) => memberId === id);
    return participation ? { ...participation, name } : [];
  });
}

/** Returns `activity` with the duties and answers of the caller's family, seen from `side`. */
export function buildAgendaItem(
  { caller, now }: ClubContext,
  activity: ActivityRecord,
  rosters: Rosters,
  side = selectSide(caller, activity),
): AgendaItem {
  const listSide = ({ teamId }: ActivitySide): Participation[] =>
    listParticipations(activity, teamId, rosters, now);
  const sideParticipations = side ? listSide(side) : [];
  const otherParticipations = activity.sides.filter(other => other !== side).flatMap(listSide);
  const attendance = listFamilyAttendance(caller, [...sideParticipations, ...otherParticipations]);
  const duties = listFamilyDuties(caller, activity);
  const isInAudience = side !== undefined && isInTeamAudience(caller, side.teamId);
  const showsCounts = isInAudience && activity.status !== 'cancelled';
  return Object.assign(buildActivitySummary(caller, activity, side), {
    itemId: activity.id,
    isPersonal: isInAudience || attendance.length > 0 || duties.length > 0,
    duties,
    attendance,
    canAnswer: attendance.some(entry => canSetAttendance(caller, activity, entry, now)),
    attendanceCounts: showsCounts ? countAttendance(sideParticipations) : undefined,
  });
}
