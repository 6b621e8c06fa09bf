import {
  isCountedGroup,
  playerRoles,
  staffRoles,
  type AttendanceCounts,
  type AttendanceEntry,
  type ParticipantGroup,
  type TeamRole,
} from '@stickside/contract';

import type { ActivityRecord } from '../activities/activityRecord';
import type { Rosters } from './rosters';

/** The fields of an activity that decide who is on its attendance lists. */
export type AttendanceSubject = Pick<
  ActivityRecord,
  'status' | 'endsAt' | 'invitesParents' | 'assignments' | 'answers'
>;

/** A person's row on one team's attendance list. */
export type Participation = Omit<AttendanceEntry, 'name'>;

export function hasEnded(activity: Pick<ActivityRecord, 'endsAt'>, now: Date): boolean {
  return activity.endsAt.getTime() <= now.getTime();
}

function getRosterGroup(roles: TeamRole[]): ParticipantGroup {
  if (roles.some(role => playerRoles.includes(role))) return 'player';
  return roles.some(role => staffRoles.includes(role)) ? 'staff' : 'parent';
}

/** Returns the attendance list of `teamId`, with each person once. */
export function listParticipations(
  activity: AttendanceSubject,
  teamId: string,
  rosters: Rosters,
  now: Date,
): Participation[] {
  const participations = new Map<string, Participation>();
  function addPerson(memberId: string, group: ParticipantGroup): void {
    if (participations.has(memberId)) return;
    participations.set(memberId, { memberId, teamId, group, state: 'unknown', reason: undefined });
  }

  const assignments = activity.assignments.filter(assignment => assignment.teamId === teamId);
  for (const { memberId, role } of assignments) {
    if (role === 'substitute') addPerson(memberId, 'player');
  }
  for (const { memberId, roles } of rosters.get(teamId) ?? []) {
    const group = getRosterGroup(roles);
    if (group !== 'parent' || activity.invitesParents) addPerson(memberId, group);
  }
  for (const { memberId, role } of assignments) {
    if (role === 'trainer') addPerson(memberId, 'staff');
  }

  const keepsFormerMembers = hasEnded(activity, now);
  for (const answer of activity.answers) {
    if (keepsFormerMembers && answer.teamId === teamId) addPerson(answer.memberId, answer.group);
    const participation = participations.get(answer.memberId);
    if (!participation) continue;
    participation.state = answer.state;
    participation.reason = answer.reason ?? undefined;
  }
  return [...participations.values()];
}

export function countAttendance(participations: Participation[]): AttendanceCounts {
  const counts = { present: 0, absent: 0, unknown: 0 };
  for (const { group, state } of participations) {
    if (isCountedGroup(group)) counts[state] += 1;
  }
  return counts;
}
