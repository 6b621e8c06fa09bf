import { getStaffTeamIds } from '../../../access/caller';
import type { CallerContext } from '../../../context';
import type { QueryRow } from '../../../db/database';
import { requireFound } from '../../../errors';
import { withAttendanceSummaries, withParticipants } from '../attendance/attendanceFragments';
import { withClubAnswers, withClubCounts } from '../attendance/clubAttendanceFragments';
import { withSquads } from '../attendance/squadFragments';
import { withAssignedMembers, withFamilyTasks, withMovedFrom } from '../records/activityFragments';
import {
  selectActivities,
  selectActivitySummaries,
  type ActivityKey,
} from '../records/activityQueries';
import {
  withHasUpcomingFollowing,
  withIsFollowingTrainer,
  withOverriddenTrainings,
} from '../records/seriesFragments';

/** Selects the input of `buildAgendaItem`. */
export function selectAgendaRecords(context: CallerContext) {
  const staffTeamIds = getStaffTeamIds(context.caller);
  return selectActivitySummaries(context)
    .select(withAttendanceSummaries(context))
    .select([
      withClubAnswers(context.caller),
      withFamilyTasks(context.caller),
      withMovedFrom(context.now),
    ])
    .$if(staffTeamIds.length > 0, query => query.select(withSquads(context, staffTeamIds)));
}

export type AgendaRecord = QueryRow<typeof selectAgendaRecords>;

/** Selects the input of `buildActivityDetail`, and of each activity type's own detail. */
export function selectDetailRecords(context: CallerContext) {
  const staffTeamIds = getStaffTeamIds(context.caller);
  return selectActivities(context)
    .select(withAttendanceSummaries(context))
    .$if(staffTeamIds.length > 0, query => query.select(withSquads(context, staffTeamIds)))
    .select([
      withParticipants(context),
      withClubAnswers(context.caller),
      withClubCounts(context.caller),
      withAssignedMembers,
      withMovedFrom(context.now),
      withOverriddenTrainings,
      withHasUpcomingFollowing(context.now),
      withIsFollowingTrainer(context.caller),
    ]);
}

export type DetailRecord = QueryRow<typeof selectDetailRecords>;

/** Returns an activity of the club with all that its detail shows, or throws `notFound`. */
export async function getDetailRecord(
  context: CallerContext,
  { itemType, id }: ActivityKey,
): Promise<DetailRecord> {
  const activity = await selectDetailRecords(context)
    .where(eb => eb.and({ id, type: itemType }))
    .executeTakeFirst();
  return requireFound(activity, `${itemType} ${id}`);
}
