import type { CallerContext } from '../../../context';
import { compileOnce, type GetPlaceholder } from '../../../db/compileOnce';
import type { Database, QueryRow } from '../../../db/database';
import { requireFound } from '../../../errors';
import { withAttendanceSummaries, withParticipants } from '../attendance/attendanceFragments';
import { withClubAnswers, withClubCounts } from '../attendance/clubAttendanceFragments';
import { withSquads } from '../attendance/squadFragments';
import { withAssignedMembers, withFamilyTasks, withMovedFrom } from '../records/activityFragments';
import { selectAllFields, selectSummaryFields, type ActivityKey } from '../records/activityQueries';
import {
  getCallerValues,
  type CallerValues,
  type GetCallerPlaceholder,
} from '../records/callerValues';
import {
  withHasUpcomingFollowing,
  withIsFollowingTrainer,
  withOverriddenTrainings,
} from '../records/seriesFragments';

/** Selects the input of `buildAgendaItem`. */
export function selectAgendaRecords(db: Database, getPlaceholder: GetCallerPlaceholder) {
  return selectSummaryFields(db)
    .select([
      withAttendanceSummaries(getPlaceholder),
      withSquads(getPlaceholder),
      withClubAnswers(getPlaceholder),
      withFamilyTasks(getPlaceholder),
      withMovedFrom(getPlaceholder),
    ])
    .where('clubId', '=', getPlaceholder('clubId'));
}

export type AgendaRecord = QueryRow<typeof selectAgendaRecords>;

/** Selects the input of `buildActivityDetail`, and of each activity type's own detail. */
export function selectDetailRecords(db: Database, getPlaceholder: GetCallerPlaceholder) {
  return selectAllFields(db)
    .select([
      withAttendanceSummaries(getPlaceholder),
      withSquads(getPlaceholder),
      withParticipants(getPlaceholder),
      withClubAnswers(getPlaceholder),
      withClubCounts(getPlaceholder),
      withAssignedMembers,
      withMovedFrom(getPlaceholder),
      withOverriddenTrainings,
      withHasUpcomingFollowing(getPlaceholder),
      withIsFollowingTrainer(getPlaceholder),
    ])
    .where('clubId', '=', getPlaceholder('clubId'));
}

export type DetailRecord = QueryRow<typeof selectDetailRecords>;

const selectDetailRecord = compileOnce(
  (db, getPlaceholder: GetPlaceholder<CallerValues & ActivityKey>) =>
    selectDetailRecords(db, getPlaceholder)
      .where('id', '=', getPlaceholder('id'))
      .where('type', '=', getPlaceholder('itemType')),
);

/** Returns an activity of the club with all that its detail shows, or throws `notFound`. */
export async function getDetailRecord(
  context: CallerContext,
  { itemType, id }: ActivityKey,
): Promise<DetailRecord> {
  const values = { ...getCallerValues(context), itemType, id };
  const [activity] = await selectDetailRecord(context.db, values);
  return requireFound(activity, `${itemType} ${id}`);
}
