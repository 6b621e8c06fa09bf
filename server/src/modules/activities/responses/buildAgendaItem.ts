import {
  isInTeamAudience,
  type AgendaItem,
  type AttendanceCounts,
  type Duty,
  type Squad,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import { canReadAttendance, canSetAttendance } from '../attendance/permissions';
import type { ActivitySide } from '../records/activityQueries';
import { selectSide } from '../selectSide';
import { buildActivitySummary, findReadableMeetingTime } from './buildActivitySummary';
import type { AgendaRecord } from './responseQueries';

function listFamilyDuties(caller: Caller, { assignments, tasks }: AgendaRecord): Duty[] {
  const refereeDuties = assignments
    .filter(({ role }) => role === 'referee')
    .map(({ memberId, state }): Duty => ({ type: 'referee', memberId, state }));
  const taskDuties = tasks.flatMap(({ assigneeId, title, state }): Duty[] =>
    assigneeId === null ? [] : [{ type: 'task', memberId: assigneeId, title, state }],
  );
  return [...refereeDuties, ...taskDuties].filter(duty => isInFamily(caller, duty.memberId));
}

/** A member who is on the lists of both sides gets the row of `side`. */
function listFamilyAttendance(
  caller: Caller,
  activity: AgendaRecord,
  side: ActivitySide | undefined,
): AgendaItem['attendance'] {
  const summaries = activity.clubAnswers
    ? [{ teamId: null, familyAnswers: activity.clubAnswers }]
    : activity.attendanceSummaries.toSorted(
        (first, second) =>
          Number(second.teamId === side?.teamId) - Number(first.teamId === side?.teamId),
      );
  return caller.family.flatMap(({ id: memberId, name }) => {
    for (const { teamId, familyAnswers } of summaries) {
      const answer = familyAnswers?.find(row => row.memberId === memberId);
      if (!answer) continue;
      const { group, state, reason, awayUntil } = answer;
      const memberSide = activity.sides.find(candidate => candidate.teamId === teamId);
      const meetAt =
        activity.sides.length > 1
          ? findReadableMeetingTime(caller, activity, memberSide)
          : undefined;
      return {
        memberId,
        name,
        teamId,
        group,
        state,
        reason: reason ?? undefined,
        awayUntil: awayUntil ?? undefined,
        meetAt,
      };
    }
    return [];
  });
}

function getAttendanceCounts(activity: AgendaRecord, side: ActivitySide): AttendanceCounts {
  const summary = activity.attendanceSummaries.find(({ teamId }) => teamId === side.teamId);
  return summary ?? { present: 0, absent: 0, unknown: 0 };
}

function buildMovedFrom({ movedFrom, status }: AgendaRecord): AgendaItem['movedFrom'] {
  if (!movedFrom || status !== 'scheduled') return undefined;
  const { date, startsAt } = movedFrom;
  return { date, startsAt: startsAt ? new Date(startsAt).toISOString() : undefined };
}

function findSquad({ squads }: AgendaRecord, side: ActivitySide | undefined): Squad | undefined {
  const squad = squads?.find(({ teamId }) => teamId === side?.teamId);
  if (!squad || (squad.requiredPlayerCount === null && squad.keepers.length === 0))
    return undefined;
  return { requiredPlayerCount: squad.requiredPlayerCount ?? undefined, keepers: squad.keepers };
}

/** Returns `activity` with the duties and answers of the caller's family, seen from `side`. */
export function buildAgendaItem(
  context: CallerContext,
  activity: AgendaRecord,
  side = selectSide(context.caller, activity),
): AgendaItem {
  const { caller } = context;
  const attendance = listFamilyAttendance(caller, activity, side);
  const duties = listFamilyDuties(caller, activity);
  const isInAudience = side !== undefined && isInTeamAudience(caller, side.teamId);
  const showsCounts =
    side !== undefined &&
    canReadAttendance(caller, activity, side.teamId) &&
    activity.status !== 'cancelled';
  return Object.assign(buildActivitySummary(context, activity, side), {
    itemId: activity.id,
    isPersonal: isInAudience || attendance.length > 0 || duties.length > 0,
    movedFrom: buildMovedFrom(activity),
    duties,
    attendance,
    canAnswer: attendance.some(entry => canSetAttendance(context, activity, entry)),
    attendanceCounts: showsCounts ? getAttendanceCounts(activity, side) : undefined,
    squad: findSquad(activity, side),
  });
}
